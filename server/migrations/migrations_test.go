package migrations_test

import (
	"crypto/sha256"
	"database/sql"
	"fmt"
	"io/fs"
	"os"
	"path/filepath"
	"testing"

	"github.com/pressly/goose/v3"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"korak/server/api"
	"korak/server/internal/database"
	"korak/server/migrations"
	"korak/server/test/apitest"
)

var checksumsByReleasedFile = map[string]string{
	"0001_initial_schema.sql": "dd9c82bb1ca9bcd76c5ab893ab8c07401767d800d0c48d8ca0ff505f911b6498",
}

func TestReleasedMigrationsAreUnchanged(t *testing.T) {
	t.Parallel()
	for name, expectedChecksum := range checksumsByReleasedFile {
		content, err := fs.ReadFile(migrations.Files, name)
		require.NoError(t, err)

		assert.Equal(t, expectedChecksum, fmt.Sprintf("%x", sha256.Sum256(content)),
			"existing databases never run %s again; add a new migration instead", name)
	}
}

// upgradeFirstRelease starts the current application over a database of release 1.0.0.
func upgradeFirstRelease(t *testing.T) *apitest.Server {
	t.Helper()
	statements, err := os.ReadFile("testdata/release_1.0.0.sql")
	require.NoError(t, err)
	databasePath := filepath.Join(t.TempDir(), database.FileName)
	db, err := sql.Open("sqlite", databasePath+"?_pragma=foreign_keys(1)")
	require.NoError(t, err)
	provider, err := goose.NewProvider(goose.DialectSQLite3, db, migrations.Files)
	require.NoError(t, err)
	_, err = provider.UpTo(t.Context(), 1)
	require.NoError(t, err)
	_, err = db.ExecContext(t.Context(), string(statements))
	require.NoError(t, err)
	require.NoError(t, db.Close())
	return apitest.OpenServer(t, databasePath)
}

func fetchOnlyEvent(client *apitest.Client) api.EventDetail {
	events := apitest.DecodeBody[api.EventCardList](client.Get("/me/events")).Items
	require.Len(client.Server.T, events, 1)
	return client.OpenEvent(events[0].ID).EventDetail
}

func TestUpgradeKeepsEventsSearchable(t *testing.T) {
	t.Parallel()
	guest := upgradeFirstRelease(t).NewGuest()

	assert.Len(t, guest.SearchEventIDs("q=sola&style=salsa&lat=46.05&lng=14.5&radiusKm=5"), 2)
}

func TestUpgradeKeepsTheWaitlist(t *testing.T) {
	t.Parallel()
	server := upgradeFirstRelease(t)
	confirmed, waitlisted := server.SignIn("tilen@example.org"), server.SignIn("ana@example.org")
	require.Equal(t, api.RegistrationStatusWaitlisted, fetchOnlyEvent(waitlisted).Registration.Status)

	confirmed.Delete("/registrations/" + fetchOnlyEvent(confirmed).Registration.ID).RequireSuccess()

	assert.Equal(t, api.RegistrationStatusConfirmed, fetchOnlyEvent(waitlisted).Registration.Status)
}

func TestUpgradeKeepsNotificationsReadable(t *testing.T) {
	t.Parallel()
	dancer := upgradeFirstRelease(t).SignIn("ana@example.org")

	assert.Contains(t, dancer.RequireNotification(api.NotificationKindEventChanged).Body, "Dvorana Tivoli")
}

func TestUpgradeKeepsStatistics(t *testing.T) {
	t.Parallel()
	organizer := upgradeFirstRelease(t).SignIn("nika@example.org")

	total := apitest.DecodeBody[api.Statistics](organizer.Get("/statistics")).Total

	assert.Equal(t, api.StatisticsTotal{ViewCount: 1, FollowCount: 1, RegistrationCount: 1, WaitlistCount: 1, FillRate: new(50)}, total)
}

func TestUpgradeKeepsPendingInvitation(t *testing.T) {
	t.Parallel()
	assert.True(t, upgradeFirstRelease(t).SignIn("eva@example.org").User.IsOrganizer)
}

func TestUpgradeKeepsQueuedMail(t *testing.T) {
	t.Parallel()
	server := upgradeFirstRelease(t)

	server.RunJobs()

	assert.Len(t, server.Mailer.ListMessages("eva@example.org"), 1)
}

func TestUpgradeKeepsAccountData(t *testing.T) {
	t.Parallel()
	dancer := upgradeFirstRelease(t).SignIn("ana@example.org")

	export := apitest.DecodeBody[map[string]any](dancer.Get("/me/data.json"))

	for _, section := range []string{"followedEvents", "followedProfiles", "blockedProfiles", "reports", "calendarSubscriptions"} {
		assert.Len(t, export[section], 1, section)
	}
}
