package reminder_test

import (
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"korak/server/api"
	"korak/server/test/apitest"
)

const (
	reminderKind = api.NotificationKindEventReminder
	openingKind  = api.NotificationKindRegistrationOpened
)

// openingTime is the instant that withScheduledOpening sets.
var openingTime = time.Date(2027, time.January, 20, 11, 0, 0, 0, time.UTC)

func withScheduledOpening(input *api.EventInput) { input.RegOpensAt = new("2027-01-20T12:00") }

func withRegistration(isOpen bool) apitest.EventOption {
	return func(input *api.EventInput) { input.RegistrationOpen = &isOpen }
}

func createFollower(event *apitest.Event) *apitest.Client {
	follower := event.Organizer.Server.NewUser()
	follower.FollowEvent(event.ID)
	return follower
}

func runJobsAt(server *apitest.Server, now time.Time) {
	server.Clock.SetTime(now)
	server.RunJobs()
}

func TestReminderIsDueOnlyInLastDayBeforeStart(t *testing.T) {
	t.Parallel()
	for leadTime, expectedCount := range map[time.Duration]int{25 * time.Hour: 0, 24 * time.Hour: 1, time.Hour: 1, -time.Minute: 0} {
		t.Run(leadTime.String(), func(t *testing.T) {
			t.Parallel()
			server := apitest.NewServer(t)
			event := server.PublishEvent()
			attendee := server.RegisterAttendee(event)

			runJobsAt(server, event.StartAt.Add(-leadTime))

			assert.Len(t, attendee.ListNotifications(reminderKind), expectedCount)
		})
	}
}

func TestConcurrentRunsSendOneReminder(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	event := server.PublishEvent()
	attendee := server.RegisterAttendee(event)
	server.Clock.SetTime(event.StartAt.Add(-20 * time.Hour))

	var runs sync.WaitGroup
	for range 4 {
		runs.Go(func() { assert.NoError(t, server.App.RunJobs(t.Context())) })
	}
	runs.Wait()

	assert.Len(t, attendee.ListNotifications(reminderKind), 1)
}

func TestCancelledEventHasNoReminder(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	event := server.PublishEvent()
	attendee := server.RegisterAttendee(event)
	event.Cancel()

	runJobsAt(server, event.StartAt.Add(-20*time.Hour))

	assert.Empty(t, attendee.ListNotifications(reminderKind))
}

func TestOnlyMoveToAnotherDayRepeatsReminder(t *testing.T) {
	t.Parallel()
	for date, expectedCount := range map[string]int{"2027-02-02": 1, "2027-02-09": 2} {
		t.Run(date, func(t *testing.T) {
			t.Parallel()
			server := apitest.NewServer(t)
			event := server.PublishEvent()
			attendee := server.RegisterAttendee(event)
			runJobsAt(server, event.StartAt.Add(-20*time.Hour))

			event.Update(apitest.WithTimes(date+"T21:00", date+"T22:30"))
			runJobsAt(server, event.FetchAs(attendee.Client).StartAt.Add(-time.Hour))

			assert.Len(t, attendee.ListNotifications(reminderKind), expectedCount)
		})
	}
}

func TestOpeningNoticeIsSentOnceAtOpeningTime(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	follower := createFollower(server.PublishEvent(withScheduledOpening))

	runJobsAt(server, openingTime.Add(-time.Second))
	assert.Empty(t, follower.ListNotifications(openingKind))

	runJobsAt(server, openingTime)
	server.RunJobs()
	assert.Len(t, follower.ListNotifications(openingKind), 1)
}

func TestSeriesHasOneOpeningNotice(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	occurrences := server.PublishEvent(withScheduledOpening, apitest.WithWeeklyOccurrences(3)).ListOccurrences()
	follower := createFollower(occurrences[1])
	follower.FollowEvent(occurrences[2].ID)

	runJobsAt(server, openingTime.Add(48*time.Hour))

	assert.Equal(t, occurrences[1].ID, *follower.RequireNotification(openingKind).EventID)
}

func TestEventPublishedAfterOpeningTimeHasNoNotice(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.Clock.SetTime(openingTime.Add(time.Hour))
	follower := createFollower(server.PublishEvent(withScheduledOpening))

	server.RunJobs()

	assert.Empty(t, follower.ListNotifications(openingKind))
}

func TestClosedRegistrationHasNoOpeningNotice(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	event := server.PublishEvent(withScheduledOpening)
	follower := createFollower(event)

	runJobsAt(server, event.StartAt)

	assert.Empty(t, follower.ListNotifications(openingKind))
}

func TestTurningRegistrationOnNotifiesOnlyFirstTime(t *testing.T) {
	t.Parallel()
	event := apitest.NewServer(t).PublishEvent(withRegistration(false))
	follower := createFollower(event)

	for _, isOpen := range []bool{true, false, true} {
		event.Update(withRegistration(isOpen))
	}

	assert.Len(t, follower.ListNotifications(openingKind), 1)
}

func TestEditBeforeOpeningTimeSendsNoNotice(t *testing.T) {
	t.Parallel()
	event := apitest.NewServer(t).PublishEvent(withScheduledOpening)
	follower := createFollower(event)

	event.Update(apitest.WithTitle("Another title"))

	assert.Empty(t, follower.ListNotifications(openingKind))
}
