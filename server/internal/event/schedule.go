package event

import (
	"time"

	"korak/server/api"
	"korak/server/internal/apperror"
	"korak/server/internal/localtime"
	"korak/server/internal/validation"
)

const (
	// MaxDurationDays limits the length of one occurrence.
	MaxDurationDays = 31

	minYear = 2000
	maxYear = 2199
)

// schedule is the stored times of one occurrence.
type schedule struct {
	TimeZone    string
	StartAt     time.Time
	EndAt       time.Time
	RegOpensAt  *time.Time
	RegClosesAt *time.Time
}

// localSchedule is a schedule in wall-clock times. An absent registration time is zero.
type localSchedule struct {
	zone      *time.Location
	start     time.Time
	end       time.Time
	regOpens  time.Time
	regCloses time.Time
}

func (s schedule) convertToLocal() (localSchedule, error) {
	zone, err := localtime.LoadZone(s.TimeZone)
	if err != nil {
		return localSchedule{}, err
	}
	// Requests have no seconds, so those of an imported time must not count as an edit.
	getWallClock := func(instant time.Time) time.Time { return localtime.GetWallClock(instant, zone).Truncate(time.Minute) }
	local := localSchedule{zone: zone, start: getWallClock(s.StartAt), end: getWallClock(s.EndAt)}
	if s.RegOpensAt != nil {
		local.regOpens = getWallClock(*s.RegOpensAt)
	}
	if s.RegClosesAt != nil {
		local.regCloses = getWallClock(*s.RegClosesAt)
	}
	return local, nil
}

// resolveInstants validates the wall-clock times and converts them to instants.
func (l localSchedule) resolveInstants() (schedule, error) {
	if err := l.validateTimes(); err != nil {
		return schedule{}, err
	}
	resolved := schedule{
		TimeZone: l.zone.String(),
		StartAt:  localtime.ResolveWallClock(l.start, l.zone),
		EndAt:    localtime.ResolveWallClock(l.end, l.zone),
	}
	// A start inside a daylight-saving gap can move to or past the end.
	if !resolved.EndAt.After(resolved.StartAt) {
		resolved.EndAt = resolved.StartAt.Add(l.end.Sub(l.start))
	}
	if !l.regOpens.IsZero() {
		resolved.RegOpensAt = new(localtime.ResolveWallClock(l.regOpens, l.zone))
	}
	if !l.regCloses.IsZero() {
		resolved.RegClosesAt = new(localtime.ResolveWallClock(l.regCloses, l.zone))
	}
	return resolved, nil
}

func (l localSchedule) validateTimes() error {
	var validator validation.Validator
	checkYear(&validator, "startAt", l.start)
	if !l.end.After(l.start) {
		validator.AddError("endAt", api.FieldErrorCodeNotAfterStart, "%s must be after startAt %s",
			localtime.FormatWallClock(l.end), localtime.FormatWallClock(l.start))
	}
	if !l.regCloses.IsZero() && !l.regCloses.After(l.regOpens) {
		validator.AddError("regClosesAt", api.FieldErrorCodeNotAfterStart, "%s must be after regOpensAt %s",
			localtime.FormatWallClock(l.regCloses), localtime.FormatWallClock(l.regOpens))
	}
	if l.end.Sub(l.start) > MaxDurationDays*localtime.Day {
		return apperror.BadRequest(api.ErrorCodeDurationTooLong,
			"endAt %s is more than %d days after startAt; use a recurrence to create a series",
			localtime.FormatWallClock(l.end), MaxDurationDays).
			WithDetails(api.ErrorDetails{Limit: new(MaxDurationDays)})
	}
	return validator.Err()
}

// moveStart sets the start. The closing time keeps its offset from it; the opening time stays.
func (l localSchedule) moveStart(start time.Time) localSchedule {
	if !l.regCloses.IsZero() {
		l.regCloses = l.regCloses.Add(start.Sub(l.start))
	}
	l.start = start
	return l
}

// repeatOnDate returns the same wall-clock times for an occurrence that starts on date.
func (l localSchedule) repeatOnDate(date time.Time) localSchedule {
	offset := date.Sub(localtime.GetDate(l.start))
	l.end = l.end.Add(offset)
	return l.moveStart(l.start.Add(offset))
}

func checkYear(validator *validation.Validator, field string, value time.Time) {
	if year := value.Year(); year < minYear || year > maxYear {
		validator.AddError(field, api.FieldErrorCodeInvalid, "has the year %d; the range is %d to %d", year, minYear, maxYear)
	}
}
