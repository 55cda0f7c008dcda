package event

import (
	"context"
	"database/sql"
	"fmt"

	"korak/server/internal/database"
)

const isHostedByProfile = `(school_id = :profile_id OR host_teacher_id = :profile_id)`

// DetachProfile prepares the deletion of a profile: it cancels the unfinished events that the
// profile hosts, deletes its drafts, and unlists it from every event. The caller checks permission.
func (s *Service) DetachProfile(ctx context.Context, tx *database.Tx, profileID string) error {
	profileArg := sql.Named("profile_id", profileID)
	var hostedEventIDs []string
	if err := tx.Select(ctx, &hostedEventIDs, `SELECT id FROM events WHERE `+isHostedByProfile, profileArg); err != nil {
		return fmt.Errorf("list events of profile %s: %w", profileID, err)
	}
	if _, err := s.cancelEvents(ctx, tx, hostedEventIDs); err != nil {
		return err
	}
	if err := deleteDrafts(ctx, tx, hostedEventIDs); err != nil {
		return err
	}
	return s.unlistTeachers(ctx, tx, `teacher_id = :profile_id`, profileArg)
}

// DetachMember ends a former member's access to the events of a school: those that the user created
// pass to successorID, and the user's teacher profiles are unlisted from the unfinished ones.
func (s *Service) DetachMember(ctx context.Context, tx *database.Tx, schoolID, userID, successorID string) error {
	err := tx.Exec(ctx, `UPDATE events SET created_by = ? WHERE school_id = ? AND created_by = ?`, successorID, schoolID, userID)
	if err != nil {
		return fmt.Errorf("reassign events of school %s: %w", schoolID, err)
	}
	// A draft counts as unfinished whatever its date: a copy keeps the times of its original.
	return s.unlistTeachers(ctx, tx, `
		teacher_id IN (SELECT id FROM profiles WHERE owner_id = :owner_id)
		AND event_id IN (SELECT id FROM events WHERE school_id = :school_id AND (status = 'draft' OR end_at > :now))`,
		sql.Named("owner_id", userID), sql.Named("school_id", schoolID), sql.Named("now", tx.Now()))
}

// unlistTeachers deletes the rows of event_teachers that match condition.
func (s *Service) unlistTeachers(ctx context.Context, tx *database.Tx, condition string, args ...any) error {
	var eventIDs []string
	if err := tx.Select(ctx, &eventIDs, `DELETE FROM event_teachers WHERE `+condition+` RETURNING event_id`, args...); err != nil {
		return fmt.Errorf("unlist teachers: %w", err)
	}
	const isAffected = `id IN (SELECT value FROM json_each(:event_ids))`
	eventIDsArg := sql.Named("event_ids", database.BindList(eventIDs))
	// The version rises, so that an editor opened earlier cannot list the teachers again unnoticed.
	err := tx.Exec(ctx, `UPDATE events SET version = version + 1, updated_at = :now WHERE `+isAffected, sql.Named("now", tx.Now()), eventIDsArg)
	if err != nil {
		return fmt.Errorf("increment event versions: %w", err)
	}
	events, err := loadRecords(ctx, tx, isAffected, eventIDsArg)
	if err != nil {
		return err
	}
	s.Hub.PublishEventUpdate(tx, eventIDs...)
	return saveSearchTexts(ctx, tx, events)
}
