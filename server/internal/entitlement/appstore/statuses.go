package appstore

import (
	"context"
	"encoding/json"
	"fmt"
	"net/http"
	"net/url"
	"strings"
	"time"

	"github.com/golang-jwt/jwt/v5"

	"sijil/server/internal/entitlement"
)

const apiTokenLifetime = 5 * time.Minute

// The subscription statuses of the App Store Server API.
const (
	statusActive       = 1
	statusExpired      = 2
	statusBillingRetry = 3
	statusGracePeriod  = 4
	statusRevoked      = 5
)

// The error codes that say the subscription does not exist. Other errors are worth a retry.
const (
	errorInvalidTransactionID  = 4000006
	errorTransactionIDNotFound = 4040010
)

type lastTransaction struct {
	Status                int    `json:"status"`
	OriginalTransactionID string `json:"originalTransactionId"`
	SignedTransactionInfo string `json:"signedTransactionInfo"`
	SignedRenewalInfo     string `json:"signedRenewalInfo"`
}

type statusesResponse struct {
	ErrorCode int `json:"errorCode"`
	Groups    []struct {
		LastTransactions []lastTransaction `json:"lastTransactions"`
	} `json:"data"`
}

type renewalPayload struct {
	signedClaims
	GracePeriodExpiresDate int64 `json:"gracePeriodExpiresDate"`
}

// findAPIURL returns "" for the environments that Apple does not sign. Sandbox is accepted
// because App Review buys there with the release build.
func findAPIURL(environment string) string {
	switch environment {
	case "Production":
		return "https://api.storekit.apple.com"
	case "Sandbox":
		return "https://api.storekit-sandbox.apple.com"
	default:
		return ""
	}
}

// FetchSubscription implements entitlement.Store with Get All Subscription Statuses.
func (c *Client) FetchSubscription(ctx context.Context, storeID string) (entitlement.Subscription, error) {
	environment, originalID, _ := strings.Cut(storeID, ":")
	statuses, err := c.fetchStatuses(ctx, findAPIURL(environment), originalID)
	if err != nil {
		return entitlement.Subscription{}, err
	}
	for _, group := range statuses.Groups {
		for _, transaction := range group.LastTransactions {
			if transaction.OriginalTransactionID == originalID {
				return c.decodeSubscription(storeID, transaction)
			}
		}
	}
	return entitlement.Subscription{}, fmt.Errorf("the App Store returned no status for transaction %s", originalID)
}

func (c *Client) fetchStatuses(ctx context.Context, apiURL, originalID string) (statusesResponse, error) {
	var statuses statusesResponse
	token, err := c.signAPIToken()
	if err != nil {
		return statuses, fmt.Errorf("sign App Store API token: %w", err)
	}
	statusesURL := apiURL + "/inApps/v1/subscriptions/" + url.PathEscape(originalID)
	request, err := http.NewRequestWithContext(ctx, http.MethodGet, statusesURL, nil)
	if err != nil {
		return statuses, err
	}
	request.Header.Set("Authorization", "Bearer "+token)
	response, err := c.httpClient.Do(request)
	if err != nil {
		return statuses, err
	}
	defer func() { _ = response.Body.Close() }()

	// An error response may have no JSON body; its HTTP status is then the better message.
	decodeErr := json.NewDecoder(response.Body).Decode(&statuses)
	switch {
	case statuses.ErrorCode == errorInvalidTransactionID || statuses.ErrorCode == errorTransactionIDNotFound:
		return statuses, fmt.Errorf("%w: App Store errorCode %d", entitlement.ErrInvalidReceipt, statuses.ErrorCode)
	case response.StatusCode != http.StatusOK:
		return statuses, fmt.Errorf("the App Store answered HTTP %d with errorCode %d", response.StatusCode, statuses.ErrorCode)
	default:
		return statuses, decodeErr
	}
}

func (c *Client) signAPIToken() (string, error) {
	now := time.Now()
	// MapClaims keeps aud a string, where RegisteredClaims would encode an array.
	token := jwt.NewWithClaims(jwt.SigningMethodES256, jwt.MapClaims{
		"iss": c.config.IssuerID,
		"iat": now.Unix(),
		"exp": now.Add(apiTokenLifetime).Unix(),
		"aud": "appstoreconnect-v1",
		"bid": c.config.BundleID,
	})
	token.Header["kid"] = c.config.KeyID
	return token.SignedString(c.privateKey)
}

func (c *Client) decodeSubscription(storeID string, last lastTransaction) (entitlement.Subscription, error) {
	transaction, err := c.verifyTransaction(last.SignedTransactionInfo)
	if err != nil {
		return entitlement.Subscription{}, fmt.Errorf("verify signedTransactionInfo: %w", err)
	}
	subscription := entitlement.Subscription{
		StoreID:   storeID,
		ProductID: transaction.ProductID,
		ExpiresAt: time.UnixMilli(transaction.ExpiresDate),
		BuyerID:   entitlement.ParseBuyerID(transaction.AppAccountToken),
	}
	switch last.Status {
	case statusActive:
		subscription.Status = entitlement.StatusActive
	case statusExpired, statusBillingRetry:
		subscription.Status = entitlement.StatusExpired
	case statusGracePeriod:
		var renewal renewalPayload
		if err := verifySignature(last.SignedRenewalInfo, c.root, &renewal); err != nil {
			return entitlement.Subscription{}, fmt.Errorf("verify signedRenewalInfo: %w", err)
		}
		subscription.Status = entitlement.StatusGrace
		subscription.ExpiresAt = time.UnixMilli(renewal.GracePeriodExpiresDate)
	case statusRevoked:
		subscription.Status = entitlement.StatusRevoked
		subscription.ExpiresAt = time.UnixMilli(transaction.RevocationDate)
	default:
		return entitlement.Subscription{}, fmt.Errorf("the App Store returned the unknown status %d", last.Status)
	}
	return subscription, nil
}
