package middleware_test

import (
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"korak/server/api"
	"korak/server/test/apitest"
)

func buildJSONBody(byteCount int) string {
	return "{}" + strings.Repeat(" ", byteCount-2)
}

func TestAuthenticationPrecedesValidation(t *testing.T) {
	t.Parallel()
	response := apitest.NewServer(t).NewGuest().Patch("/me", map[string]any{"language": "de"})

	response.RequireError(http.StatusUnauthorized, api.ErrorCodeUnauthenticated)
}

func TestInvalidTokenIsRefusedWhereGuestsAreAllowed(t *testing.T) {
	t.Parallel()
	client := &apitest.Client{Server: apitest.NewServer(t), Token: "invalid"}

	client.Get("/events").RequireError(http.StatusUnauthorized, api.ErrorCodeUnauthenticated)
}

func TestBodyViolationNamesTheField(t *testing.T) {
	t.Parallel()
	response := apitest.NewServer(t).NewUser().Patch("/me", map[string]any{"language": "de"})

	response.RequireFieldError("language", api.FieldErrorCodeInvalid)
}

func TestMissingFieldIsNamed(t *testing.T) {
	t.Parallel()
	response := apitest.NewServer(t).NewGuest().Post("/auth/codes", map[string]any{})

	response.RequireFieldError("email", api.FieldErrorCodeRequired)
}

func TestNullIsNamedAsTheCause(t *testing.T) {
	t.Parallel()
	response := apitest.NewServer(t).NewGuest().Post("/auth/codes", map[string]any{"email": nil})

	assert.Equal(t, "email must not be null", response.RequireError(http.StatusBadRequest, api.ErrorCodeValidationFailed).Message)
}

func TestQueryViolationNamesTheLimit(t *testing.T) {
	t.Parallel()
	response := apitest.NewServer(t).NewGuest().Get("/events?page=501")

	assert.Equal(t, 500, *response.RequireFieldError("page", api.FieldErrorCodeTooLarge).Limit)
}

func TestEmptyQueryParameterIsAbsent(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	event := server.PublishEvent()

	assert.Equal(t, []string{event.ID}, server.NewGuest().SearchEventIDs("style=&lat=&lng=&startDate=&type=&page="))
}

func TestKeyInAnotherCaseDoesNotEscapeValidation(t *testing.T) {
	t.Parallel()
	response := apitest.NewServer(t).NewUser().Patch("/me", map[string]any{"Language": "de"})

	assert.Equal(t, api.LanguageEn, apitest.DecodeBody[api.User](response).Language)
}

func TestMalformedJSONIsRefused(t *testing.T) {
	t.Parallel()
	response := apitest.NewServer(t).NewUser().SendBytes(http.MethodPatch, "/me", "application/json", []byte("{"))

	response.RequireFieldError("body", api.FieldErrorCodeInvalid)
}

func TestJSONBodyOfOneMegabyteIsAccepted(t *testing.T) {
	t.Parallel()
	body := []byte(buildJSONBody(1 << 20))

	apitest.NewServer(t).NewUser().SendBytes(http.MethodPatch, "/me", "application/json", body).RequireSuccess()
}

func TestJSONBodyOverOneMegabyteIsRefused(t *testing.T) {
	t.Parallel()
	user := apitest.NewServer(t).NewUser()
	const byteCount, unknownLength = 1<<20 + 1, -1
	for _, contentLength := range []int64{byteCount, unknownLength} {
		request := httptest.NewRequest(http.MethodPatch, api.BasePath+"/me", strings.NewReader(buildJSONBody(byteCount)))
		request.Header.Set("Content-Type", "application/json")
		request.ContentLength = contentLength

		user.SendRequest(request).RequireError(http.StatusRequestEntityTooLarge, api.ErrorCodePayloadTooLarge)
	}
}

func TestUnknownAPIRouteAnswersJSON(t *testing.T) {
	t.Parallel()
	apitest.NewServer(t).NewGuest().Get("/unknown").RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
}
