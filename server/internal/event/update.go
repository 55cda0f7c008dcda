package event

import (
	"context"
	"slices"

	"korak/server/api"
	"korak/server/internal/apperror"
	"korak/server/internal/database"
	"korak/server/internal/optional"
)

// revision is one occurrence before and after an edit.
type revision struct {
	stored, edited record
}

// UpdateEvent applies the fields that differ from the stored event to every occurrence in scope.
func (h *Handler) UpdateEvent(ctx context.Context, request api.UpdateEventRequestObject) (api.UpdateEventResponseObject, error) {
	detail, err := h.writeEvent(ctx, request.ID, func(tx *database.Tx) error {
		opened, occurrences, err := loadEditableScope(ctx, tx, request.ID, request.Params.Scope)
		switch {
		case err != nil:
			return err
		case opened.Status == api.EventStatusCancelled:
			return newStatusError(opened, "edit")
		case opened.Version != request.Body.Version:
			return apperror.Conflict(api.ErrorCodeVersionConflict,
				"version %d is stale; event %q has version %d", request.Body.Version, opened.ID, opened.Version)
		case len(occurrences) == 0:
			return newEndedError(opened, "edit the occurrences that follow")
		default:
			return h.Events.applyUpdate(ctx, tx, opened, occurrences, request)
		}
	})
	return api.UpdateEvent200JSONResponse(detail), err
}

func (s *Service) applyUpdate(ctx context.Context, tx *database.Tx, opened record, occurrences []record, request api.UpdateEventRequestObject) (err error) {
	update := *request.Body
	changes := edit{before: opened.content}
	if changes.beforeTimes, err = opened.convertToLocal(); err != nil {
		return err
	}
	if changes.after, changes.afterTimes, err = parseInput(ctx, tx, convertUpdate(update)); err != nil {
		return err
	}
	if changes.after.TeacherIDs, err = restoreHiddenTeachers(ctx, tx, opened, changes.after.TeacherIDs); err != nil {
		return err
	}
	if err := requireKnownTeachers(ctx, tx, changes.listAddedTeachers()); err != nil {
		return err
	}
	isSeriesScope := optional.GetOrZero(request.Params.Scope) == api.SeriesScopeFollowing
	if changesRecurrence(opened, update, changes.afterTimes.start) || (isSeriesScope && movesDraftSeries(opened, update, changes)) {
		return s.replaceSeries(ctx, tx, opened, changes, update)
	}
	return s.editOccurrences(ctx, tx, opened, occurrences, changes)
}

func (s *Service) editOccurrences(ctx context.Context, tx *database.Tx, opened record, occurrences []record, changes edit) error {
	// A past occurrence is out of scope, but its version must rise, or a retry would move the others twice.
	if !slices.Contains(listIDs(occurrences), opened.ID) {
		if err := tx.Exec(ctx, `UPDATE events SET version = version + 1 WHERE id = ?`, opened.ID); err != nil {
			return err
		}
	}
	revisions := make([]revision, len(occurrences))
	for index, stored := range occurrences {
		edited, err := changes.applyToRecord(ctx, tx, stored)
		if err != nil {
			return err
		}
		if err := s.saveEdit(ctx, tx, stored, &edited); err != nil {
			return err
		}
		revisions[index] = revision{stored: stored, edited: edited}
	}
	return s.announceRevisions(ctx, tx, revisions)
}

// saveEdit enforces the rules that compare an occurrence with its stored values, and saves it.
func (s *Service) saveEdit(ctx context.Context, tx *database.Tx, stored record, edited *record) error {
	if edited.Capacity != 0 && edited.Capacity < stored.ConfirmedCount {
		return apperror.Conflict(api.ErrorCodeCapacityBelowConfirmed,
			"capacity %d is below the %d confirmed registrations of event %q", edited.Capacity, stored.ConfirmedCount, stored.ID).
			WithDetails(api.ErrorDetails{ConfirmedCount: &stored.ConfirmedCount})
	}
	isPublished := stored.Status == api.EventStatusPublished
	// Moving an ended event into the future would show its attendees to every editor again.
	if isPublished && !stored.CanViewAttendees() && edited.EndAt.After(tx.Now()) {
		return newEndedError(stored, "move")
	}
	if err := reassignHost(ctx, tx, stored, &edited.content); err != nil {
		return err
	}
	if isPublished && len(listChangedFields(stored, *edited)) > 0 {
		change, err := describeChange(stored, *edited, tx.Now())
		if err != nil {
			return err
		}
		edited.LastChange = &database.JSON[api.EventChange]{Data: change}
	}
	if !slices.Equal(stored.TeacherIDs, edited.TeacherIDs) {
		if err := saveOptOuts(ctx, tx, stored, *edited); err != nil {
			return err
		}
	}
	if err := saveRecord(ctx, tx, updateStatement, *edited); err != nil {
		return err
	}
	s.Hub.PublishEventUpdate(tx, edited.ID)
	return UpdateListings(ctx, tx, []string{edited.ID})
}
