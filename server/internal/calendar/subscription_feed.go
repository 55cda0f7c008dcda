package calendar

import (
	"context"
	"database/sql"
	"errors"
	"fmt"

	"korak/server/api"
	"korak/server/internal/apperror"
	"korak/server/internal/card"
	"korak/server/internal/icalendar"
	"korak/server/internal/permission"
	"korak/server/internal/translation"
)

// Unlike My events, the feed keeps a registration that the user cancelled, to update its entry.
// A registration only moves from waitlisted to confirmed to cancelled, so registration_version only rises.
const subscribedEventsQuery = `
	SELECT ` + eventColumns + `,
		EXISTS (SELECT 1 FROM event_follows WHERE user_id = :user_id AND event_id = events.id) AS is_followed,
		coalesce((
			SELECT status FROM registrations WHERE user_id = :user_id AND event_id = events.id ORDER BY sequence DESC LIMIT 1
		), '') AS registration_status,
		coalesce((
			SELECT sum(CASE status WHEN 'waitlisted' THEN 1 WHEN 'confirmed' THEN 2 ELSE 3 END)
			FROM registrations WHERE user_id = :user_id AND event_id = events.id
		), 0) AS registration_version
	FROM events
	WHERE id IN (
			SELECT event_id FROM event_follows WHERE user_id = :user_id
			UNION SELECT event_id FROM registrations WHERE user_id = :user_id)
		AND ` + permission.IsPublicEvent + ` AND ` + card.IsUnblockedEvent + feedRange

type subscribedEventRow struct {
	eventRow
	IsFollowed          bool
	RegistrationStatus  api.RegistrationStatus
	RegistrationVersion int
	translator          translation.Translator
}

// ExportSubscriptionCalendar returns the private feed of the user who owns the token.
func (h *Handler) ExportSubscriptionCalendar(ctx context.Context, request api.ExportSubscriptionCalendarRequestObject) (api.ExportSubscriptionCalendarResponseObject, error) {
	var user api.User
	err := h.DB.Get(ctx, &user, `
		SELECT users.id, language FROM calendar_subscriptions JOIN users ON users.id = user_id
		WHERE token = ? AND suspended_at IS NULL`, request.ID)
	if errors.Is(err, sql.ErrNoRows) {
		return nil, apperror.NotFound("calendar subscription", request.ID)
	}
	if err != nil {
		return nil, fmt.Errorf("find calendar subscription: %w", err)
	}

	var rows []subscribedEventRow
	if err := h.DB.Select(ctx, &rows, subscribedEventsQuery, sql.Named("user_id", user.ID), h.bindFeedStart()); err != nil {
		return nil, fmt.Errorf("load subscribed events: %w", err)
	}
	translator := translation.NewTranslator(user.Language)
	for index := range rows {
		rows[index].translator = translator
	}
	content, err := encodeFeed(translator.RenderMessage("calendarName", nil), h.PublicURL, rows)
	return api.ExportSubscriptionCalendar200TextCalendarCharsetUTF8Response{
		Body: content, Headers: api.ExportSubscriptionCalendar200ResponseHeaders{ContentDisposition: contentDisposition},
	}, err
}

func (r subscribedEventRow) buildEntry(publicURL string) (icalendar.FeedEntry, error) {
	entry, err := r.eventRow.buildEntry(publicURL)
	entry.Sequence += r.RegistrationVersion
	// The title repeats the status, because not every calendar app shows STATUS.
	if status, titleMessageID := r.getStatus(); status != icalendar.StatusConfirmed {
		entry.Status = status
		entry.Title = r.translator.RenderMessage(titleMessageID, translation.Values{"Title": r.Title})
	}
	return entry, err
}

func (r subscribedEventRow) getStatus() (status icalendar.Status, titleMessageID string) {
	switch {
	case r.Status == api.EventStatusCancelled:
		return icalendar.StatusCancelled, "calendarCancelledTitle"
	case r.RegistrationStatus == api.RegistrationStatusWaitlisted:
		return icalendar.StatusTentative, "calendarWaitlistedTitle"
	case r.RegistrationStatus == api.RegistrationStatusCancelledByOrganizer,
		r.RegistrationStatus == api.RegistrationStatusCancelledByUser && !r.IsFollowed:
		return icalendar.StatusCancelled, "calendarRegistrationCancelledTitle"
	default:
		return icalendar.StatusConfirmed, ""
	}
}
