package linkpreview_test

import (
	"html"
	"regexp"
	"testing"

	"github.com/stretchr/testify/require"

	"korak/server/api"
	"korak/server/test/apitest"
)

const clientScript = `<script type="module" src="/assets/index.js"></script>`

func newServer(t testing.TB) *apitest.Server {
	return apitest.NewServer(t, apitest.WithWebClient(t, map[string]string{"index.html": "<title>Korak</title>" + clientScript}))
}

func withDescription(description string) apitest.EventOption {
	return func(input *api.EventInput) { input.Description = &description }
}

type page struct {
	*apitest.Response
	t testing.TB
}

func fetchPage(server *apitest.Server, path string) page {
	return page{Response: server.NewGuest().GetFromOrigin(path, nil), t: server.T}
}

func (p page) findCapture(pattern string) string {
	p.t.Helper()
	match := regexp.MustCompile(pattern).FindSubmatch(p.Body)
	require.NotNil(p.t, match, "%s does not match %s", pattern, p.Body)
	return string(match[1])
}

func (p page) getMetaContent(name string) string {
	return html.UnescapeString(p.findCapture(`<meta \w+="` + name + `" content="([^"]*)"`))
}

func (p page) getCanonicalURL() string {
	return p.findCapture(`<link rel="canonical" href="([^"]*)"`)
}

func (p page) getStructuredData() string {
	return p.findCapture(`<script type="application/ld\+json">(.*?)</script>`)
}
