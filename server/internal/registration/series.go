package registration

import (
	"context"

	"github.com/google/uuid"

	"korak/server/api"
	"korak/server/internal/apperror"
	"korak/server/internal/clientid"
	"korak/server/internal/database"
)

// CreateSeriesRegistrations registers the caller for an event and each following open occurrence.
// The result also lists the caller's earlier registrations for those dates.
func (h *Handler) CreateSeriesRegistrations(ctx context.Context, request api.CreateSeriesRegistrationsRequestObject) (api.CreateSeriesRegistrationsResponseObject, error) {
	attendee, err := validateInput(*request.Body)
	if err != nil {
		return nil, err
	}
	requestID := clientid.Resolve(request.Body.ID)
	registrations, err := database.WriteResult(ctx, h.DB, func(tx *database.Tx) ([]api.Registration, error) {
		return h.Registrations.registerForSeries(ctx, tx, request.ID, requestID, attendee)
	})
	return api.CreateSeriesRegistrations201JSONResponse{Items: registrations}, err
}

func (s *Service) registerForSeries(ctx context.Context, tx *database.Tx, eventID, requestID string, attendee attendee) ([]api.Registration, error) {
	occurrences, err := loadOccurrences(ctx, tx, eventID, api.SeriesScopeFollowing)
	if err != nil {
		return nil, err
	}
	var requestedIDs, earlierIDs, changedEventIDs []string
	for _, event := range occurrences {
		registrationID := requestID
		if event.ID != eventID {
			registrationID = deriveRegistrationID(requestID, event.ID)
		}
		isRepeat, err := checkRepeatedID(ctx, tx, event.ID, registrationID)
		switch {
		case err != nil:
			return nil, err
		case isRepeat:
			requestedIDs = append(requestedIDs, registrationID)
		case event.ActiveRegistrationID != nil:
			earlierIDs = append(earlierIDs, *event.ActiveRegistrationID)
		case event.acceptsRegistration(tx.Now()):
			if _, err := s.insertRegistration(ctx, tx, event, registrationID, attendee); err != nil {
				return nil, err
			}
			requestedIDs, changedEventIDs = append(requestedIDs, registrationID), append(changedEventIDs, event.ID)
		}
	}
	if len(requestedIDs) == 0 && len(earlierIDs) > 0 {
		return nil, newAlreadyRegisteredError(eventID)
	}
	if len(requestedIDs) == 0 {
		return nil, apperror.Conflict(api.ErrorCodeRegistrationNotOpen, "no occurrence from event %q onwards accepts a registration", eventID)
	}
	if err := s.PromoteWaitlisted(ctx, tx, changedEventIDs); err != nil {
		return nil, err
	}
	return loadRegistrations(ctx, tx, append(requestedIDs, earlierIDs...))
}

// deriveRegistrationID is deterministic, so that a repeated request finds the registrations of its first attempt.
func deriveRegistrationID(requestID, eventID string) string {
	return uuid.NewSHA1(uuid.Nil, []byte(requestID+eventID)).String()
}
