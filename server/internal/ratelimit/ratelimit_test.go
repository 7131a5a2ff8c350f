package ratelimit_test

import (
	"log/slog"
	"testing"
	"time"

	"github.com/alicebob/miniredis/v2"
	"github.com/redis/go-redis/v9"
	"github.com/stretchr/testify/assert"

	"sijil/server/internal/ratelimit"
)

var oneAttemptPerMinute = ratelimit.Limit{Name: "login", Count: 1, Period: time.Minute}

func startRedis(t *testing.T) *miniredis.Miniredis {
	t.Helper()
	server := miniredis.RunT(t)
	server.SetTime(time.Date(2026, 9, 8, 10, 0, 0, 0, time.UTC))
	return server
}

func newLimiter(t *testing.T, server *miniredis.Miniredis) *ratelimit.Limiter {
	t.Helper()
	client := redis.NewClient(&redis.Options{Addr: server.Addr(), ContextTimeoutEnabled: true})
	t.Cleanup(func() { assert.NoError(t, client.Close()) })
	return ratelimit.NewLimiter(client, slog.New(slog.DiscardHandler))
}

func TestLimitIsSharedAcrossInstances(t *testing.T) {
	server := startRedis(t)
	newLimiter(t, server).RecordAttempt(t.Context(), oneAttemptPerMinute, "first")

	retryAfter, isAllowed := newLimiter(t, server).RecordAttempt(t.Context(), oneAttemptPerMinute, "first")

	assert.False(t, isAllowed)
	assert.Equal(t, time.Minute, retryAfter)
}

func TestSubjectsHaveSeparateAllowances(t *testing.T) {
	limiter := newLimiter(t, startRedis(t))
	limiter.RecordAttempt(t.Context(), oneAttemptPerMinute, "first")

	_, isAllowed := limiter.RecordAttempt(t.Context(), oneAttemptPerMinute, "second")

	assert.True(t, isAllowed)
}

func TestClearAttemptsRestoresAllowance(t *testing.T) {
	limiter := newLimiter(t, startRedis(t))
	limiter.RecordAttempt(t.Context(), oneAttemptPerMinute, "first")

	limiter.ClearAttempts(t.Context(), oneAttemptPerMinute, "first")

	_, isAllowed := limiter.RecordAttempt(t.Context(), oneAttemptPerMinute, "first")
	assert.True(t, isAllowed)
}

func TestAttemptIsAllowedWhileRedisIsDown(t *testing.T) {
	server := startRedis(t)
	limiter := newLimiter(t, server)
	limiter.RecordAttempt(t.Context(), oneAttemptPerMinute, "first")
	server.Close()

	_, isAllowed := limiter.RecordAttempt(t.Context(), oneAttemptPerMinute, "first")

	assert.True(t, isAllowed)
}

func TestRedisKeyOmitsSubject(t *testing.T) {
	server := startRedis(t)

	newLimiter(t, server).RecordAttempt(t.Context(), oneAttemptPerMinute, "owner@example.com")

	assert.Regexp(t, `^rate:login:[0-9a-f]{32}$`, server.Keys()[0])
}

func TestNormalizeAddress(t *testing.T) {
	for clientIP, expected := range map[string]string{
		"192.0.2.7":            "192.0.2.7",
		"::ffff:192.0.2.7":     "192.0.2.7",
		"2001:db8:1:2:3:4:5:6": "2001:db8:1:2::/64",
	} {
		assert.Equal(t, expected, ratelimit.NormalizeAddress(clientIP))
	}
}
