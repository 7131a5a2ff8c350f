package appstore_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sijil/server/internal/entitlement"
	"sijil/server/internal/entitlement/appstore"
	"sijil/server/internal/entitlement/storetest"
)

func TestVerifyReceiptMapsEachStatus(t *testing.T) {
	t.Parallel()
	expiresAt, graceExpiresAt, revokedAt := time.UnixMilli(1000), time.UnixMilli(2000), time.UnixMilli(500)
	cases := map[string]struct {
		appleStatus       int
		expectedStatus    entitlement.Status
		expectedExpiresAt time.Time
	}{
		"active":        {storetest.AppleActive, entitlement.StatusActive, expiresAt},
		"grace period":  {storetest.AppleGracePeriod, entitlement.StatusGrace, graceExpiresAt},
		"expired":       {storetest.AppleExpired, entitlement.StatusExpired, expiresAt},
		"billing retry": {storetest.AppleBillingRetry, entitlement.StatusExpired, expiresAt},
		"refunded":      {storetest.AppleRevoked, entitlement.StatusRevoked, revokedAt},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			store := storetest.NewAppStore(t)
			receipt := store.Put(storetest.AppleSubscription{
				Status: testCase.appleStatus, ExpiresAt: expiresAt, GraceExpiresAt: graceExpiresAt, RevokedAt: revokedAt,
			})

			subscription, err := store.NewClient().VerifyReceipt(t.Context(), uuid.Nil, receipt)

			require.NoError(t, err)
			assert.Equal(t, entitlement.Subscription{
				StoreID:   "Production:1000",
				ProductID: "sijil_pro_yearly",
				Status:    testCase.expectedStatus,
				ExpiresAt: testCase.expectedExpiresAt,
			}, subscription)
		})
	}
}

func TestVerifyReceiptReportsARefundThatFollowedTheReceipt(t *testing.T) {
	t.Parallel()
	store := storetest.NewAppStore(t)
	receipt := store.Put(storetest.AppleSubscription{})
	store.Put(storetest.AppleSubscription{Status: storetest.AppleRevoked, RevokedAt: time.Now()})

	subscription, err := store.NewClient().VerifyReceipt(t.Context(), uuid.Nil, receipt)

	require.NoError(t, err)
	assert.Equal(t, entitlement.StatusRevoked, subscription.Status)
}

func TestVerifyReceiptAsksTheSandboxAboutASandboxPurchase(t *testing.T) {
	t.Parallel()
	store := storetest.NewAppStore(t)
	receipt := store.Put(storetest.AppleSubscription{Environment: "Sandbox"})

	subscription, err := store.NewClient().VerifyReceipt(t.Context(), uuid.Nil, receipt)

	require.NoError(t, err)
	assert.Equal(t, "Sandbox:1000", subscription.StoreID)
}

func TestVerifyReceiptReadsAnUpperCaseAccountToken(t *testing.T) {
	t.Parallel()
	store := storetest.NewAppStore(t)
	receipt := store.Put(storetest.AppleSubscription{AccountToken: "7E3FB20B-4CDB-47CC-936D-99D65F608138"})

	subscription, err := store.NewClient().VerifyReceipt(t.Context(), uuid.Nil, receipt)

	require.NoError(t, err)
	assert.Equal(t, "7e3fb20b-4cdb-47cc-936d-99d65f608138", subscription.BuyerID.String())
}

func TestVerifyReceiptRefusesAPurchaseThatIsNotPro(t *testing.T) {
	t.Parallel()
	cases := map[string]storetest.AppleSubscription{
		"another app":       {BundleID: "com.example.other"},
		"another product":   {ProductID: "coins_100"},
		"Xcode environment": {Environment: "Xcode"},
	}
	for name, subscription := range cases {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			store := storetest.NewAppStore(t)

			_, err := store.NewClient().VerifyReceipt(t.Context(), uuid.Nil, store.Put(subscription))

			assert.ErrorIs(t, err, entitlement.ErrInvalidReceipt)
		})
	}
}

func TestVerifyReceiptRefusesATransactionThatTheStoreDoesNotKnow(t *testing.T) {
	t.Parallel()
	store := storetest.NewAppStore(t)
	receipt := store.Chain.Sign(t, storetest.AppleSubscription{}.BuildTransaction())

	_, err := store.NewClient().VerifyReceipt(t.Context(), uuid.Nil, receipt)

	assert.ErrorIs(t, err, entitlement.ErrInvalidReceipt)
}

func TestVerifyReceiptDoesNotBlameTheReceiptForAnOutage(t *testing.T) {
	t.Parallel()
	// Status 200 stands for a response without a body.
	for _, status := range []int{200, 401, 404, 429, 500, 503} {
		t.Run(http.StatusText(status), func(t *testing.T) {
			t.Parallel()
			store := storetest.NewAppStore(t)
			receipt := store.Put(storetest.AppleSubscription{})
			store.Fail(status)

			_, err := store.NewClient().VerifyReceipt(t.Context(), uuid.Nil, receipt)

			require.Error(t, err)
			assert.NotErrorIs(t, err, entitlement.ErrInvalidReceipt)
		})
	}
}

func TestVerifyReceiptTreatsAnUnknownStatusAsAnOutage(t *testing.T) {
	t.Parallel()
	store := storetest.NewAppStore(t)

	_, err := store.NewClient().VerifyReceipt(t.Context(), uuid.Nil, store.Put(storetest.AppleSubscription{Status: 6}))

	require.ErrorContains(t, err, "unknown status 6")
	assert.NotErrorIs(t, err, entitlement.ErrInvalidReceipt)
}

func TestNewClientRefusesIncompleteSettings(t *testing.T) {
	t.Parallel()
	store := storetest.NewAppStore(t)
	config := store.Config
	config.KeyID = ""

	_, err := appstore.NewClient(config, store.Chain.Root, store.HTTPClient)

	assert.ErrorContains(t, err, "APP_STORE_KEY_ID")
}
