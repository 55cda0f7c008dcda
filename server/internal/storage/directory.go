package storage

import (
	"context"
	"errors"
	"fmt"
	"io/fs"
	"os"
	"path/filepath"

	"korak/server/internal/atomicfile"
)

// Directory is a Store that keeps each object as a file under Path, which it creates on demand.
type Directory struct {
	Path string
}

// Put implements Store.
func (d Directory) Put(_ context.Context, key string, content []byte) error {
	path, err := d.resolveKey(key)
	if err != nil {
		return err
	}
	return atomicfile.Write(path, func(file *os.File) error {
		_, err := file.Write(content)
		return err
	})
}

// Get implements Store.
func (d Directory) Get(_ context.Context, key string) ([]byte, error) {
	path, err := d.resolveKey(key)
	if err != nil {
		return nil, err
	}
	content, err := os.ReadFile(path)
	if errors.Is(err, fs.ErrNotExist) {
		return nil, ErrNotFound
	}
	return content, err
}

// Delete implements Store.
func (d Directory) Delete(_ context.Context, key string) error {
	path, err := d.resolveKey(key)
	if err != nil {
		return err
	}
	if err := os.Remove(path); !errors.Is(err, fs.ErrNotExist) {
		return err
	}
	return nil
}

func (d Directory) resolveKey(key string) (string, error) {
	relativePath, err := filepath.Localize(key)
	if err != nil {
		return "", fmt.Errorf("resolve key %q: %w", key, err)
	}
	return filepath.Join(d.Path, relativePath), nil
}
