// Package backup copies the database while the server uses it.
package backup

import (
	"context"
	"database/sql"
	"errors"
	"fmt"
	"io/fs"
	"net/url"
	"os"
	"path/filepath"

	"korak/server/internal/atomicfile"
	"korak/server/internal/database"
)

const (
	retainedBackupCount = 7
	dailyNameLayout     = "korak-daily-2006-01-02.db"
	dailyNamePattern    = "korak-daily-????-??-??.db"
)

// CopyDatabase writes a snapshot of the database to a new file. It neither creates nor migrates
// the source, and it blocks no writer. An existing destination is an fs.ErrExist.
func CopyDatabase(ctx context.Context, databasePath, destinationPath string) error {
	if _, err := os.Lstat(destinationPath); err == nil {
		return fmt.Errorf("back up to %s: %w", destinationPath, fs.ErrExist)
	}
	source, err := sql.Open("sqlite", "file:"+url.PathEscape(databasePath)+"?mode=ro&_pragma=busy_timeout(5000)")
	if err != nil {
		return err
	}
	defer source.Close()

	err = atomicfile.Write(destinationPath, func(file *os.File) error {
		_, err := source.ExecContext(ctx, `VACUUM INTO ?`, file.Name())
		return err
	})
	if err != nil {
		return fmt.Errorf("back up %s to %s: %w", databasePath, destinationPath, err)
	}
	return nil
}

// CreateDailyBackup writes the backup of the current UTC date unless it exists, and then removes
// all but the newest ones. Other files in directory are left alone.
func CreateDailyBackup(ctx context.Context, db *database.DB, directory string) error {
	var databasePath string
	if err := db.Get(ctx, &databasePath, `SELECT file FROM pragma_database_list WHERE name = 'main'`); err != nil {
		return fmt.Errorf("find database path: %w", err)
	}
	if err := removeOldestFiles(directory, atomicfile.BuildTemporaryPattern(dailyNamePattern), 0); err != nil {
		return err
	}
	err := CopyDatabase(ctx, databasePath, filepath.Join(directory, db.Now().Format(dailyNameLayout)))
	if err != nil && !errors.Is(err, fs.ErrExist) {
		return err
	}
	return removeOldestFiles(directory, dailyNamePattern, retainedBackupCount)
}

// removeOldestFiles relies on names that sort by date.
func removeOldestFiles(directory, pattern string, retainedCount int) error {
	names, err := fs.Glob(os.DirFS(directory), pattern)
	if err != nil {
		return err
	}
	for _, name := range names[:max(len(names)-retainedCount, 0)] {
		if err := os.Remove(filepath.Join(directory, name)); err != nil {
			return err
		}
	}
	return nil
}
