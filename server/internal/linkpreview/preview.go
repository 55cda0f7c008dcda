package linkpreview

import (
	"cmp"
	"strings"

	"korak/server/api"
	"korak/server/internal/catalog"
	"korak/server/internal/localtime"
	"korak/server/internal/optional"
	"korak/server/internal/translation"
)

const maxDescriptionLength = 200

// preview holds the values of head.gohtml, as plain text.
type preview struct {
	Title          string
	Description    string
	URL            string
	ImageURL       string
	StructuredData *schemaEvent
}

type previewBuilder struct {
	translation.Translator
	publicURL string
}

func (b previewBuilder) buildDefault() preview {
	return preview{Description: b.RenderMessage("previewDefaultDescription", nil), ImageURL: b.buildImageURL(nil, nil)}
}

func (b previewBuilder) buildEvent(event api.EventDetail) preview {
	page := preview{
		Title:       event.Title,
		Description: buildDescription(b.formatEventTime(event)+" · "+event.Venue+", "+event.City, event.Description),
		URL:         b.publicURL + "/events/" + event.ID,
		ImageURL:    b.buildImageURL(event.CoverURL, event.Styles),
	}
	if event.Status == api.EventStatusCancelled {
		page.Title = b.RenderMessage("previewCancelledTitle", translation.Values{"Title": event.Title})
	}
	page.StructuredData = b.buildSchemaEvent(event, page)
	return page
}

func (b previewBuilder) buildProfile(profile api.Profile) preview {
	roleOrKind := cmp.Or(string(optional.GetOrZero(profile.Role)), string(profile.Kind))
	return preview{
		Title:       profile.Name,
		Description: buildDescription(b.RenderMessage("previewProfile_"+roleOrKind, nil)+" · "+profile.City, profile.Bio),
		URL:         b.buildProfileURL(profile.Kind, profile.ID),
		ImageURL:    b.buildImageURL(profile.PhotoURL, profile.Styles),
	}
}

// formatEventTime adds the end only to an event of several days. The API's times are in venue time.
func (b previewBuilder) formatEventTime(event api.EventDetail) string {
	text := b.FormatTime("previewDateTimeFormat", event.StartAt)
	if firstDate, lastDate := localtime.GetDateRange(event.StartAt, event.EndAt, event.StartAt.Location()); firstDate != lastDate {
		text += " – " + b.FormatTime("previewDateTimeFormat", event.EndAt)
	}
	return text
}

func (b previewBuilder) buildProfileURL(kind api.ProfileKind, profileID string) string {
	return b.publicURL + "/" + string(kind) + "s/" + profileID
}

func (b previewBuilder) buildImageURL(photoURL *string, styles catalog.StyleSlugs) string {
	return b.publicURL + cmp.Or(optional.GetOrZero(photoURL), "/previews/"+string(styles.Family())+".png")
}

// buildDescription returns one line that starts with summary, because chat apps cut off the rest.
func buildDescription(summary, body string) string {
	description := summary
	if body != "" {
		description += " · " + strings.Join(strings.Fields(body), " ")
	}
	if characters := []rune(description); len(characters) > maxDescriptionLength {
		return string(characters[:maxDescriptionLength-1]) + "…"
	}
	return description
}
