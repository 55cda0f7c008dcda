package event

import (
	"context"

	"korak/server/api"
	"korak/server/internal/database"
	"korak/server/internal/reminder"
)

// announcePublication tells followers and listed teachers about the events that have not ended.
func (s *Service) announcePublication(ctx context.Context, tx *database.Tx, events []record) error {
	var eventIDs []string
	teacherIDsByEventID := map[string][]string{}
	for _, event := range events {
		if event.HasEnded {
			continue
		}
		eventIDs = append(eventIDs, event.ID)
		if len(event.TeacherIDs) > 0 {
			teacherIDsByEventID[event.ID] = event.TeacherIDs
		}
	}
	if err := s.Notifier.NotifyEventsPublished(ctx, tx, eventIDs); err != nil {
		return err
	}
	return s.Notifier.NotifyTeachersListed(ctx, tx, teacherIDsByEventID)
}

// announceRevisions tells attendees, followers and added teachers about edits to published events
// that have not ended, and fills the capacity that the edits freed.
func (s *Service) announceRevisions(ctx context.Context, tx *database.Tx, revisions []revision) error {
	var eventIDs, unopenedEventIDs []string
	changesByEventID := map[string]api.EventChange{}
	teacherIDsByEventID := map[string][]string{}
	for _, revision := range revisions {
		stored, edited := revision.stored, revision.edited
		if stored.Status != api.EventStatusPublished || (stored.HasEnded && !edited.EndAt.After(tx.Now())) {
			continue
		}
		eventIDs = append(eventIDs, edited.ID)
		if !stored.RegistrationOpen || (stored.RegOpensAt != nil && stored.RegOpensAt.After(tx.Now())) {
			unopenedEventIDs = append(unopenedEventIDs, edited.ID)
		}
		if len(listChangedFields(stored, edited)) > 0 {
			changesByEventID[edited.ID] = edited.LastChange.Data
		}
		if addedIDs := subtractIDs(edited.TeacherIDs, stored.TeacherIDs); len(addedIDs) > 0 {
			teacherIDsByEventID[edited.ID] = addedIDs
		}
	}
	if err := s.Notifier.NotifyEventsChanged(ctx, tx, changesByEventID); err != nil {
		return err
	}
	if err := s.Notifier.NotifyTeachersListed(ctx, tx, teacherIDsByEventID); err != nil {
		return err
	}
	reminders := reminder.Sender{Notifier: s.Notifier}
	if err := reminders.NotifyIfRegistrationOpened(ctx, tx, unopenedEventIDs); err != nil {
		return err
	}
	return s.Registrations.PromoteWaitlisted(ctx, tx, eventIDs)
}
