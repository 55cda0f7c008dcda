package event

import (
	"context"
	"fmt"

	"korak/server/api"
	"korak/server/internal/database"
)

// CancelEvent cancels the published occurrences in scope. Repeating it changes nothing.
func (h *Handler) CancelEvent(ctx context.Context, request api.CancelEventRequestObject) (api.CancelEventResponseObject, error) {
	detail, err := h.writeEvent(ctx, request.ID, func(tx *database.Tx) error {
		opened, occurrences, err := loadEditableScope(ctx, tx, request.ID, request.Params.Scope)
		if err != nil {
			return err
		}
		if opened.Status == api.EventStatusDraft {
			return newStatusError(opened, "cancel")
		}
		eventCount, err := h.Events.cancelEvents(ctx, tx, listIDs(occurrences))
		if err == nil && eventCount == 0 && opened.Status == api.EventStatusPublished {
			return newEndedError(opened, "cancel")
		}
		return err
	})
	return api.CancelEvent200JSONResponse(detail), err
}

// cancelEvents cancels, with notice, those of the events that are published and have not ended,
// and returns their number. The caller checks permission.
func (s *Service) cancelEvents(ctx context.Context, tx *database.Tx, eventIDs []string) (eventCount int, err error) {
	var cancelledIDs []string
	err = tx.Select(ctx, &cancelledIDs, `
		UPDATE events SET status = 'cancelled', is_listed = 0, version = version + 1, updated_at = ?
		WHERE id IN (SELECT value FROM json_each(?)) AND status = 'published' AND end_at > ?
		RETURNING id`, tx.Now(), database.BindList(eventIDs), tx.Now())
	if err != nil {
		return 0, fmt.Errorf("cancel events: %w", err)
	}
	s.Hub.PublishEventUpdate(tx, cancelledIDs...)
	// The recipients are selected by their active registrations, so the notice comes first.
	if err := s.Notifier.NotifyEventsCancelled(ctx, tx, cancelledIDs); err != nil {
		return 0, err
	}
	return len(cancelledIDs), s.Registrations.CancelEventRegistrations(ctx, tx, cancelledIDs)
}
