package account

import (
	netmail "net/mail"
	"strings"
	"unicode"
	"unicode/utf8"

	"sijil/server/internal/apitypes"
	"sijil/server/internal/apperror"
	"sijil/server/internal/recordsync"
)

const (
	// MinPasswordLength counts characters.
	MinPasswordLength = 8
	// MaxPasswordBytes is the most that bcrypt reads.
	MaxPasswordBytes = 72

	maxEmailLength = 254
)

// normalizeEmail returns the stored form of email: trimmed and in lower case.
func normalizeEmail(email string) (string, error) {
	email = strings.ToLower(strings.TrimSpace(email))
	if utf8.RuneCountInString(email) > maxEmailLength {
		return "", apperror.Invalid("email exceeds %d characters", maxEmailLength)
	}
	address, err := netmail.ParseAddress(email)
	_, domain, _ := strings.Cut(email, "@")
	hasInvisibleCharacter := strings.ContainsFunc(email, func(r rune) bool { return !unicode.IsPrint(r) })
	if err != nil || address.Address != email || !strings.Contains(domain, ".") || hasInvisibleCharacter {
		return "", apperror.Invalid("email is not of the form name@example.com")
	}
	return email, nil
}

func validatePassword(password string) error {
	if utf8.RuneCountInString(password) < MinPasswordLength || len(password) > MaxPasswordBytes {
		return apperror.Invalid("password must have at least %d characters and at most %d bytes",
			MinPasswordLength, MaxPasswordBytes)
	}
	return nil
}

// parseInitialSettings validates the optional device defaults of a request and fills in the missing ones.
func parseInitialSettings(locale *apitypes.Locale, currency *string, unit *apitypes.DistanceUnit) (recordsync.InitialSettings, error) {
	settings := recordsync.InitialSettings{
		Locale:      getValueOr(locale, apitypes.LocaleEn),
		Currency:    getValueOr(currency, "USD"),
		DefaultUnit: getValueOr(unit, apitypes.DistanceUnitKm),
	}
	return settings, settings.Validate()
}

func getValueOr[T any](pointer *T, fallback T) T {
	if pointer == nil {
		return fallback
	}
	return *pointer
}
