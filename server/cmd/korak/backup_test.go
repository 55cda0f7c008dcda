package main

import (
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/assert"

	"korak/server/test/apitest"
)

func TestBackupPrintsPathInBackupDirectory(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	backupPath := runOperatorCommand(server, "backup")

	assert.FileExists(t, backupPath)
	assert.Equal(t, filepath.Join(filepath.Dir(server.DatabasePath), "backups"), filepath.Dir(backupPath))
}

func TestBackupWritesToGivenFile(t *testing.T) {
	t.Parallel()
	backupPath := filepath.Join(t.TempDir(), "Ana's copy #1?.db")

	runOperatorCommand(apitest.NewServer(t), "backup", backupPath)

	assert.FileExists(t, backupPath)
}
