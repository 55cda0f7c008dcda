package registration

import (
	"context"

	"korak/server/api"
	"korak/server/internal/database"
)

// CreateCheckIn checks a confirmed attendee in, keeping the time of an earlier check-in.
func (h *Handler) CreateCheckIn(ctx context.Context, request api.CreateCheckInRequestObject) (api.CreateCheckInResponseObject, error) {
	return api.CreateCheckIn204Response{}, h.DB.Write(ctx, func(tx *database.Tx) error {
		registration, err := requireManagedRegistration(ctx, tx, request.ID)
		if err != nil {
			return err
		}
		if err := requireStatus(registration, api.RegistrationStatusConfirmed); err != nil {
			return err
		}
		h.Registrations.Hub.PublishEventUpdate(tx, registration.EventID)
		return tx.Exec(ctx, `UPDATE registrations SET checked_in_at = coalesce(checked_in_at, ?) WHERE id = ?`, tx.Now(), request.ID)
	})
}

// DeleteCheckIn undoes a check-in.
func (h *Handler) DeleteCheckIn(ctx context.Context, request api.DeleteCheckInRequestObject) (api.DeleteCheckInResponseObject, error) {
	return api.DeleteCheckIn204Response{}, h.DB.Write(ctx, func(tx *database.Tx) error {
		registration, err := requireManagedRegistration(ctx, tx, request.ID)
		if err != nil {
			return err
		}
		h.Registrations.Hub.PublishEventUpdate(tx, registration.EventID)
		return tx.Exec(ctx, `UPDATE registrations SET checked_in_at = NULL WHERE id = ?`, request.ID)
	})
}
