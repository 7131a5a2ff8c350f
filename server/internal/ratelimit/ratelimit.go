// Package ratelimit counts attempts in Redis, so that all instances share each limit.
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
)

const (
	redisTimeout     = 250 * time.Millisecond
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
	limiter *redis_rate.Limiter
	logger  *slog.Logger
}

// NewLimiter returns a Limiter. redisClient must have ContextTimeoutEnabled set.
func NewLimiter(redisClient redis.UniversalClient, logger *slog.Logger) *Limiter {
	return &Limiter{limiter: redis_rate.NewLimiter(redisClient), logger: logger}
}

// RecordAttempt counts one attempt of subject. When the limit is exceeded, retryAfter is the time
// until the next attempt is allowed. While Redis is unreachable every attempt is allowed, so that
// an outage does not stop sign-in.
func (l *Limiter) RecordAttempt(ctx context.Context, limit Limit, subject string) (retryAfter time.Duration, isAllowed bool) {
	ctx, cancel := context.WithTimeout(ctx, redisTimeout)
	defer cancel()
	rate := redis_rate.Limit{Rate: limit.Count, Burst: limit.Count, Period: limit.Period}
	result, err := l.limiter.Allow(ctx, buildKey(limit, subject), rate)
	if err != nil {
		l.logger.WarnContext(ctx, "rate limit not applied", "limit", limit.Name, "error", err)
		return 0, true
	}
	return max(result.RetryAfter, 0), result.Allowed > 0
}

// ClearAttempts restores the full allowance of subject.
func (l *Limiter) ClearAttempts(ctx context.Context, limit Limit, subject string) {
	ctx, cancel := context.WithTimeout(ctx, redisTimeout)
	defer cancel()
	if err := l.limiter.Reset(ctx, buildKey(limit, subject)); err != nil {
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
