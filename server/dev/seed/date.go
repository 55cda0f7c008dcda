package seed

import (
	"time"

	"korak/server/internal/localtime"
)

const day = 24 * time.Hour

// relativeTime is a start time that depends on when the sample data is created.
// The argument and the result of resolveTime are wall-clock times.
type relativeTime interface {
	resolveTime(now time.Time) time.Time
}

// afterDays is a time of day, dayCount days from today.
type afterDays struct{ dayCount, hour, minute int }

func (a afterDays) resolveTime(now time.Time) time.Time {
	timeOfDay := time.Duration(a.hour)*time.Hour + time.Duration(a.minute)*time.Minute
	return localtime.GetDate(now).AddDate(0, 0, a.dayCount).Add(timeOfDay)
}

// afterWeeks is a time of day, weekCount weeks from the next such weekday, which may be today.
type afterWeeks struct {
	weekCount    int
	weekday      time.Weekday
	hour, minute int
}

func (a afterWeeks) resolveTime(now time.Time) time.Time {
	daysUntilWeekday := int(a.weekday-now.Weekday()+7) % 7
	return afterDays{daysUntilWeekday + 7*a.weekCount, a.hour, a.minute}.resolveTime(now)
}

// withinOneDay is this evening or tomorrow morning, near enough for a change to be last-minute.
type withinOneDay struct{}

func (withinOneDay) resolveTime(now time.Time) time.Time {
	if now.Hour() < 12 {
		return afterDays{0, 17, 0}.resolveTime(now)
	}
	return afterDays{1, 10, 0}.resolveTime(now)
}
