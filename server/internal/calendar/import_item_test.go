package calendar_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"korak/server/api"
)

func TestImportSplitsLocationIntoVenueAndAddress(t *testing.T) {
	for location, expected := range map[string][]string{
		``:                                   {"Ljubljana", ""},
		"Kino\u00a0Šiška,\u00a0Trg 3":        {"Kino Šiška", "Trg 3"},
		`Kino Šiška`:                         {"Kino Šiška", ""},
		`Kino Šiška\, Trg 3\, Ljubljana`:     {"Kino Šiška", "Trg 3, Ljubljana"},
		`Kino\, dvorana 2\nTrg 3\nLjubljana`: {"Kino, dvorana 2", "Trg 3, Ljubljana"},
	} {
		t.Run(location, func(t *testing.T) {
			draft := newImporter(t).importDraft(buildEvent("LOCATION:" + location))

			assert.Equal(t, expected, []string{draft.Venue, draft.Address})
		})
	}
}

func TestImportKeepsWebsiteURL(t *testing.T) {
	draft := newImporter(t).importDraft(buildEvent("URL;VALUE=URI:https://ritem.example/salsa"))

	assert.Equal(t, new("https://ritem.example/salsa"), draft.WebsiteURL)
}

func TestImportDropsURLThatIsNotAWebsite(t *testing.T) {
	assert.Nil(t, newImporter(t).importDraft(buildEvent("URL:message://1234")).WebsiteURL)
}

func TestImportShortensLongTitle(t *testing.T) {
	draft := newImporter(t).importDraft(buildEvent("SUMMARY:" + strings.Repeat("č", 121)))

	assert.Equal(t, strings.Repeat("č", 119)+"…", draft.Title)
}

func TestImportSkipsShortTitle(t *testing.T) {
	result := newImporter(t).importEvents(buildEvent("SUMMARY:Ča"))

	assert.Equal(t, []api.SkippedEntry{{Title: "Ča", Reason: api.ImportSkipReasonInvalidTitle}}, result.SkippedEntries)
}

func TestImportListsWarnings(t *testing.T) {
	for name, testCase := range map[string]struct {
		line     string
		expected []api.ImportWarning
	}{
		"longest description":  {"DESCRIPTION:" + strings.Repeat("č", 20_000), []api.ImportWarning{}},
		"too long description": {"DESCRIPTION:" + strings.Repeat("č", 20_001), []api.ImportWarning{api.ImportWarningTextTruncated}},
		"endless series":       {"RRULE:FREQ=DAILY", []api.ImportWarning{api.ImportWarningOccurrencesTruncated}},
		"unknown zone":         {"DTSTART;TZID=Custom:20270202T190000", []api.ImportWarning{api.ImportWarningUnknownTimeZone}},
	} {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, testCase.expected, newImporter(t).importEvents(buildEvent(testCase.line)).Items[0].Warnings)
		})
	}
}
