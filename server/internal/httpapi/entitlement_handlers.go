package httpapi

import (
	"github.com/gin-gonic/gin"

	"sijil/server/internal/apitypes"
)

func (h *handlers) addEntitlementRoutes(public, authenticated gin.IRoutes) {
	authenticated.GET("/entitlement", adaptHandler(h.getEntitlement))
	authenticated.POST("/entitlement/verify", adaptHandler(h.verifyReceipt))
	public.POST("/entitlement/app-store-notifications", adaptHandler(h.receiveAppStoreNotification))
}

func (h *handlers) getEntitlement(c *gin.Context) error {
	state, err := h.Entitlements.Read(c.Request.Context(), getUserID(c))
	return respondWithJSON(c, state, err)
}

func (h *handlers) verifyReceipt(c *gin.Context) error {
	request, err := decodeJSON[apitypes.VerifyReceiptRequest](c)
	if err != nil {
		return err
	}
	state, err := h.Entitlements.VerifyReceipt(c.Request.Context(), getUserID(c), request)
	return respondWithJSON(c, state, err)
}

func (h *handlers) receiveAppStoreNotification(c *gin.Context) error {
	notification, err := decodeJSON[apitypes.AppStoreNotification](c)
	if err != nil {
		return err
	}
	return respondWithoutContent(c, h.Entitlements.ProcessAppStoreNotification(c.Request.Context(), notification.SignedPayload))
}
