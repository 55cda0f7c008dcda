package linkpreview_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"korak/server/api"
	"korak/server/test/apitest"
)

func TestStructuredDataDescribesEvent(t *testing.T) {
	t.Parallel()
	server := newServer(t)
	organizer := server.NewUser()
	school, teacher := organizer.CreateSchool(), organizer.CreateTeacher()
	event := organizer.PublishEvent(apitest.WithSchool(school.ID), apitest.WithTeachers(teacher.ID), withDescription("Bring shoes."))

	assert.JSONEq(t, `{
		"@context": "https://schema.org",
		"@type": "Event",
		"name": "Evening class",
		"description": "Bring shoes.",
		"url": "https://korak.example/events/`+event.ID+`",
		"image": "https://korak.example/previews/salsa.png",
		"startDate": "2027-02-02T19:00:00+01:00",
		"endDate": "2027-02-02T20:30:00+01:00",
		"eventStatus": "https://schema.org/EventScheduled",
		"location": {"@type": "Place", "name": "Dvorana Tabor", "address": {"@type": "PostalAddress", "addressLocality": "Ljubljana"}},
		"organizer": {"@type": "Organization", "name": "Studio Ritem", "url": "https://korak.example/schools/`+school.ID+`"},
		"performer": [{"@type": "Person", "name": "Maja Kovač", "url": "https://korak.example/teachers/`+teacher.ID+`"}]
	}`, fetchPage(server, event.Path()).getStructuredData())
}

func TestStructuredDataHasCancelledStatus(t *testing.T) {
	t.Parallel()
	server := newServer(t)

	page := fetchPage(server, server.PublishEvent().Cancel().Path())

	assert.Contains(t, page.getStructuredData(), `"eventStatus":"https://schema.org/EventCancelled"`)
}

func TestStructuredDataHasCoordinatesOfPin(t *testing.T) {
	t.Parallel()
	server := newServer(t)
	event := server.PublishEvent(apitest.WithLocation("Ljubljana", 46.05, 14.51), func(input *api.EventInput) { input.HasPin = new(true) })

	assert.Contains(t, fetchPage(server, event.Path()).getStructuredData(), `"latitude":46.05,"longitude":14.51`)
}
