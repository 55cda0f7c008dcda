package registration_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"korak/server/api"
	"korak/server/test/apitest"
)

func TestRoleBeyondImbalanceIsWaitlisted(t *testing.T) {
	t.Parallel()
	event := apitest.NewServer(t).PublishEvent(apitest.WithRoleBalance(1))

	registerAttendees(event, 3, asFollower)

	assert.Equal(t, statuses{confirmed, waitlisted, waitlisted}, fetchStatuses(event))
}

func TestEventNamesRoleThatWouldBeWaitlisted(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	event := server.PublishEvent(apitest.WithRoleBalance(1))

	server.RegisterAttendee(event, asFollower)

	assert.Equal(t, []api.DanceRole{api.DanceRoleFollower}, event.FetchAs(server.NewGuest()).WaitlistedRoles)
}

func TestNewLeaderPromotesOldestWaitlistedFollower(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	event := server.PublishEvent(apitest.WithRoleBalance(1))
	registerAttendees(event, 3, asFollower)

	server.RegisterAttendee(event, asLeader)

	assert.Equal(t, statuses{confirmed, confirmed, waitlisted, confirmed}, fetchStatuses(event))
}

func TestCancellationDemotesNobody(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	event := server.PublishEvent(apitest.WithRoleBalance(1))
	leader := server.RegisterAttendee(event, asLeader)
	registerAttendees(event, 2, asFollower)

	leader.CancelRegistration()

	assert.Equal(t, statuses{cancelledByUser, confirmed, confirmed}, fetchStatuses(event))
}

func TestPromotedLeaderAdmitsOlderFollower(t *testing.T) {
	t.Parallel()
	event := apitest.NewServer(t).PublishEvent(apitest.WithRoleBalance(1), apitest.WithCapacity(1))
	registerAttendees(event, 2, asFollower)
	registerAttendees(event, 2, asLeader)

	event.Update(apitest.WithCapacity(3))

	assert.Equal(t, statuses{confirmed, confirmed, confirmed, waitlisted}, fetchStatuses(event))
}

func TestRaisedImbalancePromotes(t *testing.T) {
	t.Parallel()
	event := apitest.NewServer(t).PublishEvent(apitest.WithRoleBalance(1))
	registerAttendees(event, 3, asFollower)

	event.Update(apitest.WithRoleBalance(2))

	assert.Equal(t, statuses{confirmed, confirmed, waitlisted}, fetchStatuses(event))
}

func TestRoleBalanceRefusesRoleNone(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	event := server.PublishEvent(apitest.WithRoleBalance(1))

	response := server.NewUser().SubmitRegistration(event.ID, apitest.WithDanceRole(api.DanceRoleNone))

	response.RequireFieldError("danceRole", api.FieldErrorCodeInvalid)
}

func TestManualConfirmationMayExceedImbalance(t *testing.T) {
	t.Parallel()
	event := apitest.NewServer(t).PublishEvent(apitest.WithRoleBalance(1))
	followers := registerAttendees(event, 3, asFollower)

	event.Organizer.Post(followers[2].GetRegistrationPath()+"/confirm", nil).RequireSuccess()

	assert.Equal(t, statuses{confirmed, waitlisted, confirmed}, fetchStatuses(event))
}
