package account

import (
	"context"
	"fmt"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"sijil/server/internal/apitypes"
	"sijil/server/internal/apperror"
)

const tokenLifetime = 90 * 24 * time.Hour

// Session is one sign-in of a user on a device.
type Session struct {
	ID     uuid.UUID
	UserID uuid.UUID
}

type sessionClaims struct {
	jwt.RegisteredClaims

	SessionID uuid.UUID `json:"sid"`
}

// Authenticate returns the session of token, or else UNAUTHORIZED or ACCOUNT_DELETED. A valid token
// costs one primary-key lookup.
func (s *Service) Authenticate(ctx context.Context, token string) (Session, error) {
	session, err := s.parseToken(token)
	if err != nil {
		return Session{}, newUnauthorizedError()
	}
	var isActive bool
	err = s.deps.Pool.QueryRow(ctx, "SELECT EXISTS (SELECT FROM sessions WHERE user_id = $1 AND id = $2)",
		session.UserID, session.ID).Scan(&isActive)
	if err != nil {
		return Session{}, fmt.Errorf("select session: %w", err)
	}
	if !isActive {
		return Session{}, s.classifyMissingSession(ctx, session.UserID)
	}
	return session, nil
}

// RefreshToken extends session and returns a new token. Earlier tokens stay valid until they
// expire, so a lost response does not sign the device out.
func (s *Service) RefreshToken(ctx context.Context, session Session) (string, error) {
	expiresAt := s.deps.Now().Add(tokenLifetime)
	result, err := s.deps.Pool.Exec(ctx, "UPDATE sessions SET expires_at = $3 WHERE user_id = $1 AND id = $2",
		session.UserID, session.ID, expiresAt)
	if err != nil {
		return "", fmt.Errorf("extend session: %w", err)
	}
	if result.RowsAffected() == 0 {
		return "", newUnauthorizedError()
	}
	return s.signToken(session, expiresAt)
}

// RevokeSession invalidates every token of session.
func (s *Service) RevokeSession(ctx context.Context, session Session) error {
	_, err := s.deps.Pool.Exec(ctx, "DELETE FROM sessions WHERE user_id = $1 AND id = $2", session.UserID, session.ID)
	if err != nil {
		return fmt.Errorf("delete session: %w", err)
	}
	return nil
}

// startSession runs identifyUser and creates a session for its user in one transaction. identifyUser
// locks the user's row, so a concurrent password reset either precedes its check or revokes the session.
func (s *Service) startSession(ctx context.Context, identifyUser func(pgx.Tx) (uuid.UUID, error)) (apitypes.SessionResponse, error) {
	var response apitypes.SessionResponse
	err := pgx.BeginFunc(ctx, s.deps.Pool, func(tx pgx.Tx) error {
		userID, err := identifyUser(tx)
		if err != nil {
			return err
		}
		session := Session{ID: uuid.New(), UserID: userID}
		expiresAt := s.deps.Now().Add(tokenLifetime)
		_, err = tx.Exec(ctx, "INSERT INTO sessions (user_id, id, expires_at) VALUES ($1, $2, $3)",
			session.UserID, session.ID, expiresAt)
		if err != nil {
			return fmt.Errorf("insert session: %w", err)
		}
		if response.User, err = readUser(ctx, tx, userID); err != nil {
			return err
		}
		response.Token, err = s.signToken(session, expiresAt)
		return err
	})
	return response, err
}

// revokeAccess deletes every session, mailed token and unsent mail of the user.
func revokeAccess(ctx context.Context, tx pgx.Tx, userID uuid.UUID) error {
	_, err := tx.Exec(ctx, `
		WITH deleted_sessions AS (DELETE FROM sessions WHERE user_id = $1),
		     deleted_requests AS (DELETE FROM mail_requests WHERE user_id = $1)
		DELETE FROM mail_tokens WHERE user_id = $1`, userID)
	if err != nil {
		return fmt.Errorf("delete sessions and mail tokens: %w", err)
	}
	return nil
}

func (s *Service) signToken(session Session, expiresAt time.Time) (string, error) {
	claims := sessionClaims{
		RegisteredClaims: jwt.RegisteredClaims{Subject: session.UserID.String(), ExpiresAt: jwt.NewNumericDate(expiresAt)},
		SessionID:        session.ID,
	}
	token, err := jwt.NewWithClaims(jwt.SigningMethodHS256, claims).SignedString([]byte(s.deps.Config.TokenSecret))
	if err != nil {
		return "", fmt.Errorf("sign session token: %w", err)
	}
	return token, nil
}

func (s *Service) parseToken(token string) (Session, error) {
	var claims sessionClaims
	getKey := func(*jwt.Token) (any, error) { return []byte(s.deps.Config.TokenSecret), nil }
	_, err := jwt.ParseWithClaims(token, &claims, getKey,
		jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Alg()}),
		jwt.WithExpirationRequired(),
		jwt.WithTimeFunc(s.deps.Now))
	if err != nil {
		return Session{}, fmt.Errorf("parse session token: %w", err)
	}
	userID, err := uuid.Parse(claims.Subject)
	if err != nil {
		return Session{}, fmt.Errorf("parse sub claim: %w", err)
	}
	return Session{ID: claims.SessionID, UserID: userID}, nil
}

func newUnauthorizedError() error {
	return apperror.New(apitypes.ErrorCodeUnauthorized, "the bearer token is missing, expired or revoked")
}
