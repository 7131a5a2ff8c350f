package recordsync_test

import (
	"bytes"
	"cmp"
	"encoding/json"
	"math"
	"net/http"
	"strings"
	"testing"
	"time"
	"unicode/utf8"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sijil/server/internal/apitypes"
	"sijil/server/internal/apperror"
	"sijil/server/internal/recordsync"
	"sijil/server/internal/testdb"
	"sijil/server/internal/testserver"
)

func newFuzzedService(f *testing.F) (*recordsync.Service, *pgxpool.Pool) {
	f.Helper()
	pool := testdb.New(f)
	return &recordsync.Service{Pool: pool, RecordQuota: math.MaxInt32, Now: time.Now, Notify: func(uuid.UUID) {}}, pool
}

func requireClientError(t *testing.T, err error) {
	t.Helper()
	var coded *apperror.Error
	require.ErrorAs(t, err, &coded)
	require.Less(t, coded.HTTPStatus(), http.StatusInternalServerError)
}

// Any body is refused with a 4xx or applied, and what it stores can be pulled and replayed.
func FuzzPushBody(f *testing.F) {
	service, pool := newFuzzedService(f)
	vehicle := testserver.NewVehicle()
	for _, table := range childTables {
		child := testserver.NewChild(table, vehicle)
		body, err := json.Marshal(testserver.NewPushRequest(vehicle, child.With("notes", "a\tb").With("lat", 24.7), child.Delete()))
		require.NoError(f, err)
		f.Add(body)
		f.Add(bytes.ReplaceAll(body, []byte("24.7"), []byte("1e-999")))
		f.Add(bytes.ReplaceAll(body, []byte("Corolla"), []byte(`\ud800\u0000`+"\xff")))
	}

	f.Fuzz(func(t *testing.T, body []byte) {
		userID := testdb.InsertUser(t, pool)

		response, err := service.Push(t.Context(), userID, body)
		if err != nil {
			requireClientError(t, err)
			return
		}

		assert.True(t, json.Valid(body), "an accepted body is JSON")
		for table := range schemaNameByTable {
			page, err := service.Pull(t.Context(), userID, string(table), "")
			require.NoError(t, err)
			require.True(t, json.Valid(page) && utf8.Valid(page), "page: %s", page)
		}
		replay, err := service.Push(t.Context(), userID, body)
		require.NoError(t, err)
		for index, result := range response.Results {
			if result.Status == apitypes.OperationResultStatusApplied {
				assert.Equal(t, apitypes.OperationResultStatusSuperseded, replay.Results[index].Status)
			}
		}
	})
}

// Any cursor is refused with a 4xx, or is one that the server issues.
func FuzzCursor(f *testing.F) {
	service, pool := newFuzzedService(f)
	userID := testdb.InsertUser(f, pool)
	status, err := service.Status(f.Context(), userID)
	require.NoError(f, err)
	issued := status.Cursors["vehicles"]
	for _, seed := range []string{issued, issued + "0", strings.ToUpper(issued), uuid.NewString() + ".1", "."} {
		f.Add(seed)
	}

	f.Fuzz(func(t *testing.T, since string) {
		body, err := service.Pull(t.Context(), userID, "vehicles", since)
		if err != nil {
			requireClientError(t, err)
			return
		}

		var page testserver.Page
		require.NoError(t, json.Unmarshal(body, &page))
		assert.Equal(t, cmp.Or(since, issued), page.Cursor)
	})
}
