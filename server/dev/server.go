package main

import (
	"context"
	"errors"
	"io"
	"os"
	"path/filepath"

	"korak/server/api"
	"korak/server/internal/app"
	"korak/server/internal/auth"
	"korak/server/internal/database"
	"korak/server/internal/storage"
	"korak/server/test/fake"
)

// Constant, so that sessions survive a restart.
const signingKey = "development-signing-key-not-a-secret"

// devServer is the application with the stand-ins that the /dev routes inspect.
type devServer struct {
	app        *app.App
	db         *database.DB
	signer     *auth.Signer
	clock      *adjustableClock
	mailer     *printingMailer
	pushSender *fake.PushSender
}

func openServer(ctx context.Context, directory string, mailOutput io.Writer) (*devServer, error) {
	if err := os.MkdirAll(directory, 0o700); err != nil {
		return nil, err
	}
	server := &devServer{clock: &adjustableClock{}, mailer: &printingMailer{output: mailOutput}, pushSender: &fake.PushSender{}}
	var err error
	if server.signer, err = auth.NewSigner(signingKey, server.clock); err != nil {
		return nil, err
	}
	if server.db, err = database.Open(ctx, filepath.Join(directory, database.FileName), server.clock); err != nil {
		return nil, err
	}

	config := app.Config{
		PublicURL:    *publicURL,
		SigningKey:   signingKey,
		Operator:     api.Operator{Name: "Korak development server", ContactEmail: "operator@example.org"},
		WebDirectory: *webDirectory,
	}
	dependencies := app.Dependencies{
		DB: server.db, Mailer: server.mailer, Storage: storage.Directory{Path: directory}, WrapPushSender: server.pushSender.WrapSender,
	}
	if server.app, err = app.New(config, dependencies); err != nil {
		return nil, errors.Join(err, server.db.Close())
	}
	server.app.Handler = server.addDevRoutes(server.app.Handler)
	return server, nil
}

// Close closes the application and its database.
func (s *devServer) Close() error {
	return errors.Join(s.app.Close(), s.db.Close())
}
