package moderation

import (
	"context"
	"fmt"

	"korak/server/api"
	"korak/server/internal/apperror"
	"korak/server/internal/auth"
	"korak/server/internal/card"
	"korak/server/internal/database"
	"korak/server/internal/paging"
)

// CreateBlock hides a profile's events and notifications from the caller. A follow of the
// profile is kept, so that unblocking restores everything.
func (h *Handler) CreateBlock(ctx context.Context, request api.CreateBlockRequestObject) (api.CreateBlockResponseObject, error) {
	profileID := request.Body.ProfileID
	return api.CreateBlock204Response{}, h.DB.Write(ctx, func(tx *database.Tx) error {
		var isVisible bool
		if err := tx.Get(ctx, &isVisible, `SELECT EXISTS (SELECT 1 FROM profiles WHERE id = ? AND hidden_at IS NULL)`, profileID); err != nil {
			return fmt.Errorf("find profile to block: %w", err)
		}
		if !isVisible {
			return apperror.NotFound("profile", profileID)
		}
		return tx.Exec(ctx, `INSERT INTO profile_blocks (user_id, profile_id, created_at) VALUES (?, ?, ?) ON CONFLICT DO NOTHING`,
			auth.GetUserID(ctx), profileID, tx.Now())
	})
}

// DeleteBlock unblocks a profile.
func (h *Handler) DeleteBlock(ctx context.Context, request api.DeleteBlockRequestObject) (api.DeleteBlockResponseObject, error) {
	return api.DeleteBlock204Response{}, h.DB.Write(ctx, func(tx *database.Tx) error {
		return tx.Exec(ctx, `DELETE FROM profile_blocks WHERE user_id = ? AND profile_id = ?`, auth.GetUserID(ctx), request.ID)
	})
}

// ListBlockedProfiles lists the caller's blocked profiles by name.
func (h *Handler) ListBlockedProfiles(ctx context.Context, request api.ListBlockedProfilesRequestObject) (api.ListBlockedProfilesResponseObject, error) {
	var rows []string
	err := h.DB.Select(ctx, &rows, `
		SELECT id FROM profile_blocks JOIN profiles ON profiles.id = profile_id
		WHERE user_id = ? AND hidden_at IS NULL
		ORDER BY sort_name, id LIMIT ? OFFSET ?`,
		auth.GetUserID(ctx), paging.QueryLimit, paging.GetOffset(request.Params.Page))
	if err != nil {
		return nil, fmt.Errorf("list blocked profiles: %w", err)
	}
	profileIDs, hasMore := paging.TrimPage(rows)
	cards, err := card.LoadProfileCards(ctx, h.DB, profileIDs, nil)
	return api.ListBlockedProfiles200JSONResponse{Items: cards, HasMore: hasMore}, err
}
