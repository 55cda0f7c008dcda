package photo_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"korak/server/api"
	"korak/server/internal/moderation"
	"korak/server/test/apitest"
)

func TestPhotoIsCachedAsImmutable(t *testing.T) {
	t.Parallel()
	user, _ := newUserWithBucket(t)

	response := user.Server.NewGuest().GetPhoto(user.UploadPhoto()).RequireSuccess()

	assert.Equal(t, "public, max-age=31536000, immutable", response.Header.Get("Cache-Control"))
}

func TestUnknownPhotoIsNotFound(t *testing.T) {
	t.Parallel()
	apitest.NewServer(t).NewGuest().Get("/photos/korak.db").RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestStorageOutageIsNotCached(t *testing.T) {
	t.Parallel()
	user, bucket := newUserWithBucket(t)
	photoURL := user.UploadPhoto()
	bucket.IsDown.Store(true)

	response := user.GetPhoto(photoURL)

	response.RequireError(http.StatusServiceUnavailable, api.ErrorCodeServiceUnavailable)
	assert.Equal(t, "no-store", response.Header.Get("Cache-Control"))
}

func TestPhotoOfHiddenProfileIsNotFound(t *testing.T) {
	t.Parallel()
	user := apitest.NewServer(t).NewUser()
	school := user.CreateSchool(apitest.WithPhoto(user.UploadPhoto()))

	_, err := moderation.HideProfile(t.Context(), user.Server.DB, school.ID)

	require.NoError(t, err)
	user.Server.NewGuest().GetPhoto(*school.PhotoURL).RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
}
