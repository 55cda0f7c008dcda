package account_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"korak/server/api"
	"korak/server/test/apitest"
)

const email = "ana.novak@example.org"

func TestFirstSignInCreatesAccountWithoutDisplayName(t *testing.T) {
	t.Parallel()
	user := apitest.NewServer(t).SignIn(email).User

	assert.Equal(t, email, user.Email)
	assert.Empty(t, user.DisplayName)
}

func TestSignInIgnoresCaseAndSpacesInAddress(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	expectedID := server.SignIn(email).User.ID

	response := server.SubmitCode(" Ana.Novak@Example.org ", server.RequestCode("ANA.NOVAK@example.org"))

	assert.Equal(t, expectedID, apitest.DecodeBody[api.Session](response).User.ID)
}

func TestCodeMayContainSpaces(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	code := server.RequestCode(email)

	server.SubmitCode(email, code[:3]+" "+code[3:]+"\n").RequireSuccess()
}

func TestCodeIsSingleUse(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	code := server.RequestCode(email)
	server.SubmitCode(email, code).RequireSuccess()

	server.SubmitCode(email, code).RequireError(http.StatusBadRequest, api.ErrorCodeCodeExpired)
}

func TestCodeWorksJustUnderTenMinutes(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	code := server.RequestCode(email)

	server.Clock.AdvanceTime(10*time.Minute - time.Second)

	server.SubmitCode(email, code).RequireSuccess()
}

func TestCodeExpiresAfterTenMinutes(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	code := server.RequestCode(email)

	server.Clock.AdvanceTime(10 * time.Minute)

	server.SubmitCode(email, code).RequireError(http.StatusBadRequest, api.ErrorCodeCodeExpired)
}

func TestWrongCodeReportsRemainingAttempts(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.RequestCode(email)

	body := server.SubmitCode(email, "wrong").RequireError(http.StatusBadRequest, api.ErrorCodeInvalidCode)

	assert.Equal(t, 4, *body.Details.RemainingAttempts)
}

func TestCodeWorksOnTheFifthAttempt(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	code := server.RequestCode(email)
	for range 4 {
		server.SubmitCode(email, "wrong")
	}

	server.SubmitCode(email, code).RequireSuccess()
}

func TestCodeIsRefusedAfterFiveWrongAttempts(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	code := server.RequestCode(email)
	for range 5 {
		server.SubmitCode(email, "wrong").RequireError(http.StatusBadRequest, api.ErrorCodeInvalidCode)
	}

	server.SubmitCode(email, code).RequireError(http.StatusBadRequest, api.ErrorCodeCodeExpired)
}

func TestSignOutRevokesOnlyTheCurrentSession(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	phone, browser := server.SignIn(email), server.SignIn(email)

	phone.Delete("/auth/sessions/current").RequireSuccess()

	assert.Equal(t, http.StatusUnauthorized, phone.Get("/me").Status)
	assert.Equal(t, http.StatusOK, browser.Get("/me").Status)
}

func TestSessionExpiresAfter180Days(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	user := server.NewUser()
	server.Clock.AdvanceTime(180*24*time.Hour - time.Minute)
	user.Get("/me").RequireSuccess()

	server.Clock.AdvanceTime(time.Minute)

	user.Get("/me").RequireError(http.StatusUnauthorized, api.ErrorCodeUnauthenticated)
}

func TestJobDeletesOnlyExpiredSessions(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.NewUser()
	server.Clock.AdvanceTime(181 * 24 * time.Hour)
	server.NewUser()

	server.RunJobs()

	assert.Equal(t, 1, server.CountRows("sessions"))
}
