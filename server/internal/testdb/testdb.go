// Package testdb gives a test its own migrated database on the PostgreSQL server at DATABASE_URL.
package testdb

import (
	"context"
	"database/sql"
	"fmt"
	"net/url"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/peterldowns/pgtestdb"
	"github.com/peterldowns/pgtestdb/migrators/common"
	"github.com/stretchr/testify/require"

	"sijil/server/dev/devdb"
	"sijil/server/internal/database"
	"sijil/server/migrations"
)

// NewURL returns the address of a new database, which is dropped when the test passes.
func NewURL(tb testing.TB) string {
	tb.Helper()
	serverURL, err := url.Parse(devdb.URL())
	require.NoError(tb, err)
	password, _ := serverURL.User.Password()
	port := serverURL.Port()
	if port == "" {
		port = "5432"
	}
	return pgtestdb.Custom(tb, pgtestdb.Config{
		DriverName:                "pgx",
		Host:                      serverURL.Hostname(),
		Port:                      port,
		User:                      serverURL.User.Username(),
		Password:                  password,
		Database:                  devdb.MaintenanceDatabase,
		Options:                   serverURL.RawQuery,
		ForceTerminateConnections: true,
	}, migrator{}).URL()
}

// New returns a connection pool on a new database.
func New(tb testing.TB) *pgxpool.Pool {
	tb.Helper()
	return Open(tb, NewURL(tb))
}

// Open returns a connection pool that is closed when the test ends.
func Open(tb testing.TB, databaseURL string) *pgxpool.Pool {
	tb.Helper()
	pool, err := database.Open(tb.Context(), databaseURL)
	require.NoError(tb, err)
	tb.Cleanup(pool.Close)
	return pool
}

// InsertUser adds a users row without credentials or settings and returns its id.
func InsertUser(tb testing.TB, pool *pgxpool.Pool) uuid.UUID {
	tb.Helper()
	id := uuid.New()
	_, err := pool.Exec(tb.Context(), "INSERT INTO users (id, email, created_at) VALUES ($1, $2, $3)",
		id, id.String()+"@example.com", time.Now())
	require.NoError(tb, err)
	return id
}

// migrator builds the template database that pgtestdb copies for each test.
type migrator struct{}

func (migrator) Hash() (string, error) {
	hash, err := common.HashDirs(migrations.Files, "*.sql", ".")
	if err != nil {
		return "", fmt.Errorf("hash migrations: %w", err)
	}
	return hash, nil
}

func (migrator) Migrate(ctx context.Context, db *sql.DB, _ pgtestdb.Config) error {
	return database.Migrate(ctx, db)
}
