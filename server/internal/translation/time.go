package translation

import (
	"strings"
	"time"
)

// FormatTime renders instant, in its own zone, with a message that arranges the parts of a date.
func (t Translator) FormatTime(formatMessageID string, instant time.Time) string {
	weekdayIndex, monthIndex := int(instant.Weekday()), int(instant.Month()-time.January)
	return t.RenderMessage(formatMessageID, Values{
		"Weekday":      t.getListedName("timeWeekdays", weekdayIndex),
		"ShortWeekday": t.getListedName("timeShortWeekdays", weekdayIndex),
		"Day":          instant.Day(),
		"Month":        t.getListedName("timeMonths", monthIndex),
		"ShortMonth":   t.getListedName("timeShortMonths", monthIndex),
		"Year":         instant.Year(),
		"Time":         instant.Format("15:04"),
	})
}

// getListedName returns one name from a message that lists names between spaces.
func (t Translator) getListedName(messageID string, index int) string {
	return strings.Fields(t.RenderMessage(messageID, nil))[index]
}
