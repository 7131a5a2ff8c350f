package account_test

import (
	"net/http"
	"strings"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sijil/server/internal/apitypes"
	"sijil/server/internal/testserver"
)

func TestRegisterStoresDeviceDefaults(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)

	session := decodeSession(server.Post("/auth/register", map[string]string{
		"email": ownerEmail, "password": testserver.Password, "locale": "ar", "currency": "SAR", "defaultUnit": "mi",
	}))

	assert.Equal(t, apitypes.User{
		ID: session.User.ID, Email: ownerEmail, CreatedAt: session.User.CreatedAt,
		Locale: "ar", Theme: "system", Currency: "SAR", DefaultUnit: "mi",
	}, getAccount(server.WithToken(session.Token)))
}

func TestRegisterDefaultsToEnglishDollarsAndKilometres(t *testing.T) {
	t.Parallel()

	user := getAccount(testserver.New(t).NewUser().Client)

	assert.Equal(t, []string{"en", "USD", "km"}, []string{string(user.Locale), user.Currency, string(user.DefaultUnit)})
}

func TestRegisterRejectsInvalidField(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	for _, testCase := range []struct{ field, value string }{
		{"email", ""},
		{"email", "owner"},
		{"email", "owner@localhost"},
		{"email", "Owner <owner@example.com>"},
		{"email", "owner@example.com\r\nBcc: other@example.com"},
		{"email", "own\x00er@example.com"},
		{"email", "own\u200ber@example.com"},
		{"email", strings.Repeat("a", 243) + "@example.com"},
		{"password", "1234567"},
		{"password", strings.Repeat("س", 7)},
		{"password", strings.Repeat("س", 37)},
		{"locale", "fr"},
		{"currency", "sar"},
		{"defaultUnit", "m"},
	} {
		request := map[string]string{"email": ownerEmail, "password": testserver.Password}
		request[testCase.field] = testCase.value

		body := server.Post("/auth/register", request).RequireError(http.StatusBadRequest, apitypes.ErrorCodeValidationFailed)

		assert.Contains(t, body.Message, testCase.field, "value: %q", testCase.value)
	}
	assert.Zero(t, countRows(t, server, "users"))
}

func TestRegisterRejectsTakenEmailInAnotherCase(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	register(server.Client, ownerEmail, testserver.Password)

	register(server.Client, "Owner@Example.com", newPassword).RequireError(http.StatusConflict, apitypes.ErrorCodeEmailTaken)
}

func TestConcurrentRegistrationsCreateOneAccount(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	statuses := make([]int, 3)

	var group sync.WaitGroup
	for index := range statuses {
		group.Go(func() { statuses[index] = register(server.Client, ownerEmail, testserver.Password).Status })
	}
	group.Wait()

	assert.ElementsMatch(t, []int{http.StatusOK, http.StatusConflict, http.StatusConflict}, statuses)
}

func TestPasswordIsStoredAsBcryptHash(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	server.NewUser()

	var hash string
	require.NoError(t, server.Pool.QueryRow(t.Context(), "SELECT password_hash FROM users").Scan(&hash))

	assert.Regexp(t, `^\$2a\$\d\d\$.{53}$`, hash)
}

func TestLoginIgnoresCaseAndSurroundingSpaceOfEmail(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	user := server.NewUser()

	session := decodeSession(login(server.Client, " "+strings.ToUpper(user.Email)+" ", testserver.Password))

	assert.Equal(t, user.ID, getAccount(server.WithToken(session.Token)).ID)
}

func TestUnknownEmailAndWrongPasswordGetTheSameResponse(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)

	wrongPassword := login(server.Client, server.NewUser().Email, "wrong password")
	unknownEmail := login(server.Client, "unknown@example.com", "wrong password")

	requireInvalidCredentials(wrongPassword)
	assert.Equal(t, wrongPassword.Body, unknownEmail.Body)
}

func TestLoginRejectsBytesAppendedToLongestPassword(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	longestPassword := strings.Repeat("س", 36)
	decodeSession(register(server.Client, ownerEmail, longestPassword))

	requireInvalidCredentials(login(server.Client, ownerEmail, longestPassword+"x"))
}
