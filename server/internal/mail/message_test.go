package mail_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"korak/server/internal/mail"
)

const recipient = "ana.novak@example.org"

func composeMessage(t *testing.T, content mail.Content) mail.Message {
	t.Helper()
	message, err := mail.ComposeMessage(recipient, content)
	require.NoError(t, err)
	return message
}

func TestTextPartOmitsEmptyBlocks(t *testing.T) {
	t.Parallel()
	message := composeMessage(t, mail.Content{
		Heading:    "Swingout clinic",
		Paragraphs: []string{"New start: 11:00."},
		Button:     &mail.Link{Label: "Open event", URL: "https://korak.example/events/1"},
	})

	assert.Equal(t, "Swingout clinic\n\nNew start: 11:00.\n\nOpen event: https://korak.example/events/1\n", message.Text)
}

func TestHTMLPartEscapesUserText(t *testing.T) {
	t.Parallel()
	const text = "<b>Salsa</b> & son"
	message := composeMessage(t, mail.Content{
		Subject: text, Heading: text, Paragraphs: []string{text}, Footer: text,
		Button: &mail.Link{Label: text}, FooterLink: &mail.Link{Label: text},
	})

	assert.NotContains(t, message.HTML, "<b>")
	assert.Contains(t, message.HTML, "&lt;b&gt;Salsa&lt;/b&gt; &amp; son")
}
