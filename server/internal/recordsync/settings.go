package recordsync

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"sijil/server/internal/apitypes"
	"sijil/server/internal/apperror"
	"sijil/server/internal/database"
)

// InitialSettings are the device defaults that a new account starts with.
type InitialSettings struct {
	Locale      apitypes.Locale
	Currency    string
	DefaultUnit apitypes.DistanceUnit
}

// Validate applies the rules of the settings table.
func (s InitialSettings) Validate() error {
	for name, text := range map[string]string{"locale": string(s.Locale), "currency": s.Currency, "defaultUnit": string(s.DefaultUnit)} {
		if _, isValid := settingsTable.fields[settingsTable.indexByField[name]].parse([]byte(text)); !isValid {
			return apperror.Invalid("%s is not one of its allowed values", name)
		}
	}
	return nil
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
