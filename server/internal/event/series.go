package event

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"korak/server/api"
	"korak/server/internal/database"
)

func insertSeries(ctx context.Context, tx *database.Tx, recurrence api.Recurrence, firstStart time.Time) (seriesID string, err error) {
	seriesID = uuid.NewString()
	err = tx.Exec(ctx, `INSERT INTO series (id, rule, until_date, skipped_dates, is_last_weekday) VALUES (?, ?, ?, ?, ?)`,
		seriesID, recurrence.Rule, recurrence.Until, database.BindList(sortSkippedDates(recurrence)),
		repeatsOnLastWeekday(firstStart, recurrence))
	if err != nil {
		return "", fmt.Errorf("insert series: %w", err)
	}
	return seriesID, nil
}

// RecurrenceColumn selects the api.Recurrence of a row of events as JSON, or NULL for a single event.
const RecurrenceColumn = `(
	SELECT json_object(
		'rule', rule, 'until', until_date, 'skippedDates', json(skipped_dates),
		'isLastWeekday', CASE WHEN rule = 'monthly' THEN json(iif(is_last_weekday, 'true', 'false')) END)
	FROM series WHERE series.id = events.series_id)`

// trimSeries ends a series on its last remaining occurrence, or deletes it when none remains.
func trimSeries(ctx context.Context, tx *database.Tx, seriesID string) error {
	err := tx.Exec(ctx, `DELETE FROM series WHERE id = ? AND NOT EXISTS (SELECT 1 FROM events WHERE series_id = series.id)`, seriesID)
	if err != nil {
		return fmt.Errorf("delete series %s: %w", seriesID, err)
	}
	return tx.Exec(ctx,
		`UPDATE series SET until_date = (SELECT max(first_local_date) FROM events WHERE series_id = series.id) WHERE id = ?`, seriesID)
}

// skipOccurrence adds an event's date to the skipped dates of its series, so that the editor's
// list of dates still matches the drafts.
func skipOccurrence(ctx context.Context, tx *database.Tx, eventID string) error {
	return tx.Exec(ctx, `
		UPDATE series SET skipped_dates = json_insert(skipped_dates, '$[#]', events.first_local_date)
		FROM events WHERE events.id = ? AND series.id = events.series_id`, eventID)
}
