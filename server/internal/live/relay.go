package live

import (
	"context"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/redis/go-redis/v9"
)

const (
	// Channel is the Redis channel. Its messages are "<instance id> <user id>".
	Channel        = "sijil:live"
	publishTimeout = time.Second
)

// Run relays signals to and from Redis until ctx is canceled. It reconnects after an outage.
func (h *Hub) Run(ctx context.Context) error {
	defer close(h.stopped)
	go h.publishOutbox(ctx)

	subscription := h.redis.Subscribe(ctx, Channel)
	context.AfterFunc(ctx, func() { _ = subscription.Close() })
	events := subscription.ChannelWithSubscriptions()
	for {
		select {
		case event := <-events:
			h.handleEvent(event)
		case <-ctx.Done():
			return nil
		}
	}
}

func (h *Hub) handleEvent(event any) {
	switch event := event.(type) {
	case *redis.Subscription:
		// Messages published while this instance was not subscribed are lost.
		h.signalAllUsers()
	case *redis.Message:
		instanceID, userIDText, _ := strings.Cut(event.Payload, " ")
		if userID, err := uuid.Parse(userIDText); err == nil && instanceID != h.instanceID.String() {
			h.signalUser(userID)
		}
	}
}

func (h *Hub) publishOutbox(ctx context.Context) {
	for {
		select {
		case userID := <-h.outbox:
			if err := h.publishPending(ctx, userID); err != nil && ctx.Err() == nil {
				h.logger.WarnContext(ctx, "live signals did not reach Redis", "error", err)
			}
		case <-ctx.Done():
			return
		}
	}
}

// publishPending sends firstUserID and the rest of the outbox in one round trip.
func (h *Hub) publishPending(ctx context.Context, firstUserID uuid.UUID) error {
	ctx, cancel := context.WithTimeout(ctx, publishTimeout)
	defer cancel()

	pipeline := h.redis.Pipeline()
	prefix := h.instanceID.String() + " "
	pipeline.Publish(ctx, Channel, prefix+firstUserID.String())
	for range len(h.outbox) {
		pipeline.Publish(ctx, Channel, prefix+(<-h.outbox).String())
	}
	_, err := pipeline.Exec(ctx)
	return err
}
