package pages

import (
	"maps"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sijil/server/internal/apitypes"
)

func TestCatalogsHaveTheSameKeys(t *testing.T) {
	assert.Equal(t, slices.Sorted(maps.Keys(englishCatalog.Pages)), slices.Sorted(maps.Keys(arabicCatalog.Pages)))
	assert.Equal(t, slices.Sorted(maps.Keys(englishCatalog.FieldErrors)), slices.Sorted(maps.Keys(arabicCatalog.FieldErrors)))
}

func TestSelectLocale(t *testing.T) {
	testCases := []struct {
		langParameter, acceptLanguage string
		expected                      apitypes.Locale
	}{
		{"ar", "en-US", apitypes.LocaleAr},
		{"en", "ar-SA", apitypes.LocaleEn},
		{"", "fr-FR,ar-MA;q=0.8,en;q=0.5", apitypes.LocaleAr},
		{"unknown", "de", apitypes.LocaleEn},
	}
	for _, testCase := range testCases {
		assert.Equal(t, testCase.expected, SelectLocale(testCase.langParameter, testCase.acceptLanguage), "%+v", testCase)
	}
}

func TestRenderEscapesEmailAndToken(t *testing.T) {
	for _, name := range []Name{ResetForm, DeletionRequestForm} {
		html, err := Render(Page{Name: name, Email: `"><b>email`}, apitypes.LocaleEn, `"><b>token`)

		require.NoError(t, err)
		assert.NotContains(t, string(html), "<b>")
	}
}

func TestFieldErrorMarksItsOwnField(t *testing.T) {
	for fieldError, fieldName := range map[FieldError]string{PasswordInvalid: "password", PasswordMismatch: "repeatedPassword"} {
		html, err := Render(Page{Name: ResetForm, FieldError: fieldError}, apitypes.LocaleEn, "")

		require.NoError(t, err)
		assert.Regexp(t, `name="`+fieldName+`"[^>]*aria-invalid[^>]*>\s*</label>\s*<p id="error"`, string(html))
	}
}
