package linkpreview_test

import (
	"encoding/json"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"korak/server/internal/moderation"
	"korak/server/test/apitest"
)

func TestMarkupInUserTextStaysText(t *testing.T) {
	t.Parallel()
	const text = `"></title></script><b>Rock 'n' roll &amp; <!--`
	server := newServer(t)

	page := fetchPage(server, server.PublishEvent(apitest.WithTitle(text), apitest.WithVenue(text), withDescription(text)).Path())

	assert.NotContains(t, string(page.Body), "<b>")
	assert.Equal(t, text, page.getMetaContent("og:title"))
	var structuredData struct{ Name string }
	require.NoError(t, json.Unmarshal([]byte(page.getStructuredData()), &structuredData))
	assert.Equal(t, text, structuredData.Name)
}

func TestVariantsOfEventLinkShareCanonicalURL(t *testing.T) {
	t.Parallel()
	server := newServer(t)
	event := server.PublishEvent()
	for _, suffix := range []string{"", "/", "/register", "?fbclid=42"} {
		assert.Equal(t, apitest.PublicURL+event.Path(), fetchPage(server, event.Path()+suffix).getCanonicalURL(), suffix)
	}
}

func TestOtherPagesHaveDefaultPreview(t *testing.T) {
	t.Parallel()
	page := fetchPage(newServer(t), "/search")

	assert.Equal(t, "Korak", page.getMetaContent("og:title"))
	assert.Equal(t, apitest.PublicURL+"/previews/miscellaneous.png", page.getMetaContent("og:image"))
}

func TestPageDoesNotRepeatTokenOfItsURL(t *testing.T) {
	t.Parallel()
	page := fetchPage(newServer(t), "/unsubscribe?token=s3cret")

	assert.NotContains(t, string(page.RequireSuccess().Body), "s3cret")
}

func TestMissingContentIsNotFoundPageThatStartsClient(t *testing.T) {
	t.Parallel()
	server := newServer(t)
	for _, path := range []string{"/events/missing", "/schools/", "/teachers/%00%ff"} {
		page := fetchPage(server, path)

		assert.Equal(t, http.StatusNotFound, page.Status, path)
		assert.Contains(t, string(page.Body), clientScript, path)
	}
}

func TestDraftAndHiddenContentEqualMissingContent(t *testing.T) {
	t.Parallel()
	server := newServer(t)
	hiddenEvent := server.PublishEvent()
	_, err := moderation.HideProfile(t.Context(), server.DB, *hiddenEvent.SchoolID)
	require.NoError(t, err)
	expected := fetchPage(server, "/events/missing")

	for _, path := range []string{server.CreateDraft().Path(), hiddenEvent.Path(), "/schools/" + *hiddenEvent.SchoolID} {
		page := fetchPage(server, path)

		assert.Equal(t, expected.Status, page.Status, path)
		assert.Equal(t, expected.Header, page.Header, path)
		assert.Equal(t, string(expected.Body), string(page.Body), path)
	}
}

func TestPreviewIsNotCountedAsView(t *testing.T) {
	t.Parallel()
	server := newServer(t)
	fetchPage(server, server.PublishEvent().Path()).RequireSuccess()

	server.RunJobs()

	assert.Zero(t, server.CountRows("event_views"))
}

func TestDatabaseFailureIsUnavailablePageThatStartsClient(t *testing.T) {
	t.Parallel()
	server := newServer(t)
	server.ExecSQL(`DROP TABLE event_teachers`)

	page := fetchPage(server, "/events/42")

	assert.Equal(t, http.StatusServiceUnavailable, page.Status)
	assert.Contains(t, string(page.Body), clientScript)
}
