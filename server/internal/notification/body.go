package notification

import (
	"slices"
	"strings"
	"time"

	"korak/server/api"
	"korak/server/internal/translation"
)

// bodyRenderer words one notification in one language.
type bodyRenderer struct {
	translation.Translator
	parameters
	createdAt time.Time
}

func (r bodyRenderer) renderBody(kind api.NotificationKind) string {
	switch kind {
	case api.NotificationKindEventChanged:
		return r.renderChange()
	case api.NotificationKindEventCancelled:
		return r.renderCancellation()
	case api.NotificationKindNewEvent:
		return r.renderNewEvent()
	case api.NotificationKindOrganizerMessage:
		return r.Message
	case api.NotificationKindPromoted:
		return joinSentences(r.RenderMessage("notificationPromoted", nil), r.renderAffectedDates())
	case api.NotificationKindRegistrationCancelled:
		return joinSentences(r.RenderMessage("notificationRegistrationCancelled", nil), r.renderAffectedDates())
	case api.NotificationKindSchoolInvite:
		return r.renderInvite()
	case api.NotificationKindTeacherListed:
		return r.RenderMessage("notificationTeacherListed", nil)
	case api.NotificationKindEventReminder:
		return joinDetails(r.RenderMessage("notificationReminder", nil), r.formatUpcomingTime(r.StartAt), r.Venue)
	case api.NotificationKindRegistrationOpened:
		return r.RenderMessage("notificationRegistrationOpened", nil)
	}
	return ""
}

func (r bodyRenderer) renderChange() string {
	var sentences []string
	isStartChanged := slices.Contains(r.Change.Fields, api.ChangedFieldStartAt)
	if isStartChanged {
		sentences = append(sentences, r.renderTimeChange("notificationStartChanged", r.Change.PreviousStartAt, r.StartAt))
	}
	isEndImplied := isStartChanged && r.EndAt.Sub(r.StartAt) == r.Change.PreviousEndAt.Sub(r.Change.PreviousStartAt)
	if slices.Contains(r.Change.Fields, api.ChangedFieldEndAt) && !isEndImplied {
		sentences = append(sentences, r.renderTimeChange("notificationEndChanged", r.Change.PreviousEndAt, r.EndAt))
	}
	isDateMentioned := len(sentences) > 0
	if slices.Contains(r.Change.Fields, api.ChangedFieldVenue) {
		sentences = append(sentences, r.renderVenueChange())
	}
	if !isDateMentioned || r.OccurrenceCount > 1 {
		sentences = append(sentences, r.renderAffectedDates())
	}
	return joinSentences(sentences...)
}

func (r bodyRenderer) renderTimeChange(messageID string, previous, current time.Time) string {
	if previous.Format(time.DateOnly) == current.Format(time.DateOnly) {
		return r.RenderMessage(messageID, translation.Values{"Current": r.formatUpcomingTime(current), "Previous": previous.Format(timeLayout)})
	}
	return r.RenderMessage(messageID, translation.Values{"Current": r.formatDateTime(current), "Previous": r.formatDateTime(previous)})
}

// renderVenueChange names the venue, and its address and city where they changed.
func (r bodyRenderer) renderVenueChange() string {
	previous, current := []string{r.Change.PreviousVenue}, []string{r.Venue}
	if r.Change.PreviousAddress != r.Address {
		previous, current = append(previous, r.Change.PreviousAddress), append(current, r.Address)
	}
	if r.Change.PreviousCity != r.City {
		previous, current = append(previous, r.Change.PreviousCity), append(current, r.City)
	}
	if slices.Equal(previous, current) {
		return r.RenderMessage("notificationCoordinatesChanged", nil)
	}
	return r.RenderMessage("notificationVenueChanged",
		translation.Values{"Current": joinNonEmpty(current, ", "), "Previous": joinNonEmpty(previous, ", ")})
}

func (r bodyRenderer) renderCancellation() string {
	values := translation.Values{"Date": r.formatDate(r.StartAt)}
	if r.OccurrenceCount > 1 {
		return r.RenderMessage("notificationSeriesCancelled", values)
	}
	return r.RenderMessage("notificationEventCancelled", values)
}

func (r bodyRenderer) renderNewEvent() string {
	details := []string{r.RenderMessage("notificationNew", nil), r.HostName}
	if r.OccurrenceCount > 1 {
		details = append(details, r.RenderMessage("notificationDateCount", translation.Values{"Count": r.OccurrenceCount}))
	} else {
		details = append(details, r.formatDateTime(r.StartAt))
	}
	if r.OtherEventCount > 0 {
		details = append(details, r.RenderMessage("notificationOtherEventCount", translation.Values{"Count": r.OtherEventCount}))
	}
	return joinDetails(details...)
}

func (r bodyRenderer) renderInvite() string {
	if r.MemberRole == api.MemberRoleAdmin {
		return r.RenderMessage("notificationInvitedAsAdmin", nil)
	}
	return r.RenderMessage("notificationInvitedAsTeacher", nil)
}

// renderAffectedDates says which occurrences of a series are meant, since they share one title.
func (r bodyRenderer) renderAffectedDates() string {
	switch {
	case !r.IsSeries:
		return ""
	case r.OccurrenceCount == 1:
		return r.RenderMessage("notificationAffectedDate", translation.Values{"Date": r.formatDate(r.StartAt)})
	default:
		return r.RenderMessage("notificationAffectedDates", translation.Values{"Date": r.formatDate(r.StartAt), "Count": r.OccurrenceCount})
	}
}

func joinSentences(sentences ...string) string { return joinNonEmpty(sentences, " ") }

func joinDetails(details ...string) string { return joinNonEmpty(details, " · ") }

func joinNonEmpty(parts []string, separator string) string {
	return strings.Join(slices.DeleteFunc(parts, func(part string) bool { return part == "" }), separator)
}
