package moderation_test

import (
	"context"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"korak/server/api"
	"korak/server/internal/database"
	"korak/server/internal/moderation"
	"korak/server/test/apitest"
)

type decision func(ctx context.Context, db *database.DB, id string) (int, error)

func applyDecision(server *apitest.Server, decide decision, id string) {
	server.T.Helper()
	server.Clock.AdvanceTime(time.Second)
	_, err := decide(server.T.Context(), server.DB, id)
	require.NoError(server.T, err)
}

func publishSchoolEvent(t *testing.T, options ...apitest.EventOption) (*apitest.Server, api.Profile, *apitest.Event) {
	t.Helper()
	server := apitest.NewServer(t)
	admin := server.NewUser()
	school := admin.CreateSchool()
	return server, school, admin.PublishEvent(append(options, apitest.WithSchool(school.ID))...)
}

func TestHiddenEventIsNotFoundByItsLink(t *testing.T) {
	t.Parallel()
	server, _, event := publishSchoolEvent(t)

	applyDecision(server, moderation.HideEvent, event.ID)

	server.NewGuest().Get(event.Path()).RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestHideEventHidesExactlyItsSeries(t *testing.T) {
	t.Parallel()
	server, _, event := publishSchoolEvent(t, apitest.WithWeeklyOccurrences(3))
	otherEvent := server.PublishEvent()

	applyDecision(server, moderation.HideEvent, event.ListOccurrences()[1].ID)

	assert.Equal(t, []string{otherEvent.ID}, server.NewGuest().SearchEventIDs(""))
}

func TestHiddenEventStaysHiddenAfterEdit(t *testing.T) {
	t.Parallel()
	server, _, event := publishSchoolEvent(t)
	applyDecision(server, moderation.HideEvent, event.ID)

	event.Update(apitest.WithTitle("Another title"))
	server.RunJobs()

	assert.Empty(t, server.NewGuest().SearchEventIDs(""))
}

func TestUnhiddenEventReturnsToTextSearch(t *testing.T) {
	t.Parallel()
	server, _, event := publishSchoolEvent(t, apitest.WithTitle("Milonga"))
	applyDecision(server, moderation.HideEvent, event.ID)

	applyDecision(server, moderation.UnhideEvent, event.ID)

	assert.Equal(t, []string{event.ID}, server.NewGuest().SearchEventIDs("q=milonga"))
}

func TestHideProfileHidesHostedButNotTaughtEvents(t *testing.T) {
	t.Parallel()
	server, _, taughtEvent := publishSchoolEvent(t)
	owner := server.NewUser()
	teacher := owner.CreateTeacher()
	owner.PublishEvent(apitest.WithTeachers(teacher.ID))
	taughtEvent.Update(apitest.WithTeachers(teacher.ID))

	applyDecision(server, moderation.HideProfile, teacher.ID)

	assert.Equal(t, []string{taughtEvent.ID}, server.NewGuest().SearchEventIDs(""))
}

func TestHiddenProfileCannotPublish(t *testing.T) {
	t.Parallel()
	server, school, event := publishSchoolEvent(t)
	draft := event.Organizer.CreateDraft(apitest.WithSchool(school.ID))

	applyDecision(server, moderation.HideProfile, school.ID)

	event.Organizer.Post(draft.Path()+"/publish", nil).RequireError(http.StatusForbidden, api.ErrorCodeForbidden)
}

func TestUnhideProfileKeepsSeparatelyHiddenEventHidden(t *testing.T) {
	t.Parallel()
	server, school, event := publishSchoolEvent(t)
	applyDecision(server, moderation.HideEvent, event.Organizer.PublishEvent(apitest.WithSchool(school.ID)).ID)
	applyDecision(server, moderation.HideProfile, school.ID)

	applyDecision(server, moderation.UnhideProfile, school.ID)

	assert.Equal(t, []string{event.ID}, server.NewGuest().SearchEventIDs(""))
}

func TestOneUnhideRevertsRepeatedHideProfile(t *testing.T) {
	t.Parallel()
	server, school, event := publishSchoolEvent(t)

	for _, decide := range []decision{moderation.HideProfile, moderation.HideProfile, moderation.UnhideProfile} {
		applyDecision(server, decide, school.ID)
	}

	assert.Equal(t, http.StatusOK, server.NewGuest().Get(event.Path()).Status)
}

func TestEventOfHiddenHostCannotBeUnhidden(t *testing.T) {
	t.Parallel()
	server, school, event := publishSchoolEvent(t)
	applyDecision(server, moderation.HideProfile, school.ID)

	_, err := moderation.UnhideEvent(t.Context(), server.DB, event.ID)

	assert.ErrorContains(t, err, "unhide that profile first")
}

func TestDecisionNamesUnknownID(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	for _, decide := range []decision{
		moderation.HideEvent, moderation.UnhideEvent, moderation.HideProfile, moderation.UnhideProfile, moderation.ResolveReports,
	} {
		_, err := decide(t.Context(), server.DB, "mistyped")

		assert.ErrorContains(t, err, `"mistyped"`)
	}
}

func TestHiddenEventSendsNoMessage(t *testing.T) {
	t.Parallel()
	server, _, event := publishSchoolEvent(t)
	applyDecision(server, moderation.HideEvent, event.ID)

	response := event.Organizer.Post(event.Path()+"/messages", api.MessageInput{Body: "Buy our shoes"})

	response.RequireError(http.StatusForbidden, api.ErrorCodeForbidden)
}

func TestEditKeepsHiddenTeacherListed(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	teacher := server.NewUser().CreateTeacher()
	event := server.PublishEvent(apitest.WithTeachers(teacher.ID))
	applyDecision(server, moderation.HideProfile, teacher.ID)

	event.Organizer.OpenEvent(event.ID).Update(apitest.WithTitle("Late class"))
	applyDecision(server, moderation.UnhideProfile, teacher.ID)

	assert.Equal(t, []string{teacher.ID}, event.FetchAs(event.Organizer).TeacherIds)
}
