package playstore

import (
	"fmt"
	"time"

	"google.golang.org/api/androidpublisher/v3"

	"sijil/server/internal/entitlement"
)

func decodeSubscription(token string, purchase *androidpublisher.SubscriptionPurchaseV2, now time.Time) (entitlement.Subscription, error) {
	switch purchase.SubscriptionState {
	case "SUBSCRIPTION_STATE_PENDING":
		return entitlement.Subscription{}, entitlement.ErrPurchasePending
	case "SUBSCRIPTION_STATE_PENDING_PURCHASE_CANCELED":
		return entitlement.Subscription{}, fmt.Errorf("%w: the payment was cancelled", entitlement.ErrInvalidReceipt)
	}
	productID, expiresAt, err := findProLineItem(purchase.LineItems)
	if err != nil {
		return entitlement.Subscription{}, err
	}
	status, err := decodeStatus(purchase.SubscriptionState, expiresAt.After(now))
	if err != nil {
		return entitlement.Subscription{}, err
	}
	return entitlement.Subscription{
		StoreID:              token,
		ProductID:            productID,
		Status:               status,
		ExpiresAt:            expiresAt,
		BuyerID:              entitlement.ParseBuyerID(findAccountTag(purchase)),
		ReplacedStoreID:      purchase.LinkedPurchaseToken,
		NeedsAcknowledgement: status.GrantsPro() && purchase.AcknowledgementState == "ACKNOWLEDGEMENT_STATE_PENDING",
	}, nil
}

// findProLineItem returns the Pro item that expires last. A deferred plan change lists both
// products, and the future one has no expiry time yet.
func findProLineItem(items []*androidpublisher.SubscriptionPurchaseLineItem) (productID string, expiresAt time.Time, err error) {
	for _, item := range items {
		if !entitlement.IsProProduct(item.ProductId) || item.ExpiryTime == "" {
			continue
		}
		itemExpiresAt, err := time.Parse(time.RFC3339, item.ExpiryTime)
		if err != nil {
			return "", time.Time{}, fmt.Errorf("parse expiryTime: %w", err)
		}
		if itemExpiresAt.After(expiresAt) {
			productID, expiresAt = item.ProductId, itemExpiresAt
		}
	}
	if productID == "" {
		return "", time.Time{}, fmt.Errorf("%w: no line item is a Pro product", entitlement.ErrInvalidReceipt)
	}
	return productID, expiresAt, nil
}

func decodeStatus(state string, hasTimeLeft bool) (entitlement.Status, error) {
	switch state {
	case "SUBSCRIPTION_STATE_ACTIVE":
		return entitlement.StatusActive, nil
	case "SUBSCRIPTION_STATE_IN_GRACE_PERIOD":
		return entitlement.StatusGrace, nil
	case "SUBSCRIPTION_STATE_CANCELED":
		// Cancelling stops the renewal; the paid period still runs.
		if hasTimeLeft {
			return entitlement.StatusActive, nil
		}
		return entitlement.StatusExpired, nil
	case "SUBSCRIPTION_STATE_EXPIRED", "SUBSCRIPTION_STATE_ON_HOLD", "SUBSCRIPTION_STATE_PAUSED":
		return entitlement.StatusExpired, nil
	default:
		return "", fmt.Errorf("unknown subscriptionState %q", state)
	}
}

// findAccountTag also covers a resubscription in the Play Store app, which carries only the tag of
// the expired purchase.
func findAccountTag(purchase *androidpublisher.SubscriptionPurchaseV2) string {
	if purchase.ExternalAccountIdentifiers != nil {
		return purchase.ExternalAccountIdentifiers.ObfuscatedExternalAccountId
	}
	if outOfApp := purchase.OutOfAppPurchaseContext; outOfApp != nil && outOfApp.ExpiredExternalAccountIdentifiers != nil {
		return outOfApp.ExpiredExternalAccountIdentifiers.ObfuscatedExternalAccountId
	}
	return ""
}
