package moderation_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"korak/server/api"
	"korak/server/test/apitest"
)

func blockProfile(client *apitest.Client, profileID string) {
	client.Server.T.Helper()
	client.Post("/me/blocks", api.BlockInput{ProfileID: profileID}).RequireSuccess()
}

func TestBlockHidesEventsOnlyFromBlockingUser(t *testing.T) {
	t.Parallel()
	server, school, event := publishSchoolEvent(t)
	dancer := server.NewUser()

	blockProfile(dancer, school.ID)

	assert.Empty(t, dancer.SearchEventIDs(""))
	assert.Equal(t, []string{event.ID}, server.NewUser().SearchEventIDs(""))
}

func TestBlockSuppressesNewEventNotification(t *testing.T) {
	t.Parallel()
	server, school, event := publishSchoolEvent(t)
	follower := server.NewUser()
	follower.FollowProfile(school.ID)
	blockProfile(follower, school.ID)

	event.Organizer.PublishEvent(apitest.WithSchool(school.ID))

	assert.Empty(t, follower.ListNotifications())
}

func TestBlockKeepsNotificationsOfRegisteredEvent(t *testing.T) {
	t.Parallel()
	server, school, event := publishSchoolEvent(t)
	attendee := server.RegisterAttendee(event)
	blockProfile(attendee.Client, school.ID)

	event.Cancel()

	assert.Len(t, attendee.ListNotifications(api.NotificationKindEventCancelled), 1)
}

func TestBlockKeepsCancelledEventInMyEventsOfAttendee(t *testing.T) {
	t.Parallel()
	server, school, event := publishSchoolEvent(t)
	attendee := server.RegisterAttendee(event)
	blockProfile(attendee.Client, school.ID)

	event.Cancel()

	assert.Len(t, apitest.DecodeBody[api.EventCardList](attendee.Get("/me/events")).Items, 1)
}

func TestFollowOfBlockedTeacherAnnouncesNoEventOfAnotherHost(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	teacher, follower := server.NewUser().CreateTeacher(), server.NewUser()
	follower.FollowProfile(teacher.ID)
	blockProfile(follower, teacher.ID)

	server.PublishEvent(apitest.WithTeachers(teacher.ID))

	assert.Empty(t, follower.ListNotifications())
}

func TestBlockHidesEarlierMessage(t *testing.T) {
	t.Parallel()
	server, school, event := publishSchoolEvent(t)
	follower := server.NewUser()
	follower.FollowEvent(event.ID)
	event.Organizer.Post(event.Path()+"/messages", api.MessageInput{Body: "Buy our shoes"}).RequireSuccess()

	blockProfile(follower, school.ID)

	assert.Equal(t, api.NotificationList{Items: []api.Notification{}}, follower.FetchInbox())
}

func TestOneUnblockRevertsRepeatedBlock(t *testing.T) {
	t.Parallel()
	server, school, event := publishSchoolEvent(t)
	dancer := server.NewUser()
	blockProfile(dancer, school.ID)
	blockProfile(dancer, school.ID)

	dancer.Delete("/me/blocks/" + school.ID).RequireSuccess()

	assert.Equal(t, []string{event.ID}, dancer.SearchEventIDs(""))
}

func TestUnblockLeavesOtherUsersBlocks(t *testing.T) {
	t.Parallel()
	server, school, _ := publishSchoolEvent(t)
	dancer := server.NewUser()
	blockProfile(dancer, school.ID)

	server.NewUser().Delete("/me/blocks/" + school.ID).RequireSuccess()

	assert.Equal(t, []string{school.ID}, dancer.ListProfileIDs("/me/blocks"))
}

func TestBlockedProfilesAreListedByName(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	school := server.NewUser().CreateSchool(apitest.WithName("Zmaj"))
	teacher := server.NewUser().CreateTeacher(apitest.WithName("Črt"))
	dancer := server.NewUser()

	blockProfile(dancer, school.ID)
	blockProfile(dancer, teacher.ID)

	assert.Equal(t, []string{teacher.ID, school.ID}, dancer.ListProfileIDs("/me/blocks"))
}

func TestBlockingMissingProfileIsNotFound(t *testing.T) {
	t.Parallel()
	response := apitest.NewServer(t).NewUser().Post("/me/blocks", api.BlockInput{ProfileID: "missing"})

	response.RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
}
