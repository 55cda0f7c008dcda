package realtime_test

import (
	"fmt"
	"strings"
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"korak/server/api"
	"korak/server/internal/app"
	"korak/server/internal/database"
	"korak/server/internal/realtime"
	"korak/server/test/apitest"
)

var payload = api.PushPayload{NotificationID: "notification-1", Kind: api.NotificationKindPromoted, Title: "Swingout clinic"}

func newServerWithHub(t testing.TB) (*apitest.Server, *realtime.Hub) {
	var hub *realtime.Hub
	server := apitest.NewServer(t, func(_ *app.Config, dependencies *app.Dependencies) {
		dependencies.WrapPushSender = func(socketSender realtime.PushSender) realtime.PushSender {
			hub = socketSender.(*realtime.Hub)
			return socketSender
		}
	})
	return server, hub
}

// assertNoPendingMessage relies on order: a message published now must be the next to arrive.
func assertNoPendingMessage(t *testing.T, hub *realtime.Hub, user *apitest.Client, socket *apitest.Socket) {
	t.Helper()
	hub.PublishInboxUpdate(user.User.ID)
	assert.Equal(t, api.SocketServerMessageTypeInboxUpdated, socket.ReceiveMessage().Type)
}

func publishEventUpdates(server *apitest.Server, hub *realtime.Hub, eventIDs ...string) {
	require.NoError(server.T, server.DB.Write(server.T.Context(), func(tx *database.Tx) error {
		for _, eventID := range eventIDs {
			hub.PublishEventUpdate(tx, eventID)
		}
		return nil
	}))
}

func watchEventsAsGuest(server *apitest.Server, eventIDs ...string) *apitest.Socket {
	socket := server.ServeSockets().ConnectClient(server.NewGuest())
	socket.WatchEvents(eventIDs...)
	return socket
}

func buildEventUpdate(eventID string) api.SocketServerMessage {
	return api.SocketServerMessage{Type: api.SocketServerMessageTypeEventUpdated, EventID: &eventID}
}

func TestPushReachesSessionThatRegisteredToken(t *testing.T) {
	t.Parallel()
	server, hub := newServerWithHub(t)
	user := server.NewUser()
	user.EnablePush()
	socket := server.ServeSockets().ConnectClient(user)

	require.NoError(t, hub.Send(t.Context(), []string{"unknown-token", user.User.ID}, payload))

	assert.Equal(t, api.SocketServerMessage{Type: api.SocketServerMessageTypePush, Payload: &payload}, socket.ReceiveMessage())
}

func TestPushSkipsSessionWithOtherToken(t *testing.T) {
	t.Parallel()
	server, hub := newServerWithHub(t)
	recipient, otherUser := server.NewUser(), server.NewUser()
	recipient.EnablePush()
	otherUser.EnablePush()
	socket := server.ServeSockets().ConnectClient(otherUser)

	require.NoError(t, hub.Send(t.Context(), []string{recipient.User.ID}, payload))

	assertNoPendingMessage(t, hub, otherUser, socket)
}

func TestWatchedEventUpdateCarriesOnlyID(t *testing.T) {
	t.Parallel()
	server, hub := newServerWithHub(t)
	socket := watchEventsAsGuest(server, "event-1")

	publishEventUpdates(server, hub, "event-1")

	assert.Equal(t, buildEventUpdate("event-1"), socket.ReceiveMessage())
}

func TestSubscribeReplacesWatchedEvents(t *testing.T) {
	t.Parallel()
	server, hub := newServerWithHub(t)
	user := server.NewUser()
	socket := server.ServeSockets().ConnectClient(user)
	socket.WatchEvents("event-1")
	remainingWatcher := watchEventsAsGuest(server, "event-1")

	socket.WatchEvents("event-2")
	publishEventUpdates(server, hub, "event-1")
	remainingWatcher.ReceiveMessage()

	assertNoPendingMessage(t, hub, user, socket)
}

func TestBurstOfEventUpdatesSendsOneMessage(t *testing.T) {
	t.Parallel()
	server, hub := newServerWithHub(t)
	socket := watchEventsAsGuest(server, "event-1", "event-2")

	publishEventUpdates(server, hub, "event-1", "event-1", "event-1")
	socket.ReceiveMessage()
	publishEventUpdates(server, hub, "event-2")

	assert.Equal(t, buildEventUpdate("event-2"), socket.ReceiveMessage())
}

func TestEventUpdateAfterBurstIsSent(t *testing.T) {
	t.Parallel()
	server, hub := newServerWithHub(t)
	socket := watchEventsAsGuest(server, "event-1")
	publishEventUpdates(server, hub, "event-1")
	socket.ReceiveMessage()

	publishEventUpdates(server, hub, "event-1")

	assert.Equal(t, buildEventUpdate("event-1"), socket.ReceiveMessage())
}

func TestStalledClientIsDroppedWhileOtherKeepsReceiving(t *testing.T) {
	t.Parallel()
	server, hub := newServerWithHub(t)
	stalledUser, activeUser := server.NewUser(), server.NewUser()
	stalledUser.EnablePush()
	activeUser.EnablePush()
	endpoint := server.ServeSockets()
	stalledSocket, activeSocket := endpoint.ConnectClient(stalledUser), endpoint.ConnectClient(activeUser)
	// 32 MB exceeds the kernel's buffers and the hub's queue.
	largePayload := api.PushPayload{Body: strings.Repeat("x", 64<<10)}
	for range 500 {
		require.NoError(t, hub.Send(t.Context(), []string{stalledUser.User.ID}, largePayload))
	}

	require.NoError(t, hub.Send(t.Context(), []string{stalledUser.User.ID, activeUser.User.ID}, payload))

	assert.Equal(t, &payload, activeSocket.ReceiveMessage().Payload)
	assert.Equal(t, websocket.CloseTryAgainLater, stalledSocket.ReceiveCloseCode())
}

// BenchmarkPush measures one push from Send until every reading socket has received it.
func BenchmarkPush(b *testing.B) {
	for _, socketCount := range []int{20, 2000} {
		b.Run(fmt.Sprintf("sockets=%d", socketCount), func(b *testing.B) {
			server, hub := newServerWithHub(b)
			endpoint := server.ServeSockets()
			var tokens []string
			var sockets []*apitest.Socket
			for range socketCount {
				// Stays under the hourly limit of sign-in codes per IP.
				server.Clock.AdvanceTime(time.Minute)
				user := server.NewUser()
				user.EnablePush()
				tokens = append(tokens, user.User.ID)
				sockets = append(sockets, endpoint.ConnectClient(user))
			}

			for b.Loop() {
				require.NoError(b, hub.Send(b.Context(), tokens, payload))
				// The first client is stalled.
				for _, socket := range sockets[1:] {
					socket.ReceiveMessage()
				}
			}
		})
	}
}
