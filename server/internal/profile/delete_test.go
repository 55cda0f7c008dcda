package profile_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"korak/server/api"
	"korak/server/test/apitest"
)

func deleteHostSchool(event *apitest.Event) {
	event.Organizer.Delete("/schools/" + *event.SchoolID).RequireSuccess()
}

func TestDeletedSchoolIsNotFound(t *testing.T) {
	t.Parallel()
	team := apitest.NewServer(t).CreateTeam()

	team.Admin.Delete("/schools/" + team.ID).RequireSuccess()

	team.Admin.Get("/schools/"+team.ID).RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestDeletingASchoolCancelsOnlyItsUnfinishedEvents(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	occurrences := server.PublishEvent(apitest.WithWeeklyOccurrences(2)).ListOccurrences()
	server.Clock.SetTime(occurrences[0].EndAt)

	deleteHostSchool(occurrences[0])

	assert.Equal(t, api.EventStatusPublished, occurrences[0].FetchAs(server.NewGuest()).Status)
	assert.Equal(t, api.EventStatusCancelled, occurrences[1].FetchAs(server.NewGuest()).Status)
}

func TestDeletingASchoolNotifiesAttendees(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	event := server.PublishEvent()
	attendee := server.RegisterAttendee(event)

	deleteHostSchool(event)

	attendee.RequireNotification(api.NotificationKindEventCancelled)
	assert.Equal(t, api.RegistrationStatusCancelledByOrganizer, attendee.FetchStatus())
}

func TestDeletingASchoolDeletesItsDraftsAndTheirSeries(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	draft := server.CreateDraft(apitest.WithWeeklyOccurrences(3))

	deleteHostSchool(draft)

	assert.Zero(t, server.CountRows("events"))
	assert.Zero(t, server.CountRows("series"))
}

func TestDeletingATeacherCancelsTheEventsThatItHosts(t *testing.T) {
	t.Parallel()
	owner := apitest.NewServer(t).NewUser()
	teacher := owner.CreateTeacher()
	event := owner.PublishEvent(apitest.WithTeachers(teacher.ID))

	owner.Delete("/teachers/" + teacher.ID).RequireSuccess()

	assert.Equal(t, api.EventStatusCancelled, event.FetchAs(owner).Status)
}

func TestEventOfAnotherHostStaysListedWithoutTheDeletedTeachersName(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	owner := server.NewUser()
	teacher := owner.CreateTeacher(apitest.WithName("Nika Zupan"))
	event := server.PublishEvent(apitest.WithTeachers(teacher.ID))

	owner.Delete("/teachers/" + teacher.ID).RequireSuccess()

	assert.Equal(t, []string{event.ID}, owner.SearchEventIDs("q=ritem"))
	assert.Empty(t, owner.SearchEventIDs("q=zupan"))
}
