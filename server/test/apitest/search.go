package apitest

import "korak/server/api"

// SearchEvents returns one page of results for a query string such as "style=salsa&page=2".
func (c *Client) SearchEvents(query string) api.EventCardList {
	c.Server.T.Helper()
	return DecodeBody[api.EventCardList](c.Get("/events?" + query))
}

// SearchEventIDs returns the ids of SearchEvents, in order.
func (c *Client) SearchEventIDs(query string) []string {
	c.Server.T.Helper()
	var eventIDs []string
	for _, card := range c.SearchEvents(query).Items {
		eventIDs = append(eventIDs, card.ID)
	}
	return eventIDs
}

// ListProfileIDs returns the ids, in order, at a path such as "/schools?q=ritem".
func (c *Client) ListProfileIDs(path string) []string {
	c.Server.T.Helper()
	var profileIDs []string
	for _, card := range DecodeBody[api.ProfileCardList](c.Get(path)).Items {
		profileIDs = append(profileIDs, card.ID)
	}
	return profileIDs
}
