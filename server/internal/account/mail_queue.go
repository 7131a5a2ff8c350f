package account

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"sijil/server/internal/apitypes"
	"sijil/server/internal/database"
	"sijil/server/internal/mail"
)

const (
	deliverMailJob = "account:deliver-mail"
	// mailRetryDelay grows with the age of a request, up to maxMailRetryDelay.
	mailRetryDelay    = time.Minute
	maxMailRetryDelay = 30 * time.Minute
	maxMailRequestAge = 3 * 24 * time.Hour
)

type mailRequest struct {
	id          uuid.UUID
	userID      uuid.UUID
	purpose     Purpose
	requestedAt time.Time
	email       string
	locale      apitypes.Locale
}

// RequestMail queues a link for the account of email. An email without an account gets the same result.
func (s *Service) RequestMail(ctx context.Context, email string, purpose Purpose) error {
	email, err := normalizeEmail(email)
	if err != nil {
		return err
	}
	if err := s.deps.Limiter.EnforceLimit(ctx, getMailLimit(purpose), email); err != nil {
		return err
	}
	if err := s.insertMailRequest(ctx, s.deps.Pool, email, purpose); err != nil {
		return err
	}
	s.deps.Jobs.Trigger(deliverMailJob)
	return nil
}

// ResendConfirmation queues a confirmation mail unless the user's email is confirmed.
func (s *Service) ResendConfirmation(ctx context.Context, userID uuid.UUID) error {
	user, err := s.ReadUser(ctx, userID)
	if err != nil || user.IsEmailConfirmed {
		return err
	}
	return s.RequestMail(ctx, user.Email, PurposeConfirmation)
}

func (s *Service) insertMailRequest(ctx context.Context, db database.Querier, email string, purpose Purpose) error {
	_, err := db.Exec(ctx, `
		INSERT INTO mail_requests (user_id, purpose, requested_at, next_attempt_at)
		SELECT id, $2, $3, $3 FROM users WHERE lower(email) = lower($1) FOR KEY SHARE
		ON CONFLICT (user_id, purpose) DO UPDATE SET id = excluded.id, requested_at = $3, next_attempt_at = $3`,
		email, purpose, s.deps.Now())
	if err != nil {
		return fmt.Errorf("insert mail request: %w", err)
	}
	return nil
}

// DeliverPendingMail sends every mail that is due. A failure of the relay ends the run, which keeps
// a relay that hangs from occupying the workers of the other jobs.
func (s *Service) DeliverPendingMail(ctx context.Context) error {
	for {
		request, err := s.claimMailRequest(ctx)
		if errors.Is(err, pgx.ErrNoRows) {
			return nil
		}
		if err != nil {
			return fmt.Errorf("claim mail request: %w", err)
		}
		if err := s.deliverMail(ctx, request); errors.Is(err, mail.ErrRecipientDeferred) {
			s.deps.Logger.WarnContext(ctx, "mail deferred", "purpose", request.purpose, "error", err)
		} else if err != nil {
			return err
		}
	}
}

// deliverMail deletes request only once its mail is sent or cannot be, so an SMTP outage or a crash
// leads to a retry.
func (s *Service) deliverMail(ctx context.Context, request mailRequest) error {
	if err := s.sendMail(ctx, request); err != nil {
		isFinal := errors.Is(err, mail.ErrRecipientRejected) || s.deps.Now().Sub(request.requestedAt) > maxMailRequestAge
		if !isFinal {
			return fmt.Errorf("send %s mail: %w", request.purpose, err)
		}
		s.deps.Logger.WarnContext(ctx, "mail dropped", "purpose", request.purpose, "error", err)
	}
	_, err := s.deps.Pool.Exec(ctx, "DELETE FROM mail_requests WHERE user_id = $1 AND id = $2", request.userID, request.id)
	if err != nil {
		return fmt.Errorf("delete mail request: %w", err)
	}
	return nil
}

// claimMailRequest takes the request that has been due the longest. It postpones that request, which
// hides it from other workers and schedules its retry.
func (s *Service) claimMailRequest(ctx context.Context) (mailRequest, error) {
	var request mailRequest
	err := s.deps.Pool.QueryRow(ctx, `
		WITH due AS (
			SELECT user_id, purpose FROM mail_requests WHERE next_attempt_at <= $1
			ORDER BY next_attempt_at LIMIT 1 FOR UPDATE SKIP LOCKED
		)
		UPDATE mail_requests AS request
		SET next_attempt_at = $1 + least(greatest($1 - requested_at, $2), $3)
		FROM due JOIN users ON users.id = due.user_id JOIN settings ON settings.user_id = due.user_id
		WHERE request.user_id = due.user_id AND request.purpose = due.purpose
		RETURNING request.id, request.user_id, request.purpose, request.requested_at, users.email, settings.locale`,
		s.deps.Now(), mailRetryDelay, maxMailRetryDelay).
		Scan(&request.id, &request.userID, &request.purpose, &request.requestedAt, &request.email, &request.locale)
	return request, err
}

func (s *Service) sendMail(ctx context.Context, request mailRequest) error {
	token, err := s.issueMailToken(ctx, request.userID, request.purpose)
	if err != nil {
		return err
	}
	return s.deps.MailSender.Send(ctx, s.composeMessage(request, token))
}
