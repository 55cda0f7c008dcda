package storage_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"korak/server/internal/storage"
	"korak/server/test/s3test"
)

const key = "photos/1-card.jpg"

func runForEachStore(t *testing.T, test func(t *testing.T, store storage.Store)) {
	t.Parallel()
	t.Run("directory", func(t *testing.T) { test(t, storage.Directory{Path: t.TempDir()}) })
	t.Run("S3", func(t *testing.T) { test(t, storage.NewS3(s3test.NewServer(t).Config)) })
}

func TestGetReturnsStoredContent(t *testing.T) {
	runForEachStore(t, func(t *testing.T, store storage.Store) {
		require.NoError(t, store.Put(t.Context(), key, []byte("content")))

		content, err := store.Get(t.Context(), key)

		require.NoError(t, err)
		assert.Equal(t, "content", string(content))
	})
}

func TestDeletedObjectIsNotFound(t *testing.T) {
	runForEachStore(t, func(t *testing.T, store storage.Store) {
		require.NoError(t, store.Put(t.Context(), key, []byte("content")))
		require.NoError(t, store.Delete(t.Context(), key))

		_, err := store.Get(t.Context(), key)

		assert.ErrorIs(t, err, storage.ErrNotFound)
	})
}

func TestDeletingMissingObjectSucceeds(t *testing.T) {
	runForEachStore(t, func(t *testing.T, store storage.Store) {
		assert.NoError(t, store.Delete(t.Context(), key))
	})
}

func TestDirectoryRefusesKeyOutsideItsPath(t *testing.T) {
	t.Parallel()
	assert.Error(t, storage.Directory{Path: t.TempDir()}.Put(t.Context(), "../1.jpg", nil))
}

func TestMissingBucketIsNotMissingObject(t *testing.T) {
	t.Parallel()
	config := s3test.NewServer(t).Config
	config.Bucket = "mistyped"

	_, err := storage.NewS3(config).Get(t.Context(), key)

	assert.ErrorContains(t, err, "NoSuchBucket")
}
