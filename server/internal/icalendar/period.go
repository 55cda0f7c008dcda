package icalendar

import (
	"regexp"
	"strconv"
	"strings"
	"time"

	ics "github.com/arran4/golang-ical"

	"korak/server/internal/localtime"
)

// The digit limits keep the sum within the range of time.Duration.
var durationPattern = regexp.MustCompile(`^\+?P(?:(\d{1,3})W)?(?:(\d{1,4})D)?(?:T(?:(\d{1,5})H)?(?:(\d{1,7})M)?(?:(\d{1,9})S)?)?$`)

// period is the start and length of one occurrence.
type period struct {
	start dateTime
	// Across a daylight saving change, wallClockLength keeps the end's reading and exactLength the elapsed time.
	wallClockLength time.Duration
	exactLength     time.Duration
}

func (p period) resolveInstants() (startAt, endAt time.Time) {
	startAt = p.start.getInstant()
	endAt = localtime.ResolveWallClock(p.start.wallClock.Add(p.wallClockLength), p.start.zone).Add(p.exactLength)
	// A start inside a daylight saving gap can move to or past the end.
	if !endAt.After(startAt) {
		endAt = startAt.Add(p.wallClockLength + p.exactLength)
	}
	return startAt, endAt
}

func (p timeParser) parsePeriod(component *ics.VEvent) (period, error) {
	start, err := p.parseProperty(component.GetProperty(ics.ComponentPropertyDtStart), p.venueZone)
	if err != nil {
		return period{}, err
	}
	floatingZone := start.zone
	if start.zone == time.UTC && !start.isDate && p.calendarZone != nil && getValue(component, ics.ComponentPropertyRrule) != "" {
		start = start.convertToZone(p.calendarZone)
	}
	if getValue(component, ics.ComponentPropertyDtEnd) != "" {
		end, err := p.parseProperty(component.GetProperty(ics.ComponentPropertyDtEnd), floatingZone)
		if err != nil {
			return period{}, err
		}
		return buildPeriodFromEnd(start, end)
	}
	if duration := getValue(component, ics.ComponentPropertyDuration); duration != "" {
		return buildPeriodFromDuration(start, duration)
	}
	return buildPeriod(start, 0, 0), nil
}

// parseAddedPeriod parses one value of RDATE: a start, start/end or start/duration.
func (p timeParser) parseAddedPeriod(text, zoneID string, first period) (period, error) {
	startText, endText, hasEnd := strings.Cut(text, "/")
	start, err := p.parseValue(startText, zoneID, first.start.zone)
	if err != nil {
		return period{}, err
	}
	added := first
	added.start.wallClock = alignWithSeries(start, first.start)
	if !hasEnd {
		return added, nil
	}
	if end, err := p.parseValue(endText, zoneID, first.start.zone); err == nil {
		return buildPeriodFromEnd(added.start, end)
	}
	return buildPeriodFromDuration(added.start, endText)
}

func buildPeriodFromEnd(start, end dateTime) (period, error) {
	length := end.convertToZone(start.zone).wallClock.Sub(start.wallClock)
	if length < 0 {
		length += localtime.Day
	}
	if length < 0 {
		return period{}, errInvalidTime
	}
	return buildPeriod(start, length, 0), nil
}

func buildPeriodFromDuration(start dateTime, duration string) (period, error) {
	match := durationPattern.FindStringSubmatch(normalizeKeyword(duration))
	if match == nil {
		return period{}, errInvalidTime
	}
	parsePart := func(index int, unit time.Duration) time.Duration {
		count, _ := strconv.Atoi(match[index]) // An absent part counts as zero.
		return time.Duration(count) * unit
	}
	wallClockLength := parsePart(1, 7*localtime.Day) + parsePart(2, localtime.Day)
	exactLength := parsePart(3, time.Hour) + parsePart(4, time.Minute) + parsePart(5, time.Second)
	return buildPeriod(start, wallClockLength, exactLength), nil
}

// buildPeriod gives an entry without a length its whole date, or else one hour.
func buildPeriod(start dateTime, wallClockLength, exactLength time.Duration) period {
	switch {
	case wallClockLength+exactLength >= time.Minute:
		return period{start: start, wallClockLength: wallClockLength, exactLength: exactLength}
	case start.isDate:
		return period{start: start, wallClockLength: localtime.Day}
	default:
		return period{start: start, exactLength: time.Hour}
	}
}

// alignWithSeries returns the wall-clock start that an EXDATE, RDATE or RECURRENCE-ID names in a
// series. If the value or the series is all-day, only the value's local date counts.
func alignWithSeries(value, seriesStart dateTime) time.Time {
	// In an all-day series, a UTC time such as 23:00 stands for local midnight.
	isLocalMidnightInUTC := value.zone == time.UTC && !value.wallClock.Equal(localtime.GetDate(value.wallClock))
	if !seriesStart.isDate || isLocalMidnightInUTC {
		value = value.convertToZone(seriesStart.zone)
	}
	if !value.isDate && !seriesStart.isDate {
		return value.wallClock
	}
	timeOfDay := seriesStart.wallClock.Sub(localtime.GetDate(seriesStart.wallClock))
	return localtime.GetDate(value.wallClock).Add(timeOfDay)
}
