package calendar_test

import (
	"net/http"
	"strings"
	"testing"
	"unicode/utf8"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"korak/server/api"
	"korak/server/internal/moderation"
	"korak/server/test/apitest"
)

func publishEventWithLongText(server *apitest.Server) *apitest.Event {
	return server.PublishEvent(apitest.WithVenue("Dvorana 2; vhod B, Celje"), apitest.WithLocation("Celje", 46.23, 15.26),
		func(input *api.EventInput) { input.Description = new(strings.Repeat("č", 100) + "\r\nEND:VEVENT") })
}

func TestExportFoldsLinesBetweenCharacters(t *testing.T) {
	server := apitest.NewServer(t)
	event := publishEventWithLongText(server)

	file := string(server.NewGuest().Get(event.Path() + "/calendar.ics").RequireSuccess().Body)

	require.True(t, strings.HasSuffix(file, "END:VCALENDAR\r\n"))
	for line := range strings.SplitSeq(file, "\r\n") {
		assert.LessOrEqual(t, len(line), 75)
		assert.True(t, utf8.ValidString(line) && !strings.ContainsAny(line, "\r\n"), "line %q", line)
	}
}

func TestExportedTextParsesBack(t *testing.T) {
	server := apitest.NewServer(t)

	entry := fetchOnlyEntry(server, publishEventWithLongText(server).Path()+"/calendar.ics")

	assert.Equal(t, "Dvorana 2; vhod B, Celje", entry["LOCATION"])
	assert.Equal(t, strings.Repeat("č", 100)+"\nEND:VEVENT", entry["DESCRIPTION"])
}

func TestExportLinksToEvent(t *testing.T) {
	server := apitest.NewServer(t)
	event := server.PublishEvent()

	assert.Equal(t, apitest.PublicURL+event.Path(), fetchOnlyEntry(server, event.Path()+"/calendar.ics")["URL"])
}

func TestMoveAndCancellationUpdateTheSameEntry(t *testing.T) {
	server := apitest.NewServer(t)
	event := server.PublishEvent()
	path := event.Path() + "/calendar.ics"

	original := fetchOnlyEntry(server, path)
	event.Update(apitest.WithTimes("2027-02-03T20:00", "2027-02-03T21:00"))
	moved := fetchOnlyEntry(server, path)
	event.Cancel()
	cancelled := fetchOnlyEntry(server, path)

	assert.Equal(t, []string{event.ID, event.ID, event.ID}, []string{original["UID"], moved["UID"], cancelled["UID"]})
	assert.IsIncreasing(t, []string{original["SEQUENCE"], moved["SEQUENCE"], cancelled["SEQUENCE"]})
	assert.Equal(t, "20270203T190000Z", moved["DTSTART"])
	assert.Equal(t, "CANCELLED", cancelled["STATUS"])
}

func TestEventBetweenMidnightsIsExportedAsAllDay(t *testing.T) {
	server := apitest.NewServer(t)
	event := server.PublishEvent(apitest.WithTimes("2027-02-05T00:00", "2027-02-08T00:00"))

	entry := fetchOnlyEntry(server, event.Path()+"/calendar.ics")

	assert.Equal(t, []string{"20270205", "20270208"}, []string{entry["DTSTART"], entry["DTEND"]})
}

func TestDraftIsNotExported(t *testing.T) {
	server := apitest.NewServer(t)
	draft := server.CreateDraft()

	server.NewGuest().Get(draft.Path()+"/calendar.ics").RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
	assert.Empty(t, fetchEntries(server, "/schools/"+*draft.SchoolID+"/calendar.ics"))
}

func TestHiddenEventIsNotExported(t *testing.T) {
	server := apitest.NewServer(t)
	event := server.PublishEvent()
	feedPath := createFeedPath(server.RegisterAttendee(event).Client)

	_, err := moderation.HideEvent(t.Context(), server.DB, event.ID)

	require.NoError(t, err)
	server.NewGuest().Get(event.Path()+"/calendar.ics").RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
	assert.Empty(t, fetchEntries(server, "/schools/"+*event.SchoolID+"/calendar.ics"))
	assert.Empty(t, fetchEntries(server, feedPath))
}

func TestHiddenProfileHasNoFeed(t *testing.T) {
	server := apitest.NewServer(t)
	school := server.NewUser().CreateSchool()

	_, err := moderation.HideProfile(t.Context(), server.DB, school.ID)

	require.NoError(t, err)
	server.NewGuest().Get("/schools/"+school.ID+"/calendar.ics").RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestSchoolFeedListsEachOfItsOccurrences(t *testing.T) {
	server := apitest.NewServer(t)
	series := server.PublishEvent(apitest.WithWeeklyOccurrences(3))
	server.PublishEvent()

	assert.Len(t, fetchEntries(server, "/schools/"+*series.SchoolID+"/calendar.ics"), 3)
}

func TestTeacherFeedListsEventsOfOtherHosts(t *testing.T) {
	server := apitest.NewServer(t)
	teacher := server.NewUser().CreateTeacher()
	event := server.PublishEvent(apitest.WithTeachers(teacher.ID))

	assert.Equal(t, event.ID, fetchOnlyEntry(server, "/teachers/"+teacher.ID+"/calendar.ics")["UID"])
}

func TestFeedKeepsEventsForNinetyDays(t *testing.T) {
	server := apitest.NewServer(t)
	series := server.PublishEvent(apitest.WithWeeklyOccurrences(2))

	server.Clock.SetTime(series.EndAt.UTC().AddDate(0, 0, 90))

	assert.Equal(t, "20270209T180000Z", fetchOnlyEntry(server, "/schools/"+*series.SchoolID+"/calendar.ics")["DTSTART"])
}

func TestFeedWithoutEventsHasNameAndComponent(t *testing.T) {
	server := apitest.NewServer(t)

	file := string(server.NewGuest().Get("/schools/" + server.NewUser().CreateSchool().ID + "/calendar.ics").RequireSuccess().Body)

	assert.Subset(t, strings.Split(file, "\r\n"), []string{"X-WR-CALNAME:Studio Ritem", "REFRESH-INTERVAL;VALUE=DURATION:PT1H", "BEGIN:VTIMEZONE"})
}
