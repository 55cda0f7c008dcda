package middleware_test

import (
	"compress/gzip"
	"io"
	"net/http"
	"net/http/httptest"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"korak/server/test/apitest"
)

func TestLargeJSONIsCompressed(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	request := httptest.NewRequest(http.MethodGet, "/api/v1/styles", nil)
	request.Header.Set("Accept-Encoding", "gzip, deflate, br, zstd")
	recorder := httptest.NewRecorder()

	server.App.ServeHTTP(recorder, request)

	reader, err := gzip.NewReader(recorder.Body)
	require.NoError(t, err)
	content, err := io.ReadAll(reader)
	require.NoError(t, err)
	assert.Equal(t, server.NewGuest().Get("/styles").Body, content)
}
