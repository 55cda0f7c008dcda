package seed

import (
	"context"
	"fmt"
	"net/http"
	"time"

	"korak/server/api"
)

// historyEntry is an action on the event with eventTitle, performed age ago.
type historyEntry struct {
	age        time.Duration
	eventTitle string
	action     action
}

type action interface {
	applyToEvent(ctx context.Context, s *seeder, event createdEvent) error
}

func (s *seeder) replayHistory(ctx context.Context) error {
	for _, entry := range history {
		s.SetTime(s.now.Add(-entry.age))
		if err := entry.action.applyToEvent(ctx, s, s.eventsByTitle[entry.eventTitle]); err != nil {
			return fmt.Errorf("%T on event %q: %w", entry.action, entry.eventTitle, err)
		}
	}
	return nil
}

type createRegistration struct {
	userName string
	role     api.DanceRole
}

func (a createRegistration) applyToEvent(ctx context.Context, s *seeder, event createdEvent) error {
	return s.registerAttendee(ctx, event, attendee{name: a.userName, role: a.role})
}

type cancelRegistration struct{ userName string }

func (a cancelRegistration) applyToEvent(ctx context.Context, s *seeder, event createdEvent) error {
	_, err := s.sendRequest(ctx, request{a.userName, http.MethodDelete, "/registrations/" + event.registrationIDs[a.userName], nil})
	return err
}

type cancelEvent struct{}

func (cancelEvent) applyToEvent(ctx context.Context, s *seeder, event createdEvent) error {
	_, err := s.sendRequest(ctx, request{event.organizerName, http.MethodPost, event.path + "/cancel", nil})
	return err
}

type sendMessage struct{ body string }

func (a sendMessage) applyToEvent(ctx context.Context, s *seeder, event createdEvent) error {
	_, err := s.sendRequest(ctx, request{event.organizerName, http.MethodPost, event.path + "/messages", api.MessageInput{Body: a.body}})
	return err
}

type postponeEvent struct{ delay time.Duration }

func (a postponeEvent) applyToEvent(ctx context.Context, s *seeder, event createdEvent) error {
	current, err := s.sendRequest(ctx, request{event.organizerName, http.MethodGet, event.path, nil})
	if err != nil {
		return err
	}
	update := struct {
		api.EventInput
		Version int `json:"version"`
	}{s.buildEventInput(event.sample, a.delay), current.Version}
	_, err = s.sendRequest(ctx, request{event.organizerName, http.MethodPut, event.path, update})
	return err
}
