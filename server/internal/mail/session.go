package mail

import (
	"context"
	"time"

	gomail "github.com/wneessen/go-mail"
	"github.com/wneessen/go-mail/smtp"
)

// sendTimeout covers a whole SMTP session. It is shorter than the app's 15-second timeout, so
// that sign-in can report the failure.
const sendTimeout = 12 * time.Second

// transmitEnvelope enforces sendTimeout itself, because go-mail restarts its timeout at each stage.
// Cancelling ctx does not interrupt an open session, whose message may already be accepted.
func transmitEnvelope(ctx context.Context, client *gomail.Client, envelope *gomail.Msg) error {
	deadline := time.Now().Add(sendTimeout)
	ctx, cancel := context.WithDeadline(ctx, deadline)
	defer cancel()
	session, err := openSession(ctx, client)
	if err != nil {
		return err
	}
	defer session.Close()
	// session.Close would wait for the running command.
	timer := time.AfterFunc(time.Until(deadline), func() { _ = session.Text.Close() })
	defer timer.Stop()

	err = client.SendWithSMTPClient(session, envelope)
	// A failure to end the session after delivery must not cause a second copy.
	_ = session.Quit()
	if envelope.IsDelivered() {
		return nil
	}
	return err
}

// openSession returns when ctx ends. go-mail ignores ctx during the greeting and authentication.
func openSession(ctx context.Context, client *gomail.Client) (*smtp.Client, error) {
	sessions, dialErrors := make(chan *smtp.Client), make(chan error, 1)
	go func() {
		session, err := client.DialToSMTPClientWithContext(ctx)
		if err != nil {
			dialErrors <- err
			return
		}
		select {
		case sessions <- session:
		case <-ctx.Done():
			_ = session.Close()
		}
	}()
	select {
	case session := <-sessions:
		return session, nil
	case err := <-dialErrors:
		return nil, err
	case <-ctx.Done():
		return nil, ctx.Err()
	}
}
