package calendar

import (
	"context"
	"crypto/rand"
	"database/sql"
	"errors"
	"fmt"

	"korak/server/api"
	"korak/server/internal/auth"
	"korak/server/internal/database"
)

// GetCalendarSubscription returns the caller's private feed link, if there is one.
func (h *Handler) GetCalendarSubscription(ctx context.Context, _ api.GetCalendarSubscriptionRequestObject) (api.GetCalendarSubscriptionResponseObject, error) {
	subscription, err := loadSubscription(ctx, h.DB)
	return api.GetCalendarSubscription200JSONResponse(subscription), err
}

// CreateCalendarSubscription creates the caller's private feed link, or returns the existing one.
func (h *Handler) CreateCalendarSubscription(ctx context.Context, _ api.CreateCalendarSubscriptionRequestObject) (api.CreateCalendarSubscriptionResponseObject, error) {
	subscription, err := database.WriteResult(ctx, h.DB, func(tx *database.Tx) (api.CalendarSubscription, error) {
		err := tx.Exec(ctx, `INSERT INTO calendar_subscriptions (user_id, token, created_at) VALUES (?, ?, ?) ON CONFLICT (user_id) DO NOTHING`,
			auth.GetUserID(ctx), rand.Text(), tx.Now())
		if err != nil {
			return api.CalendarSubscription{}, fmt.Errorf("insert calendar subscription: %w", err)
		}
		return loadSubscription(ctx, tx)
	})
	return api.CreateCalendarSubscription200JSONResponse(subscription), err
}

// DeleteCalendarSubscription revokes the caller's private feed link.
func (h *Handler) DeleteCalendarSubscription(ctx context.Context, _ api.DeleteCalendarSubscriptionRequestObject) (api.DeleteCalendarSubscriptionResponseObject, error) {
	err := h.DB.Write(ctx, func(tx *database.Tx) error {
		return tx.Exec(ctx, `DELETE FROM calendar_subscriptions WHERE user_id = ?`, auth.GetUserID(ctx))
	})
	return api.DeleteCalendarSubscription204Response{}, err
}

func loadSubscription(ctx context.Context, querier database.Querier) (api.CalendarSubscription, error) {
	var token string
	err := querier.Get(ctx, &token, `SELECT token FROM calendar_subscriptions WHERE user_id = ?`, auth.GetUserID(ctx))
	if errors.Is(err, sql.ErrNoRows) {
		return api.CalendarSubscription{}, nil
	}
	if err != nil {
		return api.CalendarSubscription{}, fmt.Errorf("load calendar subscription: %w", err)
	}
	return api.CalendarSubscription{URL: new(api.BasePath + "/calendar-subscriptions/" + token + "/calendar.ics")}, nil
}
