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
	// The time package formats RFC3339 several times faster than a layout with milliseconds.
	buffer = instant.UTC().AppendFormat(buffer, time.RFC3339)
	milliseconds := instant.Nanosecond() / int(time.Millisecond)
	const digits = "0123456789"
	return append(buffer[:len(buffer)-len("Z")], '.', digits[milliseconds/100], digits[milliseconds/10%10], digits[milliseconds%10], 'Z')
}
