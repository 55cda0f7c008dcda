package notification

import (
	"context"
	"fmt"
	"sync"

	"korak/server/api"
)

const (
	// A crash repeats at most one batch, because results are stored after each.
	mailBatchSize = 100
	// SMTP providers limit the connections of one client, and sign-in codes need their own.
	maxConcurrentSends = 8
)

// queuedMail is a row of mail_outbox with its notification and its recipient's current settings.
type queuedMail struct {
	notificationRow
	OutboxID     int
	AttemptCount int
	// UserID is nil for an invitee without an account.
	UserID   *string
	Email    string
	Language api.Language
	// IsSuppressed is true when the recipient turned e-mail off or is suspended, or the invitation was withdrawn.
	IsSuppressed bool

	sendError error
}

// sendDueMail sends batches until none is due, or until one fails entirely, as when SMTP is down.
func (o *Outbox) sendDueMail(ctx context.Context) error {
	for {
		batch, err := o.loadDueMail(ctx)
		if err != nil || len(batch) == 0 {
			return err
		}
		if err := o.recordAttempts(ctx, batch); err != nil {
			return err
		}
		o.sendBatch(ctx, batch)
		// What was sent must be recorded during shutdown too.
		retryCount, err := o.storeResults(context.WithoutCancel(ctx), batch)
		if err != nil || retryCount == len(batch) {
			return err
		}
	}
}

// loadDueMail adds the same users' rows that await a retry. Otherwise a retried change could
// arrive after the cancellation and seem to replace it.
func (o *Outbox) loadDueMail(ctx context.Context) ([]*queuedMail, error) {
	var batch []*queuedMail
	err := o.db.Select(ctx, &batch, `
		WITH due AS (SELECT id, user_id FROM mail_outbox WHERE next_attempt_at <= ? ORDER BY next_attempt_at, id LIMIT ?)
		SELECT `+notificationColumns+`, outbox.id AS outbox_id, attempt_count, user_id,
			coalesce(users.email, outbox.email) AS email, coalesce(users.language, outbox.language) AS language,
			CASE
				WHEN user_id IS NULL THEN NOT EXISTS (
					SELECT 1 FROM school_members AS members
					WHERE members.school_id = notifications.school_id AND members.email = outbox.email)
				ELSE NOT notify_by_email OR suspended_at IS NOT NULL
			END AS is_suppressed
		FROM mail_outbox AS outbox
		JOIN notifications ON sequence = notification_sequence
		LEFT JOIN users ON users.id = user_id
		WHERE outbox.id IN (SELECT id FROM due) OR outbox.user_id IN (SELECT user_id FROM due)
		ORDER BY outbox.id`,
		o.db.Now(), mailBatchSize)
	if err != nil {
		return nil, fmt.Errorf("load due mail: %w", err)
	}
	return batch, nil
}

// sendBatch sets each sendError. Addresses are served concurrently, each in order up to its first failure.
func (o *Outbox) sendBatch(ctx context.Context, batch []*queuedMail) {
	batchByEmail := map[string][]*queuedMail{}
	for _, queued := range batch {
		batchByEmail[queued.Email] = append(batchByEmail[queued.Email], queued)
	}
	var senders sync.WaitGroup
	semaphore := make(chan struct{}, maxConcurrentSends)
	for _, recipientBatch := range batchByEmail {
		semaphore <- struct{}{}
		senders.Go(func() {
			defer func() { <-semaphore }()
			var err error
			for _, queued := range recipientBatch {
				if err == nil {
					err = o.sendMail(ctx, queued)
				}
				queued.sendError = err
			}
		})
	}
	senders.Wait()
}

func (o *Outbox) sendMail(ctx context.Context, queued *queuedMail) error {
	if queued.IsSuppressed {
		return nil
	}
	if err := ctx.Err(); err != nil {
		return err
	}
	message, err := o.composer.composeMessage(queued)
	if err != nil {
		return err
	}
	return o.mailer.Send(ctx, message)
}
