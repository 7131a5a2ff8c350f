package app_test

import (
	"net/http"
	"net/url"
	"testing"
	"time"

	"github.com/alicebob/miniredis/v2"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sijil/server/internal/apitypes"
	"sijil/server/internal/app"
	"sijil/server/internal/testdb"
	"sijil/server/internal/testproxy"
	"sijil/server/internal/testredis"
	"sijil/server/internal/testserver"
)

// startBehindPostgresProxy returns a server that reaches PostgreSQL through a proxy, and a pool that
// reaches the same database directly.
func startBehindPostgresProxy(t *testing.T) (*testserver.Server, *testproxy.Proxy, *pgxpool.Pool) {
	t.Helper()
	direct := testserver.New(t)
	databaseURL, err := url.Parse(direct.Pool.Config().ConnString())
	require.NoError(t, err)
	proxy := testproxy.New(t, databaseURL.Host)
	databaseURL.Host = proxy.Address
	proxiedPool := testdb.Open(t, databaseURL.String())
	return direct.NewInstance(func(dependencies *app.Dependencies) { dependencies.Pool = proxiedPool }), proxy, direct.Pool
}

func waitUntilAnswering(t *testing.T, user testserver.User) {
	t.Helper()
	require.Eventually(t, func() bool { return user.Get("/sync/status").Status == http.StatusOK }, time.Minute, 1500*time.Millisecond)
}

func TestPostgresOutageIsTransientAndKeepsUsersSignedIn(t *testing.T) {
	t.Parallel()
	server, proxy, _ := startBehindPostgresProxy(t)
	user := server.NewUser()

	proxy.SetMode(testproxy.Refuse)

	for range 10 {
		user.Get("/sync/status").RequireError(http.StatusServiceUnavailable, apitypes.ErrorCodeServiceUnavailable)
	}
}

func TestPostgresOutageFailsReadinessButNotLiveness(t *testing.T) {
	t.Parallel()
	server, proxy, _ := startBehindPostgresProxy(t)

	proxy.SetMode(testproxy.Refuse)

	assert.Equal(t, http.StatusServiceUnavailable, server.Get("/readyz").Status)
	assert.Equal(t, http.StatusNoContent, server.Get("/healthz").Status)
}

func TestPostgresRestartDuringAPushStoresNothingAndTheRetryApplies(t *testing.T) {
	t.Parallel()
	server, proxy, directPool := startBehindPostgresProxy(t)
	user, vehicle := server.NewUser(), testserver.NewVehicle()
	user.Save(vehicle)
	batch := []testserver.Operation{vehicle.Edit("nickname", "Renamed"), testserver.NewFuelEntry(vehicle)}
	blocker := testdb.BlockWrites(t, directPool, "fuel_entries")
	waitForPush := user.PostAsync("/sync/push", testserver.NewPushRequest(batch...))
	blocker.WaitUntilBlocked(1)

	proxy.SetMode(testproxy.Refuse)
	response, err := waitForPush()
	blocker.Release()
	proxy.SetMode(testproxy.Forward)

	require.NoError(t, err)
	response.RequireError(http.StatusServiceUnavailable, apitypes.ErrorCodeServiceUnavailable)
	waitUntilAnswering(t, user)
	assert.Equal(t, []testserver.Record{vehicle.Record}, user.Pull(apitypes.TableNameVehicles))
	assert.Equal(t, []string{"applied", "applied"}, user.Push(batch...))
}

func TestSignUpAndSyncWorkWithoutRedis(t *testing.T) {
	t.Parallel()
	for name, mode := range map[string]testproxy.Mode{"down": testproxy.Refuse, "hanging": testproxy.Hang} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			proxy := testproxy.New(t, miniredis.RunT(t).Addr())
			proxy.SetMode(mode)
			client := testredis.Connect(t, "redis://"+proxy.Address)
			server := testserver.New(t, func(dependencies *app.Dependencies) { dependencies.Redis = client })
			user, vehicle := server.NewUser(), testserver.NewVehicle()

			user.Save(vehicle)

			assert.Equal(t, []testserver.Record{vehicle.Record}, user.Pull(apitypes.TableNameVehicles))
			assert.Equal(t, http.StatusNoContent, server.Get("/readyz").Status)
		})
	}
}

func TestShutdownFinishesAPushInProgress(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	user := server.NewUser()
	blocker := testdb.BlockWrites(t, server.Pool, "vehicles")
	waitForPush := user.PostAsync("/sync/push", testserver.NewPushRequest(testserver.NewVehicle()))
	blocker.WaitUntilBlocked(1)

	go server.Stop()
	require.Eventually(t, func() bool {
		_, err := server.PostAsync("/unknown", nil)()
		return err != nil
	}, time.Minute, 10*time.Millisecond, "the server stops accepting connections")
	blocker.Release()

	response, err := waitForPush()
	require.NoError(t, err)
	assert.Contains(t, string(response.Body), "applied")
}
