package event

import (
	"context"
	"slices"
	"time"

	"korak/server/api"
	"korak/server/internal/catalog"
	"korak/server/internal/database"
	"korak/server/internal/localtime"
	"korak/server/internal/optional"
	"korak/server/internal/photo"
	"korak/server/internal/validation"
)

// Text limits, in code points.
const (
	MinTitleLength       = 3
	MaxTitleLength       = 120
	MaxVenueLength       = 200
	MaxAddressLength     = 200
	MaxCityLength        = 120
	MaxDescriptionLength = 20_000
	maxPriceTextLength   = 200
)

const maxTeacherCount = 100

// parseInput validates and normalizes each field. resolveInstants checks the times against each other.
func parseInput(ctx context.Context, querier database.Querier, input api.EventInput) (content, localSchedule, error) {
	var validator validation.Validator
	parsed, times := checkContent(&validator, input), checkSchedule(&validator, input)
	err := validator.Err()
	if err == nil {
		parsed.CoverPhotoID, err = photo.ResolveURL(ctx, querier, "coverUrl", input.CoverURL)
	}
	return parsed, times, err
}

func checkContent(validator *validation.Validator, input api.EventInput) content {
	if input.MaxRoleImbalance != nil && !optional.GetOrZero(input.RoleRequired) {
		validator.AddError("maxRoleImbalance", api.FieldErrorCodeInvalid, "requires roleRequired")
	}
	return content{
		coordinates:      coordinates{Lat: input.Lat, Lng: input.Lng, HasPin: optional.GetOrZero(input.HasPin)},
		Title:            validator.CheckText("title", input.Title, MinTitleLength, MaxTitleLength),
		Type:             input.Type,
		Level:            input.Level,
		Styles:           catalog.CheckStyles(validator, "styles", input.Styles),
		Venue:            validator.CheckText("venue", input.Venue, 1, MaxVenueLength),
		Address:          validator.CheckText("address", optional.GetOrZero(input.Address), 0, MaxAddressLength),
		City:             validator.CheckText("city", input.City, 1, MaxCityLength),
		SchoolID:         optional.GetOrZero(input.SchoolID),
		TeacherIDs:       checkTeacherIDs(validator, optional.GetOrZero(input.TeacherIds)),
		Description:      validator.CheckText("description", optional.GetOrZero(input.Description), 0, MaxDescriptionLength),
		PriceText:        validator.CheckText("priceText", optional.GetOrZero(input.PriceText), 0, maxPriceTextLength),
		WebsiteURL:       validator.CheckWebsiteURL("websiteUrl", optional.GetOrZero(input.WebsiteURL)),
		Capacity:         optional.GetOrZero(input.Capacity),
		RoleRequired:     optional.GetOrZero(input.RoleRequired),
		MaxRoleImbalance: optional.GetOrZero(input.MaxRoleImbalance),
		RegistrationOpen: optional.GetOrZero(input.RegistrationOpen),
	}
}

// checkTeacherIDs returns the ids in order, without duplicates.
func checkTeacherIDs(validator *validation.Validator, teacherIDs []string) []string {
	if len(teacherIDs) > maxTeacherCount {
		validator.AddLimitError("teacherIds", api.FieldErrorCodeTooMany, maxTeacherCount,
			"has %d items; the limit is %d", len(teacherIDs), maxTeacherCount)
		return nil
	}
	var distinctIDs []string
	for _, teacherID := range teacherIDs {
		if !slices.Contains(distinctIDs, teacherID) {
			distinctIDs = append(distinctIDs, teacherID)
		}
	}
	return distinctIDs
}

func checkSchedule(validator *validation.Validator, input api.EventInput) localSchedule {
	times := localSchedule{
		zone:  validator.CheckTimeZone(input.TimeZone),
		start: checkTime(validator, "startAt", input.StartAt, localtime.ParseWallClock),
		end:   checkTime(validator, "endAt", input.EndAt, localtime.ParseWallClock),
	}
	if input.RegOpensAt != nil {
		times.regOpens = checkTime(validator, "regOpensAt", *input.RegOpensAt, localtime.ParseWallClock)
	}
	if input.RegClosesAt != nil {
		times.regCloses = checkTime(validator, "regClosesAt", *input.RegClosesAt, localtime.ParseWallClock)
	}
	return times
}

func checkTime(validator *validation.Validator, field, text string, parse func(string) (time.Time, error)) time.Time {
	value, err := parse(text)
	if err != nil {
		validator.AddError(field, api.FieldErrorCodeInvalid, "%q does not exist in the calendar", text)
	}
	checkYear(validator, field, value)
	return value
}

// convertUpdate returns the fields that an update shares with a create request.
func convertUpdate(update api.EventUpdate) api.EventInput {
	return api.EventInput{
		Title: update.Title, Type: update.Type, Level: update.Level, Styles: update.Styles,
		StartAt: update.StartAt, EndAt: update.EndAt, TimeZone: update.TimeZone, Recurrence: update.Recurrence,
		Venue: update.Venue, Address: update.Address, City: update.City, Lat: update.Lat, Lng: update.Lng, HasPin: update.HasPin,
		SchoolID: update.SchoolID, TeacherIds: update.TeacherIds,
		Description: update.Description, PriceText: update.PriceText, CoverURL: update.CoverURL, WebsiteURL: update.WebsiteURL,
		Capacity: update.Capacity, RoleRequired: update.RoleRequired, MaxRoleImbalance: update.MaxRoleImbalance,
		RegistrationOpen: update.RegistrationOpen, RegOpensAt: update.RegOpensAt, RegClosesAt: update.RegClosesAt,
	}
}
