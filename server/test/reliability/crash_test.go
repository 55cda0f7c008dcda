package reliability_test

import (
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"korak/server/api"
	"korak/server/test/apitest"
)

// registerUntilKilled registers all users at once, each with its user id as the client-generated
// id. It kills the process after killThreshold responses, and returns every response that arrived.
func registerUntilKilled(process *serverProcess, event *apitest.Event, users []*apitest.Client, killThreshold int) []api.Registration {
	var mutex sync.Mutex
	var acknowledged []api.Registration
	var requests sync.WaitGroup
	for _, user := range users {
		requests.Go(func() {
			var registration api.Registration
			input := apitest.BuildRegistrationInput(apitest.WithRegistrationID(user.User.ID))
			if err := process.postJSON(event.Path()+"/registrations", user.Token, input, &registration); err != nil {
				return
			}
			mutex.Lock()
			defer mutex.Unlock()
			acknowledged = append(acknowledged, registration)
			if len(acknowledged) == killThreshold {
				assert.NoError(process.t, process.Kill())
			}
		})
	}
	requests.Wait()
	require.GreaterOrEqual(process.t, len(acknowledged), killThreshold)
	return acknowledged
}

func TestServerKilledDuringRegistrations(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	event, users := server.PublishEvent(apitest.WithCapacity(400)), server.NewUsers(600)
	databasePath := server.CopyDatabase()

	acknowledged := registerUntilKilled(startServerProcess(t, databasePath), event, users, 420)

	t.Run("every acknowledged registration exists", func(t *testing.T) {
		organizer := apitest.OpenServer(t, databasePath).ResumeSession(event.Organizer)

		assert.Subset(t, organizer.ListRegistrations(event.ID), acknowledged)
	})
	t.Run("the integrity check passes", func(t *testing.T) {
		var result string
		require.NoError(t, apitest.OpenServer(t, databasePath).DB.Get(t.Context(), &result, `PRAGMA integrity_check`))

		assert.Equal(t, "ok", result)
	})
	t.Run("retries fill the capacity exactly", func(t *testing.T) {
		restarted := apitest.OpenServer(t, databasePath)

		for _, user := range users {
			restarted.ResumeSession(user).RegisterForEvent(event.ID, apitest.WithRegistrationID(user.User.ID))
		}

		assert.Equal(t, api.RegistrationCounts{ConfirmedCount: 400, WaitlistCount: 200}, event.FetchAs(restarted.NewGuest()).Counts)
	})
}
