package event

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"korak/server/api"
	"korak/server/internal/apperror"
	"korak/server/internal/database"
	"korak/server/internal/localtime"
	"korak/server/internal/optional"
)

// changesRecurrence reports whether update sets, replaces or removes the recurrence of opened.
func changesRecurrence(opened record, update api.EventUpdate, start time.Time) bool {
	if optional.GetOrZero(update.RemoveRecurrence) {
		return opened.Recurrence != nil
	}
	if update.Recurrence == nil {
		return false
	}
	return opened.Recurrence == nil || !isSameRecurrence(opened.Recurrence.Data, *update.Recurrence, start)
}

// movesDraftSeries reports whether update starts the same recurrence of a draft on another date.
// Shifting the drafts instead would pass until and move the skipped dates.
func movesDraftSeries(opened record, update api.EventUpdate, changes edit) bool {
	return opened.Status == api.EventStatusDraft &&
		update.Recurrence != nil && update.Recurrence.Rule != api.RecurrenceRuleCustom &&
		!localtime.GetDate(changes.beforeTimes.start).Equal(localtime.GetDate(changes.afterTimes.start))
}

// replaceSeries edits a draft and makes it a single event, or the first occurrence of a new series.
// A new series replaces the drafts that followed it; earlier ones stay in the old series.
func (s *Service) replaceSeries(ctx context.Context, tx *database.Tx, opened record, changes edit, update api.EventUpdate) error {
	if opened.Status != api.EventStatusDraft {
		return newStatusError(opened, "change the recurrence of")
	}
	// Like a copy, a new series creates events in the host's name.
	if !opened.CanManageHost {
		return apperror.Forbidden("only a manager of the host can change the recurrence of event %q", opened.ID)
	}
	recurrence := update.Recurrence
	if optional.GetOrZero(update.RemoveRecurrence) {
		recurrence = nil
	}
	err := tx.Exec(ctx, `DELETE FROM events WHERE series_id = ? AND status = 'draft' AND id <> ? AND (? OR start_at >= ?)`,
		opened.SeriesID, opened.ID, recurrence == nil, opened.StartAt)
	if err != nil {
		return fmt.Errorf("delete drafts of series %s: %w", opened.SeriesID, err)
	}
	if err := s.repeatDraft(ctx, tx, opened, changes, recurrence); err != nil {
		return err
	}
	return trimSeries(ctx, tx, opened.SeriesID)
}

func (s *Service) repeatDraft(ctx context.Context, tx *database.Tx, opened record, changes edit, recurrence *api.Recurrence) error {
	draft, err := changes.applyToRecord(ctx, tx, opened)
	if err != nil {
		return err
	}
	first := changes.applyToLocalSchedule(changes.beforeTimes)
	schedules, err := expandRecurrence(first, recurrence)
	if err != nil {
		return err
	}
	draft.schedule, draft.SeriesID = schedules[0], ""
	if recurrence != nil {
		if draft.SeriesID, err = insertSeries(ctx, tx, *recurrence, first.start); err != nil {
			return err
		}
	}
	if err := s.saveEdit(ctx, tx, opened, &draft); err != nil {
		return err
	}
	draft.ID = uuid.NewString()
	_, err = insertDrafts(ctx, tx, draft, schedules[1:])
	return err
}
