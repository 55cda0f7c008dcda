package registration_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"korak/server/api"
	"korak/server/test/apitest"
)

func TestEveryChangeUpdatesWatchersOfEvent(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	event := server.CreateDraft(apitest.WithCapacity(1))
	socket := server.ServeSockets().ConnectClient(server.NewGuest())
	socket.WatchEvents(event.ID)
	expected := api.SocketServerMessage{Type: api.SocketServerMessageTypeEventUpdated, EventID: &event.ID}

	var attendee *apitest.Attendee
	for _, applyChange := range []func(){
		func() { event.Publish() },
		func() { server.RegisterAttendee(event) },
		func() { attendee = server.RegisterAttendee(event) },
		func() { confirmWithIncrease(event, attendee).RequireSuccess() },
		func() { event.Organizer.Put(attendee.GetRegistrationPath()+"/check-in", nil).RequireSuccess() },
		func() { event.Organizer.Delete(attendee.GetRegistrationPath() + "/check-in").RequireSuccess() },
		func() { attendee.CancelRegistration() },
	} {
		applyChange()

		assert.Equal(t, expected, socket.ReceiveMessage())
	}
}
