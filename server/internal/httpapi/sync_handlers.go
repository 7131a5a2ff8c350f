package httpapi

import (
	"net/http"
	"strconv"

	"github.com/gin-gonic/gin"
)

// maxPushBodyBytes fits 1,000 records whose texts are at their limits and escaped throughout.
const maxPushBodyBytes = 16 << 20

func (h *handlers) addSyncRoutes(authenticated gin.IRoutes) {
	authenticated.GET("/sync", adaptHandler(h.pullRecords))
	authenticated.POST("/sync/push", adaptHandler(h.pushOperations))
	authenticated.GET("/sync/status", adaptHandler(h.getSyncStatus))
}

func (h *handlers) pullRecords(c *gin.Context) error {
	page, err := h.Sync.Pull(c.Request.Context(), getUserID(c), c.Query("table"), c.Query("since"))
	if err != nil {
		return err
	}
	c.Header("Content-Length", strconv.Itoa(len(page)))
	c.Data(http.StatusOK, "application/json; charset=utf-8", page)
	return nil
}

func (h *handlers) pushOperations(c *gin.Context) error {
	body, err := readBody(c, maxPushBodyBytes)
	if err != nil {
		return err
	}
	response, err := h.Sync.Push(c.Request.Context(), getUserID(c), body)
	return respondWithJSON(c, response, err)
}

func (h *handlers) getSyncStatus(c *gin.Context) error {
	status, err := h.Sync.Status(c.Request.Context(), getUserID(c))
	return respondWithJSON(c, status, err)
}
