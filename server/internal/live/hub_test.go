package live_test

import (
	"log/slog"
	"testing"
	"time"

	"github.com/alicebob/miniredis/v2"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sijil/server/internal/live"
	"sijil/server/internal/testproxy"
	"sijil/server/internal/testredis"
)

func newHub(t *testing.T, redisURL string) *live.Hub {
	t.Helper()
	return live.NewHub(testredis.Connect(t, redisURL), slog.New(slog.DiscardHandler))
}

// subscribe returns a subscription whose first signal has been read.
func subscribe(t *testing.T, hub *live.Hub, userID uuid.UUID) <-chan struct{} {
	t.Helper()
	signals, unsubscribe, err := hub.Subscribe(userID)
	require.NoError(t, err)
	t.Cleanup(unsubscribe)
	waitForSignal(t, signals)
	return signals
}

// runUntilSubscribed starts the hub's relay and waits for the signal that its Redis subscription causes.
func runUntilSubscribed(t *testing.T, hub *live.Hub) {
	t.Helper()
	signals := subscribe(t, hub, uuid.New())
	go func() { assert.NoError(t, hub.Run(t.Context())) }()
	t.Cleanup(func() { <-hub.Stopped() })
	waitForSignal(t, signals)
}

func waitForSignal(t *testing.T, signals <-chan struct{}) {
	t.Helper()
	select {
	case <-signals:
	case <-time.After(time.Minute):
		require.Fail(t, "no signal arrived")
	}
}

func TestPublishSignalsOnlyThatUsersSubscribers(t *testing.T) {
	t.Parallel()
	hub, userID := newHub(t, testredis.NewURL(t)), uuid.New()
	phone, tablet, otherUser := subscribe(t, hub, userID), subscribe(t, hub, userID), subscribe(t, hub, uuid.New())

	hub.Publish(userID)

	assert.Equal(t, []int{1, 1, 0}, []int{len(phone), len(tablet), len(otherUser)})
}

func TestUnsubscribedDeviceGetsNoSignal(t *testing.T) {
	t.Parallel()
	hub, userID := newHub(t, testredis.NewURL(t)), uuid.New()
	signals, unsubscribe, err := hub.Subscribe(userID)
	require.NoError(t, err)
	waitForSignal(t, signals)
	unsubscribe()

	hub.Publish(userID)

	assert.Empty(t, signals)
}

func TestPublishNeverBlocksWhenNothingDrainsTheSignals(t *testing.T) {
	t.Parallel()
	hub, userID := newHub(t, testredis.NewURL(t)), uuid.New()
	signals := subscribe(t, hub, userID)

	for range 10_000 {
		hub.Publish(userID)
	}

	assert.Len(t, signals, 1)
}

func TestPublishReachesAnotherHub(t *testing.T) {
	t.Parallel()
	redisURL, userID := testredis.NewURL(t), uuid.New()
	sender, receiver := newHub(t, redisURL), newHub(t, redisURL)
	runUntilSubscribed(t, sender)
	runUntilSubscribed(t, receiver)
	signals := subscribe(t, receiver, userID)

	sender.Publish(userID)

	waitForSignal(t, signals)
}

func TestSubscribersAreSignaledWhenRedisReturns(t *testing.T) {
	t.Parallel()
	proxy := testproxy.New(t, miniredis.RunT(t).Addr())
	hub := newHub(t, "redis://"+proxy.Address)
	runUntilSubscribed(t, hub)
	signals := subscribe(t, hub, uuid.New())
	proxy.SetMode(testproxy.Refuse)

	proxy.SetMode(testproxy.Forward)

	waitForSignal(t, signals)
}
