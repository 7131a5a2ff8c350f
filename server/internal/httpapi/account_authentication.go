package httpapi

import (
	"strings"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"sijil/server/internal/account"
)

const sessionKey = "session"

// requireUser refuses a request without a valid bearer token.
func (h *handlers) requireUser(c *gin.Context) error {
	session, err := h.Accounts.Authenticate(c.Request.Context(), getBearerToken(c))
	if err != nil {
		return err
	}
	c.Set(sessionKey, session)
	return nil
}

func getBearerToken(c *gin.Context) string {
	scheme, token, _ := strings.Cut(c.GetHeader("Authorization"), " ")
	if !strings.EqualFold(scheme, "Bearer") {
		return ""
	}
	return token
}

// getSession returns the session that requireUser authenticated.
func getSession(c *gin.Context) account.Session {
	return c.MustGet(sessionKey).(account.Session)
}

// getUserID returns the user that requireUser authenticated.
func getUserID(c *gin.Context) uuid.UUID {
	return getSession(c).UserID
}

// limitAddress refuses a request when its client address has made too many of this action.
func (h *handlers) limitAddress(action account.Action) func(*gin.Context) error {
	return func(c *gin.Context) error {
		return h.Accounts.CheckAddressLimit(c.Request.Context(), action, c.ClientIP())
	}
}
