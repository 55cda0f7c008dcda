package icalendar_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"korak/server/api"
)

var weeklyMaster = buildEvent("RRULE:FREQ=WEEKLY;COUNT=3", "LOCATION:Studio 1")

const secondRecurrenceID = "RECURRENCE-ID:20270209T180000Z"

func TestOverrideMovesOneOccurrence(t *testing.T) {
	entry := decodeOnlyEntry(t, buildEvent(secondRecurrenceID, "DTSTART:20270210T200000"), weeklyMaster)

	assert.Equal(t, "2 Feb 19:00, 10 Feb 20:00, 16 Feb 19:00", formatStarts(entry))
}

func TestMovedOccurrenceKeepsItsKey(t *testing.T) {
	original := decodeOnlyEntry(t, weeklyMaster)

	moved := decodeOnlyEntry(t, weeklyMaster, buildEvent(secondRecurrenceID, "DTSTART:20270210T200000"))

	assert.Equal(t, original.Occurrences[1].Key, moved.Occurrences[1].Key)
}

func TestRuleOfOverrideIsIgnored(t *testing.T) {
	entry := decodeOnlyEntry(t, weeklyMaster, buildEvent(secondRecurrenceID, "DTSTART:20270209T200000", "RRULE:FREQ=DAILY"))

	assert.Len(t, entry.Occurrences, 3)
}

func TestAllDayOverrideMatchesByLocalDate(t *testing.T) {
	entry := decodeOnlyEntry(t,
		buildEvent("DTSTART;VALUE=DATE:20270202", "RRULE:FREQ=WEEKLY;COUNT=2"),
		buildEvent("RECURRENCE-ID;TZID=Tokyo Standard Time:20270209T000000", "DTSTART;VALUE=DATE:20270210"))

	assert.Equal(t, "2 Feb 00:00, 10 Feb 00:00", formatStarts(entry))
}

func TestOverrideWithoutMasterIsAnEvent(t *testing.T) {
	entry := decodeOnlyEntry(t, buildEvent(secondRecurrenceID, "DTSTART:20270209T200000"))

	assert.Equal(t, "9 Feb 20:00", formatStarts(entry))
}

func TestCancelledOverrideSkipsOnlyItsOccurrence(t *testing.T) {
	entries := decodeEntries(t, weeklyMaster, buildEvent(secondRecurrenceID, "STATUS:CANCELLED"))

	require.Len(t, entries, 2)
	assert.Equal(t, "2 Feb 19:00, 16 Feb 19:00", formatStarts(entries[0]))
	assert.Equal(t, api.ImportSkipReasonCancelled, entries[1].SkipReason)
}

func TestOverrideWithOtherTextIsASeparateEntry(t *testing.T) {
	entries := decodeEntries(t, weeklyMaster, buildEvent(secondRecurrenceID, "DTSTART:20270209T190000", "LOCATION:Studio 2"))

	require.Len(t, entries, 2)
	assert.Equal(t, "2 Feb 19:00, 16 Feb 19:00", formatStarts(entries[0]))
	assert.Equal(t, "Studio 2", entries[1].Location)
}

func TestLatestRevisionReplacesEarlierOnes(t *testing.T) {
	entry := decodeOnlyEntry(t, buildEvent("SEQUENCE:1"), buildEvent("SEQUENCE:2", "DTSTART:20270203T190000"))

	assert.Equal(t, "3 Feb 19:00", formatStarts(entry))
}

func TestEventsWithoutDistinctUIDsGetDistinctKeys(t *testing.T) {
	for _, uidLine := range []string{"UID:", "UID:shared"} {
		entries := decodeEntries(t, buildEvent(uidLine), buildEvent(uidLine, "DTSTART:20270203T190000"))

		require.Len(t, entries, 2)
		assert.NotEqual(t, entries[0].Occurrences[0].Key, entries[1].Occurrences[0].Key)
	}
}

func TestSeriesAtAnotherTimeKeepsItsKeys(t *testing.T) {
	original := decodeOnlyEntry(t, weeklyMaster)

	moved := decodeOnlyEntry(t, buildEvent("RRULE:FREQ=WEEKLY;COUNT=3", "DTSTART:20270202T200000"))

	assert.Equal(t, original.Occurrences[1].Key, moved.Occurrences[1].Key)
}

func TestOccurrencesOnOneDateGetDistinctKeys(t *testing.T) {
	entry := decodeOnlyEntry(t, buildEvent("RDATE:20270202T210000"))

	assert.NotEqual(t, entry.Occurrences[0].Key, entry.Occurrences[1].Key)
}
