package photo

import (
	"context"
	"database/sql"
	"errors"
	"fmt"
	"log/slog"
	"time"

	"korak/server/internal/database"
)

// unreferencedLifetime is how long an open editor may hold an upload before it saves.
const unreferencedLifetime = 24 * time.Hour

// DeleteUnreferenced removes the photos that no profile or event shows, except recent uploads.
func (s *Service) DeleteUnreferenced(ctx context.Context) error {
	var photoIDs []string
	err := s.DB.Select(ctx, &photoIDs, `SELECT id FROM photos WHERE created_at <= ? AND NOT EXISTS (`+references+`)`,
		s.DB.Now().Add(-unreferencedLifetime))
	if err != nil {
		return fmt.Errorf("find unreferenced photos: %w", err)
	}
	return s.deleteEachIfUnreferenced(ctx, photoIDs)
}

// DeleteUserPhotos removes those of the user's uploads that nothing references once tx has
// committed. Call it before deleting the user. After a failure, DeleteUnreferenced removes the rest.
func (s *Service) DeleteUserPhotos(ctx context.Context, tx *database.Tx, userID string) error {
	var photoIDs []string
	if err := tx.Select(ctx, &photoIDs, `SELECT id FROM photos WHERE uploaded_by = ?`, userID); err != nil {
		return fmt.Errorf("find photos of user %s: %w", userID, err)
	}
	tx.AfterCommit(func() {
		if err := s.deleteEachIfUnreferenced(ctx, photoIDs); err != nil {
			slog.Error("deleting a user's photos failed", "error", err)
		}
	})
	return nil
}

func (s *Service) deleteEachIfUnreferenced(ctx context.Context, photoIDs []string) error {
	for _, photoID := range photoIDs {
		if err := s.deleteIfUnreferenced(ctx, photoID); err != nil {
			return fmt.Errorf("delete photo %s: %w", photoID, err)
		}
	}
	return nil
}

// deleteIfUnreferenced deletes the row first, so that no save can reference a photo that is losing
// its objects. If the storage fails, it restores the row for a later attempt.
func (s *Service) deleteIfUnreferenced(ctx context.Context, photoID string) error {
	var createdAt time.Time
	err := s.DB.Write(ctx, func(tx *database.Tx) error {
		return tx.Get(ctx, &createdAt, `DELETE FROM photos WHERE id = ? AND NOT EXISTS (`+references+`) RETURNING created_at`, photoID)
	})
	if errors.Is(err, sql.ErrNoRows) {
		return nil
	}
	if err != nil {
		return err
	}
	for _, rendition := range renditionSizes {
		if err := s.Storage.Delete(ctx, buildKey(photoID, rendition.size)); err != nil {
			return errors.Join(err, s.insertRow(context.WithoutCancel(ctx), photoID, nil, createdAt))
		}
	}
	return nil
}
