package calendar

import (
	"context"
	"errors"
	"fmt"
	"io"
	"net/http"

	"korak/server/api"
	"korak/server/internal/apperror"
	"korak/server/internal/database"
	"korak/server/internal/event"
	"korak/server/internal/optional"
	"korak/server/internal/permission"
)

// ImportCalendar creates drafts from an iCalendar file in one transaction, or previews them.
func (h *Handler) ImportCalendar(ctx context.Context, request api.ImportCalendarRequestObject) (api.ImportCalendarResponseObject, error) {
	defaults, err := parseDefaults(request.Params)
	if err != nil {
		return nil, err
	}
	if err := permission.RequireProfileManager(ctx, h.DB, defaults.hostKind, defaults.hostID); err != nil {
		return nil, err
	}
	file, err := io.ReadAll(request.Body)
	if sizeError, isTooLarge := errors.AsType[*http.MaxBytesError](err); isTooLarge {
		return nil, sizeError
	}
	if err != nil {
		return nil, apperror.BadRequest(api.ErrorCodeInvalidCalendar, "the request body is incomplete")
	}
	plan, err := h.planImport(ctx, file, defaults)
	if err != nil {
		return nil, err
	}
	if optional.GetOrZero(request.Params.DryRun) {
		return api.ImportCalendar200JSONResponse(plan.buildPreview(defaults)), nil
	}
	result, err := database.WriteResult(ctx, h.DB, func(tx *database.Tx) (api.CalendarImport, error) {
		return h.executePlan(ctx, tx, plan, defaults)
	})
	return api.ImportCalendar200JSONResponse(result), err
}

// executePlan checks permission and duplicates again, because both may have changed since planning.
func (h *Handler) executePlan(ctx context.Context, tx *database.Tx, planned importPlan, defaults importDefaults) (api.CalendarImport, error) {
	if err := permission.RequireProfileManager(ctx, tx, defaults.hostKind, defaults.hostID); err != nil {
		return api.CalendarImport{}, err
	}
	importedKeys, err := loadImportedKeys(ctx, tx, defaults.hostID)
	if err != nil {
		return api.CalendarImport{}, err
	}
	plan := importPlan{skippedEntries: planned.skippedEntries}
	for _, item := range planned.items {
		plan.addNewOccurrences(item, importedKeys)
	}

	result := plan.buildPreview(defaults)
	for index, item := range plan.items {
		firstEventID, err := h.createDrafts(ctx, tx, item, defaults.hostID)
		if err != nil {
			return api.CalendarImport{}, err
		}
		result.Items[index].EventID = &firstEventID
	}
	return result, nil
}

func (h *Handler) createDrafts(ctx context.Context, tx *database.Tx, item importItem, hostID string) (firstEventID string, err error) {
	occurrences := make([]event.Occurrence, len(item.occurrences))
	for index, occurrence := range item.occurrences {
		occurrences[index] = event.Occurrence{StartAt: occurrence.StartAt, EndAt: occurrence.EndAt}
	}
	eventIDs, err := h.Events.CreateDrafts(ctx, tx, item.input, occurrences)
	if err != nil {
		return "", err
	}
	for index, eventID := range eventIDs {
		err := tx.Exec(ctx, `INSERT INTO imported_occurrences (host_id, import_key, event_id) VALUES (?, ?, ?)`,
			hostID, item.occurrences[index].Key, eventID)
		if err != nil {
			return "", fmt.Errorf("record import of event %s: %w", eventID, err)
		}
	}
	return eventIDs[0], nil
}

func loadImportedKeys(ctx context.Context, querier database.Querier, hostID string) (map[string]bool, error) {
	var keys []string
	if err := querier.Select(ctx, &keys, `SELECT import_key FROM imported_occurrences WHERE host_id = ?`, hostID); err != nil {
		return nil, fmt.Errorf("load imported occurrences of profile %s: %w", hostID, err)
	}
	importedKeys := make(map[string]bool, len(keys))
	for _, key := range keys {
		importedKeys[key] = true
	}
	return importedKeys, nil
}
