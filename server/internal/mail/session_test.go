package mail_test

import (
	"context"
	"net"
	"net/textproto"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"korak/server/internal/mail"
	"korak/server/test/smtptest"
)

// sendUntilCommand starts to send a message, and plays the SMTP server until it receives command.
func sendUntilCommand(ctx context.Context, t *testing.T, command string) (connection net.Conn, sendErrors chan error) {
	t.Helper()
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	defer listener.Close()
	mailer := mail.SMTPMailer{Host: "127.0.0.1", Port: listener.Addr().(*net.TCPAddr).Port, Encryption: mail.EncryptionNone, From: smtptest.Sender}
	sendErrors = make(chan error, 1)
	go func() { sendErrors <- mailer.Send(ctx, sampleMessage) }()

	connection, err = listener.Accept()
	require.NoError(t, err)
	t.Cleanup(func() { _ = connection.Close() })
	session := textproto.NewConn(connection)
	require.NoError(t, session.PrintfLine("220 Ready"))
	for {
		line, err := session.ReadLine()
		require.NoError(t, err)
		if strings.HasPrefix(line, command) {
			return connection, sendErrors
		}
		require.NoError(t, session.PrintfLine("250 OK"))
	}
}

func TestCancellationEndsWaitForSilentServer(t *testing.T) {
	t.Parallel()
	ctx, cancel := context.WithCancel(t.Context())
	_, sendErrors := sendUntilCommand(ctx, t, "EHLO")

	cancel()

	assert.ErrorIs(t, <-sendErrors, context.Canceled)
}

func TestLostConnectionIsNotRejectedRecipient(t *testing.T) {
	t.Parallel()
	connection, sendErrors := sendUntilCommand(t.Context(), t, "RCPT")

	require.NoError(t, connection.Close())

	err := <-sendErrors
	require.Error(t, err)
	assert.NotErrorIs(t, err, mail.ErrRecipientRejected)
}
