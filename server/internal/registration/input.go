package registration

import (
	"cmp"

	"korak/server/api"
	"korak/server/internal/optional"
	"korak/server/internal/validation"
)

const maxNameLength = 120

// attendee holds the normalized fields of a registration request.
type attendee struct {
	name        string
	partnerName *string
	// danceRole is empty when the request has none.
	danceRole api.DanceRole
}

func validateInput(input api.RegistrationInput) (attendee, error) {
	var validator validation.Validator
	name := validator.CheckText("attendeeName", input.AttendeeName, 1, maxNameLength)
	partnerName := validator.CheckText("partnerName", optional.GetOrZero(input.PartnerName), 0, maxNameLength)
	if !input.HasConsent {
		validator.AddError("hasConsent", api.FieldErrorCodeRequired, "must be true")
	}
	return attendee{name: name, partnerName: optional.OmitZero(partnerName), danceRole: optional.GetOrZero(input.DanceRole)}, validator.Err()
}

func (a attendee) resolveDanceRole(event occurrence) (api.DanceRole, error) {
	if event.RoleRequired && a.danceRole == "" {
		return "", validation.NewFieldError("danceRole", api.FieldErrorCodeRequired, "is required for event %q", event.ID)
	}
	if event.MaxRoleImbalance != nil && a.danceRole == api.DanceRoleNone {
		return "", validation.NewFieldError("danceRole", api.FieldErrorCodeInvalid,
			"must be leader or follower, because event %q sets maxRoleImbalance", event.ID)
	}
	return cmp.Or(a.danceRole, api.DanceRoleNone), nil
}
