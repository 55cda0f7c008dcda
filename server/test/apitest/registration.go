package apitest

import (
	"github.com/stretchr/testify/require"

	"korak/server/api"
)

// Attendee is a user and the response to their registration.
type Attendee struct {
	*Client
	Registration api.Registration
}

// RegistrationOption changes the request that BuildRegistrationInput returns.
type RegistrationOption func(*api.RegistrationInput)

// WithDanceRole sets the attendee's role.
func WithDanceRole(role api.DanceRole) RegistrationOption {
	return func(input *api.RegistrationInput) { input.DanceRole = &role }
}

// WithRegistrationID sets the client-generated id.
func WithRegistrationID(id string) RegistrationOption {
	return func(input *api.RegistrationInput) { input.ID = &id }
}

// BuildRegistrationInput returns a valid request.
func BuildRegistrationInput(options ...RegistrationOption) api.RegistrationInput {
	input := api.RegistrationInput{AttendeeName: "Ana Novak", HasConsent: true}
	for _, applyOption := range options {
		applyOption(&input)
	}
	return input
}

// SubmitRegistration tries to register the client for the event.
func (c *Client) SubmitRegistration(eventID string, options ...RegistrationOption) *Response {
	return c.Post("/events/"+eventID+"/registrations", BuildRegistrationInput(options...))
}

// SubmitSeriesRegistration tries to register the client for the event and its following occurrences.
func (c *Client) SubmitSeriesRegistration(eventID string, options ...RegistrationOption) *Response {
	return c.Post("/events/"+eventID+"/series-registrations", BuildRegistrationInput(options...))
}

// RegisterForEvent registers the client for the event.
func (c *Client) RegisterForEvent(eventID string, options ...RegistrationOption) *Attendee {
	c.Server.T.Helper()
	return &Attendee{Client: c, Registration: DecodeBody[api.Registration](c.SubmitRegistration(eventID, options...))}
}

// RegisterAttendee registers a new user for the event.
func (s *Server) RegisterAttendee(event *Event, options ...RegistrationOption) *Attendee {
	s.T.Helper()
	return s.NewUser().RegisterForEvent(event.ID, options...)
}

// ListRegistrations returns the event's attendees as its organizer sees them.
func (c *Client) ListRegistrations(eventID string) []api.Registration {
	c.Server.T.Helper()
	return DecodeBody[api.RegistrationList](c.Get("/events/" + eventID + "/registrations")).Items
}

// GetRegistrationPath returns the API path of the attendee's registration.
func (a *Attendee) GetRegistrationPath() string {
	return "/registrations/" + a.Registration.ID
}

// CancelRegistration cancels the registration as its attendee.
func (a *Attendee) CancelRegistration() {
	a.Server.T.Helper()
	a.Delete(a.GetRegistrationPath()).RequireSuccess()
}

// FetchStatus returns the registration's stored status.
func (a *Attendee) FetchStatus() api.RegistrationStatus {
	t := a.Server.T
	t.Helper()
	var status api.RegistrationStatus
	require.NoError(t, a.Server.DB.Get(t.Context(), &status, `SELECT status FROM registrations WHERE id = ?`, a.Registration.ID))
	return status
}
