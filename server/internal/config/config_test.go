package config_test

import (
	"net/netip"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sijil/server/internal/config"
)

func setRequiredSettings(t *testing.T) {
	t.Helper()
	t.Setenv("DATABASE_URL", "postgres://127.0.0.1/sijil")
	t.Setenv("REDIS_URL", "redis://127.0.0.1")
}

func TestTrustedProxiesAreAListOfNetworks(t *testing.T) {
	setRequiredSettings(t)
	t.Setenv("TRUSTED_PROXIES", "10.0.0.0/8,fd00::/8")

	settings, err := config.Load[config.Server]()

	require.NoError(t, err)
	assert.Equal(t, []netip.Prefix{netip.MustParsePrefix("10.0.0.0/8"), netip.MustParsePrefix("fd00::/8")}, settings.TrustedProxies)
}

func TestMalformedSettingIsRefused(t *testing.T) {
	for name, value := range map[string]string{"PORT": "70000", "TRUSTED_PROXIES": "everyone", "LOG_LEVEL": "loud"} {
		t.Run(name, func(t *testing.T) {
			setRequiredSettings(t)
			t.Setenv(name, value)

			_, err := config.Load[config.Server]()

			require.ErrorContains(t, err, value)
		})
	}
}
