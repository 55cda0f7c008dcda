package event

import (
	"slices"
	"time"

	"korak/server/api"
	"korak/server/internal/apperror"
	"korak/server/internal/localtime"
	"korak/server/internal/optional"
	"korak/server/internal/validation"
)

const (
	// MaxOccurrenceCount limits the size of a series.
	MaxOccurrenceCount = 52

	daysPerWeek = 7
)

// expandRecurrence returns the schedule of each occurrence; without a recurrence there is one.
func expandRecurrence(first localSchedule, recurrence *api.Recurrence) ([]schedule, error) {
	dates := []time.Time{localtime.GetDate(first.start)}
	var err error
	if recurrence != nil {
		if dates, err = listDates(dates[0], *recurrence); err != nil {
			return nil, err
		}
	}
	schedules := make([]schedule, len(dates))
	for index, date := range dates {
		if schedules[index], err = first.repeatOnDate(date).resolveInstants(); err != nil {
			return nil, err
		}
	}
	return schedules, nil
}

func listDates(firstDate time.Time, recurrence api.Recurrence) ([]time.Time, error) {
	until, err := validateRecurrence(firstDate, recurrence)
	if err != nil {
		return nil, err
	}
	skippedDates := sortSkippedDates(recurrence)
	var dates []time.Time
	for index := 0; ; index++ {
		date := getOccurrenceDate(firstDate, recurrence, index)
		if date.After(until) {
			break
		}
		if _, isSkipped := slices.BinarySearch(skippedDates, localtime.FormatDate(date)); isSkipped {
			continue
		}
		if len(dates) == MaxOccurrenceCount {
			lastValidDate := localtime.FormatDate(dates[len(dates)-1])
			return nil, apperror.BadRequest(api.ErrorCodeTooManyOccurrences,
				"recurrence.until %s exceeds the limit of %d occurrences; the last valid date is %s",
				recurrence.Until, MaxOccurrenceCount, lastValidDate).
				WithDetails(api.ErrorDetails{Limit: new(MaxOccurrenceCount), LastValidDate: &lastValidDate})
		}
		dates = append(dates, date)
	}
	if len(dates) == 0 {
		return nil, validation.NewFieldError("recurrence.skippedDates", api.FieldErrorCodeInvalid, "skips every occurrence")
	}
	return dates, nil
}

func validateRecurrence(firstDate time.Time, recurrence api.Recurrence) (until time.Time, err error) {
	var validator validation.Validator
	if recurrence.Rule == api.RecurrenceRuleCustom {
		validator.AddError("recurrence.rule", api.FieldErrorCodeInvalid, "%q is reserved for imported series", recurrence.Rule)
	}
	until = checkTime(&validator, "recurrence.until", recurrence.Until, localtime.ParseDate)
	if until.Before(firstDate) {
		validator.AddError("recurrence.until", api.FieldErrorCodeNotAfterStart, "%s is before the date of startAt", recurrence.Until)
	}
	for _, date := range optional.GetOrZero(recurrence.SkippedDates) {
		checkTime(&validator, "recurrence.skippedDates", date, localtime.ParseDate)
	}
	return until, validator.Err()
}

func getOccurrenceDate(firstDate time.Time, recurrence api.Recurrence, index int) time.Time {
	switch recurrence.Rule {
	case api.RecurrenceRuleMonthly:
		month := time.Date(firstDate.Year(), firstDate.Month()+time.Month(index), 1, 0, 0, 0, 0, time.UTC)
		weekStart := month.AddDate(0, 0, getWeekIndex(firstDate)*daysPerWeek)
		if repeatsOnLastWeekday(firstDate, recurrence) {
			weekStart = month.AddDate(0, 1, -daysPerWeek)
		}
		return weekStart.AddDate(0, 0, int(firstDate.Weekday()-weekStart.Weekday()+daysPerWeek)%daysPerWeek)
	case api.RecurrenceRuleBiweekly:
		return firstDate.AddDate(0, 0, index*2*daysPerWeek)
	default:
		return firstDate.AddDate(0, 0, index*daysPerWeek)
	}
}

// repeatsOnLastWeekday tells "last Saturday" from "fourth Saturday". A fifth weekday is always
// the last, because most months have none.
func repeatsOnLastWeekday(firstDate time.Time, recurrence api.Recurrence) bool {
	const fifthWeekIndex = 4
	if recurrence.Rule != api.RecurrenceRuleMonthly || !isInLastWeek(firstDate) {
		return false
	}
	return recurrence.IsLastWeekday == nil || *recurrence.IsLastWeekday || getWeekIndex(firstDate) == fifthWeekIndex
}

// getWeekIndex returns 0 for the first such weekday of a month, 1 for the second, and so on.
func getWeekIndex(date time.Time) int {
	return (date.Day() - 1) / daysPerWeek
}

func isInLastWeek(date time.Time) bool {
	return date.AddDate(0, 0, daysPerWeek).Month() != date.Month()
}

// sortSkippedDates returns the distinct skipped dates in order. The result is never nil.
func sortSkippedDates(recurrence api.Recurrence) []string {
	dates := append([]string{}, optional.GetOrZero(recurrence.SkippedDates)...)
	slices.Sort(dates)
	return slices.Compact(dates)
}

// isSameRecurrence reports whether submitted, sent with an occurrence at start, restates stored.
func isSameRecurrence(stored, submitted api.Recurrence, start time.Time) bool {
	changesWeek := stored.IsLastWeekday != nil && submitted.IsLastWeekday != nil &&
		*stored.IsLastWeekday != *submitted.IsLastWeekday && isInLastWeek(start)
	return !changesWeek && stored.Rule == submitted.Rule && stored.Until == submitted.Until &&
		slices.Equal(sortSkippedDates(stored), sortSkippedDates(submitted))
}
