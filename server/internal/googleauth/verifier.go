// Package googleauth verifies the ID tokens of Google sign-in.
package googleauth

import (
	"context"
	"errors"
	"fmt"
	"net/http"
	"net/url"
	"slices"
	"strings"

	"github.com/golang-jwt/jwt/v5"
	"google.golang.org/api/idtoken"
	"google.golang.org/api/option"
)

// ErrTokenInvalid marks a token that Google did not issue for this app, or that has expired.
var ErrTokenInvalid = errors.New("invalid Google ID token")

// Config lists the OAuth client ids that a token may be issued for. Without any, every token is invalid.
type Config struct {
	ClientIDs []string `env:"GOOGLE_CLIENT_IDS"`
}

// Identity is a Google account with a verified email.
type Identity struct {
	Subject string
	Email   string
	// OwnsMailbox is true when Google hosts the mailbox. For any other email, Google only knows that
	// the account could read it at some time in the past.
	OwnsMailbox bool
}

// Verifier checks ID tokens against Google's published keys.
type Verifier struct {
	validator *idtoken.Validator
	clientIDs []string
}

// NewVerifier returns a Verifier that fetches the keys through httpClient, which needs a timeout.
func NewVerifier(ctx context.Context, config Config, httpClient *http.Client) (*Verifier, error) {
	validator, err := idtoken.NewValidator(ctx, option.WithHTTPClient(httpClient))
	if err != nil {
		return nil, fmt.Errorf("create ID token validator: %w", err)
	}
	return &Verifier{validator: validator, clientIDs: config.ClientIDs}, nil
}

// VerifyToken returns the identity of idToken. An error other than ErrTokenInvalid means that
// Google's keys could not be fetched.
func (v *Verifier) VerifyToken(ctx context.Context, idToken string) (Identity, error) {
	// The validator also accepts ES256 tokens of Identity-Aware Proxy, which are not sign-ins.
	unverified, _, err := jwt.NewParser().ParseUnverified(idToken, jwt.MapClaims{})
	if err != nil || unverified.Method != jwt.SigningMethodRS256 {
		return Identity{}, fmt.Errorf("%w: not an RS256 JWT", ErrTokenInvalid)
	}
	// The validator takes one audience and skips the check for "". parseIdentity applies the list.
	payload, err := v.validator.Validate(ctx, idToken, "")
	if _, isFetchError := errors.AsType[*url.Error](err); isFetchError {
		return Identity{}, fmt.Errorf("fetch Google's keys: %w", err)
	}
	if err != nil {
		return Identity{}, fmt.Errorf("%w: %w", ErrTokenInvalid, err)
	}
	return v.parseIdentity(payload)
}

func (v *Verifier) parseIdentity(payload *idtoken.Payload) (Identity, error) {
	email, _ := payload.Claims["email"].(string)
	isEmailVerified, _ := payload.Claims["email_verified"].(bool)
	hostedDomain, _ := payload.Claims["hd"].(string)

	switch {
	case payload.Issuer != "accounts.google.com" && payload.Issuer != "https://accounts.google.com":
		return Identity{}, fmt.Errorf("%w: iss is not Google", ErrTokenInvalid)
	case payload.Audience == "" || !slices.Contains(v.clientIDs, payload.Audience):
		return Identity{}, fmt.Errorf("%w: aud is not in GOOGLE_CLIENT_IDS", ErrTokenInvalid)
	case payload.Subject == "":
		return Identity{}, fmt.Errorf("%w: sub is empty", ErrTokenInvalid)
	case email == "" || !isEmailVerified:
		return Identity{}, fmt.Errorf("%w: email is not verified", ErrTokenInvalid)
	}
	return Identity{
		Subject:     payload.Subject,
		Email:       email,
		OwnsMailbox: hostedDomain != "" || strings.HasSuffix(strings.ToLower(email), "@gmail.com"),
	}, nil
}
