package calendar

import (
	"cmp"
	"fmt"
	"strings"
	"unicode/utf8"

	"korak/server/api"
	"korak/server/internal/event"
	"korak/server/internal/icalendar"
	"korak/server/internal/validation"
)

// importItem is an event or series that an import creates.
type importItem struct {
	input       api.EventInput
	occurrences []icalendar.Occurrence
	warnings    []api.ImportWarning
}

func buildItem(entry icalendar.Entry, defaults importDefaults) importItem {
	var truncator textTruncator
	venue, address := splitLocation(entry.Location)
	item := importItem{input: defaults.input, occurrences: entry.Occurrences, warnings: []api.ImportWarning{}}
	item.input.Title = truncator.truncateText(entry.Title, event.MaxTitleLength)
	item.input.Venue = cmp.Or(truncator.truncateText(venue, event.MaxVenueLength), defaults.input.City)
	item.input.Address = new(truncator.truncateText(address, event.MaxAddressLength))
	item.input.Description = new(truncator.truncateText(entry.Description, event.MaxDescriptionLength))

	var urlValidator validation.Validator
	if websiteURL := urlValidator.CheckWebsiteURL("URL", entry.URL); urlValidator.Err() == nil {
		item.input.WebsiteURL = &websiteURL
	}

	if entry.IsTruncated {
		item.warnings = append(item.warnings, api.ImportWarningOccurrencesTruncated)
	}
	if entry.HasUnknownZone {
		item.warnings = append(item.warnings, api.ImportWarningUnknownTimeZone)
	}
	if truncator.hasTruncated {
		item.warnings = append(item.warnings, api.ImportWarningTextTruncated)
	}
	return item
}

func (i importItem) buildPreview(defaults importDefaults) api.ImportItem {
	occurrences := make([]api.ImportOccurrence, len(i.occurrences))
	for index, occurrence := range i.occurrences {
		occurrences[index] = api.ImportOccurrence{StartAt: occurrence.StartAt.In(defaults.zone), EndAt: occurrence.EndAt.In(defaults.zone)}
	}
	return api.ImportItem{Title: i.input.Title, Venue: i.input.Venue, Occurrences: occurrences, Warnings: i.warnings}
}

// splitLocation separates the name of a place from its address, which follows a line break in
// Apple's files and a comma in the others.
func splitLocation(location string) (venue, address string) {
	if venue, address, hasLineBreak := strings.Cut(location, "\n"); hasLineBreak {
		return venue, strings.ReplaceAll(strings.TrimSpace(address), "\n", ", ")
	}
	venue, address, _ = strings.Cut(strings.Join(strings.Fields(location), " "), ", ")
	return venue, address
}

type textTruncator struct {
	hasTruncated bool
}

func (t *textTruncator) truncateText(text string, maxLength int) string {
	text = validation.TrimText(text)
	if utf8.RuneCountInString(text) <= maxLength {
		return text
	}
	t.hasTruncated = true
	return fmt.Sprintf("%.*s…", maxLength-1, text)
}
