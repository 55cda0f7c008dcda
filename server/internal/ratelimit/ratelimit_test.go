package ratelimit_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"korak/server/internal/apperror"
	"korak/server/internal/database"
	"korak/server/internal/ratelimit"
	"korak/server/test/apitest"
)

var limit = ratelimit.Limit{Action: "messages per event", MaxCount: 2, Window: ratelimit.Day}

func recordAction(server *apitest.Server, subject string) error {
	ctx := server.T.Context()
	return server.DB.Write(ctx, func(tx *database.Tx) error { return limit.RecordAction(ctx, tx, subject) })
}

// newServerAtLimit records one action at apitest.StartTime and one an hour later.
func newServerAtLimit(t *testing.T) *apitest.Server {
	t.Helper()
	server := apitest.NewServer(t)
	require.NoError(t, recordAction(server, "event-1"))
	server.Clock.AdvanceTime(time.Hour)
	require.NoError(t, recordAction(server, "event-1"))
	return server
}

func TestActionPastLimitIsRefusedWithLimit(t *testing.T) {
	t.Parallel()
	var appError *apperror.Error
	require.ErrorAs(t, recordAction(newServerAtLimit(t), "event-1"), &appError)

	assert.Equal(t, http.StatusTooManyRequests, appError.Status)
	assert.Equal(t, new(2), appError.Body.Details.Limit)
}

func TestSubjectsAreCountedSeparately(t *testing.T) {
	t.Parallel()
	assert.NoError(t, recordAction(newServerAtLimit(t), "event-2"))
}

func TestWindowReleasesOneActionAtATime(t *testing.T) {
	t.Parallel()
	server := newServerAtLimit(t)

	server.Clock.SetTime(apitest.StartTime.Add(limit.Window))

	assert.NoError(t, recordAction(server, "event-1"))
	assert.Error(t, recordAction(server, "event-1"))
}

func TestActionsDoNotCountAfterClockMovesBackByTheWindow(t *testing.T) {
	t.Parallel()
	server := newServerAtLimit(t)

	server.Clock.SetTime(apitest.StartTime.Add(-limit.Window))

	assert.NoError(t, recordAction(server, "event-1"))
}

func TestRevertActionReleasesOneAction(t *testing.T) {
	t.Parallel()
	server := newServerAtLimit(t)

	require.NoError(t, server.DB.Write(t.Context(), func(tx *database.Tx) error {
		return limit.RevertAction(t.Context(), tx, "event-1")
	}))

	assert.NoError(t, recordAction(server, "event-1"))
	assert.Error(t, recordAction(server, "event-1"))
}

func TestJobDeletesOnlyExpiredEntries(t *testing.T) {
	t.Parallel()
	server := newServerAtLimit(t)
	server.Clock.SetTime(apitest.StartTime.Add(ratelimit.Day))

	server.RunJobs()

	assert.Equal(t, 1, server.CountRows("rate_limit_entries"))
}
