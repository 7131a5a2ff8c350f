// Package live tells a user's connected devices that there is something to sync. A signal is only
// a hint: a device that misses one catches up in its next sync round.
package live

import (
	"errors"
	"log/slog"
	"sync"

	"github.com/google/uuid"
	"github.com/redis/go-redis/v9"
)

const (
	// MaxSubscribersPerUser applies to each instance separately.
	MaxSubscribersPerUser = 20

	outboxCapacity = 4096
)

// ErrTooManySubscribers is the error of Subscribe beyond MaxSubscribersPerUser.
var ErrTooManySubscribers = errors.New("the user has too many subscribers")

// Hub delivers signals to the subscribers of this instance directly, and to those of other
// instances through Redis pub/sub.
type Hub struct {
	redis      *redis.Client
	logger     *slog.Logger
	instanceID uuid.UUID
	outbox     chan uuid.UUID
	stopped    chan struct{}

	mutex             sync.Mutex
	subscribersByUser map[uuid.UUID]map[chan struct{}]struct{}
}

// NewHub returns a hub. It exchanges signals with other instances while Run is running.
func NewHub(redisClient *redis.Client, logger *slog.Logger) *Hub {
	return &Hub{
		redis:             redisClient,
		logger:            logger,
		instanceID:        uuid.New(),
		outbox:            make(chan uuid.UUID, outboxCapacity),
		stopped:           make(chan struct{}),
		subscribersByUser: map[uuid.UUID]map[chan struct{}]struct{}{},
	}
}

// Publish signals every device of the user. It never waits for Redis.
func (h *Hub) Publish(userID uuid.UUID) {
	h.signalUser(userID)
	select {
	case h.outbox <- userID:
	default:
		// Redis is down or too slow, so other instances miss this signal.
	}
}

// Subscribe returns a channel that holds a value whenever a signal is pending for the user. One is
// pending from the start, to cover the changes made before the subscription.
func (h *Hub) Subscribe(userID uuid.UUID) (signals <-chan struct{}, unsubscribe func(), err error) {
	subscriber := make(chan struct{}, 1)
	sendSignal(subscriber)

	h.mutex.Lock()
	defer h.mutex.Unlock()
	if len(h.subscribersByUser[userID]) >= MaxSubscribersPerUser {
		return nil, nil, ErrTooManySubscribers
	}
	if h.subscribersByUser[userID] == nil {
		h.subscribersByUser[userID] = map[chan struct{}]struct{}{}
	}
	h.subscribersByUser[userID][subscriber] = struct{}{}

	return subscriber, func() {
		h.mutex.Lock()
		defer h.mutex.Unlock()
		delete(h.subscribersByUser[userID], subscriber)
		if len(h.subscribersByUser[userID]) == 0 {
			delete(h.subscribersByUser, userID)
		}
	}, nil
}

// Stopped returns a channel that is closed when Run has returned.
func (h *Hub) Stopped() <-chan struct{} {
	return h.stopped
}

func (h *Hub) signalUser(userID uuid.UUID) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	for subscriber := range h.subscribersByUser[userID] {
		sendSignal(subscriber)
	}
}

func (h *Hub) signalAllUsers() {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	for _, subscribers := range h.subscribersByUser {
		for subscriber := range subscribers {
			sendSignal(subscriber)
		}
	}
}

// sendSignal merges with a signal that is still pending, so a slow subscriber never blocks the hub.
func sendSignal(subscriber chan struct{}) {
	select {
	case subscriber <- struct{}{}:
	default:
	}
}
