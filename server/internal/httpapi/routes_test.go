package httpapi_test

import (
	"io"
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"
	"testing/iotest"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sijil/server/internal/apitypes"
	"sijil/server/internal/testserver"
)

type route struct {
	method    string
	path      string
	operation *openapi3.Operation
}

func listContractRoutes(t *testing.T) []route {
	t.Helper()
	var routes []route
	for path, item := range testserver.Contract(t).Paths.Map() {
		for method, operation := range item.Operations() {
			routes = append(routes, route{method, path, operation})
		}
	}
	require.NotEmpty(t, routes)
	return routes
}

func (r route) formatPath(id string) string {
	return strings.ReplaceAll(r.path, "{id}", id)
}

// isPublic reports whether the operation overrides the contract's default bearer authentication.
func (r route) isPublic() bool {
	return r.operation.Security != nil
}

func (r route) buildHeader() http.Header {
	header := http.Header{}
	if r.operation.RequestBody != nil {
		for contentType := range r.operation.RequestBody.Value.Content {
			header.Set("Content-Type", contentType)
		}
	}
	return header
}

func TestEveryContractRouteIsRouted(t *testing.T) {
	t.Parallel()
	var routed []string
	for _, info := range testserver.New(t).App.Router.Routes() {
		routed = append(routed, info.Method+" "+info.Path)
	}

	for _, r := range listContractRoutes(t) {
		assert.Contains(t, routed, r.method+" "+r.formatPath(":id"))
	}
}

func TestEveryProtectedRouteRefusesAMissingOrInvalidToken(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)

	for _, r := range listContractRoutes(t) {
		if r.isPublic() {
			continue
		}
		for _, token := range []string{"", "not-a-token"} {
			response := server.WithToken(token).Send(r.method, r.formatPath(uuid.NewString()), r.buildHeader(), nil)
			response.RequireError(http.StatusUnauthorized, apitypes.ErrorCodeUnauthorized)
		}
	}
}

func TestEveryPublicRouteAnswersAnEmptyRequestWithoutAServerError(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)

	for _, r := range listContractRoutes(t) {
		if r.isPublic() {
			assert.Less(t, server.Send(r.method, r.path, r.buildHeader(), []byte("{}")).Status, http.StatusInternalServerError, r.path)
		}
	}
}

// Reading the body would fail with another status, so a 413 shows that the server did not read it.
func TestEveryRouteRefusesAnOversizedBodyBeforeReadingIt(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	user := server.NewUser()

	for _, r := range listContractRoutes(t) {
		if r.operation.RequestBody == nil {
			continue
		}
		request := httptest.NewRequestWithContext(t.Context(), r.method, r.formatPath(uuid.NewString()), iotest.ErrReader(io.ErrNoProgress))
		request.ContentLength, request.Header = 16<<20+1, r.buildHeader()
		request.Header.Set("Authorization", "Bearer "+user.Token)
		recorder := httptest.NewRecorder()

		server.App.Router.ServeHTTP(recorder, request)

		assert.Equal(t, http.StatusRequestEntityTooLarge, recorder.Code, r.path)
	}
}

func TestOversizedBodyWithoutContentLengthIsRefused(t *testing.T) {
	t.Parallel()
	request := httptest.NewRequestWithContext(t.Context(), http.MethodPost, "/auth/login", strings.NewReader(strings.Repeat(" ", 128<<10+1)))
	request.ContentLength = -1
	recorder := httptest.NewRecorder()

	testserver.New(t).App.Router.ServeHTTP(recorder, request)

	assert.Equal(t, http.StatusRequestEntityTooLarge, recorder.Code)
}

func TestOversizedHeadersAreRefused(t *testing.T) {
	t.Parallel()

	response := testserver.New(t).WithToken(strings.Repeat("a", 64<<10)).Get("/unknown")

	assert.Equal(t, http.StatusRequestHeaderFieldsTooLarge, response.Status)
}

func TestUnknownRouteGetsACodedError(t *testing.T) {
	t.Parallel()

	testserver.New(t).Get("/unknown").RequireError(http.StatusNotFound, apitypes.ErrorCodeNotFound)
}

func TestHealthRoutesAnswerWithoutContent(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)

	assert.Equal(t, http.StatusNoContent, server.Get("/healthz").Status)
	assert.Equal(t, http.StatusNoContent, server.Send(http.MethodHead, "/healthz", nil, nil).Status)
	assert.Equal(t, http.StatusNoContent, server.Get("/readyz").Status)
}
