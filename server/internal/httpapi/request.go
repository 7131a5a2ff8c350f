package httpapi

import (
	"bytes"
	"encoding/json"
	"errors"
	"net/http"

	"github.com/gin-gonic/gin"

	"sijil/server/internal/apitypes"
	"sijil/server/internal/apperror"
)

const (
	maxJSONBodyBytes = 128 << 10
	// A declared Content-Length reserves at most this much memory before the bytes arrive.
	maxPreallocatedBytes = 1 << 20
)

// readBody returns the request body, or PAYLOAD_TOO_LARGE if it exceeds maxBytes.
func readBody(c *gin.Context, maxBytes int64) ([]byte, error) {
	tooLarge := apperror.New(apitypes.ErrorCodePayloadTooLarge, "the request body exceeds %d bytes", maxBytes)
	if c.Request.ContentLength > maxBytes {
		return nil, tooLarge
	}
	var body bytes.Buffer
	body.Grow(int(min(c.Request.ContentLength, maxPreallocatedBytes)) + bytes.MinRead)
	if _, err := body.ReadFrom(http.MaxBytesReader(c.Writer, c.Request.Body, maxBytes)); err != nil {
		if _, ok := errors.AsType[*http.MaxBytesError](err); ok {
			return nil, tooLarge
		}
		// The connection failed, not the content, so the client may send the same request again.
		return nil, apperror.Wrap(err, apitypes.ErrorCodeServiceUnavailable, "the request body did not arrive in full")
	}
	return body.Bytes(), nil
}

// decodeJSON decodes the request body. A missing field keeps its zero value, so callers validate.
func decodeJSON[T any](c *gin.Context) (T, error) {
	var request T
	body, err := readBody(c, maxJSONBodyBytes)
	if err != nil {
		return request, err
	}
	if err := json.Unmarshal(body, &request); err != nil {
		return request, apperror.Invalid("the request body is not JSON of the expected schema")
	}
	return request, nil
}
