package database_test

import (
	"testing"

	"github.com/jackc/pgx/v5/stdlib"
	"github.com/pressly/goose/v3"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sijil/server/internal/database"
	"sijil/server/internal/testdb"
	"sijil/server/internal/testserver"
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

func TestRecordCountMigrationCountsExistingRecords(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	vehicle := testserver.NewVehicle()
	server.NewUser().Save(vehicle, testserver.NewFuelEntry(vehicle))
	db := stdlib.OpenDBFromPool(server.Pool)
	defer db.Close()
	provider, err := goose.NewProvider(goose.DialectPostgres, db, migrations.Files)
	require.NoError(t, err)
	_, err = provider.DownTo(t.Context(), 5)
	require.NoError(t, err)

	require.NoError(t, database.Migrate(t.Context(), db))

	var recordCount int
	require.NoError(t, db.QueryRowContext(t.Context(), "SELECT record_count FROM users").Scan(&recordCount))
	assert.Equal(t, 3, recordCount, "the settings, the vehicle and the fuel entry")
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
