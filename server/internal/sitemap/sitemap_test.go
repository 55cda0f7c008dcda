package sitemap_test

import (
	"encoding/xml"
	"fmt"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"korak/server/internal/moderation"
	"korak/server/test/apitest"
)

const origin = apitest.PublicURL

type document struct {
	SitemapURLs       []string `xml:"sitemap>loc"`
	PageURLs          []string `xml:"url>loc"`
	ModificationTimes []string `xml:"url>lastmod"`
}

func fetchDocument(server *apitest.Server, url string) document {
	var fetched document
	require.NoError(server.T, xml.Unmarshal(server.NewGuest().GetFromOrigin(url, nil).RequireSuccess().Body, &fetched))
	return fetched
}

// crawlSitemaps returns the page URLs of each sitemap that the index lists.
func crawlSitemaps(server *apitest.Server) [][]string {
	var pageURLs [][]string
	for _, sitemapURL := range fetchDocument(server, "/sitemap.xml").SitemapURLs {
		pageURLs = append(pageURLs, fetchDocument(server, sitemapURL).PageURLs)
	}
	return pageURLs
}

// insertEvents publishes one event and copies its row until there are eventCount.
func insertEvents(server *apitest.Server, eventCount int) {
	const columns = `status, title, type, level, styles, start_at, end_at, time_zone, venue, city, lat, lng, created_at, updated_at,
		is_listed, first_local_date, last_local_date, style_mask, grid_cell, unit_x, unit_y, unit_z, search_text`
	server.PublishEvent()
	server.ExecSQL(`
		WITH RECURSIVE copies (copy_number) AS (SELECT 2 UNION ALL SELECT copy_number + 1 FROM copies WHERE copy_number < ?)
		INSERT INTO events (id, `+columns+`) SELECT format('%036d', copy_number), `+columns+` FROM copies, events`, eventCount)
}

func TestRobotsRulesNameSitemap(t *testing.T) {
	t.Parallel()
	response := apitest.NewServer(t).NewGuest().GetFromOrigin("/robots.txt", nil)

	assert.Contains(t, string(response.Body), "\nSitemap: "+origin+"/sitemap.xml\n")
}

func TestSitemapsListPublicPages(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	event := server.PublishEvent()
	teacher := server.NewUser().CreateTeacher()

	assert.Equal(t, [][]string{
		{origin + "/"},
		{origin + event.Path()},
		{origin + "/schools/" + *event.SchoolID, origin + "/teachers/" + teacher.ID},
	}, crawlSitemaps(server))
}

func TestSitemapsOmitDraftsAndHiddenContent(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	draft := server.CreateDraft()
	_, err := moderation.HideProfile(t.Context(), server.DB, *server.PublishEvent().SchoolID)
	require.NoError(t, err)

	assert.Equal(t, [][]string{{origin + "/"}, {origin + "/schools/" + *draft.SchoolID}}, crawlSitemaps(server))
}

func TestEntryHasTimeOfLastUpdate(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.PublishEvent()

	assert.Equal(t, []string{"2027-01-11T09:00:00Z"}, fetchDocument(server, "/sitemap-events.xml?page=0").ModificationTimes)
}

func TestSitemapHoldsOneRangeOfTenThousandEvents(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	var urls []string
	for _, number := range []int{9_999, 10_000, 19_999, 60_000} {
		event := server.CreateDraft()
		server.ExecSQL(`UPDATE events SET number = ? WHERE id = ?`, number, event.ID)
		urls = append(urls, origin+event.Publish().Path())
	}

	assert.Equal(t, [][]string{{urls[0]}, {urls[1], urls[2]}, {urls[3]}}, crawlSitemaps(server)[1:4])
}

func TestUnknownPageIsNotFound(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.PublishEvent()
	for _, page := range []string{"", "1", "-1", "first", "99999999999999999999"} {
		assert.Equal(t, http.StatusNotFound, server.NewGuest().GetFromOrigin("/sitemap-events.xml?page="+page, nil).Status, page)
	}
}

func BenchmarkSitemap(b *testing.B) {
	for _, eventCount := range []int{100, 100_000} {
		server := apitest.NewServer(b)
		insertEvents(server, eventCount)
		for _, path := range []string{"/sitemap.xml", "/sitemap-events.xml?page=0"} {
			b.Run(fmt.Sprint(eventCount, path), func(b *testing.B) {
				for b.Loop() {
					server.NewGuest().GetFromOrigin(path, nil).RequireSuccess()
				}
			})
		}
	}
}
