package event_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"korak/server/api"
	"korak/server/test/apitest"
)

func TestCancelledEventLeavesSearch(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	server.PublishEvent().Cancel()

	assert.Empty(t, searchEvents(server, ""))
}

func TestCancellingFollowingLeavesEarlierOccurrences(t *testing.T) {
	t.Parallel()
	second := apitest.NewServer(t).PublishEvent(apitest.WithWeeklyOccurrences(3)).ListOccurrences()[1]

	second.Organizer.Post(second.Path()+"/cancel?scope=following", nil).RequireSuccess()

	assert.Equal(t, []api.EventStatus{"published", "cancelled", "cancelled"}, mapOccurrences(second, getStatus))
}

func TestRepeatedCancellationChangesNothing(t *testing.T) {
	t.Parallel()
	event := apitest.NewServer(t).PublishEvent().Cancel()
	expected := event.EventDetail

	assert.Equal(t, expected, event.Cancel().EventDetail)
}

func TestDraftCannotBeCancelled(t *testing.T) {
	t.Parallel()
	draft := apitest.NewServer(t).CreateDraft()

	draft.Organizer.Post(draft.Path()+"/cancel", nil).RequireError(http.StatusConflict, api.ErrorCodeInvalidStatus)
}

func TestEndedEventCannotBeCancelled(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	event := server.PublishEvent()
	server.Clock.SetTime(event.EndAt)

	event.Organizer.Post(event.Path()+"/cancel", nil).RequireError(http.StatusConflict, api.ErrorCodeEventEnded)
}
