package realtime

import (
	"time"

	"github.com/gorilla/websocket"

	"korak/server/api"
)

const (
	outgoingBufferSize = 64
	writeTimeout       = 10 * time.Second
	pingInterval       = 30 * time.Second

	closeUnauthenticated = 4401
)

// client is the sending side of one socket. Only writeMessages writes to the connection.
type client struct {
	connection *websocket.Conn
	outgoing   chan api.SocketServerMessage
	closeCodes chan int
	// topics is guarded by Hub.mutex.
	topics []topic
}

func newClient(connection *websocket.Conn) *client {
	return &client{
		connection: connection,
		outgoing:   make(chan api.SocketServerMessage, outgoingBufferSize),
		closeCodes: make(chan int, 1),
	}
}

// enqueueMessage never blocks. A client whose buffer is full is dropped, and catches up
// from the inbox when it reconnects.
func (c *client) enqueueMessage(message api.SocketServerMessage) {
	select {
	case c.outgoing <- message:
	default:
		c.requestClose(websocket.CloseTryAgainLater)
	}
}

// requestClose never blocks. The first code is the one that is sent.
func (c *client) requestClose(code int) {
	select {
	case c.closeCodes <- code:
	default:
	}
}

func (c *client) writeMessages() {
	defer c.connection.Close()
	pingTicker := time.NewTicker(pingInterval)
	defer pingTicker.Stop()

	var err error
	for err == nil {
		select {
		case message := <-c.outgoing:
			_ = c.connection.SetWriteDeadline(time.Now().Add(writeTimeout))
			err = c.connection.WriteJSON(message)
		case <-pingTicker.C:
			err = c.connection.WriteControl(websocket.PingMessage, nil, time.Now().Add(writeTimeout))
		case code := <-c.closeCodes:
			_ = c.connection.WriteControl(websocket.CloseMessage, websocket.FormatCloseMessage(code, ""), time.Now().Add(writeTimeout))
			return
		}
	}
}
