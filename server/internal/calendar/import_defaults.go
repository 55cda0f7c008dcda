package calendar

import (
	"cmp"
	"time"

	"korak/server/api"
	"korak/server/internal/catalog"
	"korak/server/internal/event"
	"korak/server/internal/optional"
	"korak/server/internal/validation"
)

// importDefaults is what every draft of one import shares.
type importDefaults struct {
	hostKind api.ProfileKind
	hostID   string
	zone     *time.Location
	input    api.EventInput
}

// parseDefaults validates the parameters up front, so that a preview fails whenever its import would.
func parseDefaults(params api.ImportCalendarParams) (importDefaults, error) {
	var validator validation.Validator
	defaults := importDefaults{zone: validator.CheckTimeZone(params.TimeZone), input: api.EventInput{
		Type:     params.Type,
		Level:    cmp.Or(optional.GetOrZero(params.Level), api.EventLevelAll),
		Styles:   catalog.CheckStyles(&validator, "style", params.Style),
		City:     validator.CheckText("city", params.City, 1, event.MaxCityLength),
		Lat:      params.Lat,
		Lng:      params.Lng,
		TimeZone: params.TimeZone,
	}}

	switch schoolID, teacherID := optional.GetOrZero(params.SchoolID), optional.GetOrZero(params.TeacherID); {
	case schoolID != "" && teacherID != "":
		validator.AddError("teacherId", api.FieldErrorCodeInvalid, "cannot be combined with schoolId")
	case schoolID != "":
		defaults.hostKind, defaults.hostID, defaults.input.SchoolID = api.ProfileKindSchool, schoolID, &schoolID
	case teacherID != "":
		defaults.hostKind, defaults.hostID, defaults.input.TeacherIds = api.ProfileKindTeacher, teacherID, &[]string{teacherID}
	default:
		validator.AddError("schoolId", api.FieldErrorCodeRequired, "or teacherId is required")
	}
	return defaults, validator.Err()
}
