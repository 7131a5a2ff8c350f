package httpapi

import (
	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"sijil/server/internal/apitypes"
	"sijil/server/internal/apperror"
)

const userIDKey = "userID"

// requireUser refuses a request without a valid bearer token.
func (h *handlers) requireUser(*gin.Context) error {
	return apperror.New(apitypes.ErrorCodeUnauthorized, "the bearer token is missing or not valid")
}

// getUserID returns the user that requireUser authenticated.
func getUserID(c *gin.Context) uuid.UUID {
	return c.MustGet(userIDKey).(uuid.UUID)
}
