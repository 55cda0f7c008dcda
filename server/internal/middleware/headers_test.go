package middleware_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"korak/server/internal/app"
	"korak/server/test/apitest"
)

func TestEveryResponseHasSecurityHeaders(t *testing.T) {
	t.Parallel()
	guest := apitest.NewServer(t, apitest.WithWebClient(t, map[string]string{"index.html": "<title>Korak</title>"})).NewGuest()
	for _, path := range []string{"/unsubscribe?token=42", "/events/missing", "/api/v1/styles", "/api/v1/me", "/robots.txt"} {
		header := guest.GetFromOrigin(path, nil).Header

		assert.Contains(t, header.Get("Content-Security-Policy"), "default-src 'self'", path)
		assert.Equal(t, "no-referrer", header.Get("Referrer-Policy"), path)
		assert.Equal(t, "nosniff", header.Get("X-Content-Type-Options"), path)
		assert.Equal(t, "max-age=31536000", header.Get("Strict-Transport-Security"), path)
	}
}

func TestHTTPOriginHasNoStrictTransportSecurity(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t, func(config *app.Config, _ *app.Dependencies) { config.PublicURL = "http://localhost:8080" })

	assert.Empty(t, server.NewGuest().Get("/styles").Header.Get("Strict-Transport-Security"))
}
