// Package account registers and authenticates users, recovers their passwords and deletes their accounts.
package account

import (
	"context"
	"crypto/rand"
	"fmt"
	"log/slog"
	"net/url"
	"sync"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgxpool"
	"golang.org/x/crypto/bcrypt"

	"sijil/server/internal/googleauth"
	"sijil/server/internal/jobs"
	"sijil/server/internal/mail"
	"sijil/server/internal/ratelimit"
)

const minTokenSecretBytes = 32

// Config holds the account settings.
type Config struct {
	// TokenSecret signs session tokens. Changing it signs out every device.
	TokenSecret string `env:"JWT_SECRET,notEmpty"`
	// PublicURL is the address of this server in mailed links.
	PublicURL  string `env:"PUBLIC_URL,notEmpty"`
	BcryptCost int    `env:"BCRYPT_COST" envDefault:"12"`
	// AttemptsPerAddress applies to each Action separately, in each addressLimitPeriod.
	AttemptsPerAddress int `env:"ATTEMPTS_PER_ADDRESS" envDefault:"60"`
}

// GoogleVerifier checks the ID token of a Google sign-in.
type GoogleVerifier interface {
	VerifyToken(ctx context.Context, idToken string) (googleauth.Identity, error)
}

// Options are the settings and external services that differ between entry points.
type Options struct {
	Config         Config
	MailSender     mail.Sender
	GoogleVerifier GoogleVerifier
}

// Dependencies are everything that a Service uses.
type Dependencies struct {
	Options

	Logger  *slog.Logger
	Now     func() time.Time
	Pool    *pgxpool.Pool
	Limiter *ratelimit.Limiter
	Jobs    *jobs.Runner
	// Notify signals the user's live connections, which close if their session is revoked.
	Notify func(userID uuid.UUID)
}

// Service implements every account operation.
type Service struct {
	deps      Dependencies
	publicURL *url.URL
	// getDummyHash gives an unknown email the response time of a wrong password.
	getDummyHash func() (string, error)
}

// NewService validates the configuration and registers the account jobs.
func NewService(deps Dependencies) (*Service, error) {
	if err := validateConfig(deps.Config); err != nil {
		return nil, err
	}
	publicURL, err := url.Parse(deps.Config.PublicURL)
	if err != nil || publicURL.Host == "" || (publicURL.Scheme != "https" && publicURL.Scheme != "http") {
		return nil, fmt.Errorf("PUBLIC_URL must be an absolute HTTP(S) URL, got %q", deps.Config.PublicURL)
	}
	service := &Service{deps: deps, publicURL: publicURL}
	service.getDummyHash = sync.OnceValues(func() (string, error) { return service.hashPassword(rand.Text()) })
	deps.Jobs.Register(
		jobs.Periodic{Name: deliverMailJob, Interval: mailRetryDelay / 2, Run: service.DeliverPendingMail},
		jobs.Periodic{Name: "account:delete-expired", Interval: 24 * time.Hour, Run: service.DeleteExpiredRows},
	)
	return service, nil
}

func validateConfig(config Config) error {
	switch {
	case len(config.TokenSecret) < minTokenSecretBytes:
		return fmt.Errorf("JWT_SECRET must have at least %d bytes, got %d", minTokenSecretBytes, len(config.TokenSecret))
	case config.BcryptCost < bcrypt.MinCost || config.BcryptCost > bcrypt.MaxCost:
		return fmt.Errorf("BCRYPT_COST must be from %d to %d, got %d", bcrypt.MinCost, bcrypt.MaxCost, config.BcryptCost)
	case config.AttemptsPerAddress < 1:
		return fmt.Errorf("ATTEMPTS_PER_ADDRESS must be positive, got %d", config.AttemptsPerAddress)
	}
	return nil
}

// DeleteExpiredRows removes expired sessions, mail tokens and ids of deleted accounts.
func (s *Service) DeleteExpiredRows(ctx context.Context) error {
	_, err := s.deps.Pool.Exec(ctx, `
		WITH deleted_sessions AS (DELETE FROM sessions WHERE expires_at < $1),
		     deleted_ids AS (DELETE FROM deleted_users WHERE expires_at < $1)
		DELETE FROM mail_tokens WHERE expires_at < $1`, s.deps.Now())
	if err != nil {
		return fmt.Errorf("delete expired rows: %w", err)
	}
	return nil
}
