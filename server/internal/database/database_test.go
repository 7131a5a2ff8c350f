package database_test

import (
	"testing"

	"github.com/jackc/pgx/v5/stdlib"
	"github.com/pressly/goose/v3"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sijil/server/internal/database"
	"sijil/server/internal/testdb"
	"sijil/server/migrations"
)

func TestEveryMigrationCanBeRevertedAndAppliedAgain(t *testing.T) {
	t.Parallel()
	db := stdlib.OpenDBFromPool(testdb.New(t))
	defer db.Close()
	provider, err := goose.NewProvider(goose.DialectPostgres, db, migrations.Files)
	require.NoError(t, err)

	_, err = provider.DownTo(t.Context(), 0)

	require.NoError(t, err)
	require.NoError(t, database.Migrate(t.Context(), db))
}

func TestTerminatedConnectionCountsAsUnavailable(t *testing.T) {
	t.Parallel()

	_, err := testdb.New(t).Exec(t.Context(), "SELECT pg_terminate_backend(pg_backend_pid())")

	assert.True(t, database.IsUnavailable(err), "error: %v", err)
}

func TestFaultyStatementDoesNotCountAsUnavailable(t *testing.T) {
	t.Parallel()

	_, err := testdb.New(t).Exec(t.Context(), "SELECT 1 / 0")

	require.Error(t, err)
	assert.False(t, database.IsUnavailable(err))
}
