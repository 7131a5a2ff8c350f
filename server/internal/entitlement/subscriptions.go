package entitlement

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"sijil/server/internal/apitypes"
)

// storeAnswer is what a store reported to a request that began at requestedAt.
type storeAnswer struct {
	Subscription
	platform    apitypes.StorePlatform
	requestedAt time.Time
}

// subscriptionRow is a row of the subscriptions table. The zero value stands for a missing row.
type subscriptionRow struct {
	Platform   apitypes.StorePlatform
	StoreID    string
	UserID     uuid.UUID
	ProductID  string
	Status     Status
	ExpiresAt  time.Time
	VerifiedAt time.Time
}

const subscriptionColumns = "platform, store_id, user_id, product_id, status, expires_at, verified_at"

// saveAnswer records answer and returns the subscription's row before and after. It saves nothing
// when the row holds a newer answer, or when no account can own the subscription.
func saveAnswer(ctx context.Context, tx pgx.Tx, answer storeAnswer, claimantID uuid.UUID) (before, after subscriptionRow, err error) {
	before, err = lockSubscription(ctx, tx, answer.platform, answer.StoreID)
	if err != nil || before.VerifiedAt.After(answer.requestedAt) {
		return before, before, err
	}
	// The account that made the latest purchase comes first, so a stolen receipt gains nothing and
	// whoever pays for a resubscription receives it.
	ownerID, err := findFirstExistingUser(ctx, tx, answer.BuyerID, before.UserID, claimantID)
	if err != nil || ownerID == uuid.Nil {
		return before, before, err
	}
	// Google Play reports a refunded subscription as expired.
	if before.Status == StatusRevoked && answer.Status == StatusExpired {
		answer.Status = StatusRevoked
	}

	rows, _ := tx.Query(ctx, `
		INSERT INTO subscriptions (`+subscriptionColumns+`, replaced_store_id, next_check_at)
		VALUES ($1, $2, $3, $4, $5, $6, $7, NULLIF($8, ''), $9)
		ON CONFLICT (platform, store_id) DO UPDATE SET
			user_id = excluded.user_id, product_id = excluded.product_id, status = excluded.status,
			expires_at = excluded.expires_at, verified_at = excluded.verified_at,
			replaced_store_id = COALESCE(excluded.replaced_store_id, subscriptions.replaced_store_id),
			next_check_at = excluded.next_check_at
		RETURNING `+subscriptionColumns,
		answer.platform, answer.StoreID, ownerID, answer.ProductID, answer.Status, answer.ExpiresAt,
		answer.requestedAt, answer.ReplacedStoreID, scheduleNextCheck(answer.Subscription, answer.requestedAt))
	after, err = pgx.CollectOneRow(rows, pgx.RowToStructByName[subscriptionRow])
	if err != nil {
		return before, before, fmt.Errorf("save subscription: %w", err)
	}
	return before, after, nil
}

// lockSubscription takes an advisory lock, because the row may not exist yet.
func lockSubscription(ctx context.Context, tx pgx.Tx, platform apitypes.StorePlatform, storeID string) (subscriptionRow, error) {
	if _, err := tx.Exec(ctx, "SELECT pg_advisory_xact_lock(hashtextextended($1, 0))", storeID); err != nil {
		return subscriptionRow{}, fmt.Errorf("lock subscription: %w", err)
	}
	rows, _ := tx.Query(ctx, "SELECT "+subscriptionColumns+" FROM subscriptions WHERE platform = $1 AND store_id = $2",
		platform, storeID)
	row, err := pgx.CollectOneRow(rows, pgx.RowToStructByName[subscriptionRow])
	if err != nil && !errors.Is(err, pgx.ErrNoRows) {
		return subscriptionRow{}, fmt.Errorf("read subscription: %w", err)
	}
	return row, nil
}

// findFirstExistingUser returns uuid.Nil when none of userIDs has an account.
func findFirstExistingUser(ctx context.Context, tx pgx.Tx, userIDs ...uuid.UUID) (uuid.UUID, error) {
	var userID uuid.UUID
	err := tx.QueryRow(ctx,
		"SELECT id FROM users WHERE id = ANY($1) ORDER BY array_position($1, id) LIMIT 1 FOR KEY SHARE", userIDs).
		Scan(&userID)
	if err != nil && !errors.Is(err, pgx.ErrNoRows) {
		return uuid.Nil, fmt.Errorf("find subscription owner: %w", err)
	}
	return userID, nil
}

func (r subscriptionRow) hasSameEntitlement(other subscriptionRow) bool {
	return r.UserID == other.UserID && r.ProductID == other.ProductID && r.Status == other.Status &&
		r.ExpiresAt.Equal(other.ExpiresAt)
}
