package notification_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"korak/server/api"
	"korak/server/test/apitest"
)

func TestTeachersFollowerIsNotifiedOfNewEvent(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	organizer := server.NewUser()
	teacher := organizer.CreateTeacher()
	follower := createProfileFollower(server, teacher.ID)

	organizer.PublishEvent(apitest.WithTeachers(teacher.ID))

	assert.Equal(t, "New · Maja Kovač · Tue 2 Feb, 19:00", follower.RequireNotification(api.NotificationKindNewEvent).Body)
}

func TestSeriesOfFollowedSchoolAndTeacherGivesOneItemAndOnePush(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	organizer := server.NewUser()
	school, teacher := organizer.CreateSchool(), organizer.CreateTeacher()
	follower := createProfileFollower(server, school.ID, teacher.ID)

	event := organizer.PublishEvent(apitest.WithSchool(school.ID), apitest.WithTeachers(teacher.ID), apitest.WithWeeklyOccurrences(52))

	assert.Equal(t, &event.ID, follower.RequireNotification(api.NotificationKindNewEvent).EventID)
	assert.Len(t, follower.ListPushes(), 1)
}

func TestNewSeriesLinksToFirstDateOfFollowedTeacher(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	series, teacher := server.CreateDraft(apitest.WithWeeklyOccurrences(3)).ListOccurrences(), server.NewUser().CreateTeacher()
	series[1].Update(apitest.WithTeachers(teacher.ID))
	follower := createProfileFollower(server, teacher.ID)

	series[0].Publish()

	assert.Equal(t, &series[1].ID, follower.RequireNotification(api.NotificationKindNewEvent).EventID)
}

func TestEventsPublishedTogetherGiveOneNotification(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	earlier := server.PublishEvent()
	later := earlier.Organizer.PublishEvent(apitest.WithSchool(*earlier.SchoolID), withLaterStart)
	follower := createProfileFollower(server, *earlier.SchoolID)

	runInTransaction(server, server.NewNotifier().NotifyEventsPublished, later.ID, earlier.ID)

	assert.Equal(t, "New · Studio Ritem · Tue 2 Feb, 19:00 · and 1 more event", follower.RequireNotification(api.NotificationKindNewEvent).Body)
}

func TestNewEventToggleSuppressesNewEvent(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	draft := server.CreateDraft()
	follower := createProfileFollower(server, *draft.SchoolID)
	follower.Patch("/me", api.UserPatch{NotifyNewEvents: new(false)}).RequireSuccess()

	draft.Publish()

	assert.Empty(t, follower.ListNotifications())
}

func TestSlovenianDateCountUsesPluralForms(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	for count, expected := range map[int]string{2: "2 termina", 3: "3 termini", 10: "10 terminov"} {
		draft := server.CreateDraft(apitest.WithWeeklyOccurrences(count))
		follower := createProfileFollower(server, *draft.SchoolID)
		setSlovenian(follower)

		draft.Publish()

		assert.Equal(t, "Novo · Studio Ritem · "+expected, follower.RequireNotification(api.NotificationKindNewEvent).Body)
	}
}
