package searchtext_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"korak/server/internal/searchtext"
)

func TestFoldText(t *testing.T) {
	for text, expected := range map[string]string{
		"Plesna šola ČRNOMELJ":    "plesna sola crnomelj",
		"s\u030Cola":              "sola",
		"Łódź, København, Straße": "lodz kobenhavn strasse",
		"Đorđe":                   "dorde",
		" rock’n’roll\u00A0100% ": "rock n roll 100",
		"de\u00ADlavnica":         "delavnica",
		"💃𝐒𝐀𝐋𝐒𝐀🔥party":            "salsa party",
		"Танго":                   "танго",
		`"`:                       "",
	} {
		assert.Equal(t, expected, searchtext.FoldText(text), "text %q", text)
	}
}

func TestBuildSearchTextHoldsEachWordOnce(t *testing.T) {
	assert.Equal(t, " party salsa", searchtext.BuildSearchText("Salsa party", "Salsa"))
}

func TestBuildSearchTextHoldsBothSpellingsOfDWithStroke(t *testing.T) {
	assert.Equal(t, " djordje dorde", searchtext.BuildSearchText("Đorđe"))
}

func FuzzTextMatchesItsOwnWords(f *testing.F) {
	f.Add("Plesna šola Đorđe")
	f.Add("\xff\u0301đ")
	f.Fuzz(func(t *testing.T, text string) {
		searchText := searchtext.BuildSearchText(text)
		for _, word := range searchtext.SplitWords(text) {
			assert.Contains(t, searchText, " "+word)
		}
	})
}

func FuzzWordsHoldOnlyLettersAndDigits(f *testing.F) {
	f.Add(`"cha-cha"* OR (100%)`)
	f.Add("a\x00b")
	f.Fuzz(func(t *testing.T, text string) {
		for _, word := range searchtext.SplitWords(text) {
			assert.Regexp(t, `^[\pL\p{Nd}]+$`, word)
		}
	})
}
