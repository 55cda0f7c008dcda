package seed

import (
	"context"
	"net/http"
	"time"

	"korak/server/api"
	"korak/server/internal/localtime"
	"korak/server/internal/optional"
)

type attendee struct {
	name        string
	role        api.DanceRole
	partnerName string
	// attendsAllDates applies to a series.
	attendsAllDates bool
}

// listAttendees returns every dancer, alternating roles, starting at the couple firstIndex.
func listAttendees(firstIndex int) []attendee {
	var attendees []attendee
	for offset := range couples {
		couple := couples[(firstIndex+offset)%len(couples)]
		attendsAllDates := offset%4 != 3
		follower := attendee{name: couple.followerName, role: api.DanceRoleFollower, attendsAllDates: attendsAllDates}
		leader := attendee{name: couple.leaderName, role: api.DanceRoleLeader, attendsAllDates: attendsAllDates}
		if namesPartner := offset%3 == 0; namesPartner {
			follower.partnerName, leader.partnerName = leader.name, follower.name
		}
		attendees = append(attendees, follower, leader)
	}
	return attendees
}

// registerAttendees spreads the registrations from publication until now, the event's start or its first history entry.
func (s *seeder) registerAttendees(ctx context.Context, event createdEvent) error {
	publishedAt := s.now.Add(-eventAge)
	startAt := localtime.ResolveWallClock(s.resolveWallClock(event.sample.start), s.zone)
	period := min(startAt.Sub(publishedAt), eventAge)
	for _, entry := range history {
		if entry.eventTitle == event.sample.title {
			period = min(period, eventAge-entry.age)
		}
	}

	attendees := listAttendees(len(s.eventsByTitle))[:event.sample.attendeeCount]
	for index, dancer := range attendees {
		s.SetTime(publishedAt.Add(period * time.Duration(index) / time.Duration(len(attendees))))
		if err := s.registerAttendee(ctx, event, dancer); err != nil {
			return err
		}
	}
	return nil
}

func (s *seeder) registerAttendee(ctx context.Context, event createdEvent, dancer attendee) error {
	input := api.RegistrationInput{AttendeeName: dancer.name, HasConsent: true}
	if event.sample.roleRequired {
		input.DanceRole = &dancer.role
		input.PartnerName = optional.OmitZero(dancer.partnerName)
	}
	if event.sample.weekCount > 0 && dancer.attendsAllDates {
		_, err := s.sendRequest(ctx, request{dancer.name, http.MethodPost, event.path + "/series-registrations", input})
		return err
	}
	registration, err := s.sendRequest(ctx, request{dancer.name, http.MethodPost, event.path + "/registrations", input})
	event.registrationIDs[dancer.name] = registration.ID
	return err
}
