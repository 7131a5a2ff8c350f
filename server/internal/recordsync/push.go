package recordsync

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"sijil/server/internal/apitypes"
	"sijil/server/internal/apperror"
)

const maxClockSkew = 5 * time.Minute

// Push applies the operations of a PushRequest body in order, in one transaction.
func (s *Service) Push(ctx context.Context, userID uuid.UUID, body []byte) (apitypes.PushResponse, error) {
	now := s.Now()
	operations, err := decodeOperations(body, now)
	if err != nil {
		return apitypes.PushResponse{}, err
	}
	if err := checkClockSkew(operations, now); err != nil {
		return apitypes.PushResponse{}, err
	}

	results := make([]apitypes.OperationResult, len(operations))
	var hasChanges bool
	err = pgx.BeginTxFunc(ctx, s.Pool, pgx.TxOptions{IsoLevel: pgx.ReadCommitted}, func(tx pgx.Tx) error {
		state, err := s.lockAndLoadState(ctx, tx, userID, operations, now)
		if err != nil {
			return err
		}
		for index, operation := range operations {
			results[index] = state.applyOperation(operation)
		}
		if hasChanges = len(state.changes) > 0; !hasChanges {
			return nil
		}
		return writeChanges(ctx, tx, state)
	})
	if err != nil {
		return apitypes.PushResponse{}, fmt.Errorf("push %d operations: %w", len(operations), err)
	}
	if hasChanges {
		s.Notify(userID)
	}
	return apitypes.PushResponse{Results: results}, nil
}

func checkClockSkew(operations []operation, now time.Time) error {
	latestAllowed := now.Add(maxClockSkew)
	for index, operation := range operations {
		if operation.record != nil && operation.record.getUpdatedAt().After(latestAllowed) {
			err := apperror.New(apitypes.ErrorCodeClockSkew, "updatedAt of operation %d is more than %s ahead of serverTime", index, maxClockSkew)
			err.ServerTime = &apitypes.Timestamp{Time: now}
			return err
		}
	}
	return nil
}
