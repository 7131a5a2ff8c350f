package entitlement

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"sijil/server/internal/jobs"
)

const (
	refreshInterval = 5 * time.Minute
	refundInterval  = time.Hour
	// retryDelay follows a failed check, a missing acknowledgement and an overdue renewal.
	retryDelay = 10 * time.Minute
	// checkInterval is the longest time between two checks of a subscription.
	checkInterval = 24 * time.Hour
	// resumeWindow exceeds the stores' billing retry (60 days) and Google Play's pause (3 months).
	resumeWindow = 120 * 24 * time.Hour
	// refundWindow lets a refund be seen although many runs fail.
	refundWindow = 48 * time.Hour
)

// PeriodicJobs returns the jobs that follow renewals and refunds.
func (s *Service) PeriodicJobs() []jobs.Periodic {
	return []jobs.Periodic{
		{Name: "entitlement:refresh", Interval: refreshInterval, Run: s.RefreshDueSubscriptions},
		{Name: "entitlement:play-refunds", Interval: refundInterval, Run: s.RevokePlayRefunds},
	}
}

// scheduleNextCheck returns when to ask the store about subscription again, or nil for never.
func scheduleNextCheck(subscription Subscription, now time.Time) *time.Time {
	timeLeft := subscription.ExpiresAt.Sub(now)
	switch {
	case subscription.NeedsAcknowledgement:
		return new(now.Add(retryDelay))
	case subscription.Status.GrantsPro():
		return new(now.Add(min(max(timeLeft, retryDelay), checkInterval)))
	case timeLeft > -resumeWindow:
		return new(now.Add(checkInterval))
	default:
		return nil
	}
}

// RefreshDueSubscriptions asks the stores about every subscription whose check is due. A failed
// check leaves the entitlement as it is and is repeated after retryDelay.
func (s *Service) RefreshDueSubscriptions(ctx context.Context) error {
	startedAt := s.Now()
	for {
		// Postponing the check first keeps concurrent runs apart and a failing row from blocking others.
		rows, _ := s.Pool.Query(ctx, `
			UPDATE subscriptions SET next_check_at = $2
			WHERE (platform, store_id) = (
				SELECT platform, store_id FROM subscriptions WHERE next_check_at <= $1
				ORDER BY next_check_at LIMIT 1 FOR UPDATE SKIP LOCKED)
			RETURNING `+subscriptionColumns,
			startedAt, s.Now().Add(retryDelay))
		row, err := pgx.CollectOneRow(rows, pgx.RowToStructByName[subscriptionRow])
		if errors.Is(err, pgx.ErrNoRows) {
			return nil
		}
		if err != nil {
			return fmt.Errorf("claim due subscription: %w", err)
		}
		if err := s.refreshSubscription(ctx, row, StatusExpired); err != nil {
			s.Logger.WarnContext(ctx, "refresh subscription", "platform", row.Platform, "error", err)
		}
	}
}

// RevokePlayRefunds ends the subscriptions that Google Play refunded. Each is checked again,
// because the refund of an earlier period leaves a subscription active.
func (s *Service) RevokePlayRefunds(ctx context.Context) error {
	if s.Stores.PlayStore == nil {
		return nil
	}
	storeIDs, err := s.Stores.PlayStore.ListRefundedIDs(ctx, s.Now().Add(-refundWindow))
	if err != nil {
		return fmt.Errorf("list Google Play refunds: %w", err)
	}
	rows, _ := s.Pool.Query(ctx, "SELECT "+subscriptionColumns+
		" FROM subscriptions WHERE platform = 'android' AND store_id = ANY($1) AND status <> 'revoked'", storeIDs)
	refunded, err := pgx.CollectRows(rows, pgx.RowToStructByName[subscriptionRow])
	if err != nil {
		return fmt.Errorf("read refunded subscriptions: %w", err)
	}
	for _, row := range refunded {
		err = errors.Join(err, s.refreshSubscription(ctx, row, StatusRevoked))
	}
	return err
}

// refreshSubscription records the store's state of row, with endedStatus in place of StatusExpired.
func (s *Service) refreshSubscription(ctx context.Context, row subscriptionRow, endedStatus Status) error {
	store, err := s.findStore(row.Platform)
	if err != nil {
		return err
	}
	answer := storeAnswer{platform: row.Platform, requestedAt: s.Now()}
	answer.Subscription, err = store.FetchSubscription(ctx, row.StoreID)
	if errors.Is(err, ErrInvalidReceipt) && row.ExpiresAt.Before(answer.requestedAt) {
		// The paid period is over and the store no longer knows the subscription.
		answer.Subscription = Subscription{
			StoreID: row.StoreID, ProductID: row.ProductID, Status: StatusExpired, ExpiresAt: row.ExpiresAt,
		}
	} else if err != nil {
		return err
	}
	if answer.Status == StatusExpired {
		answer.Status = endedStatus
	}
	_, err = s.recordAnswer(ctx, answer, uuid.Nil)
	return err
}
