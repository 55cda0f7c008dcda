package statistics

import (
	"context"
	"fmt"
	"sync"

	"korak/server/api"
	"korak/server/internal/database"
	"korak/server/internal/localtime"
	"korak/server/internal/permission"
)

// RecordView counts one opening of an event on the venue's date, unless the caller can edit the event.
func (h *Handler) RecordView(ctx context.Context, request api.RecordViewRequestObject) (api.RecordViewResponseObject, error) {
	access, err := permission.RequireVisibleEvent(ctx, h.DB, request.ID)
	if err != nil || access.CanEdit {
		return api.RecordView204Response{}, err
	}
	var zoneName string
	if err := h.DB.Get(ctx, &zoneName, `SELECT time_zone FROM events WHERE id = ?`, request.ID); err != nil {
		return nil, fmt.Errorf("load event %s for a view: %w", request.ID, err)
	}
	zone, err := localtime.LoadZone(zoneName)
	if err != nil {
		return nil, fmt.Errorf("load time zone of event %s: %w", request.ID, err)
	}
	h.Views.addViews(viewKey{eventID: request.ID, localDate: localtime.GetLocalDate(h.DB.Now(), zone)}, 1)
	return api.RecordView204Response{}, nil
}

type viewKey struct{ eventID, localDate string }

// ViewCounter holds views in memory until Flush, so that opening an event costs no write transaction.
type ViewCounter struct {
	db *database.DB
	// flushMutex makes a Flush wait for the views that an earlier one is still writing.
	flushMutex    sync.Mutex
	pendingMutex  sync.Mutex
	pendingCounts map[viewKey]int
}

// NewViewCounter returns an empty counter that flushes to db.
func NewViewCounter(db *database.DB) *ViewCounter {
	return &ViewCounter{db: db, pendingCounts: map[viewKey]int{}}
}

// Flush stores every view counted before the call. After an error they are still pending.
func (c *ViewCounter) Flush(ctx context.Context) error {
	c.flushMutex.Lock()
	defer c.flushMutex.Unlock()

	counts := c.takePendingCounts()
	if len(counts) == 0 {
		return nil
	}
	if err := c.db.Write(ctx, func(tx *database.Tx) error { return storeViews(ctx, tx, counts) }); err != nil {
		for key, count := range counts {
			c.addViews(key, count)
		}
		return fmt.Errorf("store views: %w", err)
	}
	return nil
}

func (c *ViewCounter) addViews(key viewKey, count int) {
	c.pendingMutex.Lock()
	defer c.pendingMutex.Unlock()
	c.pendingCounts[key] += count
}

func (c *ViewCounter) takePendingCounts() map[viewKey]int {
	c.pendingMutex.Lock()
	defer c.pendingMutex.Unlock()
	counts := c.pendingCounts
	c.pendingCounts = map[viewKey]int{}
	return counts
}

// storeViews skips an event that no longer exists, whose foreign key would fail every later flush.
func storeViews(ctx context.Context, tx *database.Tx, counts map[viewKey]int) error {
	for key, count := range counts {
		err := tx.Exec(ctx, `
			INSERT INTO event_views (event_id, local_date, view_count)
			SELECT id, ?, ? FROM events WHERE id = ?
			ON CONFLICT DO UPDATE SET view_count = view_count + excluded.view_count`,
			key.localDate, count, key.eventID)
		if err != nil {
			return err
		}
	}
	return nil
}
