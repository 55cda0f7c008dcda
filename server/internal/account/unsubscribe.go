package account

import (
	"context"

	"korak/server/api"
	"korak/server/internal/apperror"
	"korak/server/internal/auth"
	"korak/server/internal/database"
)

// UnsubscribeFromEmail turns notifyByEmail off for the user that token names. It ignores the
// request body, which RFC 8058 fixes as "List-Unsubscribe=One-Click".
func (h *Handler) UnsubscribeFromEmail(ctx context.Context, request api.UnsubscribeFromEmailRequestObject) (api.UnsubscribeFromEmailResponseObject, error) {
	userID, err := h.Signer.VerifyToken(auth.PurposeUnsubscribe, request.Params.Token)
	if err != nil {
		return nil, apperror.BadRequest(api.ErrorCodeInvalidLink, "token is invalid or expired")
	}
	return api.UnsubscribeFromEmail204Response{}, h.DB.Write(ctx, func(tx *database.Tx) error {
		return UpdateUser(ctx, tx, userID, api.UserPatch{NotifyByEmail: new(false)})
	})
}
