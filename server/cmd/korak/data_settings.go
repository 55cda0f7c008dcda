package main

import (
	"cmp"
	"os"
	"path/filepath"
	"strings"

	"korak/server/internal/database"
)

// dataPaths holds the only settings that the commands other than serve need.
type dataPaths struct {
	databasePath    string
	backupDirectory string
}

func resolveBackupDirectory(values variables) string {
	return cmp.Or(strings.TrimSpace(values.BackupDirectory), filepath.Join(strings.TrimSpace(values.DataDirectory), "backups"))
}

// loadDataPaths requires an existing database, so that a mistyped directory never gets an empty one.
func loadDataPaths(environment map[string]string) (dataPaths, error) {
	values, err := readVariables(environment)
	if err != nil {
		return dataPaths{}, err
	}
	var checker settingChecker
	databasePath := filepath.Join(checker.checkRequired("DATA_DIRECTORY", values.DataDirectory), database.FileName)
	if _, err := os.Stat(databasePath); err != nil {
		checker.addError("DATA_DIRECTORY", "must hold the database: %v", err)
	}
	return dataPaths{databasePath: databasePath, backupDirectory: resolveBackupDirectory(values)}, checker.buildError()
}
