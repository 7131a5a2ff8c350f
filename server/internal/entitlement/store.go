// Package entitlement decides who has Pro, from what the App Store and Google Play report.
package entitlement

import (
	"context"
	"errors"
	"time"

	"github.com/google/uuid"
)

// FreeVehicleLimit is the number of vehicles that an account without Pro can create and edit.
const FreeVehicleLimit = 2

// The product ids are the same in both stores and in the app's src/domain/products.ts.
const (
	MonthlyProductID = "sijil_pro_monthly"
	YearlyProductID  = "sijil_pro_yearly"
)

// IsProProduct reports whether productID is one of the products that grant Pro.
func IsProProduct(productID string) bool {
	return productID == MonthlyProductID || productID == YearlyProductID
}

// Status is the state of a subscription in its store.
type Status string

// The values of Status.
const (
	StatusActive  Status = "active"
	StatusGrace   Status = "grace"
	StatusExpired Status = "expired"
	StatusRevoked Status = "revoked"
)

// GrantsPro reports whether a subscription with this status gives its account Pro.
func (s Status) GrantsPro() bool {
	return s == StatusActive || s == StatusGrace
}

// Subscription is a store's answer about one subscription.
type Subscription struct {
	// StoreID identifies the subscription in its store and survives renewals.
	StoreID   string
	ProductID string
	Status    Status
	ExpiresAt time.Time
	// BuyerID is the user id that the latest purchase is tagged with, or uuid.Nil.
	BuyerID uuid.UUID
	// ReplacedStoreID names the subscription that this one replaces after a plan change.
	ReplacedStoreID string
	// NeedsAcknowledgement is true while the store waits for a call to Acknowledge.
	NeedsAcknowledgement bool
}

// A Store wraps one of these errors when the store gave a definite answer. Every other error of a
// Store is an outage, which changes no entitlement.
var (
	ErrInvalidReceipt  = errors.New("receipt is not a subscription to Pro")
	ErrPurchasePending = errors.New("purchase is not paid yet")
)

// Store reads subscriptions from one platform's store.
type Store interface {
	// VerifyReceipt returns the current state of the subscription that userID's receipt names.
	VerifyReceipt(ctx context.Context, userID uuid.UUID, receipt string) (Subscription, error)
	// FetchSubscription returns the current state of a subscription that was verified before.
	FetchSubscription(ctx context.Context, storeID string) (Subscription, error)
}

// AppStore is a Store that reports changes through notifications.
type AppStore interface {
	Store
	// VerifyNotification returns the StoreID that a notification is about, or "" if it has none.
	VerifyNotification(signedPayload string) (string, error)
}

// PlayStore is a Store whose purchases need an acknowledgement and whose refunds are polled.
type PlayStore interface {
	Store
	// Acknowledge confirms delivery. Google Play refunds a purchase after 3 days without it.
	Acknowledge(ctx context.Context, subscription Subscription) error
	// ListRefundedIDs returns the StoreID of each subscription with a payment voided after since.
	ListRefundedIDs(ctx context.Context, since time.Time) ([]string, error)
}

// Stores holds the store of each platform. A nil store means that Pro is not sold there.
type Stores struct {
	AppStore  AppStore
	PlayStore PlayStore
}

// ParseBuyerID returns the user id in a purchase's account tag, or uuid.Nil if it holds none.
func ParseBuyerID(accountTag string) uuid.UUID {
	buyerID, err := uuid.Parse(accountTag)
	if err != nil {
		return uuid.Nil
	}
	return buyerID
}
