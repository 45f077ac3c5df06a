// Package apperror defines the errors that API callers are allowed to see.
package apperror

import (
	"errors"
	"fmt"
)

// Code identifies a kind of failure. Its values are part of the API.
type Code string

// The error codes of the API.
const (
	InvalidInput        Code = "invalid_input"
	InvalidCredentials  Code = "invalid_credentials"
	InvalidCode         Code = "invalid_code"
	Unauthenticated     Code = "unauthenticated"
	Forbidden           Code = "forbidden"
	NotFound            Code = "not_found"
	ListingNotBookable  Code = "listing_not_bookable"
	MinimumNotice       Code = "minimum_notice"
	OutsideHours        Code = "outside_hours"
	SlotBlocked         Code = "slot_blocked"
	SlotFull            Code = "slot_full"
	InvalidStatus       Code = "invalid_status"
	IdempotencyConflict Code = "idempotency_conflict"
	TokenUsed           Code = "token_used"
	TokenVoided         Code = "token_voided"
	TokenExpired        Code = "token_expired"
	BodyTooLarge        Code = "body_too_large"
	RateLimited         Code = "rate_limited"
	Unavailable         Code = "unavailable"
	Internal            Code = "internal"
)

// The errors of fields that several forms have.
var (
	ErrInvalidEmail = NewInvalidField("email", "Enter an email address like name@example.com.")
	ErrInvalidPhone = NewInvalidField("phone", "Enter a phone number with its area code.")
)

// Error is a failure whose Message and Fields are written for the app's users.
type Error struct {
	Code    Code
	Message string
	// Fields maps the API name of each invalid field to its message.
	Fields map[string]string
}

func (e *Error) Error() string {
	return fmt.Sprintf("%s: %s", e.Code, e.Message)
}

// New returns an Error with code and message.
func New(code Code, message string) error {
	return &Error{Code: code, Message: message}
}

// NewInvalidField returns an InvalidInput error for one field.
func NewInvalidField(field, message string) error {
	return &Error{Code: InvalidInput, Message: message, Fields: map[string]string{field: message}}
}

// NewNotFound returns the error for a record that does not exist or that the caller may not see.
func NewNotFound(recordName string) error {
	return New(NotFound, fmt.Sprintf("We couldn't find this %s.", recordName))
}

// HasCode reports whether err wraps an Error with code.
func HasCode(err error, code Code) bool {
	appError, ok := errors.AsType[*Error](err)
	return ok && appError.Code == code
}
