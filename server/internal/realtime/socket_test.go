package realtime_test

import (
	"strings"
	"testing"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"korak/server/api"
	"korak/server/test/apitest"
)

const closeUnauthenticated = 4401

func TestHelloWithSessionTokenIsAnsweredWithReady(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	socket := server.ServeSockets().OpenSocket()

	socket.SendHello(server.NewUser().Token)

	assert.Equal(t, api.SocketServerMessageTypeReady, socket.ReceiveMessage().Type)
}

func TestGuestHelloIsAnsweredWithReady(t *testing.T) {
	t.Parallel()
	socket := apitest.NewServer(t).ServeSockets().OpenSocket()

	socket.SendHello("")

	assert.Equal(t, api.SocketServerMessageTypeReady, socket.ReceiveMessage().Type)
}

func TestInvalidTokenClosesSocketAsUnauthenticated(t *testing.T) {
	t.Parallel()
	socket := apitest.NewServer(t).ServeSockets().OpenSocket()

	socket.SendHello("not-a-token")

	assert.Equal(t, closeUnauthenticated, socket.ReceiveCloseCode())
}

func TestFirstMessageMustBeHello(t *testing.T) {
	t.Parallel()
	endpoint := apitest.NewServer(t).ServeSockets()
	for _, message := range []any{api.SocketClientMessage{Type: api.SocketClientMessageTypeSubscribe}, "hello"} {
		socket := endpoint.OpenSocket()

		socket.SendMessage(message)

		assert.Equal(t, websocket.ClosePolicyViolation, socket.ReceiveCloseCode())
	}
}

func TestOversizedMessageClosesSocket(t *testing.T) {
	t.Parallel()
	socket := apitest.NewServer(t).ServeSockets().OpenSocket()

	socket.SendHello(strings.Repeat("t", 4096))

	assert.Equal(t, websocket.CloseMessageTooBig, socket.ReceiveCloseCode())
}

func TestWatchingMoreThan50EventsClosesSocket(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	socket := server.ServeSockets().ConnectClient(server.NewGuest())

	socket.SendMessage(api.SocketClientMessage{Type: api.SocketClientMessageTypeSubscribe, EventIds: new(make([]string, 51))})

	assert.Equal(t, websocket.ClosePolicyViolation, socket.ReceiveCloseCode())
}

func TestSignOutClosesSocket(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	user := server.NewUser()
	socket := server.ServeSockets().ConnectClient(user)

	user.Delete("/auth/sessions/current").RequireSuccess()

	assert.Equal(t, closeUnauthenticated, socket.ReceiveCloseCode())
}

func TestSignOutKeepsSocketOfOtherSession(t *testing.T) {
	t.Parallel()
	server, hub := newServerWithHub(t)
	phone, laptop := server.SignIn("ana@example.org"), server.SignIn("ana@example.org")
	phoneSocket := server.ServeSockets().ConnectClient(phone)

	laptop.Delete("/auth/sessions/current").RequireSuccess()

	assertNoPendingMessage(t, hub, phone, phoneSocket)
}

func TestShutdownClosesSocketAsGoingAway(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	socket := server.ServeSockets().ConnectClient(server.NewGuest())

	require.NoError(t, server.App.Close())

	assert.Equal(t, websocket.CloseGoingAway, socket.ReceiveCloseCode())
}
