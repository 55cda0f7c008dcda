package statistics

import (
	"cmp"
	"time"

	"korak/server/api"
	"korak/server/internal/localtime"
	"korak/server/internal/optional"
	"korak/server/internal/validation"
)

// filter limits a report to an inclusive range of venue dates and, unless profileID is empty, to one profile.
type filter struct {
	startDate time.Time
	endDate   time.Time
	profileID string
}

func checkFilter(startDate, endDate, profileID *string) (filter, error) {
	var validator validation.Validator
	parseDate := func(field, text string) time.Time {
		date, err := localtime.ParseDate(text)
		if err != nil {
			validator.AddError(field, api.FieldErrorCodeInvalid, "%q is not a calendar date", text)
		}
		return date
	}
	result := filter{profileID: optional.GetOrZero(profileID)}
	result.startDate = parseDate("startDate", cmp.Or(optional.GetOrZero(startDate), "0000-01-01"))
	result.endDate = parseDate("endDate", cmp.Or(optional.GetOrZero(endDate), "9999-12-31"))
	if result.endDate.Before(result.startDate) {
		validator.AddError("endDate", api.FieldErrorCodeNotAfterStart, "is before startDate %s", localtime.FormatDate(result.startDate))
	}
	return result, validator.Err()
}

// resolveInterval returns the instants between which the range lies in zone; end is exclusive.
func (f filter) resolveInterval(zone *time.Location) (start, end time.Time) {
	return localtime.ResolveWallClock(f.startDate, zone), localtime.ResolveWallClock(f.endDate.Add(localtime.Day), zone)
}
