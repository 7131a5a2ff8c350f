package testserver

import (
	"errors"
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

// validateResponse returns an error if the contract has the request's route and response differs from it.
func validateResponse(request *http.Request, response Response) error {
	loaded, err := loadContract()
	if err != nil {
		return err
	}
	route, pathParams, err := loaded.router.FindRoute(request)
	if _, isUnknownRoute := errors.AsType[*routers.RouteError](err); isUnknownRoute {
		return nil
	} else if err != nil {
		return err
	}
	input := &openapi3filter.ResponseValidationInput{
		RequestValidationInput: &openapi3filter.RequestValidationInput{Request: request, PathParams: pathParams, Route: route},
		Status:                 response.Status,
		Header:                 response.Header,
		Options:                &openapi3filter.Options{IncludeResponseStatus: true},
	}
	return openapi3filter.ValidateResponse(request.Context(), input.SetBodyBytes(response.Body))
}
