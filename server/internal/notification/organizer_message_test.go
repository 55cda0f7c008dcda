package notification_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"korak/server/api"
	"korak/server/test/apitest"
)

func TestMessageIsShownAsWritten(t *testing.T) {
	t.Parallel()
	event := apitest.NewServer(t).PublishEvent()
	follower := createEventFollower(event)
	body := `Vhod "B" <levo> & {{.Title}} 100%`

	sendMessage(event, body)

	assert.Equal(t, body, follower.RequireNotification(api.NotificationKindOrganizerMessage).Body)
}

func TestRepeatedMessageIDSendsOnce(t *testing.T) {
	t.Parallel()
	event := apitest.NewServer(t).PublishEvent()
	follower := createEventFollower(event)
	input := api.MessageInput{ID: new(uuid.NewString()), Body: "Bring water."}
	submitMessage(event, input).RequireSuccess()

	result := apitest.DecodeBody[api.MessageResult](submitMessage(event, input))

	assert.Equal(t, 1, result.RecipientCount)
	assert.Len(t, follower.ListPushes(), 1)
}

func TestMessageIDOfAnotherOrganizerIsRefused(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	input := api.MessageInput{ID: new(uuid.NewString()), Body: "Bring water."}
	submitMessage(server.PublishEvent(), input).RequireSuccess()

	submitMessage(server.PublishEvent(), input).RequireError(http.StatusConflict, api.ErrorCodeIDConflict)
}

func TestEleventhMessageInOneDayIsRefused(t *testing.T) {
	t.Parallel()
	event := apitest.NewServer(t).PublishEvent()
	for range 10 {
		sendMessage(event, "Bring water.")
	}

	submitMessage(event, api.MessageInput{Body: "Bring water."}).RequireError(http.StatusTooManyRequests, api.ErrorCodeRateLimited)
}
