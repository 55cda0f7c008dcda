package validation_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"korak/server/api"
	"korak/server/internal/apperror"
	"korak/server/internal/validation"
)

func TestCheckTextCountsCodePointsAfterTrimming(t *testing.T) {
	t.Parallel()
	var validator validation.Validator

	assert.Equal(t, "čš💃", validator.CheckText("title", "\ufeff čš💃\u00a0\n", 3, 3))
	assert.NoError(t, validator.Err())
}

func TestCheckTextRemovesControlCharactersExceptWhiteSpace(t *testing.T) {
	t.Parallel()
	var validator validation.Validator

	assert.Equal(t, "Salsa\n\tBachata", validator.CheckText("description", "\x00 Sal\x02sa\n\tBachata", 0, 100))
}

func TestInvisibleTextIsEmpty(t *testing.T) {
	t.Parallel()
	var validator validation.Validator

	assert.Empty(t, validator.CheckText("title", "\u200b \u200e", 3, 120))
	assert.ErrorContains(t, validator.Err(), "title is required")
}

func TestErrHoldsFirstErrorOfEachField(t *testing.T) {
	t.Parallel()
	var validator validation.Validator
	validator.CheckText("venue", " ", 1, 200)
	validator.CheckText("city", "Ljubljana", 1, 8)
	validator.CheckText("title", "ab", 3, 120)
	validator.AddError("title", api.FieldErrorCodeInvalid, "is invalid")

	var appError *apperror.Error
	require.ErrorAs(t, validator.Err(), &appError)
	assert.Equal(t, map[string]api.FieldError{
		"venue": {Code: api.FieldErrorCodeRequired},
		"city":  {Code: api.FieldErrorCodeTooLong, Limit: new(8)},
		"title": {Code: api.FieldErrorCodeTooShort, Limit: new(3)},
	}, *appError.Body.Fields)
}
