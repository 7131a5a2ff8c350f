package entitlement_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sijil/server/internal/entitlement/storetest"
)

const day = 24 * time.Hour

func (f *fixture) refreshAfter(duration time.Duration) {
	f.t.Helper()
	f.clock.Advance(duration)
	require.NoError(f.t, f.RefreshDueSubscriptions(f.t.Context()))
}

func TestRefreshFollowsARenewalAtExpiry(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.subscribe(android, f.playStore.Put(storetest.PlaySubscription{ExpiresAt: time.Now().Add(time.Hour), IsAcknowledged: true}))
	renewedExpiry := time.Now().AddDate(0, 1, 0)
	f.playStore.Put(storetest.PlaySubscription{ExpiresAt: renewedExpiry, IsAcknowledged: true})

	f.refreshAfter(time.Hour)

	assert.Equal(t, renewedExpiry.UnixMilli(), f.readEntitlement(f.userID).ExpiresAt.UnixMilli())
}

func TestRefreshEndsAnExpiredSubscriptionAndSignalsTheUser(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.subscribe(ios, f.appStore.Put(storetest.AppleSubscription{}))
	f.appStore.Put(storetest.AppleSubscription{Status: storetest.AppleExpired})

	f.refreshAfter(day)

	assert.Equal(t, "free expired", f.readPlan(f.userID))
	assert.Equal(t, []uuid.UUID{f.userID, f.userID}, f.notifiedIDs)
}

func TestRefreshSkipsASubscriptionThatIsNotDue(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.subscribe(ios, f.appStore.Put(storetest.AppleSubscription{}))
	verifiedAt := f.readEntitlement(f.userID).VerifiedAt

	f.refreshAfter(23 * time.Hour)

	assert.Equal(t, verifiedAt, f.readEntitlement(f.userID).VerifiedAt)
}

func TestRefreshResumesASubscriptionAfterAnAccountHold(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.subscribe(android, f.playStore.Put(storetest.PlaySubscription{State: "ON_HOLD", ExpiresAt: time.Now().Add(-20 * day)}))
	f.playStore.Put(storetest.PlaySubscription{})

	f.refreshAfter(day)

	assert.Equal(t, "pro active", f.readPlan(f.userID))
}

func TestAnOutageDowngradesNobodyEvenAfterTheExpiryDate(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.subscribe(ios, f.appStore.Put(storetest.AppleSubscription{ExpiresAt: time.Now().Add(time.Hour)}))
	f.appStore.Fail(http.StatusInternalServerError)

	f.refreshAfter(3 * day)

	assert.Equal(t, "pro active", f.readPlan(f.userID))
}

func TestRefreshChecksAgainAfterAnOutage(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.subscribe(ios, f.appStore.Put(storetest.AppleSubscription{}))
	f.appStore.Put(storetest.AppleSubscription{Status: storetest.AppleExpired})
	f.appStore.Fail(http.StatusInternalServerError)
	f.refreshAfter(day)
	f.appStore.Fail(0)

	f.refreshAfter(10 * time.Minute)

	assert.Equal(t, "free expired", f.readPlan(f.userID))
}

func TestAnOutageOfOneStoreDoesNotBlockTheOther(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	require.NoError(t, f.submitReceipt(f.addUser(), ios, f.appStore.Put(storetest.AppleSubscription{})))
	f.subscribe(android, f.playStore.Put(storetest.PlaySubscription{IsAcknowledged: true}))
	f.appStore.Fail(http.StatusInternalServerError)
	f.playStore.Put(storetest.PlaySubscription{State: "EXPIRED"})

	f.refreshAfter(day)

	assert.Equal(t, "free expired", f.readPlan(f.userID))
}

func TestASubscriptionThatTheStoreNoLongerKnowsLastsUntilItsExpiryDate(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.subscribe(android, f.playStore.Put(storetest.PlaySubscription{ExpiresAt: time.Now().Add(2 * day)}))
	f.playStore.Fail(http.MethodGet, http.StatusGone)

	f.refreshAfter(day)
	assert.Equal(t, "pro active", f.readPlan(f.userID))

	f.refreshAfter(2 * day)
	assert.Equal(t, "free expired", f.readPlan(f.userID))
}

func TestRefreshRepeatsAFailedAcknowledgement(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	token := f.playStore.Put(storetest.PlaySubscription{})
	f.playStore.Fail(http.MethodPost, http.StatusServiceUnavailable)
	f.subscribe(android, token)
	require.False(t, f.playStore.IsAcknowledged(token))
	f.playStore.Fail(http.MethodPost, 0)

	f.refreshAfter(10 * time.Minute)

	assert.True(t, f.playStore.IsAcknowledged(token))
}

func TestAPlayRefundRevokesTheSubscriptionAndOutlastsLaterChecks(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.subscribe(android, f.playStore.Put(storetest.PlaySubscription{}))
	f.playStore.Void(f.playStore.Put(storetest.PlaySubscription{State: "EXPIRED", ExpiresAt: time.Now()}))

	require.NoError(t, f.RevokePlayRefunds(t.Context()))
	assert.Equal(t, "free revoked", f.readPlan(f.userID))

	f.refreshAfter(day)
	assert.Equal(t, "free revoked", f.readPlan(f.userID))
}

func TestTheRefundOfAnEarlierPeriodKeepsPro(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	token := f.playStore.Put(storetest.PlaySubscription{})
	f.subscribe(android, token)
	f.playStore.Void(token)

	require.NoError(t, f.RevokePlayRefunds(t.Context()))

	assert.Equal(t, "pro active", f.readPlan(f.userID))
}
