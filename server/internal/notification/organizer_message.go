package notification

import (
	"context"
	"database/sql"

	"korak/server/api"
	"korak/server/internal/clientid"
	"korak/server/internal/database"
	"korak/server/internal/ratelimit"
)

var messageLimit = ratelimit.Limit{Action: "organizer messages per event", MaxCount: 10, Window: ratelimit.Day}

// SendOrganizerMessage sends a validated body to the event's attendees and followers.
// Repeating messageID returns the first result, and does not count towards the daily limit.
func (n *Notifier) SendOrganizerMessage(ctx context.Context, tx *database.Tx, eventID, messageID, body string) (recipientCount int, err error) {
	isRepeat, err := clientid.CheckRepeat(ctx, tx, "notifications", messageID,
		`kind = 'organizer_message' AND actor_id = :user_id AND event_id = :event_id`, sql.Named("event_id", eventID))
	if err != nil {
		return 0, err
	}
	if !isRepeat {
		return n.storeOrganizerMessage(ctx, tx, eventID, messageID, body)
	}
	err = tx.Get(ctx, &recipientCount,
		`SELECT count(*) FROM notifications JOIN notification_recipients ON notification_sequence = sequence WHERE id = ?`, messageID)
	return recipientCount, err
}

func (n *Notifier) storeOrganizerMessage(ctx context.Context, tx *database.Tx, eventID, messageID, body string) (recipientCount int, err error) {
	if err := messageLimit.RecordAction(ctx, tx, eventID); err != nil {
		return 0, err
	}
	message, err := loadEventDraft(ctx, tx, eventID)
	if err != nil {
		return 0, err
	}
	message.ID, message.Message = messageID, body
	return n.storeNotification(ctx, tx, api.NotificationKindOrganizerMessage, message)
}
