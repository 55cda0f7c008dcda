package event

import (
	"context"
	"database/sql"
	"fmt"
	"slices"

	"korak/server/internal/database"
	"korak/server/internal/searchtext"
)

func buildSearchText(ctx context.Context, tx *database.Tx, event content) (string, error) {
	var profileNames []string
	err := tx.Select(ctx, &profileNames, `SELECT name FROM profiles WHERE id IN (SELECT value FROM json_each(?))`,
		database.BindList(append([]string{event.SchoolID}, event.TeacherIDs...)))
	if err != nil {
		return "", fmt.Errorf("load profile names: %w", err)
	}
	parts := slices.Concat([]string{event.Title, event.Venue, event.City}, profileNames, event.Styles.Names())
	return searchtext.BuildSearchText(parts...), nil
}

// RefreshSearchText rebuilds the search text of the events that a renamed profile hosts or is listed on.
func (s *Service) RefreshSearchText(ctx context.Context, tx *database.Tx, profileID string) error {
	events, err := loadRecords(ctx, tx,
		`school_id = :profile_id OR id IN (SELECT event_id FROM event_teachers WHERE teacher_id = :profile_id)`,
		sql.Named("profile_id", profileID))
	if err != nil {
		return err
	}
	return saveSearchTexts(ctx, tx, events)
}

func saveSearchTexts(ctx context.Context, tx *database.Tx, events []record) error {
	for _, event := range events {
		searchText, err := buildSearchText(ctx, tx, event.content)
		if err != nil {
			return err
		}
		if err := tx.Exec(ctx, `UPDATE events SET search_text = ? WHERE id = ?`, searchText, event.ID); err != nil {
			return fmt.Errorf("update search text of event %s: %w", event.ID, err)
		}
	}
	return nil
}
