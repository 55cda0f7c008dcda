package icalendar

import (
	"errors"
	"fmt"
	"io"
	"slices"
	"strings"

	ics "github.com/arran4/golang-ical"
	"golang.org/x/text/encoding/unicode"
	"golang.org/x/text/transform"
)

// maxPropertyCount bounds the memory of a file that consists of very short lines.
const maxPropertyCount = 1_000_000

// Other properties are never parsed, which saves most of the time and memory of a large file.
var (
	timePropertyNames = []string{"DTSTART", "DTEND", "DURATION", "RRULE", "RDATE", "EXRULE", "EXDATE", "RECURRENCE-ID"}
	textPropertyNames = []string{
		"UID", "SEQUENCE", "STATUS", "CLASS", "SUMMARY", "DESCRIPTION", "X-ALT-DESC", "LOCATION", "URL", "METHOD", "X-WR-TIMEZONE",
	}
)

func parseCalendar(file io.Reader) (*ics.Calendar, error) {
	var parser lineParser
	calendar, err := ics.ParseCalendarWithOptions(transform.NewReader(file, unicode.BOMOverride(transform.Nop)),
		ics.WithUnknownPropertyHandler(ics.AcceptUnknownPropertyHandler), ics.WithPropertyParser(parser.parseLine))
	switch {
	case err != nil:
		return nil, fmt.Errorf("the calendar is incomplete or malformed: %w", err)
	case !parser.hasCalendar:
		return nil, errors.New("the file is not an iCalendar file: it has no line BEGIN:VCALENDAR that ends in CRLF or LF")
	case parser.isInCalendar:
		return nil, errors.New("the calendar is incomplete: it has no line END:VCALENDAR")
	default:
		return calendar, nil
	}
}

// lineParser presents the calendars of a file as one, without the text around them.
type lineParser struct {
	hasCalendar   bool
	isInCalendar  bool
	propertyCount int
}

func (p *lineParser) parseLine(contentLine ics.ContentLine) (*ics.BaseProperty, error) {
	header, value, _ := strings.Cut(string(contentLine), ":")
	name, _, _ := strings.Cut(header, ";")
	name = normalizeKeyword(name)
	isDelimiter := name == "BEGIN" || name == "END"
	if isDelimiter && normalizeKeyword(value) == "VCALENDAR" {
		return p.parseCalendarDelimiter(name)
	}
	isTime := slices.Contains(timePropertyNames, name)
	if isUsed := isDelimiter || isTime || slices.Contains(textPropertyNames, name); !isUsed || !p.isInCalendar {
		return nil, ics.ErrPropertySkipped
	}
	if p.propertyCount++; p.propertyCount > maxPropertyCount {
		return nil, fmt.Errorf("more than %d properties", maxPropertyCount)
	}
	if isDelimiter {
		return &ics.BaseProperty{IANAToken: name, Value: normalizeKeyword(value)}, nil
	}

	property, err := ics.ParseProperty(contentLine)
	switch {
	case err == nil && property != nil:
		property.IANAToken = name
		return property, nil
	case isTime:
		// Dropping the line would change the entry's dates. An invalid value skips the entry instead.
		return &ics.BaseProperty{IANAToken: name, Value: string(contentLine)}, nil
	default:
		return nil, ics.ErrPropertySkipped
	}
}

// parseCalendarDelimiter passes on only the first BEGIN, because golang-ical refuses any line after an END.
func (p *lineParser) parseCalendarDelimiter(name string) (*ics.BaseProperty, error) {
	p.isInCalendar = name == "BEGIN"
	if p.hasCalendar || !p.isInCalendar {
		return nil, ics.ErrPropertySkipped
	}
	p.hasCalendar = true
	return &ics.BaseProperty{IANAToken: name, Value: "VCALENDAR"}, nil
}

func normalizeKeyword(text string) string {
	return strings.ToUpper(strings.TrimSpace(text))
}

func getCalendarValue(calendar *ics.Calendar, name ics.Property) string {
	for _, property := range calendar.CalendarProperties {
		if property.IANAToken == string(name) {
			return strings.TrimSpace(property.Value)
		}
	}
	return ""
}

func getValue(component *ics.VEvent, name ics.ComponentProperty) string {
	if property := component.GetProperty(name); property != nil {
		return strings.TrimSpace(property.Value)
	}
	return ""
}

func getParameter(property *ics.IANAProperty, name ics.Parameter) string {
	for key, values := range property.ICalParameters {
		if strings.EqualFold(key, string(name)) {
			return strings.TrimSpace(strings.Join(values, ","))
		}
	}
	return ""
}
