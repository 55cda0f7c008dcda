package calendar_test

import (
	"net/http"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"korak/server/api"
	"korak/server/internal/localtime"
	"korak/server/test/apitest"
	"korak/server/test/icstest"
)

func TestPreviewStoresNothing(t *testing.T) {
	previewer := newPreviewer(t)

	preview := previewer.importEvents(buildEvent())

	assert.Len(t, preview.Items, 1)
	assert.Zero(t, previewer.Server.CountRows("events"))
}

func TestPreviewShowsVenueTime(t *testing.T) {
	preview := newPreviewer(t).importEvents(buildEvent("DTSTART:20270202T180000Z"))

	assert.Equal(t, "2027-02-02T19:00", localtime.FormatWallClock(preview.Items[0].Occurrences[0].StartAt))
}

func TestImportingSeriesTwiceCreatesItOnce(t *testing.T) {
	importer := newImporter(t)
	events := []string{buildEvent("RRULE:FREQ=WEEKLY;COUNT=4"), buildEvent("RECURRENCE-ID:20270209T190000", "DTSTART:20270209T200000")}
	draft := importer.importDraft(events...)

	repeated := importer.importEvents(events...)

	assert.Equal(t, []api.SkippedEntry{{Title: "Salsa basics", Reason: api.ImportSkipReasonAlreadyImported}}, repeated.SkippedEntries)
	assert.Equal(t, 4, importer.Server.CountRows("events"))
	assert.Equal(t, "2027-02-09T20:00", localtime.FormatWallClock(draft.ListOccurrences()[1].StartAt))
}

func TestParallelImportsCreateNoDuplicates(t *testing.T) {
	importer := newImporter(t)
	var requests sync.WaitGroup

	for range 8 {
		requests.Go(func() {
			assert.Equal(t, http.StatusOK, importer.sendFile(icstest.BuildFile(buildEvents(20)...)).Status)
		})
	}
	requests.Wait()

	assert.Equal(t, 20, importer.Server.CountRows("events"))
}

func TestRepeatedEntryInOneFileIsImportedOnce(t *testing.T) {
	assert.Len(t, newImporter(t).importEvents(buildEvent(), buildEvent()).Items, 1)
}

func TestImportOfExtendedSeriesAddsOnlyNewDates(t *testing.T) {
	importer := newImporter(t)
	importer.importEvents(buildEvent("RRULE:FREQ=WEEKLY;COUNT=2"))

	importer.importEvents(buildEvent("RRULE:FREQ=WEEKLY;COUNT=5"))

	assert.Equal(t, 5, importer.Server.CountRows("events"))
}

func TestDeletedDraftCanBeImportedAgain(t *testing.T) {
	importer := newImporter(t)
	importer.Delete(importer.importDraft(buildEvent()).Path()).RequireSuccess()

	assert.Len(t, importer.importEvents(buildEvent()).Items, 1)
}

func TestEveryOccurrenceKeepsTheWholeDescription(t *testing.T) {
	draft := newImporter(t).importDraft(buildEvent("RRULE:FREQ=WEEKLY;UNTIL=20270216", "DESCRIPTION:Age <12 free"))

	occurrences := draft.ListOccurrences()

	require.Len(t, occurrences, 3)
	for _, occurrence := range occurrences {
		assert.Equal(t, "Age <12 free", occurrence.Description)
	}
}

func TestPublishingImportNotifiesFollowerOnce(t *testing.T) {
	importer := newImporter(t)
	follower := importer.Server.NewUser()
	follower.FollowProfile(importer.query.Get("schoolId"))
	items := importer.importEvents(buildEvents(2, "RRULE:FREQ=WEEKLY;COUNT=3")...).Items

	response := importer.Post("/publications", api.PublicationInput{EventIds: []string{*items[0].EventID, *items[1].EventID}})

	assert.Equal(t, 6, apitest.DecodeBody[api.PublicationResult](response).EventCount)
	assert.Len(t, follower.ListNotifications(), 1)
}

func TestExportedFeedCanBeImported(t *testing.T) {
	importer := newImporter(t)
	event := importer.Server.PublishEvent(apitest.WithTitle("Salsa, son; čača"))
	feed := importer.Get("/schools/" + *event.SchoolID + "/calendar.ics").RequireSuccess().Body

	item := apitest.DecodeBody[api.CalendarImport](importer.sendFile(string(feed))).Items[0]

	assert.Equal(t, []string{event.Title, event.Venue}, []string{item.Title, item.Venue})
	assert.Equal(t, []api.ImportOccurrence{{StartAt: event.StartAt, EndAt: event.EndAt}}, item.Occurrences)
}

// FuzzImportCalendar checks that no entry fails the file, in the preview or while its drafts are created.
func FuzzImportCalendar(f *testing.F) {
	f.Add("RRULE:FREQ=MONTHLY;INTERVAL=2;BYDAY=-1SA;COUNT=4\r\nEXDATE;VALUE=DATE:20270227", "DESCRIPTION:<p>Salsa &amp; <a href=\"x\">son</a></p>")
	f.Add("DTSTART;TZID=Europe/London:20270328T013000\r\nDURATION:P1DT2H\r\nRDATE:20271031T013000/PT1H", "LOCATION:Studio\\, Trg 1\r\nURL:a.example")
	f.Add("RRULE:FREQ=WEEKLY;UNTIL=20270301T000000Z\r\nDTEND:20270202T020000Z", "RECURRENCE-ID:20270209T190000\r\nSUMMARY:Moved")
	importer := newImporter(f)

	f.Fuzz(func(t *testing.T, firstLines, secondLines string) {
		importer.Server.T = t
		importer.Server.ExecSQL(`DELETE FROM events`)

		response := importer.sendFile(icstest.BuildFile(buildEvent(firstLines), buildEvent(secondLines)))

		if response.Status != http.StatusOK {
			response.RequireError(http.StatusBadRequest, api.ErrorCodeInvalidCalendar)
		}
	})
}
