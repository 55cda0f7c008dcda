package registration_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"korak/server/api"
	"korak/server/test/apitest"
)

func withNames(attendeeName, partnerName string) apitest.RegistrationOption {
	return func(input *api.RegistrationInput) { input.AttendeeName, input.PartnerName = attendeeName, &partnerName }
}

func withRequiredRole(input *api.EventInput) { input.RoleRequired = new(true) }

func TestInvalidInputNamesItsField(t *testing.T) {
	t.Parallel()
	tooLongName := strings.Repeat("ž", 121)
	testCases := map[string]struct {
		option       apitest.RegistrationOption
		field        string
		expectedCode api.FieldErrorCode
	}{
		"blank name":        {withNames(" ", ""), "attendeeName", api.FieldErrorCodeRequired},
		"long name":         {withNames(tooLongName, ""), "attendeeName", api.FieldErrorCodeTooLong},
		"long partner name": {withNames("Ana", tooLongName), "partnerName", api.FieldErrorCodeTooLong},
		"no consent":        {func(input *api.RegistrationInput) { input.HasConsent = false }, "hasConsent", api.FieldErrorCodeRequired},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			server := apitest.NewServer(t)

			response := server.NewUser().SubmitRegistration(server.PublishEvent().ID, testCase.option)

			response.RequireFieldError(testCase.field, testCase.expectedCode)
		})
	}
}

func TestNameAtLimitIsAcceptedAfterTrimming(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	name := strings.Repeat("ž", 120)

	attendee := server.RegisterAttendee(server.PublishEvent(), withNames(" "+name+" ", ""))

	assert.Equal(t, name, attendee.Registration.AttendeeName)
}

func TestBlankPartnerNameIsOmitted(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	assert.Nil(t, server.RegisterAttendee(server.PublishEvent(), withNames("Ana", " ")).Registration.PartnerName)
}

func TestRequiredRoleCannotBeOmitted(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	response := server.NewUser().SubmitRegistration(server.PublishEvent(withRequiredRole).ID)

	response.RequireFieldError("danceRole", api.FieldErrorCodeRequired)
}

func TestRequiredRoleCanBeNone(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	attendee := server.RegisterAttendee(server.PublishEvent(withRequiredRole), apitest.WithDanceRole(api.DanceRoleNone))

	assert.Equal(t, confirmed, attendee.Registration.Status)
}
