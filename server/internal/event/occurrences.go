package event

import (
	"context"
	"database/sql"
	"fmt"

	"korak/server/api"
	"korak/server/internal/card"
	"korak/server/internal/permission"
)

// ListOccurrences lists the occurrences of the event's series that the caller can view.
// A single event is its own only occurrence.
func (h *Handler) ListOccurrences(ctx context.Context, request api.ListOccurrencesRequestObject) (api.ListOccurrencesResponseObject, error) {
	if _, err := permission.RequireVisibleEvent(ctx, h.DB, request.ID); err != nil {
		return nil, err
	}
	var eventIDs []string
	err := h.DB.Select(ctx, &eventIDs, `
		SELECT id FROM events
		WHERE (id = :event_id OR series_id = (SELECT series_id FROM events WHERE id = :event_id))
			AND (`+permission.IsPublicEvent+` OR `+permission.CanEditEvent+`)
		ORDER BY start_at, id`,
		sql.Named("event_id", request.ID), permission.BindUserID(ctx))
	if err != nil {
		return nil, fmt.Errorf("list occurrences of event %s: %w", request.ID, err)
	}
	cards, err := card.LoadEventCards(ctx, h.DB, eventIDs, nil)
	return api.ListOccurrences200JSONResponse{Items: cards}, err
}
