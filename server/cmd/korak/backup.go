package main

import (
	"cmp"
	"context"
	"fmt"
	"path/filepath"
	"time"

	"korak/server/internal/backup"
)

const backupNameLayout = "korak-2006-01-02-150405.db"

// createBackup prints only the path of the copy, for use in scripts.
func createBackup(ctx context.Context, call invocation) error {
	paths, err := loadDataPaths(call.environment)
	if err != nil {
		return err
	}
	destinationPath := cmp.Or(call.argument, filepath.Join(paths.backupDirectory, time.Now().UTC().Format(backupNameLayout)))
	if err := backup.CopyDatabase(ctx, paths.databasePath, destinationPath); err != nil {
		return err
	}
	_, err = fmt.Fprintln(call.output, destinationPath)
	return err
}
