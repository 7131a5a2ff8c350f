package httpapi

import (
	"net/http"
	"net/url"

	"github.com/gin-gonic/gin"

	"sijil/server/internal/account"
	"sijil/server/internal/apitypes"
	"sijil/server/internal/apperror"
	"sijil/server/internal/pages"
)

const maxFormBodyBytes = 4 << 10

// pageHandler returns the page to show. With an error, an empty page stands for that error's page.
type pageHandler func(*gin.Context) (pages.Page, error)

// addAccountPages adds the routes for browsers. A GET changes nothing, because mail scanners open links.
func (h *handlers) addAccountPages(public gin.IRoutes) {
	addTokenPage := func(purpose account.Purpose, name pages.Name, submit pageHandler) {
		public.GET(purpose.PagePath(), servePage(h.showTokenForm(purpose, name)))
		public.POST(purpose.PagePath(), servePage(h.limitPage(account.ActionRedeemToken, submit)))
	}
	addTokenPage(account.PurposeReset, pages.ResetForm, h.submitReset)
	addTokenPage(account.PurposeConfirmation, pages.ConfirmationForm, h.submitConfirmation)
	addTokenPage(account.PurposeDeletion, pages.DeletionForm, h.submitDeletion)

	public.GET("/delete-account", servePage(showDeletionRequestForm))
	public.POST("/delete-account", servePage(h.limitPage(account.ActionRequestMail, h.submitDeletionRequest)))
}

func (h *handlers) showTokenForm(purpose account.Purpose, name pages.Name) pageHandler {
	return func(c *gin.Context) (pages.Page, error) {
		email, err := h.Accounts.FindTokenEmail(c.Request.Context(), purpose, c.Query("token"))
		return selectPage(pages.Page{Name: name, Email: email}, err)
	}
}

func (h *handlers) submitReset(c *gin.Context) (pages.Page, error) {
	formPage, err := h.showTokenForm(account.PurposeReset, pages.ResetForm)(c)
	if err != nil {
		return pages.Page{}, err
	}
	form, err := decodeForm(c)
	if err != nil {
		return pages.Page{}, err
	}
	if form.Get("password") != form.Get("repeatedPassword") {
		formPage.FieldError = pages.PasswordMismatch
		return formPage, apperror.Invalid("password and repeatedPassword differ")
	}
	err = h.Accounts.ResetPassword(c.Request.Context(), c.Query("token"), form.Get("password"))
	if apperror.HasCode(err, apitypes.ErrorCodeValidationFailed) {
		formPage.FieldError = pages.PasswordInvalid
		return formPage, err
	}
	return selectPage(pages.Page{Name: pages.ResetDone}, err)
}

func (h *handlers) submitConfirmation(c *gin.Context) (pages.Page, error) {
	return selectPage(pages.Page{Name: pages.ConfirmationDone}, h.Accounts.ConfirmEmail(c.Request.Context(), c.Query("token")))
}

func (h *handlers) submitDeletion(c *gin.Context) (pages.Page, error) {
	return selectPage(pages.Page{Name: pages.DeletionDone}, h.Accounts.DeleteAccountByToken(c.Request.Context(), c.Query("token")))
}

func showDeletionRequestForm(*gin.Context) (pages.Page, error) {
	return pages.Page{Name: pages.DeletionRequestForm}, nil
}

func (h *handlers) submitDeletionRequest(c *gin.Context) (pages.Page, error) {
	form, err := decodeForm(c)
	if err != nil {
		return pages.Page{}, err
	}
	email := form.Get("email")
	err = h.Accounts.RequestMail(c.Request.Context(), email, account.PurposeDeletion)
	if apperror.HasCode(err, apitypes.ErrorCodeValidationFailed) {
		return pages.Page{Name: pages.DeletionRequestForm, Email: email, FieldError: pages.EmailInvalid}, err
	}
	return selectPage(pages.Page{Name: pages.DeletionRequested, Email: email}, err)
}

func (h *handlers) limitPage(action account.Action, handler pageHandler) pageHandler {
	return func(c *gin.Context) (pages.Page, error) {
		if err := h.limitAddress(action)(c); err != nil {
			return pages.Page{}, err
		}
		return handler(c)
	}
}

func selectPage(successPage pages.Page, err error) (pages.Page, error) {
	if err != nil {
		return pages.Page{}, err
	}
	return successPage, nil
}

func servePage(handler pageHandler) gin.HandlerFunc {
	return adaptHandler(func(c *gin.Context) error {
		status := http.StatusOK
		page, err := handler(c)
		if err != nil {
			coded := recordError(c, err)
			status = coded.HTTPStatus()
			if page.Name == "" {
				page.Name = getErrorPageName(coded.Code)
			}
		}
		html, err := pages.Render(page, pages.SelectLocale(c.Query("lang"), c.GetHeader("Accept-Language")), c.Query("token"))
		if err != nil {
			return err
		}
		c.Header("Content-Security-Policy", pages.ContentSecurityPolicy)
		c.Header("Referrer-Policy", "no-referrer")
		c.Data(status, "text/html; charset=utf-8", html)
		return nil
	})
}

func getErrorPageName(code apitypes.ErrorCode) pages.Name {
	switch code {
	case apitypes.ErrorCodeResetTokenInvalid:
		return pages.LinkInvalid
	case apitypes.ErrorCodeRateLimited:
		return pages.RateLimited
	default:
		return pages.ServerError
	}
}

func decodeForm(c *gin.Context) (url.Values, error) {
	body, err := readBody(c, maxFormBodyBytes)
	if err != nil {
		return nil, err
	}
	form, err := url.ParseQuery(string(body))
	if err != nil {
		return nil, apperror.Invalid("the request body is not a URL-encoded form")
	}
	return form, nil
}
