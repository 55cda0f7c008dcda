package registration_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"korak/server/api"
	"korak/server/internal/registration"
)

var startAt = time.Date(2027, time.February, 2, 18, 0, 0, 0, time.UTC)

func buildAvailability() registration.Availability {
	return registration.Availability{Status: api.EventStatusPublished, StartAt: startAt, EndAt: startAt.Add(time.Hour), RegistrationOpen: true}
}

func TestWindowIncludesOpeningTimeAndExcludesClosingTime(t *testing.T) {
	opensAt, closesAt := startAt.Add(-5*time.Hour), startAt.Add(-2*time.Hour)
	availability := buildAvailability()
	availability.RegOpensAt, availability.RegClosesAt = &opensAt, &closesAt

	assert.Equal(t, api.RegistrationStateNotYetOpen, availability.GetState(opensAt.Add(-time.Millisecond)))
	assert.Equal(t, api.RegistrationStateOpen, availability.GetState(opensAt))
	assert.Equal(t, api.RegistrationStateOpen, availability.GetState(closesAt.Add(-time.Millisecond)))
	assert.Equal(t, api.RegistrationStateClosed, availability.GetState(closesAt))
}

func TestWindowWithoutClosingTimeClosesAtStart(t *testing.T) {
	assert.Equal(t, api.RegistrationStateOpen, buildAvailability().GetState(startAt.Add(-time.Millisecond)))
	assert.Equal(t, api.RegistrationStateClosed, buildAvailability().GetState(startAt))
}

func TestLateClosingTimeKeepsWindowOpenUntilEventEnds(t *testing.T) {
	availability := buildAvailability()
	availability.RegClosesAt = new(availability.EndAt.Add(time.Hour))

	assert.Equal(t, api.RegistrationStateOpen, availability.GetState(startAt))
	assert.Equal(t, api.RegistrationStateEnded, availability.GetState(availability.EndAt))
}

func TestStateInsideWindow(t *testing.T) {
	changesByExpectedState := map[api.RegistrationState]func(*registration.Availability){
		api.RegistrationStateNotOffered: func(a *registration.Availability) { a.RegistrationOpen = false },
		api.RegistrationStateCancelled:  func(a *registration.Availability) { a.Status = api.EventStatusCancelled },
		api.RegistrationStateFull:       func(a *registration.Availability) { a.Capacity, a.ConfirmedCount = new(2), 2 },
	}
	for expectedState, applyChange := range changesByExpectedState {
		availability := buildAvailability()
		applyChange(&availability)

		assert.Equal(t, expectedState, availability.GetState(startAt.Add(-time.Hour)))
	}
}

func TestFullEventWaitlistsEveryRole(t *testing.T) {
	availability := buildAvailability()
	availability.Capacity, availability.ConfirmedCount = new(2), 2

	assert.Equal(t, []api.DanceRole{api.DanceRoleLeader, api.DanceRoleFollower, api.DanceRoleNone}, availability.ListWaitlistedRoles())
}
