package event_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"korak/server/api"
	"korak/server/test/apitest"
)

func TestDeletedDraftIsNotFound(t *testing.T) {
	t.Parallel()
	draft := apitest.NewServer(t).CreateDraft()

	draft.Organizer.Delete(draft.Path()).RequireSuccess()

	draft.Organizer.Get(draft.Path()).RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestDeletedOccurrenceBecomesASkippedDate(t *testing.T) {
	t.Parallel()
	draft := apitest.NewServer(t).CreateDraft(apitest.WithWeeklyOccurrences(3))

	draft.Organizer.Delete(draft.ListOccurrences()[1].Path()).RequireSuccess()

	assert.Equal(t, []string{"Feb 2", "Feb 16"}, mapOccurrences(draft, formatDate))
	assert.Equal(t, &[]string{"2027-02-09"}, draft.FetchAs(draft.Organizer).Recurrence.SkippedDates)
}

func TestDeletingEveryDraftDeletesTheSeries(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	draft := server.CreateDraft(apitest.WithWeeklyOccurrences(3))

	draft.Organizer.Delete(draft.Path() + "?scope=following").RequireSuccess()

	assert.Zero(t, server.CountRows("series"))
}

func TestPublishedEventCannotBeDeleted(t *testing.T) {
	t.Parallel()
	event := apitest.NewServer(t).PublishEvent()

	event.Organizer.Delete(event.Path()).RequireError(http.StatusConflict, api.ErrorCodeInvalidStatus)
}
