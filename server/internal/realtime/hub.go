// Package realtime serves the WebSocket that carries pushes and live updates.
package realtime

import (
	"context"
	"fmt"
	"sync"
	"time"

	"github.com/gorilla/websocket"

	"korak/server/api"
	"korak/server/internal/auth"
	"korak/server/internal/database"
)

// A burst of changes to one event within this interval sends one message.
const coalescingInterval = 200 * time.Millisecond

// PushSender delivers a notification to the devices that registered tokens.
type PushSender interface {
	Send(ctx context.Context, tokens []string, payload api.PushPayload) error
}

type topicKind int

const (
	allClientsTopic topicKind = iota
	userTopic
	sessionTopic
	eventTopic
)

type topic struct {
	kind topicKind
	id   string
}

// Hub tracks the open sockets. It is also the production PushSender.
type Hub struct {
	db            *database.DB
	authenticator *auth.Authenticator

	mutex           sync.Mutex
	subscribers     map[topic]map[*client]struct{}
	pendingEventIDs map[string]struct{}
}

// NewHub returns a Hub without sockets.
func NewHub(db *database.DB, authenticator *auth.Authenticator) *Hub {
	return &Hub{
		db:              db,
		authenticator:   authenticator,
		subscribers:     map[topic]map[*client]struct{}{},
		pendingEventIDs: map[string]struct{}{},
	}
}

// Send implements PushSender for the sessions that have an open socket.
func (h *Hub) Send(ctx context.Context, tokens []string, payload api.PushPayload) error {
	var sessionIDs []string
	err := h.db.Select(ctx, &sessionIDs,
		`SELECT DISTINCT session_id FROM push_tokens WHERE token IN (SELECT value FROM json_each(?))`,
		database.BindList(tokens))
	if err != nil {
		return fmt.Errorf("load sessions of push tokens: %w", err)
	}
	for _, sessionID := range sessionIDs {
		h.publishMessage(topic{sessionTopic, sessionID}, api.SocketServerMessage{Type: api.SocketServerMessageTypePush, Payload: &payload})
	}
	return nil
}

// PublishEventUpdate tells the sockets that watch each event to refetch it, once tx commits.
func (h *Hub) PublishEventUpdate(tx *database.Tx, eventIDs ...string) {
	for _, eventID := range eventIDs {
		tx.AfterCommit(func() { h.scheduleEventUpdate(eventID) })
	}
}

func (h *Hub) scheduleEventUpdate(eventID string) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	if _, isPending := h.pendingEventIDs[eventID]; !isPending {
		h.pendingEventIDs[eventID] = struct{}{}
		time.AfterFunc(coalescingInterval, func() { h.flushEventUpdate(eventID) })
	}
}

func (h *Hub) flushEventUpdate(eventID string) {
	h.mutex.Lock()
	delete(h.pendingEventIDs, eventID)
	h.mutex.Unlock()
	h.publishMessage(topic{eventTopic, eventID}, api.SocketServerMessage{Type: api.SocketServerMessageTypeEventUpdated, EventID: &eventID})
}

// PublishInboxUpdate tells the user's sockets to refetch the inbox.
func (h *Hub) PublishInboxUpdate(userID string) {
	h.publishMessage(topic{userTopic, userID}, api.SocketServerMessage{Type: api.SocketServerMessageTypeInboxUpdated})
}

// DisconnectSession closes the sockets of a revoked session.
func (h *Hub) DisconnectSession(sessionID string) {
	h.visitSubscribers(topic{sessionTopic, sessionID}, func(c *client) { c.requestClose(closeUnauthenticated) })
}

// DisconnectUser closes the sockets of a deleted account.
func (h *Hub) DisconnectUser(userID string) {
	h.visitSubscribers(topic{userTopic, userID}, func(c *client) { c.requestClose(closeUnauthenticated) })
}

// Close closes every socket; http.Server.Shutdown does not.
func (h *Hub) Close() {
	h.visitSubscribers(topic{kind: allClientsTopic}, func(c *client) { c.requestClose(websocket.CloseGoingAway) })
}

func (h *Hub) publishMessage(target topic, message api.SocketServerMessage) {
	h.visitSubscribers(target, func(c *client) { c.enqueueMessage(message) })
}

// visitSubscribers holds the mutex, so visit must not block.
func (h *Hub) visitSubscribers(target topic, visit func(*client)) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	for subscriber := range h.subscribers[target] {
		visit(subscriber)
	}
}

func (h *Hub) replaceSubscriptions(subscriber *client, topics []topic) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	for _, previous := range subscriber.topics {
		delete(h.subscribers[previous], subscriber)
		if len(h.subscribers[previous]) == 0 {
			delete(h.subscribers, previous)
		}
	}
	subscriber.topics = topics
	for _, next := range topics {
		if h.subscribers[next] == nil {
			h.subscribers[next] = map[*client]struct{}{}
		}
		h.subscribers[next][subscriber] = struct{}{}
	}
}
