package event_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"korak/server/api"
	"korak/server/test/apitest"
)

func TestLimits(t *testing.T) {
	t.Parallel()
	organizer := apitest.NewServer(t).NewUser()
	var teacherIDs, styles []string
	for range 101 {
		teacherIDs = append(teacherIDs, organizer.CreateTeacher().ID)
	}
	for _, style := range apitest.DecodeBody[api.StyleList](organizer.Get("/styles")).Items {
		styles = append(styles, style.Slug)
	}
	buildText := func(length int) string { return " " + strings.Repeat("💃", length) + " " }

	for _, testCase := range []struct {
		field             string
		accepted, refused any
		expectedCode      api.FieldErrorCode
	}{
		{"title", buildText(3), buildText(2), api.FieldErrorCodeTooShort},
		{"title", buildText(120), buildText(121), api.FieldErrorCodeTooLong},
		{"venue", buildText(1), buildText(0), api.FieldErrorCodeRequired},
		{"venue", buildText(200), buildText(201), api.FieldErrorCodeTooLong},
		{"address", buildText(200), buildText(201), api.FieldErrorCodeTooLong},
		{"city", buildText(1), buildText(0), api.FieldErrorCodeRequired},
		{"city", buildText(120), buildText(121), api.FieldErrorCodeTooLong},
		{"description", buildText(20_000), buildText(20_001), api.FieldErrorCodeTooLong},
		{"priceText", buildText(200), buildText(201), api.FieldErrorCodeTooLong},
		{"styles", styles[:1], styles[:0], api.FieldErrorCodeRequired},
		{"styles", styles[:20], styles[:21], api.FieldErrorCodeTooMany},
		{"teacherIds", teacherIDs[:100], teacherIDs, api.FieldErrorCodeTooMany},
		{"capacity", 1, 0, api.FieldErrorCodeTooSmall},
		{"capacity", 5000, 5001, api.FieldErrorCodeTooLarge},
		{"endAt", "2027-02-02T19:01", "2027-02-02T19:00", api.FieldErrorCodeNotAfterStart},
	} {
		sendField(organizer, testCase.field, testCase.accepted).RequireSuccess()
		sendField(organizer, testCase.field, testCase.refused).RequireFieldError(testCase.field, testCase.expectedCode)
	}
}

func TestRoleImbalanceIsBetween1And50(t *testing.T) {
	t.Parallel()
	organizer := apitest.NewServer(t).NewUser()

	organizer.SendDraft(apitest.WithRoleBalance(0)).RequireFieldError("maxRoleImbalance", api.FieldErrorCodeTooSmall)
	organizer.SendDraft(apitest.WithRoleBalance(1)).RequireSuccess()
	organizer.SendDraft(apitest.WithRoleBalance(50)).RequireSuccess()
	organizer.SendDraft(apitest.WithRoleBalance(51)).RequireFieldError("maxRoleImbalance", api.FieldErrorCodeTooLarge)
}

func sendField(organizer *apitest.Client, field string, value any) *apitest.Response {
	input := apitest.BuildEventInput(apitest.WithSchool(organizer.CreateSchool().ID))
	return organizer.Post("/events", organizer.Server.OverrideField(input, field, value))
}

func TestInvalidValuesNameTheirField(t *testing.T) {
	t.Parallel()
	for _, testCase := range []struct {
		field        string
		value        any
		expectedCode api.FieldErrorCode
	}{
		{"startAt", "2027-02-30T19:00", api.FieldErrorCodeInvalid},
		{"endAt", "9999-12-31T23:59", api.FieldErrorCodeInvalid},
		{"regOpensAt", "0001-01-01T00:00", api.FieldErrorCodeInvalid},
		{"timeZone", "Europe/Atlantis", api.FieldErrorCodeUnknownValue},
		{"styles", []string{"no-such-style"}, api.FieldErrorCodeUnknownValue},
		{"teacherIds", []string{"no-such-teacher"}, api.FieldErrorCodeUnknownValue},
		{"coverUrl", "https://example.org/cover.jpg", api.FieldErrorCodeUnknownValue},
		{"websiteUrl", "ftp://example.org", api.FieldErrorCodeInvalid},
		{"maxRoleImbalance", 2, api.FieldErrorCodeInvalid},
	} {
		t.Run(testCase.field, func(t *testing.T) {
			response := sendField(apitest.NewServer(t).NewUser(), testCase.field, testCase.value)

			response.RequireFieldError(testCase.field, testCase.expectedCode)
		})
	}
}

func TestDurationOf31DaysIsAcceptedAcrossADaylightSavingChange(t *testing.T) {
	t.Parallel()
	draft := apitest.NewServer(t).CreateDraft(apitest.WithTimes("2027-10-01T19:00", "2027-11-01T19:00"))

	assert.Equal(t, (31*24+1)*time.Hour, draft.EndAt.Sub(draft.StartAt))
}

func TestDurationOver31DaysIsRefused(t *testing.T) {
	t.Parallel()
	response := apitest.NewServer(t).NewUser().SendDraft(apitest.WithTimes("2027-05-01T19:00", "2027-06-01T19:01"))

	body := response.RequireError(http.StatusBadRequest, api.ErrorCodeDurationTooLong)
	assert.Equal(t, new(31), body.Details.Limit)
}

func TestRegistrationMustCloseAfterItOpens(t *testing.T) {
	t.Parallel()
	response := apitest.NewServer(t).NewUser().SendDraft(withOpeningTime("2027-02-01T10:00"), withClosingTime("2027-02-01T10:00"))

	response.RequireFieldError("regClosesAt", api.FieldErrorCodeNotAfterStart)
}
