package icalendar

import (
	"regexp"
	"strings"
	"time"

	"github.com/teambition/rrule-go"

	"korak/server/internal/localtime"
)

const (
	// rrule-go's time per date grows with the lists in a rule, and a huge interval overflows in it.
	maxRuleLength = 300
	maxInterval   = 10_000

	// Dates and weekdays repeat exactly after this many years.
	gregorianCycleYears = 400
)

var untilPattern = regexp.MustCompile(`UNTIL=([^;]*)`)

// parseRule returns the options of an RRULE in the wall-clock time of start.
func (p timeParser) parseRule(text string, start dateTime) (rrule.ROption, error) {
	text = strings.Trim(strings.ReplaceAll(normalizeKeyword(text), " ", ""), ";")
	if len(text) > maxRuleLength {
		return rrule.ROption{}, errInvalidRecurrence
	}
	options, err := rrule.StrToROption(text)
	if err != nil || options.Interval > maxInterval || options.Count < 0 || len(options.Byeaster) > 0 {
		return rrule.ROption{}, errInvalidRecurrence
	}
	if repeatsWithinDay(options) {
		return rrule.ROption{}, errRepeatsTooOften
	}
	options.Dtstart = start.wallClock
	options.Until = time.Date(rrule.MAXYEAR, time.December, 31, 0, 0, 0, 0, time.UTC)
	if match := untilPattern.FindStringSubmatch(text); match != nil {
		until, err := p.parseValue(match[1], "", start.zone)
		if err != nil {
			return rrule.ROption{}, errInvalidRecurrence
		}
		options.Until = until.convertToZone(start.zone).wallClock
		if until.isDate {
			options.Until = options.Until.Add(localtime.Day - time.Second)
		}
	}
	return *options, nil
}

func repeatsWithinDay(options *rrule.ROption) bool {
	if options.Freq == rrule.HOURLY && (options.Interval < 24 || len(options.Byhour) > 0) {
		return true
	}
	return options.Freq > rrule.HOURLY || len(options.Byhour) > 1 || len(options.Byminute) > 1 || len(options.Bysecond) > 1
}

// expandRule returns the rule's wall-clock starts from earliest on, up to and including the first after latest.
func expandRule(options rrule.ROption, earliest, latest time.Time) (starts []time.Time, err error) {
	// rrule-go indexes out of range for rules such as FREQ=MONTHLY;BYDAY=53MO.
	defer func() {
		if recover() != nil {
			starts, err = nil, errInvalidRecurrence
		}
	}()

	// rrule-go cannot be interrupted, and searches up to the year 9999 for a date such as 30 February.
	// Expanding in the last equivalent years before that limit makes the search 20 times shorter.
	yearOffset := (rrule.MAXYEAR - latest.Year()) / gregorianCycleYears * gregorianCycleYears
	options.Dtstart = options.Dtstart.AddDate(yearOffset, 0, 0)
	options.Until = options.Until.AddDate(yearOffset, 0, 0)
	rule, err := rrule.NewRRule(options)
	if err != nil {
		return nil, errInvalidRecurrence
	}

	// COUNT includes DTSTART, which rrule-go omits when it does not match the rule.
	occurrenceCount := 1
	getNext := rule.Iterator()
	for shiftedStart, hasNext := getNext(); hasNext && occurrenceCount != options.Count; shiftedStart, hasNext = getNext() {
		if shiftedStart.Equal(options.Dtstart) {
			continue
		}
		occurrenceCount++
		start := shiftedStart.AddDate(-yearOffset, 0, 0)
		if !start.Before(earliest) {
			starts = append(starts, start)
		}
		if start.After(latest) {
			break
		}
	}
	return starts, nil
}
