package notification

import (
	"fmt"
	"time"

	"korak/server/api"
	"korak/server/internal/auth"
	"korak/server/internal/mail"
	"korak/server/internal/translation"
)

const unsubscribeLinkLifetime = 365 * 24 * time.Hour

type mailStyle struct {
	labelMessageID string
	tone           mail.Tone
}

// mailStyles lists the kinds that also go by e-mail.
var mailStyles = map[api.NotificationKind]mailStyle{
	api.NotificationKindEventChanged:          {"mailLabelChanged", mail.ToneWarning},
	api.NotificationKindEventCancelled:        {"mailLabelCancelled", mail.ToneDanger},
	api.NotificationKindRegistrationCancelled: {"mailLabelRegistrationCancelled", mail.ToneDanger},
	api.NotificationKindPromoted:              {"mailLabelPromoted", mail.ToneSuccess},
	api.NotificationKindOrganizerMessage:      {"mailLabelMessage", mail.ToneAccent},
	api.NotificationKindSchoolInvite:          {"mailLabelInvitation", mail.ToneAccent},
}

type mailComposer struct {
	signer    *auth.Signer
	publicURL string
}

func (c mailComposer) composeMessage(queued *queuedMail) (mail.Message, error) {
	renderer := queued.newRenderer(translation.NewTranslator(queued.Language))
	style := mailStyles[queued.Kind]
	if renderer.isLastMinute() {
		style.labelMessageID = "mailLabelLastMinuteChange"
	}
	label := renderer.RenderMessage(style.labelMessageID, nil)
	content := mail.Content{
		Language:   queued.Language,
		Subject:    label + ": " + renderer.Title,
		Badge:      &mail.Badge{Label: label, Tone: style.tone},
		Heading:    renderer.Title,
		Paragraphs: []string{renderer.renderBody(queued.Kind)},
	}

	switch {
	case queued.UserID == nil:
		content.Paragraphs = renderer.renderPendingInvite(queued.Email)
		content.Button = c.buildLink(renderer, "mailJoinTeam", "/organizer")
		content.Footer = renderer.RenderMessage("mailInvitationFooter", nil)
		return mail.ComposeMessage(queued.Email, content)
	case queued.EventID == nil:
		content.Button = c.buildLink(renderer, "mailOpenSchool", "/schools/"+*queued.SchoolID)
		content.Footer = renderer.RenderMessage("mailTeamFooter", nil)
	default:
		content.Facts = renderer.listEventFacts()
		content.Button = c.buildLink(renderer, "mailOpenEvent", "/events/"+*queued.EventID)
		content.Footer = renderer.RenderMessage("mailEventFooter", nil)
	}

	token, err := c.signer.SignToken(auth.PurposeUnsubscribe, *queued.UserID, queued.CreatedAt.Add(unsubscribeLinkLifetime))
	if err != nil {
		return mail.Message{}, fmt.Errorf("sign unsubscribe token: %w", err)
	}
	content.FooterLink = c.buildLink(renderer, "mailUnsubscribe", "/unsubscribe?token="+token)
	message, err := mail.ComposeMessage(queued.Email, content)
	message.OneClickUnsubscribeURL = c.publicURL + api.BasePath + "/email-unsubscriptions?token=" + token
	return message, err
}

func (c mailComposer) buildLink(renderer bodyRenderer, labelMessageID, path string) *mail.Link {
	return &mail.Link{Label: renderer.RenderMessage(labelMessageID, nil), URL: c.publicURL + path}
}

func (r bodyRenderer) listEventFacts() []mail.Fact {
	facts := []mail.Fact{
		{Label: r.RenderMessage("mailWhen", nil), Value: r.formatDateTime(r.StartAt)},
		{Label: r.RenderMessage("mailWhere", nil), Value: joinNonEmpty([]string{r.Venue, r.Address, r.City}, ", ")},
	}
	if r.HostName != "" {
		facts = append(facts, mail.Fact{Label: r.RenderMessage("mailHost", nil), Value: r.HostName})
	}
	return facts
}

func (r bodyRenderer) renderPendingInvite(email string) []string {
	invitationMessageID := "mailInvitedAsTeacher"
	if r.MemberRole == api.MemberRoleAdmin {
		invitationMessageID = "mailInvitedAsAdmin"
	}
	return []string{
		r.RenderMessage(invitationMessageID, nil),
		r.RenderMessage("mailSignInToJoin", translation.Values{"Email": email}),
	}
}
