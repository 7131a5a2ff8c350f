package httpapi_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sijil/server/internal/apitypes"
	"sijil/server/internal/app"
	"sijil/server/internal/entitlement"
	"sijil/server/internal/entitlement/storetest"
	"sijil/server/internal/testserver"
)

const notificationsPath = "/entitlement/app-store-notifications"

func startServerWithStores(t *testing.T) (*testserver.Server, *storetest.AppStore, *storetest.PlayStore) {
	t.Helper()
	appStore, playStore := storetest.NewAppStore(t), storetest.NewPlayStore(t)
	server := testserver.New(t, func(dependencies *app.Dependencies) {
		dependencies.Stores = entitlement.Stores{AppStore: appStore.NewClient(), PlayStore: playStore.NewClient()}
	})
	return server, appStore, playStore
}

func postReceipt(client testserver.Client, platform apitypes.StorePlatform, receipt string) testserver.Response {
	return client.Post("/entitlement/verify", apitypes.VerifyReceiptRequest{Platform: platform, Receipt: receipt})
}

func TestANewAccountIsFree(t *testing.T) {
	t.Parallel()
	user := testserver.New(t).NewUser()

	state := testserver.Decode[apitypes.EntitlementState](user.Get("/entitlement"))

	assert.Equal(t, apitypes.EntitlementState{
		UserID: user.ID, Tier: "free", Status: "expired", Source: "store", VerifiedAt: state.VerifiedAt,
	}, state)
}

func TestVerifyReturnsTheEntitlementOfAnActiveSubscription(t *testing.T) {
	t.Parallel()
	server, appStore, _ := startServerWithStores(t)
	user := server.NewUser()
	expiresAt := time.Date(2120, 1, 1, 0, 0, 0, 0, time.UTC)
	receipt := appStore.Put(storetest.AppleSubscription{ExpiresAt: expiresAt})

	state := testserver.Decode[apitypes.EntitlementState](postReceipt(user.Client, "ios", receipt))

	assert.Equal(t, apitypes.EntitlementState{
		UserID:     user.ID,
		Tier:       "pro",
		Status:     "active",
		Source:     "store",
		Platform:   new(apitypes.StorePlatformIos),
		ProductID:  new("sijil_pro_yearly"),
		ExpiresAt:  &apitypes.Timestamp{Time: expiresAt},
		VerifiedAt: state.VerifiedAt,
	}, state)
}

func TestVerifyRefusesAMalformedRequest(t *testing.T) {
	t.Parallel()
	user := testserver.New(t).NewUser()
	for _, body := range []map[string]any{
		{"platform": "windows", "receipt": "receipt"},
		{"platform": "ios"},
		{"platform": "ios", "receipt": 1},
		{"platform": "ios", "receipt": strings.Repeat("a", 32769)},
	} {
		user.Post("/entitlement/verify", body).RequireError(http.StatusBadRequest, apitypes.ErrorCodeValidationFailed)
	}
}

func TestVerifyRefusesTheSubscriptionOfAnotherAccount(t *testing.T) {
	t.Parallel()
	server, _, playStore := startServerWithStores(t)
	token := playStore.Put(storetest.PlaySubscription{})
	require.Equal(t, http.StatusOK, postReceipt(server.NewUser().Client, "android", token).Status)

	response := postReceipt(server.NewUser().Client, "android", token)

	response.RequireError(http.StatusConflict, apitypes.ErrorCodeReceiptOwnedByOtherAccount)
}

func TestVerifyReportsAPendingPurchase(t *testing.T) {
	t.Parallel()
	server, _, playStore := startServerWithStores(t)

	response := postReceipt(server.NewUser().Client, "android", playStore.Put(storetest.PlaySubscription{State: "PENDING"}))

	response.RequireError(http.StatusConflict, apitypes.ErrorCodePurchasePending)
}

