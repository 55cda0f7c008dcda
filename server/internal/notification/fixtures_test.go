package notification_test

import (
	"context"

	"github.com/stretchr/testify/require"

	"korak/server/api"
	"korak/server/internal/database"
	"korak/server/test/apitest"
)

// withLaterStart moves the default event from 19:00 to 20:00.
var withLaterStart = apitest.WithTimes("2027-02-02T20:00", "2027-02-02T21:30")

func createEventFollower(event *apitest.Event) *apitest.Client {
	follower := event.Organizer.Server.NewUser()
	follower.EnablePush()
	follower.FollowEvent(event.ID)
	return follower
}

func createProfileFollower(server *apitest.Server, profileIDs ...string) *apitest.Client {
	follower := server.NewUser()
	follower.EnablePush()
	for _, profileID := range profileIDs {
		follower.FollowProfile(profileID)
	}
	return follower
}

func blockProfile(client *apitest.Client, profileID string) {
	client.Server.ExecSQL(`INSERT INTO profile_blocks (user_id, profile_id, created_at) VALUES (?, ?, ?)`, client.User.ID, profileID, apitest.StartTime)
}

func setSlovenian(client *apitest.Client) {
	client.Patch("/me", api.UserPatch{Language: new(api.LanguageSl)}).RequireSuccess()
}

func submitMessage(event *apitest.Event, input api.MessageInput) *apitest.Response {
	return event.Organizer.Post(event.Path()+"/messages", input)
}

func sendMessage(event *apitest.Event, body string) {
	submitMessage(event, api.MessageInput{Body: body}).RequireSuccess()
}

// runInTransaction calls a method of Notifier without an actor, as a scheduled job does.
func runInTransaction(server *apitest.Server, notify func(context.Context, *database.Tx, []string) error, eventIDs ...string) {
	ctx := server.T.Context()
	require.NoError(server.T, server.DB.Write(ctx, func(tx *database.Tx) error { return notify(ctx, tx, eventIDs) }))
}

// listKinds returns the kinds in the client's inbox, newest first.
func listKinds(client *apitest.Client) []api.NotificationKind {
	var kinds []api.NotificationKind
	for _, item := range client.ListNotifications() {
		kinds = append(kinds, item.Kind)
	}
	return kinds
}
