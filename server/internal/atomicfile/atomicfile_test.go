package atomicfile_test

import (
	"os"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"korak/server/internal/atomicfile"
)

func TestFailedWriteLeavesNoFile(t *testing.T) {
	t.Parallel()
	directory := t.TempDir()

	err := atomicfile.Write(filepath.Join(directory, "photo.jpg"), func(file *os.File) error {
		_, _ = file.WriteString("first half")
		return assert.AnError
	})

	require.ErrorIs(t, err, assert.AnError)
	entries, err := os.ReadDir(directory)
	require.NoError(t, err)
	assert.Empty(t, entries)
}
