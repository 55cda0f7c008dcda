package notification

import (
	"sync"

	"korak/server/internal/database"
	"korak/server/internal/realtime"
)

// Notifier is what other features call to notify users inside their own transaction.
type Notifier struct {
	DB         *database.DB
	Hub        *realtime.Hub
	PushSender realtime.PushSender

	deliveries sync.WaitGroup
}

// WaitForDeliveries blocks until the pushes of committed transactions have been sent.
func (n *Notifier) WaitForDeliveries() {
	n.deliveries.Wait()
}
