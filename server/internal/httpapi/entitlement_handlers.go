package httpapi

import (
	"net/http"

	"github.com/gin-gonic/gin"

	"sijil/server/internal/apitypes"
)

func (h *handlers) addEntitlementRoutes(public, authenticated gin.IRoutes) {
	authenticated.GET("/entitlement", handle(h.getEntitlement))
	authenticated.POST("/entitlement/verify", handle(h.verifyReceipt))
	public.POST("/entitlement/app-store-notifications", handle(h.receiveAppStoreNotification))
}

func (h *handlers) getEntitlement(c *gin.Context) error {
	state, err := h.Entitlements.Read(c.Request.Context(), getUserID(c))
	if err != nil {
		return err
	}
	c.JSON(http.StatusOK, state)
	return nil
}

func (h *handlers) verifyReceipt(c *gin.Context) error {
	request, err := decodeJSON[apitypes.VerifyReceiptRequest](c)
	if err != nil {
		return err
	}
	state, err := h.Entitlements.VerifyReceipt(c.Request.Context(), getUserID(c), request)
	if err != nil {
		return err
	}
	c.JSON(http.StatusOK, state)
	return nil
}

func (h *handlers) receiveAppStoreNotification(c *gin.Context) error {
	notification, err := decodeJSON[apitypes.AppStoreNotification](c)
	if err != nil {
		return err
	}
	if err := h.Entitlements.ProcessAppStoreNotification(c.Request.Context(), notification.SignedPayload); err != nil {
		return err
	}
	c.Status(http.StatusNoContent)
	return nil
}
