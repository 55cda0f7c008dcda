package profile_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"korak/server/api"
	"korak/server/test/apitest"
)

func TestCreatedTeacherKeepsEverySubmittedField(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.ExecSQL(`INSERT INTO photos (id, created_at) VALUES ('portrait', 0)`)
	input := api.ProfileInput{
		ID: new(uuid.NewString()), Name: " Đorđe ", Styles: []string{"kizomba", "bachata"}, Role: new(api.TeacherRoleMusician),
		Address: new("1 High Street"), City: "London", Lat: 51.5, Lng: -0.12, HasPin: new(true),
		Bio: new("Plays <live>"), PhotoURL: new("/api/v1/photos/portrait"), WebsiteURL: new("example.org"),
	}

	teacher := apitest.DecodeBody[api.Profile](server.NewUser().Post("/teachers", input))

	assert.Equal(t, api.Profile{
		ID: *input.ID, Kind: api.ProfileKindTeacher, Name: "Đorđe", Styles: input.Styles, Role: input.Role,
		Address: "1 High Street", City: "London", Lat: 51.5, Lng: -0.12, HasPin: true, TimeZone: "Europe/London",
		Bio: "Plays <live>", PhotoURL: input.PhotoURL, WebsiteURL: new("https://example.org"),
		CanEdit: true, Team: []api.ProfileCard{}, Schools: []api.ProfileCard{},
	}, teacher)
}

func TestTeacherRoleDefaultsToTeacher(t *testing.T) {
	t.Parallel()
	assert.Equal(t, new(api.TeacherRoleTeacher), apitest.NewServer(t).NewUser().CreateTeacher().Role)
}

func TestSchoolIgnoresARole(t *testing.T) {
	t.Parallel()
	school := apitest.NewServer(t).NewUser().CreateSchool(func(input *api.ProfileInput) { input.Role = new(api.TeacherRoleArtist) })

	assert.Nil(t, school.Role)
}

func TestRepeatedCreateRequestReturnsTheFirstProfile(t *testing.T) {
	t.Parallel()
	admin := apitest.NewServer(t).NewUser()
	first := admin.CreateSchool()

	second := admin.CreateSchool(apitest.WithName("Other"), func(input *api.ProfileInput) { input.ID = &first.ID })

	assert.Equal(t, first, second)
}

func TestProfileIDOfAnotherUserIsAConflict(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	input := apitest.BuildProfileInput("Other")
	input.ID = new(server.NewUser().CreateSchool().ID)

	server.NewUser().Post("/schools", input).RequireError(http.StatusConflict, api.ErrorCodeIDConflict)
}

func TestProfileTextLimits(t *testing.T) {
	t.Parallel()
	for field, limit := range map[string]int{"name": 120, "city": 120, "address": 200, "bio": 20_000} {
		t.Run(field, func(t *testing.T) {
			server := apitest.NewServer(t)
			user, input := server.NewUser(), apitest.BuildProfileInput("Studio")

			atLimit := user.Post("/schools", server.OverrideField(input, field, strings.Repeat("č", limit)))
			overLimit := user.Post("/schools", server.OverrideField(input, field, strings.Repeat("č", limit+1)))

			atLimit.RequireSuccess()
			overLimit.RequireFieldError(field, api.FieldErrorCodeTooLong)
		})
	}
}

func TestPhotoThatWasNotUploadedIsRefused(t *testing.T) {
	t.Parallel()
	input := apitest.BuildProfileInput("Studio")
	input.PhotoURL = new("/api/v1/photos/missing")

	apitest.NewServer(t).NewUser().Post("/schools", input).RequireFieldError("photoUrl", api.FieldErrorCodeUnknownValue)
}

func TestUnrelatedUserCannotUpdateAProfile(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	owner, user := server.NewUser(), server.NewUser()

	for _, path := range []string{"/schools/" + owner.CreateSchool().ID, "/teachers/" + owner.CreateTeacher().ID} {
		user.Put(path, apitest.BuildProfileInput("Renamed")).RequireError(http.StatusForbidden, api.ErrorCodeForbidden)
	}
}

func TestSearchFindsEventsByTheNewNamesOfTheirProfiles(t *testing.T) {
	t.Parallel()
	owner := apitest.NewServer(t).NewUser()
	school, teacher := owner.CreateSchool(), owner.CreateTeacher()
	owner.PublishEvent(apitest.WithSchool(school.ID), apitest.WithTeachers(teacher.ID))

	for name, path := range map[string]string{"Vrtinec": "/schools/" + school.ID, "Zupan": "/teachers/" + teacher.ID} {
		owner.Put(path, apitest.BuildProfileInput(name)).RequireSuccess()

		assert.Len(t, apitest.DecodeBody[api.EventCardList](owner.Get("/events?q="+name)).Items, 1, name)
	}
}
