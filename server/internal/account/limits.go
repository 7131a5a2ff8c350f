package account

import (
	"context"
	"time"

	"sijil/server/internal/ratelimit"
)

// Action is a group of requests that shares one limit for each client address.
type Action string

// The actions that need no session.
const (
	ActionSignIn      Action = "sign-in"
	ActionRegister    Action = "register"
	ActionRequestMail Action = "request-mail"
	ActionRedeemToken Action = "redeem-token"
)

const addressLimitPeriod = 10 * time.Minute

// These limits apply to an email whether or not it has an account, so a 429 reveals nothing.
var (
	passwordLimit     = ratelimit.Limit{Name: "email:password", Count: 10, Period: 15 * time.Minute}
	registrationLimit = ratelimit.Limit{Name: "email:register", Count: 5, Period: time.Hour}
)

func getMailLimit(purpose Purpose) ratelimit.Limit {
	return ratelimit.Limit{Name: "email:" + string(purpose), Count: 3, Period: 30 * time.Minute}
}

// CheckAddressLimit counts one request of clientIP and returns RATE_LIMITED when there are too many.
func (s *Service) CheckAddressLimit(ctx context.Context, action Action, clientIP string) error {
	limit := ratelimit.Limit{
		Name:   "address:" + string(action),
		Count:  s.deps.Config.AttemptsPerAddress,
		Period: addressLimitPeriod,
	}
	return s.deps.Limiter.EnforceLimit(ctx, limit, ratelimit.NormalizeAddress(clientIP))
}
