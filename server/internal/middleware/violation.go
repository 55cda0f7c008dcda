package middleware

import (
	"cmp"
	"errors"
	"net/http"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"

	"korak/server/api"
	"korak/server/internal/validation"
)

// describeViolation converts the validator's error for a query parameter, or for the body when
// parameterName is empty. That error's own text holds the whole schema and request, so it is dropped.
func describeViolation(parameterName string, err error) error {
	if sizeError, isTooLarge := errors.AsType[*http.MaxBytesError](err); isTooLarge {
		return sizeError
	}
	violation := findInnermostViolation(err)
	if violation == nil {
		return validation.NewFieldError(cmp.Or(parameterName, "body"), api.FieldErrorCodeInvalid, "is missing or malformed")
	}

	field := cmp.Or(parameterName, strings.Join(violation.JSONPointer(), "."), "body")
	schema := violation.Schema
	var validator validation.Validator
	switch violation.SchemaField {
	case "nullable":
		validator.AddError(field, api.FieldErrorCodeRequired, "must not be null")
	case "required", "minItems", "minLength":
		validator.AddError(field, api.FieldErrorCodeRequired, "is required")
	case "minimum":
		validator.AddLimitError(field, api.FieldErrorCodeTooSmall, int(*schema.Min), "is %v; the minimum is %v", violation.Value, *schema.Min)
	case "maximum":
		validator.AddLimitError(field, api.FieldErrorCodeTooLarge, int(*schema.Max), "is %v; the limit is %v", violation.Value, *schema.Max)
	case "maxItems":
		validator.AddLimitError(field, api.FieldErrorCodeTooMany, int(*schema.MaxItems), "exceeds the limit of %d items", *schema.MaxItems)
	case "enum", "pattern":
		validator.AddError(field, api.FieldErrorCodeInvalid, "%.80q is invalid: %s", violation.Value, violation.Reason)
	default:
		validator.AddError(field, api.FieldErrorCodeInvalid, "is invalid: %s", violation.Reason)
	}
	return validator.Err()
}

// findInnermostViolation unwraps the errors that allOf adds around the actual violation.
func findInnermostViolation(err error) *openapi3.SchemaError {
	violation, isViolation := errors.AsType[*openapi3.SchemaError](err)
	if !isViolation {
		return nil
	}
	return cmp.Or(findInnermostViolation(violation.Origin), violation)
}
