package validation_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"korak/server/internal/validation"
)

func TestCheckEmailNormalizesTypedAddress(t *testing.T) {
	t.Parallel()
	for typed, expected := range map[string]string{
		"Ana.Novak@Example.org ":         "ana.novak@example.org",
		"\u00a0ana@example.org\r\n":      "ana@example.org",
		"\u202aana@example.org\u202c":    "ana@example.org",
		"ana@\u200bexample.org":          "ana@example.org",
		"o'neill+swing@mail.example.org": "o'neill+swing@mail.example.org",
		"Žiga@šola.example":              "žiga@šola.example",
	} {
		var validator validation.Validator

		assert.Equal(t, expected, validator.CheckEmail("email", typed))
		assert.NoError(t, validator.Err())
	}
}

func TestCheckEmailRefusesMistypedAddress(t *testing.T) {
	t.Parallel()
	for _, typed := range []string{
		"", "ana", "ana@", "@example.org", "ana@example", "ana@example,org", "ana@example..org", "ana@example.org.",
		"ana@example.org/", "ana@example.org?", "ana@@example.org", "ana novak@example.org", "ana\u00a0novak@example.org",
		"ana@example.org, eva@example.org", "Ana <ana@example.org>", "mailto:ana@example.org", "ana@[192.0.2.1]",
		strings.Repeat("a", 243) + "@example.org",
	} {
		var validator validation.Validator
		validator.CheckEmail("email", typed)

		assert.Error(t, validator.Err(), "%q", typed)
	}
}

func TestCheckWebsiteURLNormalizesTypedAddress(t *testing.T) {
	t.Parallel()
	for typed, expected := range map[string]string{
		" ":                                    "",
		"www.example.org":                      "https://www.example.org",
		" http://example.org/Urnik?dan=1#a\n":  "http://example.org/Urnik?dan=1#a",
		"Https://example.org/Urnik":            "https://example.org/Urnik",
		"example.org:8443/urnik":               "https://example.org:8443/urnik",
		"plesna-šola.example/tečaji":           "https://plesna-šola.example/tečaji",
		"\u200ehttps://example.org\u200b":      "https://example.org",
		"example.org/?from=https://a.example/": "https://example.org/?from=https://a.example/",
	} {
		var validator validation.Validator

		assert.Equal(t, expected, validator.CheckWebsiteURL("websiteUrl", typed))
		assert.NoError(t, validator.Err())
	}
}

func TestCheckWebsiteURLRefusesOtherText(t *testing.T) {
	t.Parallel()
	for _, typed := range []string{
		"Studio Ritem", "ritem", "@studio.ritem", "info@example.org", "mailto:info@example.org", "ftp://example.org",
		"javascript:alert(1)", "https://", "https//example.org", "www.example,org", "www..example.org", "...",
		"https://user:password@example.org", "example.org/" + strings.Repeat("a", 2000),
	} {
		var validator validation.Validator
		validator.CheckWebsiteURL("websiteUrl", typed)

		assert.Error(t, validator.Err(), "%q", typed)
	}
}
