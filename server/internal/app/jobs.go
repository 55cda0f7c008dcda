package app

import (
	"context"
	"errors"
	"fmt"
	"log/slog"

	"github.com/robfig/cron/v3"

	"korak/server/internal/account"
	"korak/server/internal/backup"
	"korak/server/internal/database"
	"korak/server/internal/event"
	"korak/server/internal/ratelimit"
	"korak/server/internal/reminder"
)

// job is a scheduled function that is safe to run twice.
type job struct {
	name     string
	schedule string
	run      func(ctx context.Context) error
}

func (a *App) listJobs() []job {
	reminders := reminder.Sender{Notifier: a.notifier}
	return []job{
		{"flush event views", "@every 5s", a.views.Flush},
		{"refresh event listings", "@every 5m", a.bindDatabase(event.RefreshListings)},
		{"send opening notices", "* * * * *", reminders.SendOpeningNotices},
		{"send event reminders", "@every 5m", reminders.SendEventReminders},
		{"send queued mail", "@every 10s", a.notifier.Outbox.ResumeSending},
		{"delete expired credentials", "@hourly", a.bindDatabase(account.DeleteExpiredCredentials)},
		{"delete expired rate limit entries", "@hourly", a.bindDatabase(ratelimit.DeleteExpiredEntries)},
		{"delete unreferenced photos", "@hourly", a.photos.DeleteUnreferenced},
		// Hourly, so that a server that was down at midnight still gets that day's backup.
		{"create daily backup", "@hourly", a.createDailyBackup},
	}
}

func (a *App) createDailyBackup(ctx context.Context) error {
	if a.config.BackupDirectory == "" {
		return nil
	}
	return backup.CreateDailyBackup(ctx, a.dependencies.DB, a.config.BackupDirectory)
}

func (a *App) bindDatabase(run func(context.Context, *database.DB) error) func(context.Context) error {
	return func(ctx context.Context) error { return run(ctx, a.dependencies.DB) }
}

// RunJobs runs every scheduled job once, in order.
func (a *App) RunJobs(ctx context.Context) error {
	var failures []error
	for _, job := range a.listJobs() {
		if err := job.run(ctx); err != nil {
			failures = append(failures, fmt.Errorf("%s: %w", job.name, err))
		}
	}
	return errors.Join(failures...)
}

func (a *App) startScheduler(ctx context.Context) (*cron.Cron, error) {
	logger := cron.PrintfLogger(slog.NewLogLogger(slog.Default().Handler(), slog.LevelError))
	// In the opposite order, a job that panicked would be skipped forever.
	scheduler := cron.New(cron.WithChain(cron.SkipIfStillRunning(logger), cron.Recover(logger)))
	for _, job := range a.listJobs() {
		_, err := scheduler.AddFunc(job.schedule, func() {
			if err := job.run(ctx); err != nil && ctx.Err() == nil {
				slog.Error("scheduled job failed", "job", job.name, "error", err)
			}
		})
		if err != nil {
			return nil, fmt.Errorf("schedule job %q: %w", job.name, err)
		}
	}
	scheduler.Start()
	return scheduler, nil
}
