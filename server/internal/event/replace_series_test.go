package event_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"korak/server/api"
	"korak/server/test/apitest"
)

func TestCopyCanBecomeASeries(t *testing.T) {
	t.Parallel()
	draft := copyEvent(apitest.NewServer(t).PublishEvent(withClosingTime("2027-02-02T17:00")))

	draft.Update(apitest.WithTimes("2027-09-07T19:00", "2027-09-07T20:30"), apitest.WithWeeklyOccurrences(3))

	assert.Equal(t, []string{"Sep 7 17:00", "Sep 14 17:00", "Sep 21 17:00"}, mapOccurrences(draft, formatClosingTime))
}

func TestChangedRecurrenceReplacesTheDrafts(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	draft := server.CreateDraft(apitest.WithWeeklyOccurrences(4))

	draft.Update(apitest.WithRecurrence(api.RecurrenceRuleBiweekly, "2027-02-28"))

	assert.Equal(t, []string{"Feb 2", "Feb 16"}, mapOccurrences(draft, formatDate))
	assert.Equal(t, 2, server.CountRows("events"))
	assert.Equal(t, 1, server.CountRows("series"))
}

func TestChangedRecurrenceKeepsEarlierDrafts(t *testing.T) {
	t.Parallel()
	draft := apitest.NewServer(t).CreateDraft(apitest.WithWeeklyOccurrences(4))

	draft.ListOccurrences()[2].Update(apitest.WithRecurrence(api.RecurrenceRuleBiweekly, "2027-03-31"))

	assert.Equal(t, []string{"Feb 2", "Feb 9"}, mapOccurrences(draft, formatDate))
}

func TestUnchangedRecurrenceKeepsTheDrafts(t *testing.T) {
	t.Parallel()
	draft := apitest.NewServer(t).CreateDraft(apitest.WithRecurrence(api.RecurrenceRuleMonthly, "2027-06-30", "2027-04-06"))
	expectedIDs := mapOccurrences(draft, getID)

	draft.UpdateFollowing(apitest.WithTitle("Renamed"))

	assert.Equal(t, expectedIDs, mapOccurrences(draft, getID))
}

func TestMovedDraftSeriesStillEndsByUntil(t *testing.T) {
	t.Parallel()
	draft := apitest.NewServer(t).CreateDraft(apitest.WithRecurrence(api.RecurrenceRuleWeekly, "2027-02-16"))

	draft.UpdateFollowing(apitest.WithTimes("2027-02-04T19:00", "2027-02-04T20:30"))

	assert.Equal(t, []string{"Feb 4", "Feb 11"}, mapOccurrences(draft, formatDate))
}

func TestRemovingTheRecurrenceLeavesASingleDraft(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	draft := server.CreateDraft(apitest.WithWeeklyOccurrences(3)).ListOccurrences()[1]
	update := draft.BuildUpdate()
	update.RemoveRecurrence = true

	single := apitest.DecodeBody[api.EventDetail](draft.Organizer.Put(draft.Path(), update))

	assert.Nil(t, single.SeriesID)
	assert.Equal(t, 1, server.CountRows("events"))
}

func TestPublishedEventCannotChangeItsRecurrence(t *testing.T) {
	t.Parallel()
	event := apitest.NewServer(t).PublishEvent(apitest.WithWeeklyOccurrences(2))

	response := event.SendUpdate(api.SeriesScopeFollowing, apitest.WithWeeklyOccurrences(3))

	response.RequireError(http.StatusConflict, api.ErrorCodeInvalidStatus)
}
