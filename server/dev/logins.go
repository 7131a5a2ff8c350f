package main

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"sijil/server/dev/demo"
	"sijil/server/internal/apitypes"
	"sijil/server/internal/app"
)

const (
	demoEmail    = "demo@example.com"
	emptyEmail   = "empty@example.com"
	testPassword = "sijil-dev-password"
)

// createTestLogins adds whichever test login is missing. An advisory lock lets two processes start
// on one database.
func createTestLogins(ctx context.Context, pool *pgxpool.Pool, server *app.App) error {
	return pgx.BeginFunc(ctx, pool, func(tx pgx.Tx) error {
		if _, err := tx.Exec(ctx, "SELECT pg_advisory_xact_lock(hashtext('test logins'))"); err != nil {
			return fmt.Errorf("lock test logins: %w", err)
		}
		if _, err := registerIfAbsent(ctx, pool, server, emptyEmail); err != nil {
			return err
		}
		demoUserID, err := registerIfAbsent(ctx, pool, server, demoEmail)
		if err != nil {
			return err
		}
		return addDemoRecordsOnce(ctx, pool, server, demoUserID)
	})
}

func registerIfAbsent(ctx context.Context, pool *pgxpool.Pool, server *app.App, email string) (uuid.UUID, error) {
	var userID uuid.UUID
	err := pool.QueryRow(ctx, "SELECT id FROM users WHERE lower(email) = $1", email).Scan(&userID)
	if !errors.Is(err, pgx.ErrNoRows) {
		return userID, err
	}
	session, err := server.Accounts.Register(ctx, apitypes.RegisterRequest{Email: email, Password: testPassword, Currency: new("SAR")})
	if err != nil {
		return uuid.Nil, fmt.Errorf("register %s: %w", email, err)
	}
	_, err = pool.Exec(ctx, "UPDATE users SET email_confirmed_at = created_at WHERE id = $1", session.User.ID)
	return session.User.ID, err
}

// addDemoRecordsOnce leaves an account that has or had a vehicle as it is.
func addDemoRecordsOnce(ctx context.Context, pool *pgxpool.Pool, server *app.App, userID uuid.UUID) error {
	var hasVehicles bool
	err := pool.QueryRow(ctx, "SELECT EXISTS (SELECT FROM vehicles WHERE user_id = $1)", userID).Scan(&hasVehicles)
	if err != nil || hasVehicles {
		return err
	}
	body, err := json.Marshal(map[string]any{"operations": demo.NewOperations(time.Now())})
	if err != nil {
		return fmt.Errorf("encode demo records: %w", err)
	}
	_, err = server.Sync.Push(ctx, userID, body)
	return err
}
