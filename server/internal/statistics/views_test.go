package statistics_test

import (
	"net/http"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"korak/server/api"
	"korak/server/test/apitest"
)

func TestEachOpeningByDancerCounts(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	event, dancer := server.PublishEvent(), server.NewUser()

	dancer.Post(event.Path()+"/views", nil).RequireSuccess()
	dancer.Post(event.Path()+"/views", nil).RequireSuccess()

	assert.Equal(t, 2, fetchStatistics(event.Organizer, "").Total.ViewCount)
}

func TestViewsByEditorsDoNotCount(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	teacher := server.NewUser()
	event := server.PublishEvent(apitest.WithTeachers(teacher.CreateTeacher().ID))

	event.Organizer.Post(event.Path()+"/views", nil).RequireSuccess()
	teacher.Post(event.Path()+"/views", nil).RequireSuccess()

	assert.Zero(t, fetchStatistics(event.Organizer, "").Total.ViewCount)
}

func TestFetchingEventIsNotView(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	event := server.PublishEvent()

	event.FetchAs(server.NewGuest())

	assert.Zero(t, fetchStatistics(event.Organizer, "").Total.ViewCount)
}

func TestViewOfDraftIsNotFound(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	server.NewGuest().Post(server.CreateDraft().Path()+"/views", nil).RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestScheduledJobStoresViews(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	recordGuestViews(server.PublishEvent(), 1)
	require.Zero(t, server.CountRows("event_views"))

	server.RunJobs()

	assert.Equal(t, 1, server.CountRows("event_views"))
}

func TestShutdownStoresViews(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	recordGuestViews(server.PublishEvent(), 1)

	require.NoError(t, server.App.Close())

	assert.Equal(t, 1, server.CountRows("event_views"))
}

func TestFailedFlushLosesNoViews(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	event := server.PublishEvent()
	recordGuestViews(event, 3)
	server.ExecSQL(`CREATE TRIGGER reject_views BEFORE INSERT ON event_views BEGIN SELECT raise(ABORT, 'disk is full'); END`)
	require.ErrorContains(t, server.App.RunJobs(t.Context()), "disk is full")

	server.ExecSQL(`DROP TRIGGER reject_views`)
	recordGuestViews(event, 1)

	assert.Equal(t, 4, fetchStatistics(event.Organizer, "").Total.ViewCount)
}

func TestViewOfDeletedEventDoesNotBlockFlush(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	deleted, kept := server.PublishEvent(), server.PublishEvent()
	recordGuestViews(deleted, 1)
	recordGuestViews(kept, 1)

	server.ExecSQL(`DELETE FROM events WHERE id = ?`, deleted.ID)

	assert.Equal(t, 1, fetchStatistics(kept.Organizer, "").Total.ViewCount)
}

func TestViewsDuringFlushesAreCountedOnce(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	event := server.PublishEvent()

	var requests sync.WaitGroup
	for range 100 {
		requests.Go(func() { server.NewGuest().Post(event.Path()+"/views", nil) })
		requests.Go(func() { event.Organizer.Get("/statistics") })
	}
	requests.Wait()

	assert.Equal(t, 100, fetchStatistics(event.Organizer, "").Total.ViewCount)
}
