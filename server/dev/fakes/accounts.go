package fakes

import (
	"context"
	"log/slog"
	"strings"

	"golang.org/x/crypto/bcrypt"

	"sijil/server/internal/account"
	"sijil/server/internal/googleauth"
	"sijil/server/internal/mail"
)

// RecordQuota leaves room for the largest benchmark.
const RecordQuota = 1_000_000

// NewAccountOptions returns options with a fixed secret, a fake Google verifier, and an address limit
// that many tests on loopback do not reach.
func NewAccountOptions(publicURL string, sender mail.Sender) account.Options {
	return account.Options{
		Config: account.Config{
			TokenSecret:        strings.Repeat("development", 3),
			PublicURL:          publicURL,
			BcryptCost:         bcrypt.MinCost,
			AttemptsPerAddress: 100_000,
		},
		MailSender:     sender,
		GoogleVerifier: GoogleVerifier{},
	}
}

// GoogleVerifier accepts the token "fake-google:EMAIL" of the app's fake Google sign-in.
type GoogleVerifier struct{}

// VerifyToken implements account.GoogleVerifier.
func (GoogleVerifier) VerifyToken(_ context.Context, idToken string) (googleauth.Identity, error) {
	email, hasPrefix := strings.CutPrefix(idToken, "fake-google:")
	if !hasPrefix {
		return googleauth.Identity{}, googleauth.ErrTokenInvalid
	}
	return googleauth.Identity{Subject: idToken, Email: email, OwnsMailbox: strings.HasSuffix(email, "@gmail.com")}, nil
}

// LoggingMailSender logs the link of each mail in place of sending it.
type LoggingMailSender struct {
	Logger *slog.Logger
}

// Send implements mail.Sender.
func (s LoggingMailSender) Send(ctx context.Context, message mail.Message) error {
	s.Logger.InfoContext(ctx, "mail", "to", message.To, "subject", message.Subject, "link", message.LinkURL)
	return nil
}
