package apitest

import (
	"slices"
	"time"

	"korak/server/api"
	"korak/server/internal/localtime"
	"korak/server/internal/optional"
)

// Event is an event as its organizer last saw it.
type Event struct {
	api.EventDetail
	Organizer *Client
}

// PublishEvent publishes an event of a new organizer's new school.
func (s *Server) PublishEvent(options ...EventOption) *Event {
	s.T.Helper()
	return s.NewUser().PublishEvent(options...)
}

// CreateDraft creates a draft of a new organizer's new school.
func (s *Server) CreateDraft(options ...EventOption) *Event {
	s.T.Helper()
	return s.NewUser().CreateDraft(options...)
}

// PublishEvent is CreateDraft followed by Publish.
func (c *Client) PublishEvent(options ...EventOption) *Event {
	c.Server.T.Helper()
	return c.CreateDraft(options...).Publish()
}

// CreateDraft creates the event of BuildEventInput. Unless the options name a school or one of
// the client's teacher profiles, a new school hosts it.
func (c *Client) CreateDraft(options ...EventOption) *Event {
	c.Server.T.Helper()
	return &Event{EventDetail: DecodeBody[api.EventDetail](c.SendDraft(options...)), Organizer: c}
}

// SendDraft is CreateDraft for a request that may fail.
func (c *Client) SendDraft(options ...EventOption) *Response {
	c.Server.T.Helper()
	input := BuildEventInput(options...)
	if input.SchoolID == nil && !c.ownsAnyTeacher(optional.GetOrZero(input.TeacherIds)) {
		input.SchoolID = new(c.CreateSchool().ID)
	}
	return c.Post("/events", input)
}

func (c *Client) ownsAnyTeacher(teacherIDs []string) bool {
	return len(teacherIDs) > 0 && slices.ContainsFunc(DecodeBody[api.ManagedProfileList](c.Get("/me/profiles")).Items,
		func(managed api.ManagedProfile) bool { return slices.Contains(teacherIDs, managed.Profile.ID) })
}

// OpenEvent fetches an event, so that the client can act as its organizer.
func (c *Client) OpenEvent(eventID string) *Event {
	c.Server.T.Helper()
	return &Event{EventDetail: DecodeBody[api.EventDetail](c.Get("/events/" + eventID)), Organizer: c}
}

// Path returns /events/{id}.
func (e *Event) Path() string { return "/events/" + e.ID }

// FetchAs returns the event as client sees it now.
func (e *Event) FetchAs(client *Client) api.EventDetail {
	client.Server.T.Helper()
	return client.OpenEvent(e.ID).EventDetail
}

// Publish publishes the draft and its series.
func (e *Event) Publish() *Event { return e.storeResponse(e.Organizer.Post(e.Path()+"/publish", nil)) }

// Cancel cancels this occurrence.
func (e *Event) Cancel() *Event { return e.storeResponse(e.Organizer.Post(e.Path()+"/cancel", nil)) }

// Update edits this occurrence.
func (e *Event) Update(options ...EventOption) *Event {
	return e.storeResponse(e.SendUpdate(api.SeriesScopeThis, options...))
}

// UpdateFollowing edits this and the following occurrences.
func (e *Event) UpdateFollowing(options ...EventOption) *Event {
	return e.storeResponse(e.SendUpdate(api.SeriesScopeFollowing, options...))
}

// SendUpdate submits the event's values and version with the options applied, as the editor does.
func (e *Event) SendUpdate(scope api.SeriesScope, options ...EventOption) *Response {
	return e.Organizer.Put(e.Path()+"?scope="+string(scope), e.BuildUpdate(options...))
}

// EventUpdate is the body of api.EventUpdate, in a form that an EventOption can change.
type EventUpdate struct {
	api.EventInput
	Version          int  `json:"version"`
	RemoveRecurrence bool `json:"removeRecurrence"`
}

// BuildUpdate returns the body that SendUpdate sends.
func (e *Event) BuildUpdate(options ...EventOption) EventUpdate {
	input := api.EventInput{
		Title: e.Title, Type: e.Type, Level: e.Level, Styles: e.Styles,
		StartAt: localtime.FormatWallClock(e.StartAt), EndAt: localtime.FormatWallClock(e.EndAt), TimeZone: e.TimeZone,
		Venue: e.Venue, Address: &e.Address, City: e.City, Lat: e.Lat, Lng: e.Lng, HasPin: &e.HasPin,
		SchoolID: e.SchoolID, TeacherIds: &e.TeacherIds, Recurrence: e.Recurrence,
		Description: &e.Description, PriceText: &e.PriceText, CoverURL: e.CoverURL, WebsiteURL: e.WebsiteURL,
		Capacity: e.Capacity, RoleRequired: &e.RoleRequired, MaxRoleImbalance: e.MaxRoleImbalance,
		RegistrationOpen: &e.RegistrationOpen, RegOpensAt: formatOptionalTime(e.RegOpensAt), RegClosesAt: formatOptionalTime(e.RegClosesAt),
	}
	return EventUpdate{EventInput: applyEventOptions(input, options), Version: e.Version}
}

// ListOccurrences fetches every occurrence of the event's series, by start.
func (e *Event) ListOccurrences() []*Event {
	e.Organizer.Server.T.Helper()
	var occurrences []*Event
	for _, card := range DecodeBody[api.EventCardList](e.Organizer.Get(e.Path() + "/occurrences")).Items {
		occurrences = append(occurrences, e.Organizer.OpenEvent(card.ID))
	}
	return occurrences
}

func (e *Event) storeResponse(response *Response) *Event {
	e.EventDetail = DecodeBody[api.EventDetail](response)
	return e
}

func formatOptionalTime(venueTime *time.Time) *string {
	if venueTime == nil {
		return nil
	}
	return new(localtime.FormatWallClock(*venueTime))
}
