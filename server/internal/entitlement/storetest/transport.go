// Package storetest runs local servers that answer as the App Store and Google Play document.
package storetest

import (
	"crypto/x509"
	"encoding/json"
	"encoding/pem"
	"net/http"
	"net/http/httptest"
	"testing"

	"github.com/stretchr/testify/require"
)

// startServer returns a client that sends every request to handler, whatever its host. The handler
// still sees the original host in the Host header.
func startServer(tb testing.TB, handler http.Handler) *http.Client {
	tb.Helper()
	server := httptest.NewServer(handler)
	tb.Cleanup(server.Close)
	return &http.Client{Transport: loopbackTransport{server}}
}

type loopbackTransport struct {
	server *httptest.Server
}

func (t loopbackTransport) RoundTrip(request *http.Request) (*http.Response, error) {
	request = request.Clone(request.Context())
	request.URL.Scheme = "http"
	request.URL.Host = t.server.Listener.Addr().String()
	return t.server.Client().Transport.RoundTrip(request)
}

func writeJSON(writer http.ResponseWriter, status int, body any) {
	writer.Header().Set("Content-Type", "application/json")
	writer.WriteHeader(status)
	_ = json.NewEncoder(writer).Encode(body)
}

func encodePrivateKey(tb testing.TB, key any) string {
	tb.Helper()
	der, err := x509.MarshalPKCS8PrivateKey(key)
	require.NoError(tb, err)
	return string(pem.EncodeToMemory(&pem.Block{Type: "PRIVATE KEY", Bytes: der}))
}
