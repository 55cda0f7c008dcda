package main

import (
	"context"
	"errors"
	"io"
	"os"
	"path/filepath"
	"time"

	"korak/server/dev/seed"
	"korak/server/internal/database"
)

// seedIfEmpty replaces a database that has no accounts with the sample data. The data is
// built in a staging directory, so an interrupted run leaves the database empty.
func seedIfEmpty(ctx context.Context, directory string, now time.Time) error {
	if userCount, err := countUsers(ctx, directory); err != nil || userCount > 0 {
		return err
	}
	stagingDirectory := filepath.Join(directory, "staging")
	if err := os.RemoveAll(stagingDirectory); err != nil {
		return err
	}
	defer os.RemoveAll(stagingDirectory)

	if err := createSampleDatabase(ctx, stagingDirectory, now); err != nil {
		return err
	}
	// Closing a database merges its write-ahead log, so this one file holds everything.
	return os.Rename(filepath.Join(stagingDirectory, database.FileName), filepath.Join(directory, database.FileName))
}

func countUsers(ctx context.Context, directory string) (int, error) {
	server, err := openServer(ctx, directory, io.Discard)
	if err != nil {
		return 0, err
	}
	var userCount int
	err = server.db.Get(ctx, &userCount, `SELECT count(*) FROM users`)
	return userCount, errors.Join(err, server.Close())
}

func createSampleDatabase(ctx context.Context, directory string, now time.Time) error {
	server, err := openServer(ctx, directory, io.Discard)
	if err != nil {
		return err
	}
	target := seed.Target{Handler: server.app, SetTime: server.clock.setTime, SignIn: server.signInWithoutCode}
	err = seed.CreateSampleData(ctx, target, now)
	// Otherwise the first start would print the mail that is still queued.
	server.app.WaitForDeliveries()
	return errors.Join(err, server.Close())
}
