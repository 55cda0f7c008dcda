package follow

import (
	"context"
	"database/sql"
	"fmt"

	"korak/server/api"
	"korak/server/internal/card"
	"korak/server/internal/paging"
	"korak/server/internal/permission"
)

// FollowedProfileIDs selects the profiles that :user_id follows, except hidden and blocked ones.
const FollowedProfileIDs = `
	SELECT id FROM profile_follows CROSS JOIN profiles ON profiles.id = profile_id
	WHERE user_id = :user_id AND hidden_at IS NULL AND ` + card.IsUnblockedProfile

// ListFollowedProfiles lists the schools and teachers that the caller follows, by name.
func (h *Handler) ListFollowedProfiles(ctx context.Context, request api.ListFollowedProfilesRequestObject) (api.ListFollowedProfilesResponseObject, error) {
	var profileIDs []string
	err := h.DB.Select(ctx, &profileIDs, FollowedProfileIDs+` ORDER BY sort_name, id LIMIT :limit OFFSET :offset`,
		permission.BindUserID(ctx), sql.Named("limit", paging.QueryLimit), sql.Named("offset", paging.GetOffset(request.Params.Page)))
	if err != nil {
		return nil, fmt.Errorf("list followed profiles: %w", err)
	}
	profileIDs, hasMore := paging.TrimPage(profileIDs)
	cards, err := card.LoadProfileCards(ctx, h.DB, profileIDs, nil)
	return api.ListFollowedProfiles200JSONResponse{Items: cards, HasMore: hasMore}, err
}
