package event_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"korak/server/api"
	"korak/server/internal/auth"
	"korak/server/internal/database"
	"korak/server/internal/event"
	"korak/server/test/apitest"
)

func createHourLongDrafts(t *testing.T, starts ...time.Time) *apitest.Event {
	t.Helper()
	server := apitest.NewServer(t)
	organizer := server.NewUser()
	input := apitest.BuildEventInput(apitest.WithSchool(organizer.CreateSchool().ID))
	var occurrences []event.Occurrence
	for _, startAt := range starts {
		occurrences = append(occurrences, event.Occurrence{StartAt: startAt, EndAt: startAt.Add(time.Hour)})
	}
	ctx := auth.WithCaller(t.Context(), auth.Caller{UserID: organizer.User.ID})
	eventIDs, err := database.WriteResult(ctx, server.DB, func(tx *database.Tx) ([]string, error) {
		return new(event.Service).CreateDrafts(ctx, tx, input, occurrences)
	})
	require.NoError(t, err)
	return organizer.OpenEvent(eventIDs[0])
}

func TestExplicitOccurrencesFormACustomSeries(t *testing.T) {
	t.Parallel()
	draft := createHourLongDrafts(t, apitest.StartTime.Add(24*time.Hour), apitest.StartTime.Add(80*time.Hour))

	assert.Equal(t, new(api.RecurrenceRuleCustom), draft.SeriesRule)
	assert.Equal(t, []string{"Jan 12 10:00", "Jan 14 18:00"}, mapOccurrences(draft, formatStart))
}

func TestOneExplicitOccurrenceIsASingleEvent(t *testing.T) {
	t.Parallel()
	assert.Nil(t, createHourLongDrafts(t, apitest.StartTime).SeriesID)
}

func TestEditKeepsTheSecondInstantOfARepeatedHour(t *testing.T) {
	t.Parallel()
	draft := createHourLongDrafts(t, apitest.StartTime, time.Date(2027, time.October, 31, 1, 30, 0, 0, time.UTC))

	draft.UpdateFollowing(apitest.WithTitle("Renamed"))

	assert.Equal(t, []string{"09:00Z–10:00Z", "01:30Z–02:30Z"}, mapOccurrences(draft, formatUTCTimes))
}
