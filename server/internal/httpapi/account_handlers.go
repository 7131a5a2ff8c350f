package httpapi

import (
	"context"

	"github.com/gin-gonic/gin"

	"sijil/server/internal/account"
	"sijil/server/internal/apitypes"
)

func (h *handlers) addAccountRoutes(public, authenticated gin.IRoutes) {
	limit := func(action account.Action) gin.HandlerFunc { return adaptHandler(h.limitAddress(action)) }

	public.POST("/auth/register", limit(account.ActionRegister), handleSignIn(h.Accounts.Register))
	public.POST("/auth/login", limit(account.ActionSignIn), handleSignIn(h.Accounts.Login))
	public.POST("/auth/google", limit(account.ActionSignIn), handleSignIn(h.Accounts.LoginWithGoogle))
	public.POST("/auth/reset", limit(account.ActionRequestMail), adaptHandler(h.requestPasswordReset))
	public.POST("/auth/reset/confirm", limit(account.ActionRedeemToken), adaptHandler(h.confirmPasswordReset))

	authenticated.POST("/auth/refresh", adaptHandler(h.refreshToken))
	authenticated.POST("/auth/logout", adaptHandler(h.logout))
	authenticated.POST("/auth/confirmation", adaptHandler(h.resendEmailConfirmation))
	authenticated.GET("/account", adaptHandler(h.getAccount))
	authenticated.DELETE("/account", adaptHandler(h.deleteAccount))
}

// handleSignIn serves a route that exchanges the credentials in its body for a session.
func handleSignIn[Request any](signIn func(context.Context, Request) (apitypes.SessionResponse, error)) gin.HandlerFunc {
	return adaptHandler(func(c *gin.Context) error {
		request, err := decodeJSON[Request](c)
		if err != nil {
			return err
		}
		response, err := signIn(c.Request.Context(), request)
		return respondWithJSON(c, response, err)
	})
}

func (h *handlers) requestPasswordReset(c *gin.Context) error {
	request, err := decodeJSON[apitypes.PasswordResetRequest](c)
	if err != nil {
		return err
	}
	return respondWithoutContent(c, h.Accounts.RequestMail(c.Request.Context(), request.Email, account.PurposeReset))
}

func (h *handlers) confirmPasswordReset(c *gin.Context) error {
	request, err := decodeJSON[apitypes.PasswordResetConfirmation](c)
	if err != nil {
		return err
	}
	return respondWithoutContent(c, h.Accounts.ResetPassword(c.Request.Context(), request.Token, request.Password))
}

func (h *handlers) refreshToken(c *gin.Context) error {
	token, err := h.Accounts.RefreshToken(c.Request.Context(), getSession(c))
	return respondWithJSON(c, apitypes.TokenResponse{Token: token}, err)
}

func (h *handlers) logout(c *gin.Context) error {
	return respondWithoutContent(c, h.Accounts.RevokeSession(c.Request.Context(), getSession(c)))
}

func (h *handlers) resendEmailConfirmation(c *gin.Context) error {
	return respondWithoutContent(c, h.Accounts.ResendConfirmation(c.Request.Context(), getUserID(c)))
}

func (h *handlers) getAccount(c *gin.Context) error {
	user, err := h.Accounts.ReadUser(c.Request.Context(), getUserID(c))
	return respondWithJSON(c, user, err)
}

func (h *handlers) deleteAccount(c *gin.Context) error {
	return respondWithoutContent(c, h.Accounts.DeleteAccount(c.Request.Context(), getUserID(c)))
}
