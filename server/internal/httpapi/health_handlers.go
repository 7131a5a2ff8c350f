package httpapi

import (
	"net/http"

	"github.com/gin-gonic/gin"

	"sijil/server/internal/apitypes"
	"sijil/server/internal/apperror"
)

func (h *handlers) addHealthRoutes(public gin.IRoutes) {
	public.Match([]string{http.MethodGet, http.MethodHead}, "/healthz", func(c *gin.Context) {
		c.Status(http.StatusNoContent)
	})
	public.GET("/readyz", adaptHandler(h.checkReadiness))
}

func (h *handlers) checkReadiness(c *gin.Context) error {
	if err := h.Pool.Ping(c.Request.Context()); err != nil {
		return apperror.Wrap(err, apitypes.ErrorCodeServiceUnavailable, "PostgreSQL does not answer")
	}
	c.Status(http.StatusNoContent)
	return nil
}
