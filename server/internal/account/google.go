package account

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"sijil/server/internal/apitypes"
	"sijil/server/internal/apperror"
	"sijil/server/internal/googleauth"
	"sijil/server/internal/recordsync"
)

// LoginWithGoogle signs in the account of a Google identity. An identity without one gets a new
// account, or is linked to the account of its email, which takes that account's password.
func (s *Service) LoginWithGoogle(ctx context.Context, request apitypes.GoogleLoginRequest) (response apitypes.SessionResponse, err error) {
	settings, err := parseInitialSettings(request.Locale, request.Currency, request.DefaultUnit)
	if err != nil {
		return response, err
	}
	identity, err := s.verifyGoogleToken(ctx, request.IDToken)
	if err != nil {
		return response, err
	}
	if request.Password != nil {
		return s.linkWithPassword(ctx, identity, *request.Password)
	}
	response, err = s.startSession(ctx, func(tx pgx.Tx) (uuid.UUID, error) {
		return s.resolveGoogleUser(ctx, tx, identity, settings)
	})
	if err != nil {
		return response, err
	}
	// claimUnconfirmedAccount can have revoked the sessions of other devices.
	s.deps.Notify(response.User.ID)
	if !response.User.IsEmailConfirmed {
		s.deps.Jobs.Trigger(deliverMailJob)
	}
	return response, nil
}

func (s *Service) verifyGoogleToken(ctx context.Context, idToken string) (googleauth.Identity, error) {
	identity, err := s.deps.GoogleVerifier.VerifyToken(ctx, idToken)
	if errors.Is(err, googleauth.ErrTokenInvalid) {
		return identity, apperror.Wrap(err, apitypes.ErrorCodeGoogleTokenInvalid, "idToken is not a valid Google ID token")
	}
	if err != nil {
		return identity, apperror.Wrap(err, apitypes.ErrorCodeServiceUnavailable, "Google's keys are unavailable")
	}
	identity.Email, err = normalizeEmail(identity.Email)
	return identity, err
}

func (s *Service) resolveGoogleUser(ctx context.Context, tx pgx.Tx, identity googleauth.Identity, settings recordsync.InitialSettings) (uuid.UUID, error) {
	// The subject takes precedence, because the email of a Google account can change.
	user, isFound, err := scanUserRow(tx.QueryRow(ctx, selectUserRow+`
		WHERE google_subject = $1 OR lower(email) = lower($2)
		ORDER BY google_subject IS DISTINCT FROM $1 LIMIT 1 FOR UPDATE`, identity.Subject, identity.Email))
	switch {
	case err != nil:
		return uuid.Nil, err
	case !isFound:
		user = userRow{id: uuid.New(), email: identity.Email, googleSubject: identity.Subject, isEmailConfirmed: identity.OwnsMailbox}
		return user.id, s.insertUser(ctx, tx, user, settings)
	case user.googleSubject == identity.Subject:
		return user.id, nil
	case identity.OwnsMailbox && !user.isEmailConfirmed:
		return user.id, s.claimUnconfirmedAccount(ctx, tx, user.id, identity.Subject)
	default:
		// A confirmed email does not prove that the owner of the mailbox chose the password: they can
		// have confirmed someone else's registration.
		return uuid.Nil, apperror.New(apitypes.ErrorCodePasswordRequired, "linking to the account of this email requires its password")
	}
}

// claimUnconfirmedAccount gives the account to the owner of its mailbox. Anyone could have registered
// that email, so every earlier credential is removed.
func (s *Service) claimUnconfirmedAccount(ctx context.Context, tx pgx.Tx, userID uuid.UUID, subject string) error {
	_, err := tx.Exec(ctx, "UPDATE users SET google_subject = $2, password_hash = NULL, email_confirmed_at = $3 WHERE id = $1",
		userID, subject, s.deps.Now())
	if err != nil {
		return fmt.Errorf("claim unconfirmed account: %w", err)
	}
	return revokeAccess(ctx, tx, userID)
}

func (s *Service) linkWithPassword(ctx context.Context, identity googleauth.Identity, password string) (apitypes.SessionResponse, error) {
	user, err := s.verifyPassword(ctx, identity.Email, password)
	if err != nil {
		return apitypes.SessionResponse{}, err
	}
	return s.startSession(ctx, func(tx pgx.Tx) (uuid.UUID, error) {
		if err := lockUnchangedUser(ctx, tx, user); err != nil {
			return uuid.Nil, err
		}
		return user.id, setGoogleSubject(ctx, tx, user.id, identity.Subject)
	})
}

// setGoogleSubject links subject to the user, unless another account has it.
func setGoogleSubject(ctx context.Context, tx pgx.Tx, userID uuid.UUID, subject string) error {
	_, err := tx.Exec(ctx, `
		UPDATE users SET google_subject = $2
		WHERE id = $1 AND NOT EXISTS (SELECT FROM users WHERE google_subject = $2)`, userID, subject)
	if err != nil {
		return fmt.Errorf("link Google identity: %w", err)
	}
	return nil
}
