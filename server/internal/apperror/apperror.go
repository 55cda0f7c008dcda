// Package apperror defines the one error type that reaches API clients.
// Any other error is logged and answered with a generic 500.
package apperror

import (
	"fmt"
	"net/http"

	"korak/server/api"
)

// Error is an HTTP status and the body to send with it.
type Error struct {
	Status int
	Body   api.ErrorBody
	// Cause is logged and never sent.
	Cause error
}

func (e *Error) Error() string {
	if e.Cause != nil {
		return fmt.Sprintf("%s: %s: %v", e.Body.Code, e.Body.Message, e.Cause)
	}
	return fmt.Sprintf("%s: %s", e.Body.Code, e.Body.Message)
}

func (e *Error) Unwrap() error { return e.Cause }

// WithDetails adds the values that the app interpolates into its translation.
func (e *Error) WithDetails(details api.ErrorDetails) *Error {
	e.Body.Details = &details
	return e
}

// New returns an Error with a formatted message.
func New(status int, code api.ErrorCode, format string, args ...any) *Error {
	return &Error{Status: status, Body: api.ErrorBody{Code: code, Message: fmt.Sprintf(format, args...)}}
}

// BadRequest returns a 400. For errors in single fields, use package validation.
func BadRequest(code api.ErrorCode, format string, args ...any) *Error {
	return New(http.StatusBadRequest, code, format, args...)
}

// Unauthenticated returns a 401.
func Unauthenticated(format string, args ...any) *Error {
	return New(http.StatusUnauthorized, api.ErrorCodeUnauthenticated, format, args...)
}

// Forbidden returns a 403.
func Forbidden(format string, args ...any) *Error {
	return New(http.StatusForbidden, api.ErrorCodeForbidden, format, args...)
}

// NotFound returns a 404 for a resource such as "event".
func NotFound(resource, id string) *Error {
	return New(http.StatusNotFound, api.ErrorCodeNotFound, "%s %q does not exist", resource, id)
}

// Conflict returns a 409.
func Conflict(code api.ErrorCode, format string, args ...any) *Error {
	return New(http.StatusConflict, code, format, args...)
}

// PayloadTooLarge returns a 413 that names the limit.
func PayloadTooLarge(limitBytes int64) *Error {
	limitMegabytes := int(limitBytes >> 20)
	return New(http.StatusRequestEntityTooLarge, api.ErrorCodePayloadTooLarge, "request body exceeds the limit of %d MB", limitMegabytes).
		WithDetails(api.ErrorDetails{Limit: &limitMegabytes})
}

// Unavailable returns a 503 for a failing dependency such as "SMTP server".
func Unavailable(dependency string, cause error) *Error {
	err := New(http.StatusServiceUnavailable, api.ErrorCodeServiceUnavailable, "%s is unavailable; retry later", dependency)
	err.Cause = cause
	return err
}
