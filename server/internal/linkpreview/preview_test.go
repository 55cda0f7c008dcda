package linkpreview_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"korak/server/api"
	"korak/server/test/apitest"
)

func TestEventPreviewHasTitle(t *testing.T) {
	t.Parallel()
	server := newServer(t)

	page := fetchPage(server, server.PublishEvent(apitest.WithTitle("Plesni večer")).Path())

	assert.Equal(t, "Plesni večer · Korak", page.findCapture(`<title>(.*?)</title>`))
	assert.Equal(t, "Plesni večer", page.getMetaContent("og:title"))
	assert.Equal(t, "Plesni večer", page.getMetaContent("twitter:title"))
}

func TestTitleMarksCancelledEvent(t *testing.T) {
	t.Parallel()
	server := newServer(t)

	page := fetchPage(server, server.PublishEvent().Cancel().Path())

	assert.Equal(t, "Cancelled: Evening class", page.getMetaContent("og:title"))
}

func TestDescriptionStartsWithVenueTimeVenueAndCity(t *testing.T) {
	t.Parallel()
	server := newServer(t)

	page := fetchPage(server, server.PublishEvent(withDescription("Bring shoes.\n\nNo partner needed.")).Path())

	assert.Equal(t, "Tue 2 Feb 2027, 19:00 · Dvorana Tabor, Ljubljana · Bring shoes. No partner needed.", page.getMetaContent("og:description"))
}

func TestDescriptionHasEndOnlyForSeveralDays(t *testing.T) {
	t.Parallel()
	server := newServer(t)
	for endAt, expectedTime := range map[string]string{
		"2027-02-06T02:00": "Fri 5 Feb 2027, 21:00",
		"2027-02-07T18:00": "Fri 5 Feb 2027, 21:00 – Sun 7 Feb 2027, 18:00",
	} {
		page := fetchPage(server, server.PublishEvent(apitest.WithTimes("2027-02-05T21:00", endAt)).Path())

		assert.Equal(t, expectedTime+" · Dvorana Tabor, Ljubljana", page.getMetaContent("og:description"))
	}
}

func TestLongDescriptionIsTruncatedByCharacters(t *testing.T) {
	t.Parallel()
	server := newServer(t)

	page := fetchPage(server, server.PublishEvent(withDescription(strings.Repeat("č", 20_000))).Path())

	assert.Regexp(t, `^.{198}č…$`, page.getMetaContent("og:description"))
}

func TestLanguageFollowsAcceptLanguage(t *testing.T) {
	t.Parallel()
	server := newServer(t)
	event := server.PublishEvent()
	for acceptLanguage, expected := range map[string]string{
		"sl-SI,sl;q=0.9,en;q=0.8": "tor., 2. feb. 2027, 19:00",
		"de-AT":                   "Tue 2 Feb 2027, 19:00",
		";;q=":                    "Tue 2 Feb 2027, 19:00",
	} {
		response := server.NewGuest().GetFromOrigin(event.Path(), map[string]string{"Accept-Language": acceptLanguage})

		assert.Contains(t, string(response.Body), expected, acceptLanguage)
	}
}

func TestImageIsCoverPhoto(t *testing.T) {
	t.Parallel()
	server := newServer(t)
	organizer := server.NewUser()
	photoURL := organizer.UploadPhoto()

	page := fetchPage(server, organizer.PublishEvent(apitest.WithCover(photoURL)).Path())

	assert.Equal(t, apitest.PublicURL+photoURL, page.getMetaContent("og:image"))
}

func TestImageWithoutPhotoIsArtworkOfFirstStyle(t *testing.T) {
	t.Parallel()
	server := newServer(t)

	page := fetchPage(server, server.PublishEvent(apitest.WithStyles("lindy-hop", "salsa")).Path())

	assert.Equal(t, apitest.PublicURL+"/previews/swing.png", page.getMetaContent("og:image"))
}

func TestSchoolPreviewDescribesProfile(t *testing.T) {
	t.Parallel()
	server := newServer(t)
	admin := server.NewUser()
	school := admin.CreateSchool(apitest.WithPhoto(admin.UploadPhoto()), func(input *api.ProfileInput) { input.Bio = new("Since 1998.") })

	page := fetchPage(server, "/schools/"+school.ID)

	assert.Equal(t, "Studio Ritem", page.getMetaContent("og:title"))
	assert.Equal(t, "Dance school · Ljubljana · Since 1998.", page.getMetaContent("og:description"))
	assert.Equal(t, apitest.PublicURL+*school.PhotoURL, page.getMetaContent("og:image"))
	assert.Equal(t, apitest.PublicURL+"/schools/"+school.ID, page.getMetaContent("og:url"))
}

func TestTeacherPreviewNamesRole(t *testing.T) {
	t.Parallel()
	server := newServer(t)
	for role, expected := range map[api.TeacherRole]string{"teacher": "Dance teacher", "artist": "Artist", "DJ": "DJ", "musician": "Musician"} {
		teacher := server.NewUser().CreateTeacher(func(input *api.ProfileInput) { input.Role = &role })

		assert.Equal(t, expected+" · Ljubljana", fetchPage(server, "/teachers/"+teacher.ID).getMetaContent("og:description"))
	}
}

func BenchmarkEventPage(b *testing.B) {
	server := newServer(b)
	event := server.PublishEvent()
	for b.Loop() {
		fetchPage(server, event.Path()).RequireSuccess()
	}
}
