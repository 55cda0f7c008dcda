package event

import (
	"context"
	"fmt"
	"slices"

	"korak/server/api"
	"korak/server/internal/database"
)

// DeleteEvent deletes the drafts in scope.
func (h *Handler) DeleteEvent(ctx context.Context, request api.DeleteEventRequestObject) (api.DeleteEventResponseObject, error) {
	err := h.DB.Write(ctx, func(tx *database.Tx) error {
		opened, occurrences, err := loadEditableScope(ctx, tx, request.ID, request.Params.Scope)
		if err != nil {
			return err
		}
		if opened.Status != api.EventStatusDraft {
			return newStatusError(opened, "delete")
		}
		if err := skipOccurrence(ctx, tx, opened.ID); err != nil {
			return err
		}
		return deleteDrafts(ctx, tx, listIDs(occurrences))
	})
	return api.DeleteEvent204Response{}, err
}

// deleteDrafts deletes those of the events that are drafts, and trims their series.
func deleteDrafts(ctx context.Context, tx *database.Tx, eventIDs []string) error {
	var seriesIDs []string
	err := tx.Select(ctx, &seriesIDs, `
		DELETE FROM events WHERE id IN (SELECT value FROM json_each(?)) AND status = 'draft'
		RETURNING coalesce(series_id, '')`, database.BindList(eventIDs))
	if err != nil {
		return fmt.Errorf("delete drafts: %w", err)
	}
	slices.Sort(seriesIDs)
	for _, seriesID := range slices.Compact(seriesIDs) {
		if err := trimSeries(ctx, tx, seriesID); err != nil {
			return err
		}
	}
	return nil
}
