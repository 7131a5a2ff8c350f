package storetest

import (
	"cmp"
	"crypto/rand"
	"crypto/rsa"
	"encoding/json"
	"net/http"
	"strconv"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"sijil/server/internal/entitlement"
	"sijil/server/internal/entitlement/playstore"
)

const (
	purchasesPath = "androidpublisher.googleapis.com/androidpublisher/v3/applications/" + applicationID + "/purchases"
	accessToken   = "access-token"
)

// Generating an RSA key is slow, so all servers share one.
var generateServiceAccountKey = sync.OnceValues(func() (*rsa.PrivateKey, error) {
	return rsa.GenerateKey(rand.Reader, 2048)
})

// PlaySubscription describes a subscription. Its zero value is an active, unacknowledged yearly one.
type PlaySubscription struct {
	Token, ProductID, LinkedToken string
	// State is a subscriptionState without its SUBSCRIPTION_STATE_ prefix.
	State string
	// AccountID tags a purchase in the app, and ExpiredAccountID a resubscription in the Play Store.
	AccountID, ExpiredAccountID string
	ExpiresAt                   time.Time
	IsAcknowledged              bool
}

// PlayStore serves the purchase resources of the Google Play Developer API, and access tokens.
type PlayStore struct {
	Config     playstore.Config
	HTTPClient *http.Client

	tb testing.TB

	mutex         sync.Mutex
	subscriptions map[string]PlaySubscription
	voidedTokens  []string
	failureStatus int
	failingMethod string
}

// NewPlayStore starts a server without subscriptions.
func NewPlayStore(tb testing.TB) *PlayStore {
	tb.Helper()
	key, err := generateServiceAccountKey()
	require.NoError(tb, err)
	keyFile, err := json.Marshal(map[string]string{
		"type": "service_account", "client_email": "server@example.com", "private_key": encodePrivateKey(tb, key),
	})
	require.NoError(tb, err)
	store := &PlayStore{
		Config:        playstore.Config{PackageName: applicationID, ServiceAccountKey: string(keyFile)},
		tb:            tb,
		subscriptions: map[string]PlaySubscription{},
	}

	mux := http.NewServeMux()
	mux.HandleFunc("POST oauth2.googleapis.com/token", func(writer http.ResponseWriter, _ *http.Request) {
		writeJSON(writer, http.StatusOK, map[string]any{"access_token": accessToken, "token_type": "Bearer", "expires_in": 3600})
	})
	mux.Handle("GET "+purchasesPath+"/subscriptionsv2/tokens/{token}", store.serve(store.getSubscription))
	mux.Handle("POST "+purchasesPath+"/subscriptions/{productID}/tokens/{action}", store.serve(store.acknowledge))
	mux.Handle("GET "+purchasesPath+"/voidedpurchases", store.serve(store.listVoidedPurchases))
	store.HTTPClient = startServer(tb, mux)
	return store
}

// NewClient returns the production client, connected to this server.
func (s *PlayStore) NewClient() *playstore.Client {
	s.tb.Helper()
	client, err := playstore.NewClient(s.tb.Context(), s.Config, s.HTTPClient)
	require.NoError(s.tb, err)
	return client
}

// Put adds or replaces a subscription and returns its purchase token.
func (s *PlayStore) Put(subscription PlaySubscription) string {
	subscription.Token = cmp.Or(subscription.Token, "purchase.token-1")
	subscription.ProductID = cmp.Or(subscription.ProductID, entitlement.YearlyProductID)
	subscription.State = cmp.Or(subscription.State, "ACTIVE")
	subscription.ExpiresAt = cmp.Or(subscription.ExpiresAt, time.Now().AddDate(1, 0, 0))
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.subscriptions[subscription.Token] = subscription
	return subscription.Token
}

// Void adds token to the list of voided purchases.
func (s *PlayStore) Void(token string) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.voidedTokens = append(s.voidedTokens, token)
}

// IsAcknowledged reports whether the subscription of token is acknowledged.
func (s *PlayStore) IsAcknowledged(token string) bool {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return s.subscriptions[token].IsAcknowledged
}

// Fail makes the API answer requests of an HTTP method with status. Status 0 ends the failure.
func (s *PlayStore) Fail(method string, status int) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.failingMethod, s.failureStatus = method, status
}

// serve answers with the body that findResource returns, or with 404 when that is nil.
func (s *PlayStore) serve(findResource func(*http.Request) map[string]any) http.HandlerFunc {
	return func(writer http.ResponseWriter, request *http.Request) {
		s.mutex.Lock()
		defer s.mutex.Unlock()
		status := http.StatusNotFound
		if s.failureStatus != 0 && request.Method == s.failingMethod {
			status = s.failureStatus
		} else if request.Header.Get("Authorization") != "Bearer "+accessToken {
			status = http.StatusUnauthorized
		} else if resource := findResource(request); resource != nil {
			writeJSON(writer, http.StatusOK, resource)
			return
		}
		writeJSON(writer, status, map[string]any{"error": map[string]any{"code": status, "message": http.StatusText(status)}})
	}
}

func (s *PlayStore) getSubscription(request *http.Request) map[string]any {
	subscription, isKnown := s.subscriptions[request.PathValue("token")]
	if !isKnown {
		return nil
	}
	resource := map[string]any{
		"subscriptionState":    "SUBSCRIPTION_STATE_" + subscription.State,
		"acknowledgementState": "ACKNOWLEDGEMENT_STATE_PENDING",
		"linkedPurchaseToken":  subscription.LinkedToken,
		"lineItems":            []map[string]any{{"productId": subscription.ProductID, "expiryTime": subscription.ExpiresAt.UTC()}},
	}
	if subscription.IsAcknowledged {
		resource["acknowledgementState"] = "ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED"
	}
	if subscription.AccountID != "" {
		resource["externalAccountIdentifiers"] = map[string]any{"obfuscatedExternalAccountId": subscription.AccountID}
	}
	if subscription.ExpiredAccountID != "" {
		resource["outOfAppPurchaseContext"] = map[string]any{
			"expiredExternalAccountIdentifiers": map[string]any{"obfuscatedExternalAccountId": subscription.ExpiredAccountID},
		}
	}
	return resource
}

func (s *PlayStore) acknowledge(request *http.Request) map[string]any {
	token, isAcknowledgement := strings.CutSuffix(request.PathValue("action"), ":acknowledge")
	subscription := s.subscriptions[token]
	if !isAcknowledgement || subscription.ProductID != request.PathValue("productID") {
		return nil
	}
	subscription.IsAcknowledged = true
	s.subscriptions[token] = subscription
	return map[string]any{}
}

// listVoidedPurchases has one purchase on each page. It lists subscriptions only for type 1.
func (s *PlayStore) listVoidedPurchases(request *http.Request) map[string]any {
	index, _ := strconv.Atoi(request.FormValue("token"))
	if request.FormValue("type") != "1" || index >= len(s.voidedTokens) {
		return map[string]any{}
	}
	page := map[string]any{"voidedPurchases": []map[string]any{{"purchaseToken": s.voidedTokens[index]}}}
	if index+1 < len(s.voidedTokens) {
		page["tokenPagination"] = map[string]any{"nextPageToken": strconv.Itoa(index + 1)}
	}
	return page
}
