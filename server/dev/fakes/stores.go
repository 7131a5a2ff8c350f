package fakes

import (
	"context"
	"strings"
	"time"

	"github.com/google/uuid"

	"sijil/server/internal/entitlement"
)

// NewStores returns stores that accept every receipt.
func NewStores() entitlement.Stores {
	return entitlement.Stores{AppStore: fakeStore{}, PlayStore: fakeStore{}}
}

// fakeStore keeps one subscription for each user and platform. A receipt that starts with
// "expired" ends it, and any other receipt makes it active.
type fakeStore struct{}

func (s fakeStore) VerifyReceipt(ctx context.Context, userID uuid.UUID, receipt string) (entitlement.Subscription, error) {
	subscription, err := s.FetchSubscription(ctx, userID.String())
	switch {
	case strings.HasPrefix(receipt, "expired"):
		// A year ago is too long for the refresh job to fetch, and so renew, the subscription.
		subscription.Status = entitlement.StatusExpired
		subscription.ExpiresAt = time.Now().AddDate(-1, 0, 0)
	case strings.HasSuffix(receipt, entitlement.MonthlyProductID):
		subscription.ProductID = entitlement.MonthlyProductID
		subscription.ExpiresAt = time.Now().AddDate(0, 1, 0)
	}
	return subscription, err
}

func (fakeStore) FetchSubscription(_ context.Context, storeID string) (entitlement.Subscription, error) {
	return entitlement.Subscription{
		StoreID:   storeID,
		ProductID: entitlement.YearlyProductID,
		Status:    entitlement.StatusActive,
		ExpiresAt: time.Now().AddDate(1, 0, 0),
	}, nil
}

func (fakeStore) VerifyNotification(string) (string, error) { return "", nil }

func (fakeStore) Acknowledge(context.Context, entitlement.Subscription) error { return nil }

func (fakeStore) ListRefundedIDs(context.Context, time.Time) ([]string, error) { return nil, nil }
