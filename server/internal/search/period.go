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

// periodFilter matches events that overlap a range of local dates and end after an instant.
type periodFilter struct {
	startDate time.Time
	endDate   time.Time
	endsAfter time.Time
}

func checkPeriodFilter(validator *validation.Validator, params api.SearchEventsParams) periodFilter {
	startDate, endDate := validator.CheckDateRange(params.StartDate, params.EndDate)
	return periodFilter{startDate: startDate, endDate: endDate, endsAfter: optional.GetOrZero(params.EndsAfter)}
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
