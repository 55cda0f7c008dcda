package seed

import (
	"cmp"
	"context"
	"fmt"
	"net/http"
	"slices"
	"time"

	"korak/server/api"
	"korak/server/internal/localtime"
	"korak/server/internal/optional"
)

// eventAge is how long ago every event was published. Past events start in the last 21 days.
const eventAge = 28 * day

type sampleEvent struct {
	title     string
	eventType api.EventType
	// level defaults to all.
	level  api.EventLevel
	styles []string
	// host and teachers are profile names. A teacher who hosts is also the first of teachers.
	host     string
	teachers []string
	location location
	start    relativeTime
	duration time.Duration
	// A series repeats by rule, which defaults to weekly, for weekCount weeks.
	weekCount   int
	rule        api.RecurrenceRule
	price       string
	description string
	isDraft     bool

	// Registration is offered when capacity is set.
	capacity          int
	roleRequired      bool
	maxRoleImbalance  int
	registrationStart relativeTime
	// attendeeCount dancers register for the event. In a series, most also register for its later dates.
	attendeeCount int
}

type createdEvent struct {
	id            string
	path          string
	organizerName string
	// registrationIDs is keyed by user name.
	registrationIDs map[string]string
	sample          sampleEvent
}

func (s *seeder) createEvents(ctx context.Context) error {
	for _, sample := range slices.Concat(ljubljanaEvents, ljubljanaSeries, regionalEvents) {
		if err := s.createEvent(ctx, sample); err != nil {
			return fmt.Errorf("event %q: %w", sample.title, err)
		}
	}
	return nil
}

func (s *seeder) createEvent(ctx context.Context, sample sampleEvent) error {
	s.SetTime(s.now.Add(-eventAge))
	organizerName := s.profilesByName[sample.host].managerName
	draft, err := s.sendRequest(ctx, request{organizerName, http.MethodPost, "/events", s.buildEventInput(sample, 0)})
	if err != nil || sample.isDraft {
		return err
	}
	event := createdEvent{id: draft.ID, path: "/events/" + draft.ID, organizerName: organizerName, registrationIDs: map[string]string{}, sample: sample}
	s.eventsByTitle[sample.title] = event
	if _, err := s.sendRequest(ctx, request{organizerName, http.MethodPost, event.path + "/publish", nil}); err != nil {
		return err
	}
	return s.registerAttendees(ctx, event)
}

func (s *seeder) resolveWallClock(relative relativeTime) time.Time {
	return relative.resolveTime(localtime.GetWallClock(s.now, s.zone))
}

// buildEventInput returns the request for sample, postponed by delay.
func (s *seeder) buildEventInput(sample sampleEvent, delay time.Duration) api.EventInput {
	start := s.resolveWallClock(sample.start).Add(delay)
	teacherIDs := []string{}
	for _, name := range sample.teachers {
		teacherIDs = append(teacherIDs, s.profilesByName[name].id)
	}
	input := api.EventInput{
		Title:            sample.title,
		Type:             sample.eventType,
		Level:            cmp.Or(sample.level, api.EventLevelAll),
		Styles:           sample.styles,
		TeacherIds:       &teacherIDs,
		StartAt:          localtime.FormatWallClock(start),
		EndAt:            localtime.FormatWallClock(start.Add(sample.duration)),
		TimeZone:         sample.location.city.timeZone,
		Venue:            sample.location.venue,
		Address:          &sample.location.address,
		City:             sample.location.city.name,
		Lat:              sample.location.lat,
		Lng:              sample.location.lng,
		HasPin:           new(true),
		Description:      &sample.description,
		PriceText:        &sample.price,
		RegistrationOpen: new(sample.capacity > 0),
		Capacity:         optional.OmitZero(sample.capacity),
		RoleRequired:     &sample.roleRequired,
		MaxRoleImbalance: optional.OmitZero(sample.maxRoleImbalance),
	}
	if host := s.profilesByName[sample.host]; host.kind == api.ProfileKindSchool {
		input.SchoolID = &host.id
	}
	if sample.registrationStart != nil {
		input.RegOpensAt = new(localtime.FormatWallClock(s.resolveWallClock(sample.registrationStart)))
	}
	if sample.weekCount > 0 {
		input.Recurrence = &api.Recurrence{
			Rule:  cmp.Or(sample.rule, api.RecurrenceRuleWeekly),
			Until: localtime.FormatDate(start.AddDate(0, 0, 7*sample.weekCount-1)),
		}
	}
	return input
}
