package icalendar_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestDecodeExpandsRecurrence(t *testing.T) {
	const threeWeeks = "RRULE:FREQ=WEEKLY;COUNT=3"
	for name, testCase := range map[string]struct {
		lines    []string
		expected string
	}{
		"count":                   {[]string{threeWeeks}, "2 Feb 19:00, 9 Feb 19:00, 16 Feb 19:00"},
		"until a date":            {[]string{"RRULE:FREQ=WEEKLY;UNTIL=20270209"}, "2 Feb 19:00, 9 Feb 19:00"},
		"until a UTC time":        {[]string{"RRULE:FREQ=WEEKLY;UNTIL=20270209T180000Z"}, "2 Feb 19:00, 9 Feb 19:00"},
		"trailing semicolon":      {[]string{"RRULE:FREQ=DAILY;COUNT=2;"}, "2 Feb 19:00, 3 Feb 19:00"},
		"empty rule":              {[]string{"RRULE:"}, "2 Feb 19:00"},
		"start outside the rule":  {[]string{"RRULE:FREQ=WEEKLY;BYDAY=TH;COUNT=3"}, "2 Feb 19:00, 4 Feb 19:00, 11 Feb 19:00"},
		"every second month":      {[]string{"RRULE:FREQ=MONTHLY;INTERVAL=2;BYDAY=1TU;COUNT=3"}, "2 Feb 19:00, 6 Apr 19:00, 1 Jun 19:00"},
		"last Saturday":           {[]string{"DTSTART:20270130T210000", "RRULE:FREQ=MONTHLY;BYDAY=SA;BYSETPOS=-1;COUNT=2"}, "30 Jan 21:00, 27 Feb 21:00"},
		"every 48 hours":          {[]string{"RRULE:FREQ=HOURLY;INTERVAL=48;COUNT=2"}, "2 Feb 19:00, 4 Feb 19:00"},
		"across DST":              {[]string{"DTSTART;TZID=Europe/Ljubljana:20270323T190000", "RRULE:FREQ=WEEKLY;COUNT=2"}, "23 Mar 19:00, 30 Mar 19:00"},
		"started years ago":       {[]string{"DTSTART:20150106T190000", "RRULE:FREQ=WEEKLY;UNTIL=20270120"}, "12 Jan 19:00, 19 Jan 19:00"},
		"excluded times":          {[]string{threeWeeks, "EXDATE:20270202T190000,20270216T190000"}, "9 Feb 19:00"},
		"excluded UTC time":       {[]string{threeWeeks, "EXDATE:20270209T180000Z"}, "2 Feb 19:00, 16 Feb 19:00"},
		"excluded date":           {[]string{threeWeeks, "EXDATE;VALUE=DATE:20270209"}, "2 Feb 19:00, 16 Feb 19:00"},
		"all-day excluded in UTC": {[]string{"DTSTART;VALUE=DATE:20270202", threeWeeks, "EXDATE:20270208T230000Z"}, "2 Feb 00:00, 16 Feb 00:00"},
		"added dates":             {[]string{"RDATE:20270205T200000,20270203"}, "2 Feb 19:00, 3 Feb 19:00, 5 Feb 20:00"},
	} {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, testCase.expected, formatStarts(decodeOnlyEntry(t, buildEvent(testCase.lines...))))
		})
	}
}

func TestUTCStartRepeatsInCalendarZone(t *testing.T) {
	entry := decodeOnlyEntry(t, "X-WR-TIMEZONE:Europe/Ljubljana",
		buildEvent("DTSTART:20270323T180000Z", "DTEND:20270323T200000Z", "RRULE:FREQ=WEEKLY;COUNT=2"))

	assert.Equal(t, "23 Mar 19:00 – 23 Mar 21:00, 30 Mar 19:00 – 30 Mar 21:00", formatPeriods(entry))
}

func TestAddedPeriodKeepsItsOwnLength(t *testing.T) {
	entry := decodeOnlyEntry(t, buildEvent("RDATE;VALUE=PERIOD:20270205T190000/PT3H"))

	assert.Equal(t, "2 Feb 19:00 – 2 Feb 20:00, 5 Feb 19:00 – 5 Feb 22:00", formatPeriods(entry))
}

func TestDecodeTruncatesLongSeries(t *testing.T) {
	for rule, expected := range map[string]struct {
		occurrenceCount int
		isTruncated     bool
	}{
		"FREQ=DAILY;COUNT=52": {52, false},
		"FREQ=DAILY;COUNT=53": {52, true},
		"FREQ=MONTHLY":        {12, true},
	} {
		t.Run(rule, func(t *testing.T) {
			entry := decodeOnlyEntry(t, buildEvent("RRULE:"+rule))

			assert.Len(t, entry.Occurrences, expected.occurrenceCount)
			assert.Equal(t, expected.isTruncated, entry.IsTruncated)
		})
	}
}

func TestRuleThatNeverMatchesLeavesOnlyTheStart(t *testing.T) {
	entry := decodeOnlyEntry(t, buildEvent("RRULE:FREQ=DAILY;BYMONTH=2;BYMONTHDAY=30"))

	assert.Equal(t, "2 Feb 19:00", formatStarts(entry))
}
