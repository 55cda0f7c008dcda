package statistics_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"korak/server/api"
	"korak/server/test/apitest"
)

func TestEventHasItsFigures(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	event := server.PublishEvent(apitest.WithCapacity(4))
	registerAttendees(event, 2)
	recordGuestViews(event, 10)
	server.NewUser().FollowEvent(event.ID)

	assert.Equal(t, []api.EventStatistics{{
		EventID: event.ID, Title: event.Title, Status: api.EventStatusPublished, StartAt: event.StartAt, Styles: event.Styles,
		Capacity: new(4), ViewCount: 10, FollowCount: 1, RegistrationCount: 2, FillRate: new(50),
	}}, fetchStatistics(event.Organizer, "").Items)
}

func TestTotalFillRateWeightsEventsByCapacity(t *testing.T) {
	t.Parallel()
	organizer := apitest.NewServer(t).NewUser()
	registerAttendees(organizer.PublishEvent(apitest.WithCapacity(1)), 2)
	registerAttendees(organizer.PublishEvent(apitest.WithCapacity(9)), 1)

	assert.Equal(t, api.StatisticsTotal{RegistrationCount: 2, WaitlistCount: 1, FillRate: new(20)}, fetchStatistics(organizer, "").Total)
}

func TestFillRateRoundsHalfUp(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	for capacity, expected := range map[int]int{3: 33, 8: 13, 200: 1, 201: 0} {
		event := server.PublishEvent(apitest.WithCapacity(capacity))
		registerAttendees(event, 1)

		assert.Equal(t, &expected, fetchStatistics(event.Organizer, "").Total.FillRate, "capacity %d", capacity)
	}
}

func TestFillRateIsAbsentWithoutCapacity(t *testing.T) {
	t.Parallel()
	event := apitest.NewServer(t).PublishEvent()
	registerAttendees(event, 1)

	statistics := fetchStatistics(event.Organizer, "")

	assert.Nil(t, statistics.Items[0].FillRate)
	assert.Nil(t, statistics.Total.FillRate)
}

func TestTotalFillRateSkipsUnlimitedAndCancelledEvents(t *testing.T) {
	t.Parallel()
	organizer := apitest.NewServer(t).NewUser()
	registerAttendees(organizer.PublishEvent(apitest.WithCapacity(2)), 1)

	registerAttendees(organizer.PublishEvent(), 1)
	organizer.PublishEvent(apitest.WithCapacity(100)).Cancel()

	assert.Equal(t, new(50), fetchStatistics(organizer, "").Total.FillRate)
}

func TestCancelledRegistrationDoesNotCount(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	event := server.PublishEvent()

	server.RegisterAttendee(event).CancelRegistration()

	assert.Zero(t, fetchStatistics(event.Organizer, "").Total.RegistrationCount)
}
