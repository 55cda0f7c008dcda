package apitest

import (
	"github.com/stretchr/testify/require"

	"korak/server/api"
)

// SubmitFollow tries to follow the target.
func (c *Client) SubmitFollow(targetType api.TargetType, targetID string) *Response {
	return c.Post("/follows", api.FollowInput{TargetType: targetType, TargetID: targetID})
}

// FollowEvent makes the client a follower of the event.
func (c *Client) FollowEvent(eventID string) {
	c.Server.T.Helper()
	c.SubmitFollow(api.TargetTypeEvent, eventID).RequireSuccess()
}

// FollowProfile makes the client a follower of a school or teacher.
func (c *Client) FollowProfile(profileID string) {
	t := c.Server.T
	t.Helper()
	var targetType api.TargetType
	require.NoError(t, c.Server.DB.Get(t.Context(), &targetType, `SELECT kind FROM profiles WHERE id = ?`, profileID))
	c.SubmitFollow(targetType, profileID).RequireSuccess()
}
