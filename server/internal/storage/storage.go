// Package storage keeps uploaded files in an S3 bucket or a local directory.
package storage

import (
	"context"
	"errors"
)

// ErrNotFound is returned by Store.Get for a key without an object.
var ErrNotFound = errors.New("object does not exist")

// Store holds objects under slash-separated keys whose extension gives their media type.
type Store interface {
	// Put stores content completely or not at all.
	Put(ctx context.Context, key string, content []byte) error
	Get(ctx context.Context, key string) ([]byte, error)
	// Delete also succeeds for a key without an object.
	Delete(ctx context.Context, key string) error
}
