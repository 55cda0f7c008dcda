package main

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"os"
	"path/filepath"

	"korak/server/internal/app"
	"korak/server/internal/clock"
	"korak/server/internal/database"
)

func runServer(ctx context.Context, environment map[string]string) error {
	settings, err := loadSettings(environment)
	if err != nil {
		return err
	}
	// Listening first stops a second instance before it migrates the database of a running one.
	listener, err := net.Listen("tcp", settings.address)
	if err != nil {
		return fmt.Errorf("%sADDRESS is unusable: %w", settingPrefix, err)
	}
	defer listener.Close()
	return serveApplication(ctx, settings, listener)
}

func serveApplication(ctx context.Context, settings settings, listener net.Listener) (err error) {
	db, err := openDatabase(ctx, settings.dataDirectory)
	if err != nil {
		return fmt.Errorf("%sDATA_DIRECTORY is unusable: %w", settingPrefix, err)
	}
	defer func() { err = errors.Join(err, db.Close()) }()

	application, err := app.New(settings.config, app.Dependencies{DB: db, Mailer: settings.mailer, Storage: settings.storage})
	if err != nil {
		return err
	}
	slog.Info("server started", "address", listener.Addr().String(), "public_url", settings.config.PublicURL)
	defer slog.Info("server stopped")
	return application.Serve(ctx, listener)
}

func openDatabase(ctx context.Context, dataDirectory string) (*database.DB, error) {
	if err := os.MkdirAll(dataDirectory, 0o700); err != nil {
		return nil, err
	}
	return database.Open(ctx, filepath.Join(dataDirectory, database.FileName), clock.System{})
}
