package account_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"korak/server/api"
	"korak/server/test/apitest"
)

func fetchExport(client *apitest.Client) map[string]any {
	client.Server.T.Helper()
	return apitest.DecodeBody[map[string]any](client.Get("/me/data.json"))
}

func TestExportHasEveryKindOfStoredData(t *testing.T) {
	t.Parallel()
	export := fetchExport(createUserWithData(apitest.NewServer(t)))

	for _, section := range []string{
		"account", "sessions", "rateLimitEntries", "calendarSubscriptions", "registrations", "followedEvents",
		"followedProfiles", "blockedProfiles", "reports", "notifications", "sentNotifications", "memberships",
		"sentInvitations", "createdProfiles", "createdEvents", "photos",
	} {
		assert.NotEmpty(t, export[section], section)
	}
}

func TestExportDescribesARegistration(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	event := server.PublishEvent()

	export := fetchExport(server.RegisterAttendee(event).Client)

	const now = "2027-01-11T09:00:00Z"
	assert.Equal(t, []any{map[string]any{
		"eventId": event.ID, "eventTitle": event.Title, "status": "confirmed", "attendeeName": "Ana Novak",
		"danceRole": "none", "createdAt": now, "consentedAt": now, "confirmedAt": now,
	}}, export["registrations"])
}

func TestExportHasEverySubmittedFieldOfAnEvent(t *testing.T) {
	t.Parallel()
	organizer := apitest.NewServer(t).NewUser()
	organizer.CreateDraft(
		apitest.WithSchool(organizer.CreateSchool().ID), apitest.WithCover(organizer.UploadPhoto()),
		apitest.WithCapacity(20), apitest.WithRoleBalance(2), apitest.WithWeeklyOccurrences(2),
		func(input *api.EventInput) {
			input.WebsiteURL, input.RegOpensAt, input.RegClosesAt = new("example.org"), new("2027-02-01T10:00"), new("2027-02-02T17:00")
		})

	exported := fetchExport(organizer)["createdEvents"].([]any)[0]

	for field := range api.GetDocument().Components.Schemas["EventInput"].Value.Properties {
		assert.Contains(t, exported, field)
	}
}

func TestExportHasNothingAboutOtherUsers(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	team := server.CreateTeam()
	other := team.AddMember(api.MemberRoleTeacher).RegisterForEvent(team.Admin.PublishEvent(apitest.WithSchool(team.ID)).ID)

	export := string(team.Admin.Get("/me/data.json").RequireSuccess().Body)

	for _, value := range []string{other.User.ID, other.User.Email, other.Registration.AttendeeName} {
		assert.NotContains(t, export, value)
	}
}

func TestExportOmitsTheCalendarToken(t *testing.T) {
	t.Parallel()
	response := createUserWithData(apitest.NewServer(t)).Get("/me/data.json").RequireSuccess()

	assert.NotContains(t, string(response.Body), "calendar-token")
}
