package notification_test

import (
	"errors"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"korak/server/api"
	"korak/server/internal/database"
	"korak/server/test/apitest"
)

func TestPushMatchesInboxItem(t *testing.T) {
	t.Parallel()
	event := apitest.NewServer(t).PublishEvent()
	follower := createEventFollower(event)

	event.Update(withLaterStart)

	item := follower.RequireNotification(api.NotificationKindEventChanged)
	expected := api.PushPayload{NotificationID: item.ID, Sequence: item.Sequence, Kind: item.Kind, EventID: &event.ID, Title: event.Title, Body: item.Body}
	assert.Equal(t, []api.PushPayload{expected}, follower.ListPushes())
}

func TestEachRecipientGetsPushInOwnLanguage(t *testing.T) {
	t.Parallel()
	event := apitest.NewServer(t).PublishEvent()
	englishReader, slovenianReader := createEventFollower(event), createEventFollower(event)
	setSlovenian(slovenianReader)

	event.Cancel()

	assert.Equal(t, "The event on 2 February is cancelled.", englishReader.ListPushes()[0].Body)
	assert.Equal(t, "Termin 2. februarja je odpovedan.", slovenianReader.ListPushes()[0].Body)
}

func TestPushesArriveInOrderOfSequence(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	follower, notifier := createProfileFollower(server), server.NewNotifier()
	eventIDs := make([]string, 8)
	for index := range eventIDs {
		eventIDs[index] = server.PublishEvent().ID
		follower.FollowEvent(eventIDs[index])
	}

	runInTransaction(server, notifier.NotifyEventsCancelled, eventIDs...)
	notifier.WaitForDeliveries()

	var sequences []int
	for _, push := range follower.ListPushes() {
		sequences = append(sequences, push.Sequence)
	}
	require.Len(t, sequences, len(eventIDs))
	assert.IsIncreasing(t, sequences)
}

func TestFailingSenderLosesNoInboxItem(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	event := server.PublishEvent()
	follower := createEventFollower(event)
	server.PushSender.SetFailure(errors.New("push sender is unavailable"))

	event.Cancel()

	assert.Empty(t, follower.ListPushes())
	assert.Len(t, follower.ListNotifications(), 1)
}

func TestTokenOfSignedOutUserReceivesNothing(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	event := server.PublishEvent()
	follower := createEventFollower(event)
	follower.Delete("/auth/sessions/current").RequireSuccess()
	server.NewUser().Post("/me/push-tokens", api.PushTokenInput{Token: follower.User.ID}).RequireSuccess()

	event.Update(withLaterStart)

	assert.Empty(t, follower.ListPushes())
}

func TestRolledBackTransactionDeliversNothing(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	event, notifier, failure := server.PublishEvent(), server.NewNotifier(), errors.New("later statement failed")
	follower := createEventFollower(event)

	err := server.DB.Write(t.Context(), func(tx *database.Tx) error {
		require.NoError(t, notifier.NotifyEventsCancelled(t.Context(), tx, []string{event.ID}))
		return failure
	})
	notifier.WaitForDeliveries()

	require.ErrorIs(t, err, failure)
	assert.Empty(t, follower.ListPushes())
	assert.Empty(t, follower.ListNotifications())
}

func TestNewAndReadNotificationsUpdateOpenInbox(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	event := server.PublishEvent()
	attendee := server.RegisterAttendee(event)
	socket := server.ServeSockets().ConnectClient(attendee.Client)

	event.Cancel()
	assert.Equal(t, api.SocketServerMessageTypeInboxUpdated, socket.ReceiveMessage().Type)

	attendee.Post("/notifications/read-all", nil).RequireSuccess()
	assert.Equal(t, api.SocketServerMessageTypeInboxUpdated, socket.ReceiveMessage().Type)
}
