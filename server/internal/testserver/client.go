package testserver

import (
	"bytes"
	"encoding/json"
	"io"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"sijil/server/internal/apitypes"
)

// Password is the password of every account that NewUser registers.
const Password = "correct horse battery"

// Client sends requests to a server, with Token as the bearer token if it is set.
type Client struct {
	BaseURL string
	Token   string

	tb         testing.TB
	httpClient *http.Client
}

// User is a registered account and a client that is signed in to it.
type User struct {
	Client

	ID    uuid.UUID
	Email string
}

// Response is a completely read HTTP response.
type Response struct {
	Status int
	Header http.Header
	Body   []byte

	tb testing.TB
}

// NewUser registers an account with a unique email.
func (c Client) NewUser() User {
	c.tb.Helper()
	email := uuid.NewString() + "@example.com"
	session := Decode[apitypes.SessionResponse](c.Post("/auth/register", apitypes.RegisterRequest{Email: email, Password: Password}))
	return User{Client: c.WithToken(session.Token), ID: session.User.ID, Email: email}
}

// On returns a copy of the client that sends its requests to the server at baseURL.
func (c Client) On(baseURL string) Client {
	c.BaseURL = baseURL
	return c
}

// WithToken returns a copy of the client that sends token.
func (c Client) WithToken(token string) Client {
	c.Token = token
	return c
}

// Get sends a GET request.
func (c Client) Get(path string) Response {
	c.tb.Helper()
	return c.Send(http.MethodGet, path, nil, nil)
}

// Post sends body as JSON.
func (c Client) Post(path string, body any) Response {
	c.tb.Helper()
	encoded, err := json.Marshal(body)
	require.NoError(c.tb, err)
	return c.Send(http.MethodPost, path, http.Header{"Content-Type": {"application/json"}}, encoded)
}

// Send sends any request. header and body may be nil.
func (c Client) Send(method, path string, header http.Header, body []byte) Response {
	c.tb.Helper()
	response, err := c.trySend(method, path, header, body)
	require.NoError(c.tb, err)
	return response
}

// PostAsync sends body as JSON in the background. The returned function waits for the response, and
// returns an error if the connection failed.
func (c Client) PostAsync(path string, body any) (wait func() (Response, error)) {
	c.tb.Helper()
	encoded, err := json.Marshal(body)
	require.NoError(c.tb, err)
	var response Response
	var group errgroup.Group
	group.Go(func() (err error) {
		response, err = c.trySend(http.MethodPost, path, nil, encoded)
		return err
	})
	return func() (Response, error) {
		err := group.Wait()
		return response, err
	}
}

func (c Client) trySend(method, path string, header http.Header, body []byte) (Response, error) {
	request, err := http.NewRequestWithContext(c.tb.Context(), method, c.BaseURL+path, bytes.NewReader(body))
	if err != nil {
		return Response{}, err
	}
	if header != nil {
		request.Header = header.Clone()
	}
	if c.Token != "" {
		request.Header.Set("Authorization", "Bearer "+c.Token)
	}
	httpResponse, err := c.httpClient.Do(request)
	if err != nil {
		return Response{}, err
	}
	defer httpResponse.Body.Close()
	responseBody, err := io.ReadAll(httpResponse.Body)
	if err != nil {
		return Response{}, err
	}

	response := Response{Status: httpResponse.StatusCode, Header: httpResponse.Header, Body: responseBody, tb: c.tb}
	return response, validateResponse(request, response)
}

// Decode requires status 200 and returns the JSON body.
func Decode[T any](response Response) T {
	response.tb.Helper()
	require.Equal(response.tb, http.StatusOK, response.Status, "body: %s", response.Body)
	var body T
	require.NoError(response.tb, json.Unmarshal(response.Body, &body))
	return body
}

// RequireError requires an error response with the given status and code, and returns its body.
func (r Response) RequireError(status int, code apitypes.ErrorCode) apitypes.ErrorBody {
	r.tb.Helper()
	require.Equal(r.tb, status, r.Status, "body: %s", r.Body)
	var body apitypes.ErrorBody
	require.NoError(r.tb, json.Unmarshal(r.Body, &body))
	require.Equal(r.tb, code, body.Code)
	return body
}
