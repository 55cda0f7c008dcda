package event

import (
	"context"
	"database/sql"
	"fmt"

	"korak/server/internal/database"
)

const isListable = `(status = 'published' AND hidden_at IS NULL AND end_at > :now)`

// RefreshListings removes ended events from the search indexes, and restores them when the clock
// has moved back. It scans on a reader, so the writer is held only for the rows that change.
func RefreshListings(ctx context.Context, db *database.DB) error {
	var eventIDs []string
	if err := db.Select(ctx, &eventIDs, `SELECT id FROM events WHERE is_listed <> `+isListable, sql.Named("now", db.Now())); err != nil {
		return fmt.Errorf("find outdated listings: %w", err)
	}
	return db.Write(ctx, func(tx *database.Tx) error { return UpdateListings(ctx, tx, eventIDs) })
}

// UpdateListings derives is_listed again, after a change to the events' status, end or hidden_at.
func UpdateListings(ctx context.Context, tx *database.Tx, eventIDs []string) error {
	return tx.Exec(ctx, `
		UPDATE events SET is_listed = NOT is_listed
		WHERE id IN (SELECT value FROM json_each(:event_ids)) AND is_listed <> `+isListable,
		sql.Named("now", tx.Now()), sql.Named("event_ids", database.BindList(eventIDs)))
}
