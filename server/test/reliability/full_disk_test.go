//go:build linux || darwin

package reliability_test

import (
	"errors"
	"net/http"
	"os"
	"syscall"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"korak/server/api"
	"korak/server/test/apitest"
)

// runWithFullDisk lets the write-ahead log grow by only a part of one page, so that each commit
// fails midway. The limit applies to the whole process, so these tests are not parallel.
func runWithFullDisk(server *apitest.Server, action func()) {
	const freeBytes = 1000
	t := server.T
	t.Helper()
	server.App.WaitForDeliveries()
	writeAheadLog, err := os.Stat(server.DatabasePath + "-wal")
	require.NoError(t, err)
	var original syscall.Rlimit
	require.NoError(t, syscall.Getrlimit(syscall.RLIMIT_FSIZE, &original))
	lowered := syscall.Rlimit{Cur: uint64(writeAheadLog.Size() + freeBytes), Max: original.Max}
	require.NoError(t, syscall.Setrlimit(syscall.RLIMIT_FSIZE, &lowered))
	defer func() { assert.NoError(t, syscall.Setrlimit(syscall.RLIMIT_FSIZE, &original)) }()

	action()
	server.App.WaitForDeliveries()
}

func TestWriteOnFullDiskNamesTheDatabase(t *testing.T) {
	server := apitest.NewServer(t)
	event, dancer := server.PublishEvent(), server.NewUser()

	runWithFullDisk(server, func() {
		body := dancer.SubmitRegistration(event.ID).RequireError(http.StatusServiceUnavailable, api.ErrorCodeServiceUnavailable)

		assert.Contains(t, body.Message, "database")
	})
}

func TestCancellationOnFullDiskChangesNothing(t *testing.T) {
	server := apitest.NewServer(t)
	event := server.PublishEvent()
	attendee := server.RegisterAttendee(event)
	attendee.EnablePush()

	runWithFullDisk(server, func() { event.Organizer.Post(event.Path()+"/cancel", nil) })

	assert.Equal(t, api.EventStatusPublished, event.FetchAs(attendee.Client).Status)
	assert.Equal(t, api.RegistrationStatusConfirmed, attendee.FetchStatus())
	assert.Empty(t, attendee.ListNotifications())
	assert.Empty(t, attendee.ListPushes())
}

func TestReadsWorkOnFullDisk(t *testing.T) {
	server := apitest.NewServer(t)
	event := server.PublishEvent()

	runWithFullDisk(server, func() {
		event.Organizer.SubmitRegistration(event.ID).RequireError(http.StatusServiceUnavailable, api.ErrorCodeServiceUnavailable)

		for _, path := range []string{"/events?q=class", event.Path(), event.Path() + "/registrations", "/me/events", "/notifications"} {
			assert.Equal(t, http.StatusOK, event.Organizer.Get(path).Status, path)
		}
	})
}

func TestWritesRecoverAfterFullDisk(t *testing.T) {
	server := apitest.NewServer(t)
	event, dancer := server.PublishEvent(apitest.WithCapacity(1)), server.NewUser()

	runWithFullDisk(server, func() { dancer.SubmitRegistration(event.ID) })

	assert.Equal(t, api.RegistrationStatusConfirmed, dancer.RegisterForEvent(event.ID).FetchStatus())
}

func TestQueuedMailIsSentOnceDespiteFullDisk(t *testing.T) {
	server := apitest.NewServer(t)
	team := server.CreateTeam()
	server.Mailer.SetFailure(errors.New("connection refused"))
	team.SendInvitation("eva@example.org", api.MemberRoleTeacher).RequireSuccess()
	server.App.WaitForDeliveries()
	server.Mailer.SetFailure(nil)
	server.Clock.AdvanceTime(time.Minute)

	runWithFullDisk(server, server.RunJobs)
	server.RunJobs()

	assert.Len(t, server.Mailer.ListMessages("eva@example.org"), 1)
}
