package event_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"korak/server/internal/event"
	"korak/server/test/apitest"
)

func refreshListingsAt(server *apitest.Server, now time.Time) (listedCount int) {
	server.Clock.SetTime(now)
	require.NoError(server.T, event.RefreshListings(server.T.Context(), server.DB))
	require.NoError(server.T, server.DB.Get(server.T.Context(), &listedCount, `SELECT count(*) FROM events WHERE is_listed`))
	return listedCount
}

func TestRefreshUnlistsOnlyEndedEvents(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	first := server.PublishEvent(apitest.WithWeeklyOccurrences(3))

	assert.Equal(t, 3, refreshListingsAt(server, first.EndAt.Add(-time.Second)))
	assert.Equal(t, 2, refreshListingsAt(server, first.EndAt))
}

func TestRefreshRelistsAfterTheClockMovesBack(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	require.Zero(t, refreshListingsAt(server, server.PublishEvent().EndAt))

	assert.Equal(t, 1, refreshListingsAt(server, apitest.StartTime))
}
