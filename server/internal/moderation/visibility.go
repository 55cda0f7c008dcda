package moderation

import (
	"context"
	"database/sql"
	"errors"
	"fmt"
	"time"

	"korak/server/internal/database"
	"korak/server/internal/event"
)

// The conditions select rows of events by the named parameter :id.
const (
	isInSeriesOfEvent = `(id = :id OR series_id = (SELECT series_id FROM events WHERE id = :id))`
	isHostedByProfile = `(school_id = :id OR host_teacher_id = :id)`
)

// HideEvent hides an event, with the other occurrences of its series, from all but its editors.
func HideEvent(ctx context.Context, db *database.DB, eventID string) (eventCount int, err error) {
	return database.WriteResult(ctx, db, func(tx *database.Tx) (int, error) {
		if _, err := hasHiddenHost(ctx, tx, eventID); err != nil {
			return 0, err
		}
		return setEventsHiddenAt(ctx, tx, new(tx.Now()), isInSeriesOfEvent, eventID)
	})
}

// UnhideEvent reverts HideEvent. It refuses an event whose host is hidden.
func UnhideEvent(ctx context.Context, db *database.DB, eventID string) (eventCount int, err error) {
	return database.WriteResult(ctx, db, func(tx *database.Tx) (int, error) {
		isHostHidden, err := hasHiddenHost(ctx, tx, eventID)
		if err != nil {
			return 0, err
		}
		if isHostHidden {
			return 0, fmt.Errorf("the host of event %q is hidden; unhide that profile first", eventID)
		}
		return setEventsHiddenAt(ctx, tx, nil, isInSeriesOfEvent, eventID)
	})
}

// HideProfile hides a profile and the events that it hosts. They share its hidden_at, which
// distinguishes them from the events that HideEvent hid.
func HideProfile(ctx context.Context, db *database.DB, profileID string) (eventCount int, err error) {
	return database.WriteResult(ctx, db, func(tx *database.Tx) (int, error) {
		var hiddenAt time.Time
		err := tx.Get(ctx, &hiddenAt, `UPDATE profiles SET hidden_at = coalesce(hidden_at, ?) WHERE id = ? RETURNING hidden_at`, tx.Now(), profileID)
		if err != nil {
			return 0, describeLookupError(err, "profile", profileID)
		}
		return setEventsHiddenAt(ctx, tx, &hiddenAt, isHostedByProfile+` AND hidden_at IS NULL`, profileID)
	})
}

// UnhideProfile reverts HideProfile.
func UnhideProfile(ctx context.Context, db *database.DB, profileID string) (eventCount int, err error) {
	return database.WriteResult(ctx, db, func(tx *database.Tx) (int, error) {
		eventCount, err := setEventsHiddenAt(ctx, tx, nil,
			isHostedByProfile+` AND hidden_at = (SELECT hidden_at FROM profiles WHERE id = :id)`, profileID)
		if err != nil {
			return 0, err
		}
		var updatedID string
		err = tx.Get(ctx, &updatedID, `UPDATE profiles SET hidden_at = NULL WHERE id = ? RETURNING id`, profileID)
		return eventCount, describeLookupError(err, "profile", profileID)
	})
}

// hasHiddenHost returns an error for an event that does not exist.
func hasHiddenHost(ctx context.Context, tx *database.Tx, eventID string) (bool, error) {
	var isHostHidden bool
	err := tx.Get(ctx, &isHostHidden, `
		SELECT profiles.hidden_at IS NOT NULL
		FROM events LEFT JOIN profiles ON profiles.id = coalesce(school_id, host_teacher_id)
		WHERE events.id = ?`, eventID)
	return isHostHidden, describeLookupError(err, "event", eventID)
}

func setEventsHiddenAt(ctx context.Context, tx *database.Tx, hiddenAt *time.Time, condition, id string) (eventCount int, err error) {
	var eventIDs []string
	err = tx.Select(ctx, &eventIDs, `UPDATE events SET hidden_at = :hidden_at, is_listed = 0 WHERE `+condition+` RETURNING id`,
		sql.Named("hidden_at", hiddenAt), sql.Named("id", id))
	if err != nil {
		return 0, fmt.Errorf("update hidden_at of events: %w", err)
	}
	return len(eventIDs), event.UpdateListings(ctx, tx, eventIDs)
}

func describeLookupError(err error, resource, key string) error {
	if errors.Is(err, sql.ErrNoRows) {
		return fmt.Errorf("%s %q does not exist", resource, key)
	}
	return err
}
