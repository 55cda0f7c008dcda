package notification

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"time"

	"korak/server/internal/database"
	"korak/server/internal/mail"
)

const (
	firstRetryDelay = 10 * time.Second
	maxRetryDelay   = 5 * time.Minute
	retryPeriod     = 72 * time.Hour
)

// recordAttempts precedes sending. While the database cannot be written, it therefore stops a
// batch that would otherwise be sent again on every run.
func (o *Outbox) recordAttempts(ctx context.Context, batch []*queuedMail) error {
	outboxIDs := make([]int, len(batch))
	for index, queued := range batch {
		outboxIDs[index] = queued.OutboxID
	}
	return o.db.Write(ctx, func(tx *database.Tx) error {
		return tx.Exec(ctx, `UPDATE mail_outbox SET attempt_count = attempt_count + 1 WHERE id IN (SELECT value FROM json_each(?))`,
			database.BindList(outboxIDs))
	})
}

// storeResults deletes the rows that are finished and reschedules the others.
func (o *Outbox) storeResults(ctx context.Context, batch []*queuedMail) (retryCount int, err error) {
	var lastSendError error
	err = o.db.Write(ctx, func(tx *database.Tx) error {
		var finishedIDs []int
		for _, queued := range batch {
			switch {
			case queued.sendError == nil:
				finishedIDs = append(finishedIDs, queued.OutboxID)
			case errors.Is(queued.sendError, context.Canceled):
				// Shutdown came first. The row stays due for the next process.
			case errors.Is(queued.sendError, mail.ErrRecipientRejected), tx.Now().Sub(queued.CreatedAt) > retryPeriod:
				slog.Warn("dropped undeliverable mail", "sequence", queued.Sequence, "error", queued.sendError)
				finishedIDs = append(finishedIDs, queued.OutboxID)
			default:
				retryCount, lastSendError = retryCount+1, queued.sendError
				err := tx.Exec(ctx, `UPDATE mail_outbox SET next_attempt_at = ? WHERE id = ?`,
					tx.Now().Add(getRetryDelay(queued.AttemptCount)), queued.OutboxID)
				if err != nil {
					return err
				}
			}
		}
		return tx.Exec(ctx, `DELETE FROM mail_outbox WHERE id IN (SELECT value FROM json_each(?))`, database.BindList(finishedIDs))
	})
	if err != nil {
		return 0, fmt.Errorf("store results of %d messages: %w", len(batch), err)
	}
	if retryCount > 0 {
		slog.Warn("rescheduled mail", "count", retryCount, "error", lastSendError)
	}
	return retryCount, nil
}

func getRetryDelay(previousAttemptCount int) time.Duration {
	delay := firstRetryDelay
	for range previousAttemptCount {
		delay = min(2*delay, maxRetryDelay)
	}
	return delay
}
