package statistics

import (
	"context"
	"fmt"

	"korak/server/api"
	"korak/server/internal/database"
	"korak/server/internal/localtime"
	"korak/server/internal/paging"
)

// GetStatistics returns one page of events, with the total and the daily views of all pages.
func (h *Handler) GetStatistics(ctx context.Context, request api.GetStatisticsRequestObject) (api.GetStatisticsResponseObject, error) {
	filter, err := checkFilter(request.Params.StartDate, request.Params.EndDate, request.Params.ProfileID)
	if err != nil {
		return nil, err
	}
	events, err := h.loadEventFigures(ctx, filter)
	if err != nil {
		return nil, err
	}
	dailyViews, err := h.loadDailyViews(ctx, events, filter)
	if err != nil {
		return nil, err
	}

	offset := min(paging.GetOffset(request.Params.Page), len(events))
	page, hasMore := paging.TrimPage(events[offset:])
	items := make([]api.EventStatistics, len(page))
	for index, event := range page {
		items[index] = event.EventStatistics
	}
	return api.GetStatistics200JSONResponse{Items: items, HasMore: hasMore, Total: calculateTotal(events), DailyViews: dailyViews}, nil
}

func (h *Handler) loadDailyViews(ctx context.Context, events []eventFigures, filter filter) ([]api.DailyViews, error) {
	eventIDs := make([]string, len(events))
	for index, event := range events {
		eventIDs[index] = event.EventID
	}
	dailyViews := []api.DailyViews{}
	err := h.DB.Select(ctx, &dailyViews, `
		SELECT local_date AS date, sum(view_count) AS view_count FROM event_views
		WHERE event_id IN (SELECT value FROM json_each(?)) AND local_date BETWEEN ? AND ?
		GROUP BY local_date ORDER BY local_date`,
		database.BindList(eventIDs), localtime.FormatDate(filter.startDate), localtime.FormatDate(filter.endDate))
	if err != nil {
		return nil, fmt.Errorf("load daily views: %w", err)
	}
	return dailyViews, nil
}
