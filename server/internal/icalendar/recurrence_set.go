package icalendar

import (
	"iter"
	"strings"
	"time"

	ics "github.com/arran4/golang-ical"

	"korak/server/internal/localtime"
)

// These bound the time and memory that one component can take.
const (
	maxRuleCount   = 4
	maxPeriodCount = 10_000
)

// recurrenceSet holds the periods of a component by their wall-clock start.
type recurrenceSet map[time.Time]period

// expandRecurrence returns first and the periods of RRULE and RDATE, without those of EXDATE.
func (d decoder) expandRecurrence(component *ics.VEvent, first period) (recurrenceSet, error) {
	periods := recurrenceSet{first.start.wallClock: first}
	rules := component.GetProperties(ics.ComponentPropertyRrule)
	if len(rules) > maxRuleCount || getValue(component, ics.ComponentPropertyExrule) != "" {
		return nil, errInvalidRecurrence
	}
	for _, rule := range rules {
		if err := d.addRulePeriods(periods, rule.Value, first); err != nil {
			return nil, err
		}
	}
	for text, zoneID := range iterateTimeValues(component, ics.ComponentPropertyRdate) {
		added, err := d.parseAddedPeriod(text, zoneID, first)
		if err != nil || len(periods) >= maxPeriodCount {
			return nil, errInvalidRecurrence
		}
		periods[added.start.wallClock] = added
	}
	for text, zoneID := range iterateTimeValues(component, ics.ComponentPropertyExdate) {
		excluded, err := d.parseValue(text, zoneID, first.start.zone)
		if err != nil {
			return nil, errInvalidRecurrence
		}
		delete(periods, alignWithSeries(excluded, first.start))
	}
	return periods, nil
}

func (d decoder) addRulePeriods(periods recurrenceSet, rule string, first period) error {
	if strings.TrimSpace(rule) == "" {
		return nil
	}
	options, err := d.parseRule(rule, first.start)
	if err != nil {
		return err
	}
	// A day's margin covers the difference between a wall-clock time and its instant.
	starts, err := expandRule(options, d.From.Add(-d.MaxDuration-localtime.Day), d.Until.Add(localtime.Day))
	for _, start := range starts {
		repeated := first
		repeated.start.wallClock = start
		periods[start] = repeated
	}
	return err
}

// iterateTimeValues yields each comma-separated value of the named properties, with its TZID.
func iterateTimeValues(component *ics.VEvent, name ics.ComponentProperty) iter.Seq2[string, string] {
	return func(yield func(text, zoneID string) bool) {
		for _, property := range component.GetProperties(name) {
			zoneID := getParameter(property, ics.ParameterTzid)
			for text := range strings.SplitSeq(property.Value, ",") {
				if strings.TrimSpace(text) != "" && !yield(text, zoneID) {
					return
				}
			}
		}
	}
}
