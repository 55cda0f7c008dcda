package registration_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"korak/server/api"
	"korak/server/test/apitest"
)

func TestOrganizerCancellationNotifiesAttendee(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	event := server.PublishEvent()
	attendee := server.RegisterAttendee(event)

	event.Organizer.Delete(attendee.GetRegistrationPath()).RequireSuccess()

	assert.Equal(t, "The organizer cancelled your registration.", attendee.RequireNotification(api.NotificationKindRegistrationCancelled).Body)
}

func TestAnotherUserCannotCancelRegistration(t *testing.T) {
	t.Parallel()
	attendees := registerAttendees(apitest.NewServer(t).PublishEvent(), 2)

	attendees[1].Delete(attendees[0].GetRegistrationPath()).RequireError(http.StatusForbidden, api.ErrorCodeForbidden)
}

func TestUnknownRegistrationIsNotFound(t *testing.T) {
	t.Parallel()

	apitest.NewServer(t).NewUser().Delete("/registrations/"+uuid.NewString()).RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestRepeatedCancellationKeepsNewerRegistration(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	event := server.PublishEvent()
	attendee := server.RegisterAttendee(event)
	attendee.CancelRegistration()
	attendee.RegisterForEvent(event.ID)

	attendee.CancelRegistration()

	assert.Equal(t, statuses{cancelledByUser, confirmed}, fetchStatuses(event))
}

func TestCancellingEventCancelsActiveRegistrations(t *testing.T) {
	t.Parallel()
	event := apitest.NewServer(t).PublishEvent(apitest.WithCapacity(1))
	registerAttendees(event, 3)[2].CancelRegistration()

	event.Cancel()

	assert.Equal(t, statuses{cancelledByOrganizer, cancelledByOrganizer, cancelledByUser}, fetchStatuses(event))
}
