package validation

import (
	"net/mail"
	"net/url"
	"regexp"
	"strings"
	"unicode"

	"korak/server/api"
)

const (
	maxEmailLength = 254
	maxURLLength   = 2000
)

var (
	domainPattern = regexp.MustCompile(`^[\pL\pM\pN_-]+(\.[\pL\pM\pN_-]+)+$`)
	schemePattern = regexp.MustCompile(`^[A-Za-z]+://`)
)

// trimAddress also removes the invisible formatting characters that copied addresses contain.
func trimAddress(value string) string {
	return TrimText(strings.Map(func(character rune) rune {
		if unicode.Is(unicode.Cf, character) {
			return -1
		}
		return character
	}, value))
}

// CheckEmail returns the address trimmed and in lower case, as it is stored and compared.
func (v *Validator) CheckEmail(field, value string) string {
	email := strings.ToLower(v.CheckText(field, trimAddress(value), 1, maxEmailLength))
	parsed, err := mail.ParseAddress(email)
	_, domain, _ := strings.Cut(email, "@")
	if err != nil || parsed.Address != email || strings.ContainsFunc(email, unicode.IsSpace) || !domainPattern.MatchString(domain) {
		v.AddError(field, api.FieldErrorCodeInvalid, "%q is not an e-mail address", email)
	}
	return email
}

// CheckWebsiteURL returns an http or https URL, or "" for an empty value.
// An address typed without a scheme, such as www.example.org, gets https.
func (v *Validator) CheckWebsiteURL(field, value string) string {
	address := trimAddress(value)
	if address == "" {
		return ""
	}
	if !schemePattern.MatchString(address) {
		address = "https://" + address
	}
	// Phone keyboards capitalize the first letter, and Android opens only lower-case schemes.
	address = schemePattern.ReplaceAllStringFunc(address, strings.ToLower)
	v.CheckText(field, address, 1, maxURLLength)
	parsed, err := url.Parse(address)
	isWebsite := err == nil && (parsed.Scheme == "http" || parsed.Scheme == "https") &&
		parsed.User == nil && domainPattern.MatchString(parsed.Hostname())
	if !isWebsite {
		v.AddError(field, api.FieldErrorCodeInvalid, "%q is not an http or https URL", value)
	}
	return address
}
