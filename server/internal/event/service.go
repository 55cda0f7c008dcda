package event

import (
	"korak/server/internal/notification"
	"korak/server/internal/realtime"
	"korak/server/internal/registration"
)

// Service changes events inside the caller's transaction.
type Service struct {
	Hub           *realtime.Hub
	Notifier      *notification.Notifier
	Registrations *registration.Service
}
