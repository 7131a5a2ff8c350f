package googleauth_test

import (
	"crypto/ecdsa"
	"crypto/elliptic"
	"crypto/rand"
	"crypto/rsa"
	"encoding/base64"
	"errors"
	"fmt"
	"io"
	"maps"
	"net/http"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sijil/server/internal/googleauth"
)

var getPublishedKey = sync.OnceValue(generateRSAKey)

func generateRSAKey() *rsa.PrivateKey {
	key, err := rsa.GenerateKey(rand.Reader, 2048)
	if err != nil {
		panic(err)
	}
	return key
}

type roundTripFunc func(*http.Request) (*http.Response, error)

func (f roundTripFunc) RoundTrip(request *http.Request) (*http.Response, error) { return f(request) }

func servePublishedKey(*http.Request) (*http.Response, error) {
	modulus := base64.RawURLEncoding.EncodeToString(getPublishedKey().N.Bytes())
	body := fmt.Sprintf(`{"keys":[{"kid":"key-1","n":%q,"e":"AQAB"}]}`, modulus)
	return &http.Response{StatusCode: http.StatusOK, Body: io.NopCloser(strings.NewReader(body))}, nil
}

func newVerifier(t *testing.T, transport roundTripFunc, clientIDs ...string) *googleauth.Verifier {
	t.Helper()
	config := googleauth.Config{ClientIDs: clientIDs}
	verifier, err := googleauth.NewVerifier(t.Context(), config, &http.Client{Transport: transport})
	require.NoError(t, err)
	return verifier
}

func signToken(t *testing.T, method jwt.SigningMethod, key any, overrides jwt.MapClaims) string {
	t.Helper()
	claims := jwt.MapClaims{
		"iss": "https://accounts.google.com", "aud": "web-client", "sub": "1042",
		"email": "owner@gmail.com", "email_verified": true, "exp": time.Now().Add(time.Hour).Unix(),
	}
	maps.Copy(claims, overrides)
	token := jwt.NewWithClaims(method, claims)
	token.Header["kid"] = "key-1"
	signed, err := token.SignedString(key)
	require.NoError(t, err)
	return signed
}

func verifyClaims(t *testing.T, overrides jwt.MapClaims) (googleauth.Identity, error) {
	t.Helper()
	token := signToken(t, jwt.SigningMethodRS256, getPublishedKey(), overrides)
	return newVerifier(t, servePublishedKey, "web-client", "ios-client").VerifyToken(t.Context(), token)
}

func TestVerifyTokenReturnsIdentity(t *testing.T) {
	gmailIdentity := googleauth.Identity{Subject: "1042", Email: "owner@gmail.com", OwnsMailbox: true}
	testCases := map[string]struct {
		overrides jwt.MapClaims
		expected  googleauth.Identity
	}{
		"Gmail account":         {nil, gmailIdentity},
		"second client id":      {jwt.MapClaims{"aud": "ios-client"}, gmailIdentity},
		"issuer without scheme": {jwt.MapClaims{"iss": "accounts.google.com"}, gmailIdentity},
		"Workspace account": {
			jwt.MapClaims{"email": "owner@example.com", "hd": "example.com"},
			googleauth.Identity{Subject: "1042", Email: "owner@example.com", OwnsMailbox: true},
		},
		"mailbox at another provider": {
			jwt.MapClaims{"email": "owner@example.com"},
			googleauth.Identity{Subject: "1042", Email: "owner@example.com", OwnsMailbox: false},
		},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			identity, err := verifyClaims(t, testCase.overrides)

			require.NoError(t, err)
			assert.Equal(t, testCase.expected, identity)
		})
	}
}

func TestVerifyTokenRejectsInvalidClaims(t *testing.T) {
	testCases := map[string]jwt.MapClaims{
		"other issuer":     {"iss": "https://example.com"},
		"other audience":   {"aud": "other-app"},
		"expired":          {"exp": time.Now().Add(-time.Minute).Unix()},
		"unverified email": {"email_verified": false},
		"empty email":      {"email": ""},
		"empty subject":    {"sub": ""},
	}
	for name, overrides := range testCases {
		t.Run(name, func(t *testing.T) {
			_, err := verifyClaims(t, overrides)

			assert.ErrorIs(t, err, googleauth.ErrTokenInvalid)
		})
	}
}

func TestVerifyTokenRejectsInvalidSignature(t *testing.T) {
	ellipticKey, err := ecdsa.GenerateKey(elliptic.P256(), rand.Reader)
	require.NoError(t, err)
	testCases := map[string]string{
		"unpublished key": signToken(t, jwt.SigningMethodRS256, generateRSAKey(), nil),
		"ES256":           signToken(t, jwt.SigningMethodES256, ellipticKey, nil),
		"unsigned":        signToken(t, jwt.SigningMethodNone, jwt.UnsafeAllowNoneSignatureType, nil),
		"malformed":       "not-a-token",
	}
	for name, token := range testCases {
		t.Run(name, func(t *testing.T) {
			_, err := newVerifier(t, servePublishedKey, "web-client").VerifyToken(t.Context(), token)

			assert.ErrorIs(t, err, googleauth.ErrTokenInvalid)
		})
	}
}

func TestVerifyTokenRejectsEveryTokenWithoutClientIDs(t *testing.T) {
	token := signToken(t, jwt.SigningMethodRS256, getPublishedKey(), nil)

	_, err := newVerifier(t, servePublishedKey).VerifyToken(t.Context(), token)

	assert.ErrorIs(t, err, googleauth.ErrTokenInvalid)
}

func TestVerifyTokenDistinguishesKeyFetchFailure(t *testing.T) {
	errUnreachable := errors.New("host unreachable")
	failRequest := func(*http.Request) (*http.Response, error) { return nil, errUnreachable }
	token := signToken(t, jwt.SigningMethodRS256, getPublishedKey(), nil)

	_, err := newVerifier(t, failRequest, "web-client").VerifyToken(t.Context(), token)

	require.ErrorIs(t, err, errUnreachable)
	assert.NotErrorIs(t, err, googleauth.ErrTokenInvalid)
}
