package registration

import (
	"context"
	"fmt"
	"slices"

	"korak/server/api"
	"korak/server/internal/database"
)

type waitlistEntry struct {
	ID        string
	DanceRole api.DanceRole
}

// PromoteWaitlisted confirms and notifies the oldest waitlisted registrations that fit. Every change
// that can free capacity or shift the role balance ends here. Pass all the events of one action
// together, so that an attendee gets one notification per series.
func (s *Service) PromoteWaitlisted(ctx context.Context, tx *database.Tx, eventIDs []string) error {
	var events []struct {
		ID string
		Availability
	}
	err := tx.Select(ctx, &events, `
		SELECT id, `+availabilityColumns+`
		FROM events JOIN registration_counts ON event_id = id
		WHERE id IN (SELECT value FROM json_each(?)) AND status = 'published' AND end_at > ? AND waitlist_count > 0`,
		database.BindList(eventIDs), tx.Now())
	if err != nil {
		return fmt.Errorf("load events with a waitlist: %w", err)
	}
	var promotedIDs []string
	for _, event := range events {
		var waitlist []waitlistEntry
		err := tx.Select(ctx, &waitlist,
			`SELECT id, dance_role FROM registrations WHERE event_id = ? AND status = 'waitlisted' ORDER BY sequence`, event.ID)
		if err != nil {
			return fmt.Errorf("load waitlist of event %s: %w", event.ID, err)
		}
		promotedIDs = append(promotedIDs, selectPromotions(event.Availability, waitlist)...)
	}
	return s.confirmRegistrations(ctx, tx, promotedIDs)
}

// selectPromotions searches from the start after each promotion, because confirming
// one role can admit an older entry of the other role.
func selectPromotions(availability Availability, waitlist []waitlistEntry) (registrationIDs []string) {
	for {
		index := slices.IndexFunc(waitlist, func(entry waitlistEntry) bool { return availability.canConfirm(entry.DanceRole) })
		if index < 0 {
			return registrationIDs
		}
		registrationIDs = append(registrationIDs, waitlist[index].ID)
		availability = availability.countPromotion(waitlist[index].DanceRole)
		waitlist = slices.Delete(waitlist, index, index+1)
	}
}

func (s *Service) confirmRegistrations(ctx context.Context, tx *database.Tx, registrationIDs []string) error {
	if len(registrationIDs) == 0 {
		return nil
	}
	var eventIDs []string
	err := tx.Select(ctx, &eventIDs, `
		UPDATE registrations SET status = 'confirmed', confirmed_at = ?
		WHERE id IN (SELECT value FROM json_each(?))
		RETURNING event_id`,
		tx.Now(), database.BindList(registrationIDs))
	if err != nil {
		return fmt.Errorf("confirm registrations: %w", err)
	}
	s.Hub.PublishEventUpdate(tx, eventIDs...)
	return s.Notifier.NotifyPromoted(ctx, tx, registrationIDs)
}
