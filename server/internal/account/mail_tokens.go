package account

import (
	"context"
	"crypto/rand"
	"crypto/sha256"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"sijil/server/internal/apitypes"
	"sijil/server/internal/apperror"
)

// Purpose is the one action that a mailed token permits.
type Purpose string

// The values of the mail_purpose type.
const (
	PurposeConfirmation Purpose = "confirmation"
	PurposeReset        Purpose = "reset"
	PurposeDeletion     Purpose = "deletion"
)

// PagePath returns the path of the page that the mailed link opens.
func (p Purpose) PagePath() string {
	return "/account/" + string(p)
}

func (p Purpose) getTokenLifetime() time.Duration {
	if p == PurposeConfirmation {
		return 7 * 24 * time.Hour
	}
	return time.Hour
}

// FindTokenEmail returns the email that token was sent to, or RESET_TOKEN_INVALID. The token stays
// usable, because mail scanners open links.
func (s *Service) FindTokenEmail(ctx context.Context, purpose Purpose, token string) (string, error) {
	var email string
	err := s.deps.Pool.QueryRow(ctx, `
		SELECT email FROM mail_tokens JOIN users ON users.id = user_id
		WHERE token_hash = $1 AND purpose = $2 AND expires_at > $3`,
		hashMailToken(token), purpose, s.deps.Now()).Scan(&email)
	return email, translateTokenError(err)
}

// ResetPassword makes password the only credential of the token's account, and signs out all of its
// devices. The token proves ownership of the mailbox, and any earlier credential can be someone else's.
func (s *Service) ResetPassword(ctx context.Context, token, password string) error {
	email, err := s.FindTokenEmail(ctx, PurposeReset, token)
	if err != nil {
		return err
	}
	if err := validatePassword(password); err != nil {
		return err
	}
	passwordHash, err := s.hashPassword(password)
	if err != nil {
		return err
	}
	err = s.redeemToken(ctx, PurposeReset, token, func(tx pgx.Tx, userID uuid.UUID) error {
		_, err := tx.Exec(ctx, `
			UPDATE users SET password_hash = $2, google_subject = NULL, email_confirmed_at = coalesce(email_confirmed_at, $3)
			WHERE id = $1`, userID, passwordHash, s.deps.Now())
		if err != nil {
			return fmt.Errorf("update password: %w", err)
		}
		return revokeAccess(ctx, tx, userID)
	})
	if err == nil {
		s.deps.Limiter.ClearAttempts(ctx, passwordLimit, email)
	}
	return err
}

// ConfirmEmail marks the email of the token's account as confirmed.
func (s *Service) ConfirmEmail(ctx context.Context, token string) error {
	return s.redeemToken(ctx, PurposeConfirmation, token, func(tx pgx.Tx, userID uuid.UUID) error {
		_, err := tx.Exec(ctx, "UPDATE users SET email_confirmed_at = coalesce(email_confirmed_at, $2) WHERE id = $1",
			userID, s.deps.Now())
		if err != nil {
			return fmt.Errorf("confirm email: %w", err)
		}
		return nil
	})
}

// DeleteAccountByToken removes the token's account.
func (s *Service) DeleteAccountByToken(ctx context.Context, token string) error {
	return s.redeemToken(ctx, PurposeDeletion, token, func(tx pgx.Tx, userID uuid.UUID) error {
		return s.deleteUser(ctx, tx, userID)
	})
}

// redeemToken deletes token and runs apply in one transaction, so a token takes effect once.
func (s *Service) redeemToken(ctx context.Context, purpose Purpose, token string, apply func(pgx.Tx, uuid.UUID) error) error {
	var userID uuid.UUID
	err := pgx.BeginFunc(ctx, s.deps.Pool, func(tx pgx.Tx) error {
		// The subquery locks the user's row before the token's, in the order of every other transaction.
		err := tx.QueryRow(ctx, `
			DELETE FROM mail_tokens
			WHERE token_hash = $1 AND purpose = $2 AND expires_at > $3 AND user_id = (
				SELECT id FROM users WHERE id = (SELECT user_id FROM mail_tokens WHERE token_hash = $1) FOR UPDATE)
			RETURNING user_id`, hashMailToken(token), purpose, s.deps.Now()).Scan(&userID)
		if err != nil {
			return translateTokenError(err)
		}
		return apply(tx, userID)
	})
	if err == nil {
		s.deps.Notify(userID)
	}
	return err
}

func (s *Service) issueMailToken(ctx context.Context, userID uuid.UUID, purpose Purpose) (string, error) {
	token := rand.Text()
	_, err := s.deps.Pool.Exec(ctx, "INSERT INTO mail_tokens (user_id, token_hash, purpose, expires_at) VALUES ($1, $2, $3, $4)",
		userID, hashMailToken(token), purpose, s.deps.Now().Add(purpose.getTokenLifetime()))
	if err != nil {
		return "", fmt.Errorf("insert mail token: %w", err)
	}
	return token, nil
}

func hashMailToken(token string) []byte {
	digest := sha256.Sum256([]byte(token))
	return digest[:]
}

func translateTokenError(err error) error {
	if errors.Is(err, pgx.ErrNoRows) {
		return apperror.New(apitypes.ErrorCodeResetTokenInvalid, "the token is unknown, expired or already used")
	}
	if err != nil {
		return fmt.Errorf("select mail token: %w", err)
	}
	return nil
}