func TestVerifyReportsAStoreOutageAsTransient(t *testing.T) {
	t.Parallel()
	server, appStore, _ := startServerWithStores(t)
	appStore.Fail(http.StatusInternalServerError)

	response := postReceipt(server.NewUser().Client, "ios", appStore.Put(storetest.AppleSubscription{}))

	response.RequireError(http.StatusServiceUnavailable, apitypes.ErrorCodeStoreUnavailable)
}

func TestAStoreWithoutSettingsIsUnavailable(t *testing.T) {
	t.Parallel()
	server := testserver.New(t, func(dependencies *app.Dependencies) { dependencies.Stores = entitlement.Stores{} })
	user := server.NewUser()

	for _, response := range []testserver.Response{
		postReceipt(user.Client, "ios", "receipt"),
		postReceipt(user.Client, "android", "receipt"),
		server.Post(notificationsPath, apitypes.AppStoreNotification{SignedPayload: "payload"}),
	} {
		response.RequireError(http.StatusServiceUnavailable, apitypes.ErrorCodeStoreUnavailable)
	}
}

func TestVerifyLimitsTheReceiptsOfOneAccount(t *testing.T) {
	t.Parallel()
	server, _, _ := startServerWithStores(t)
	server.Redis.SetTime(time.Now())
	user := server.NewUser()
	for range 60 {
		postReceipt(user.Client, "ios", "receipt").RequireError(http.StatusBadRequest, apitypes.ErrorCodeReceiptInvalid)
	}

	postReceipt(user.Client, "ios", "receipt").RequireError(http.StatusTooManyRequests, apitypes.ErrorCodeRateLimited)
}

func TestARefundNotificationEndsPro(t *testing.T) {
	t.Parallel()
	server, appStore, _ := startServerWithStores(t)
	user := server.NewUser()
	require.Equal(t, http.StatusOK, postReceipt(user.Client, "ios", appStore.Put(storetest.AppleSubscription{})).Status)
	refunded := appStore.Put(storetest.AppleSubscription{Status: storetest.AppleRevoked, RevokedAt: time.Now()})

	response := server.Post(notificationsPath, apitypes.AppStoreNotification{SignedPayload: appStore.SignNotification("REFUND", refunded)})

	require.Equal(t, http.StatusNoContent, response.Status)
	state := testserver.Decode[apitypes.EntitlementState](user.Get("/entitlement"))
	assert.Equal(t, apitypes.EntitlementStateStatusRevoked, state.Status)
}

func TestATestNotificationIsAccepted(t *testing.T) {
	t.Parallel()
	server, appStore, _ := startServerWithStores(t)

	response := server.Post(notificationsPath, apitypes.AppStoreNotification{SignedPayload: appStore.SignNotification("TEST", "")})

	assert.Equal(t, http.StatusNoContent, response.Status)
}

func TestANotificationOfAnotherSignerIsRefused(t *testing.T) {
	t.Parallel()
	server, appStore, _ := startServerWithStores(t)
	signedPayload := storetest.NewAppStore(t).SignNotification("SUBSCRIBED", appStore.Put(storetest.AppleSubscription{}))

	response := server.Post(notificationsPath, apitypes.AppStoreNotification{SignedPayload: signedPayload})

	response.RequireError(http.StatusBadRequest, apitypes.ErrorCodeReceiptInvalid)
}

func TestANotificationDuringAnOutageFailsSoThatAppleRepeatsIt(t *testing.T) {
	t.Parallel()
	server, appStore, _ := startServerWithStores(t)
	signedPayload := appStore.SignNotification("DID_RENEW", appStore.Put(storetest.AppleSubscription{}))
	appStore.Fail(http.StatusInternalServerError)

	response := server.Post(notificationsPath, apitypes.AppStoreNotification{SignedPayload: signedPayload})

	response.RequireError(http.StatusServiceUnavailable, apitypes.ErrorCodeStoreUnavailable)
}
