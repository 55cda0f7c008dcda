package registration_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"korak/server/api"
	"korak/server/test/apitest"
)

func TestOrganizerSeesRegistrationWithoutEmailAddress(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	event := server.PublishEvent(withRequiredRole)
	attendee := server.RegisterAttendee(event, withNames("Žiga Čuš", "Eva"), asLeader)

	response := event.Organizer.Get(event.Path() + "/registrations")

	assert.Equal(t, []api.Registration{attendee.Registration}, apitest.DecodeBody[api.RegistrationList](response).Items)
	assert.NotContains(t, string(response.Body), attendee.User.Email)
}

func TestWaitlistPositionSkipsCancelledRegistrations(t *testing.T) {
	t.Parallel()
	event := apitest.NewServer(t).PublishEvent(apitest.WithCapacity(1))

	registerAttendees(event, 4)[1].CancelRegistration()

	assert.Equal(t, new(2), event.Organizer.ListRegistrations(event.ID)[3].WaitlistPosition)
}

func TestAttendeeCannotUseOrganizerOperations(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	event := server.PublishEvent()
	attendee := server.RegisterAttendee(event)

	for _, response := range []*apitest.Response{
		attendee.Get(event.Path() + "/registrations"),
		attendee.Post(attendee.GetRegistrationPath()+"/confirm", nil),
		attendee.Put(attendee.GetRegistrationPath()+"/check-in", nil),
		attendee.Delete(attendee.GetRegistrationPath() + "/check-in"),
	} {
		response.RequireError(http.StatusForbidden, api.ErrorCodeForbidden)
	}
}

func TestListedTeacherSeesAttendeesOnlyUntilEventEnds(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	teacher := server.NewUser()
	event := server.PublishEvent(apitest.WithTeachers(teacher.CreateTeacher().ID))
	teacher.Get(event.Path() + "/registrations").RequireSuccess()

	server.Clock.SetTime(event.EndAt)

	teacher.Get(event.Path()+"/registrations").RequireError(http.StatusForbidden, api.ErrorCodeForbidden)
}

func TestRepeatedCheckInKeepsFirstTime(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	event := server.PublishEvent()
	checkInPath := server.RegisterAttendee(event).GetRegistrationPath() + "/check-in"
	event.Organizer.Put(checkInPath, nil).RequireSuccess()
	server.Clock.AdvanceTime(time.Minute)

	event.Organizer.Put(checkInPath, nil).RequireSuccess()

	assert.Equal(t, &apitest.StartTime, event.Organizer.ListRegistrations(event.ID)[0].CheckedInAt)
}

func TestCheckInCanBeUndone(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	event := server.PublishEvent()
	checkInPath := server.RegisterAttendee(event).GetRegistrationPath() + "/check-in"
	event.Organizer.Put(checkInPath, nil).RequireSuccess()

	event.Organizer.Delete(checkInPath).RequireSuccess()

	assert.Nil(t, event.Organizer.ListRegistrations(event.ID)[0].CheckedInAt)
}

func TestWaitlistedAttendeeCannotBeCheckedIn(t *testing.T) {
	t.Parallel()
	event := apitest.NewServer(t).PublishEvent(apitest.WithCapacity(1))

	response := event.Organizer.Put(registerAttendees(event, 2)[1].GetRegistrationPath()+"/check-in", nil)

	response.RequireError(http.StatusConflict, api.ErrorCodeInvalidStatus)
}
