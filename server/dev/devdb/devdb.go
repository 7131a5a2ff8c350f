// Package devdb finds the PostgreSQL server that development, tests and benchmarks use.
package devdb

import (
	"cmp"
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"net/url"
	"os"
	"strings"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"

	"sijil/server/internal/database"
)

// MaintenanceDatabase exists on every PostgreSQL server, so it serves to create the others.
const MaintenanceDatabase = "postgres"

const (
	defaultURL            = "postgres://postgres:postgres@127.0.0.1:5432/sijil_dev?sslmode=disable"
	undefinedDatabaseCode = "3D000"
	duplicateDatabaseCode = "42P04"
)

// URL returns DATABASE_URL, or the address of a local server if it is not set.
func URL() string {
	return cmp.Or(os.Getenv("DATABASE_URL"), defaultURL)
}

// NewTemporaryURL returns the address of a database with a random name on the same server. The
// caller creates and drops it.
func NewTemporaryURL() (string, error) {
	address, err := url.Parse(URL())
	if err != nil {
		return "", errors.New("DATABASE_URL is not a URL")
	}
	address.Path = "sijil_temporary_" + strings.ToLower(rand.Text())
	return address.String(), nil
}

// CreateIfAbsent creates the database that databaseURL names unless it exists.
func CreateIfAbsent(ctx context.Context, databaseURL string) error {
	config, err := pgx.ParseConfig(databaseURL)
	if err != nil {
		return fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	connection, err := pgx.ConnectConfig(ctx, config)
	if err == nil {
		return connection.Close(ctx)
	}
	if !hasCode(err, undefinedDatabaseCode) {
		return fmt.Errorf(
			"cannot connect to PostgreSQL at %s:%d as %q; start it, or set DATABASE_URL=postgres://user:password@host:port/sijil_dev",
			config.Host, config.Port, config.User)
	}

	err = execMaintenance(ctx, config, "CREATE DATABASE %s")
	// A second process can create it first.
	if hasCode(err, duplicateDatabaseCode) || database.IsUniqueViolation(err) {
		return nil
	}
	return err
}

// Drop removes the database that databaseURL names and ends its connections.
func Drop(ctx context.Context, databaseURL string) error {
	config, err := pgx.ParseConfig(databaseURL)
	if err != nil {
		return fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	return execMaintenance(ctx, config, "DROP DATABASE %s WITH (FORCE)")
}

// execMaintenance runs statementFormat, whose %s stands for the database that config names.
func execMaintenance(ctx context.Context, config *pgx.ConnConfig, statementFormat string) error {
	maintenanceConfig := config.Copy()
	maintenanceConfig.Database = MaintenanceDatabase
	connection, err := pgx.ConnectConfig(ctx, maintenanceConfig)
	if err != nil {
		return fmt.Errorf("connect to database %q: %w", MaintenanceDatabase, err)
	}
	defer connection.Close(ctx)

	statement := fmt.Sprintf(statementFormat, pgx.Identifier{config.Database}.Sanitize())
	if _, err := connection.Exec(ctx, statement); err != nil {
		return fmt.Errorf("%s: %w", statement, err)
	}
	return nil
}

func hasCode(err error, code string) bool {
	pgError, ok := errors.AsType[*pgconn.PgError](err)
	return ok && pgError.Code == code
}
