// Package apperror defines the coded errors that clients receive.
package apperror

import (
	"errors"
	"fmt"
	"net/http"
	"time"

	"sijil/server/internal/apitypes"
)

// Error is a failure whose code and message are safe to send to the client.
type Error struct {
	Code    apitypes.ErrorCode
	Message string
	// RetryAfter becomes the Retry-After header when it is positive.
	RetryAfter time.Duration
	// ServerTime accompanies CLOCK_SKEW.
	ServerTime *apitypes.Timestamp
	// Cause is logged and never sent.
	Cause error
}

// New returns an Error with a formatted message.
func New(code apitypes.ErrorCode, format string, args ...any) *Error {
	return &Error{Code: code, Message: fmt.Sprintf(format, args...)}
}

// Wrap returns an Error that keeps cause for the request log.
func Wrap(cause error, code apitypes.ErrorCode, message string) *Error {
	return &Error{Code: code, Message: message, Cause: cause}
}

// Invalid returns a VALIDATION_FAILED error with a formatted message.
func Invalid(format string, args ...any) *Error {
	return New(apitypes.ErrorCodeValidationFailed, format, args...)
}

func (e *Error) Error() string {
	if e.Cause != nil {
		return fmt.Sprintf("%s: %s: %v", e.Code, e.Message, e.Cause)
	}
	return fmt.Sprintf("%s: %s", e.Code, e.Message)
}

func (e *Error) Unwrap() error {
	return e.Cause
}

// HasCode reports whether err wraps an Error with the given code.
func HasCode(err error, code apitypes.ErrorCode) bool {
	coded, ok := errors.AsType[*Error](err)
	return ok && coded.Code == code
}

// HTTPStatus returns the response status for the error's code.
func (e *Error) HTTPStatus() int {
	switch e.Code {
	case apitypes.ErrorCodeValidationFailed, apitypes.ErrorCodeResetTokenInvalid, apitypes.ErrorCodeReceiptInvalid:
		return http.StatusBadRequest
	case apitypes.ErrorCodeUnauthorized, apitypes.ErrorCodeAccountDeleted, apitypes.ErrorCodeInvalidCredentials,
		apitypes.ErrorCodeGoogleTokenInvalid:
		return http.StatusUnauthorized
	case apitypes.ErrorCodeQuotaExceeded:
		return http.StatusForbidden
	case apitypes.ErrorCodeNotFound:
		return http.StatusNotFound
	case apitypes.ErrorCodeEmailTaken, apitypes.ErrorCodePasswordRequired, apitypes.ErrorCodeClockSkew,
		apitypes.ErrorCodeReceiptOwnedByOtherAccount, apitypes.ErrorCodePurchasePending:
		return http.StatusConflict
	case apitypes.ErrorCodeCursorExpired:
		return http.StatusGone
	case apitypes.ErrorCodePayloadTooLarge:
		return http.StatusRequestEntityTooLarge
	case apitypes.ErrorCodeUnsupportedMediaType:
		return http.StatusUnsupportedMediaType
	case apitypes.ErrorCodeRateLimited:
		return http.StatusTooManyRequests
	case apitypes.ErrorCodeServiceUnavailable, apitypes.ErrorCodeStoreUnavailable:
		return http.StatusServiceUnavailable
	case apitypes.ErrorCodeInternal:
	}
	return http.StatusInternalServerError
}
