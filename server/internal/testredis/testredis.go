// Package testredis connects a test to the Redis server at REDIS_URL, or to an in-memory one if
// that is not set. Other tests share the real server, so a test uses unique keys and never flushes.
package testredis

import (
	"os"
	"testing"

	"github.com/alicebob/miniredis/v2"
	"github.com/redis/go-redis/v9"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sijil/server/internal/database"
)

// NewURL returns the address of the server that the test should use.
func NewURL(tb testing.TB) string {
	tb.Helper()
	if redisURL := os.Getenv("REDIS_URL"); redisURL != "" {
		return redisURL
	}
	return "redis://" + miniredis.RunT(tb).Addr()
}

// Connect returns a client that is closed when the test ends.
func Connect(tb testing.TB, redisURL string) *redis.Client {
	tb.Helper()
	client, err := database.NewRedisClient(redisURL)
	require.NoError(tb, err)
	tb.Cleanup(func() { assert.NoError(tb, client.Close()) })
	return client
}
