package registration

import (
	"context"
	"fmt"

	"korak/server/internal/database"
	"korak/server/internal/notification"
	"korak/server/internal/realtime"
)

const isActive = `registrations.status IN ('confirmed', 'waitlisted')`

// Service changes registrations inside the caller's transaction.
type Service struct {
	Hub      *realtime.Hub
	Notifier *notification.Notifier
}

// CancelEventRegistrations cancels the active registrations of cancelled events. It notifies
// nobody: call Notifier.NotifyEventsCancelled first.
func (s *Service) CancelEventRegistrations(ctx context.Context, tx *database.Tx, eventIDs []string) error {
	err := tx.Exec(ctx, `
		UPDATE registrations SET status = 'cancelled_by_organizer', checked_in_at = NULL
		WHERE event_id IN (SELECT value FROM json_each(?)) AND `+isActive,
		database.BindList(eventIDs))
	if err != nil {
		return fmt.Errorf("cancel registrations of events: %w", err)
	}
	s.Hub.PublishEventUpdate(tx, eventIDs...)
	return nil
}

// ReleaseUserRegistrations deletes a user's registrations and promotes into the freed capacity.
// Call it before deleting the user.
func (s *Service) ReleaseUserRegistrations(ctx context.Context, tx *database.Tx, userID string) error {
	var eventIDs []string
	if err := tx.Select(ctx, &eventIDs, `DELETE FROM registrations WHERE user_id = ? RETURNING event_id`, userID); err != nil {
		return fmt.Errorf("delete registrations of user %s: %w", userID, err)
	}
	s.Hub.PublishEventUpdate(tx, eventIDs...)
	return s.PromoteWaitlisted(ctx, tx, eventIDs)
}
