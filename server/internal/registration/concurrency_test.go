package registration_test

import (
	"net/http"
	"slices"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"korak/server/api"
	"korak/server/internal/database"
	"korak/server/test/apitest"
)

// sendConcurrently starts one request per client at the same time.
func sendConcurrently(clients []*apitest.Client, sendRequest func(*apitest.Client) *apitest.Response) []*apitest.Response {
	responses := make([]*apitest.Response, len(clients))
	start := make(chan struct{})
	var requests sync.WaitGroup
	for index, client := range clients {
		requests.Go(func() {
			<-start
			responses[index] = sendRequest(client)
		})
	}
	close(start)
	requests.Wait()
	return responses
}

func buildStatuses(confirmedCount, waitlistCount int) statuses {
	return slices.Concat(slices.Repeat(statuses{confirmed}, confirmedCount), slices.Repeat(statuses{waitlisted}, waitlistCount))
}

func TestConcurrentRegistrationsFillCapacityExactly(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	event := server.PublishEvent(apitest.WithCapacity(400))

	responses := sendConcurrently(server.NewUsers(600), func(user *apitest.Client) *apitest.Response {
		response := user.SubmitRegistration(event.ID)
		assert.Equal(t, http.StatusOK, user.Get("/events").Status, "search while other registrations are pending")
		return response
	})

	stored := event.Organizer.ListRegistrations(event.ID)
	require.Equal(t, api.RegistrationCounts{ConfirmedCount: 400, WaitlistCount: 200}, event.FetchAs(event.Organizer).Counts)
	assert.Equal(t, buildStatuses(400, 200), getStatuses(stored))
	for _, response := range responses {
		require.Contains(t, stored, apitest.DecodeBody[api.Registration](response))
	}
}

func TestConcurrentDoubleSubmissionsStoreOneRegistrationEach(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	event := server.PublishEvent(apitest.WithCapacity(10))

	responses := sendConcurrently(slices.Repeat(server.NewUsers(100), 2), func(user *apitest.Client) *apitest.Response {
		return user.SubmitRegistration(event.ID)
	})

	countsByStatus := map[int]int{}
	for _, response := range responses {
		countsByStatus[response.Status]++
	}
	assert.Equal(t, map[int]int{http.StatusCreated: 100, http.StatusConflict: 100}, countsByStatus)
	assert.Equal(t, buildStatuses(10, 90), fetchStatuses(event))
}

func TestSearchAnswersWhileWriterIsHeld(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.PublishEvent()

	require.NoError(t, server.DB.Write(t.Context(), func(*database.Tx) error {
		assert.Len(t, apitest.DecodeBody[api.EventCardList](server.NewGuest().Get("/events")).Items, 1)
		return nil
	}))
}
