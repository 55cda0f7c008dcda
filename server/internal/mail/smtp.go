package mail

import (
	"context"
	"errors"
	"fmt"
	"regexp"
	"strings"

	gomail "github.com/wneessen/go-mail"
)

const (
	minPermanentFailureReply    = 500
	replyAuthenticationRequired = 530
)

// senderStatusPattern matches the RFC 3463 codes for a bad sender address and for relay policy.
var senderStatusPattern = regexp.MustCompile(`^5\.(1\.[78]|7\.\d+)$`)

// Encryption is how the SMTP connection is secured.
type Encryption string

// The accepted values of SMTPMailer.Encryption.
const (
	EncryptionSTARTTLS Encryption = "starttls"
	EncryptionTLS      Encryption = "tls"
	EncryptionNone     Encryption = "none"
)

// ErrRecipientRejected means that the SMTP server permanently refused the address.
var ErrRecipientRejected = errors.New("SMTP server rejected the recipient")

// SMTPMailer is the production Mailer.
type SMTPMailer struct {
	Host       string
	Port       int
	Encryption Encryption
	Username   string
	Password   string
	From       string
}

// Send implements Mailer. Each message has its own connection, so none waits behind another.
func (m SMTPMailer) Send(ctx context.Context, message Message) error {
	err := m.deliverMessage(ctx, message)
	if err == nil || errors.Is(err, context.Canceled) {
		return err
	}
	if isRecipientRejection(err) {
		return ErrRecipientRejected
	}
	// Callers log the error, and logs hold no e-mail address.
	return fmt.Errorf("send mail through %s:%d: %s", m.Host, m.Port, strings.ReplaceAll(err.Error(), message.To, "recipient"))
}

func isRecipientRejection(err error) bool {
	sendError, isSendError := errors.AsType[*gomail.SendError](err)
	// IsTemp is also false for a lost connection, which has no reply code.
	if !isSendError || sendError.Reason != gomail.ErrSMTPRcptTo || sendError.ErrorCode() < minPermanentFailureReply {
		return false
	}
	// Servers also wait for RCPT TO to refuse the sender, which only the operator can correct.
	return sendError.ErrorCode() != replyAuthenticationRequired && !senderStatusPattern.MatchString(sendError.EnhancedStatusCode())
}

func (m SMTPMailer) deliverMessage(ctx context.Context, message Message) error {
	envelope := gomail.NewMsg()
	if err := errors.Join(envelope.From(m.From), envelope.To(message.To)); err != nil {
		return err
	}
	// An invisible word joiner stops mail clients from decoding user text as an RFC 2047 encoded word.
	envelope.Subject(strings.ReplaceAll(message.Subject, "=?", "=\u2060?"))
	envelope.SetBodyString(gomail.TypeTextPlain, message.Text)
	envelope.AddAlternativeString(gomail.TypeTextHTML, message.HTML)
	if message.OneClickUnsubscribeURL != "" {
		envelope.SetGenHeaderPreformatted(gomail.HeaderListUnsubscribe, "<"+message.OneClickUnsubscribeURL+">")
		envelope.SetGenHeader(gomail.HeaderListUnsubscribePost, "List-Unsubscribe=One-Click")
	}

	client, err := gomail.NewClient(m.Host, m.buildClientOptions()...)
	if err != nil {
		return err
	}
	return transmitEnvelope(ctx, client, envelope)
}

func (m SMTPMailer) buildClientOptions() []gomail.Option {
	options := []gomail.Option{gomail.WithPort(m.Port), gomail.WithTimeout(sendTimeout)}
	authType := gomail.SMTPAuthAutoDiscover
	switch m.Encryption {
	case EncryptionSTARTTLS:
		options = append(options, gomail.WithTLSPolicy(gomail.TLSMandatory))
	case EncryptionTLS:
		options = append(options, gomail.WithSSL())
	case EncryptionNone:
		options = append(options, gomail.WithTLSPolicy(gomail.NoTLS))
		// go-mail sends PLAIN credentials unencrypted only to a loopback host.
		authType = gomail.SMTPAuthPlain
	}
	if m.Username != "" {
		options = append(options, gomail.WithSMTPAuth(authType), gomail.WithUsername(m.Username), gomail.WithPassword(m.Password))
	}
	return options
}
