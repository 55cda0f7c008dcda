package icalendar

import (
	"slices"
	"time"

	ics "github.com/arran4/golang-ical"
)

// instance is one occurrence of a group, with the raw text that applies to it.
type instance struct {
	period
	text *Text
}

// expansion holds the instances of a group by their original wall-clock start, which an override keeps.
type expansion struct {
	instances map[time.Time]instance
	// seriesStart is nil for a group without a master.
	seriesStart *dateTime
	// skippedOverrides lists the overrides that removed their occurrence without replacing it.
	skippedOverrides []Entry
}

func (d decoder) expandGroup(source group, text Text) (expansion, error) {
	result := expansion{instances: map[time.Time]instance{}}
	if source.master != nil {
		if err := d.expandMaster(&result, source.master, text); err != nil {
			return expansion{}, err
		}
	}
	// The latest revision of an override comes first, and must be applied last.
	for _, override := range slices.Backward(source.overrides) {
		if getParameter(override.GetProperty(ics.ComponentPropertyRecurrenceId), ics.ParameterRange) != "" {
			return expansion{}, errInvalidRecurrence
		}
		overrideText := readText(override, text)
		if err := d.applyOverride(&result, override, overrideText); err != nil {
			result.skippedOverrides = append(result.skippedOverrides, buildSkippedEntry(overrideText, err))
		}
	}
	return result, nil
}

func (d decoder) expandMaster(result *expansion, master *ics.VEvent, text Text) error {
	if err := d.checkPublishable(master); err != nil {
		return err
	}
	first, err := d.parsePeriod(master)
	if err != nil {
		return err
	}
	result.seriesStart = &first.start
	periods, err := d.expandRecurrence(master, first)
	for originalStart, times := range periods {
		result.instances[originalStart] = instance{period: times, text: &text}
	}
	return err
}

// applyOverride ignores the override's own RRULE and RDATE, which some apps copy from the master.
func (d decoder) applyOverride(result *expansion, override *ics.VEvent, text Text) error {
	originalStart, err := d.parseOriginalStart(override, result.seriesStart)
	if err != nil {
		return err
	}
	delete(result.instances, originalStart)
	if err := d.checkPublishable(override); err != nil {
		return err
	}
	times, err := d.parsePeriod(override)
	if err != nil {
		return err
	}
	result.instances[originalStart] = instance{period: times, text: &text}
	return nil
}

func (d decoder) parseOriginalStart(override *ics.VEvent, seriesStart *dateTime) (time.Time, error) {
	property := override.GetProperty(ics.ComponentPropertyRecurrenceId)
	if seriesStart == nil {
		recurrenceID, err := d.parseProperty(property, d.VenueZone)
		return recurrenceID.wallClock, err
	}
	recurrenceID, err := d.parseProperty(property, seriesStart.zone)
	if err != nil {
		return time.Time{}, err
	}
	return alignWithSeries(recurrenceID, *seriesStart), nil
}
