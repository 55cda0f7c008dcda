package registration_test

import (
	"flag"
	"log"
	"net/http"
	"slices"
	"testing"

	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"korak/server/api"
	"korak/server/test/apitest"
)

// TestMain sets defaults that make the property test repeatable. Command-line flags override them.
func TestMain(m *testing.M) {
	for name, value := range map[string]string{"rapid.seed": "2027", "rapid.checks": "40", "rapid.nofailfile": "true"} {
		if err := flag.Set(name, value); err != nil {
			log.Fatal(err)
		}
	}
	m.Run()
}

// waitlistMachine applies random actions to one event with a role balance.
type waitlistMachine struct {
	event        *apitest.Event
	unregistered []*apitest.Client
	attendees    []*apitest.Attendee
	confirmedIDs map[string]bool
}

func (m *waitlistMachine) RegisterUser(t *rapid.T) {
	if len(m.unregistered) == 0 {
		t.Skip("every user is registered")
	}
	role := rapid.SampledFrom([]api.DanceRole{api.DanceRoleLeader, api.DanceRoleFollower}).Draw(t, "role")
	m.attendees = append(m.attendees, m.unregistered[0].RegisterForEvent(m.event.ID, apitest.WithDanceRole(role)))
	m.unregistered = m.unregistered[1:]
}

func (m *waitlistMachine) CancelRegistration(t *rapid.T) {
	if len(m.attendees) == 0 {
		t.Skip("nobody is registered")
	}
	index := rapid.IntRange(0, len(m.attendees)-1).Draw(t, "index")
	m.attendees[index].CancelRegistration()
	m.unregistered = append(m.unregistered, m.attendees[index].Client)
	m.attendees = slices.Delete(m.attendees, index, index+1)
}

func (m *waitlistMachine) ChangeCapacity(t *rapid.T) {
	capacity := rapid.IntRange(1, 10).Draw(t, "capacity")
	if capacity < m.event.FetchAs(m.event.Organizer).Counts.ConfirmedCount {
		require.Equal(t, http.StatusConflict, m.event.SendUpdate(api.SeriesScopeThis, apitest.WithCapacity(capacity)).Status)
		return
	}
	m.event.Update(apitest.WithCapacity(capacity))
}

// Check runs after every action.
func (m *waitlistMachine) Check(t *rapid.T) {
	var waitlist []api.Registration
	confirmedCount, confirmedCountsByRole := 0, map[api.DanceRole]int{}
	for _, registration := range m.event.Organizer.ListRegistrations(m.event.ID) {
		if registration.Status == confirmed {
			confirmedCount++
			confirmedCountsByRole[registration.DanceRole]++
			m.confirmedIDs[registration.ID] = true
		}
		if registration.Status == waitlisted {
			waitlist = append(waitlist, registration)
		}
	}

	require.LessOrEqual(t, confirmedCount, *m.event.Capacity, "capacity is exceeded")
	for _, registration := range waitlist {
		sameRoleCount := confirmedCountsByRole[registration.DanceRole]
		imbalanceIfConfirmed := sameRoleCount + 1 - (confirmedCount - sameRoleCount)
		require.False(t, confirmedCount < *m.event.Capacity && imbalanceIfConfirmed <= *m.event.MaxRoleImbalance,
			"a waitlisted %s fits", registration.DanceRole)
		require.False(t, m.confirmedIDs[registration.ID], "a confirmed registration was demoted")
	}
}

func TestRandomActionsKeepWaitlistInvariants(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	users := server.NewUsers(12)

	rapid.Check(t, func(t *rapid.T) {
		event := server.PublishEvent(
			apitest.WithCapacity(rapid.IntRange(1, 10).Draw(t, "capacity")),
			apitest.WithRoleBalance(rapid.IntRange(1, 3).Draw(t, "maxRoleImbalance")))
		machine := &waitlistMachine{event: event, unregistered: slices.Clone(users), confirmedIDs: map[string]bool{}}
		for range len(users) / 2 {
			machine.RegisterUser(t)
		}
		t.Repeat(rapid.StateMachineActions(machine))
	})
}
