package card

// The SQL fragments take the named parameter :user_id; see permission.BindUserID.
const (
	// IsUnblockedProfile is true for a row of profiles that :user_id has not blocked.
	IsUnblockedProfile = `profiles.id NOT IN (SELECT profile_id FROM profile_blocks WHERE user_id = :user_id)`

	// IsUnblockedEvent is true for a row of events whose host :user_id has not blocked,
	// or that :user_id is registered for, or was until the event was cancelled. The first term runs
	// once per query, and spares users without blocks a read of each event's host, which is in no search index.
	IsUnblockedEvent = `(
		NOT EXISTS (SELECT 1 FROM profile_blocks WHERE user_id = :user_id)
		OR NOT EXISTS (
			SELECT 1 FROM profile_blocks
			WHERE user_id = :user_id AND profile_id = coalesce(events.school_id, events.host_teacher_id))
		OR EXISTS (
			SELECT 1 FROM registrations
			WHERE event_id = events.id AND user_id = :user_id
				AND (status IN ('confirmed', 'waitlisted') OR (status = 'cancelled_by_organizer' AND events.status = 'cancelled'))))`
)
