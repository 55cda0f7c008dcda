package reliability_test

import (
	"os"
	"path"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"korak/server/api"
	"korak/server/internal/app"
	"korak/server/internal/auth"
	"korak/server/internal/storage"
	"korak/server/test/apitest"
)

// fixture is a database in which one user is authorized for every operation.
type fixture struct {
	user     *apitest.Client
	database []byte
	storage  storage.Store
	// valuesByName holds a valid value of each parameter and JSON field.
	valuesByName map[string]any
	// idsByCollection holds the path parameter id, by the first segment of the path.
	idsByCollection map[string]string
	// overridesByOperation replaces values for one operation; nil omits the value.
	overridesByOperation map[string]map[string]any
}

func newFixture(t *testing.T) *fixture {
	t.Helper()
	f := &fixture{storage: storage.Directory{Path: t.TempDir()}}
	server := apitest.NewServer(t, f.shareStorage)
	team := server.CreateTeam()
	f.user = team.Admin.Client
	teacher, member, photoURL := f.user.CreateTeacher(), team.AddMember(api.MemberRoleAdmin), f.user.UploadPhoto()
	event := f.user.PublishEvent(apitest.WithSchool(team.ID), apitest.WithTeachers(teacher.ID), apitest.WithWeeklyOccurrences(2))
	draft := f.user.CreateDraft(apitest.WithSchool(team.ID), apitest.WithCover(photoURL))
	member.FollowProfile(team.ID)
	server.CreateTeam().SendInvitation(f.user.User.Email, api.MemberRoleTeacher).RequireSuccess()
	subscription := apitest.DecodeBody[api.CalendarSubscription](f.user.Put("/me/calendar-subscription", nil))

	f.idsByCollection = map[string]string{
		"events": event.ID, "schools": team.ID, "teachers": teacher.ID, "me": teacher.ID, "photos": path.Base(photoURL),
		"registrations":          server.RegisterAttendee(event).Registration.ID,
		"notifications":          f.user.RequireNotification(api.NotificationKindSchoolInvite).ID,
		"calendar-subscriptions": path.Base(path.Dir(*subscription.URL)),
	}
	f.valuesByName = map[string]any{
		"email": "eva@example.org", "code": server.RequestCode("eva@example.org"), "token": signUnsubscribeToken(f.user),
		"schoolId": team.ID, "teacherId": teacher.ID, "teacherIds": []string{teacher.ID}, "memberId": member.Membership.ID,
		"profileId": teacher.ID, "targetType": "event", "targetId": event.ID, "eventIds": []string{draft.ID},
		"version": event.Version, "recurrence": map[string]any{"rule": "weekly", "until": "2027-02-09"},
		"title": "Evening class", "name": "Studio Ritem", "type": "class", "level": "all", "role": "teacher",
		"style": "salsa", "styles": []string{"salsa"}, "venue": "Dvorana Tivoli", "city": "Ljubljana", "lat": 46.05, "lng": 14.5,
		"startAt": "2027-02-02T19:30", "endAt": "2027-02-02T21:00", "timeZone": "Europe/Ljubljana", "period": "upcoming",
		"attendeeName": "Ana Novak", "hasConsent": true, "body": "Bring shoes", "reason": "spam",
		"text": "46.05, 14.5", "path": "/statistics.csv",
	}
	f.overridesByOperation = map[string]map[string]any{
		"deleteEvent":    {"id": draft.ID},
		"importCalendar": {"teacherId": nil},
	}

	var err error
	f.database, err = os.ReadFile(server.CopyDatabase())
	require.NoError(t, err)
	return f
}

func (f *fixture) shareStorage(_ *app.Config, dependencies *app.Dependencies) {
	dependencies.Storage = f.storage
}

// startServer returns the user on a new copy of the database.
func (f *fixture) startServer(t *testing.T) *apitest.Client {
	t.Helper()
	return apitest.NewServerFromDatabase(t, f.database, f.shareStorage).ResumeSession(f.user)
}

func signUnsubscribeToken(client *apitest.Client) string {
	signer, err := auth.NewSigner(apitest.SigningKey, client.Server.Clock)
	require.NoError(client.Server.T, err)
	token, err := signer.SignToken(auth.PurposeUnsubscribe, client.User.ID, apitest.StartTime.Add(time.Hour))
	require.NoError(client.Server.T, err)
	return token
}
