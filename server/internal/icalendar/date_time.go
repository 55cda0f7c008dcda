package icalendar

import (
	"cmp"
	"regexp"
	"strings"
	"time"

	ics "github.com/arran4/golang-ical"

	"korak/server/internal/localtime"
)

const (
	dateLayout     = "20060102"
	dateTimeLayout = "20060102T150405"
)

// vendorPrefixPattern matches the start of a TZID such as /mozilla.org/20050126_1/Europe/Berlin.
var vendorPrefixPattern = regexp.MustCompile(`^/([^A-Z/][^/]*/)*`)

// dateTime is a DATE or DATE-TIME value.
type dateTime struct {
	wallClock      time.Time
	zone           *time.Location
	isDate         bool
	hasUnknownZone bool
}

func (d dateTime) getInstant() time.Time {
	return localtime.ResolveWallClock(d.wallClock, d.zone)
}

func (d dateTime) convertToZone(zone *time.Location) dateTime {
	if !d.isDate && d.zone != zone {
		d.wallClock = localtime.GetWallClock(d.getInstant(), zone)
	}
	d.zone = zone
	return d
}

// timeParser reads the time values of one file.
type timeParser struct {
	venueZone *time.Location
	// calendarZone is the file's X-WR-TIMEZONE, or nil.
	calendarZone *time.Location
	zonesByID    map[string]*time.Location
}

func newTimeParser(calendar *ics.Calendar, venueZone *time.Location) timeParser {
	parser := timeParser{venueZone: venueZone, zonesByID: map[string]*time.Location{}}
	parser.calendarZone = parser.findZone(getCalendarValue(calendar, ics.PropertyXWRTimezone))
	return parser
}

// findZone returns the zone with an IANA or Windows name, or nil.
func (p timeParser) findZone(zoneID string) *time.Location {
	if zone, isCached := p.zonesByID[zoneID]; isCached {
		return zone
	}
	zone, err := localtime.LoadZone(vendorPrefixPattern.ReplaceAllString(zoneID, ""))
	if err != nil {
		zone = ics.WindowsTimezoneToIANA(zoneID)
	}
	p.zonesByID[zoneID] = zone
	return zone
}

// parseProperty parses a property with one value. Dates and floating times are in floatingZone.
func (p timeParser) parseProperty(property *ics.IANAProperty, floatingZone *time.Location) (dateTime, error) {
	if property == nil {
		return dateTime{}, errInvalidTime
	}
	return p.parseValue(property.Value, getParameter(property, ics.ParameterTzid), floatingZone)
}

func (p timeParser) parseValue(text, zoneID string, floatingZone *time.Location) (dateTime, error) {
	text, isUTC := strings.CutSuffix(normalizeKeyword(text), "Z")
	if date, err := time.Parse(dateLayout, text); err == nil {
		return dateTime{wallClock: date, zone: floatingZone, isDate: true}, nil
	}
	wallClock, err := time.Parse(dateTimeLayout, text)
	switch {
	case err != nil:
		return dateTime{}, errInvalidTime
	case isUTC:
		return dateTime{wallClock: wallClock, zone: time.UTC}, nil
	case zoneID == "":
		return dateTime{wallClock: wallClock, zone: floatingZone}, nil
	default:
		zone := p.findZone(zoneID)
		return dateTime{wallClock: wallClock, zone: cmp.Or(zone, p.calendarZone, p.venueZone), hasUnknownZone: zone == nil}, nil
	}
}
