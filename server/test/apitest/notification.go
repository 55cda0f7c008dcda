package apitest

import (
	"slices"

	"github.com/stretchr/testify/require"

	"korak/server/api"
	"korak/server/internal/auth"
	"korak/server/internal/mail"
	"korak/server/internal/notification"
	"korak/server/internal/realtime"
)

// NewNotifier returns a Notifier that a test can call directly. Its hub has no sockets.
func (s *Server) NewNotifier() *notification.Notifier {
	return s.NewNotifierWithMailer(s.Mailer)
}

// NewNotifierWithMailer is NewNotifier with another Mailer.
func (s *Server) NewNotifierWithMailer(mailer mail.Mailer) *notification.Notifier {
	signer, err := auth.NewSigner(SigningKey, s.Clock)
	require.NoError(s.T, err)
	outbox := notification.NewOutbox(s.DB, mailer, signer, PublicURL)
	notifier := &notification.Notifier{DB: s.DB, Hub: realtime.NewHub(s.DB, nil), PushSender: s.PushSender, Outbox: outbox}
	s.T.Cleanup(notifier.WaitForDeliveries)
	return notifier
}

// FetchInbox returns the first page of the client's inbox.
func (c *Client) FetchInbox() api.NotificationList {
	c.Server.T.Helper()
	return DecodeBody[api.NotificationList](c.Get("/notifications"))
}

// ListNotifications returns the items of FetchInbox that have one of kinds, or all without kinds.
func (c *Client) ListNotifications(kinds ...api.NotificationKind) []api.Notification {
	c.Server.T.Helper()
	return slices.DeleteFunc(c.FetchInbox().Items, func(item api.Notification) bool {
		return len(kinds) > 0 && !slices.Contains(kinds, item.Kind)
	})
}

// RequireNotification stops the test unless the inbox has exactly one item of kind, and returns it.
func (c *Client) RequireNotification(kind api.NotificationKind) api.Notification {
	c.Server.T.Helper()
	items := c.ListNotifications(kind)
	require.Len(c.Server.T, items, 1, "notifications of kind %s", kind)
	return items[0]
}

// EnablePush registers the client's user id as its push token.
func (c *Client) EnablePush() {
	c.Server.T.Helper()
	c.Post("/me/push-tokens", api.PushTokenInput{Token: c.User.ID}).RequireSuccess()
}

// ListPushes waits for deliveries and returns what was sent to the token of EnablePush, oldest first.
func (c *Client) ListPushes() []api.PushPayload {
	c.Server.App.WaitForDeliveries()
	var payloads []api.PushPayload
	for _, push := range c.Server.PushSender.ListPushes() {
		if slices.Contains(push.Tokens, c.User.ID) {
			payloads = append(payloads, push.Payload)
		}
	}
	return payloads
}
