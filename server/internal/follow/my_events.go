package follow

import (
	"cmp"
	"context"
	"database/sql"
	"fmt"

	"korak/server/api"
	"korak/server/internal/card"
	"korak/server/internal/optional"
	"korak/server/internal/paging"
	"korak/server/internal/permission"
)

// Beside max(), SQLite takes the other columns from the row that holds the maximum.
const registeredEventIDs = `
	SELECT event_id
	FROM (SELECT event_id, status, max(sequence) FROM registrations WHERE user_id = :user_id GROUP BY event_id)
	WHERE status <> 'cancelled_by_user'`

// myEventIDs selects the events that :user_id follows or has registered for, those that an
// organizer cancelled included. It ends in a WHERE clause over events, which a caller may extend.
const myEventIDs = `
	SELECT events.id
	FROM (SELECT event_id FROM event_follows WHERE user_id = :user_id UNION ` + registeredEventIDs + `) AS chosen
	CROSS JOIN events ON events.id = chosen.event_id
	WHERE ` + permission.IsPublicEvent + ` AND ` + card.IsUnblockedEvent

var queriesByPeriod = map[api.MyEventsPeriod]string{
	api.MyEventsPeriodUpcoming: myEventIDs + ` AND end_at > :now ORDER BY start_at, events.id`,
	api.MyEventsPeriodPast:     myEventIDs + ` AND end_at <= :now ORDER BY start_at DESC, events.id`,
}

// ListMyEvents lists the caller's upcoming events earliest first, or past events latest first.
func (h *Handler) ListMyEvents(ctx context.Context, request api.ListMyEventsRequestObject) (api.ListMyEventsResponseObject, error) {
	period := cmp.Or(optional.GetOrZero(request.Params.Period), api.MyEventsPeriodUpcoming)
	var eventIDs []string
	err := h.DB.Select(ctx, &eventIDs, queriesByPeriod[period]+` LIMIT :limit OFFSET :offset`,
		permission.BindUserID(ctx), sql.Named("now", h.DB.Now()),
		sql.Named("limit", paging.QueryLimit), sql.Named("offset", paging.GetOffset(request.Params.Page)))
	if err != nil {
		return nil, fmt.Errorf("list %s events of the caller: %w", period, err)
	}
	eventIDs, hasMore := paging.TrimPage(eventIDs)
	cards, err := card.LoadEventCards(ctx, h.DB, eventIDs, nil)
	return api.ListMyEvents200JSONResponse{Items: cards, HasMore: hasMore}, err
}
