package validation

import (
	"net/mail"
	"net/url"
	"strings"

	"korak/server/api"
)

const (
	maxEmailLength = 254
	maxURLLength   = 2000
)

// CheckEmail returns the address trimmed and in lower case, as it is stored and compared.
func (v *Validator) CheckEmail(field, value string) string {
	email := strings.ToLower(v.CheckText(field, value, 1, maxEmailLength))
	parsed, err := mail.ParseAddress(email)
	_, domain, _ := strings.Cut(email, "@")
	if err != nil || parsed.Address != email || !strings.Contains(domain, ".") {
		v.AddError(field, api.FieldErrorCodeInvalid, "%q is not an e-mail address", email)
	}
	return email
}

// CheckWebsiteURL returns an http or https URL, or "" for an empty value.
// An address typed without a scheme, such as www.example.org, gets https.
func (v *Validator) CheckWebsiteURL(field, value string) string {
	address := TrimText(value)
	if address == "" {
		return ""
	}
	if !strings.Contains(address, "://") {
		address = "https://" + address
	}
	v.CheckText(field, address, 1, maxURLLength)
	parsed, err := url.Parse(address)
	isWebsite := err == nil && (parsed.Scheme == "http" || parsed.Scheme == "https") &&
		parsed.User == nil && strings.Contains(parsed.Hostname(), ".")
	if !isWebsite {
		v.AddError(field, api.FieldErrorCodeInvalid, "%q is not an http or https URL", value)
	}
	return address
}
