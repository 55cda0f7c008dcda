package event_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"korak/server/api"
	"korak/server/test/apitest"
)

func withID(eventID string) apitest.EventOption {
	return func(input *api.EventInput) { input.ID = &eventID }
}

func TestCreatedDraftKeepsEverySubmittedField(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	organizer := server.NewUser()
	expected := buildFullInput(organizer)

	draft := organizer.CreateDraft(func(input *api.EventInput) { *input = expected })

	assert.Equal(t, expected, draft.BuildUpdate().EventInput)
}

// buildFullInput sets every field of a single event to a value other than the fixture's.
func buildFullInput(organizer *apitest.Client) api.EventInput {
	organizer.Server.ExecSQL(`INSERT INTO photos (id, created_at) VALUES ('cover', 0)`)
	return api.EventInput{
		Title: "Spring workshop", Type: api.EventTypeWorkshop, Level: api.EventLevelAdvanced, Styles: []string{"kizomba", "bachata"},
		StartAt: "2027-04-03T10:00", EndAt: "2027-04-03T16:00", TimeZone: "Europe/London",
		Venue: "Town hall", Address: new("1 High Street"), City: "London", Lat: 51.5, Lng: -0.12, HasPin: new(true),
		SchoolID: new(organizer.CreateSchool().ID), TeacherIds: &[]string{organizer.CreateTeacher().ID, organizer.CreateTeacher().ID},
		Description: new("Age <12 free"), PriceText: new("£20"), CoverURL: new("/api/v1/photos/cover"), WebsiteURL: new("https://example.org"),
		Capacity: new(30), RoleRequired: new(true), MaxRoleImbalance: new(2),
		RegistrationOpen: new(false), RegOpensAt: new("2027-03-01T08:00"), RegClosesAt: new("2027-04-02T20:00"),
	}
}

func TestRepeatedCreateRequestCreatesNothingTwice(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	first := server.CreateDraft(withID(uuid.NewString()), apitest.WithWeeklyOccurrences(3))

	second := first.Organizer.CreateDraft(withID(first.ID), apitest.WithWeeklyOccurrences(3))

	assert.Equal(t, first.EventDetail, second.EventDetail)
	assert.Equal(t, 3, server.CountRows("events"))
}

func TestEventIDOfAnotherUserIsAConflict(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	response := server.NewUser().SendDraft(withID(server.CreateDraft().ID))

	response.RequireError(http.StatusConflict, api.ErrorCodeIDConflict)
}

func TestCopyKeepsTheContent(t *testing.T) {
	t.Parallel()
	organizer := apitest.NewServer(t).NewUser()
	expected := buildFullInput(organizer)
	source := organizer.PublishEvent(func(input *api.EventInput) { *input = expected })

	assert.Equal(t, expected, copyEvent(source).BuildUpdate().EventInput)
}

func copyEvent(source *apitest.Event) *apitest.Event {
	detail := apitest.DecodeBody[api.EventDetail](source.Organizer.Post(source.Path()+"/copy", nil))
	return &apitest.Event{EventDetail: detail, Organizer: source.Organizer}
}

func TestCopyIsASingleDraftWithoutHistory(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	source := server.PublishEvent(apitest.WithWeeklyOccurrences(2)).Update(apitest.WithVenue("Kino Šiška"))
	server.RegisterAttendee(source)
	source.Organizer.FollowEvent(source.ID)

	draft := copyEvent(source)

	assert.Equal(t, api.EventStatusDraft, draft.Status)
	assert.Nil(t, draft.SeriesID)
	assert.Nil(t, draft.LastChange)
	assert.Zero(t, draft.Counts)
	assert.False(t, draft.IsFollowed)
}

func TestRepeatedCopyRequestCreatesOneDraft(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	source := server.PublishEvent()
	input := api.EventCopyInput{ID: new(uuid.NewString())}

	source.Organizer.Post(source.Path()+"/copy", input).RequireSuccess()
	source.Organizer.Post(source.Path()+"/copy", input).RequireSuccess()

	assert.Equal(t, 2, server.CountRows("events"))
}
