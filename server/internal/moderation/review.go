package moderation

import (
	"context"
	"fmt"
	"time"

	"korak/server/api"
	"korak/server/internal/database"
)

// OpenReport is a report with what the operator needs to judge it. Its text comes from users.
type OpenReport struct {
	ID        string
	CreatedAt time.Time
	Reason    api.ReportReason
	Comment   string
	// ReporterEmail is empty for a deleted account.
	ReporterEmail string
	TargetType    api.TargetType
	TargetID      string
	TargetName    string
	// TargetState is "visible", "hidden" or "deleted".
	TargetState string
	// AuthorEmail is the account that created the target, if it still exists.
	AuthorEmail string
}

// ListOpenReports returns the unresolved reports, oldest first.
func ListOpenReports(ctx context.Context, db *database.DB) ([]OpenReport, error) {
	var reports []OpenReport
	err := db.Select(ctx, &reports, `
		SELECT reports.id, reports.created_at, reason, comment, target_type, target_id,
			coalesce(reporters.email, '') AS reporter_email,
			coalesce(authors.email, '') AS author_email,
			coalesce(events.title, profiles.name, '') AS target_name,
			CASE
				WHEN coalesce(events.id, profiles.id) IS NULL THEN 'deleted'
				WHEN coalesce(events.hidden_at, profiles.hidden_at) IS NULL THEN 'visible'
				ELSE 'hidden'
			END AS target_state
		FROM reports
		LEFT JOIN events ON events.id = target_id AND target_type = 'event'
		LEFT JOIN profiles ON profiles.id = target_id AND target_type = profiles.kind
		LEFT JOIN users AS reporters ON reporters.id = reporter_id
		LEFT JOIN users AS authors ON authors.id = coalesce(events.created_by, profiles.created_by)
		WHERE resolved_at IS NULL
		ORDER BY reports.created_at, reports.id`)
	if err != nil {
		return nil, fmt.Errorf("list open reports: %w", err)
	}
	return reports, nil
}

// ResolveReports closes the report with this id, or every report about the target with this id.
func ResolveReports(ctx context.Context, db *database.DB, id string) (reportCount int, err error) {
	reportCount, err = database.WriteResult(ctx, db, func(tx *database.Tx) (int, error) {
		return tx.ExecAndCountRows(ctx, `UPDATE reports SET resolved_at = ? WHERE ? IN (id, target_id) AND resolved_at IS NULL`, tx.Now(), id)
	})
	if err == nil && reportCount == 0 {
		return 0, fmt.Errorf("no open report has the id or target %q", id)
	}
	return reportCount, err
}
