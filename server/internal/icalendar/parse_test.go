package icalendar_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/text/encoding/unicode"

	"korak/server/internal/icalendar"
	"korak/server/test/icstest"
)

func TestDecodeReadsEveryFormOfTheSameFile(t *testing.T) {
	file := icstest.BuildFile(buildEvent("SUMMARY:Plesni večer"))
	utf16File, err := unicode.UTF16(unicode.LittleEndian, unicode.UseBOM).NewEncoder().String(file)
	require.NoError(t, err)

	for name, variant := range map[string]string{
		"byte order mark":         "\uFEFF" + file,
		"UTF-16":                  utf16File,
		"line feeds":              strings.ReplaceAll(file, "\r\n", "\n"),
		"blank lines":             strings.ReplaceAll(file, "\r\n", "\r\n\r\n"),
		"trailing spaces":         strings.ReplaceAll(file, "\r\n", "  \r\n"),
		"no final line break":     strings.TrimSpace(file),
		"fold inside a character": strings.Replace(file, "č", "\xc4\r\n \x8d", 1),
		"lower-case names":        strings.NewReplacer("BEGIN:VEVENT", "begin:vevent", "SUMMARY", "summary").Replace(file),
		"surrounding text":        "Warning: deprecated\n" + file + "<!-- cached -->\nURL: none",
	} {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, decodeFile(t, file), decodeFile(t, variant))
		})
	}
}

func TestDecodeReadsConcatenatedCalendars(t *testing.T) {
	assert.Len(t, decodeFile(t, icstest.BuildFile(buildEvent())+icstest.BuildFile(buildEvent("UID:other"))), 2)
}

func TestDecodeRejectsIncompleteFile(t *testing.T) {
	for _, missingLine := range []string{"END:VEVENT", "END:VCALENDAR"} {
		file, _, _ := strings.Cut(icstest.BuildFile(buildEvent()), missingLine)

		_, err := icalendar.Decode(strings.NewReader(file), decodeOptions)

		assert.ErrorContains(t, err, "incomplete")
	}
}
