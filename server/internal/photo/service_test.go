package photo_test

import (
	"context"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"korak/server/api"
	"korak/server/internal/app"
	"korak/server/internal/database"
	"korak/server/internal/photo"
	"korak/server/internal/storage"
	"korak/server/test/apitest"
	"korak/server/test/s3test"
)

// singleObjectStore fails every Put after the first.
type singleObjectStore struct {
	storage.Store
	isFull bool
}

func (s *singleObjectStore) Put(ctx context.Context, key string, content []byte) error {
	if s.isFull {
		return assert.AnError
	}
	s.isFull = true
	return s.Store.Put(ctx, key, content)
}

func TestUploadRecoversAfterStorageOutage(t *testing.T) {
	t.Parallel()
	user, bucket := newUserWithBucket(t)
	bucket.IsDown.Store(true)
	sendBlackPNG(user, 8, 8).RequireError(http.StatusServiceUnavailable, api.ErrorCodeServiceUnavailable)

	bucket.IsDown.Store(false)

	assert.Equal(t, http.StatusOK, user.GetPhoto(user.UploadPhoto()).Status)
}

func TestPartlyStoredUploadLeavesNothing(t *testing.T) {
	t.Parallel()
	bucket := s3test.NewServer(t)
	store := &singleObjectStore{Store: storage.NewS3(bucket.Config)}
	server := apitest.NewServer(t, func(_ *app.Config, dependencies *app.Dependencies) { dependencies.Storage = store })

	sendBlackPNG(server.NewUser(), 8, 8).RequireError(http.StatusServiceUnavailable, api.ErrorCodeServiceUnavailable)

	assert.Empty(t, bucket.ListKeys())
	assert.Zero(t, server.CountRows("photos"))
}

func TestJobDeletesUnreferencedPhotoAfterOneDay(t *testing.T) {
	t.Parallel()
	user, bucket := newUserWithBucket(t)
	user.UploadPhoto()

	user.Server.Clock.AdvanceTime(23 * time.Hour)
	user.Server.RunJobs()
	assert.Len(t, bucket.ListKeys(), 2)

	user.Server.Clock.AdvanceTime(time.Hour)
	user.Server.RunJobs()
	assert.Empty(t, bucket.ListKeys())
}

func TestJobKeepsReferencedPhotos(t *testing.T) {
	t.Parallel()
	user := apitest.NewServer(t).NewUser()
	school := user.CreateSchool(apitest.WithPhoto(user.UploadPhoto()))
	draft := user.CreateDraft(apitest.WithCover(user.UploadPhoto()))

	user.Server.Clock.AdvanceTime(48 * time.Hour)
	user.Server.RunJobs()

	assert.Equal(t, http.StatusOK, user.GetPhoto(*school.PhotoURL).Status)
	assert.Equal(t, http.StatusOK, user.GetPhoto(*draft.CoverURL).Status)
}

func TestJobRetriesDeletionAfterStorageOutage(t *testing.T) {
	t.Parallel()
	user, bucket := newUserWithBucket(t)
	user.UploadPhoto()
	user.Server.Clock.AdvanceTime(48 * time.Hour)
	bucket.IsDown.Store(true)
	require.Error(t, user.Server.App.RunJobs(t.Context()))

	bucket.IsDown.Store(false)
	user.Server.RunJobs()

	assert.Empty(t, bucket.ListKeys())
}

func TestDeleteUserPhotosRemovesOnlyOwnUnreferencedPhotos(t *testing.T) {
	t.Parallel()
	user, bucket := newUserWithBucket(t)
	server := user.Server
	unreferencedURL, otherUsersURL := user.UploadPhoto(), server.NewUser().UploadPhoto()
	school := user.CreateSchool(apitest.WithPhoto(user.UploadPhoto()))
	photos := photo.Service{DB: server.DB, Storage: storage.NewS3(bucket.Config)}

	err := server.DB.Write(t.Context(), func(tx *database.Tx) error { return photos.DeleteUserPhotos(t.Context(), tx, user.User.ID) })

	require.NoError(t, err)
	assert.Equal(t, http.StatusNotFound, user.GetPhoto(unreferencedURL).Status)
	assert.Equal(t, http.StatusOK, user.GetPhoto(otherUsersURL).Status)
	assert.Equal(t, http.StatusOK, user.GetPhoto(*school.PhotoURL).Status)
}
