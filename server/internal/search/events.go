package search

import (
	"context"
	"database/sql"

	"korak/server/api"
	"korak/server/internal/card"
	"korak/server/internal/database"
	"korak/server/internal/optional"
	"korak/server/internal/permission"
	"korak/server/internal/validation"
)

// SearchEvents lists published events that have not ended, by start.
func (h *Handler) SearchEvents(ctx context.Context, request api.SearchEventsRequestObject) (api.SearchEventsResponseObject, error) {
	filter, err := checkEventFilter(request.Params)
	if err != nil {
		return nil, err
	}
	query, err := buildEventQuery(ctx, h.DB, filter)
	if err != nil {
		return nil, err
	}
	eventNumbers, hasMore, err := selectPage[int](ctx, h.DB, query, request.Params.Page)
	if err != nil {
		return nil, err
	}
	cards, err := card.LoadEventCardsByNumber(ctx, h.DB, eventNumbers, filter.common.origin)
	return api.SearchEvents200JSONResponse{Items: cards, HasMore: hasMore}, err
}

// eventFilter matches an event that has any of the values of every filter in use.
type eventFilter struct {
	common     commonFilter
	period     periodFilter
	types      []api.EventType
	levels     []api.EventLevel
	schoolIDs  []string
	teacherIDs []string
}

func checkEventFilter(params api.SearchEventsParams) (eventFilter, error) {
	var validator validation.Validator
	filter := eventFilter{
		common: checkCommonFilter(&validator, commonParams{
			Q: params.Q, Style: params.Style, Lat: params.Lat, Lng: params.Lng, RadiusKm: params.RadiusKm,
		}),
		period:     checkPeriodFilter(&validator, params),
		types:      optional.GetOrZero(params.Type),
		levels:     optional.GetOrZero(params.Level),
		schoolIDs:  optional.GetOrZero(params.SchoolID),
		teacherIDs: optional.GetOrZero(params.TeacherID),
	}
	if len(filter.levels) > 0 {
		filter.levels = append(filter.levels, api.EventLevelAll)
	}
	return filter, validator.Err()
}

func buildEventQuery(ctx context.Context, querier database.Querier, filter eventFilter) (*idQuery, error) {
	query := &idQuery{idColumn: `number`, order: `start_at, id`}
	if err := chooseEventIndex(ctx, querier, query, filter); err != nil {
		return nil, err
	}
	query.addCondition(`is_listed = 1`)
	addValueFilter(query, "type", filter.types)
	filter.common.addConditions(query)
	filter.period.addConditions(query, querier.Now())
	addValueFilter(query, "level", filter.levels)
	addValueFilter(query, "school_id", filter.schoolIDs)
	if len(filter.teacherIDs) > 0 {
		query.addCondition(`id IN (SELECT event_id FROM event_teachers WHERE teacher_id IN (SELECT value FROM json_each(:teacher_ids)))`,
			sql.Named("teacher_ids", database.BindList(filter.teacherIDs)))
	}
	query.addCondition(card.IsUnblockedEvent, permission.BindUserID(ctx))
	return query, nil
}
