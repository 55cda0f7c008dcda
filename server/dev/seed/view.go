package seed

import (
	"context"
	"maps"
	"net/http"
	"slices"

	"korak/server/internal/localtime"
)

// An event gets up to one more view a day for this many attendees.
const attendeesPerDailyView = 2

func (s *seeder) recordViews(ctx context.Context) error {
	for _, title := range slices.Sorted(maps.Keys(s.eventsByTitle)) {
		if err := s.recordEventViews(ctx, s.eventsByTitle[title]); err != nil {
			return err
		}
	}
	return nil
}

// recordEventViews adds guests' views on each day from publication until the event starts, more on recent days.
func (s *seeder) recordEventViews(ctx context.Context, event createdEvent) error {
	startAt := localtime.ResolveWallClock(s.resolveWallClock(event.sample.start), s.zone)
	maxDailyViewCount := 4 + event.sample.attendeeCount/attendeesPerDailyView
	for age := eventAge - day; age >= max(0, s.now.Sub(startAt)); age -= day {
		s.SetTime(s.now.Add(-age))
		recency := 1.5 - float64(age)/float64(eventAge)
		for range int(recency * s.random.Float64() * float64(maxDailyViewCount)) {
			if _, err := s.sendRequest(ctx, request{guest, http.MethodPost, event.path + "/views", nil}); err != nil {
				return err
			}
		}
	}
	return nil
}
