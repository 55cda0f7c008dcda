package notification

import (
	"context"
	"fmt"
	"log/slog"
	"sync"

	"korak/server/api"
	"korak/server/internal/auth"
	"korak/server/internal/database"
	"korak/server/internal/mail"
)

// Outbox sends the e-mail that transactions have queued in mail_outbox.
type Outbox struct {
	db       *database.DB
	mailer   mail.Mailer
	composer mailComposer

	mutex sync.Mutex
	// backgroundRun is nil while no goroutine is sending.
	backgroundRun *backgroundRun
}

type backgroundRun struct {
	cancel context.CancelFunc
	done   chan struct{}
	// hasNewMail is guarded by Outbox.mutex.
	hasNewMail bool
}

// NewOutbox returns an Outbox whose messages link to publicURL.
func NewOutbox(db *database.DB, mailer mail.Mailer, signer *auth.Signer, publicURL string) *Outbox {
	return &Outbox{db: db, mailer: mailer, composer: mailComposer{signer: signer, publicURL: publicURL}}
}

// ResumeSending is the scheduled job that sends, in the background, the retries that are due
// and what an earlier process left behind.
func (o *Outbox) ResumeSending(context.Context) error {
	o.startSending()
	return nil
}

// Close stops sending after the messages that are in flight. The others stay queued.
func (o *Outbox) Close() {
	if run := o.getBackgroundRun(); run != nil {
		run.cancel()
		<-run.done
	}
}

// enqueueForRecipients queues a message for each recipient of a notification.
func (o *Outbox) enqueueForRecipients(ctx context.Context, tx *database.Tx, sequence int) error {
	tx.AfterCommit(o.startSending)
	err := tx.Exec(ctx, `
		INSERT INTO mail_outbox (notification_sequence, user_id, next_attempt_at)
		SELECT notification_sequence, user_id, ? FROM notification_recipients WHERE notification_sequence = ?`,
		tx.Now(), sequence)
	if err != nil {
		return fmt.Errorf("queue mail for recipients of notification %d: %w", sequence, err)
	}
	return nil
}

// enqueueForAddress queues a notification for someone who has no account.
func (o *Outbox) enqueueForAddress(ctx context.Context, tx *database.Tx, sequence int, email string, language api.Language) error {
	tx.AfterCommit(o.startSending)
	err := tx.Exec(ctx, `INSERT INTO mail_outbox (notification_sequence, email, language, next_attempt_at) VALUES (?, ?, ?, ?)`,
		sequence, email, language, tx.Now())
	if err != nil {
		return fmt.Errorf("queue mail for notification %d: %w", sequence, err)
	}
	return nil
}

// startSending never blocks. One goroutine serves any number of commits.
func (o *Outbox) startSending() {
	o.mutex.Lock()
	defer o.mutex.Unlock()
	if o.backgroundRun != nil {
		o.backgroundRun.hasNewMail = true
		return
	}
	ctx, cancel := context.WithCancel(context.Background())
	run := &backgroundRun{cancel: cancel, done: make(chan struct{}), hasNewMail: true}
	o.backgroundRun = run

	go func() {
		defer close(run.done)
		defer cancel()
		for o.continueBackgroundRun() {
			if err := o.sendDueMail(ctx); err != nil && ctx.Err() == nil {
				slog.Error("send queued mail", "error", err)
			}
		}
	}()
}

// continueBackgroundRun reports whether mail was queued since its last call, and otherwise ends the run.
func (o *Outbox) continueBackgroundRun() bool {
	o.mutex.Lock()
	defer o.mutex.Unlock()
	if !o.backgroundRun.hasNewMail {
		o.backgroundRun = nil
		return false
	}
	o.backgroundRun.hasNewMail = false
	return true
}

func (o *Outbox) waitUntilIdle() {
	if run := o.getBackgroundRun(); run != nil {
		<-run.done
	}
}

func (o *Outbox) getBackgroundRun() *backgroundRun {
	o.mutex.Lock()
	defer o.mutex.Unlock()
	return o.backgroundRun
}
