// Package playstore reads and acknowledges subscriptions through the Google Play Developer API.
package playstore

import (
	"context"
	"errors"
	"fmt"
	"net/http"
	"net/url"
	"regexp"
	"time"

	"github.com/google/uuid"
	"golang.org/x/oauth2"
	"golang.org/x/oauth2/google"
	"google.golang.org/api/androidpublisher/v3"
	"google.golang.org/api/googleapi"
	"google.golang.org/api/option"

	"sijil/server/internal/entitlement"
)

// maxTokenLength keeps a purchase token within the size of a PostgreSQL index entry.
const maxTokenLength = 2048

// voidedTypeWithSubscriptions makes the list of voided purchases include subscriptions.
const voidedTypeWithSubscriptions = 1

// tokenPattern refuses what cannot be a path segment of the request, such as "..".
var tokenPattern = regexp.MustCompile(`^[\w-][[:graph:]]*$`)

// Config holds the app's identity and the key of a service account that may manage its orders.
type Config struct {
	PackageName string `env:"PLAY_STORE_PACKAGE_NAME"`
	// ServiceAccountKey is the text of the JSON key file.
	ServiceAccountKey string `env:"PLAY_STORE_SERVICE_ACCOUNT_FILE,file"`
}

// Client implements entitlement.PlayStore. A subscription's StoreID is its purchase token.
type Client struct {
	packageName string
	purchases   *androidpublisher.PurchasesService
}

// NewClient returns a Client that sends its requests, and those for access tokens, through httpClient.
func NewClient(ctx context.Context, config Config, httpClient *http.Client) (*Client, error) {
	if config.PackageName == "" || config.ServiceAccountKey == "" {
		return nil, errors.New("PLAY_STORE_PACKAGE_NAME and PLAY_STORE_SERVICE_ACCOUNT_FILE must be set together")
	}
	credentials, err := google.JWTConfigFromJSON([]byte(config.ServiceAccountKey), androidpublisher.AndroidpublisherScope)
	if err != nil {
		return nil, fmt.Errorf("parse PLAY_STORE_SERVICE_ACCOUNT_FILE: %w", err)
	}
	authorizedClient := credentials.Client(context.WithValue(ctx, oauth2.HTTPClient, httpClient))
	service, err := androidpublisher.NewService(ctx, option.WithHTTPClient(authorizedClient))
	if err != nil {
		return nil, fmt.Errorf("create Google Play client: %w", err)
	}
	return &Client{packageName: config.PackageName, purchases: service.Purchases}, nil
}

// VerifyReceipt implements entitlement.Store for a purchase token.
func (c *Client) VerifyReceipt(ctx context.Context, _ uuid.UUID, receipt string) (entitlement.Subscription, error) {
	if len(receipt) > maxTokenLength || !tokenPattern.MatchString(receipt) {
		return entitlement.Subscription{}, fmt.Errorf("%w: malformed purchase token", entitlement.ErrInvalidReceipt)
	}
	return c.FetchSubscription(ctx, receipt)
}

// FetchSubscription implements entitlement.Store.
func (c *Client) FetchSubscription(ctx context.Context, storeID string) (entitlement.Subscription, error) {
	purchase, err := c.purchases.Subscriptionsv2.Get(c.packageName, storeID).Context(ctx).Do()
	if isUnknownToken(err) {
		return entitlement.Subscription{}, fmt.Errorf("%w: %w", entitlement.ErrInvalidReceipt, err)
	}
	if err != nil {
		return entitlement.Subscription{}, removeURL(err)
	}
	return decodeSubscription(storeID, purchase, time.Now())
}

// Acknowledge implements entitlement.PlayStore.
func (c *Client) Acknowledge(ctx context.Context, subscription entitlement.Subscription) error {
	request := &androidpublisher.SubscriptionPurchasesAcknowledgeRequest{}
	call := c.purchases.Subscriptions.Acknowledge(c.packageName, subscription.ProductID, subscription.StoreID, request)
	return removeURL(call.Context(ctx).Do())
}

// ListRefundedIDs implements entitlement.PlayStore. Google Play keeps voided purchases for 30 days.
func (c *Client) ListRefundedIDs(ctx context.Context, since time.Time) ([]string, error) {
	call := c.purchases.Voidedpurchases.List(c.packageName).
		Type(voidedTypeWithSubscriptions).
		StartTime(since.UnixMilli()).
		Context(ctx)
	var storeIDs []string
	for {
		page, err := call.Do()
		if err != nil {
			return nil, removeURL(err)
		}
		for _, purchase := range page.VoidedPurchases {
			storeIDs = append(storeIDs, purchase.PurchaseToken)
		}
		if page.TokenPagination == nil || page.TokenPagination.NextPageToken == "" {
			return storeIDs, nil
		}
		call.Token(page.TokenPagination.NextPageToken)
	}
}

// isUnknownToken recognises the answers to another app's token (400), an unknown one (404) and
// one that expired over 60 days ago (410).
func isUnknownToken(err error) bool {
	apiError, ok := errors.AsType[*googleapi.Error](err)
	return ok && (apiError.Code == http.StatusBadRequest ||
		apiError.Code == http.StatusNotFound ||
		apiError.Code == http.StatusGone)
}

// removeURL keeps the purchase token, which is part of the request's URL, out of the logs.
func removeURL(err error) error {
	if urlError, ok := errors.AsType[*url.Error](err); ok {
		return fmt.Errorf("request to Google Play: %w", urlError.Err)
	}
	return err
}
