package ratelimit

import (
	"time"

	lru "github.com/hashicorp/golang-lru/v2"
	"golang.org/x/time/rate"
)

// maxLocalKeyCount bounds the memory of a localLimiter, at about 300 bytes for each key.
const maxLocalKeyCount = 100_000

// localLimiter counts attempts in this process. It evicts the keys that were used least recently.
type localLimiter struct {
	buckets *lru.Cache[string, *rate.Limiter]
}

func newLocalLimiter() *localLimiter {
	// New fails only for a size below 1.
	buckets, _ := lru.New[string, *rate.Limiter](maxLocalKeyCount)
	return &localLimiter{buckets}
}

// recordAttempt returns 0 for an allowed attempt, and otherwise the time in which limit refills one.
func (l *localLimiter) recordAttempt(key string, limit Limit) time.Duration {
	refillInterval := limit.Period / time.Duration(limit.Count)
	l.buckets.ContainsOrAdd(key, rate.NewLimiter(rate.Every(refillInterval), limit.Count))
	if bucket, isFound := l.buckets.Get(key); isFound && !bucket.Allow() {
		return refillInterval
	}
	return 0
}

func (l *localLimiter) clearAttempts(key string) {
	l.buckets.Remove(key)
}
