package testdb

import (
	"context"
	"testing"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

// WriteBlocker holds up every write to one table, which pauses a request in mid-transaction.
type WriteBlocker struct {
	tb testing.TB
	tx pgx.Tx
}

// BlockWrites locks table against writes until Release is called or the test ends.
func BlockWrites(tb testing.TB, pool *pgxpool.Pool, table string) WriteBlocker {
	tb.Helper()
	tx, err := pool.Begin(tb.Context())
	require.NoError(tb, err)
	tb.Cleanup(func() { _ = tx.Rollback(context.Background()) })
	_, err = tx.Exec(tb.Context(), "LOCK TABLE "+pgx.Identifier{table}.Sanitize()+" IN SHARE MODE")
	require.NoError(tb, err)
	return WriteBlocker{tb, tx}
}

// WaitUntilBlocked returns once transactionCount transactions wait for the lock, directly or behind
// one that does.
func (b WriteBlocker) WaitUntilBlocked(transactionCount int) {
	b.tb.Helper()
	require.EventuallyWithT(b.tb, func(collect *assert.CollectT) {
		var waitingCount int
		require.NoError(collect, b.tx.QueryRow(b.tb.Context(), `
			SELECT count(DISTINCT pid) FROM pg_locks
			WHERE database = (SELECT oid FROM pg_database WHERE datname = current_database())
			  AND cardinality(pg_blocking_pids(pid)) > 0`).Scan(&waitingCount))
		assert.Equal(collect, transactionCount, waitingCount)
	}, time.Minute, 10*time.Millisecond)
}

// Release lets the writes continue.
func (b WriteBlocker) Release() {
	b.tb.Helper()
	require.NoError(b.tb, b.tx.Rollback(b.tb.Context()))
}
