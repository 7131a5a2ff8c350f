// Package config reads settings from the environment.
package config

import (
	"fmt"
	"log/slog"
	"net/netip"

	"github.com/caarlos0/env/v11"
)

// Database is the setting that every subcommand needs.
type Database struct {
	URL string `env:"DATABASE_URL,notEmpty"`
}

// Server holds the general settings. A feature with an external service declares its own.
type Server struct {
	Database       Database
	RedisURL       string         `env:"REDIS_URL,notEmpty"`
	Port           uint16         `env:"PORT" envDefault:"8080"`
	TrustedProxies []netip.Prefix `env:"TRUSTED_PROXIES"`
	LogLevel       slog.Level     `env:"LOG_LEVEL" envDefault:"info"`
	RecordQuota    uint32         `env:"RECORD_QUOTA" envDefault:"250000"`
}

// Load fills the env-tagged struct T. The error names every missing or malformed setting.
func Load[T any]() (T, error) {
	settings, err := env.ParseAs[T]()
	if err != nil {
		return settings, fmt.Errorf("read configuration: %w", err)
	}
	return settings, nil
}
