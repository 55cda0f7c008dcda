package statistics_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"korak/server/api"
	"korak/server/test/apitest"
)

func exportStatistics(client *apitest.Client, query string) string {
	return string(client.Get("/statistics.csv?" + query).RequireSuccess().Body)
}

func TestExportHasFiguresOfDateRange(t *testing.T) {
	t.Parallel()
	event := apitest.NewServer(t).PublishEvent(apitest.WithCapacity(4))
	recordActivity(event, "2027-01-11T12:00:00Z", "2027-01-12T12:00:00Z")

	assert.Equal(t,
		"\uFEFFEvent,Start,Status,Views,Follows,Registrations,Waitlist,Capacity,Fill rate (%)\r\n"+
			"Evening class,2027-02-02 19:00,Published,1,1,1,0,4,50\r\n",
		exportStatistics(event.Organizer, "startDate=2027-01-12"))
}

func TestExportUsesOrganizersLanguage(t *testing.T) {
	t.Parallel()
	organizer := apitest.NewServer(t).PublishEvent().Cancel().Organizer

	organizer.Patch("/me", map[string]any{"language": api.LanguageSl}).RequireSuccess()

	assert.Equal(t,
		"\uFEFFDogodek;Začetek;Stanje;Ogledi;Spremljanja;Rezervacije;Čakalni seznam;Število mest;Zasedenost (%)\r\n"+
			"Evening class;2027-02-02 19:00;Odpovedano;0;0;0;0;;\r\n",
		exportStatistics(organizer, ""))
}

func TestExportIsNotPaged(t *testing.T) {
	t.Parallel()
	event := apitest.NewServer(t).PublishEvent(apitest.WithWeeklyOccurrences(25))

	assert.Equal(t, 25, strings.Count(exportStatistics(event.Organizer, ""), event.Title))
}

func TestExportIsNamedAfterDateRange(t *testing.T) {
	t.Parallel()

	response := apitest.NewServer(t).NewUser().Get("/statistics.csv?startDate=2027-01-01&endDate=2027-01-31")

	assert.Equal(t, "attachment; filename=korak-statistics-2027-01-01-2027-01-31.csv", response.Header.Get("Content-Disposition"))
}
