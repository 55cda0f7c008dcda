// Package validation checks and normalizes the request fields that the OpenAPI schema cannot.
package validation

import (
	"fmt"
	"strings"

	"korak/server/api"
	"korak/server/internal/apperror"
)

// Validator collects the first error of each field. Its zero value is ready to use.
type Validator struct {
	fields   map[string]api.FieldError
	messages []string
}

// AddError records an error. The message continues the field's name: "must be after startAt".
func (v *Validator) AddError(field string, code api.FieldErrorCode, format string, args ...any) {
	v.recordError(field, api.FieldError{Code: code}, fmt.Sprintf(format, args...))
}

// AddLimitError is AddError for a value on the wrong side of limit.
func (v *Validator) AddLimitError(field string, code api.FieldErrorCode, limit int, format string, args ...any) {
	v.recordError(field, api.FieldError{Code: code, Limit: &limit}, fmt.Sprintf(format, args...))
}

func (v *Validator) recordError(field string, fieldError api.FieldError, message string) {
	if _, hasError := v.fields[field]; hasError {
		return
	}
	if v.fields == nil {
		v.fields = map[string]api.FieldError{}
	}
	v.fields[field] = fieldError
	v.messages = append(v.messages, field+" "+message)
}

// Err returns a 400 that lists every recorded error, or nil.
func (v *Validator) Err() error {
	if len(v.fields) == 0 {
		return nil
	}
	err := apperror.BadRequest(api.ErrorCodeValidationFailed, "%s", strings.Join(v.messages, "; "))
	err.Body.Fields = &v.fields
	return err
}

// NewFieldError returns a 400 for a single field.
func NewFieldError(field string, code api.FieldErrorCode, format string, args ...any) error {
	var validator Validator
	validator.AddError(field, code, format, args...)
	return validator.Err()
}
