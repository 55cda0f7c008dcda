// Package ratelimit limits actions by counting their rows in a sliding window.
package ratelimit

import (
	"context"
	"fmt"
	"net/http"
	"time"

	"korak/server/api"
	"korak/server/internal/apperror"
	"korak/server/internal/database"
)

// Day is the longest supported window.
const Day = 24 * time.Hour

// Limit allows MaxCount actions per subject within Window.
type Limit struct {
	// Action identifies the limit, and names it in the error message: "invitations per user".
	Action   string
	MaxCount int
	Window   time.Duration
}

// RecordAction counts one action of subject, or returns a 429 when the limit is reached.
// An action whose transaction rolls back is not counted.
func (l Limit) RecordAction(ctx context.Context, tx *database.Tx, subject string) error {
	var actionCount int
	// Without the upper bound, a clock that was set back would keep a limit reached until it caught up.
	err := tx.Get(ctx, &actionCount,
		`SELECT count(*) FROM rate_limit_entries WHERE action = ? AND subject = ? AND created_at > ? AND created_at < ?`,
		l.Action, subject, tx.Now().Add(-l.Window), tx.Now().Add(l.Window))
	if err != nil {
		return fmt.Errorf("count %s: %w", l.Action, err)
	}
	if actionCount >= l.MaxCount {
		return apperror.New(http.StatusTooManyRequests, api.ErrorCodeRateLimited,
			"%s: the limit is %d in %.0f h", l.Action, l.MaxCount, l.Window.Hours()).
			WithDetails(api.ErrorDetails{Limit: &l.MaxCount})
	}
	return tx.Exec(ctx, `INSERT INTO rate_limit_entries (action, subject, created_at) VALUES (?, ?, ?)`,
		l.Action, subject, tx.Now())
}

// RevertAction removes subject's latest action, for one that failed after its transaction.
func (l Limit) RevertAction(ctx context.Context, tx *database.Tx, subject string) error {
	return tx.Exec(ctx, `
		DELETE FROM rate_limit_entries
		WHERE rowid = (SELECT max(rowid) FROM rate_limit_entries WHERE action = ? AND subject = ?)`,
		l.Action, subject)
}

// DeleteExpiredEntries removes the rows that no window covers.
func DeleteExpiredEntries(ctx context.Context, db *database.DB) error {
	return db.Write(ctx, func(tx *database.Tx) error {
		return tx.Exec(ctx, `DELETE FROM rate_limit_entries WHERE created_at <= ?`, tx.Now().Add(-Day))
	})
}
