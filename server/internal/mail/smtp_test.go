package mail_test

import (
	"strings"
	"testing"

	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"korak/server/internal/mail"
	"korak/server/test/smtptest"
)

var (
	sampleMessage = mail.Message{To: recipient, Subject: "Odpovedano", Text: "Tečaj odpade.\n.\nŽal.\n", HTML: "<p>Tečaj odpade.</p>"}
	credentials   = smtptest.Options{Username: "korak", Password: "smtp-password"}
)

func deliverMessage(t *testing.T, message mail.Message) smtptest.Message {
	t.Helper()
	server := smtptest.NewServer(t, smtptest.Options{})
	require.NoError(t, server.NewMailer().Send(t.Context(), message))
	received := server.ListMessages()
	require.Len(t, received, 1)
	return received[0]
}

func sendWithRejection(t *testing.T, code int, enhancedCode smtp.EnhancedCode) error {
	t.Helper()
	server := smtptest.NewServer(t, smtptest.Options{})
	server.RejectRecipients(&smtp.SMTPError{Code: code, EnhancedCode: enhancedCode, Message: "<" + recipient + ">: rejected"})
	return server.NewMailer().Send(t.Context(), sampleMessage)
}

func TestSendDeliversTextAndHTMLParts(t *testing.T) {
	t.Parallel()
	received := deliverMessage(t, sampleMessage)

	assert.Equal(t, sampleMessage.Text, received.Text)
	assert.Equal(t, sampleMessage.HTML, received.HTML)
}

func TestSendAddressesMessageFromSenderToRecipient(t *testing.T) {
	t.Parallel()
	received := deliverMessage(t, sampleMessage)

	assert.Equal(t, `"Korak" <hello@korak.example>`, received.Header.Get("From"))
	assert.Equal(t, []string{recipient}, received.Recipients)
}

func TestLongSubjectKeepsAccents(t *testing.T) {
	t.Parallel()
	subject := strings.Repeat("Četrtkov swing večer, ", 6) + "💃"

	assert.Equal(t, subject, deliverMessage(t, composeMessage(t, mail.Content{Subject: subject})).Subject)
}

func TestLineBreakInSubjectAddsNoHeader(t *testing.T) {
	t.Parallel()
	received := deliverMessage(t, composeMessage(t, mail.Content{Subject: "Salsa\r\nLevel: beginner"}))

	assert.Equal(t, "Salsa Level: beginner", received.Subject)
	assert.Empty(t, received.Header.Get("Level"))
}

func TestSubjectThatResemblesEncodedWordStaysText(t *testing.T) {
	t.Parallel()
	received := deliverMessage(t, composeMessage(t, mail.Content{Subject: "=?utf-8?q?Salsa?="}))

	assert.Contains(t, received.Subject, "?utf-8?q?Salsa?=")
}

func TestUnsubscribeURLBecomesOneClickHeaders(t *testing.T) {
	t.Parallel()
	message := sampleMessage
	message.OneClickUnsubscribeURL = "https://korak.example/api/v1/email-unsubscriptions?token=" + strings.Repeat("t", 250)

	header := deliverMessage(t, message).Header

	assert.Equal(t, "<"+message.OneClickUnsubscribeURL+">", header.Get("List-Unsubscribe"))
	assert.Equal(t, "List-Unsubscribe=One-Click", header.Get("List-Unsubscribe-Post"))
}

func TestMessageWithoutUnsubscribeURLHasNoListHeader(t *testing.T) {
	t.Parallel()
	assert.NotContains(t, deliverMessage(t, sampleMessage).Header, "List-Unsubscribe")
}

func TestSendAuthenticatesWithCredentials(t *testing.T) {
	t.Parallel()
	server := smtptest.NewServer(t, credentials)

	require.NoError(t, server.NewMailer().Send(t.Context(), sampleMessage))

	assert.Len(t, server.ListMessages(), 1)
}

func TestWrongPasswordFailsWithoutRevealingIt(t *testing.T) {
	t.Parallel()
	mailer := smtptest.NewServer(t, credentials).NewMailer()
	mailer.Password = "outdated-password"

	err := mailer.Send(t.Context(), sampleMessage)

	require.ErrorContains(t, err, "535")
	assert.NotContains(t, err.Error(), mailer.Password)
}

func TestEncryptedMailerRefusesUnencryptedServer(t *testing.T) {
	t.Parallel()
	server := smtptest.NewServer(t, smtptest.Options{})
	for _, encryption := range []mail.Encryption{mail.EncryptionSTARTTLS, mail.EncryptionTLS} {
		mailer := server.NewMailer()
		mailer.Encryption = encryption

		assert.Error(t, mailer.Send(t.Context(), sampleMessage), encryption)
	}
	assert.Empty(t, server.ListMessages())
}

func TestUnknownMailboxIsRejectedRecipient(t *testing.T) {
	t.Parallel()
	assert.ErrorIs(t, sendWithRejection(t, 550, smtp.EnhancedCode{5, 1, 1}), mail.ErrRecipientRejected)
}

func TestServerSideRefusalIsNotRejectedRecipient(t *testing.T) {
	t.Parallel()
	for name, reply := range map[string]smtp.SMTPError{
		"temporary failure":       {Code: 451, EnhancedCode: smtp.EnhancedCode{4, 3, 0}},
		"relay access denied":     {Code: 554, EnhancedCode: smtp.EnhancedCode{5, 7, 1}},
		"unknown sender domain":   {Code: 553, EnhancedCode: smtp.EnhancedCode{5, 1, 8}},
		"authentication required": {Code: 530, EnhancedCode: smtp.NoEnhancedCode},
	} {
		err := sendWithRejection(t, reply.Code, reply.EnhancedCode)

		assert.Error(t, err, name)
		assert.NotErrorIs(t, err, mail.ErrRecipientRejected, name)
	}
}

func TestSendErrorContainsNoRecipientAddress(t *testing.T) {
	t.Parallel()
	err := sendWithRejection(t, 451, smtp.EnhancedCode{4, 3, 0})

	require.ErrorContains(t, err, "451")
	assert.NotContains(t, err.Error(), recipient)
}

func TestDisconnectAfterAcceptedMessageIsSuccess(t *testing.T) {
	t.Parallel()
	server := smtptest.NewServer(t, smtptest.Options{DisconnectsAfterMessage: true})

	assert.NoError(t, server.NewMailer().Send(t.Context(), sampleMessage))
}
