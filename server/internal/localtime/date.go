package localtime

import "time"

// An event that ends by this time of day belongs to the previous date.
const overnightCutoff = 6 * time.Hour

// ParseDate parses YYYY-MM-DD.
func ParseDate(text string) (time.Time, error) {
	return time.Parse(time.DateOnly, text)
}

// FormatDate is the inverse of ParseDate.
func FormatDate(date time.Time) string {
	return date.Format(time.DateOnly)
}

// GetDate returns the date of a wall-clock time.
func GetDate(wallClock time.Time) time.Time {
	return wallClock.Truncate(Day)
}

// GetLocalDate returns the date in zone at instant, as YYYY-MM-DD.
func GetLocalDate(instant time.Time, zone *time.Location) string {
	return FormatDate(instant.In(zone))
}

// GetDateRange returns the first and last local date that an event matches in a date filter.
// An event that ends by 06:00 does not match that date, unless it also starts on it.
func GetDateRange(startAt, endAt time.Time, zone *time.Location) (firstDate, lastDate string) {
	firstDate = GetLocalDate(startAt, zone)
	lastDate = FormatDate(GetWallClock(endAt, zone).Add(-overnightCutoff - time.Nanosecond))
	return firstDate, max(firstDate, lastDate)
}
