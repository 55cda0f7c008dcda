package registration

import (
	"context"
	"fmt"
	"time"

	"korak/server/api"
	"korak/server/internal/auth"
	"korak/server/internal/card"
	"korak/server/internal/csvexport"
	"korak/server/internal/localtime"
	"korak/server/internal/optional"
	"korak/server/internal/permission"
	"korak/server/internal/translation"
)

// statusGroups lists the statuses in the order of the export's rows.
var statusGroups = []struct {
	status    api.RegistrationStatus
	messageID string
}{
	{api.RegistrationStatusConfirmed, "attendeesConfirmed"},
	{api.RegistrationStatusWaitlisted, "attendeesWaitlisted"},
	{api.RegistrationStatusCancelledByUser, "attendeesCancelledByUser"},
	{api.RegistrationStatusCancelledByOrganizer, "attendeesCancelledByOrganizer"},
}

// ExportRegistrations returns an event's attendees as CSV, by status and then in order of registration.
func (h *Handler) ExportRegistrations(ctx context.Context, request api.ExportRegistrationsRequestObject) (api.ExportRegistrationsResponseObject, error) {
	if err := permission.RequireAttendeeAccess(ctx, h.DB, request.ID); err != nil {
		return nil, err
	}
	event, err := card.LoadEventCard(ctx, h.DB, request.ID)
	if err != nil {
		return nil, err
	}
	registrations, err := loadEventRegistrations(ctx, h.DB, request.ID)
	if err != nil {
		return nil, err
	}
	translator := translation.NewTranslator(auth.GetCaller(ctx).Language)
	content, err := buildAttendeeTable(registrations, event.StartAt.Location(), translator).Encode()
	if err != nil {
		return nil, fmt.Errorf("export attendees of event %s: %w", request.ID, err)
	}
	disposition := csvexport.BuildContentDisposition(
		translator.RenderMessage("attendeesFileName", nil), event.Title, localtime.FormatDate(event.StartAt))
	return api.ExportRegistrations200TextCsvCharsetUTF8Response{
		Body:          content,
		ContentLength: int64(content.Len()),
		Headers:       api.ExportRegistrations200ResponseHeaders{ContentDisposition: disposition},
	}, nil
}

func buildAttendeeTable(registrations []api.Registration, venueZone *time.Location, translator translation.Translator) *csvexport.Table {
	table := csvexport.NewTable(translator,
		"attendeesName", "attendeesPartner", "attendeesRole", "attendeesStatus", "attendeesRegisteredAt", "attendeesCheckedInAt")
	roleLabels := map[api.DanceRole]string{
		api.DanceRoleLeader:   translator.RenderMessage("attendeesLeader", nil),
		api.DanceRoleFollower: translator.RenderMessage("attendeesFollower", nil),
		api.DanceRoleNone:     "",
	}
	for _, group := range statusGroups {
		statusLabel := translator.RenderMessage(group.messageID, nil)
		for _, registration := range registrations {
			if registration.Status != group.status {
				continue
			}
			table.AddRow(
				registration.AttendeeName,
				optional.GetOrZero(registration.PartnerName),
				roleLabels[registration.DanceRole],
				statusLabel,
				csvexport.FormatTime(&registration.CreatedAt, venueZone),
				csvexport.FormatTime(registration.CheckedInAt, venueZone),
			)
		}
	}
	return table
}
