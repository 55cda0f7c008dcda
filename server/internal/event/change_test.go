package event_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"korak/server/api"
	"korak/server/test/apitest"
)

func TestLastChangeNamesTheChangedField(t *testing.T) {
	t.Parallel()
	for name, testCase := range map[string]struct {
		option   apitest.EventOption
		expected api.ChangedField
	}{
		"start":       {apitest.WithTimes("2027-02-02T18:00", "2027-02-02T20:30"), api.ChangedFieldStartAt},
		"end":         {apitest.WithTimes("2027-02-02T19:00", "2027-02-02T21:00"), api.ChangedFieldEndAt},
		"venue":       {apitest.WithVenue("Kino Šiška"), api.ChangedFieldVenue},
		"address":     {func(input *api.EventInput) { input.Address = new("Tabor 13") }, api.ChangedFieldVenue},
		"city":        {apitest.WithLocation("Domžale", apitest.LjubljanaLat, apitest.LjubljanaLng), api.ChangedFieldVenue},
		"coordinates": {apitest.WithLocation("Ljubljana", 46.07, 14.49), api.ChangedFieldVenue},
	} {
		t.Run(name, func(t *testing.T) {
			event := apitest.NewServer(t).PublishEvent().Update(testCase.option)

			assert.Equal(t, []api.ChangedField{testCase.expected}, event.LastChange.Fields)
		})
	}
}

func TestLastChangeHasThePreviousStartInVenueTime(t *testing.T) {
	t.Parallel()
	event := apitest.NewServer(t).PublishEvent().Update(apitest.WithTimes("2027-02-02T20:00", "2027-02-02T21:30"))

	assert.Equal(t, "2027-02-02T19:00:00+01:00", event.LastChange.PreviousStartAt.Format(time.RFC3339))
}

func TestLastChangeSurvivesAnEditOfOtherFields(t *testing.T) {
	t.Parallel()
	event := apitest.NewServer(t).PublishEvent().Update(apitest.WithVenue("Kino Šiška"))

	event.Update(apitest.WithTitle("Renamed"))

	assert.Equal(t, "Dvorana Tabor", event.LastChange.PreviousVenue)
}

func TestLastMinuteMeansWithin24HoursOfEitherStart(t *testing.T) {
	t.Parallel()
	const in24Hours, over24Hours, later, end = "2027-01-12T10:00", "2027-01-12T10:01", "2027-01-13T10:00", "2027-01-13T12:00"
	for name, testCase := range map[string]struct {
		oldStart, newStart string
		expected           bool
	}{
		"old start": {in24Hours, later, true},
		"new start": {later, in24Hours, true},
		"neither":   {over24Hours, later, false},
	} {
		t.Run(name, func(t *testing.T) {
			event := apitest.NewServer(t).PublishEvent(apitest.WithTimes(testCase.oldStart, end))

			event.Update(apitest.WithTimes(testCase.newStart, end))

			assert.Equal(t, testCase.expected, event.LastChange.IsLastMinute)
		})
	}
}

func TestEditedDraftHasNoLastChange(t *testing.T) {
	t.Parallel()
	event := apitest.NewServer(t).CreateDraft().Update(apitest.WithVenue("Kino Šiška")).Publish()

	assert.Nil(t, event.LastChange)
}

func TestTitleChangeNotifiesNobody(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	event := server.PublishEvent().Update(apitest.WithVenue("Kino Šiška"))
	attendee := server.RegisterAttendee(event)

	event.Update(apitest.WithTitle("Renamed"))

	assert.Empty(t, attendee.ListNotifications())
}
