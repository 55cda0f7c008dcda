package event

import (
	"context"
	"fmt"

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
		err = tx.Exec(ctx, `DELETE FROM events WHERE id IN (SELECT value FROM json_each(?)) AND status = 'draft'`,
			database.BindList(listIDs(occurrences)))
		if err != nil {
			return fmt.Errorf("delete drafts: %w", err)
		}
		return trimSeries(ctx, tx, opened.SeriesID)
	})
	return api.DeleteEvent204Response{}, err
}
