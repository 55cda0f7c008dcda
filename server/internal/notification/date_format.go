package notification

import "time"

const (
	timeLayout = "15:04"
	// Within this period after a notification was created, a weekday identifies the date.
	weekdayOnlyPeriod = 5 * 24 * time.Hour
)

// formatDate returns "10 January".
func (r bodyRenderer) formatDate(instant time.Time) string {
	return r.FormatTime("notificationDateFormat", instant)
}

// formatDateTime returns "Sun 10 Jan, 11:00".
func (r bodyRenderer) formatDateTime(instant time.Time) string {
	return r.FormatTime("notificationDateTimeFormat", instant)
}

// formatUpcomingTime returns "Sunday at 11:00" for the next few days, and formatDateTime otherwise.
func (r bodyRenderer) formatUpcomingTime(instant time.Time) string {
	if instant.After(r.createdAt) && instant.Sub(r.createdAt) < weekdayOnlyPeriod {
		return r.FormatTime("notificationWeekdayTimeFormat", instant)
	}
	return r.formatDateTime(instant)
}
