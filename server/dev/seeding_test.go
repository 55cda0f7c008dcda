package main

import (
	"io"
	"path/filepath"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"korak/server/api"
	"korak/server/test/apitest"
)

func openTestServer(t *testing.T, directory string) *devServer {
	t.Helper()
	server, err := openServer(t.Context(), directory, io.Discard)
	require.NoError(t, err)
	t.Cleanup(func() { assert.NoError(t, server.Close()) })
	return server
}

func signIn(t *testing.T, server *devServer, email string) *apitest.Client {
	t.Helper()
	session, err := server.signInWithoutCode(t.Context(), email, "Test Dancer")
	require.NoError(t, err)
	return &apitest.Client{Server: &apitest.Server{T: t, App: server.app, DB: server.db}, Token: session.Token, User: session.User}
}

func seedAndSignInAna(t *testing.T, directory string, now time.Time) *apitest.Client {
	t.Helper()
	require.NoError(t, seedIfEmpty(t.Context(), directory, now))
	server := openTestServer(t, directory)
	server.clock.setTime(now)
	return signIn(t, server, "ana@example.org")
}

func createDatabaseWithOneAccount(t *testing.T, directory string) {
	t.Helper()
	server, err := openServer(t.Context(), directory, io.Discard)
	require.NoError(t, err)
	signIn(t, server, "ana@example.org")
	require.NoError(t, server.Close())
}

func TestSeedKeepsDatabaseThatHasAccounts(t *testing.T) {
	t.Parallel()
	directory := t.TempDir()
	createDatabaseWithOneAccount(t, directory)

	ana := seedAndSignInAna(t, directory, apitest.StartTime)

	assert.Equal(t, 1, ana.Server.CountRows("users"))
}

func TestSeedDiscardsDataOfInterruptedRun(t *testing.T) {
	t.Parallel()
	directory := t.TempDir()
	createDatabaseWithOneAccount(t, filepath.Join(directory, "staging"))

	ana := seedAndSignInAna(t, directory, apitest.StartTime)

	assert.Equal(t, "Ana Kovač", ana.User.DisplayName)
}

func TestSampleData(t *testing.T) {
	t.Parallel()
	for name, timestamp := range map[string]string{
		"early Monday":                   "2027-01-11T00:05:00+01:00",
		"late Sunday":                    "2027-03-28T23:50:00+02:00",
		"noon before the clocks go back": "2027-10-30T12:00:00+02:00",
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			now, err := time.Parse(time.RFC3339, timestamp)
			require.NoError(t, err)
			runSampleDataTests(t, seedAndSignInAna(t, t.TempDir(), now), now.Format(time.DateOnly))
		})
	}
}

func runSampleDataTests(t *testing.T, ana *apitest.Client, today string) {
	searchEvents := func(query string) []api.EventCard {
		return apitest.DecodeBody[api.EventCardList](ana.Get("/events?" + query)).Items
	}
	fetchEvent := func(t *testing.T, searchText string) api.EventDetail {
		matches := searchEvents("q=" + searchText)
		require.Len(t, matches, 1)
		return apitest.DecodeBody[api.EventDetail](ana.Get("/events/" + matches[0].ID))
	}

	t.Run("Ljubljana has an event today", func(t *testing.T) {
		assert.NotEmpty(t, searchEvents("q=ljubljana&startDate="+today+"&endDate="+today))
	})
	t.Run("the clinic has balanced roles", func(t *testing.T) {
		assert.Equal(t, api.RegistrationCounts{ConfirmedCount: 21, LeaderCount: 10, FollowerCount: 11}, fetchEvent(t, "clinic").Counts)
	})
	t.Run("the clinic has a last-minute change", func(t *testing.T) {
		change := fetchEvent(t, "clinic").LastChange
		require.NotNil(t, change)
		assert.True(t, change.IsLastMinute)
	})
	t.Run("a festival opens registration later", func(t *testing.T) {
		assert.Equal(t, api.RegistrationStateNotYetOpen, fetchEvent(t, "zmajev").RegistrationState)
	})
	t.Run("Ana is second on a waitlist", func(t *testing.T) {
		registration := fetchEvent(t, "intensive").Registration
		require.NotNil(t, registration)
		assert.Equal(t, new(2), registration.WaitlistPosition)
	})
	t.Run("Ana follows profiles", func(t *testing.T) {
		assert.Len(t, apitest.DecodeBody[api.ProfileCardList](ana.Get("/me/follows")).Items, 4)
	})
	t.Run("Studio Ritem has a team", func(t *testing.T) {
		assert.Len(t, apitest.DecodeBody[api.Profile](ana.Get("/schools/"+*fetchEvent(t, "clinic").SchoolID)).Team, 4)
	})
	t.Run("events have views", func(t *testing.T) {
		assert.Positive(t, ana.Server.CountRows("event_views"))
	})
	t.Run("Ana has an inbox", func(t *testing.T) {
		var kinds []api.NotificationKind
		for _, notification := range ana.ListNotifications() {
			kinds = append(kinds, notification.Kind)
		}
		assert.Equal(t, []api.NotificationKind{"promoted", "event_changed", "organizer_message", "event_cancelled"}, kinds)
	})
}

func BenchmarkSeed(b *testing.B) {
	for b.Loop() {
		require.NoError(b, seedIfEmpty(b.Context(), b.TempDir(), apitest.StartTime))
	}
}
