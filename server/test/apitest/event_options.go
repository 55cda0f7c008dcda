package apitest

import (
	"korak/server/api"
	"korak/server/internal/localtime"
)

// EventOption changes the request that creates or updates an event.
type EventOption func(*api.EventInput)

// BuildEventInput returns a request, without a host, for a salsa class in Ljubljana on
// Tuesday 2 February 2027 from 19:00 to 20:30, with registration open.
func BuildEventInput(options ...EventOption) api.EventInput {
	return applyEventOptions(api.EventInput{
		Title: "Evening class", Type: api.EventTypeClass, Level: api.EventLevelBeginner, Styles: []string{"salsa"},
		StartAt: "2027-02-02T19:00", EndAt: "2027-02-02T20:30", TimeZone: "Europe/Ljubljana",
		Venue: "Dvorana Tabor", City: "Ljubljana", Lat: LjubljanaLat, Lng: LjubljanaLng,
		RegistrationOpen: new(true),
	}, options)
}

func applyEventOptions(input api.EventInput, options []EventOption) api.EventInput {
	for _, applyOption := range options {
		applyOption(&input)
	}
	return input
}

// WithTitle sets the title.
func WithTitle(title string) EventOption {
	return func(input *api.EventInput) { input.Title = title }
}

// WithStyles sets the style slugs.
func WithStyles(styles ...string) EventOption {
	return func(input *api.EventInput) { input.Styles = styles }
}

// WithTimes sets the start and end, as wall-clock times such as 2027-02-02T19:00.
func WithTimes(startAt, endAt string) EventOption {
	return func(input *api.EventInput) { input.StartAt, input.EndAt = startAt, endAt }
}

// WithVenue sets the venue's name.
func WithVenue(venue string) EventOption {
	return func(input *api.EventInput) { input.Venue = venue }
}

// WithLocation sets the city and the coordinates.
func WithLocation(city string, lat, lng float64) EventOption {
	return func(input *api.EventInput) { input.City, input.Lat, input.Lng = city, lat, lng }
}

// WithSchool sets the host school.
func WithSchool(schoolID string) EventOption {
	return func(input *api.EventInput) { input.SchoolID = &schoolID }
}

// WithTeachers sets the listed teachers.
func WithTeachers(teacherIDs ...string) EventOption {
	return func(input *api.EventInput) { input.TeacherIds = &teacherIDs }
}

// WithCapacity sets the number of places.
func WithCapacity(capacity int) EventOption {
	return func(input *api.EventInput) { input.Capacity = &capacity }
}

// WithRoleBalance requires a role and limits how far one role may be ahead.
func WithRoleBalance(maxRoleImbalance int) EventOption {
	return func(input *api.EventInput) { input.RoleRequired, input.MaxRoleImbalance = new(true), &maxRoleImbalance }
}

// WithRecurrence repeats the event until an inclusive date.
func WithRecurrence(rule api.RecurrenceRule, until string, skippedDates ...string) EventOption {
	return func(input *api.EventInput) {
		input.Recurrence = &api.Recurrence{Rule: rule, Until: until, SkippedDates: new(append([]string{}, skippedDates...))}
	}
}

// WithWeeklyOccurrences makes a weekly series of count events. It must follow WithTimes.
func WithWeeklyOccurrences(count int) EventOption {
	return func(input *api.EventInput) {
		start, _ := localtime.ParseWallClock(input.StartAt) // The server reports an invalid startAt.
		WithRecurrence(api.RecurrenceRuleWeekly, localtime.FormatDate(start.AddDate(0, 0, 7*(count-1))))(input)
	}
}
