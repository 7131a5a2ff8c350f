// Package api embeds the OpenAPI contract for the tests that check the server against it.
package api

import _ "embed"

// Contract is the content of openapi.yaml.
//
//go:embed openapi.yaml
var Contract []byte
