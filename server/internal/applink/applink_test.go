package applink_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"korak/server/internal/app"
	"korak/server/internal/applink"
	"korak/server/test/apitest"
)

const (
	applePath   = "/.well-known/apple-app-site-association"
	androidPath = "/.well-known/assetlinks.json"
)

func fetchFile(t *testing.T, appLinks applink.Config, path string) *apitest.Response {
	withWebClient := apitest.WithWebClient(t, map[string]string{"index.html": "<title>Korak</title>"})
	server := apitest.NewServer(t, withWebClient, func(config *app.Config, _ *app.Dependencies) { config.AppLinks = appLinks })
	return server.NewGuest().GetFromOrigin(path, nil)
}

func TestAppleFileClaimsPublicLinks(t *testing.T) {
	t.Parallel()
	response := fetchFile(t, applink.Config{AppleTeamID: "ABCDE12345"}, applePath)

	assert.Contains(t, response.Header.Get("Content-Type"), "application/json")
	assert.JSONEq(t, `{"applinks": {"details": [{
		"appIDs": ["ABCDE12345.app.korak"],
		"components": [{"/": "/events/*"}, {"/": "/schools/*"}, {"/": "/teachers/*"}]
	}]}}`, string(response.Body))
}

func TestAndroidFileListsFingerprints(t *testing.T) {
	t.Parallel()
	response := fetchFile(t, applink.Config{AndroidFingerprints: []string{"AA:01", "BB:02"}}, androidPath)

	assert.JSONEq(t, `[{
		"relation": ["delegate_permission/common.handle_all_urls"],
		"target": {"namespace": "android_app", "package_name": "app.korak", "sha256_cert_fingerprints": ["AA:01", "BB:02"]}
	}]`, string(response.Body))
}

func TestFileWithoutSettingIsNotFound(t *testing.T) {
	t.Parallel()
	for _, path := range []string{applePath, androidPath} {
		assert.Equal(t, http.StatusNotFound, fetchFile(t, applink.Config{}, path).Status, path)
	}
}
