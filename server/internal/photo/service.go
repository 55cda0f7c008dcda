package photo

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"

	"korak/server/api"
	"korak/server/internal/apperror"
	"korak/server/internal/database"
	"korak/server/internal/storage"
)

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
