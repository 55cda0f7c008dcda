// Package atomicfile writes files completely or not at all.
package atomicfile

import (
	"errors"
	"os"
	"path/filepath"
)

// BuildTemporaryPattern matches the files that a killed process may leave instead of fileName.
func BuildTemporaryPattern(fileName string) string {
	return "." + fileName + ".*.partial"
}

// Write passes an empty temporary file to fill, and renames it to path once it is on disk.
// The file and any missing directories are accessible to their owner only.
func Write(path string, fill func(file *os.File) error) error {
	directory := filepath.Dir(path)
	if err := os.MkdirAll(directory, 0o700); err != nil {
		return err
	}
	file, err := os.CreateTemp(directory, BuildTemporaryPattern(filepath.Base(path)))
	if err != nil {
		return err
	}
	defer os.Remove(file.Name())

	if err := errors.Join(fill(file), file.Sync(), file.Close()); err != nil {
		return err
	}
	return os.Rename(file.Name(), path)
}
