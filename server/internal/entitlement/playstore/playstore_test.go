package playstore_test

import (
	"errors"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sijil/server/internal/entitlement"
	"sijil/server/internal/entitlement/playstore"
	"sijil/server/internal/entitlement/storetest"
)

func verifySubscription(t *testing.T, subscription storetest.PlaySubscription) (entitlement.Subscription, error) {
	t.Helper()
	store := storetest.NewPlayStore(t)
	return store.NewClient().VerifyReceipt(t.Context(), uuid.Nil, store.Put(subscription))
}

func TestVerifyReceiptMapsEachState(t *testing.T) {
	t.Parallel()
	past := time.Date(2020, 1, 1, 0, 0, 0, 0, time.UTC)
	future := time.Date(2120, 1, 1, 0, 0, 0, 0, time.UTC)
	cases := map[string]struct {
		state     string
		expiresAt time.Time
		expected  entitlement.Status
	}{
		"active":                   {"ACTIVE", future, entitlement.StatusActive},
		"grace period":             {"IN_GRACE_PERIOD", future, entitlement.StatusGrace},
		"cancelled with time left": {"CANCELED", future, entitlement.StatusActive},
		"cancelled and over":       {"CANCELED", past, entitlement.StatusExpired},
		"expired":                  {"EXPIRED", past, entitlement.StatusExpired},
		"on hold":                  {"ON_HOLD", past, entitlement.StatusExpired},
		"paused":                   {"PAUSED", past, entitlement.StatusExpired},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			subscription, err := verifySubscription(t, storetest.PlaySubscription{
				Token: "token", State: testCase.state, ExpiresAt: testCase.expiresAt, IsAcknowledged: true,
			})

			require.NoError(t, err)
			assert.Equal(t, entitlement.Subscription{
				StoreID: "token", ProductID: "sijil_pro_yearly", Status: testCase.expected, ExpiresAt: testCase.expiresAt,
			}, subscription)
		})
	}
}

func TestVerifyReceiptReadsTheBuyer(t *testing.T) {
	t.Parallel()
	buyerID := uuid.New()
	cases := map[string]storetest.PlaySubscription{
		"purchase in the app":              {AccountID: buyerID.String()},
		"resubscription in the Play Store": {ExpiredAccountID: buyerID.String()},
	}
	for name, purchase := range cases {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			subscription, err := verifySubscription(t, purchase)

			require.NoError(t, err)
			assert.Equal(t, buyerID, subscription.BuyerID)
		})
	}
}

func TestVerifyReceiptRefusesAnotherProduct(t *testing.T) {
	t.Parallel()
	_, err := verifySubscription(t, storetest.PlaySubscription{ProductID: "coins_100"})

	assert.ErrorIs(t, err, entitlement.ErrInvalidReceipt)
}

func TestVerifyReceiptReportsAPendingPayment(t *testing.T) {
	t.Parallel()
	_, err := verifySubscription(t, storetest.PlaySubscription{State: "PENDING"})

	assert.ErrorIs(t, err, entitlement.ErrPurchasePending)
}

func TestVerifyReceiptRefusesACancelledPendingPayment(t *testing.T) {
	t.Parallel()
	_, err := verifySubscription(t, storetest.PlaySubscription{State: "PENDING_PURCHASE_CANCELED"})

	assert.ErrorIs(t, err, entitlement.ErrInvalidReceipt)
}

func TestVerifyReceiptTreatsAnUnknownStateAsAnOutage(t *testing.T) {
	t.Parallel()
	_, err := verifySubscription(t, storetest.PlaySubscription{State: "UNSPECIFIED"})

	require.ErrorContains(t, err, "unknown subscriptionState")
	assert.NotErrorIs(t, err, entitlement.ErrInvalidReceipt)
}

func TestVerifyReceiptRefusesATokenOverTheLengthLimit(t *testing.T) {
	t.Parallel()
	_, err := verifySubscription(t, storetest.PlaySubscription{Token: strings.Repeat("a", 2049)})

	assert.ErrorIs(t, err, entitlement.ErrInvalidReceipt)
}

func TestVerifyReceiptSeparatesRefusalsFromOutages(t *testing.T) {
	t.Parallel()
	cases := map[string]struct {
		status    int
		isRefusal bool
	}{
		"another app's token":      {400, true},
		"unknown token":            {404, true},
		"expired over 60 days ago": {410, true},
		"invalid credentials":      {401, false},
		"missing permission":       {403, false},
		"concurrent update":        {409, false},
		"quota":                    {429, false},
		"server error":             {503, false},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			store := storetest.NewPlayStore(t)
			store.Fail(http.MethodGet, testCase.status)

			_, err := store.NewClient().VerifyReceipt(t.Context(), uuid.Nil, store.Put(storetest.PlaySubscription{}))

			require.Error(t, err)
			assert.Equal(t, testCase.isRefusal, errors.Is(err, entitlement.ErrInvalidReceipt))
		})
	}
}

func TestRequestErrorOmitsThePurchaseToken(t *testing.T) {
	t.Parallel()
	store := storetest.NewPlayStore(t)
	store.HTTPClient.Timeout = time.Nanosecond

	_, err := store.NewClient().FetchSubscription(t.Context(), "secret-token")

	require.Error(t, err)
	assert.NotContains(t, err.Error(), "secret-token")
}

func TestListRefundedIDsReadsEveryPage(t *testing.T) {
	t.Parallel()
	store := storetest.NewPlayStore(t)
	store.Void("first")
	store.Void("second")

	storeIDs, err := store.NewClient().ListRefundedIDs(t.Context(), time.Now())

	require.NoError(t, err)
	assert.Equal(t, []string{"first", "second"}, storeIDs)
}

func TestNewClientRefusesAMalformedKeyFile(t *testing.T) {
	t.Parallel()
	store := storetest.NewPlayStore(t)

	_, err := playstore.NewClient(t.Context(), playstore.Config{PackageName: "app.sijil", ServiceAccountKey: "{}"}, store.HTTPClient)

	assert.ErrorContains(t, err, "PLAY_STORE_SERVICE_ACCOUNT_FILE")
}

func FuzzVerifyReceipt(f *testing.F) {
	client := storetest.NewPlayStore(f).NewClient()
	for _, seed := range []string{"fake-receipt", "..", "a/../../voidedpurchases", "a?type=1#", "a%2F", "a\x00", "رمز"} {
		f.Add(seed)
	}
	f.Fuzz(func(t *testing.T, receipt string) {
		_, err := client.VerifyReceipt(t.Context(), uuid.Nil, receipt)

		assert.ErrorIs(t, err, entitlement.ErrInvalidReceipt)
	})
}
