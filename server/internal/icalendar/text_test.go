package icalendar_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestDecodeConvertsDescriptionToPlainText(t *testing.T) {
	for line, expected := range map[string]string{
		`DESCRIPTION:Age <12 free\nBring shoes\, water`:        "Age <12 free\nBring shoes, water",
		`DESCRIPTION:Write to Ana <a@example.org>`:             "Write to Ana <a@example.org>",
		`DESCRIPTION:<b>Salsa</b> &amp\; bachata<br>All night`: "Salsa & bachata\nAll night",
		`DESCRIPTION:<b>Salsa</b>\nAll night`:                  "Salsa\nAll night",
		`DESCRIPTION:<a href="https://a.example">Tickets</a>`:  "Tickets <https://a.example>",
		`DESCRIPTION:https://a.example/?b=1&copy=2`:            "https://a.example/?b=1&copy=2",
		`X-ALT-DESC;FMTTYPE=text/html:<p>All night</p>`:        "All night",
	} {
		t.Run(line, func(t *testing.T) {
			assert.Equal(t, expected, strings.TrimSpace(decodeOnlyEntry(t, buildEvent(line)).Description))
		})
	}
}

func TestTitleIsOneLineWithoutEntities(t *testing.T) {
	assert.Equal(t, "Salsa – level 1", decodeOnlyEntry(t, buildEvent(`SUMMARY: Salsa &#8211\;\n level 1`)).Title)
}

func TestDescriptionOfAlarmIsIgnored(t *testing.T) {
	assert.Empty(t, decodeOnlyEntry(t, buildEvent("BEGIN:VALARM", "DESCRIPTION:Reminder", "END:VALARM")).Description)
}
