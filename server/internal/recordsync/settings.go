package recordsync

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"sijil/server/internal/apitypes"
	"sijil/server/internal/database"
)

// InitialSettings are the validated device defaults that a new account starts with.
type InitialSettings struct {
	Locale      apitypes.Locale
	Currency    string
	DefaultUnit apitypes.DistanceUnit
}

// CreateSettings inserts the settings record. Call it in the transaction that inserts the user.
func CreateSettings(ctx context.Context, tx database.Querier, userID uuid.UUID, initial InitialSettings, now time.Time) error {
	_, err := tx.Exec(ctx, `
		INSERT INTO settings (user_id, id, version, updated_at, locale, theme, currency, biometric_lock, default_unit)
		VALUES ($1, $1, 1, $2, $3, 'system', $4, false, $5)`,
		userID, now.Truncate(time.Millisecond), initial.Locale, initial.Currency, initial.DefaultUnit)
	if err != nil {
		return fmt.Errorf("insert settings: %w", err)
	}
	return nil
}
