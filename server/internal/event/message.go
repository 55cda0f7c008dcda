package event

import (
	"context"

	"korak/server/api"
	"korak/server/internal/apperror"
	"korak/server/internal/clientid"
	"korak/server/internal/database"
	"korak/server/internal/notification"
	"korak/server/internal/validation"
)

const maxMessageLength = 500

// GetAudience counts the users that a change to the occurrences in scope would reach.
func (h *Handler) GetAudience(ctx context.Context, request api.GetAudienceRequestObject) (api.GetAudienceResponseObject, error) {
	_, occurrences, err := loadEditableScope(ctx, h.DB, request.ID, request.Params.Scope)
	if err != nil {
		return nil, err
	}
	audience, err := notification.CountAudience(ctx, h.DB, listIDs(occurrences))
	return api.GetAudience200JSONResponse(audience), err
}

// SendMessage notifies everyone who is registered for or follows the event.
func (h *Handler) SendMessage(ctx context.Context, request api.SendMessageRequestObject) (api.SendMessageResponseObject, error) {
	var validator validation.Validator
	body := validator.CheckText("body", request.Body.Body, 1, maxMessageLength)
	if err := validator.Err(); err != nil {
		return nil, err
	}
	recipientCount, err := database.WriteResult(ctx, h.DB, func(tx *database.Tx) (int, error) {
		event, err := loadEditableRecord(ctx, tx, request.ID)
		if err != nil {
			return 0, err
		}
		if event.Status == api.EventStatusDraft {
			return 0, newStatusError(event, "send a message for")
		}
		if !event.IsPublic {
			return 0, apperror.Forbidden("event %q is hidden by the operator and cannot send messages", event.ID)
		}
		return h.Events.Notifier.SendOrganizerMessage(ctx, tx, event.ID, clientid.Resolve(request.Body.ID), body)
	})
	return api.SendMessage201JSONResponse{RecipientCount: recipientCount}, err
}
