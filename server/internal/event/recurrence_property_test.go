package event

import (
	"flag"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"korak/server/api"
	"korak/server/internal/localtime"
)

// The seed is fixed unless -rapid.seed overrides it.
func TestMain(m *testing.M) {
	if err := flag.Set("rapid.seed", "20270111"); err != nil {
		panic(err)
	}
	m.Run()
}

var propertyZoneNames = []string{
	"Europe/Ljubljana", "America/New_York", "America/Santiago", "America/Havana", "Africa/Casablanca",
	"Australia/Lord_Howe", "Pacific/Chatham", "Pacific/Kiritimati", "Asia/Kathmandu", "UTC",
}

func drawSeries(t *rapid.T, rule api.RecurrenceRule) (first localSchedule, until time.Time, schedules []schedule) {
	zone, err := localtime.LoadZone(rapid.SampledFrom(propertyZoneNames).Draw(t, "zone"))
	require.NoError(t, err)
	start := time.Date(2027, time.January, rapid.IntRange(1, 730).Draw(t, "day"), 0, 30*rapid.IntRange(0, 47).Draw(t, "halfHour"), 0, 0, time.UTC)
	duration := time.Duration(rapid.IntRange(15, 3000).Draw(t, "durationMinutes")) * time.Minute
	first = localSchedule{zone: zone, start: start, end: start.Add(duration)}
	until = localtime.GetDate(start).AddDate(0, 0, 363-rapid.IntRange(0, 363).Draw(t, "daysBelowLimit"))

	schedules, err = expandRecurrence(first, &api.Recurrence{Rule: rule, Until: localtime.FormatDate(until)})
	require.NoError(t, err)
	return first, until, schedules
}

// scanForWallClock is the reference resolver: it advances a clock until it reaches or skips wallClock.
func scanForWallClock(wallClock time.Time, zone *time.Location) time.Time {
	const step = 15 * time.Minute
	instant := wallClock.Add(-localtime.Day)
	for localtime.GetWallClock(instant.Add(step), zone).Before(wallClock) {
		instant = instant.Add(step)
	}
	if localtime.GetWallClock(instant.Add(step), zone).Equal(wallClock) {
		return instant.Add(step)
	}
	return instant.Add(wallClock.Sub(localtime.GetWallClock(instant, zone)))
}

func TestWeeklySeriesRepeatsItsWallClockStartInEveryZone(t *testing.T) {
	t.Parallel()
	rapid.Check(t, func(t *rapid.T) {
		first, until, schedules := drawSeries(t, api.RecurrenceRuleWeekly)

		var expected, actual []time.Time
		for start := first.start; start.Before(until.AddDate(0, 0, 1)); start = start.AddDate(0, 0, 7) {
			expected = append(expected, scanForWallClock(start, first.zone))
		}
		for _, occurrence := range schedules {
			actual = append(actual, occurrence.StartAt)
		}
		require.Equal(t, expected, actual)
	})
}

func TestEveryOccurrenceEndsAfterItStarts(t *testing.T) {
	t.Parallel()
	rapid.Check(t, func(t *rapid.T) {
		_, _, schedules := drawSeries(t, rapid.SampledFrom([]api.RecurrenceRule{"weekly", "biweekly", "monthly"}).Draw(t, "rule"))

		for _, occurrence := range schedules {
			require.Greater(t, occurrence.EndAt, occurrence.StartAt)
		}
	})
}

func TestMonthlySeriesHasItsWeekdayOnceInEveryMonth(t *testing.T) {
	t.Parallel()
	rapid.Check(t, func(t *rapid.T) {
		first, _, schedules := drawSeries(t, api.RecurrenceRuleMonthly)

		for index, occurrence := range schedules {
			start := occurrence.StartAt.In(first.zone)
			require.Equal(t, first.start.Weekday(), start.Weekday())
			require.Equal(t, (first.start.Month()-1+time.Month(index))%12+1, start.Month())
		}
	})
}
