package validation

import (
	"strings"
	"unicode"
	"unicode/utf8"

	"korak/server/api"
)

// CheckText returns value trimmed and without control characters other than white space, and
// checks its length in code points. A value without a visible character is empty.
func (v *Validator) CheckText(field, value string, minLength, maxLength int) string {
	text := TrimText(strings.Map(dropControlCharacter, value))
	if !strings.ContainsFunc(text, isVisible) {
		text = ""
	}
	switch length := utf8.RuneCountInString(text); {
	case length == 0 && minLength > 0:
		v.AddError(field, api.FieldErrorCodeRequired, "is required")
	case length < minLength:
		v.AddLimitError(field, api.FieldErrorCodeTooShort, minLength, "has %d characters; the minimum is %d", length, minLength)
	case length > maxLength:
		v.AddLimitError(field, api.FieldErrorCodeTooLong, maxLength, "has %d characters; the limit is %d", length, maxLength)
	}
	return text
}

// TrimText removes surrounding white space, and the byte order mark that JavaScript's trim removes.
func TrimText(value string) string {
	return strings.TrimFunc(value, func(character rune) bool {
		return unicode.IsSpace(character) || character == '\uFEFF'
	})
}

func dropControlCharacter(character rune) rune {
	if unicode.IsControl(character) && !unicode.IsSpace(character) {
		return -1
	}
	return character
}

func isVisible(character rune) bool {
	return !unicode.IsSpace(character) && !unicode.Is(unicode.Cf, character)
}
