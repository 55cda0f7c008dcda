package calendar_test

import (
	"bytes"
	"fmt"
	"net/http"
	"net/url"
	"strings"
	"testing"

	ics "github.com/arran4/golang-ical"
	"github.com/stretchr/testify/require"

	"korak/server/api"
	"korak/server/test/apitest"
	"korak/server/test/icstest"
)

var buildEvent = icstest.BuildEvent

// exportedEntry holds the values of a VEVENT by property name.
type exportedEntry map[string]string

func fetchEntries(server *apitest.Server, path string) []exportedEntry {
	server.T.Helper()
	calendar, err := ics.ParseCalendar(bytes.NewReader(server.NewGuest().Get(path).RequireSuccess().Body))
	require.NoError(server.T, err)
	var entries []exportedEntry
	for _, component := range calendar.Events() {
		entry := exportedEntry{}
		for _, property := range component.Properties {
			entry[property.IANAToken] = property.Value
		}
		entries = append(entries, entry)
	}
	return entries
}

func fetchOnlyEntry(server *apitest.Server, path string) exportedEntry {
	server.T.Helper()
	entries := fetchEntries(server, path)
	require.Len(server.T, entries, 1)
	return entries[0]
}

func createFeedPath(user *apitest.Client) string {
	subscription := apitest.DecodeBody[api.CalendarSubscription](user.Put("/me/calendar-subscription", nil))
	return strings.TrimPrefix(*subscription.URL, api.BasePath)
}

// importer is the admin of a school, with the parameters that import salsa classes in Ljubljana.
type importer struct {
	*apitest.Client
	query url.Values
}

func newImporter(t testing.TB) importer {
	client := apitest.NewServer(t).NewUser()
	return importer{Client: client, query: url.Values{
		"schoolId": {client.CreateSchool().ID}, "style": {"salsa"}, "type": {"class"},
		"city": {"Ljubljana"}, "lat": {"46.05"}, "lng": {"14.5"}, "timeZone": {"Europe/Ljubljana"},
	}}
}

func newPreviewer(t testing.TB) importer {
	previewer := newImporter(t)
	previewer.query.Set("dryRun", "true")
	return previewer
}

func (i importer) sendFile(file string) *apitest.Response {
	return i.SendBytes(http.MethodPost, "/calendar-imports?"+i.query.Encode(), "text/calendar", []byte(file))
}

func (i importer) importEvents(events ...string) api.CalendarImport {
	i.Server.T.Helper()
	return apitest.DecodeBody[api.CalendarImport](i.sendFile(icstest.BuildFile(events...)))
}

func (i importer) importDraft(events ...string) *apitest.Event {
	i.Server.T.Helper()
	result := i.importEvents(events...)
	require.Len(i.Server.T, result.Items, 1)
	return i.OpenEvent(*result.Items[0].EventID)
}

func buildEvents(count int, lines ...string) []string {
	events := make([]string, count)
	for index := range events {
		events[index] = buildEvent(append([]string{fmt.Sprint("UID:event-", index)}, lines...)...)
	}
	return events
}
