package httpapi

import (
	"context"
	"net/http"

	"github.com/gin-gonic/gin"

	"sijil/server/internal/account"
	"sijil/server/internal/apitypes"
)

func (h *handlers) addAccountRoutes(public, authenticated gin.IRoutes) {
	limit := func(action account.Action) gin.HandlerFunc { return handle(h.limitAddress(action)) }

	public.POST("/auth/register", limit(account.ActionRegister), handleSignIn(h.Accounts.Register))
	public.POST("/auth/login", limit(account.ActionSignIn), handleSignIn(h.Accounts.Login))
	public.POST("/auth/google", limit(account.ActionSignIn), handleSignIn(h.Accounts.LoginWithGoogle))
	public.POST("/auth/reset", limit(account.ActionRequestMail), handle(h.requestPasswordReset))
	public.POST("/auth/reset/confirm", limit(account.ActionRedeemToken), handle(h.confirmPasswordReset))

	authenticated.POST("/auth/refresh", handle(h.refreshToken))
	authenticated.POST("/auth/logout", handle(h.logout))
	authenticated.POST("/auth/confirmation", handle(h.resendEmailConfirmation))
	authenticated.GET("/account", handle(h.getAccount))
	authenticated.DELETE("/account", handle(h.deleteAccount))
}

// handleSignIn serves a route that exchanges the credentials in its body for a session.
func handleSignIn[Request any](signIn func(context.Context, Request) (apitypes.SessionResponse, error)) gin.HandlerFunc {
	return handle(func(c *gin.Context) error {
		request, err := decodeJSON[Request](c)
		if err != nil {
			return err
		}
		response, err := signIn(c.Request.Context(), request)
		if err != nil {
			return err
		}
		c.JSON(http.StatusOK, response)
		return nil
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
	if err != nil {
		return err
	}
	c.JSON(http.StatusOK, apitypes.TokenResponse{Token: token})
	return nil
}

func (h *handlers) logout(c *gin.Context) error {
	return respondWithoutContent(c, h.Accounts.RevokeSession(c.Request.Context(), getSession(c)))
}

func (h *handlers) resendEmailConfirmation(c *gin.Context) error {
	return respondWithoutContent(c, h.Accounts.ResendConfirmation(c.Request.Context(), getUserID(c)))
}

func (h *handlers) getAccount(c *gin.Context) error {
	user, err := h.Accounts.ReadUser(c.Request.Context(), getUserID(c))
	if err != nil {
		return err
	}
	c.JSON(http.StatusOK, user)
	return nil
}

func (h *handlers) deleteAccount(c *gin.Context) error {
	return respondWithoutContent(c, h.Accounts.DeleteAccount(c.Request.Context(), getUserID(c)))
}

// respondWithoutContent answers 204 if err is nil, and otherwise returns err.
func respondWithoutContent(c *gin.Context, err error) error {
	if err == nil {
		c.Status(http.StatusNoContent)
	}
	return err
}
