package event

import (
	"context"
	"fmt"
	"time"

	"korak/server/api"
	"korak/server/internal/clientid"
	"korak/server/internal/database"
	"korak/server/internal/localtime"
)

// Occurrence is the start and end instants of one event.
type Occurrence struct {
	StartAt time.Time
	EndAt   time.Time
}

// CreateDrafts creates one draft of input per occurrence, as the caller, and returns their ids in
// the same order. Several drafts form a series with the rule custom. The occurrences replace the
// startAt, endAt and recurrence of input.
func (s *Service) CreateDrafts(ctx context.Context, tx *database.Tx, input api.EventInput, occurrences []Occurrence) (eventIDs []string, err error) {
	if len(occurrences) == 0 || len(occurrences) > MaxOccurrenceCount {
		return nil, fmt.Errorf("create drafts: %d occurrences are outside the range 1 to %d", len(occurrences), MaxOccurrenceCount)
	}
	zone, err := localtime.LoadZone(input.TimeZone)
	if err != nil {
		return nil, fmt.Errorf("create drafts: %w", err)
	}
	input.StartAt = localtime.FormatWallClock(occurrences[0].StartAt.In(zone))
	input.EndAt = localtime.FormatWallClock(occurrences[0].EndAt.In(zone))
	draft, first, err := prepareDraft(ctx, tx, clientid.Resolve(input.ID), input)
	if err != nil {
		return nil, err
	}

	recurrence := api.Recurrence{Rule: api.RecurrenceRuleCustom}
	schedules := make([]schedule, len(occurrences))
	for index, occurrence := range occurrences {
		if schedules[index], err = scheduleOccurrence(first, occurrence); err != nil {
			return nil, err
		}
		recurrence.Until = max(recurrence.Until, localtime.GetLocalDate(occurrence.StartAt, zone))
	}
	if len(schedules) > 1 {
		if draft.SeriesID, err = insertSeries(ctx, tx, recurrence, first.start); err != nil {
			return nil, err
		}
	}
	return insertDrafts(ctx, tx, draft, schedules)
}

// scheduleOccurrence keeps the given instants, which a wall-clock time in a repeated hour cannot express.
func scheduleOccurrence(first localSchedule, occurrence Occurrence) (schedule, error) {
	startAt, endAt := occurrence.StartAt.Truncate(time.Second), occurrence.EndAt.Truncate(time.Second)
	local := first.moveStart(localtime.GetWallClock(startAt, first.zone))
	local.end = local.start.Add(endAt.Sub(startAt))
	resolved, err := local.resolveInstants()
	resolved.StartAt, resolved.EndAt = startAt, endAt
	return resolved, err
}
