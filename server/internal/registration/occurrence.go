package registration

import (
	"context"
	"database/sql"
	"fmt"
	"slices"
	"time"

	"korak/server/api"
	"korak/server/internal/apperror"
	"korak/server/internal/database"
	"korak/server/internal/permission"
)

// eventIDsByScope selects the ids of the events that an action on :event_id covers.
var eventIDsByScope = map[api.SeriesScope]string{
	api.SeriesScopeThis: `:event_id`,
	api.SeriesScopeFollowing: `
		SELECT :event_id
		UNION
		SELECT later.id FROM events AS chosen JOIN events AS later USING (series_id)
		WHERE chosen.id = :event_id AND later.start_at >= chosen.start_at AND later.end_at > :now`,
}

// occurrence is an event as the caller would register for it.
type occurrence struct {
	ID                   string
	IsPublic             bool
	RoleRequired         bool
	ActiveRegistrationID *string
	Availability
}

// loadOccurrences returns the events in scope, earliest first, or a 404 when the caller cannot view eventID.
func loadOccurrences(ctx context.Context, tx *database.Tx, eventID string, scope api.SeriesScope) ([]occurrence, error) {
	var occurrences []occurrence
	err := tx.Select(ctx, &occurrences, `
		SELECT id, `+permission.IsPublicEvent+` AS is_public, role_required, `+availabilityColumns+`,
			(SELECT id FROM registrations WHERE event_id = events.id AND user_id = :user_id AND `+isActive+`)
				AS active_registration_id
		FROM events JOIN registration_counts ON event_id = id
		WHERE id IN (`+eventIDsByScope[scope]+`) AND (is_public OR `+permission.CanEditEvent+`)
		ORDER BY start_at, id`,
		permission.BindUserID(ctx), sql.Named("event_id", eventID), sql.Named("now", tx.Now()))
	if err != nil {
		return nil, fmt.Errorf("load event %s for registration: %w", eventID, err)
	}
	if !slices.ContainsFunc(occurrences, func(event occurrence) bool { return event.ID == eventID }) {
		return nil, apperror.NotFound("event", eventID)
	}
	return occurrences, nil
}

func (o occurrence) acceptsRegistration(now time.Time) bool {
	state := o.GetState(now)
	return o.IsPublic && (state == api.RegistrationStateOpen || state == api.RegistrationStateFull)
}
