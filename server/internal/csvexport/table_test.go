package csvexport_test

import (
	"encoding/csv"
	"mime"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"korak/server/api"
	"korak/server/internal/csvexport"
	"korak/server/internal/translation"
)

func encodeRow(t *testing.T, language api.Language, name, partnerName string) string {
	t.Helper()
	table := csvexport.NewTable(translation.NewTranslator(language), "attendeesName", "attendeesPartner")
	table.AddRow(name, partnerName)
	content, err := table.Encode()
	require.NoError(t, err)
	return content.String()
}

func parseEncodedCell(t *testing.T, cell string) string {
	t.Helper()
	rows, err := csv.NewReader(strings.NewReader(encodeRow(t, api.LanguageEn, cell, ""))).ReadAll()
	require.NoError(t, err)
	return rows[1][0]
}

func parseFileName(t *testing.T, parts ...string) string {
	t.Helper()
	_, parameters, err := mime.ParseMediaType(csvexport.BuildContentDisposition(parts...))
	require.NoError(t, err)
	return parameters["filename"]
}

func TestEnglishFileIsCommaSeparatedWithByteOrderMark(t *testing.T) {
	assert.Equal(t, "\uFEFFName,Partner\r\nŽiga Čuš,Eva\r\n", encodeRow(t, api.LanguageEn, "Žiga Čuš", "Eva"))
}

func TestSlovenianFileIsSemicolonSeparated(t *testing.T) {
	assert.Equal(t, "\uFEFFIme;Partner\r\nNovak, Eva;\"A; B\"\r\n", encodeRow(t, api.LanguageSl, "Novak, Eva", "A; B"))
}

func TestOrdinaryTextIsUnchanged(t *testing.T) {
	for _, text := range []string{"Žiga Čuš", `Novak, "Eva"`, "Ana-Marija", "Salsa + bachata", "two\nlines"} {
		assert.Equal(t, text, parseEncodedCell(t, text))
	}
}

func TestFormulaBecomesText(t *testing.T) {
	for text, expected := range map[string]string{
		"+1 Maja":  "'+1 Maja",
		"=1+1":     "'=1+1",
		"-2+3":     "'-2+3",
		"@SUM(A1)": "'@SUM(A1)",
		" =1+1":    " '=1+1",
		"＝1+1":     "'＝1+1",
	} {
		assert.Equal(t, expected, parseEncodedCell(t, text))
	}
}

func TestFormulaAfterOtherLocalesDelimiterBecomesText(t *testing.T) {
	assert.Equal(t, "Eva;'=1+1", parseEncodedCell(t, "Eva;=1+1"))
}

func TestFileNameHasOnlyLettersDigitsAndHyphens(t *testing.T) {
	assert.Equal(t, "cetrtkov-vecer-2027-02-02.csv", parseFileName(t, "../\"Četrtkov\"\r\nvečer; 💃", "2027-02-02"))
}

func TestLongTitleDoesNotDisplaceDateFromFileName(t *testing.T) {
	assert.Equal(t, strings.Repeat("ж", 50)+"-2027-02-02.csv", parseFileName(t, strings.Repeat("Ж", 120), "2027-02-02"))
}
