package statistics_test

import (
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"

	"korak/server/api"
	"korak/server/test/apitest"
)

func TestUnrelatedUserSeesNoFiguresOfProfile(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	event := server.PublishEvent()
	recordGuestViews(event, 1)

	statistics := fetchStatistics(server.NewUser(), "profileId="+*event.SchoolID)

	assert.Equal(t, api.Statistics{Items: []api.EventStatistics{}, DailyViews: []api.DailyViews{}}, statistics)
}

func TestListedTeacherSeesOnlyOwnEventsOfSchool(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	teacher := server.NewUser()
	event := server.PublishEvent(apitest.WithTeachers(teacher.CreateTeacher().ID))
	event.Organizer.PublishEvent(apitest.WithSchool(*event.SchoolID))

	assert.Equal(t, []string{event.ID}, listEventIDs(teacher, ""))
}

func TestDraftIsNotListed(t *testing.T) {
	t.Parallel()

	assert.Empty(t, listEventIDs(apitest.NewServer(t).CreateDraft().Organizer, ""))
}

func TestCancelledAndPastEventsAreListed(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	past := server.PublishEvent()
	cancelled := past.Organizer.PublishEvent().Cancel()

	server.Clock.SetTime(past.EndAt)

	assert.ElementsMatch(t, []string{past.ID, cancelled.ID}, listEventIDs(past.Organizer, ""))
}

func TestEventsAreSortedByViewsThenStart(t *testing.T) {
	t.Parallel()
	events := apitest.NewServer(t).PublishEvent(apitest.WithWeeklyOccurrences(3)).ListOccurrences()

	recordGuestViews(events[2], 1)

	assert.Equal(t, []string{events[2].ID, events[0].ID, events[1].ID}, listEventIDs(events[0].Organizer, ""))
}

func TestPagesHoldEachEventOnce(t *testing.T) {
	t.Parallel()
	event := apitest.NewServer(t).PublishEvent(apitest.WithWeeklyOccurrences(21))
	var expectedIDs []string
	for _, occurrence := range event.ListOccurrences() {
		expectedIDs = append(expectedIDs, occurrence.ID)
	}

	organizer := event.Organizer
	eventIDs := slices.Concat(listEventIDs(organizer, ""), listEventIDs(organizer, "page=2"), listEventIDs(organizer, "page=3"))

	assert.Equal(t, expectedIDs, eventIDs)
}

func TestOnlyLastPageHasNoMore(t *testing.T) {
	t.Parallel()
	organizer := apitest.NewServer(t).PublishEvent(apitest.WithWeeklyOccurrences(40)).Organizer

	assert.True(t, fetchStatistics(organizer, "").HasMore)
	assert.False(t, fetchStatistics(organizer, "page=2").HasMore)
}

func TestTotalCoversOtherPages(t *testing.T) {
	t.Parallel()
	event := apitest.NewServer(t).PublishEvent(apitest.WithWeeklyOccurrences(21))
	recordGuestViews(event, 1)

	assert.Equal(t, 1, fetchStatistics(event.Organizer, "page=2").Total.ViewCount)
}
