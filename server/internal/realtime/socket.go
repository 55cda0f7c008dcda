package realtime

import (
	"context"
	"errors"
	"net/http"
	"slices"
	"time"

	"github.com/gorilla/websocket"

	"korak/server/api"
	"korak/server/internal/apperror"
	"korak/server/internal/auth"
	"korak/server/internal/optional"
)

// Path is where the WebSocket is served.
const Path = api.BasePath + "/socket"

const (
	maxMessageBytes  = 4096
	maxWatchedEvents = 50
	helloTimeout     = 10 * time.Second
	pongTimeout      = 2*pingInterval + writeTimeout
)

// Any origin may connect: the socket authenticates by a token in its first message, never by a cookie.
var upgrader = websocket.Upgrader{CheckOrigin: func(*http.Request) bool { return true }}

// ServeHTTP upgrades the request and serves the socket until it closes.
func (h *Hub) ServeHTTP(writer http.ResponseWriter, request *http.Request) {
	connection, err := upgrader.Upgrade(writer, request, nil)
	if err != nil {
		return // Upgrade has sent the HTTP error.
	}
	connection.SetReadLimit(maxMessageBytes)
	subscriber := newClient(connection)
	go subscriber.writeMessages()

	closeCode := h.readMessages(request.Context(), subscriber)
	h.replaceSubscriptions(subscriber, nil)
	subscriber.requestClose(closeCode)
}

func (h *Hub) readMessages(ctx context.Context, subscriber *client) (closeCode int) {
	connection := subscriber.connection
	var hello api.SocketClientMessage
	_ = connection.SetReadDeadline(time.Now().Add(helloTimeout))
	if err := connection.ReadJSON(&hello); err != nil || hello.Type != api.SocketClientMessageTypeHello {
		return websocket.ClosePolicyViolation
	}
	callerTopics, err := h.resolveCallerTopics(ctx, hello.Token)
	if _, isRejected := errors.AsType[*apperror.Error](err); isRejected {
		return closeUnauthenticated
	}
	if err != nil {
		return websocket.CloseInternalServerErr
	}
	h.replaceSubscriptions(subscriber, callerTopics)
	subscriber.enqueueMessage(api.SocketServerMessage{Type: api.SocketServerMessageTypeReady})

	_ = connection.SetReadDeadline(time.Now().Add(pongTimeout))
	connection.SetPongHandler(func(string) error { return connection.SetReadDeadline(time.Now().Add(pongTimeout)) })
	for {
		var message api.SocketClientMessage
		err := connection.ReadJSON(&message)
		eventIDs := optional.GetOrZero(message.EventIds)
		if err != nil || message.Type != api.SocketClientMessageTypeSubscribe || len(eventIDs) > maxWatchedEvents {
			return websocket.ClosePolicyViolation
		}
		topics := slices.Clone(callerTopics)
		for _, eventID := range eventIDs {
			topics = append(topics, topic{eventTopic, eventID})
		}
		h.replaceSubscriptions(subscriber, topics)
	}
}

func (h *Hub) resolveCallerTopics(ctx context.Context, token *string) ([]topic, error) {
	topics := []topic{{kind: allClientsTopic}}
	if token == nil {
		return topics, nil
	}
	caller, err := h.authenticator.AuthenticateToken(ctx, auth.PurposeSession, *token)
	if err != nil {
		return nil, err
	}
	return append(topics, topic{userTopic, caller.UserID}, topic{sessionTopic, caller.SessionID}), nil
}
