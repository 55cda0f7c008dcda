package registration_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"korak/server/api"
	"korak/server/test/apitest"
)

// publishSeries returns weekly occurrences from 2 February, each with a capacity of 1.
func publishSeries(server *apitest.Server, count int) []*apitest.Event {
	return server.PublishEvent(apitest.WithCapacity(1), apitest.WithWeeklyOccurrences(count)).ListOccurrences()
}

func registerForSeries(client *apitest.Client, event *apitest.Event, options ...apitest.RegistrationOption) []api.Registration {
	return apitest.DecodeBody[api.RegistrationList](client.SubmitSeriesRegistration(event.ID, options...)).Items
}

func cancelFollowing(client *apitest.Client, registration api.Registration) *apitest.Response {
	return client.Delete("/registrations/" + registration.ID + "?scope=following")
}

func TestSeriesRegistrationReportsStatusOfEachDate(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	series := publishSeries(server, 3)
	server.RegisterAttendee(series[1])

	registrations := registerForSeries(server.NewUser(), series[0])

	assert.Equal(t, statuses{confirmed, waitlisted, confirmed}, getStatuses(registrations))
	assert.Equal(t, new(1), registrations[1].WaitlistPosition)
}

func TestSeriesRegistrationSkipsEarlierAndCancelledDates(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	series := publishSeries(server, 4)
	series[2].Cancel()

	var eventIDs []string
	for _, registration := range registerForSeries(server.NewUser(), series[1]) {
		eventIDs = append(eventIDs, registration.EventID)
	}

	assert.Equal(t, []string{series[1].ID, series[3].ID}, eventIDs)
}

func TestSeriesRegistrationKeepsExistingRegistration(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	series := publishSeries(server, 3)
	attendee := server.RegisterAttendee(series[1])

	assert.Equal(t, attendee.Registration, registerForSeries(attendee.Client, series[0])[1])
}

func TestRepeatedSeriesRequestReturnsFirstResult(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	event, dancer, withID := publishSeries(server, 3)[0], server.NewUser(), apitest.WithRegistrationID(uuid.NewString())
	expected := registerForSeries(dancer, event, withID)

	assert.Equal(t, expected, registerForSeries(dancer, event, withID))
}

func TestSecondSeriesRegistrationIsRefused(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	event, dancer := publishSeries(server, 2)[0], server.NewUser()
	registerForSeries(dancer, event)

	dancer.SubmitSeriesRegistration(event.ID).RequireError(http.StatusConflict, api.ErrorCodeAlreadyRegistered)
}

func TestSeriesWithoutOpenDateIsRefused(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	series := publishSeries(server, 2)
	server.Clock.SetTime(series[1].StartAt)

	server.NewUser().SubmitSeriesRegistration(series[0].ID).RequireError(http.StatusConflict, api.ErrorCodeRegistrationNotOpen)
}

func TestRefusalOnOneDateStoresNothing(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	series := publishSeries(server, 2)
	series[1].Update(withRequiredRole)

	server.NewUser().SubmitSeriesRegistration(series[0].ID).RequireFieldError("danceRole", api.FieldErrorCodeRequired)

	assert.Zero(t, server.CountRows("registrations"))
}

func TestSeriesRegistrationPromotesOtherRoleOnEachDate(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	series := server.PublishEvent(apitest.WithRoleBalance(1), apitest.WithWeeklyOccurrences(2)).ListOccurrences()
	waitlistedFollower := registerAttendees(series[1], 2, asFollower)[1]

	registerForSeries(server.NewUser(), series[0], asLeader)

	assert.Equal(t, confirmed, waitlistedFollower.FetchStatus())
}

func TestCancellationCoversOneDateByDefault(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	series, dancer := publishSeries(server, 2), server.NewUser()

	dancer.Delete("/registrations/" + registerForSeries(dancer, series[0])[0].ID).RequireSuccess()

	assert.Equal(t, statuses{confirmed}, fetchStatuses(series[1]))
}

func TestCancellingFollowingKeepsEarlierDates(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	series, dancer := publishSeries(server, 3), server.NewUser()

	cancelFollowing(dancer, registerForSeries(dancer, series[0])[1]).RequireSuccess()

	assert.Equal(t,
		[]statuses{{confirmed}, {cancelledByUser}, {cancelledByUser}},
		[]statuses{fetchStatuses(series[0]), fetchStatuses(series[1]), fetchStatuses(series[2])})
}

func TestPromotionOnSeveralDatesNotifiesOnce(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	series, confirmedDancer, waitlistedDancer := publishSeries(server, 3), server.NewUser(), server.NewUser()
	registrations := registerForSeries(confirmedDancer, series[0])
	registerForSeries(waitlistedDancer, series[1])

	cancelFollowing(confirmedDancer, registrations[0]).RequireSuccess()

	notification := waitlistedDancer.RequireNotification(api.NotificationKindPromoted)
	assert.Equal(t, &series[1].ID, notification.EventID)
	assert.Equal(t, "A place opened up. Your registration is confirmed. Applies to 2 dates from 9 February.", notification.Body)
}

func TestCancellingFollowingNeedsAccessToEveryDate(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	series, teacher := publishSeries(server, 2), server.NewUser()
	series[0].Update(apitest.WithTeachers(teacher.CreateTeacher().ID))

	response := cancelFollowing(teacher, registerForSeries(server.NewUser(), series[0])[0])

	response.RequireError(http.StatusForbidden, api.ErrorCodeForbidden)
}
