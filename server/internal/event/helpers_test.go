package event_test

import (
	"korak/server/api"
	"korak/server/test/apitest"
)

func withOpeningTime(wallClock string) apitest.EventOption {
	return func(input *api.EventInput) { input.RegOpensAt = &wallClock }
}

func withClosingTime(wallClock string) apitest.EventOption {
	return func(input *api.EventInput) { input.RegClosesAt = &wallClock }
}

// mapOccurrences returns one value of each occurrence of the event's series.
func mapOccurrences[T any](event *apitest.Event, getValue func(*apitest.Event) T) []T {
	var values []T
	for _, occurrence := range event.ListOccurrences() {
		values = append(values, getValue(occurrence))
	}
	return values
}

func getID(event *apitest.Event) string              { return event.ID }
func getVenue(event *apitest.Event) string           { return event.Venue }
func getStatus(event *apitest.Event) api.EventStatus { return event.Status }
func getTeacherIDs(event *apitest.Event) []string    { return event.TeacherIds }
func formatDate(event *apitest.Event) string         { return event.StartAt.Format("Jan 2") }
func formatStart(event *apitest.Event) string        { return event.StartAt.Format("Jan 2 15:04") }
func formatClosingTime(event *apitest.Event) string  { return event.RegClosesAt.Format("Jan 2 15:04") }

func formatUTCTimes(event *apitest.Event) string {
	return event.StartAt.UTC().Format("15:04Z") + "–" + event.EndAt.UTC().Format("15:04Z")
}

func searchEvents(server *apitest.Server, query string) []api.EventCard {
	return apitest.DecodeBody[api.EventCardList](server.NewGuest().Get("/events?" + query)).Items
}
