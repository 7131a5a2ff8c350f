package httpapi

import (
	"net/http"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"sijil/server/internal/apitypes"
	"sijil/server/internal/apperror"
	"sijil/server/internal/photo"
)

func (h *handlers) addPhotoRoutes(authenticated gin.IRoutes) {
	authenticated.PUT("/attachments/:id/content", adaptHandler(h.uploadPhoto))
	authenticated.GET("/attachments/:id/content", adaptHandler(h.downloadPhoto))
}

func (h *handlers) uploadPhoto(c *gin.Context) error {
	attachmentID, err := parseAttachmentID(c)
	if err != nil {
		return err
	}
	if c.ContentType() != photo.ContentType {
		return apperror.New(apitypes.ErrorCodeUnsupportedMediaType, "Content-Type must be %s", photo.ContentType)
	}
	content, err := readBody(c, photo.MaxBytes)
	if err != nil {
		return err
	}
	return respondWithoutContent(c, h.Photos.Upload(c.Request.Context(), getUserID(c), attachmentID, content))
}

func (h *handlers) downloadPhoto(c *gin.Context) error {
	attachmentID, err := parseAttachmentID(c)
	if err != nil {
		return err
	}
	content, err := h.Photos.Download(c.Request.Context(), getUserID(c), attachmentID)
	if err != nil {
		return err
	}
	c.Data(http.StatusOK, photo.ContentType, content)
	return nil
}

func parseAttachmentID(c *gin.Context) (uuid.UUID, error) {
	attachmentID, err := uuid.Parse(c.Param("id"))
	if err != nil {
		return uuid.Nil, apperror.Invalid("path parameter id is not a UUID")
	}
	return attachmentID, nil
}
