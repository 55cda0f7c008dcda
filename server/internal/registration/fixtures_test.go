package registration_test

import (
	"korak/server/api"
	"korak/server/test/apitest"
)

const (
	confirmed            = api.RegistrationStatusConfirmed
	waitlisted           = api.RegistrationStatusWaitlisted
	cancelledByUser      = api.RegistrationStatusCancelledByUser
	cancelledByOrganizer = api.RegistrationStatusCancelledByOrganizer
)

var (
	asLeader   = apitest.WithDanceRole(api.DanceRoleLeader)
	asFollower = apitest.WithDanceRole(api.DanceRoleFollower)
)

type statuses = []api.RegistrationStatus

func registerAttendees(event *apitest.Event, count int, options ...apitest.RegistrationOption) []*apitest.Attendee {
	attendees := make([]*apitest.Attendee, count)
	for index := range attendees {
		attendees[index] = event.Organizer.Server.RegisterAttendee(event, options...)
	}
	return attendees
}

// fetchStatuses returns the statuses of the event's registrations, oldest first.
func fetchStatuses(event *apitest.Event) statuses {
	return getStatuses(event.Organizer.ListRegistrations(event.ID))
}

func getStatuses(registrations []api.Registration) statuses {
	result := statuses{}
	for _, registration := range registrations {
		result = append(result, registration.Status)
	}
	return result
}
