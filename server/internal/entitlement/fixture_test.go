package entitlement_test

import (
	"log/slog"
	"sync"
	"testing"

	"github.com/alicebob/miniredis/v2"
	"github.com/google/uuid"
	"github.com/redis/go-redis/v9"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sijil/server/internal/apitypes"
	"sijil/server/internal/entitlement"
	"sijil/server/internal/entitlement/storetest"
	"sijil/server/internal/ratelimit"
	"sijil/server/internal/testdb"
	"sijil/server/internal/testserver"
)

const (
	ios     = apitypes.StorePlatformIos
	android = apitypes.StorePlatformAndroid
)

// fixture is a Service with the production store clients, and without a running job scheduler.
type fixture struct {
	*entitlement.Service

	t         *testing.T
	appStore  *storetest.AppStore
	playStore *storetest.PlayStore
	clock     testserver.Clock
	userID    uuid.UUID

	mutex       sync.Mutex
	notifiedIDs []uuid.UUID
}

func newFixture(t *testing.T) *fixture {
	t.Helper()
	redisClient := redis.NewClient(&redis.Options{Addr: miniredis.RunT(t).Addr()})
	t.Cleanup(func() { assert.NoError(t, redisClient.Close()) })
	logger := slog.New(slog.NewTextHandler(t.Output(), nil))

	f := &fixture{t: t, appStore: storetest.NewAppStore(t), playStore: storetest.NewPlayStore(t)}
	f.Service = &entitlement.Service{
		Pool:    testdb.New(t),
		Stores:  entitlement.Stores{AppStore: f.appStore.NewClient(), PlayStore: f.playStore.NewClient()},
		Limiter: ratelimit.NewLimiter(redisClient, logger),
		Notify:  f.recordNotification,
		Now:     f.clock.Now,
		Logger:  logger,
	}
	f.userID = f.addUser()
	return f
}

func (f *fixture) recordNotification(userID uuid.UUID) {
	f.mutex.Lock()
	defer f.mutex.Unlock()
	f.notifiedIDs = append(f.notifiedIDs, userID)
}

func (f *fixture) addUser() uuid.UUID {
	f.t.Helper()
	return testdb.InsertUser(f.t, f.Pool)
}

func (f *fixture) submitReceipt(userID uuid.UUID, platform apitypes.StorePlatform, receipt string) error {
	_, err := f.VerifyReceipt(f.t.Context(), userID, apitypes.VerifyReceiptRequest{Platform: platform, Receipt: receipt})
	return err
}

// subscribe verifies receipt for the fixture's user.
func (f *fixture) subscribe(platform apitypes.StorePlatform, receipt string) {
	f.t.Helper()
	require.NoError(f.t, f.submitReceipt(f.userID, platform, receipt))
}

func (f *fixture) readEntitlement(userID uuid.UUID) apitypes.EntitlementState {
	f.t.Helper()
	state, err := f.Read(f.t.Context(), userID)
	require.NoError(f.t, err)
	return state
}

// readPlan returns the tier and the status, such as "pro active".
func (f *fixture) readPlan(userID uuid.UUID) string {
	f.t.Helper()
	state := f.readEntitlement(userID)
	return string(state.Tier) + " " + string(state.Status)
}
