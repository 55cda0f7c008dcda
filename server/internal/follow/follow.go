package follow

import (
	"context"

	"korak/server/api"
	"korak/server/internal/auth"
	"korak/server/internal/database"
	"korak/server/internal/permission"
)

// CreateFollow follows an event or profile that the caller can view. Repeating it changes nothing.
func (h *Handler) CreateFollow(ctx context.Context, request api.CreateFollowRequestObject) (api.CreateFollowResponseObject, error) {
	target := request.Body
	statement := `INSERT INTO profile_follows (profile_id, user_id, created_at) VALUES (?, ?, ?) ON CONFLICT DO NOTHING`
	if target.TargetType == api.TargetTypeEvent {
		statement = `INSERT INTO event_follows (event_id, user_id, created_at) VALUES (?, ?, ?) ON CONFLICT DO NOTHING`
	}
	return api.CreateFollow204Response{}, h.DB.Write(ctx, func(tx *database.Tx) error {
		if err := permission.RequireVisibleTarget(ctx, tx, target.TargetType, target.TargetID); err != nil {
			return err
		}
		return tx.Exec(ctx, statement, target.TargetID, auth.GetUserID(ctx), tx.Now())
	})
}

// DeleteFollow unfollows. It also succeeds for a target that is not followed or no longer exists.
func (h *Handler) DeleteFollow(ctx context.Context, request api.DeleteFollowRequestObject) (api.DeleteFollowResponseObject, error) {
	statement := `DELETE FROM profile_follows WHERE profile_id = ? AND user_id = ?`
	if request.Params.TargetType == api.TargetTypeEvent {
		statement = `DELETE FROM event_follows WHERE event_id = ? AND user_id = ?`
	}
	return api.DeleteFollow204Response{}, h.DB.Write(ctx, func(tx *database.Tx) error {
		return tx.Exec(ctx, statement, request.Params.TargetID, auth.GetUserID(ctx))
	})
}
