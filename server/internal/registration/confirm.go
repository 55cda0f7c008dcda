package registration

import (
	"context"

	"korak/server/api"
	"korak/server/internal/apperror"
	"korak/server/internal/database"
	"korak/server/internal/optional"
	"korak/server/internal/validation"
)

const maxCapacity = 5000

// ConfirmRegistration confirms a waitlisted registration out of turn. It may exceed the role
// imbalance, but never the capacity.
func (h *Handler) ConfirmRegistration(ctx context.Context, request api.ConfirmRegistrationRequestObject) (api.ConfirmRegistrationResponseObject, error) {
	registration, err := database.WriteResult(ctx, h.DB, func(tx *database.Tx) (api.Registration, error) {
		registration, err := requireManagedRegistration(ctx, tx, request.ID)
		if err != nil || registration.Status == api.RegistrationStatusConfirmed {
			return registration, err
		}
		if err := h.Registrations.confirmManually(ctx, tx, registration, optional.GetOrZero(request.Params.IncreaseCapacity)); err != nil {
			return api.Registration{}, err
		}
		return loadRegistration(ctx, tx, request.ID)
	})
	return api.ConfirmRegistration200JSONResponse(registration), err
}

func (s *Service) confirmManually(ctx context.Context, tx *database.Tx, registration api.Registration, canIncreaseCapacity bool) error {
	if err := requireStatus(registration, api.RegistrationStatusWaitlisted); err != nil {
		return err
	}
	occurrences, err := loadOccurrences(ctx, tx, registration.EventID, api.SeriesScopeThis)
	if err != nil {
		return err
	}
	switch event := occurrences[0]; {
	case event.GetState(tx.Now()) == api.RegistrationStateEnded:
		return apperror.Conflict(api.ErrorCodeEventEnded, "event %q has ended", event.ID)
	case event.isFull() && !canIncreaseCapacity:
		return apperror.Conflict(api.ErrorCodeEventFull, "event %q is at its capacity of %d; set increaseCapacity to raise it", event.ID, *event.Capacity).
			WithDetails(api.ErrorDetails{Limit: event.Capacity, ConfirmedCount: &event.ConfirmedCount})
	case event.isFull():
		if err := increaseCapacity(ctx, tx, event); err != nil {
			return err
		}
	}
	if err := s.confirmRegistrations(ctx, tx, []string{registration.ID}); err != nil {
		return err
	}
	return s.PromoteWaitlisted(ctx, tx, []string{registration.EventID})
}

// increaseCapacity also raises the version, so that an open editor cannot save the old capacity.
func increaseCapacity(ctx context.Context, tx *database.Tx, event occurrence) error {
	if *event.Capacity >= maxCapacity {
		var validator validation.Validator
		validator.AddLimitError("capacity", api.FieldErrorCodeTooLarge, maxCapacity, "is already at the limit of %d", maxCapacity)
		return validator.Err()
	}
	return tx.Exec(ctx, `UPDATE events SET capacity = capacity + 1, version = version + 1, updated_at = ? WHERE id = ?`, tx.Now(), event.ID)
}

func requireStatus(registration api.Registration, expected api.RegistrationStatus) error {
	if registration.Status != expected {
		return apperror.Conflict(api.ErrorCodeInvalidStatus, "registration %q is %s; expected %s", registration.ID, registration.Status, expected)
	}
	return nil
}
