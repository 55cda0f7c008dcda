package main

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"strings"
	"time"

	"korak/server/internal/clock"
	"korak/server/internal/database"
	"korak/server/internal/moderation"
)

// databaseCommand returns the text to print, which is discarded after an error.
type databaseCommand func(ctx context.Context, db *database.DB, argument string) (string, error)

func withDatabase(run databaseCommand) commandFunction {
	return func(ctx context.Context, call invocation) error {
		paths, err := loadDataPaths(call.environment)
		if err != nil {
			return err
		}
		db, err := database.Open(ctx, paths.databasePath, clock.System{})
		if err != nil {
			return err
		}
		result, err := run(ctx, db, strings.TrimSpace(call.argument))
		if err := errors.Join(err, db.Close()); err != nil {
			return err
		}
		_, err = fmt.Fprintln(call.output, result)
		return err
	}
}

// listReports prints users' text with %q, which escapes line breaks, terminal control
// characters and bidirectional overrides.
func listReports(ctx context.Context, db *database.DB, _ string) (string, error) {
	reports, err := moderation.ListOpenReports(ctx, db)
	var text strings.Builder
	for _, report := range reports {
		fmt.Fprintf(&text, "Report %s, %s\n", report.ID, report.CreatedAt.UTC().Format(time.RFC3339))
		fmt.Fprintf(&text, "  Target:   %q (%s)\n", report.TargetName, report.TargetState)
		fmt.Fprintf(&text, "  Path:     /%ss/%s\n", report.TargetType, report.TargetID)
		fmt.Fprintf(&text, "  Author:   %q\n", cmp.Or(report.AuthorEmail, "unknown"))
		fmt.Fprintf(&text, "  Reporter: %q\n", cmp.Or(report.ReporterEmail, "unknown"))
		fmt.Fprintf(&text, "  Reason:   %s\n", report.Reason)
		fmt.Fprintf(&text, "  Comment:  %q\n\n", report.Comment)
	}
	fmt.Fprintf(&text, "Open reports: %d", len(reports))
	return text.String(), err
}

func resolveReports(ctx context.Context, db *database.DB, id string) (string, error) {
	reportCount, err := moderation.ResolveReports(ctx, db, id)
	return fmt.Sprintf("Resolved reports: %d", reportCount), err
}

func hideEvent(ctx context.Context, db *database.DB, eventID string) (string, error) {
	eventCount, err := moderation.HideEvent(ctx, db, eventID)
	return fmt.Sprintf("Hidden events: %d", eventCount), err
}

func unhideEvent(ctx context.Context, db *database.DB, eventID string) (string, error) {
	eventCount, err := moderation.UnhideEvent(ctx, db, eventID)
	return fmt.Sprintf("Unhidden events: %d", eventCount), err
}

func hideProfile(ctx context.Context, db *database.DB, profileID string) (string, error) {
	eventCount, err := moderation.HideProfile(ctx, db, profileID)
	return fmt.Sprintf("The profile is hidden. Hidden events: %d", eventCount), err
}

func unhideProfile(ctx context.Context, db *database.DB, profileID string) (string, error) {
	eventCount, err := moderation.UnhideProfile(ctx, db, profileID)
	return fmt.Sprintf("The profile is visible. Unhidden events: %d", eventCount), err
}

func suspendAccount(ctx context.Context, db *database.DB, email string) (string, error) {
	return "The account is suspended. Its profiles and events stay visible until you hide them.", moderation.SuspendAccount(ctx, db, email)
}

func restoreAccount(ctx context.Context, db *database.DB, email string) (string, error) {
	return "The account can sign in again.", moderation.RestoreAccount(ctx, db, email)
}
