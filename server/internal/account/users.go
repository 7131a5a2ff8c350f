package account

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"sijil/server/internal/apitypes"
	"sijil/server/internal/apperror"
	"sijil/server/internal/database"
	"sijil/server/internal/recordsync"
)

// userRow holds the credentials of an account. An absent one is "".
type userRow struct {
	id               uuid.UUID
	email            string
	passwordHash     string
	googleSubject    string
	isEmailConfirmed bool
}

const selectUserRow = `
	SELECT id, email, coalesce(password_hash, ''), coalesce(google_subject, ''), email_confirmed_at IS NOT NULL
	FROM users `

func scanUserRow(row pgx.Row) (user userRow, isFound bool, err error) {
	err = row.Scan(&user.id, &user.email, &user.passwordHash, &user.googleSubject, &user.isEmailConfirmed)
	if errors.Is(err, pgx.ErrNoRows) {
		return userRow{}, false, nil
	}
	if err != nil {
		return userRow{}, false, fmt.Errorf("select user: %w", err)
	}
	return user, true, nil
}

func findUserByEmail(ctx context.Context, db database.Querier, email string) (userRow, bool, error) {
	return scanUserRow(db.QueryRow(ctx, selectUserRow+"WHERE lower(email) = lower($1)", email))
}

// insertUser creates the account with its settings record, and requests a confirmation mail unless
// the email is confirmed already.
func (s *Service) insertUser(ctx context.Context, tx pgx.Tx, user userRow, settings recordsync.InitialSettings) error {
	now := s.deps.Now()
	_, err := tx.Exec(ctx, `
		INSERT INTO users (id, email, password_hash, google_subject, email_confirmed_at, created_at)
		VALUES ($1, $2, nullif($3, ''), nullif($4, ''), CASE WHEN $5 THEN $6::timestamptz END, $6)`,
		user.id, user.email, user.passwordHash, user.googleSubject, user.isEmailConfirmed, now)
	if database.IsUniqueViolation(err) {
		return apperror.New(apitypes.ErrorCodeEmailTaken, "an account with this email exists")
	}
	if err != nil {
		return fmt.Errorf("insert user: %w", err)
	}
	if err := recordsync.CreateSettings(ctx, tx, user.id, settings, now); err != nil {
		return err
	}
	if user.isEmailConfirmed {
		return nil
	}
	return s.insertMailRequest(ctx, tx, user.email, PurposeConfirmation)
}

// ReadUser returns the account with the current values of its settings record.
func (s *Service) ReadUser(ctx context.Context, userID uuid.UUID) (apitypes.User, error) {
	return readUser(ctx, s.deps.Pool, userID)
}

func readUser(ctx context.Context, db database.Querier, userID uuid.UUID) (apitypes.User, error) {
	user := apitypes.User{ID: userID}
	err := db.QueryRow(ctx, `
		SELECT email, email_confirmed_at IS NOT NULL, created_at,
		       display_name, locale, theme, currency, biometric_lock, coalesce(default_unit, 'km')
		FROM users JOIN settings ON settings.user_id = users.id
		WHERE users.id = $1`, userID).
		Scan(&user.Email, &user.IsEmailConfirmed, &user.CreatedAt.Time,
			&user.DisplayName, &user.Locale, &user.Theme, &user.Currency, &user.BiometricLock, &user.DefaultUnit)
	if errors.Is(err, pgx.ErrNoRows) {
		return user, newUnauthorizedError()
	}
	if err != nil {
		return user, fmt.Errorf("select user with settings: %w", err)
	}
	return user, nil
}
