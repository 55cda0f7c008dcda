package account_test

import (
	"context"
	"errors"
	"fmt"
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"korak/server/api"
	"korak/server/internal/app"
	"korak/server/internal/mail"
	"korak/server/test/apitest"
)

func requestCodeFromIP(server *apitest.Server, address, forwardedIP string) *apitest.Response {
	request := httptest.NewRequest(http.MethodPost, api.BasePath+"/auth/codes", strings.NewReader(`{"email":"`+address+`"}`))
	request.RemoteAddr = "127.0.0.1:50000"
	request.Header.Set("Content-Type", "application/json")
	request.Header.Set("X-Forwarded-For", forwardedIP)
	return server.NewGuest().SendRequest(request)
}

func trustLoopbackProxy(config *app.Config, _ *app.Dependencies) {
	config.TrustedProxies = []string{"127.0.0.1"}
}

func TestCodeMailUsesRequestedLanguage(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	server.NewGuest().Post("/auth/codes", api.SignInCodeInput{Email: email, Language: new(api.LanguageSl)})

	assert.Contains(t, server.Mailer.ListMessages(email)[0].Subject, "je tvoja koda")
}

func TestNewCodeReplacesPreviousCode(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	previousCode := server.RequestCode(email)

	server.RequestCode(email)

	server.SubmitCode(email, previousCode).RequireError(http.StatusBadRequest, api.ErrorCodeInvalidCode)
}

func TestCodeLimits(t *testing.T) {
	t.Parallel()
	testCases := map[string]struct {
		limit                   int
		interval                time.Duration
		variesAddress, variesIP bool
	}{
		"hourly per address and IP": {limit: 5},
		"daily per address and IP":  {limit: 10, interval: time.Hour},
		"daily per address":         {limit: 40, variesIP: true},
		"hourly per IP":             {limit: 600, variesAddress: true},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			server := apitest.NewServer(t, trustLoopbackProxy)
			requestCode := func(index int) *apitest.Response {
				address, clientIP := email, "198.51.100.200"
				if testCase.variesAddress {
					address = fmt.Sprintf("dancer%d@example.org", index)
				}
				if testCase.variesIP {
					clientIP = fmt.Sprintf("198.51.100.%d", index)
				}
				server.Clock.AdvanceTime(testCase.interval)
				return requestCodeFromIP(server, address, clientIP)
			}
			for index := range testCase.limit {
				requestCode(index).RequireSuccess()
			}

			body := requestCode(testCase.limit).RequireError(http.StatusTooManyRequests, api.ErrorCodeRateLimited)

			assert.Equal(t, testCase.limit, *body.Details.Limit)
		})
	}
}

func TestForwardedIPFromUntrustedPeerIsIgnored(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	for index := range 5 {
		requestCodeFromIP(server, email, fmt.Sprintf("198.51.100.%d", index)).RequireSuccess()
	}

	requestCodeFromIP(server, email, "198.51.100.99").RequireError(http.StatusTooManyRequests, api.ErrorCodeRateLimited)
}

func TestRetriesDuringSMTPOutageDoNotCountAgainstLimits(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.Mailer.SetFailure(errors.New("connection refused"))
	for range 6 {
		server.NewGuest().Post("/auth/codes", api.SignInCodeInput{Email: email}).
			RequireError(http.StatusServiceUnavailable, api.ErrorCodeServiceUnavailable)
	}

	server.Mailer.SetFailure(nil)

	server.SubmitCode(email, server.RequestCode(email)).RequireSuccess()
}

// callbackMailer calls itself to send a message.
type callbackMailer func(mail.Message) error

func (send callbackMailer) Send(_ context.Context, message mail.Message) error { return send(message) }

// abandonCodeRequest disconnects while the mail is being sent, and returns the code in that mail.
func abandonCodeRequest(t *testing.T, sendError error) (server *apitest.Server, code string) {
	ctx, disconnect := context.WithCancel(t.Context())
	defer disconnect()
	server = apitest.NewServer(t, func(_ *app.Config, dependencies *app.Dependencies) {
		dependencies.Mailer = callbackMailer(func(message mail.Message) error {
			disconnect()
			code = apitest.FindCode(message)
			return sendError
		})
	})
	request := httptest.NewRequestWithContext(ctx, http.MethodPost, api.BasePath+"/auth/codes", strings.NewReader(`{"email":"`+email+`"}`))
	request.Header.Set("Content-Type", "application/json")
	server.App.ServeHTTP(httptest.NewRecorder(), request)
	return server, code
}

func TestCodeOfAbandonedRequestWorks(t *testing.T) {
	t.Parallel()
	server, code := abandonCodeRequest(t, nil)

	server.SubmitCode(email, code).RequireSuccess()
}

func TestAbandonedRequestWithoutMailDoesNotCountAgainstLimits(t *testing.T) {
	t.Parallel()
	server, _ := abandonCodeRequest(t, context.Canceled)

	assert.Zero(t, server.CountRows("rate_limit_entries"))
}

func TestAddressRejectedBySMTPServerIsFieldError(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.Mailer.SetFailure(mail.ErrRecipientRejected)

	server.NewGuest().Post("/auth/codes", api.SignInCodeInput{Email: email}).RequireFieldError("email", api.FieldErrorCodeInvalid)
}

func TestJobsDeleteAddressOfUnusedCode(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.RequestCode(email)
	server.Clock.AdvanceTime(24 * time.Hour)

	server.RunJobs()

	assert.Zero(t, server.CountRows("sign_in_codes"))
	assert.Zero(t, server.CountRows("rate_limit_entries"))
}
