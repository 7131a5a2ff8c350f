package entitlement

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"sijil/server/internal/apitypes"
	"sijil/server/internal/apperror"
	"sijil/server/internal/ratelimit"
)

const maxReceiptLength = 32768

// verificationLimit keeps one account from using up the quota of a store's API.
var verificationLimit = ratelimit.Limit{Name: "verify-receipt", Count: 60, Period: 10 * time.Minute}

// Service records the stores' answers.
type Service struct {
	Pool    *pgxpool.Pool
	Stores  Stores
	Limiter *ratelimit.Limiter
	// Notify is called for each user whose entitlement changes.
	Notify func(userID uuid.UUID)
	Now    func() time.Time
	Logger *slog.Logger
}

// Read returns the current entitlement of userID.
func (s *Service) Read(ctx context.Context, userID uuid.UUID) (apitypes.EntitlementState, error) {
	return Read(ctx, s.Pool, userID, s.Now())
}

// VerifyReceipt asks the store about the receipt's subscription, binds it to userID and returns the
// resulting entitlement. Repeating a call is harmless.
func (s *Service) VerifyReceipt(ctx context.Context, userID uuid.UUID, request apitypes.VerifyReceiptRequest) (apitypes.EntitlementState, error) {
	var none apitypes.EntitlementState
	if !request.Platform.Valid() {
		return none, apperror.Invalid("platform must be ios or android")
	}
	if request.Receipt == "" || len(request.Receipt) > maxReceiptLength {
		return none, apperror.Invalid("receipt must have 1 to %d characters", maxReceiptLength)
	}
	if err := s.Limiter.EnforceLimit(ctx, verificationLimit, userID.String()); err != nil {
		return none, err
	}
	store, err := s.findStore(request.Platform)
	if err != nil {
		return none, classifyStoreError(err)
	}
	answer := storeAnswer{platform: request.Platform, requestedAt: s.Now()}
	if answer.Subscription, err = store.VerifyReceipt(ctx, userID, request.Receipt); err != nil {
		return none, classifyStoreError(err)
	}
	ownerID, err := s.recordAnswer(ctx, answer, userID)
	if err != nil {
		return none, err
	}
	if ownerID != userID {
		return none, apperror.New(apitypes.ErrorCodeReceiptOwnedByOtherAccount, "the subscription belongs to another account")
	}
	return s.Read(ctx, userID)
}

// ProcessAppStoreNotification asks the App Store for the state of the notification's subscription,
// so a notification that is late or repeated changes nothing.
func (s *Service) ProcessAppStoreNotification(ctx context.Context, signedPayload string) error {
	store, err := s.findStore(apitypes.StorePlatformIos)
	if err != nil {
		return classifyStoreError(err)
	}
	storeID, err := s.Stores.AppStore.VerifyNotification(signedPayload)
	if err != nil {
		return classifyStoreError(err)
	}
	if storeID == "" {
		return nil
	}
	answer := storeAnswer{platform: apitypes.StorePlatformIos, requestedAt: s.Now()}
	if answer.Subscription, err = store.FetchSubscription(ctx, storeID); err != nil {
		return classifyStoreError(err)
	}
	_, err = s.recordAnswer(ctx, answer, uuid.Nil)
	return err
}

// recordAnswer saves answer and returns the subscription's owner, or uuid.Nil if it has none.
// claimantID becomes the owner only when no other account has a claim.
func (s *Service) recordAnswer(ctx context.Context, answer storeAnswer, claimantID uuid.UUID) (uuid.UUID, error) {
	var before, after subscriptionRow
	err := pgx.BeginFunc(ctx, s.Pool, func(tx pgx.Tx) (err error) {
		before, after, err = saveAnswer(ctx, tx, answer, claimantID)
		return err
	})
	if err != nil {
		return uuid.Nil, err
	}
	if !after.hasSameEntitlement(before) {
		s.Notify(after.UserID)
	}
	if before.UserID != uuid.Nil && before.UserID != after.UserID {
		s.Notify(before.UserID)
	}
	if answer.NeedsAcknowledgement && after.UserID != uuid.Nil {
		// The saved row is due for a check soon, which repeats a failed acknowledgement.
		if err := s.Stores.PlayStore.Acknowledge(ctx, answer.Subscription); err != nil {
			s.Logger.WarnContext(ctx, "acknowledge purchase", "error", err)
		}
	}
	return after.UserID, nil
}

func (s *Service) findStore(platform apitypes.StorePlatform) (Store, error) {
	var store Store = s.Stores.PlayStore
	if platform == apitypes.StorePlatformIos {
		store = s.Stores.AppStore
	}
	if store == nil {
		return nil, fmt.Errorf("the store of platform %s is not configured", platform)
	}
	return store, nil
}

func classifyStoreError(err error) error {
	switch {
	case errors.Is(err, ErrInvalidReceipt):
		return apperror.Wrap(err, apitypes.ErrorCodeReceiptInvalid, "the store does not confirm a subscription to Pro")
	case errors.Is(err, ErrPurchasePending):
		return apperror.Wrap(err, apitypes.ErrorCodePurchasePending, "the purchase is not paid yet")
	default:
		return apperror.Wrap(err, apitypes.ErrorCodeStoreUnavailable, "the store gave no usable answer")
	}
}
