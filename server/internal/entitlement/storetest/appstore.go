package storetest

import (
	"cmp"
	"crypto/ecdsa"
	"net/http"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/require"

	"sijil/server/internal/entitlement"
	"sijil/server/internal/entitlement/appstore"
)

// The subscription statuses of the App Store Server API.
const (
	AppleActive       = 1
	AppleExpired      = 2
	AppleBillingRetry = 3
	AppleGracePeriod  = 4
	AppleRevoked      = 5
)

const applicationID = "app.sijil"

// AppleSubscription describes a subscription. Its zero value is an active yearly one in production.
type AppleSubscription struct {
	OriginalID, BundleID, Environment, ProductID, AccountToken string
	Status                                                     int
	SignedAt, ExpiresAt, GraceExpiresAt, RevokedAt             time.Time
}

func (s AppleSubscription) withDefaults() AppleSubscription {
	s.OriginalID = cmp.Or(s.OriginalID, "1000")
	s.BundleID = cmp.Or(s.BundleID, applicationID)
	s.Environment = cmp.Or(s.Environment, "Production")
	s.ProductID = cmp.Or(s.ProductID, entitlement.YearlyProductID)
	s.Status = cmp.Or(s.Status, AppleActive)
	s.SignedAt = cmp.Or(s.SignedAt, time.Now())
	s.ExpiresAt = cmp.Or(s.ExpiresAt, time.Now().AddDate(1, 0, 0))
	return s
}

// BuildTransaction returns the payload of the subscription's signed transaction.
func (s AppleSubscription) BuildTransaction() jwt.MapClaims {
	s = s.withDefaults()
	payload := jwt.MapClaims{
		"originalTransactionId": s.OriginalID,
		"transactionId":         s.OriginalID + "1",
		"type":                  "Auto-Renewable Subscription",
		"bundleId":              s.BundleID,
		"environment":           s.Environment,
		"productId":             s.ProductID,
		"signedDate":            s.SignedAt.UnixMilli(),
		"expiresDate":           s.ExpiresAt.UnixMilli(),
	}
	if s.AccountToken != "" {
		payload["appAccountToken"] = s.AccountToken
	}
	if !s.RevokedAt.IsZero() {
		payload["revocationDate"] = s.RevokedAt.UnixMilli()
	}
	return payload
}

// AppStore serves Get All Subscription Statuses for both environments.
type AppStore struct {
	Chain      Chain
	Config     appstore.Config
	HTTPClient *http.Client

	tb     testing.TB
	apiKey *ecdsa.PrivateKey

	mutex         sync.Mutex
	responses     map[string]any
	failureStatus int
}

// NewAppStore starts a server without subscriptions.
func NewAppStore(tb testing.TB) *AppStore {
	tb.Helper()
	store := &AppStore{Chain: NewChain(tb), tb: tb, apiKey: generateKey(tb), responses: map[string]any{}}
	store.Config = appstore.Config{
		BundleID: applicationID, IssuerID: "issuer-id", KeyID: "key-id", PrivateKey: encodePrivateKey(tb, store.apiKey),
	}
	store.HTTPClient = startServer(tb, http.HandlerFunc(store.serveStatuses))
	return store
}

// NewClient returns the production client, connected to this server and trusting its chain.
func (s *AppStore) NewClient() *appstore.Client {
	s.tb.Helper()
	client, err := appstore.NewClient(s.Config, s.Chain.Root, s.HTTPClient)
	require.NoError(s.tb, err)
	return client
}

// Put adds or replaces a subscription and returns its receipt.
func (s *AppStore) Put(subscription AppleSubscription) string {
	s.tb.Helper()
	subscription = subscription.withDefaults()
	receipt := s.Chain.Sign(s.tb, subscription.BuildTransaction())
	renewal := jwt.MapClaims{"environment": subscription.Environment, "signedDate": subscription.SignedAt.UnixMilli()}
	if !subscription.GraceExpiresAt.IsZero() {
		renewal["gracePeriodExpiresDate"] = subscription.GraceExpiresAt.UnixMilli()
	}
	lastTransactions := []map[string]any{
		{"originalTransactionId": "another-subscription-of-the-customer", "status": AppleExpired},
		{
			"originalTransactionId": subscription.OriginalID,
			"status":                subscription.Status,
			"signedTransactionInfo": receipt,
			"signedRenewalInfo":     s.Chain.Sign(s.tb, renewal),
		},
	}
	host := "api.storekit.apple.com"
	if subscription.Environment == "Sandbox" {
		host = "api.storekit-sandbox.apple.com"
	}

	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.responses[host+"/inApps/v1/subscriptions/"+subscription.OriginalID] = map[string]any{
		"environment": subscription.Environment,
		"bundleId":    subscription.BundleID,
		"data":        []map[string]any{{"subscriptionGroupIdentifier": "pro", "lastTransactions": lastTransactions}},
	}
	return receipt
}

// SignNotification returns the signedPayload of a notification. receipt is "" for the type TEST.
func (s *AppStore) SignNotification(notificationType, receipt string) string {
	s.tb.Helper()
	data := map[string]any{"bundleId": applicationID, "environment": "Production"}
	if receipt != "" {
		data["signedTransactionInfo"] = receipt
	}
	return s.Chain.Sign(s.tb, jwt.MapClaims{"notificationType": notificationType, "signedDate": time.Now().UnixMilli(), "data": data})
}

// Fail makes the server answer with an HTTP status and no body. Status 0 ends the failure.
func (s *AppStore) Fail(status int) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.failureStatus = status
}

func (s *AppStore) serveStatuses(writer http.ResponseWriter, request *http.Request) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	response, isKnown := s.responses[request.Host+request.URL.Path]
	switch {
	case s.failureStatus != 0:
		writer.WriteHeader(s.failureStatus)
	case !s.isAuthorized(request):
		writer.WriteHeader(http.StatusUnauthorized)
	case !isKnown:
		writeJSON(writer, http.StatusNotFound, map[string]any{"errorCode": 4040010, "errorMessage": "Transaction id not found."})
	default:
		writeJSON(writer, http.StatusOK, response)
	}
}

func (s *AppStore) isAuthorized(request *http.Request) bool {
	claims := jwt.MapClaims{}
	token, err := jwt.ParseWithClaims(strings.TrimPrefix(request.Header.Get("Authorization"), "Bearer "), claims,
		func(*jwt.Token) (any, error) { return s.apiKey.Public(), nil },
		jwt.WithValidMethods([]string{"ES256"}), jwt.WithIssuer(s.Config.IssuerID), jwt.WithExpirationRequired())
	return err == nil && token.Header["kid"] == s.Config.KeyID &&
		claims["aud"] == "appstoreconnect-v1" && claims["bid"] == applicationID
}
