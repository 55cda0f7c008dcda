package notification

import (
	"context"
	"database/sql"
	"fmt"
	"sync"

	"korak/server/api"
	"korak/server/internal/auth"
	"korak/server/internal/database"
	"korak/server/internal/realtime"
)

// Notifier is what other features call to notify users inside their own transaction.
// The caller that the context carries is the actor, who is never notified.
type Notifier struct {
	DB         *database.DB
	Hub        *realtime.Hub
	PushSender realtime.PushSender
	Outbox     *Outbox

	mutex sync.Mutex
	// lastDeliveryDone is closed when the most recently started delivery ends.
	lastDeliveryDone chan struct{}
}

// draft is a notification that is not stored yet.
type draft struct {
	ID       string
	EventID  *string
	SchoolID *string
	// HostID is the profile whose blockers are not notified.
	HostID *string
	// GroupID is shared by the drafts of which a user receives only the first.
	GroupID string
	// AudienceIDs is bound to :audience_ids in the audience query of the kind.
	AudienceIDs []string
	parameters
}

// fanOut stores the drafts that reach anyone. The drafts of a group must be adjacent, earliest first.
func (n *Notifier) fanOut(ctx context.Context, tx *database.Tx, kind api.NotificationKind, drafts []draft) error {
	var groupStartSequence int
	for index, draft := range drafts {
		sequence, err := insertNotification(ctx, tx, kind, draft)
		if err != nil {
			return err
		}
		if index == 0 || draft.GroupID != drafts[index-1].GroupID {
			groupStartSequence = sequence
		}
		recipientCount, err := n.addRecipients(ctx, tx, kind, draft, sequence, groupStartSequence)
		if err != nil {
			return err
		}
		if recipientCount > 0 {
			continue
		}
		if err := tx.Exec(ctx, `DELETE FROM notifications WHERE sequence = ?`, sequence); err != nil {
			return fmt.Errorf("delete notification %d without recipients: %w", sequence, err)
		}
	}
	return nil
}

// storeNotification stores one draft, and keeps it even when it reaches no inbox.
func (n *Notifier) storeNotification(ctx context.Context, tx *database.Tx, kind api.NotificationKind, draft draft) (recipientCount int, err error) {
	sequence, err := insertNotification(ctx, tx, kind, draft)
	if err != nil {
		return 0, err
	}
	return n.addRecipients(ctx, tx, kind, draft, sequence, sequence)
}

func insertNotification(ctx context.Context, tx *database.Tx, kind api.NotificationKind, draft draft) (sequence int, err error) {
	err = tx.Get(ctx, &sequence, `
		INSERT INTO notifications (id, kind, event_id, school_id, actor_id, parameters, created_at)
		VALUES (?, ?, ?, ?, (SELECT id FROM users WHERE id = ?), ?, ?)
		RETURNING sequence`,
		draft.ID, kind, draft.EventID, draft.SchoolID, auth.GetUserID(ctx), database.JSON[parameters]{Data: draft.parameters}, tx.Now())
	if err != nil {
		return 0, fmt.Errorf("insert %s notification: %w", kind, err)
	}
	return sequence, nil
}

// addRecipients puts a notification into the inboxes of its audience and schedules its delivery.
// It skips users who already have a notification from groupStartSequence onwards.
func (n *Notifier) addRecipients(ctx context.Context, tx *database.Tx, kind api.NotificationKind, draft draft, sequence, groupStartSequence int) (recipientCount int, err error) {
	recipientCount, err = tx.ExecAndCountRows(ctx, `
		INSERT INTO notification_recipients (user_id, notification_sequence)
		SELECT users.id, :sequence FROM users
		WHERE users.id IN (`+audienceQueries[kind]+`)
			AND users.id <> :actor_id
			AND `+isKindEnabled+`
			AND NOT `+isHostBlocked+`
			AND users.id NOT IN (
				SELECT user_id FROM notification_recipients
				WHERE notification_sequence BETWEEN :group_start_sequence AND :sequence)`,
		sql.Named("sequence", sequence), sql.Named("group_start_sequence", groupStartSequence),
		sql.Named("kind", kind), sql.Named("actor_id", auth.GetUserID(ctx)), sql.Named("host_id", draft.HostID),
		sql.Named("event_id", draft.EventID), sql.Named("audience_ids", database.BindList(draft.AudienceIDs)))
	if err != nil {
		return 0, fmt.Errorf("insert recipients of %s notification: %w", kind, err)
	}
	if recipientCount == 0 {
		return 0, nil
	}
	tx.AfterCommit(func() { n.startDelivery(sequence) })
	if _, isMailed := mailStyles[kind]; isMailed {
		return recipientCount, n.Outbox.enqueueForRecipients(ctx, tx, sequence)
	}
	return recipientCount, nil
}
