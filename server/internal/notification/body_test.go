package notification_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"korak/server/api"
	"korak/server/internal/database"
	"korak/server/test/apitest"
)

func TestChangeNamesOldAndNewValuesInVenueTime(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	testCases := []struct {
		change   apitest.EventOption
		expected string
	}{
		{withLaterStart, "New start: Tue 2 Feb, 20:00 (was 19:00)."},
		{apitest.WithTimes("2027-04-06T19:00", "2027-04-06T20:30"), "New start: Tue 6 Apr, 19:00 (was Tue 2 Feb, 19:00)."},
		{apitest.WithTimes("2027-02-02T19:00", "2027-02-02T22:00"), "New end: Tue 2 Feb, 22:00 (was 20:30)."},
		{apitest.WithVenue("Klub Kotlovnica"), "New venue: Klub Kotlovnica (was Dvorana Tabor)."},
		{apitest.WithLocation("Celje", 46.23, 15.26), "New venue: Dvorana Tabor, Celje (was Dvorana Tabor, Ljubljana)."},
		{apitest.WithLocation("Ljubljana", 46.07, 14.52), "The venue has a new location on the map."},
	}
	for _, testCase := range testCases {
		event := server.PublishEvent()
		follower := createEventFollower(event)

		event.Update(testCase.change)

		assert.Equal(t, testCase.expected, follower.RequireNotification(api.NotificationKindEventChanged).Body)
	}
}

func TestLastMinuteIsFlagInInboxAndTextInPush(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	event := server.PublishEvent()
	follower := createEventFollower(event)
	setSlovenian(follower)
	server.Clock.SetTime(event.StartAt.Add(-3 * time.Hour))

	event.Update(withLaterStart)

	notification := follower.RequireNotification(api.NotificationKindEventChanged)
	assert.True(t, notification.IsLastMinute)
	assert.Equal(t, "Nov začetek: torek ob 20:00 (prej 19:00).", notification.Body)
	assert.Equal(t, "V zadnjem hipu · Nov začetek: torek ob 20:00 (prej 19:00).", follower.ListPushes()[0].Body)
}

func TestBodyUsesLanguageAtTimeOfReading(t *testing.T) {
	t.Parallel()
	event := apitest.NewServer(t).PublishEvent()
	follower := createEventFollower(event)
	event.Cancel()

	setSlovenian(follower)

	assert.Equal(t, "Termin 2. februarja je odpovedan.", follower.RequireNotification(api.NotificationKindEventCancelled).Body)
}

func TestSeriesCancellationNamesFirstDate(t *testing.T) {
	t.Parallel()
	event := apitest.NewServer(t).PublishEvent(apitest.WithWeeklyOccurrences(3))
	follower := createEventFollower(event)

	event.Organizer.Post(event.Path()+"/cancel?scope=following", nil).RequireSuccess()

	assert.Equal(t, "All dates from 2 February onwards are cancelled.", follower.RequireNotification(api.NotificationKindEventCancelled).Body)
}

func TestSchoolInviteNamesSchoolAndRole(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	admin := server.NewUser()
	school := admin.CreateSchool()
	var memberID string
	require.NoError(t, server.DB.Get(t.Context(), &memberID, `SELECT id FROM school_members`))

	require.NoError(t, server.DB.Write(t.Context(), func(tx *database.Tx) error {
		return server.NewNotifier().NotifySchoolInvite(t.Context(), tx, memberID)
	}))

	notification := admin.RequireNotification(api.NotificationKindSchoolInvite)
	assert.Equal(t, &school.ID, notification.SchoolID)
	assert.Equal(t, "Studio Ritem", notification.Title)
	assert.Equal(t, "You are now on this school's team as an admin.", notification.Body)
}
