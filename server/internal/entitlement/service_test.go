package entitlement_test

import (
	"net/http"
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sijil/server/internal/apitypes"
	"sijil/server/internal/apperror"
	"sijil/server/internal/entitlement/storetest"
)

func TestOnlyActiveAndGraceGivePro(t *testing.T) {
	t.Parallel()
	for expected, status := range map[string]int{
		"pro active":   storetest.AppleActive,
		"pro grace":    storetest.AppleGracePeriod,
		"free expired": storetest.AppleExpired,
		"free revoked": storetest.AppleRevoked,
	} {
		t.Run(expected, func(t *testing.T) {
			t.Parallel()
			f := newFixture(t)

			f.subscribe(ios, f.appStore.Put(storetest.AppleSubscription{Status: status}))

			assert.Equal(t, expected, f.readPlan(f.userID))
		})
	}
}

func TestConcurrentClaimsBindAnUntaggedSubscriptionToOneAccount(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	receipt := f.appStore.Put(storetest.AppleSubscription{})
	userIDs := []uuid.UUID{f.userID, f.addUser(), f.addUser(), f.addUser()}

	var group sync.WaitGroup
	errs := make([]error, len(userIDs))
	for index, userID := range userIDs {
		group.Go(func() { errs[index] = f.submitReceipt(userID, ios, receipt) })
	}
	group.Wait()

	refusalCount := 0
	for _, err := range errs {
		if apperror.HasCode(err, apitypes.ErrorCodeReceiptOwnedByOtherAccount) {
			refusalCount++
		}
	}
	assert.Equal(t, 3, refusalCount)
}

func TestATaggedPurchaseGoesToItsBuyerWhoeverSubmitsIt(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	otherID := f.addUser()

	err := f.submitReceipt(otherID, ios, f.appStore.Put(storetest.AppleSubscription{AccountToken: f.userID.String()}))

	assert.True(t, apperror.HasCode(err, apitypes.ErrorCodeReceiptOwnedByOtherAccount), "error: %v", err)
	assert.Equal(t, "free expired", f.readPlan(otherID))
	assert.Equal(t, "pro active", f.readPlan(f.userID))
}

func TestRestoreRebindsTheSubscriptionOfADeletedAccount(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	receipt := f.appStore.Put(storetest.AppleSubscription{AccountToken: f.userID.String()})
	f.subscribe(ios, receipt)
	_, err := f.Pool.Exec(t.Context(), "DELETE FROM users WHERE id = $1", f.userID)
	require.NoError(t, err)
	newUserID := f.addUser()

	require.NoError(t, f.submitReceipt(newUserID, ios, receipt))

	assert.Equal(t, "pro active", f.readPlan(newUserID))
}

func TestAResubscriptionMovesToTheAccountThatPaidForIt(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.subscribe(ios, f.appStore.Put(storetest.AppleSubscription{AccountToken: f.userID.String(), Status: storetest.AppleExpired}))
	buyerID := f.addUser()

	require.NoError(t, f.submitReceipt(buyerID, ios, f.appStore.Put(storetest.AppleSubscription{AccountToken: buyerID.String()})))

	assert.Equal(t, "pro active", f.readPlan(buyerID))
	assert.Equal(t, "free expired", f.readPlan(f.userID))
	assert.Equal(t, []uuid.UUID{f.userID, buyerID, f.userID}, f.notifiedIDs)
}

func TestAnOlderReceiptKeepsTheRenewedExpiry(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	renewedExpiry := time.Now().AddDate(2, 0, 0)
	olderReceipt := f.appStore.Put(storetest.AppleSubscription{})
	f.subscribe(ios, f.appStore.Put(storetest.AppleSubscription{ExpiresAt: renewedExpiry}))

	f.subscribe(ios, olderReceipt)

	assert.Equal(t, renewedExpiry.UnixMilli(), f.readEntitlement(f.userID).ExpiresAt.UnixMilli())
}

func TestAnEndedSubscriptionDoesNotHideAnActiveOne(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.subscribe(android, f.playStore.Put(storetest.PlaySubscription{}))

	f.subscribe(ios, f.appStore.Put(storetest.AppleSubscription{Status: storetest.AppleRevoked, RevokedAt: time.Now().AddDate(2, 0, 0)}))

	assert.Equal(t, "pro active", f.readPlan(f.userID))
}

func TestTheAnswerToAnEarlierRequestDoesNotReplaceALaterOne(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.subscribe(ios, f.appStore.Put(storetest.AppleSubscription{}))
	f.clock.Advance(-time.Minute)

	f.subscribe(ios, f.appStore.Put(storetest.AppleSubscription{Status: storetest.AppleExpired}))

	assert.Equal(t, "pro active", f.readPlan(f.userID))
}

func TestAReplacedPlayTokenStopsGrantingPro(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	oldToken := f.playStore.Put(storetest.PlaySubscription{Token: "old"})
	f.subscribe(android, f.playStore.Put(storetest.PlaySubscription{Token: "new", LinkedToken: oldToken}))
	otherID := f.addUser()

	require.NoError(t, f.submitReceipt(otherID, android, oldToken))

	assert.Equal(t, "free expired", f.readPlan(otherID))
}

func TestAPlayPurchaseIsAcknowledged(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	token := f.playStore.Put(storetest.PlaySubscription{})

	f.subscribe(android, token)

	assert.True(t, f.playStore.IsAcknowledged(token))
}

func TestAFailedAcknowledgementStillGivesPro(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.playStore.Fail(http.MethodPost, http.StatusServiceUnavailable)

	f.subscribe(android, f.playStore.Put(storetest.PlaySubscription{}))

	assert.Equal(t, "pro active", f.readPlan(f.userID))
}

func TestARepeatedReceiptSignalsOnce(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	receipt := f.appStore.Put(storetest.AppleSubscription{})

	f.subscribe(ios, receipt)
	f.subscribe(ios, receipt)

	assert.Equal(t, []uuid.UUID{f.userID}, f.notifiedIDs)
}

func TestANotificationGivesProToABuyerWhoseAppNeverSentTheReceipt(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	receipt := f.appStore.Put(storetest.AppleSubscription{AccountToken: f.userID.String()})

	require.NoError(t, f.ProcessAppStoreNotification(t.Context(), f.appStore.SignNotification("SUBSCRIBED", receipt)))

	assert.Equal(t, "pro active", f.readPlan(f.userID))
}

func TestANotificationWithoutAnAccountIsIgnored(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	receipt := f.appStore.Put(storetest.AppleSubscription{AccountToken: uuid.NewString()})

	require.NoError(t, f.ProcessAppStoreNotification(t.Context(), f.appStore.SignNotification("DID_RENEW", receipt)))

	assert.Empty(t, f.notifiedIDs)
}

func TestALateExpiryNotificationDoesNotEndAResumedSubscription(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	notification := f.appStore.SignNotification("EXPIRED", f.appStore.Put(storetest.AppleSubscription{Status: storetest.AppleExpired}))
	f.subscribe(ios, f.appStore.Put(storetest.AppleSubscription{}))

	require.NoError(t, f.ProcessAppStoreNotification(t.Context(), notification))

	assert.Equal(t, "pro active", f.readPlan(f.userID))
}
