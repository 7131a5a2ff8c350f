package httpapi

import (
	"context"
	"errors"
	"math"
	"net/http"
	"strconv"

	"github.com/gin-gonic/gin"

	"sijil/server/internal/apitypes"
	"sijil/server/internal/apperror"
	"sijil/server/internal/database"
)

// adaptHandler gives Gin a handler or middleware that returns an error. An error ends the request.
func adaptHandler(handler func(*gin.Context) error) gin.HandlerFunc {
	return func(c *gin.Context) {
		if err := handler(c); err != nil {
			respondWithError(c, err)
		}
	}
}

// respondWithJSON answers 200 with body if err is nil, and otherwise returns err.
func respondWithJSON(c *gin.Context, body any, err error) error {
	if err == nil {
		c.JSON(http.StatusOK, body)
	}
	return err
}

// respondWithoutContent answers 204 if err is nil, and otherwise returns err.
func respondWithoutContent(c *gin.Context, err error) error {
	if err == nil {
		c.Status(http.StatusNoContent)
	}
	return err
}

// recordError classifies err, hands it to the request log and sets Retry-After. It sends no body.
func recordError(c *gin.Context, err error) *apperror.Error {
	coded := classifyError(err)
	c.Errors = append(c.Errors, &gin.Error{Err: coded})
	if coded.RetryAfter > 0 {
		c.Header("Retry-After", strconv.Itoa(int(math.Ceil(coded.RetryAfter.Seconds()))))
	}
	return coded
}

func respondWithError(c *gin.Context, err error) {
	coded := recordError(c, err)
	c.AbortWithStatusJSON(coded.HTTPStatus(), apitypes.ErrorBody{
		Code:       coded.Code,
		Message:    coded.Message,
		ServerTime: coded.ServerTime,
	})
}

// classifyError gives an uncoded error a code and a fixed message, which keeps its text from the client.
func classifyError(err error) *apperror.Error {
	if coded, ok := errors.AsType[*apperror.Error](err); ok {
		return coded
	}
	if database.IsUnavailable(err) || errors.Is(err, context.Canceled) {
		return apperror.Wrap(err, apitypes.ErrorCodeServiceUnavailable, "the service is temporarily unavailable")
	}
	return apperror.Wrap(err, apitypes.ErrorCodeInternal, "internal server error")
}
