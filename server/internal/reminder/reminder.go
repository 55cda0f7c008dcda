// Package reminder sends the notifications that become due with time, each once.
package reminder

import (
	"context"
	"database/sql"
	"fmt"
	"time"

	"korak/server/api"
	"korak/server/internal/database"
	"korak/server/internal/notification"
)

const (
	reminderLeadTime = 24 * time.Hour
	// A moved event gets a second reminder no sooner than this after the start that the first one announced.
	reminderCooldown = 12 * time.Hour
	// maxOpeningAge bounds the index range that the job reads every minute.
	maxOpeningAge = 30 * 24 * time.Hour
)

// notice describes one kind of row in sent_notices. Its SQL refers to a row of events.
type notice struct {
	kind api.NotificationKind
	// referenceTimeSQL is the time that the notice announces.
	referenceTimeSQL string
	isDueSQL         string
	notify           func(*notification.Notifier, context.Context, *database.Tx, []string) error
}

var eventReminder = notice{
	kind:             api.NotificationKindEventReminder,
	referenceTimeSQL: `start_at`,
	isDueSQL: `start_at > :now AND start_at <= :latest_start AND NOT EXISTS (
		SELECT 1 FROM sent_notices WHERE event_id = events.id AND kind = :kind AND reference_time > :cooldown_start)`,
	notify: (*notification.Notifier).NotifyEventReminder,
}

var registrationOpening = notice{
	kind:             api.NotificationKindRegistrationOpened,
	referenceTimeSQL: `coalesce(reg_opens_at, published_at)`,
	isDueSQL:         `registration_open AND coalesce(reg_opens_at, :now) <= :now AND :now < coalesce(reg_closes_at, start_at)`,
	notify:           (*notification.Notifier).NotifyRegistrationOpened,
}

// Sender holds the scheduled jobs of this package.
type Sender struct {
	Notifier *notification.Notifier
}

// SendEventReminders reminds the confirmed attendees of events that start within a day.
func (s Sender) SendEventReminders(ctx context.Context) error {
	return s.sendDueNotices(ctx, eventReminder, `TRUE`)
}

// SendOpeningNotices tells the followers of events whose opening time passed after their publication.
func (s Sender) SendOpeningNotices(ctx context.Context) error {
	return s.sendDueNotices(ctx, registrationOpening, `reg_opens_at BETWEEN :earliest_opening AND :now AND reg_opens_at > published_at`)
}

// NotifyIfRegistrationOpened takes events whose registration had not opened before an edit,
// and tells the followers of those that the edit opened.
func (s Sender) NotifyIfRegistrationOpened(ctx context.Context, tx *database.Tx, eventIDs []string) error {
	return s.sendNotice(ctx, tx, registrationOpening, eventIDs)
}

// sendDueNotices uses a transaction per series, so that it never holds the writer for long.
func (s Sender) sendDueNotices(ctx context.Context, notice notice, filterSQL string) error {
	db := s.Notifier.DB
	var eventIDGroups []database.JSON[[]string]
	err := db.Select(ctx, &eventIDGroups, `
		SELECT json_group_array(id) FROM events
		WHERE `+filterSQL+` AND `+notice.buildPendingCondition()+`
		GROUP BY coalesce(series_id, id)`,
		notice.bindParameters(db.Now())...)
	if err != nil {
		return fmt.Errorf("list events with a due %s notice: %w", notice.kind, err)
	}
	for _, eventIDs := range eventIDGroups {
		if err := db.Write(ctx, func(tx *database.Tx) error { return s.sendNotice(ctx, tx, notice, eventIDs.Data) }); err != nil {
			return err
		}
	}
	return nil
}

// sendNotice checks and records the notice in tx, so concurrent runs send it once.
func (s Sender) sendNotice(ctx context.Context, tx *database.Tx, notice notice, eventIDs []string) error {
	var recordedEventIDs []string
	err := tx.Select(ctx, &recordedEventIDs, `
		INSERT INTO sent_notices (event_id, kind, reference_time)
		SELECT id, :kind, `+notice.referenceTimeSQL+` FROM events
		WHERE id IN (SELECT value FROM json_each(:event_ids)) AND `+notice.buildPendingCondition()+`
		RETURNING event_id`,
		append(notice.bindParameters(tx.Now()), sql.Named("event_ids", database.BindList(eventIDs)))...)
	if err != nil {
		return fmt.Errorf("record %s notices: %w", notice.kind, err)
	}
	return notice.notify(s.Notifier, ctx, tx, recordedEventIDs)
}

func (n notice) buildPendingCondition() string {
	return `is_listed = 1 AND ` + n.isDueSQL + ` AND NOT EXISTS (
		SELECT 1 FROM sent_notices WHERE event_id = events.id AND kind = :kind AND reference_time = ` + n.referenceTimeSQL + `)`
}

func (n notice) bindParameters(now time.Time) []any {
	return []any{
		sql.Named("kind", n.kind),
		sql.Named("now", now),
		sql.Named("latest_start", now.Add(reminderLeadTime)),
		sql.Named("cooldown_start", now.Add(-reminderCooldown)),
		sql.Named("earliest_opening", now.Add(-maxOpeningAge)),
	}
}
