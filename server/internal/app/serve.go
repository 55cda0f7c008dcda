package app

import (
	"context"
	"errors"
	"net"
	"net/http"
	"time"
)

const shutdownTimeout = 20 * time.Second

// Serve answers requests and runs the scheduled jobs until ctx ends. It then lets running
// requests and jobs finish, and closes the application.
func (a *App) Serve(ctx context.Context, listener net.Listener) error {
	scheduler, err := a.startScheduler(ctx)
	if err != nil {
		return err
	}
	server := &http.Server{
		Handler:           a,
		ReadHeaderTimeout: 10 * time.Second,
		// Long enough for a 15 MB photo on a mobile connection.
		ReadTimeout:    2 * time.Minute,
		WriteTimeout:   3 * time.Minute,
		IdleTimeout:    2 * time.Minute,
		MaxHeaderBytes: 64 << 10,
	}
	serveErrors := make(chan error, 1)
	go func() { serveErrors <- server.Serve(listener) }()

	var serveErr error
	select {
	case serveErr = <-serveErrors:
	case <-ctx.Done():
	}

	shutdownContext, cancel := context.WithTimeout(context.WithoutCancel(ctx), shutdownTimeout)
	defer cancel()
	shutdownErr := server.Shutdown(shutdownContext)
	<-scheduler.Stop().Done()
	return errors.Join(serveErr, shutdownErr, a.Close())
}
