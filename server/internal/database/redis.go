package database

import (
	"fmt"

	"github.com/redis/go-redis/v9"
)

// NewRedisClient returns a client for url. It connects on first use, so the server starts while
// Redis is down, and its calls honor context deadlines.
func NewRedisClient(url string) (*redis.Client, error) {
	options, err := redis.ParseURL(url)
	if err != nil {
		return nil, fmt.Errorf("parse REDIS_URL: %w", err)
	}
	options.ContextTimeoutEnabled = true
	return redis.NewClient(options), nil
}
