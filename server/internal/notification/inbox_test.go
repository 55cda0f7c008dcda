package notification_test

import (
	"net/http"
	"strconv"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"korak/server/api"
	"korak/server/test/apitest"
)

// sendNumberedMessages sends the bodies "1" to count, slowly enough for the daily limit.
func sendNumberedMessages(event *apitest.Event, count int) {
	for index := range count {
		event.Organizer.Server.Clock.AdvanceTime(3 * time.Hour)
		sendMessage(event, strconv.Itoa(index+1))
	}
}

func TestInboxIsPagedNewestFirst(t *testing.T) {
	t.Parallel()
	event := apitest.NewServer(t).PublishEvent()
	follower := createEventFollower(event)
	sendNumberedMessages(event, 21)

	firstPage, secondPage := follower.FetchInbox(), apitest.DecodeBody[api.NotificationList](follower.Get("/notifications?page=2"))

	require.Equal(t, []int{20, 1}, []int{len(firstPage.Items), len(secondPage.Items)})
	assert.Equal(t, []string{"21", "1"}, []string{firstPage.Items[0].Body, secondPage.Items[0].Body})
	assert.Equal(t, []bool{true, false}, []bool{firstPage.HasMore, secondPage.HasMore})
}

func TestMarkingOneItemLeavesOthersUnread(t *testing.T) {
	t.Parallel()
	event := apitest.NewServer(t).PublishEvent()
	follower := createEventFollower(event)
	sendNumberedMessages(event, 3)

	follower.Post("/notifications/"+follower.ListNotifications()[1].ID+"/read", nil).RequireSuccess()

	inbox := follower.FetchInbox()
	assert.NotNil(t, inbox.Items[1].ReadAt)
	assert.Equal(t, 2, inbox.UnreadCount)
}

func TestMarkingAllAffectsOnlyCallersInbox(t *testing.T) {
	t.Parallel()
	event := apitest.NewServer(t).PublishEvent()
	reader, otherFollower := createEventFollower(event), createEventFollower(event)
	sendNumberedMessages(event, 2)

	reader.Post("/notifications/read-all", nil).RequireSuccess()

	assert.Equal(t, 0, reader.FetchInbox().UnreadCount)
	assert.Equal(t, 2, otherFollower.FetchInbox().UnreadCount)
}

func TestNotificationOfAnotherUserIsNotFound(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	event := server.PublishEvent()
	follower := createEventFollower(event)
	event.Cancel()

	response := server.NewUser().Post("/notifications/"+follower.ListNotifications()[0].ID+"/read", nil)

	response.RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
}
