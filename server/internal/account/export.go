package account

import (
	"context"
	"fmt"

	"korak/server/api"
	"korak/server/internal/auth"
	"korak/server/internal/database"
	"korak/server/internal/event"
	"korak/server/internal/permission"
)

// ExportAccountData returns what is stored about the caller as one JSON file.
func (h *Handler) ExportAccountData(ctx context.Context, _ api.ExportAccountDataRequestObject) (api.ExportAccountDataResponseObject, error) {
	user, err := loadUser(ctx, h.DB, auth.GetUserID(ctx))
	if err != nil {
		return nil, err
	}
	document := map[string]any{"exportedAt": h.DB.Now(), "account": user}
	for name, loadSection := range exportSections {
		if document[name], err = loadSection(ctx, h.DB); err != nil {
			return nil, fmt.Errorf("export %s: %w", name, err)
		}
	}
	return api.ExportAccountData200JSONResponse{
		Body:    document,
		Headers: api.ExportAccountData200ResponseHeaders{ContentDisposition: `attachment; filename="korak-data.json"`},
	}, nil
}

type sectionLoader func(ctx context.Context, querier database.Querier) (rows any, err error)

// newSectionLoader returns the loader of a query that takes :user_id.
func newSectionLoader[Row any](query string) sectionLoader {
	return func(ctx context.Context, querier database.Querier) (any, error) {
		rows := []Row{}
		err := querier.Select(ctx, &rows, query, permission.BindUserID(ctx))
		return rows, err
	}
}

const photoURLPrefix = `'` + api.BasePath + `/photos/'`

// exportSections leaves out credentials, such as the calendar token, and all that identifies other
// users, such as attendees and invited addresses.
var exportSections = map[string]sectionLoader{
	"sessions": newSectionLoader[exportedSession](`
		SELECT created_at, expires_at, EXISTS (SELECT 1 FROM push_tokens WHERE session_id = sessions.id) AS has_push_token
		FROM sessions WHERE user_id = :user_id ORDER BY created_at`),
	"rateLimitEntries": newSectionLoader[exportedRateLimitEntry](`
		SELECT action, subject, created_at FROM rate_limit_entries WHERE ` + isRateLimitEntryOfUser + ` ORDER BY created_at`),
	"calendarSubscriptions": newSectionLoader[exportedRow](`
		SELECT created_at FROM calendar_subscriptions WHERE user_id = :user_id`),
	"registrations": newSectionLoader[exportedRegistration](`
		SELECT event_id, title AS event_title, registrations.status, attendee_name, partner_name, dance_role,
			consented_at, confirmed_at, checked_in_at, registrations.created_at
		FROM registrations JOIN events ON events.id = event_id WHERE user_id = :user_id ORDER BY sequence`),
	"followedEvents": newSectionLoader[exportedTarget](`
		SELECT 'event' AS type, id, title AS name, event_follows.created_at
		FROM event_follows JOIN events ON id = event_id WHERE user_id = :user_id ORDER BY event_follows.created_at`),
	"followedProfiles": newSectionLoader[exportedTarget](`
		SELECT kind AS type, id, name, profile_follows.created_at
		FROM profile_follows JOIN profiles ON id = profile_id WHERE user_id = :user_id ORDER BY profile_follows.created_at`),
	"blockedProfiles": newSectionLoader[exportedTarget](`
		SELECT kind AS type, id, name, profile_blocks.created_at
		FROM profile_blocks JOIN profiles ON id = profile_id WHERE user_id = :user_id ORDER BY profile_blocks.created_at`),
	"reports": newSectionLoader[exportedReport](`
		SELECT target_type, target_id, reason, comment, created_at FROM reports WHERE reporter_id = :user_id ORDER BY created_at`),
	"notifications": newSectionLoader[exportedNotification](`
		SELECT kind, event_id, CAST(parameters AS BLOB) AS content, read_at, created_at
		FROM notification_recipients JOIN notifications ON sequence = notification_sequence
		WHERE user_id = :user_id ORDER BY sequence`),
	"sentNotifications": newSectionLoader[exportedNotification](`
		SELECT kind, event_id, CAST(parameters AS BLOB) AS content, created_at
		FROM notifications WHERE actor_id = :user_id ORDER BY sequence`),
	"memberships": newSectionLoader[exportedMembership](`
		SELECT school_id, name AS school_name, school_members.role, school_members.created_at
		FROM school_members JOIN profiles ON profiles.id = school_id WHERE user_id = :user_id ORDER BY school_members.created_at`),
	"sentInvitations": newSectionLoader[exportedMembership](`
		SELECT school_id, name AS school_name, school_members.role, school_members.created_at
		FROM school_members JOIN profiles ON profiles.id = school_id
		WHERE invited_by = :user_id AND user_id IS NOT :user_id ORDER BY school_members.created_at`),
	"createdProfiles": newSectionLoader[exportedProfile](`
		SELECT id, kind, name, role, bio, styles, address, city, lat, lng, has_pin, time_zone, website_url, created_at, updated_at,
			` + photoURLPrefix + ` || photo_id AS photo_url
		FROM profiles WHERE owner_id = :user_id OR created_by = :user_id ORDER BY created_at`),
	"createdEvents": newSectionLoader[exportedEvent](`
		SELECT id, status, title, type, level, start_at, end_at, venue, description, price_text, capacity,
			styles, address, city, lat, lng, has_pin, time_zone, website_url, created_at, updated_at, published_at,
			role_required, max_role_imbalance, registration_open, reg_opens_at, reg_closes_at,
			school_id, host_teacher_id, CAST(` + event.TeacherIDsColumn + ` AS BLOB) AS teacher_ids,
			series_id, CAST(` + event.RecurrenceColumn + ` AS BLOB) AS recurrence,
			` + photoURLPrefix + ` || cover_photo_id AS cover_url
		FROM events WHERE created_by = :user_id ORDER BY start_at`),
	"photos": newSectionLoader[exportedPhoto](`
		SELECT ` + photoURLPrefix + ` || id AS url, created_at FROM photos WHERE uploaded_by = :user_id ORDER BY created_at`),
}
