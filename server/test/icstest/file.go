// Package icstest builds iCalendar files for tests.
package icstest

import (
	"slices"
	"strings"
)

var defaultLines = []string{"UID:class-1", "SUMMARY:Salsa basics", "DTSTART:20270202T190000"}

// BuildFile returns a calendar that holds the given lines and events.
func BuildFile(contents ...string) string {
	return strings.Join(slices.Concat([]string{"BEGIN:VCALENDAR", "VERSION:2.0"}, contents, []string{"END:VCALENDAR", ""}), "\r\n")
}

// BuildEvent returns a VEVENT. Unless lines replace them, it has the UID class-1, the title
// "Salsa basics" and a floating start on Tuesday 2 February 2027 at 19:00.
func BuildEvent(lines ...string) string {
	eventLines := append([]string{"BEGIN:VEVENT"}, lines...)
	for _, defaultLine := range defaultLines {
		name, _, _ := strings.Cut(defaultLine, ":")
		if !slices.ContainsFunc(lines, func(line string) bool { return strings.HasPrefix(line, name) }) {
			eventLines = append(eventLines, defaultLine)
		}
	}
	return strings.Join(append(eventLines, "END:VEVENT"), "\r\n")
}
