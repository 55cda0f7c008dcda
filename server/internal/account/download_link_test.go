package account_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"korak/server/api"
	"korak/server/test/apitest"
)

func signDownloadPath(client *apitest.Client, path string) string {
	client.Server.T.Helper()
	link := apitest.DecodeBody[api.DownloadLink](client.Post("/download-links", api.DownloadLinkInput{Path: path}))
	return strings.TrimPrefix(link.URL, api.BasePath)
}

func TestDownloadLinkWorksWithoutTheBearerToken(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	response := server.NewGuest().Get(signDownloadPath(server.SignIn("ana@example.org"), "/me/data.json"))

	assert.Contains(t, string(response.RequireSuccess().Body), "ana@example.org")
}

func TestDownloadLinkExpiresAfterFiveMinutes(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	path := signDownloadPath(server.NewUser(), "/me/data.json")

	server.Clock.AdvanceTime(5 * time.Minute)

	server.NewGuest().Get(path).RequireError(http.StatusUnauthorized, api.ErrorCodeUnauthenticated)
}

func TestSigningOutRevokesDownloadLinks(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	user := server.NewUser()
	path := signDownloadPath(user, "/me/data.json")

	user.Delete("/auth/sessions/current").RequireSuccess()

	server.NewGuest().Get(path).RequireError(http.StatusUnauthorized, api.ErrorCodeUnauthenticated)
}

func TestDownloadLinkIsLimitedToItsPathAndQuery(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	user := server.NewUser()

	for _, path := range []string{"/events/first/registrations.csv", "/statistics.csv?profileId=first"} {
		changedPath := strings.ReplaceAll(signDownloadPath(user, path), "first", "second")

		server.NewGuest().Get(changedPath).RequireError(http.StatusUnauthorized, api.ErrorCodeUnauthenticated)
	}
}

func TestDownloadLinkIsRefusedForOtherPaths(t *testing.T) {
	t.Parallel()
	user := apitest.NewServer(t).NewUser()

	for _, path := range []string{"", "/me", "/follows", "me/data.json", "/%zz", "/events/a/b/registrations.csv"} {
		user.Post("/download-links", api.DownloadLinkInput{Path: path}).RequireFieldError("path", api.FieldErrorCodeInvalid)
	}
}
