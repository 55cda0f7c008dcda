package icalendar_test

import (
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"korak/server/internal/icalendar"
	"korak/server/internal/localtime"
	"korak/server/test/icstest"
)

var (
	ljubljanaZone, _ = localtime.LoadZone("Europe/Ljubljana")

	decodeOptions = icalendar.DecodeOptions{
		VenueZone:          ljubljanaZone,
		From:               time.Date(2027, time.January, 11, 9, 0, 0, 0, time.UTC),
		Until:              time.Date(2028, time.January, 11, 9, 0, 0, 0, time.UTC),
		MaxOccurrenceCount: 52,
		MaxDuration:        31 * localtime.Day,
	}

	buildEvent = icstest.BuildEvent
)

func decodeFile(t *testing.T, file string) []icalendar.Entry {
	t.Helper()
	entries, err := icalendar.Decode(strings.NewReader(file), decodeOptions)
	require.NoError(t, err)
	return slices.Collect(entries)
}

func decodeEntries(t *testing.T, contents ...string) []icalendar.Entry {
	t.Helper()
	return decodeFile(t, icstest.BuildFile(contents...))
}

func decodeOnlyEntry(t *testing.T, contents ...string) icalendar.Entry {
	t.Helper()
	entries := decodeEntries(t, contents...)
	require.Len(t, entries, 1)
	return entries[0]
}

func formatVenueTime(instant time.Time) string {
	return instant.In(ljubljanaZone).Format("2 Jan 15:04")
}

func formatStarts(entry icalendar.Entry) string {
	var starts []string
	for _, occurrence := range entry.Occurrences {
		starts = append(starts, formatVenueTime(occurrence.StartAt))
	}
	return strings.Join(starts, ", ")
}

func formatPeriods(entry icalendar.Entry) string {
	var periods []string
	for _, occurrence := range entry.Occurrences {
		periods = append(periods, formatVenueTime(occurrence.StartAt)+" – "+formatVenueTime(occurrence.EndAt))
	}
	return strings.Join(periods, ", ")
}
