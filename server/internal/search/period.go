package search

import (
	"database/sql"
	"slices"
	"time"

	"korak/server/api"
	"korak/server/internal/event"
	"korak/server/internal/localtime"
	"korak/server/internal/optional"
	"korak/server/internal/validation"
)

// maxEventSpan exceeds the duration of every event, also across a change of offset.
const maxEventSpan = (event.MaxDurationDays + 1) * localtime.Day

var (
	minDate = time.Time{}
	maxDate = time.Date(9999, time.December, 31, 0, 0, 0, 0, time.UTC)
)

// periodFilter matches events that overlap a range of local dates and end after an instant.
type periodFilter struct {
	startDate time.Time
	endDate   time.Time
	endsAfter time.Time
}

func checkPeriodFilter(validator *validation.Validator, params api.SearchEventsParams) periodFilter {
	filter := periodFilter{
		startDate: checkDate(validator, "startDate", params.StartDate, minDate),
		endDate:   checkDate(validator, "endDate", params.EndDate, maxDate),
		endsAfter: optional.GetOrZero(params.EndsAfter),
	}
	if filter.endDate.Before(filter.startDate) {
		validator.AddError("endDate", api.FieldErrorCodeNotAfterStart, "%s is before startDate %s",
			localtime.FormatDate(filter.endDate), localtime.FormatDate(filter.startDate))
	}
	return filter
}

func checkDate(validator *validation.Validator, field string, value *string, defaultDate time.Time) time.Time {
	if value == nil {
		return defaultDate
	}
	date, err := localtime.ParseDate(*value)
	if err != nil {
		validator.AddError(field, api.FieldErrorCodeInvalid, "%q is not a calendar date", *value)
	}
	return date
}

// addConditions also derives a range of start_at, which is what the indexes can seek.
// A local date is less than a day away from the same date in UTC.
func (f periodFilter) addConditions(query *idQuery, now time.Time) {
	minEndAt := slices.MaxFunc([]time.Time{now, f.endsAfter, f.startDate.Add(-localtime.Day)}, time.Time.Compare)
	query.addCondition(`start_at BETWEEN :min_start_at AND :max_start_at`,
		sql.Named("min_start_at", minEndAt.Add(-maxEventSpan)), sql.Named("max_start_at", f.endDate.Add(2*localtime.Day)))
	query.addCondition(`end_at > :min_end_at`, sql.Named("min_end_at", minEndAt))
	query.addCondition(`last_local_date >= :start_date AND first_local_date <= :end_date`,
		sql.Named("start_date", localtime.FormatDate(f.startDate)), sql.Named("end_date", localtime.FormatDate(f.endDate)))
}
