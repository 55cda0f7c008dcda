package search

import (
	"context"
	"database/sql"

	"korak/server/api"
	"korak/server/internal/card"
	"korak/server/internal/optional"
	"korak/server/internal/permission"
	"korak/server/internal/validation"
)

// SearchSchools lists schools by distance, or by name without a position.
func (h *Handler) SearchSchools(ctx context.Context, request api.SearchSchoolsRequestObject) (api.SearchSchoolsResponseObject, error) {
	query := newProfileQuery(api.ProfileKindSchool, request.Params.Lat != nil)
	list, err := h.listProfiles(ctx, query, request.Params)
	return api.SearchSchools200JSONResponse(list), err
}

// SearchTeachers lists teachers by distance, or by name without a position.
func (h *Handler) SearchTeachers(ctx context.Context, request api.SearchTeachersRequestObject) (api.SearchTeachersResponseObject, error) {
	params := request.Params
	query := newProfileQuery(api.ProfileKindTeacher, params.Lat != nil)
	addValueFilter(query, "role", optional.GetOrZero(params.Role))
	list, err := h.listProfiles(ctx, query, commonParams{
		Q: params.Q, Style: params.Style, Lat: params.Lat, Lng: params.Lng, RadiusKm: params.RadiusKm, Page: params.Page,
	})
	return api.SearchTeachers200JSONResponse(list), err
}

// ListNewProfiles lists schools and teachers, newest first.
func (h *Handler) ListNewProfiles(ctx context.Context, request api.ListNewProfilesRequestObject) (api.ListNewProfilesResponseObject, error) {
	params := request.Params
	query := &idQuery{idColumn: `id`, source: `profiles INDEXED BY visible_profiles_by_creation`, order: `created_at DESC, id DESC`}
	list, err := h.listProfiles(ctx, query, commonParams{Lat: params.Lat, Lng: params.Lng, RadiusKm: params.RadiusKm, Page: params.Page})
	return api.ListNewProfiles200JSONResponse(list), err
}

func newProfileQuery(kind api.ProfileKind, hasOrigin bool) *idQuery {
	query := &idQuery{idColumn: `id`, source: `profiles INDEXED BY visible_profiles_by_name`, order: `sort_name, id`}
	if hasOrigin {
		// Profiles without a pin share their city's position, so the name still orders many of them.
		query.order = originDotProduct + ` DESC, sort_name, id`
	}
	query.addCondition(`kind = :kind`, sql.Named("kind", kind))
	return query
}

func (h *Handler) listProfiles(ctx context.Context, query *idQuery, params commonParams) (api.ProfileCardList, error) {
	var validator validation.Validator
	filter := checkCommonFilter(&validator, params)
	if err := validator.Err(); err != nil {
		return api.ProfileCardList{}, err
	}
	filter.addConditions(query)
	query.addCondition(`hidden_at IS NULL`)
	query.addCondition(card.IsUnblockedProfile, permission.BindUserID(ctx))

	profileIDs, hasMore, err := selectPage[string](ctx, h.DB, query, params.Page)
	if err != nil {
		return api.ProfileCardList{}, err
	}
	cards, err := card.LoadProfileCards(ctx, h.DB, profileIDs, filter.origin)
	return api.ProfileCardList{Items: cards, HasMore: hasMore}, err
}
