package ratelimit_test

import (
	"crypto/rand"
	"log/slog"
	"testing"
	"time"

	"github.com/alicebob/miniredis/v2"
	"github.com/stretchr/testify/assert"

	"sijil/server/internal/ratelimit"
	"sijil/server/internal/testredis"
)

var oneAttemptPerHour = ratelimit.Limit{Name: "login", Count: 1, Period: time.Hour}

func newLimiter(t *testing.T, redisURL string) *ratelimit.Limiter {
	t.Helper()
	return ratelimit.NewLimiter(testredis.Connect(t, redisURL), slog.New(slog.DiscardHandler))
}

// newExhaustedSubject returns a unique subject that has used its one attempt.
func newExhaustedSubject(t *testing.T, limiter *ratelimit.Limiter) string {
	t.Helper()
	subject := rand.Text()
	limiter.RecordAttempt(t.Context(), oneAttemptPerHour, subject)
	return subject
}

func TestLimitIsSharedAcrossInstances(t *testing.T) {
	redisURL := testredis.NewURL(t)
	subject := newExhaustedSubject(t, newLimiter(t, redisURL))

	retryAfter, isAllowed := newLimiter(t, redisURL).RecordAttempt(t.Context(), oneAttemptPerHour, subject)

	assert.False(t, isAllowed)
	assert.Equal(t, time.Hour, retryAfter.Round(time.Minute))
}

func TestSubjectsHaveSeparateAllowances(t *testing.T) {
	limiter := newLimiter(t, testredis.NewURL(t))
	newExhaustedSubject(t, limiter)

	_, isAllowed := limiter.RecordAttempt(t.Context(), oneAttemptPerHour, rand.Text())

	assert.True(t, isAllowed)
}

func TestClearAttemptsRestoresAllowance(t *testing.T) {
	limiter := newLimiter(t, testredis.NewURL(t))
	subject := newExhaustedSubject(t, limiter)

	limiter.ClearAttempts(t.Context(), oneAttemptPerHour, subject)

	_, isAllowed := limiter.RecordAttempt(t.Context(), oneAttemptPerHour, subject)
	assert.True(t, isAllowed)
}

// newLimiterWithoutRedis returns a limiter whose Redis stopped after subject used its one attempt.
func newLimiterWithoutRedis(t *testing.T) (limiter *ratelimit.Limiter, subject string) {
	t.Helper()
	server := miniredis.RunT(t)
	limiter = newLimiter(t, "redis://"+server.Addr())
	subject = newExhaustedSubject(t, limiter)
	server.Close()
	return limiter, subject
}

func TestLimitHoldsWhileRedisIsDown(t *testing.T) {
	limiter, subject := newLimiterWithoutRedis(t)

	retryAfter, isAllowed := limiter.RecordAttempt(t.Context(), oneAttemptPerHour, subject)

	assert.False(t, isAllowed)
	assert.Equal(t, time.Hour, retryAfter)
}

func TestAttemptWithinLimitIsAllowedWhileRedisIsDown(t *testing.T) {
	limiter, _ := newLimiterWithoutRedis(t)

	_, isAllowed := limiter.RecordAttempt(t.Context(), oneAttemptPerHour, rand.Text())

	assert.True(t, isAllowed)
}

func TestClearAttemptsRestoresAllowanceWhileRedisIsDown(t *testing.T) {
	limiter, subject := newLimiterWithoutRedis(t)

	limiter.ClearAttempts(t.Context(), oneAttemptPerHour, subject)

	_, isAllowed := limiter.RecordAttempt(t.Context(), oneAttemptPerHour, subject)
	assert.True(t, isAllowed)
}

func TestRedisKeyOmitsSubject(t *testing.T) {
	server := miniredis.RunT(t)

	newLimiter(t, "redis://"+server.Addr()).RecordAttempt(t.Context(), oneAttemptPerHour, "owner@example.com")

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
