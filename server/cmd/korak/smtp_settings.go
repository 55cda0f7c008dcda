package main

import (
	"cmp"
	netmail "net/mail"
	"strings"

	"korak/server/internal/mail"
)

var defaultSMTPPorts = map[mail.Encryption]string{
	mail.EncryptionSTARTTLS: "587",
	mail.EncryptionTLS:      "465",
	mail.EncryptionNone:     "25",
}

func (c *settingChecker) checkSMTP(values smtpVariables) mail.SMTPMailer {
	encryption := mail.Encryption(strings.ToLower(strings.TrimSpace(values.Encryption)))
	defaultPort, isKnownEncryption := defaultSMTPPorts[encryption]
	mailer := mail.SMTPMailer{
		Host:       c.checkRequired("SMTP_HOST", values.Host),
		Encryption: encryption,
		Username:   strings.TrimSpace(values.Username),
		Password:   values.Password,
		From:       c.checkRequired("SMTP_FROM", values.From),
	}
	if strings.ContainsAny(mailer.Host, ":/@ ") {
		c.addError("SMTP_HOST", "must be a host name without a scheme or port, such as smtp.korak.example")
	}
	if !isKnownEncryption {
		c.addError("SMTP_ENCRYPTION", "%q is not starttls, tls or none", values.Encryption)
	}
	if port := cmp.Or(values.Port, defaultPort); port != "" {
		mailer.Port = c.checkPort("SMTP_PORT", port)
	}
	if _, err := netmail.ParseAddress(mailer.From); err != nil {
		c.addError("SMTP_FROM", "%q is not a sender, such as Korak <hello@korak.example>", values.From)
	}
	c.checkSMTPCredentials(mailer)
	return mailer
}

func (c *settingChecker) checkSMTPCredentials(mailer mail.SMTPMailer) {
	hasUsername, hasPassword := mailer.Username != "", mailer.Password != ""
	switch {
	case hasUsername && !hasPassword:
		c.addError("SMTP_PASSWORD", "is required with %sSMTP_USERNAME", settingPrefix)
	case hasPassword && !hasUsername:
		c.addError("SMTP_USERNAME", "is required with %sSMTP_PASSWORD", settingPrefix)
	case hasPassword && mailer.Encryption == mail.EncryptionNone && !isLoopbackHost(mailer.Host):
		c.addError("SMTP_ENCRYPTION", "must be starttls or tls to send credentials to a host other than localhost")
	}
}
