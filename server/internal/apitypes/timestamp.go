// Package apitypes holds the request and response types of api/openapi.yaml.
package apitypes

import "time"

//go:generate go tool -modfile=../../tools/go.mod oapi-codegen -config oapi-codegen.yaml ../../api/openapi.yaml

// Timestamp is an instant that marshals as RFC 3339 in UTC with milliseconds.
type Timestamp struct {
	time.Time
}

// MarshalJSON implements json.Marshaler.
func (t Timestamp) MarshalJSON() ([]byte, error) {
	return append(AppendTimestamp([]byte{'"'}, t.Time), '"'), nil
}

// AppendTimestamp appends the wire format of instant to buffer.
func AppendTimestamp(buffer []byte, instant time.Time) []byte {
	return instant.UTC().AppendFormat(buffer, "2006-01-02T15:04:05.000Z")
}
