package apitest

import (
	"net/http"
	"net/http/httptest"
	"os"
	"testing"
	"testing/fstest"

	"github.com/stretchr/testify/require"

	"korak/server/internal/app"
)

// WithWebClient serves a web client that consists of the given files.
func WithWebClient(t testing.TB, contentsByPath map[string]string) ServerOption {
	t.Helper()
	files := fstest.MapFS{}
	for path, content := range contentsByPath {
		files[path] = &fstest.MapFile{Data: []byte(content)}
	}
	directory := t.TempDir()
	require.NoError(t, os.CopyFS(directory, files))
	return func(config *app.Config, _ *app.Dependencies) { config.WebDirectory = directory }
}

// GetFromOrigin is Get for a path that is relative to the origin, not to the API's base path.
func (c *Client) GetFromOrigin(path string, headers map[string]string) *Response {
	request := httptest.NewRequest(http.MethodGet, path, nil)
	for name, value := range headers {
		request.Header.Set(name, value)
	}
	return c.SendRequest(request)
}
