package search_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"korak/server/api"
	"korak/server/test/apitest"
)

func TestFestivalInProgressMatchesLaterDate(t *testing.T) {
	organizer, guest := startServer(t)
	festival := organizer.PublishEvent(apitest.WithTimes("2027-07-09T18:00", "2027-07-12T03:00"))

	guest.Server.Clock.SetTime(time.Date(2027, time.July, 10, 12, 0, 0, 0, time.UTC))

	assert.Equal(t, []string{festival.ID}, guest.SearchEventIDs("startDate=2027-07-11&endDate=2027-07-11"))
}

func TestDateFilterMatchesLocalDates(t *testing.T) {
	for name, testCase := range map[string]struct {
		startAt, endAt, timeZone string
		expectedCount            int
	}{
		"party of the night before":      {"2027-02-05T22:00", "2027-02-06T06:00", "Europe/Ljubljana", 0},
		"party that ends after 06:00":    {"2027-02-05T22:00", "2027-02-06T06:01", "Europe/Ljubljana", 1},
		"party that starts at midnight":  {"2027-02-06T00:00", "2027-02-06T04:00", "Europe/Ljubljana", 1},
		"party of the next date":         {"2027-02-07T00:00", "2027-02-07T04:00", "Europe/Ljubljana", 0},
		"class on the previous UTC date": {"2027-02-06T08:00", "2027-02-06T09:00", "Pacific/Auckland", 1},
		"class on the next UTC date":     {"2027-02-06T22:00", "2027-02-06T23:00", "Pacific/Honolulu", 1},
	} {
		t.Run(name, func(t *testing.T) {
			organizer, guest := startServer(t)
			organizer.PublishEvent(apitest.WithTimes(testCase.startAt, testCase.endAt),
				func(input *api.EventInput) { input.TimeZone = testCase.timeZone })

			assert.Len(t, guest.SearchEventIDs("startDate=2027-02-06&endDate=2027-02-06"), testCase.expectedCount)
		})
	}
}

func TestEndsAfterExcludesEventsEndedByThen(t *testing.T) {
	organizer, guest := startServer(t)
	organizer.PublishEvent(apitest.WithTimes("2027-02-02T16:00", "2027-02-02T18:00"))
	evening := organizer.PublishEvent(apitest.WithTimes("2027-02-02T17:00", "2027-02-02T19:00"))

	assert.Equal(t, []string{evening.ID}, guest.SearchEventIDs("endsAfter=2027-02-02T17:00:00Z"))
}
