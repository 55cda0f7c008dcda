package icalendar_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestDecodeReadsStartAndEnd(t *testing.T) {
	for name, testCase := range map[string]struct {
		lines    []string
		expected string
	}{
		"floating time":           {[]string{"DTEND:20270202T203000"}, "2 Feb 19:00 – 2 Feb 20:30"},
		"UTC":                     {[]string{"DTSTART:20270202T180000Z", "DTEND:20270202T200000Z"}, "2 Feb 19:00 – 2 Feb 21:00"},
		"IANA zone":               {[]string{"DTSTART;TZID=Europe/London:20270202T190000"}, "2 Feb 20:00 – 2 Feb 21:00"},
		"Windows zone":            {[]string{`DTSTART;TZID="GMT Standard Time":20270202T190000`}, "2 Feb 20:00 – 2 Feb 21:00"},
		"zone with vendor prefix": {[]string{"DTSTART;TZID=/mozilla.org/20050126_1/Europe/London:20270202T190000"}, "2 Feb 20:00 – 2 Feb 21:00"},
		"end in another zone":     {[]string{"DTEND;TZID=Europe/London:20270202T200000"}, "2 Feb 19:00 – 2 Feb 21:00"},
		"all-day":                 {[]string{"DTSTART;VALUE=DATE:20270326", "DTEND;VALUE=DATE:20270329"}, "26 Mar 00:00 – 29 Mar 00:00"},
		"all-day without end":     {[]string{"DTSTART;VALUE=DATE:20270328"}, "28 Mar 00:00 – 29 Mar 00:00"},
		"duration":                {[]string{"DURATION:PT1H30M"}, "2 Feb 19:00 – 2 Feb 20:30"},
		"days across DST":         {[]string{"DTSTART:20270327T190000", "DURATION:P1D"}, "27 Mar 19:00 – 28 Mar 19:00"},
		"hours across DST":        {[]string{"DTSTART:20270327T220000", "DURATION:PT5H"}, "27 Mar 22:00 – 28 Mar 04:00"},
		"no end":                  {nil, "2 Feb 19:00 – 2 Feb 20:00"},
		"no length":               {[]string{"DTEND:20270202T190000"}, "2 Feb 19:00 – 2 Feb 20:00"},
		"end before start":        {[]string{"DTEND:20270202T020000"}, "2 Feb 19:00 – 3 Feb 02:00"},
		"start in DST gap":        {[]string{"DTSTART:20270328T023000", "DTEND:20270328T030000"}, "28 Mar 03:30 – 28 Mar 04:00"},
		"in progress":             {[]string{"DTSTART:20270110T190000", "DURATION:P2D"}, "10 Jan 19:00 – 12 Jan 19:00"},
		"exactly 31 days":         {[]string{"DURATION:P31D"}, "2 Feb 19:00 – 5 Mar 19:00"},
	} {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, testCase.expected, formatPeriods(decodeOnlyEntry(t, buildEvent(testCase.lines...))))
		})
	}
}

func TestUnknownZoneUsesCalendarZone(t *testing.T) {
	entry := decodeOnlyEntry(t, "X-WR-TIMEZONE:Europe/London", buildEvent("DTSTART;TZID=Customized Time Zone:20270202T190000"))

	assert.Equal(t, "2 Feb 20:00", formatStarts(entry))
	assert.True(t, entry.HasUnknownZone)
}

func TestUnknownZoneWithoutCalendarZoneUsesVenueZone(t *testing.T) {
	entry := decodeOnlyEntry(t, buildEvent("DTSTART;TZID=Customized Time Zone:20270202T190000"))

	assert.Equal(t, "2 Feb 19:00", formatStarts(entry))
	assert.True(t, entry.HasUnknownZone)
}

func TestFloatingTimeIgnoresCalendarZone(t *testing.T) {
	assert.Equal(t, "2 Feb 19:00", formatStarts(decodeOnlyEntry(t, "X-WR-TIMEZONE:Europe/London", buildEvent())))
}
