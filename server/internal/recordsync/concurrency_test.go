package recordsync_test

import (
	"errors"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sijil/server/internal/apitypes"
	"sijil/server/internal/testdb"
	"sijil/server/internal/testserver"
)

func TestTwentyConcurrentCreatesByAFreeUserLeaveTwoVehicles(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	user := server.NewUser()
	clients := []testserver.Client{user.Client, user.On(server.NewInstance().BaseURL)}

	waits := make([]func() (testserver.Response, error), 20)
	for index := range waits {
		waits[index] = clients[index%2].PostAsync("/sync/push", testserver.NewPushRequest(testserver.NewVehicle()))
	}
	countByStatus := map[apitypes.OperationResultStatus]int{}
	for _, wait := range waits {
		response, err := wait()
		require.NoError(t, err)
		countByStatus[testserver.Decode[apitypes.PushResponse](response).Results[0].Status]++
	}

	assert.Equal(t, map[apitypes.OperationResultStatus]int{"applied": 2, "rejected": 18}, countByStatus)
	assert.Len(t, user.Pull(vehicles), 2)
}

func TestPushWaitsForTheSameUsersEarlierPush(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	user := server.NewUser()
	user.Save(testserver.NewVehicle())
	blocker := testdb.BlockWrites(t, server.Pool, "vehicles")
	waitForFirst := user.PostAsync("/sync/push", testserver.NewPushRequest(testserver.NewVehicle()))
	blocker.WaitUntilBlocked(1)
	waitForSecond := user.PostAsync("/sync/push", testserver.NewPushRequest(testserver.NewVehicle()))
	blocker.WaitUntilBlocked(2)

	blocker.Release()

	first, firstErr := waitForFirst()
	second, secondErr := waitForSecond()
	require.NoError(t, errors.Join(firstErr, secondErr))
	assert.Contains(t, string(first.Body), "applied")
	assert.Contains(t, string(second.Body), "LIMIT_REACHED")
}

func TestPushDoesNotWaitForAnotherUser(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	user, otherUser, vehicle := server.NewUser(), server.NewUser(), testserver.NewVehicle()
	blocker := testdb.BlockWrites(t, server.Pool, "fuel_entries")
	waitForBlocked := otherUser.PostAsync("/sync/push", testserver.NewPushRequest(vehicle, testserver.NewFuelEntry(vehicle)))
	blocker.WaitUntilBlocked(1)

	assert.Equal(t, []string{"applied"}, user.Push(vehicle))

	blocker.Release()
	_, err := waitForBlocked()
	require.NoError(t, err)
}
