package account_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"sijil/server/dev/fakes"
	"sijil/server/internal/account"
)

func TestNewServiceNamesInvalidSetting(t *testing.T) {
	t.Parallel()
	for setting, invalidate := range map[string]func(*account.Config){
		"JWT_SECRET":           func(config *account.Config) { config.TokenSecret = "short" },
		"PUBLIC_URL":           func(config *account.Config) { config.PublicURL = "example.com" },
		"BCRYPT_COST":          func(config *account.Config) { config.BcryptCost = 3 },
		"ATTEMPTS_PER_ADDRESS": func(config *account.Config) { config.AttemptsPerAddress = 0 },
	} {
		options := fakes.NewAccountOptions("https://example.com", nil)
		invalidate(&options.Config)

		_, err := account.NewService(account.Dependencies{Options: options})

		assert.ErrorContains(t, err, setting)
	}
}
