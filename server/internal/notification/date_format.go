package notification

import (
	"strings"
	"time"

	"korak/server/internal/translation"
)

const (
	timeLayout = "15:04"
	// Within this period after a notification was created, a weekday identifies the date.
	weekdayOnlyPeriod = 5 * 24 * time.Hour
)

// formatDate returns "10 January".
func (r bodyRenderer) formatDate(instant time.Time) string {
	return r.formatTime("notificationDateFormat", instant)
}

// formatDateTime returns "Sun 10 Jan, 11:00".
func (r bodyRenderer) formatDateTime(instant time.Time) string {
	return r.formatTime("notificationDateTimeFormat", instant)
}

// formatUpcomingTime returns "Sunday at 11:00" for the next few days, and formatDateTime otherwise.
func (r bodyRenderer) formatUpcomingTime(instant time.Time) string {
	if instant.After(r.createdAt) && instant.Sub(r.createdAt) < weekdayOnlyPeriod {
		return r.formatTime("notificationWeekdayTimeFormat", instant)
	}
	return r.formatDateTime(instant)
}

func (r bodyRenderer) formatTime(formatMessageID string, instant time.Time) string {
	weekdayIndex, monthIndex := int(instant.Weekday()), int(instant.Month()-time.January)
	return r.RenderMessage(formatMessageID, translation.Values{
		"Weekday":      r.getListedName("notificationWeekdays", weekdayIndex),
		"ShortWeekday": r.getListedName("notificationShortWeekdays", weekdayIndex),
		"Day":          instant.Day(),
		"Month":        r.getListedName("notificationMonths", monthIndex),
		"ShortMonth":   r.getListedName("notificationShortMonths", monthIndex),
		"Time":         instant.Format(timeLayout),
	})
}

// getListedName returns one name from a message that lists names between spaces.
func (r bodyRenderer) getListedName(messageID string, index int) string {
	return strings.Fields(r.RenderMessage(messageID, nil))[index]
}
