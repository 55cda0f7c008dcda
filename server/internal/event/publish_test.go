package event_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"korak/server/api"
	"korak/server/internal/database"
	"korak/server/test/apitest"
)

func TestPublishingListsEveryDraftOfTheSeries(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	drafts := server.CreateDraft(apitest.WithWeeklyOccurrences(10)).ListOccurrences()
	require.Empty(t, searchEvents(server, ""))

	drafts[4].Publish()

	assert.Len(t, searchEvents(server, ""), 10)
}

func TestRepeatedPublishChangesNothing(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	event := server.PublishEvent()
	expected := event.EventDetail
	follower := server.NewUser()
	follower.FollowProfile(*event.SchoolID)

	event.Publish()

	assert.Equal(t, expected, event.EventDetail)
	assert.Empty(t, follower.ListNotifications())
}

func TestPublishingAPastEventNotifiesNobody(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	draft := server.CreateDraft(apitest.WithTimes("2027-01-05T19:00", "2027-01-05T20:00"))
	follower := server.NewUser()
	follower.FollowProfile(*draft.SchoolID)

	draft.Publish()

	assert.Empty(t, follower.ListNotifications())
}

func TestCancelledEventCannotBePublished(t *testing.T) {
	t.Parallel()
	event := apitest.NewServer(t).PublishEvent().Cancel()

	event.Organizer.Post(event.Path()+"/publish", nil).RequireError(http.StatusConflict, api.ErrorCodeInvalidStatus)
}

func TestPublishActionsAreLimitedTo500ADay(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	organizer := server.PublishEvent().Organizer
	server.ExecSQL(`
		INSERT INTO rate_limit_entries SELECT rate_limit_entries.* FROM rate_limit_entries, json_each(?) WHERE subject = ?`,
		database.BindList(make([]int, 498)), organizer.User.ID)
	organizer.PublishEvent()

	response := organizer.Post(organizer.CreateDraft().Path()+"/publish", nil)

	response.RequireError(http.StatusTooManyRequests, api.ErrorCodeRateLimited)
}

func TestPublicationOfSeveralDraftsNotifiesAFollowerOnce(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	series := server.CreateDraft(apitest.WithWeeklyOccurrences(3))
	single := series.Organizer.CreateDraft(apitest.WithSchool(*series.SchoolID))
	follower := server.NewUser()
	follower.FollowProfile(*series.SchoolID)

	response := series.Organizer.Post("/publications", api.PublicationInput{EventIds: []string{series.ID, single.ID}})

	assert.Equal(t, 4, apitest.DecodeBody[api.PublicationResult](response).EventCount)
	assert.Len(t, follower.ListNotifications(), 1)
}

func TestPublicationWithAnotherUsersDraftPublishesNothing(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	own, foreign := server.CreateDraft(), server.CreateDraft()

	response := own.Organizer.Post("/publications", api.PublicationInput{EventIds: []string{own.ID, foreign.ID}})

	response.RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
	assert.Empty(t, searchEvents(server, ""))
}
