package notification

import (
	"time"

	"korak/server/api"
	"korak/server/internal/database"
	"korak/server/internal/translation"
)

// notificationColumns selects a notificationRow from a row of notifications.
const notificationColumns = `notifications.id, sequence, kind, event_id, school_id, parameters, notifications.created_at`

type notificationRow struct {
	ID         string
	Sequence   int
	Kind       api.NotificationKind
	EventID    *string
	SchoolID   *string
	Parameters database.JSON[parameters]
	CreatedAt  time.Time
	ReadAt     *time.Time
}

func (r notificationRow) newRenderer(translator translation.Translator) bodyRenderer {
	return bodyRenderer{Translator: translator, parameters: r.Parameters.Data, createdAt: r.CreatedAt}
}

func (r notificationRow) renderInboxItem(translator translation.Translator) api.Notification {
	renderer := r.newRenderer(translator)
	return api.Notification{
		ID:           r.ID,
		Sequence:     r.Sequence,
		Kind:         r.Kind,
		EventID:      r.EventID,
		SchoolID:     r.SchoolID,
		Title:        renderer.Title,
		Body:         renderer.renderBody(r.Kind),
		IsLastMinute: renderer.isLastMinute(),
		CreatedAt:    r.CreatedAt,
		ReadAt:       r.ReadAt,
	}
}

func (r notificationRow) renderPush(translator translation.Translator) api.PushPayload {
	item := r.renderInboxItem(translator)
	// The inbox shows a badge, which a push cannot.
	if item.IsLastMinute {
		item.Body = joinDetails(translator.RenderMessage("notificationLastMinute", nil), item.Body)
	}
	return api.PushPayload{
		NotificationID: item.ID,
		Sequence:       item.Sequence,
		Kind:           item.Kind,
		EventID:        item.EventID,
		SchoolID:       item.SchoolID,
		Title:          item.Title,
		Body:           item.Body,
	}
}
