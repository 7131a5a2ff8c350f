package recordsync_test

import (
	"encoding/json"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sijil/server/internal/apitypes"
	"sijil/server/internal/apperror"
	"sijil/server/internal/recordsync"
	"sijil/server/internal/testdb"
	"sijil/server/internal/testserver"
)

// During a restore or a failover, a user's row can be missing although the account was not deleted.

func TestPushDoesNotReportMissingUserAsDeleted(t *testing.T) {
	t.Parallel()
	service := recordsync.Service{Pool: testdb.New(t), Now: time.Now}
	body, err := json.Marshal(map[string]any{"operations": []testserver.Operation{testserver.NewVehicle()}})
	require.NoError(t, err)

	_, err = service.Push(t.Context(), uuid.New(), body)

	require.ErrorContains(t, err, "lock user")
	assert.False(t, apperror.HasCode(err, apitypes.ErrorCodeAccountDeleted))
}

func TestPullDoesNotReportMissingUserAsDeleted(t *testing.T) {
	t.Parallel()
	service := recordsync.Service{Pool: testdb.New(t), Now: time.Now}

	_, err := service.Pull(t.Context(), uuid.New(), string(vehicles), "")

	require.Error(t, err)
	assert.False(t, apperror.HasCode(err, apitypes.ErrorCodeAccountDeleted))
}
