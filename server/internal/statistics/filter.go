package statistics

import (
	"time"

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
	result := filter{profileID: optional.GetOrZero(profileID)}
	result.startDate, result.endDate = validator.CheckDateRange(startDate, endDate)
	return result, validator.Err()
}

// resolveInterval returns the instants between which the range lies in zone; end is exclusive.
func (f filter) resolveInterval(zone *time.Location) (start, end time.Time) {
	return localtime.ResolveWallClock(f.startDate, zone), localtime.ResolveWallClock(f.endDate.Add(localtime.Day), zone)
}
