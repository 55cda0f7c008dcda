package icalendar

import (
	"cmp"
	"fmt"
	"html"
	"regexp"
	"strings"
	"unicode/utf8"

	ics "github.com/arran4/golang-ical"
	"github.com/k3a/html2text"
)

// maxRawDescriptionLength bounds the time to convert HTML, and leaves ample room for markup.
const maxRawDescriptionLength = 500_000

// Only known tags mark a description as HTML, because html2text cuts plain text such as "Age <12".
var (
	blockTagPattern  = regexp.MustCompile(`(?i)</?(br|p|div|ul|ol|li|h[1-6]|table|html|body)(\s[^<>]*)?/?>`)
	inlineTagPattern = regexp.MustCompile(`(?i)</(a|b|i|u|em|strong|span|font|html-blob)>`)
	// Requiring the semicolon leaves a query such as "?a=1&copy=2" intact.
	entityPattern = regexp.MustCompile(`&#?\w+;`)
)

// Text is the wording of an entry.
type Text struct {
	Title       string
	Description string
	Location    string
	URL         string
}

// readText returns the component's raw text, with each absent field taken from inherited.
func readText(component *ics.VEvent, inherited Text) Text {
	return Text{
		Title:       cmp.Or(getValue(component, ics.ComponentPropertySummary), inherited.Title),
		Description: cmp.Or(getValue(component, ics.ComponentPropertyDescription), getValue(component, "X-ALT-DESC"), inherited.Description),
		Location:    cmp.Or(getValue(component, ics.ComponentPropertyLocation), inherited.Location),
		URL:         cmp.Or(getValue(component, ics.ComponentPropertyUrl), inherited.URL),
	}
}

// convertToPlainText also validates the encoding, which is possible only after unfolding: a fold may split a character.
func (t Text) convertToPlainText() (Text, error) {
	if !utf8.ValidString(t.Title) || !utf8.ValidString(t.Description) || !utf8.ValidString(t.Location) {
		return Text{}, errInvalidText
	}
	return Text{
		Title:       cleanTitle(t.Title),
		Description: removeControlCharacters(convertDescription(fmt.Sprintf("%.*s", maxRawDescriptionLength, t.Description))),
		Location:    removeControlCharacters(decodeEntities(t.Location)),
		URL:         strings.ToValidUTF8(t.URL, ""),
	}, nil
}

func cleanTitle(title string) string {
	return strings.Join(strings.Fields(removeControlCharacters(decodeEntities(title))), " ")
}

func convertDescription(description string) string {
	if !blockTagPattern.MatchString(description) {
		if !inlineTagPattern.MatchString(description) {
			return decodeEntities(description)
		}
		// Google Calendar mixes inline tags with literal line breaks.
		description = strings.ReplaceAll(description, "\n", "<br>")
	}
	return html2text.HTML2TextWithOptions(description,
		html2text.WithUnixLineBreaks(), html2text.WithLinksInnerText(), html2text.WithListSupport())
}

func decodeEntities(text string) string {
	return entityPattern.ReplaceAllStringFunc(text, html.UnescapeString)
}
