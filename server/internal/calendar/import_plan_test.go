package calendar_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"korak/server/api"
	"korak/server/test/icstest"
)

const maxFileBytes = 20 << 20

func buildFileOfSize(byteCount int) string {
	file := icstest.BuildFile(buildEvent())
	return file + strings.Repeat("x", byteCount-len(file))
}

func TestImportRejectsFileThatIsNotACalendar(t *testing.T) {
	importer := newImporter(t)
	for _, file := range []string{"", "title;start\nSalsa;19:00", "<!doctype html>", "PK\x03\x04\xff", "BEGIN:VCARD\r\nEND:VCARD"} {
		body := importer.sendFile(file).RequireError(http.StatusBadRequest, api.ErrorCodeInvalidCalendar)

		assert.Contains(t, body.Message, "not an iCalendar file")
	}
}

func TestImportAcceptsLargestFile(t *testing.T) {
	newImporter(t).sendFile(buildFileOfSize(maxFileBytes)).RequireSuccess()
}

func TestImportRejectsLargerFile(t *testing.T) {
	newImporter(t).sendFile(buildFileOfSize(maxFileBytes+1)).RequireError(http.StatusRequestEntityTooLarge, api.ErrorCodePayloadTooLarge)
}

func TestEntryLimitCountsOnlyUpcomingEntries(t *testing.T) {
	preview := newPreviewer(t).importEvents(append(buildEvents(500), buildEvent("DTSTART:20200101T190000"))...)

	assert.Len(t, preview.Items, 500)
}

func TestImportRejectsMoreThanFiveHundredEntries(t *testing.T) {
	importer := newImporter(t)

	body := importer.sendFile(icstest.BuildFile(buildEvents(501)...)).RequireError(http.StatusBadRequest, api.ErrorCodeTooManyEntries)

	assert.Equal(t, new(500), body.Details.Limit)
	assert.Zero(t, importer.Server.CountRows("events"))
}

func TestPreviewSortsItemsByFirstStart(t *testing.T) {
	preview := newPreviewer(t).importEvents(buildEvent(), buildEvent("UID:earlier", "SUMMARY:Earlier", "DTSTART:20270120T190000"))

	assert.Equal(t, "Earlier", preview.Items[0].Title)
}
