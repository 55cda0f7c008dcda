package event

import (
	"context"
	"slices"
	"time"

	"korak/server/api"
	"korak/server/internal/database"
	"korak/server/internal/localtime"
)

const lastMinuteWindow = 24 * time.Hour

// edit is the stored and the submitted values of the occurrence that the organizer opened.
// Their difference is what applies to each occurrence in scope.
type edit struct {
	before, after           content
	beforeTimes, afterTimes localSchedule
}

func applyChange[T comparable](field *T, before, after T) {
	if before != after {
		*field = after
	}
}

func (e edit) listAddedTeachers() []string {
	return subtractIDs(e.after.TeacherIDs, e.before.TeacherIDs)
}

func (e edit) applyToRecord(ctx context.Context, tx *database.Tx, stored record) (edited record, err error) {
	edited = stored
	edited.content = e.applyToContent(stored.content)
	if edited.schedule, err = e.applyToSchedule(stored.schedule); err != nil {
		return record{}, err
	}
	err = enforceOptOuts(ctx, tx, &edited, e.listAddedTeachers())
	return edited, err
}

func (e edit) applyToContent(target content) content {
	before, after := e.before, e.after
	applyChange(&target.Title, before.Title, after.Title)
	applyChange(&target.Type, before.Type, after.Type)
	applyChange(&target.Level, before.Level, after.Level)
	applyChange(&target.Venue, before.Venue, after.Venue)
	applyChange(&target.Address, before.Address, after.Address)
	applyChange(&target.City, before.City, after.City)
	applyChange(&target.coordinates, before.coordinates, after.coordinates)
	applyChange(&target.SchoolID, before.SchoolID, after.SchoolID)
	applyChange(&target.Description, before.Description, after.Description)
	applyChange(&target.PriceText, before.PriceText, after.PriceText)
	applyChange(&target.CoverPhotoID, before.CoverPhotoID, after.CoverPhotoID)
	applyChange(&target.WebsiteURL, before.WebsiteURL, after.WebsiteURL)
	applyChange(&target.Capacity, before.Capacity, after.Capacity)
	applyChange(&target.RoleRequired, before.RoleRequired, after.RoleRequired)
	applyChange(&target.MaxRoleImbalance, before.MaxRoleImbalance, after.MaxRoleImbalance)
	applyChange(&target.RegistrationOpen, before.RegistrationOpen, after.RegistrationOpen)
	if !target.RoleRequired {
		target.MaxRoleImbalance = 0
	}
	if !slices.Equal(before.Styles, after.Styles) {
		target.Styles = after.Styles
	}
	if !slices.Equal(before.TeacherIDs, after.TeacherIDs) {
		target.TeacherIDs = after.TeacherIDs
	}
	return target
}

func (e edit) applyToSchedule(target schedule) (schedule, error) {
	if e.beforeTimes == e.afterTimes {
		return target, nil
	}
	local, err := target.convertToLocal()
	if err != nil {
		return schedule{}, err
	}
	return e.applyToLocalSchedule(local).resolveInstants()
}

func (e edit) applyToLocalSchedule(target localSchedule) localSchedule {
	before, after := e.beforeTimes, e.afterTimes
	target = target.moveStart(shiftWallClock(target.start, before.start, after.start))
	target.end = shiftWallClock(target.end, before.end, after.end)
	applyChange(&target.zone, before.zone, after.zone)
	applyChange(&target.regOpens, before.regOpens, after.regOpens)
	// A new closing time applies to each occurrence as an offset from its own start.
	if !before.regCloses.Equal(after.regCloses) {
		target.regCloses = after.moveStart(target.start).regCloses
	}
	return target
}

// shiftWallClock applies the change from before to after as a day offset plus the new time of day.
func shiftWallClock(target, before, after time.Time) time.Time {
	if before.Equal(after) {
		return target
	}
	return localtime.GetDate(target).Add(after.Sub(localtime.GetDate(before)))
}

// listChangedFields returns the changes that attendees and followers are told about.
func listChangedFields(before, after record) []api.ChangedField {
	var fields []api.ChangedField
	if !before.StartAt.Equal(after.StartAt) {
		fields = append(fields, api.ChangedFieldStartAt)
	}
	if !before.EndAt.Equal(after.EndAt) {
		fields = append(fields, api.ChangedFieldEndAt)
	}
	if before.Venue != after.Venue || before.Address != after.Address || before.City != after.City ||
		before.Lat != after.Lat || before.Lng != after.Lng {
		fields = append(fields, api.ChangedFieldVenue)
	}
	return fields
}

func describeChange(before, after record, now time.Time) (api.EventChange, error) {
	zone, err := localtime.LoadZone(before.TimeZone)
	if err != nil {
		return api.EventChange{}, err
	}
	return api.EventChange{
		Fields:          listChangedFields(before, after),
		IsLastMinute:    min(before.StartAt.Sub(now), after.StartAt.Sub(now)) <= lastMinuteWindow,
		ChangedAt:       now,
		PreviousStartAt: before.StartAt.In(zone),
		PreviousEndAt:   before.EndAt.In(zone),
		PreviousVenue:   before.Venue,
		PreviousAddress: before.Address,
		PreviousCity:    before.City,
	}, nil
}
