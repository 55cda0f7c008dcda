package event

import (
	"context"
	"database/sql"
	"slices"

	"korak/server/api"
	"korak/server/internal/apperror"
	"korak/server/internal/database"
	"korak/server/internal/optional"
)

func loadEditableRecord(ctx context.Context, querier database.Querier, eventID string) (record, error) {
	records, err := loadRecords(ctx, querier, `id = :event_id`, sql.Named("event_id", eventID))
	if err != nil {
		return record{}, err
	}
	if len(records) == 0 || !records[0].CanView() {
		return record{}, apperror.NotFound("event", eventID)
	}
	return records[0], requireEditor(records)
}

// loadScope returns the occurrences that an action on opened applies to. The scope "following"
// leaves out those that are cancelled or have taken place.
func loadScope(ctx context.Context, querier database.Querier, opened record, scope *api.SeriesScope) ([]record, error) {
	if optional.GetOrZero(scope) != api.SeriesScopeFollowing || opened.SeriesID == "" {
		return []record{opened}, nil
	}
	return loadRecords(ctx, querier,
		`series_id = :series_id AND start_at >= :start_at AND (status = 'draft' OR (status = 'published' AND end_at > :now))`,
		sql.Named("series_id", opened.SeriesID), sql.Named("start_at", opened.StartAt))
}

// loadEditableScope is loadScope for a caller who must be able to edit every occurrence.
func loadEditableScope(ctx context.Context, querier database.Querier, eventID string, scope *api.SeriesScope) (opened record, occurrences []record, err error) {
	if opened, err = loadEditableRecord(ctx, querier, eventID); err != nil {
		return record{}, nil, err
	}
	if occurrences, err = loadScope(ctx, querier, opened, scope); err != nil {
		return record{}, nil, err
	}
	return opened, occurrences, requireEditor(occurrences)
}

func requireEditor(records []record) error {
	if index := slices.IndexFunc(records, func(event record) bool { return !event.CanEdit }); index >= 0 {
		return apperror.Forbidden("the caller cannot edit event %q", records[index].ID)
	}
	return nil
}
