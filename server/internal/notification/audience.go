package notification

import (
	"context"
	"database/sql"
	"fmt"

	"korak/server/api"
	"korak/server/internal/auth"
	"korak/server/internal/database"
)

const (
	isActiveRegistration = `status IN ('confirmed', 'waitlisted')`

	registeredUserIDs  = `SELECT user_id FROM registrations WHERE event_id = :event_id AND ` + isActiveRegistration
	confirmedUserIDs   = `SELECT user_id FROM registrations WHERE event_id = :event_id AND status = 'confirmed'`
	eventFollowerIDs   = `SELECT user_id FROM event_follows WHERE event_id = :event_id`
	eventAudienceIDs   = registeredUserIDs + ` UNION ALL ` + eventFollowerIDs
	boundIDs           = `SELECT value FROM json_each(:audience_ids)`
	profileFollowerIDs = `
		SELECT user_id FROM profile_follows AS follows WHERE profile_id IN (` + boundIDs + `)
			AND NOT EXISTS (SELECT 1 FROM profile_blocks WHERE user_id = follows.user_id AND profile_id = follows.profile_id)`
	profileOwnerIDs = `SELECT owner_id FROM profiles WHERE id IN (` + boundIDs + `)`
	memberUserIDs   = `SELECT user_id FROM school_members WHERE id IN (` + boundIDs + `)`

	// isKindEnabled is true for a row of users whose settings allow :kind.
	isKindEnabled = `CASE :kind WHEN 'event_changed' THEN notify_changes WHEN 'new_event' THEN notify_new_events ELSE TRUE END`

	// isHostBlocked is true for a row of users who blocked :host_id and is not registered for :event_id.
	isHostBlocked = `(
		users.id IN (SELECT user_id FROM profile_blocks WHERE profile_id = :host_id)
		AND users.id NOT IN (` + registeredUserIDs + `))`
)

// audienceQueries selects the ids of the users that each kind addresses.
var audienceQueries = map[api.NotificationKind]string{
	api.NotificationKindEventChanged:          eventAudienceIDs,
	api.NotificationKindEventCancelled:        eventAudienceIDs,
	api.NotificationKindOrganizerMessage:      eventAudienceIDs,
	api.NotificationKindEventReminder:         confirmedUserIDs,
	api.NotificationKindRegistrationOpened:    eventFollowerIDs + ` EXCEPT ` + registeredUserIDs,
	api.NotificationKindNewEvent:              profileFollowerIDs,
	api.NotificationKindTeacherListed:         profileOwnerIDs,
	api.NotificationKindSchoolInvite:          memberUserIDs,
	api.NotificationKindPromoted:              boundIDs,
	api.NotificationKindRegistrationCancelled: boundIDs,
}

// CountAudience counts the distinct users, without the caller, who are registered for or follow the events.
func CountAudience(ctx context.Context, querier database.Querier, eventIDs []string) (api.Audience, error) {
	audience := api.Audience{OccurrenceCount: len(eventIDs)}
	err := querier.Get(ctx, &audience, `
		SELECT count(DISTINCT user_id) AS recipient_count,
			count(DISTINCT user_id) FILTER (WHERE is_registered) AS registered_count
		FROM (
			SELECT user_id, TRUE AS is_registered FROM registrations
			WHERE event_id IN (SELECT value FROM json_each(:event_ids)) AND `+isActiveRegistration+`
			UNION ALL
			SELECT user_id, FALSE FROM event_follows WHERE event_id IN (SELECT value FROM json_each(:event_ids)))
		WHERE user_id <> :actor_id`,
		sql.Named("event_ids", database.BindList(eventIDs)), sql.Named("actor_id", auth.GetUserID(ctx)))
	if err != nil {
		return api.Audience{}, fmt.Errorf("count audience: %w", err)
	}
	audience.FollowerCount = audience.RecipientCount - audience.RegisteredCount
	return audience, nil
}
