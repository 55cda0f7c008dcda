package follow_test

import (
	"fmt"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"korak/server/api"
	"korak/server/test/apitest"
)

func listMyEventIDs(client *apitest.Client, query string) (eventIDs []string) {
	client.Server.T.Helper()
	for _, card := range apitest.DecodeBody[api.EventCardList](client.Get("/me/events?" + query)).Items {
		eventIDs = append(eventIDs, card.ID)
	}
	return eventIDs
}

func followSeries(follower *apitest.Client, occurrenceCount int) []api.EventCard {
	series := follower.Server.PublishEvent(apitest.WithWeeklyOccurrences(occurrenceCount))
	occurrences := apitest.DecodeBody[api.EventCardList](follower.Get(series.Path() + "/occurrences")).Items
	for _, occurrence := range occurrences {
		follower.FollowEvent(occurrence.ID)
	}
	return occurrences
}

func blockHost(client *apitest.Client, event *apitest.Event) {
	client.Post("/me/blocks", api.BlockInput{ProfileID: *event.SchoolID}).RequireSuccess()
}

func TestMyEventsListsFollowedAndRegisteredEventsOnceByStart(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	events, user := server.PublishEvent(apitest.WithWeeklyOccurrences(4)).ListOccurrences(), server.NewUser()
	user.FollowEvent(events[2].ID)
	user.RegisterForEvent(events[1].ID)
	user.RegisterForEvent(events[0].ID).FollowEvent(events[0].ID)
	server.RegisterAttendee(events[3]).FollowEvent(events[3].ID)

	assert.Equal(t, []string{events[0].ID, events[1].ID, events[2].ID}, listMyEventIDs(user, ""))
}

func TestEventInProgressIsUpcoming(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	event := server.PublishEvent()
	attendee := server.RegisterAttendee(event)

	server.Clock.SetTime(event.EndAt.Add(-time.Second))

	assert.Equal(t, []string{event.ID}, listMyEventIDs(attendee.Client, "period=upcoming"))
}

func TestEndedEventsMoveToPastLatestFirst(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	follower := server.NewUser()
	events := followSeries(follower, 3)

	server.Clock.SetTime(events[1].EndAt)

	assert.Equal(t, []string{events[1].ID, events[0].ID}, listMyEventIDs(follower, "period=past"))
	assert.Equal(t, []string{events[2].ID}, listMyEventIDs(follower, "period=upcoming"))
}

func TestSecondPageOfMyEventsContinuesTheFirst(t *testing.T) {
	t.Parallel()
	follower := apitest.NewServer(t).NewUser()
	events := followSeries(follower, 21)

	assert.Equal(t, []string{events[20].ID}, listMyEventIDs(follower, "page=2"))
}

func TestVisibilityOfARegisteredEvent(t *testing.T) {
	t.Parallel()
	cancelAsOrganizer := func(event *apitest.Event, attendee *apitest.Attendee) {
		event.Organizer.Delete(attendee.GetRegistrationPath()).RequireSuccess()
	}
	for name, testCase := range map[string]struct {
		expectedCount int
		applyChange   func(*apitest.Event, *apitest.Attendee)
	}{
		"event cancelled":        {1, func(event *apitest.Event, _ *apitest.Attendee) { event.Cancel() }},
		"cancelled by organizer": {1, cancelAsOrganizer},
		"cancelled by user":      {0, func(_ *apitest.Event, attendee *apitest.Attendee) { attendee.CancelRegistration() }},
		"cancelled by organizer, and the next by user": {0, func(event *apitest.Event, attendee *apitest.Attendee) {
			cancelAsOrganizer(event, attendee)
			attendee.RegisterForEvent(event.ID).CancelRegistration()
		}},
		"host blocked": {1, func(event *apitest.Event, attendee *apitest.Attendee) { blockHost(attendee.Client, event) }},
		"hidden by operator": {0, func(_ *apitest.Event, attendee *apitest.Attendee) {
			attendee.Server.ExecSQL(`UPDATE events SET hidden_at = ?, is_listed = 0`, apitest.StartTime)
		}},
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			server := apitest.NewServer(t)
			event := server.PublishEvent()
			attendee := server.RegisterAttendee(event)

			testCase.applyChange(event, attendee)

			assert.Len(t, listMyEventIDs(attendee.Client, ""), testCase.expectedCount)
		})
	}
}

func TestBlockingTheHostHidesAFollowedEvent(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	event, follower := server.PublishEvent(), server.NewUser()
	follower.FollowEvent(event.ID)

	blockHost(follower, event)

	assert.Empty(t, listMyEventIDs(follower, ""))
}

func BenchmarkListMyEvents(b *testing.B) {
	const seriesLength = 50
	for _, eventCount := range []int{50, 5_000} {
		b.Run(fmt.Sprint("events=", eventCount), func(b *testing.B) {
			user := apitest.NewServer(b).NewUser()
			for range eventCount / seriesLength {
				user.SubmitSeriesRegistration(followSeries(user, seriesLength)[0].ID).RequireSuccess()
			}
			for b.Loop() {
				user.Get("/me/events").RequireSuccess()
			}
		})
	}
}
