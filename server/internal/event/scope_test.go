package event_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"korak/server/api"
	"korak/server/test/apitest"
)

func TestScopeThisLeavesOtherOccurrences(t *testing.T) {
	t.Parallel()
	event := apitest.NewServer(t).PublishEvent(apitest.WithVenue("Old"), apitest.WithWeeklyOccurrences(2))

	event.Update(apitest.WithVenue("New"))

	assert.Equal(t, []string{"New", "Old"}, mapOccurrences(event, getVenue))
}

func TestMovingFollowingLeavesEarlierAndCancelledOccurrences(t *testing.T) {
	t.Parallel()
	event := apitest.NewServer(t).PublishEvent(apitest.WithWeeklyOccurrences(6))
	occurrences := event.ListOccurrences()
	occurrences[3].Cancel()

	occurrences[2].UpdateFollowing(apitest.WithTimes("2027-02-16T20:00", "2027-02-16T21:30"))

	expected := []string{"Feb 2 19:00", "Feb 9 19:00", "Feb 16 20:00", "Feb 23 19:00", "Mar 2 20:00", "Mar 9 20:00"}
	assert.Equal(t, expected, mapOccurrences(event, formatStart))
	assert.Equal(t, api.EventStatusCancelled, occurrences[3].FetchAs(event.Organizer).Status)
}

func TestMovingFollowingKeepsIDsAndRegistrations(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	event := server.PublishEvent(apitest.WithWeeklyOccurrences(3))
	expectedIDs := mapOccurrences(event, getID)
	attendee := server.NewUser().RegisterForEvent(expectedIDs[2])

	event.UpdateFollowing(apitest.WithTimes("2027-02-03T20:00", "2027-02-03T21:30"))

	assert.Equal(t, expectedIDs, mapOccurrences(event, getID))
	assert.Equal(t, api.RegistrationStatusConfirmed, attendee.FetchStatus())
}

func TestMovingFollowingAppliesADayOffsetAndTheWallClockTime(t *testing.T) {
	t.Parallel()
	event := apitest.NewServer(t).PublishEvent(apitest.WithTimes("2027-03-16T19:00", "2027-03-16T20:00"), apitest.WithWeeklyOccurrences(3))
	event.ListOccurrences()[1].Update(apitest.WithTimes("2027-03-25T17:00", "2027-03-25T18:00"))

	event.UpdateFollowing(apitest.WithTimes("2027-03-17T20:00", "2027-03-17T21:00"))

	assert.Equal(t, []string{"Mar 17 20:00", "Mar 26 20:00", "Mar 31 20:00"}, mapOccurrences(event, formatStart))
}

func TestFollowingAppliesOnlyChangedFields(t *testing.T) {
	t.Parallel()
	event := apitest.NewServer(t).PublishEvent(apitest.WithWeeklyOccurrences(2))
	second := event.ListOccurrences()[1].Update(apitest.WithVenue("Park"), apitest.WithTimes("2027-02-10T17:00", "2027-02-10T18:00"))
	expected := second.BuildUpdate(apitest.WithTitle("Renamed")).EventInput

	event.UpdateFollowing(apitest.WithTitle("Renamed"))

	assert.Equal(t, expected, event.ListOccurrences()[1].BuildUpdate().EventInput)
}

func TestFollowingAppliesANewClosingTimeAsAnOffset(t *testing.T) {
	t.Parallel()
	event := apitest.NewServer(t).PublishEvent(apitest.WithWeeklyOccurrences(2))

	event.UpdateFollowing(withClosingTime("2027-02-01T12:00"))

	assert.Equal(t, []string{"Feb 1 12:00", "Feb 8 12:00"}, mapOccurrences(event, formatClosingTime))
}

func TestFollowingLeavesPastOccurrences(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	event := server.PublishEvent(apitest.WithVenue("Old"), apitest.WithWeeklyOccurrences(3))
	server.Clock.SetTime(event.ListOccurrences()[1].EndAt)

	event.UpdateFollowing(apitest.WithVenue("New"))

	assert.Equal(t, []string{"Old", "Old", "New"}, mapOccurrences(event, getVenue))
}

func TestRetriedMoveFromAPastOccurrenceIsAConflict(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	event := server.PublishEvent(apitest.WithWeeklyOccurrences(2))
	server.Clock.SetTime(event.EndAt)
	moveByOneDay := apitest.WithTimes("2027-02-03T19:00", "2027-02-03T20:30")
	event.SendUpdate(api.SeriesScopeFollowing, moveByOneDay).RequireSuccess()

	response := event.SendUpdate(api.SeriesScopeFollowing, moveByOneDay)

	response.RequireError(http.StatusConflict, api.ErrorCodeVersionConflict)
}

func TestFollowingNeedsPermissionOnEveryOccurrence(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	substitute := server.NewUser()
	event := server.PublishEvent(apitest.WithWeeklyOccurrences(2)).Update(apitest.WithTeachers(substitute.CreateTeacher().ID))

	update := substitute.OpenEvent(event.ID).SendUpdate(api.SeriesScopeFollowing, apitest.WithVenue("New"))
	cancellation := substitute.Post(event.Path()+"/cancel?scope=following", nil)

	update.RequireError(http.StatusForbidden, api.ErrorCodeForbidden)
	cancellation.RequireError(http.StatusForbidden, api.ErrorCodeForbidden)
}
