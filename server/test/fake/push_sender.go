package fake

import (
	"context"
	"sync"

	"korak/server/api"
	"korak/server/internal/realtime"
)

// Push is one recorded call of Send.
type Push struct {
	Tokens  []string        `json:"tokens"`
	Payload api.PushPayload `json:"payload"`
}

// PushSender records pushes and passes them on to the sender that it wraps.
type PushSender struct {
	mutex   sync.Mutex
	next    realtime.PushSender
	pushes  []Push
	failure error
}

// WrapSender is a value for app.Dependencies.WrapPushSender.
func (s *PushSender) WrapSender(next realtime.PushSender) realtime.PushSender {
	s.next = next
	return s
}

// Send implements realtime.PushSender.
func (s *PushSender) Send(ctx context.Context, tokens []string, payload api.PushPayload) error {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	if s.failure != nil {
		return s.failure
	}
	s.pushes = append(s.pushes, Push{Tokens: tokens, Payload: payload})
	return s.next.Send(ctx, tokens, payload)
}

// SetFailure makes Send return failure; nil restores it.
func (s *PushSender) SetFailure(failure error) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.failure = failure
}

// ListPushes returns the recorded pushes, oldest first.
func (s *PushSender) ListPushes() []Push {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return append([]Push{}, s.pushes...)
}
