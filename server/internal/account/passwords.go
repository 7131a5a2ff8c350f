package account

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"golang.org/x/crypto/bcrypt"

	"sijil/server/internal/apitypes"
	"sijil/server/internal/apperror"
)

// Register creates an account with a password and signs it in.
func (s *Service) Register(ctx context.Context, request apitypes.RegisterRequest) (response apitypes.SessionResponse, err error) {
	user := userRow{id: uuid.New()}
	if user.email, err = normalizeEmail(request.Email); err != nil {
		return response, err
	}
	if err := validatePassword(request.Password); err != nil {
		return response, err
	}
	settings, err := parseInitialSettings(request.Locale, request.Currency, request.DefaultUnit)
	if err != nil {
		return response, err
	}
	if err := s.deps.Limiter.EnforceLimit(ctx, registrationLimit, user.email); err != nil {
		return response, err
	}
	if user.passwordHash, err = s.hashPassword(request.Password); err != nil {
		return response, err
	}
	response, err = s.startSession(ctx, func(tx pgx.Tx) (uuid.UUID, error) {
		return user.id, s.insertUser(ctx, tx, user, settings)
	})
	if err == nil {
		s.deps.Jobs.Trigger(deliverMailJob)
	}
	return response, err
}

// Login signs in with a password. An unknown email and a wrong password both return INVALID_CREDENTIALS.
func (s *Service) Login(ctx context.Context, request apitypes.LoginRequest) (response apitypes.SessionResponse, err error) {
	email, err := normalizeEmail(request.Email)
	if err != nil {
		return response, err
	}
	user, err := s.verifyPassword(ctx, email, request.Password)
	if err != nil {
		return response, err
	}
	return s.startSession(ctx, func(tx pgx.Tx) (uuid.UUID, error) {
		return user.id, lockUnchangedUser(ctx, tx, user)
	})
}

// verifyPassword returns the account of email if password is its password. Only failures count
// toward passwordLimit.
func (s *Service) verifyPassword(ctx context.Context, email, password string) (userRow, error) {
	if err := s.deps.Limiter.EnforceLimit(ctx, passwordLimit, email); err != nil {
		return userRow{}, err
	}
	user, _, err := findUserByEmail(ctx, s.deps.Pool, email)
	if err != nil {
		return userRow{}, err
	}
	hash := user.passwordHash
	if hash == "" {
		if hash, err = s.getDummyHash(); err != nil {
			return userRow{}, err
		}
	}
	isMatch := bcrypt.CompareHashAndPassword([]byte(hash), []byte(password)) == nil
	// bcrypt ignores the bytes after MaxPasswordBytes when it compares.
	if !isMatch || user.passwordHash == "" || len(password) > MaxPasswordBytes {
		return userRow{}, newInvalidCredentialsError()
	}
	s.deps.Limiter.ClearAttempts(ctx, passwordLimit, email)
	return user, nil
}

// lockUnchangedUser locks the row of user, and fails if its password has changed since it was verified.
func lockUnchangedUser(ctx context.Context, tx pgx.Tx, user userRow) error {
	current, isFound, err := scanUserRow(tx.QueryRow(ctx, selectUserRow+"WHERE id = $1 FOR UPDATE", user.id))
	if err != nil {
		return err
	}
	if !isFound || current.passwordHash != user.passwordHash {
		return newInvalidCredentialsError()
	}
	return nil
}

func (s *Service) hashPassword(password string) (string, error) {
	hash, err := bcrypt.GenerateFromPassword([]byte(password), s.deps.Config.BcryptCost)
	if err != nil {
		return "", fmt.Errorf("hash password: %w", err)
	}
	return string(hash), nil
}

func newInvalidCredentialsError() error {
	return apperror.New(apitypes.ErrorCodeInvalidCredentials, "the email or the password is wrong")
}
