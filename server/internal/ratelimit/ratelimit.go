// Package ratelimit counts attempts in Redis, so that all instances share each limit. While Redis
// is unreachable, each instance applies the limits to the attempts that it has seen itself.
package ratelimit

import (
	"context"
	"crypto/sha256"
	"encoding/hex"
	"log/slog"
	"net/netip"
	"time"

	"github.com/go-redis/redis_rate/v10"
	"github.com/redis/go-redis/v9"

	"sijil/server/internal/apitypes"
	"sijil/server/internal/apperror"
)

const (
	redisTimeout     = time.Second
	ipv6PrefixLength = 64
)

// Limit allows Count attempts at once and refills evenly over Period.
type Limit struct {
	Name   string
	Count  int
	Period time.Duration
}

// Limiter applies limits to subjects, such as an email or a client address.
type Limiter struct {
	shared *redis_rate.Limiter
	local  *localLimiter
	logger *slog.Logger
}

// NewLimiter returns a Limiter. redisClient must have ContextTimeoutEnabled set.
func NewLimiter(redisClient redis.UniversalClient, logger *slog.Logger) *Limiter {
	return &Limiter{shared: redis_rate.NewLimiter(redisClient), local: newLocalLimiter(), logger: logger}
}

// EnforceLimit records one attempt of subject, and returns RATE_LIMITED if it exceeds limit.
func (l *Limiter) EnforceLimit(ctx context.Context, limit Limit, subject string) error {
	retryAfter, isAllowed := l.RecordAttempt(ctx, limit, subject)
	if isAllowed {
		return nil
	}
	err := apperror.New(apitypes.ErrorCodeRateLimited, "limit %s allows %d attempts in %s", limit.Name, limit.Count, limit.Period)
	err.RetryAfter = retryAfter
	return err
}

// RecordAttempt counts one attempt of subject. When the limit is exceeded, retryAfter is the time
// until the next attempt is allowed.
func (l *Limiter) RecordAttempt(ctx context.Context, limit Limit, subject string) (retryAfter time.Duration, isAllowed bool) {
	ctx, cancel := context.WithTimeout(ctx, redisTimeout)
	defer cancel()
	key := buildKey(limit, subject)
	// Every attempt also counts locally, so an outage does not start with a full allowance.
	localRetryAfter := l.local.recordAttempt(key, limit)
	rate := redis_rate.Limit{Rate: limit.Count, Burst: limit.Count, Period: limit.Period}
	result, err := l.shared.Allow(ctx, key, rate)
	if err != nil {
		l.logger.WarnContext(ctx, "rate limit applied to this instance only", "limit", limit.Name, "error", err)
		return localRetryAfter, localRetryAfter == 0
	}
	return max(result.RetryAfter, 0), result.Allowed > 0
}

// ClearAttempts restores the full allowance of subject.
func (l *Limiter) ClearAttempts(ctx context.Context, limit Limit, subject string) {
	ctx, cancel := context.WithTimeout(ctx, redisTimeout)
	defer cancel()
	key := buildKey(limit, subject)
	l.local.clearAttempts(key)
	if err := l.shared.Reset(ctx, key); err != nil {
		l.logger.WarnContext(ctx, "rate limit not cleared", "limit", limit.Name, "error", err)
	}
}

// NormalizeAddress returns the subject of a client's IP address. An IPv6 subscriber controls a whole
// /64 network, which therefore counts as one subject.
func NormalizeAddress(clientIP string) string {
	address, err := netip.ParseAddr(clientIP)
	if err != nil {
		return clientIP
	}
	if address = address.Unmap(); address.Is4() {
		return address.String()
	}
	return netip.PrefixFrom(address, ipv6PrefixLength).Masked().String()
}

// buildKey hashes subject, which keeps emails and addresses out of Redis.
func buildKey(limit Limit, subject string) string {
	digest := sha256.Sum256([]byte(subject))
	return limit.Name + ":" + hex.EncodeToString(digest[:16])
}
