package apitest

// FollowEvent makes the client a follower of the event.
func (c *Client) FollowEvent(eventID string) {
	c.Server.T.Helper()
	c.Server.ExecSQL(`INSERT INTO event_follows (event_id, user_id, created_at) VALUES (?, ?, ?)`, eventID, c.User.ID, c.Server.DB.Now())
}

// FollowProfile makes the client a follower of a school or teacher.
func (c *Client) FollowProfile(profileID string) {
	c.Server.T.Helper()
	c.Server.ExecSQL(`INSERT INTO profile_follows (profile_id, user_id, created_at) VALUES (?, ?, ?)`, profileID, c.User.ID, c.Server.DB.Now())
}
