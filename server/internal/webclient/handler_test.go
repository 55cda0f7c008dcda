package webclient_test

import (
	"bytes"
	"compress/gzip"
	"io"
	"net/http"
	"net/http/httptest"
	"os"
	"path/filepath"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"korak/server/api"
	"korak/server/internal/webclient"
	"korak/server/test/apitest"
)

const (
	indexPage  = `<!doctype html><title>Korak</title><div id="root">`
	scriptPath = "/assets/index-B2x9kQ.js"
)

var script = strings.Repeat("console.log('Korak');\n", 100)

func newVisitor(t *testing.T) *apitest.Client {
	t.Helper()
	return apitest.NewServer(t, apitest.WithWebClient(t, map[string]string{
		"index.html": indexPage, "manifest.json": "{}", scriptPath[1:]: script,
	})).NewGuest()
}

func TestClientRoutesReturnIndexPage(t *testing.T) {
	t.Parallel()
	visitor := newVisitor(t)
	for _, path := range []string{"/", "/index.html", "/search?q=salsa", "/organizer/", "/apiary", "/../korak.db"} {
		response := visitor.GetFromOrigin(path, nil)

		assert.Equal(t, http.StatusOK, response.Status, path)
		assert.Contains(t, string(response.Body), `<div id="root">`, path)
	}
}

func TestFileHasItsContentAndType(t *testing.T) {
	t.Parallel()
	response := newVisitor(t).GetFromOrigin(scriptPath, nil).RequireSuccess()

	assert.Equal(t, script, string(response.Body))
	assert.Contains(t, response.Header.Get("Content-Type"), "javascript")
}

func TestOnlyHashedAssetsAreImmutable(t *testing.T) {
	t.Parallel()
	visitor := newVisitor(t)
	for path, expected := range map[string]string{
		scriptPath:           "public, max-age=31536000, immutable",
		"/manifest.json":     "no-cache",
		"/events/42":         "no-cache",
		"/assets/missing.js": "no-store",
	} {
		assert.Equal(t, expected, visitor.GetFromOrigin(path, nil).Header.Get("Cache-Control"), path)
	}
}

func TestMissingAssetIsNotFound(t *testing.T) {
	t.Parallel()
	assert.Equal(t, http.StatusNotFound, newVisitor(t).GetFromOrigin("/assets/missing.js", nil).Status)
}

func TestUnknownAPIPathIsJSONError(t *testing.T) {
	t.Parallel()
	newVisitor(t).GetFromOrigin("/api/v2/events", nil).RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestPostToClientRouteIsNotFound(t *testing.T) {
	t.Parallel()
	request := httptest.NewRequest(http.MethodPost, "/events/42", nil)

	newVisitor(t).SendRequest(request).RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestHeadRequestHasNoBody(t *testing.T) {
	t.Parallel()
	response := newVisitor(t).SendRequest(httptest.NewRequest(http.MethodHead, scriptPath, nil))

	assert.Empty(t, response.RequireSuccess().Body)
}

func TestCompressedResponseDecodesToFile(t *testing.T) {
	t.Parallel()
	response := newVisitor(t).GetFromOrigin(scriptPath, map[string]string{"Accept-Encoding": "gzip"})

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
		response := visitor.GetFromOrigin(scriptPath, map[string]string{"Accept-Encoding": acceptEncoding})

		assert.Equal(t, expected, response.Header.Get("Content-Encoding"), acceptEncoding)
		assert.Equal(t, "Accept-Encoding", response.Header.Get("Vary"), acceptEncoding)
	}
}

func TestMatchingETagIsNotModified(t *testing.T) {
	t.Parallel()
	visitor := newVisitor(t)
	etag := visitor.GetFromOrigin(scriptPath, nil).Header.Get("ETag")

	assert.Equal(t, http.StatusNotModified, visitor.GetFromOrigin(scriptPath, map[string]string{"If-None-Match": etag}).Status)
}

func TestETagOfOtherContentReturnsFile(t *testing.T) {
	t.Parallel()
	visitor := newVisitor(t)
	etag := visitor.GetFromOrigin("/manifest.json", nil).Header.Get("ETag")

	assert.Equal(t, http.StatusOK, visitor.GetFromOrigin(scriptPath, map[string]string{"If-None-Match": etag}).Status)
}

func TestDirectoryWithoutIndexPageIsRefused(t *testing.T) {
	t.Parallel()
	_, err := webclient.NewHandler(t.TempDir(), nil)

	assert.ErrorContains(t, err, "index.html is missing")
}

func TestIndexPageWithoutTitleElementIsRefused(t *testing.T) {
	t.Parallel()
	directory := t.TempDir()
	require.NoError(t, os.WriteFile(filepath.Join(directory, "index.html"), []byte("<title>Other</title>"), 0o600))

	_, err := webclient.NewHandler(directory, nil)

	assert.ErrorContains(t, err, "index.html has no <title>Korak</title>")
}
