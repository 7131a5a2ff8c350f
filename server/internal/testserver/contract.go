package testserver

import (
	"fmt"
	"net/http"
	"sync"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/getkin/kin-openapi/routers/legacy"
	"github.com/stretchr/testify/require"

	"sijil/server/api"
)

type contract struct {
	document *openapi3.T
	router   routers.Router
}

var loadContract = sync.OnceValues(func() (contract, error) {
	openapi3filter.RegisterBodyDecoder("image/jpeg", openapi3filter.FileBodyDecoder)
	document, err := openapi3.NewLoader().LoadFromData(api.Contract)
	if err != nil {
		return contract{}, fmt.Errorf("parse openapi.yaml: %w", err)
	}
	router, err := legacy.NewRouter(document)
	if err != nil {
		return contract{}, fmt.Errorf("validate openapi.yaml: %w", err)
	}
	return contract{document, router}, nil
})

// Contract returns the parsed OpenAPI document.
func Contract(tb testing.TB) *openapi3.T {
	tb.Helper()
	loaded, err := loadContract()
	require.NoError(tb, err)
	return loaded.document
}

// validateResponse fails the test if the contract has the request's route and response differs from it.
func validateResponse(tb testing.TB, request *http.Request, response Response) {
	tb.Helper()
	loaded, err := loadContract()
	require.NoError(tb, err)
	route, pathParams, err := loaded.router.FindRoute(request)
	if err != nil {
		return
	}
	input := &openapi3filter.ResponseValidationInput{
		RequestValidationInput: &openapi3filter.RequestValidationInput{Request: request, PathParams: pathParams, Route: route},
		Status:                 response.Status,
		Header:                 response.Header,
		Options:                &openapi3filter.Options{IncludeResponseStatus: true},
	}
	require.NoError(tb, openapi3filter.ValidateResponse(tb.Context(), input.SetBodyBytes(response.Body)))
}
