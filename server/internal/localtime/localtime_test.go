package localtime_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"korak/server/internal/localtime"
)

func resolveTime(t *testing.T, zoneName, text string) time.Time {
	t.Helper()
	zone, err := localtime.LoadZone(zoneName)
	require.NoError(t, err)
	wallClock, err := localtime.ParseWallClock(text)
	require.NoError(t, err)
	return localtime.ResolveWallClock(wallClock, zone).In(zone)
}

func TestResolveWallClock(t *testing.T) {
	t.Parallel()
	for name, testCase := range map[string]struct{ zone, wallClock, expected string }{
		"winter":                     {"Europe/Ljubljana", "2027-03-23T19:00", "2027-03-23T19:00:00+01:00"},
		"just after a gap":           {"Europe/Ljubljana", "2027-03-28T03:00", "2027-03-28T03:00:00+02:00"},
		"gap east of UTC":            {"Europe/Ljubljana", "2027-03-28T02:30", "2027-03-28T03:30:00+02:00"},
		"gap west of UTC":            {"America/New_York", "2027-03-14T02:30", "2027-03-14T03:30:00-04:00"},
		"gap of half an hour":        {"Australia/Lord_Howe", "2027-10-03T02:15", "2027-10-03T02:45:00+11:00"},
		"repeated hour east of UTC":  {"Europe/Ljubljana", "2027-10-31T02:30", "2027-10-31T02:30:00+02:00"},
		"repeated hour west of UTC":  {"America/New_York", "2027-11-07T01:30", "2027-11-07T01:30:00-04:00"},
		"just after a repeated hour": {"Europe/Ljubljana", "2027-10-31T03:00", "2027-10-31T03:00:00+01:00"},
	} {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, testCase.expected, resolveTime(t, testCase.zone, testCase.wallClock).Format(time.RFC3339))
		})
	}
}

func TestLastLocalDate(t *testing.T) {
	t.Parallel()
	for name, testCase := range map[string]struct{ start, end, expected string }{
		"ends at 06:00":           {"2027-02-05T22:00", "2027-02-06T06:00", "2027-02-05"},
		"ends at 06:01":           {"2027-02-05T22:00", "2027-02-06T06:01", "2027-02-06"},
		"starts after midnight":   {"2027-02-06T00:30", "2027-02-06T04:00", "2027-02-06"},
		"ends on a shortened day": {"2027-03-27T22:00", "2027-03-28T06:30", "2027-03-28"},
	} {
		t.Run(name, func(t *testing.T) {
			startAt, endAt := resolveTime(t, "Europe/Ljubljana", testCase.start), resolveTime(t, "Europe/Ljubljana", testCase.end)

			_, lastDate := localtime.GetDateRange(startAt, endAt, startAt.Location())

			assert.Equal(t, testCase.expected, lastDate)
		})
	}
}

func TestLoadZoneRefusesNamesOutsideTheIANADatabase(t *testing.T) {
	t.Parallel()
	for _, name := range []string{"", "Local", "localtime", "./UTC", "Europe", "Europe/Atlantis"} {
		_, err := localtime.LoadZone(name)

		assert.Error(t, err, name)
	}
}
