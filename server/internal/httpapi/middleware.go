package httpapi

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net/http"
	"runtime/debug"
	"time"

	"github.com/gin-gonic/gin"

	"sijil/server/internal/apperror"
)

// RequestTimeout bounds a request, including the upload of its body on a slow mobile network.
const RequestTimeout = 60 * time.Second

// logRequests writes one line for each request. It logs the route pattern and never the URL,
// headers, body or client address, which hold tokens and personal data.
func logRequests(logger *slog.Logger) gin.HandlerFunc {
	return func(c *gin.Context) {
		startTime := time.Now()
		c.Next()

		level := slog.LevelInfo
		attributes := []slog.Attr{
			slog.String("method", c.Request.Method),
			slog.String("route", c.FullPath()),
			slog.Int("status", c.Writer.Status()),
			slog.Int64("duration_ms", time.Since(startTime).Milliseconds()),
		}
		if lastError := c.Errors.Last(); lastError != nil {
			if coded, ok := errors.AsType[*apperror.Error](lastError.Err); ok {
				attributes = append(attributes, slog.String("code", string(coded.Code)))
			}
			// Only a server fault has its text logged: the message of a 4xx can quote user input.
			isClientConnected := c.Request.Context().Err() == nil
			if c.Writer.Status() >= http.StatusInternalServerError && isClientConnected {
				level = slog.LevelError
				attributes = append(attributes, slog.String("error", lastError.Error()))
			}
		}
		logger.LogAttrs(c.Request.Context(), level, "request", attributes...)
	}
}

// recoverPanics turns a panic into a 500. Gin's own panic log is off, because it dumps the request.
func recoverPanics() gin.HandlerFunc {
	return gin.CustomRecoveryWithWriter(nil, func(c *gin.Context, recovered any) {
		respondWithError(c, fmt.Errorf("panic: %v\n%s", recovered, debug.Stack()))
	})
}

func setSecurityHeaders(c *gin.Context) {
	c.Header("Cache-Control", "no-store")
	c.Header("X-Content-Type-Options", "nosniff")
}

// limitDuration cancels the context of the handlers after RequestTimeout.
func limitDuration(c *gin.Context) {
	request := c.Request
	ctx, cancel := context.WithTimeout(request.Context(), RequestTimeout)
	defer cancel()
	c.Request = request.WithContext(ctx)
	c.Next()
	c.Request = request
}
