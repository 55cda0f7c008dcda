package photo

import (
	"context"
	"database/sql"
	"errors"
	"fmt"
	"log/slog"
	"time"

	"github.com/google/uuid"

	"korak/server/api"
	"korak/server/internal/apperror"
	"korak/server/internal/database"
	"korak/server/internal/storage"
)

// unreferencedLifetime is how long an open editor may hold an upload before it saves.
const unreferencedLifetime = 24 * time.Hour

// references selects hidden_at of every profile and event that shows a row of photos.
const references = `
	SELECT hidden_at FROM profiles WHERE photo_id = photos.id
	UNION ALL SELECT hidden_at FROM events WHERE cover_photo_id = photos.id`

// Service keeps the rows of photos and their stored objects consistent.
type Service struct {
	DB      *database.DB
	Storage storage.Store
}

func buildKey(photoID string, size api.PhotoSize) string {
	return fmt.Sprintf("photos/%s-%s.jpg", photoID, size)
}

// savePhoto inserts the row before the objects, so that DeleteUnreferenced finds whatever a
// crash leaves behind. Nobody learns the id until every object is stored.
func (s *Service) savePhoto(ctx context.Context, userID string, renditions map[api.PhotoSize][]byte) (photoID string, err error) {
	photoID = uuid.NewString()
	if err := s.insertRow(ctx, photoID, &userID, s.DB.Now()); err != nil {
		return "", err
	}
	for size, content := range renditions {
		if err := s.Storage.Put(ctx, buildKey(photoID, size), content); err != nil {
			return "", newStorageError(errors.Join(err, s.deleteIfUnreferenced(ctx, photoID)))
		}
	}
	return photoID, nil
}

func newStorageError(cause error) error {
	return apperror.Unavailable("photo storage", cause)
}

func (s *Service) insertRow(ctx context.Context, photoID string, uploaderID *string, createdAt time.Time) error {
	return s.DB.Write(ctx, func(tx *database.Tx) error {
		// The subquery yields NULL for an account that was deleted during the upload.
		return tx.Exec(ctx, `INSERT INTO photos (id, uploaded_by, created_at) VALUES (?, (SELECT id FROM users WHERE id = ?), ?)`,
			photoID, uploaderID, createdAt)
	})
}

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
