package icalendar_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"korak/server/api"
	"korak/server/internal/icalendar"
)

func TestDecodeSkipsEntryAndKeepsTheNext(t *testing.T) {
	for line, expectedReason := range map[string]api.ImportSkipReason{
		"STATUS:CANCELLED":                               api.ImportSkipReasonCancelled,
		"CLASS:PRIVATE":                                  api.ImportSkipReasonPrivate,
		"CLASS:CONFIDENTIAL":                             api.ImportSkipReasonPrivate,
		"DTSTART:20270111T090000":                        api.ImportSkipReasonPast,
		"DTSTART:20280111T100000":                        api.ImportSkipReasonTooFarAhead,
		"DTSTART:":                                       api.ImportSkipReasonInvalidTime,
		"DTSTART:20270230T190000":                        api.ImportSkipReasonInvalidTime,
		"DTEND:20270101T190000":                          api.ImportSkipReasonInvalidTime,
		"DURATION:-PT1H":                                 api.ImportSkipReasonInvalidTime,
		"DURATION:P31DT1M":                               api.ImportSkipReasonDurationTooLong,
		"DTEND:99991231T000000":                          api.ImportSkipReasonDurationTooLong,
		"LOCATION:\xc8rnomelj":                           api.ImportSkipReasonInvalidText,
		"RRULE:FREQ=SOMETIMES":                           api.ImportSkipReasonInvalidRecurrence,
		"RRULE:FREQ=MONTHLY;BYDAY=53MO":                  api.ImportSkipReasonInvalidRecurrence,
		"RRULE:FREQ=WEEKLY;INTERVAL=9223372036854775807": api.ImportSkipReasonInvalidRecurrence,
		"EXRULE:FREQ=MONTHLY":                            api.ImportSkipReasonInvalidRecurrence,
		`EXDATE;TZID="Europe:20270209T190000`:            api.ImportSkipReasonInvalidRecurrence,
		"RRULE:FREQ=SECONDLY":                            api.ImportSkipReasonRepeatsTooOften,
		"RRULE:FREQ=DAILY;BYHOUR=10,19":                  api.ImportSkipReasonRepeatsTooOften,
		"RRULE:FREQ=HOURLY;INTERVAL=2;BYHOUR=20":         api.ImportSkipReasonRepeatsTooOften,
	} {
		t.Run(line, func(t *testing.T) {
			entries := decodeEntries(t, buildEvent(line), buildEvent("UID:next"))

			require.Len(t, entries, 2)
			assert.Equal(t, icalendar.Entry{Text: icalendar.Text{Title: "Salsa basics"}, SkipReason: expectedReason}, entries[0])
			assert.Len(t, entries[1].Occurrences, 1)
		})
	}
}

func TestCancellationMessageIsSkipped(t *testing.T) {
	assert.Equal(t, api.ImportSkipReasonCancelled, decodeOnlyEntry(t, "METHOD:CANCEL", buildEvent()).SkipReason)
}

func TestSeriesWithRangeOverrideIsSkipped(t *testing.T) {
	entry := decodeOnlyEntry(t, weeklyMaster, buildEvent("RECURRENCE-ID;RANGE=THISANDFUTURE:20270209T190000"))

	assert.Equal(t, api.ImportSkipReasonInvalidRecurrence, entry.SkipReason)
}
