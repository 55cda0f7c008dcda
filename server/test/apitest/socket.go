package apitest

import (
	"net/http/httptest"
	"strings"
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/require"

	"korak/server/api"
	"korak/server/internal/optional"
	"korak/server/internal/realtime"
)

const (
	// socketTimeout only ends a test that would otherwise hang.
	socketTimeout = 30 * time.Second
	// A Socket stops reading when it holds this many messages that the test has not received.
	socketBufferSize = 16
)

// SocketEndpoint is the application's WebSocket, served on loopback.
type SocketEndpoint struct {
	t   testing.TB
	url string
}

// Socket is a client connection.
type Socket struct {
	t          testing.TB
	connection *websocket.Conn
	reads      chan readResult
	pongs      chan struct{}
}

type readResult struct {
	message api.SocketServerMessage
	err     error
}

// ServeSockets starts a listener that stops when the test ends.
func (s *Server) ServeSockets() *SocketEndpoint {
	httpServer := httptest.NewServer(s.App)
	s.T.Cleanup(httpServer.Close)
	return &SocketEndpoint{t: s.T, url: strings.Replace(httpServer.URL, "http", "ws", 1) + realtime.Path}
}

// OpenSocket returns a connection that has sent no hello.
func (e *SocketEndpoint) OpenSocket() *Socket {
	e.t.Helper()
	connection, _, err := new(websocket.Dialer).DialContext(e.t.Context(), e.url, nil)
	require.NoError(e.t, err)
	e.t.Cleanup(func() { _ = connection.Close() })

	socket := &Socket{t: e.t, connection: connection, reads: make(chan readResult, socketBufferSize), pongs: make(chan struct{}, 1)}
	connection.SetPongHandler(func(string) error {
		socket.pongs <- struct{}{}
		return nil
	})
	go socket.readMessages(e.t.Context().Done())
	return socket
}

// ConnectClient returns a socket that the server has accepted for client.
func (e *SocketEndpoint) ConnectClient(client *Client) *Socket {
	e.t.Helper()
	socket := e.OpenSocket()
	socket.SendHello(client.Token)
	require.Equal(e.t, api.SocketServerMessageTypeReady, socket.ReceiveMessage().Type)
	return socket
}

func (s *Socket) readMessages(testEnded <-chan struct{}) {
	var err error
	for err == nil {
		var message api.SocketServerMessage
		err = s.connection.ReadJSON(&message)
		select {
		case s.reads <- readResult{message, err}:
		case <-testEnded:
			return
		}
	}
}

// SendMessage sends message as JSON.
func (s *Socket) SendMessage(message any) {
	s.t.Helper()
	require.NoError(s.t, s.connection.WriteJSON(message))
}

// SendHello sends the first message; an empty token is a guest's.
func (s *Socket) SendHello(token string) {
	s.t.Helper()
	s.SendMessage(api.SocketClientMessage{Type: api.SocketClientMessageTypeHello, Token: optional.OmitZero(token)})
}

// WatchEvents replaces the watched events, and returns once the server has applied the change.
func (s *Socket) WatchEvents(eventIDs ...string) {
	s.t.Helper()
	s.SendMessage(api.SocketClientMessage{Type: api.SocketClientMessageTypeSubscribe, EventIds: &eventIDs})
	// The server handles frames in order, so the pong follows the subscription.
	require.NoError(s.t, s.connection.WriteMessage(websocket.PingMessage, nil))
	receiveValue(s.t, s.pongs)
}

// ReceiveMessage waits for the next message.
func (s *Socket) ReceiveMessage() api.SocketServerMessage {
	s.t.Helper()
	result := receiveValue(s.t, s.reads)
	require.NoError(s.t, result.err)
	return result.message
}

// ReceiveCloseCode discards messages until the server closes the socket.
func (s *Socket) ReceiveCloseCode() int {
	s.t.Helper()
	var err error
	for err == nil {
		err = receiveValue(s.t, s.reads).err
	}
	var closeError *websocket.CloseError
	require.ErrorAs(s.t, err, &closeError)
	return closeError.Code
}

func receiveValue[T any](t testing.TB, channel <-chan T) (value T) {
	t.Helper()
	select {
	case value = <-channel:
	case <-time.After(socketTimeout):
		t.Fatalf("socket received nothing within %s", socketTimeout)
	}
	return value
}
