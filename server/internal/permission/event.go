package permission

import (
	"context"
	"database/sql"
	"errors"
	"fmt"

	"korak/server/internal/apperror"
	"korak/server/internal/database"
)

// The SQL fragments take the named parameter :user_id; see BindUserID.
const (
	// managesHost is true for a row of events whose host :user_id manages.
	managesHost = `(
		EXISTS (` + administeredSchoolIDs + ` AND school_id = events.school_id)
		OR EXISTS (` + ownedTeacherIDs + ` AND id = events.host_teacher_id))`

	// CanEditEvent is true for a row of events that :user_id can edit. It is the
	// per-row form of EditableEventIDs.
	CanEditEvent = `(
		events.created_by IS :user_id
		OR ` + managesHost + `
		OR EXISTS (SELECT 1 FROM event_teachers WHERE event_id = events.id AND teacher_id IN (` + ownedTeacherIDs + `)))`

	// EditableEventIDs selects every event that :user_id can edit. A host teacher is always listed.
	EditableEventIDs = `
		SELECT id FROM events WHERE created_by = :user_id
		UNION SELECT id FROM events WHERE school_id IN (` + administeredSchoolIDs + `)
		UNION SELECT event_id FROM event_teachers WHERE teacher_id IN (` + ownedTeacherIDs + `)`

	// IsPublicEvent is true for a row of events that anyone may open by its link.
	IsPublicEvent = `(events.status <> 'draft' AND events.hidden_at IS NULL)`

	// EventAccessColumns selects an EventAccess from a row of events. It also takes :now.
	EventAccessColumns = IsPublicEvent + ` AS is_public, ` + CanEditEvent + ` AS can_edit, ` +
		managesHost + ` AS can_manage_host, events.end_at <= :now AS has_ended`
)

// EventAccess is what the caller may do with one event.
type EventAccess struct {
	IsPublic      bool
	CanEdit       bool
	CanManageHost bool
	HasEnded      bool
}

// CanView is false for a draft or hidden event that the caller cannot edit.
func (a EventAccess) CanView() bool {
	return a.IsPublic || a.CanEdit
}

// CanViewAttendees is true for editors until the event ends, and then only for the host's managers.
func (a EventAccess) CanViewAttendees() bool {
	return a.CanManageHost || (a.CanEdit && !a.HasEnded)
}

// RequireVisibleEvent returns the caller's access, or a 404 for an event that the caller cannot view.
func RequireVisibleEvent(ctx context.Context, querier database.Querier, eventID string) (EventAccess, error) {
	var access EventAccess
	err := querier.Get(ctx, &access, `SELECT `+EventAccessColumns+` FROM events WHERE id = :event_id`,
		BindUserID(ctx), sql.Named("now", querier.Now()), sql.Named("event_id", eventID))
	if err != nil && !errors.Is(err, sql.ErrNoRows) {
		return EventAccess{}, fmt.Errorf("load access to event %s: %w", eventID, err)
	}
	if !access.CanView() {
		return EventAccess{}, apperror.NotFound("event", eventID)
	}
	return access, nil
}

// RequireAttendeeAccess returns a 403 unless the caller may see and manage the event's attendees.
func RequireAttendeeAccess(ctx context.Context, querier database.Querier, eventID string) error {
	access, err := RequireVisibleEvent(ctx, querier, eventID)
	if err == nil && !access.CanViewAttendees() {
		return apperror.Forbidden("the caller cannot access the attendees of event %q", eventID)
	}
	return err
}
