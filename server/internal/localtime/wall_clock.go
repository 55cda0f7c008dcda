// Package localtime converts between instants and the dates and wall-clock times of a venue.
//
// A wall-clock time is a time.Time in UTC whose fields are the clock's reading, and a date is
// such a time at 00:00. Arithmetic on them therefore ignores daylight saving.
package localtime

import "time"

const (
	// Day is the distance between two dates.
	Day = 24 * time.Hour

	wallClockLayout = "2006-01-02T15:04"
)

// ParseWallClock parses YYYY-MM-DDTHH:MM.
func ParseWallClock(text string) (time.Time, error) {
	return time.Parse(wallClockLayout, text)
}

// FormatWallClock is the inverse of ParseWallClock.
func FormatWallClock(wallClock time.Time) string {
	return wallClock.Format(wallClockLayout)
}

// GetWallClock returns what a clock in zone shows at instant.
func GetWallClock(instant time.Time, zone *time.Location) time.Time {
	return instant.UTC().Add(getOffset(instant, zone))
}

// ResolveWallClock returns the instant, in UTC, at which a clock in zone shows wallClock.
// A nonexistent time moves forward by the gap, and an ambiguous time takes the first instant;
// time.Date guarantees neither.
func ResolveWallClock(wallClock time.Time, zone *time.Location) time.Time {
	withEarlierOffset := wallClock.Add(-getOffset(wallClock.Add(-Day), zone))
	withLaterOffset := wallClock.Add(-getOffset(wallClock.Add(Day), zone))
	if !GetWallClock(withEarlierOffset, zone).Equal(wallClock) && GetWallClock(withLaterOffset, zone).Equal(wallClock) {
		return withLaterOffset
	}
	return withEarlierOffset
}

func getOffset(instant time.Time, zone *time.Location) time.Duration {
	_, offsetSeconds := instant.In(zone).Zone()
	return time.Duration(offsetSeconds) * time.Second
}
