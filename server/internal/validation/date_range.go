package validation

import (
	"time"

	"korak/server/api"
	"korak/server/internal/localtime"
)

var (
	minDate = time.Time{}
	maxDate = time.Date(9999, time.December, 31, 0, 0, 0, 0, time.UTC)
)

// CheckDateRange parses the parameters startDate and endDate. An absent one leaves that end unlimited.
func (v *Validator) CheckDateRange(startText, endText *string) (startDate, endDate time.Time) {
	startDate, endDate = v.checkDate("startDate", startText, minDate), v.checkDate("endDate", endText, maxDate)
	if endDate.Before(startDate) {
		v.AddError("endDate", api.FieldErrorCodeNotAfterStart, "%s is before startDate %s",
			localtime.FormatDate(endDate), localtime.FormatDate(startDate))
	}
	return startDate, endDate
}

func (v *Validator) checkDate(field string, value *string, defaultDate time.Time) time.Time {
	if value == nil {
		return defaultDate
	}
	date, err := localtime.ParseDate(*value)
	if err != nil {
		v.AddError(field, api.FieldErrorCodeInvalid, "%q is not a calendar date", *value)
	}
	return date
}
