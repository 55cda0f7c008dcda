package apitest

import "korak/server/api"

// The position of every fixture, unless an option changes it.
const (
	LjubljanaLat = 46.0511
	LjubljanaLng = 14.5051
)

// ProfileOption changes the request that creates a school or teacher profile.
type ProfileOption func(*api.ProfileInput)

// WithName sets a profile's name.
func WithName(name string) ProfileOption {
	return func(input *api.ProfileInput) { input.Name = name }
}

// BuildProfileInput returns a valid request for a salsa profile in Ljubljana.
func BuildProfileInput(name string, options ...ProfileOption) api.ProfileInput {
	input := api.ProfileInput{Name: name, Styles: []string{"salsa"}, City: "Ljubljana", Lat: LjubljanaLat, Lng: LjubljanaLng}
	for _, applyOption := range options {
		applyOption(&input)
	}
	return input
}

// CreateSchool creates a school that the client administers.
func (c *Client) CreateSchool(options ...ProfileOption) api.Profile {
	c.Server.T.Helper()
	return DecodeBody[api.Profile](c.Post("/schools", BuildProfileInput("Studio Ritem", options...)))
}

// CreateTeacher creates a teacher profile that the client owns.
func (c *Client) CreateTeacher(options ...ProfileOption) api.Profile {
	c.Server.T.Helper()
	return DecodeBody[api.Profile](c.Post("/teachers", BuildProfileInput("Maja Kovač", options...)))
}
