// Package pages renders the HTML pages of mailed links and of account deletion. They need no script.
package pages

import (
	"bytes"
	_ "embed"
	"fmt"
	"html/template"
	"net/url"

	"golang.org/x/text/language"

	"sijil/server/internal/apitypes"
)

// ContentSecurityPolicy allows only what a page uses, and forbids framing it.
const ContentSecurityPolicy = "default-src 'none'; style-src 'unsafe-inline'; form-action 'self'; frame-ancestors 'none'"

// Name identifies a page.
type Name string

// The pages.
const (
	ResetForm           Name = "resetForm"
	ResetDone           Name = "resetDone"
	ConfirmationForm    Name = "confirmationForm"
	ConfirmationDone    Name = "confirmationDone"
	DeletionRequestForm Name = "deletionRequestForm"
	DeletionRequested   Name = "deletionRequested"
	DeletionForm        Name = "deletionForm"
	DeletionDone        Name = "deletionDone"
	LinkInvalid         Name = "linkInvalid"
	RateLimited         Name = "rateLimited"
	ServerError         Name = "serverError"
)

// FieldError identifies the message under a form's field.
type FieldError string

// The field errors.
const (
	EmailInvalid     FieldError = "emailInvalid"
	PasswordInvalid  FieldError = "passwordInvalid"
	PasswordMismatch FieldError = "passwordMismatch"
)

// Page is a page and the values that it shows.
type Page struct {
	Name       Name
	Email      string
	FieldError FieldError
}

// icon is a stroked path in a 24 by 24 box, and the CSS variable of its colour.
type icon struct{ Tone, Path string }

var (
	successIcon = &icon{"success", "M5 12.5l4.5 4.5L19 7.5"}
	mailIcon    = &icon{"accent", "M4 6h16v12H4zM4 7l8 6 8-6"}
	alertIcon   = &icon{"danger", "M12 5v9M12 19v.01"}

	iconsByName = map[Name]*icon{
		ResetDone: successIcon, ConfirmationDone: successIcon, DeletionDone: successIcon,
		DeletionRequested: mailIcon,
		LinkInvalid:       alertIcon, RateLimited: alertIcon, ServerError: alertIcon,
	}
)

//go:embed page.html.tmpl
var templateSource string

var pageTemplate = template.Must(template.New("page").Parse(templateSource))

// SelectLocale prefers the lang parameter, then the Accept-Language header, then English.
func SelectLocale(langParameter, acceptLanguage string) apitypes.Locale {
	locales := []apitypes.Locale{apitypes.LocaleEn, apitypes.LocaleAr}
	matcher := language.NewMatcher([]language.Tag{language.English, language.Arabic})
	_, index := language.MatchStrings(matcher, langParameter, acceptLanguage)
	return locales[index]
}

// Render returns the HTML of page. A token that is not empty is kept in the link to the other language.
func Render(page Page, locale apitypes.Locale, token string) ([]byte, error) {
	catalog := catalogs[locale]
	otherQuery := url.Values{"lang": {string(catalog.OtherLocale)}}
	if token != "" {
		otherQuery.Set("token", token)
	}
	var html bytes.Buffer
	err := pageTemplate.Execute(&html, map[string]any{
		"Page":             page,
		"Icon":             iconsByName[page.Name],
		"Locale":           locale,
		"Catalog":          catalog,
		"Texts":            catalog.Pages[page.Name],
		"ErrorMessage":     catalog.FieldErrors[page.FieldError],
		"OtherLanguageURL": "?" + otherQuery.Encode(),
	})
	if err != nil {
		return nil, fmt.Errorf("render page %s: %w", page.Name, err)
	}
	return html.Bytes(), nil
}
