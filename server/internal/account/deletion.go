package account

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"sijil/server/internal/apitypes"
	"sijil/server/internal/apperror"
	"sijil/server/internal/database"
)

// DeleteAccount removes the user. Foreign keys and a trigger remove every other row of that user.
func (s *Service) DeleteAccount(ctx context.Context, userID uuid.UUID) error {
	if err := s.deleteUser(ctx, s.deps.Pool, userID); err != nil {
		return err
	}
	s.deps.Notify(userID)
	return nil
}

func (s *Service) deleteUser(ctx context.Context, db database.Querier, userID uuid.UUID) error {
	_, err := db.Exec(ctx, `
		WITH deleted AS (DELETE FROM users WHERE id = $1 RETURNING id)
		INSERT INTO deleted_users (id, expires_at) SELECT id, $2 FROM deleted`, userID, s.deps.Now().Add(tokenLifetime))
	if err != nil {
		return fmt.Errorf("delete user: %w", err)
	}
	return nil
}

// classifyMissingSession returns the error for a correctly signed token whose session does not exist.
// A device removes its records on ACCOUNT_DELETED, so only a row in deleted_users may cause it.
func (s *Service) classifyMissingSession(ctx context.Context, userID uuid.UUID) error {
	var isDeleted bool
	err := s.deps.Pool.QueryRow(ctx, "SELECT EXISTS (SELECT FROM deleted_users WHERE id = $1)", userID).Scan(&isDeleted)
	switch {
	case err != nil:
		return fmt.Errorf("select deleted user: %w", err)
	case isDeleted:
		return apperror.New(apitypes.ErrorCodeAccountDeleted, "the account of the bearer token was deleted")
	default:
		return newUnauthorizedError()
	}
}
