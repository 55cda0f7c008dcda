package account

import (
	"context"

	"korak/server/api"
	"korak/server/internal/auth"
	"korak/server/internal/database"
)

// RegisterPushToken assigns a push token to the caller's session, taking it from any other.
func (h *Handler) RegisterPushToken(ctx context.Context, request api.RegisterPushTokenRequestObject) (api.RegisterPushTokenResponseObject, error) {
	return api.RegisterPushToken204Response{}, h.DB.Write(ctx, func(tx *database.Tx) error {
		return tx.Exec(ctx, `REPLACE INTO push_tokens (token, session_id, created_at) SELECT ?, id, ? FROM sessions WHERE id = ?`,
			request.Body.Token, tx.Now(), auth.GetCaller(ctx).SessionID)
	})
}
