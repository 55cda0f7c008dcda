package registration

import (
	"korak/server/internal/notification"
	"korak/server/internal/realtime"
)

// Service changes registrations inside the caller's transaction.
type Service struct {
	Hub      *realtime.Hub
	Notifier *notification.Notifier
}
