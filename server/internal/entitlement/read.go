package entitlement

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"sijil/server/internal/apitypes"
	"sijil/server/internal/database"
)

const selectBestSubscription = `
	SELECT platform, product_id, status, expires_at, verified_at
	FROM subscriptions AS candidate
	WHERE user_id = $1 AND NOT EXISTS (
		SELECT FROM subscriptions AS successor
		WHERE successor.platform = candidate.platform AND successor.replaced_store_id = candidate.store_id)
	ORDER BY status IN ('active', 'grace') DESC, expires_at DESC
	LIMIT 1`

// Read returns the entitlement of userID from the stores' last answers. A passed expiry date alone
// does not end Pro: the store may have renewed the subscription while it was unreachable.
func Read(ctx context.Context, querier database.Querier, userID uuid.UUID, now time.Time) (apitypes.EntitlementState, error) {
	state := apitypes.EntitlementState{
		UserID:     userID,
		Source:     apitypes.EntitlementStateSourceStore,
		Tier:       apitypes.EntitlementStateTierFree,
		Status:     apitypes.EntitlementStateStatusExpired,
		VerifiedAt: apitypes.Timestamp{Time: now},
	}
	var expiresAt time.Time
	err := querier.QueryRow(ctx, selectBestSubscription, userID).
		Scan(&state.Platform, &state.ProductID, &state.Status, &expiresAt, &state.VerifiedAt.Time)
	if errors.Is(err, pgx.ErrNoRows) {
		return state, nil
	}
	if err != nil {
		return state, fmt.Errorf("read entitlement: %w", err)
	}
	state.ExpiresAt = &apitypes.Timestamp{Time: expiresAt}
	if Status(state.Status).GrantsPro() {
		state.Tier = apitypes.EntitlementStateTierPro
	}
	return state, nil
}
