package main

import (
	"context"
	"os"
	"os/exec"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"sijil/server/dev/demo"
	"sijil/server/dev/devdb"
	"sijil/server/dev/devprocess"
	"sijil/server/internal/apitypes"
	"sijil/server/internal/testdb"
	"sijil/server/internal/testproxy"
	"sijil/server/internal/testserver"
)

// binaryPath is the development server, which TestMain builds once.
var binaryPath string

func TestMain(m *testing.M) {
	directory, err := os.MkdirTemp("", "sijil-dev-")
	if err == nil {
		defer os.RemoveAll(directory)
		binaryPath, err = devprocess.Build(context.Background(), directory)
	}
	if err != nil {
		panic(err)
	}
	m.Run()
}

func startProcess(t *testing.T, databaseURL string) *devprocess.Process {
	t.Helper()
	process, err := devprocess.Start(t.Context(), binaryPath, databaseURL)
	require.NoError(t, err)
	t.Cleanup(process.Kill)
	return process
}

func signIn(t *testing.T, process *devprocess.Process, email string) testserver.Client {
	t.Helper()
	client := testserver.NewClient(t, process.BaseURL)
	response := client.Post("/auth/login", apitypes.LoginRequest{Email: email, Password: testPassword})
	return client.WithToken(testserver.Decode[apitypes.SessionResponse](response).Token)
}

func TestTwoProcessesCreateTheDatabaseAndTheDemoRecordsOnce(t *testing.T) {
	t.Parallel()
	databaseURL, err := devdb.NewTemporaryURL()
	require.NoError(t, err)
	t.Cleanup(func() { assert.NoError(t, devdb.Drop(context.Background(), databaseURL)) })

	processes := make([]*devprocess.Process, 2)
	var group errgroup.Group
	for index := range processes {
		group.Go(func() (err error) {
			if processes[index], err = devprocess.Start(t.Context(), binaryPath, databaseURL); err == nil {
				t.Cleanup(processes[index].Kill)
			}
			return err
		})
	}
	require.NoError(t, group.Wait())

	client, recordCount := signIn(t, processes[1], demoEmail), 0
	for table := range client.SyncStatus().Cursors {
		recordCount += len(client.Pull(apitypes.TableName(table)))
	}
	const settingsCount = 1
	assert.Equal(t, len(demo.NewOperations(time.Now()))+settingsCount, recordCount)
}

func TestEmptyLoginHasNoVehicles(t *testing.T) {
	t.Parallel()

	assert.Empty(t, signIn(t, startProcess(t, testdb.NewURL(t)), emptyEmail).Pull(apitypes.TableNameVehicles))
}

func TestUnreachablePostgresGetsOneLineThatNamesTheSetting(t *testing.T) {
	t.Parallel()
	proxy := testproxy.New(t, "")
	proxy.SetMode(testproxy.Refuse)
	command := exec.CommandContext(t.Context(), binaryPath)
	command.Env = append(os.Environ(), "DATABASE_URL=postgres://sijil:secret@"+proxy.Address+"/sijil_dev")

	output, err := command.CombinedOutput()

	require.Error(t, err)
	assert.Regexp(t, `^cannot connect to PostgreSQL .* set DATABASE_URL=.*\n$`, string(output))
	assert.NotContains(t, string(output), "secret")
}

func TestServerKilledDuringAPushStoresNothingAndTheRetryApplies(t *testing.T) {
	t.Parallel()
	databaseURL := testdb.NewURL(t)
	process := startProcess(t, databaseURL)
	user, vehicle := testserver.NewClient(t, process.BaseURL).NewUser(), testserver.NewVehicle()
	user.Save(vehicle)
	batch := []testserver.Operation{vehicle.Edit("nickname", "Renamed"), testserver.NewFuelEntry(vehicle)}
	blocker := testdb.BlockWrites(t, testdb.Open(t, databaseURL), "fuel_entries")
	waitForPush := user.PostAsync("/sync/push", testserver.NewPushRequest(batch...))
	blocker.WaitUntilBlocked(1)

	process.Kill()
	_, err := waitForPush()
	blocker.Release()

	require.Error(t, err)
	client := user.On(startProcess(t, databaseURL).BaseURL)
	assert.Equal(t, []testserver.Record{vehicle.Record}, client.Pull(apitypes.TableNameVehicles))
	assert.Equal(t, []string{"applied", "applied"}, client.Push(batch...))
}
