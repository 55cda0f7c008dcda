package webclient_test

import (
	"bytes"
	"compress/gzip"
	"io"
	"net/http"
	"net/http/httptest"
	"os"
	"strings"
	"testing"
	"testing/fstest"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"korak/server/api"
	"korak/server/internal/app"
	"korak/server/internal/webclient"
	"korak/server/test/apitest"
)

const (
	indexPage  = "<!doctype html><title>Korak</title>"
	scriptPath = "/assets/index-B2x9kQ.js"
)

var script = strings.Repeat("console.log('Korak');\n", 100)

func newVisitor(t *testing.T) *apitest.Client {
	t.Helper()
	directory := t.TempDir()
	require.NoError(t, os.CopyFS(directory, fstest.MapFS{
		"index.html":   {Data: []byte(indexPage)},
		"robots.txt":   {Data: []byte("User-agent: *")},
		scriptPath[1:]: {Data: []byte(script)},
	}))
	return apitest.NewServer(t, func(config *app.Config, _ *app.Dependencies) { config.WebDirectory = directory }).NewGuest()
}

func fetchPath(visitor *apitest.Client, path string, headers map[string]string) *apitest.Response {
	request := httptest.NewRequest(http.MethodGet, path, nil)
	for name, value := range headers {
		request.Header.Set(name, value)
	}
	return visitor.SendRequest(request)
}

func TestClientRoutesReturnIndexPage(t *testing.T) {
	t.Parallel()
	visitor := newVisitor(t)
	for _, path := range []string{"/", "/index.html", "/events/42?from=chat", "/organizer/", "/apiary", "/../korak.db"} {
		response := fetchPath(visitor, path, nil)

		assert.Equal(t, http.StatusOK, response.Status, path)
		assert.Equal(t, indexPage, string(response.Body), path)
	}
}

func TestFileHasItsContentAndType(t *testing.T) {
	t.Parallel()
	response := fetchPath(newVisitor(t), scriptPath, nil).RequireSuccess()

	assert.Equal(t, script, string(response.Body))
	assert.Contains(t, response.Header.Get("Content-Type"), "javascript")
}

func TestOnlyHashedAssetsAreImmutable(t *testing.T) {
	t.Parallel()
	visitor := newVisitor(t)
	for path, expected := range map[string]string{
		scriptPath:           "public, max-age=31536000, immutable",
		"/robots.txt":        "no-cache",
		"/events/42":         "no-cache",
		"/assets/missing.js": "no-store",
	} {
		assert.Equal(t, expected, fetchPath(visitor, path, nil).Header.Get("Cache-Control"), path)
	}
}

func TestMissingAssetIsNotFound(t *testing.T) {
	t.Parallel()
	assert.Equal(t, http.StatusNotFound, fetchPath(newVisitor(t), "/assets/missing.js", nil).Status)
}

func TestUnknownAPIPathIsJSONError(t *testing.T) {
	t.Parallel()
	fetchPath(newVisitor(t), "/api/v2/events", nil).RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestPostToClientRouteIsNotFound(t *testing.T) {
	t.Parallel()
	request := httptest.NewRequest(http.MethodPost, "/events/42", nil)

	newVisitor(t).SendRequest(request).RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestHeadRequestHasNoBody(t *testing.T) {
	t.Parallel()
	response := newVisitor(t).SendRequest(httptest.NewRequest(http.MethodHead, "/events/42", nil))

	assert.Empty(t, response.RequireSuccess().Body)
}

func TestCompressedResponseDecodesToFile(t *testing.T) {
	t.Parallel()
	response := fetchPath(newVisitor(t), scriptPath, map[string]string{"Accept-Encoding": "gzip"})

	reader, err := gzip.NewReader(bytes.NewReader(response.Body))
	require.NoError(t, err)
	content, err := io.ReadAll(reader)
	require.NoError(t, err)
	assert.Equal(t, script, string(content))
}

func TestEncodingVariesByAcceptEncoding(t *testing.T) {
	t.Parallel()
	visitor := newVisitor(t)
	for acceptEncoding, expected := range map[string]string{
		"gzip, deflate, br, zstd": "gzip",
		"br;q=1.0, GZIP;q=0.5":    "gzip",
		"gzip;q=0":                "",
		"identity":                "",
	} {
		response := fetchPath(visitor, scriptPath, map[string]string{"Accept-Encoding": acceptEncoding})

		assert.Equal(t, expected, response.Header.Get("Content-Encoding"), acceptEncoding)
		assert.Equal(t, "Accept-Encoding", response.Header.Get("Vary"), acceptEncoding)
	}
}

func TestMatchingETagIsNotModified(t *testing.T) {
	t.Parallel()
	visitor := newVisitor(t)
	etag := fetchPath(visitor, "/", nil).Header.Get("ETag")

	assert.Equal(t, http.StatusNotModified, fetchPath(visitor, "/", map[string]string{"If-None-Match": etag}).Status)
}

func TestETagOfOtherContentReturnsFile(t *testing.T) {
	t.Parallel()
	visitor := newVisitor(t)
	etag := fetchPath(visitor, "/robots.txt", nil).Header.Get("ETag")

	assert.Equal(t, http.StatusOK, fetchPath(visitor, "/", map[string]string{"If-None-Match": etag}).Status)
}

func TestDirectoryWithoutIndexPageIsRefused(t *testing.T) {
	t.Parallel()
	_, err := webclient.NewHandler(t.TempDir())

	assert.ErrorContains(t, err, "index.html is missing")
}
