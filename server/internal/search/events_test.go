package search_test

import (
	"fmt"
	"net/url"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"korak/server/api"
	"korak/server/test/apitest"
)

// startServer marks the test as parallel, and returns an organizer and a guest of a new server.
func startServer(t *testing.T) (organizer, guest *apitest.Client) {
	t.Parallel()
	server := apitest.NewServer(t)
	return server.NewUser(), server.NewGuest()
}

func withType(eventType api.EventType) apitest.EventOption {
	return func(input *api.EventInput) { input.Type = eventType }
}

func withLevel(level api.EventLevel) apitest.EventOption {
	return func(input *api.EventInput) { input.Level = level }
}

func TestSearchEventsSortsByStart(t *testing.T) {
	organizer, guest := startServer(t)
	later := organizer.PublishEvent(apitest.WithTimes("2027-03-01T19:00", "2027-03-01T20:00"))
	earlier := organizer.PublishEvent()

	assert.Equal(t, []string{earlier.ID, later.ID}, guest.SearchEventIDs(""))
}

func TestSearchEventsListsOnlyPublishedEvents(t *testing.T) {
	organizer, _ := startServer(t)
	published := organizer.PublishEvent()
	organizer.CreateDraft()
	organizer.PublishEvent().Cancel()

	assert.Equal(t, []string{published.ID}, organizer.SearchEventIDs(""))
}

func TestSearchEventsListsLongestEventUntilItEnds(t *testing.T) {
	organizer, guest := startServer(t)
	event := organizer.PublishEvent(apitest.WithTimes("2027-02-01T10:00", "2027-03-04T10:00"))

	guest.Server.Clock.SetTime(event.EndAt.Add(-time.Second))
	assert.Equal(t, []string{event.ID}, guest.SearchEventIDs(""))
	guest.Server.Clock.SetTime(event.EndAt)
	assert.Empty(t, guest.SearchEventIDs(""))
}

func TestStyleFilterMatchesExactSlug(t *testing.T) {
	organizer, guest := startServer(t)
	salsa := organizer.PublishEvent(apitest.WithStyles("bachata", "salsa"))
	organizer.PublishEvent(apitest.WithStyles("salsa-cuban"))
	organizer.PublishEvent(apitest.WithStyles("ballet"))

	assert.Equal(t, []string{salsa.ID}, guest.SearchEventIDs("style=salsa"))
}

func TestFilterMatchesAnyOfItsValues(t *testing.T) {
	organizer, guest := startServer(t)
	swing := organizer.PublishEvent(apitest.WithStyles("swing"), withType(api.EventTypeSocial))
	other := organizer.PublishEvent(apitest.WithStyles("other"), withType(api.EventTypeWorkshop))
	organizer.PublishEvent()

	assert.ElementsMatch(t, []string{swing.ID, other.ID}, guest.SearchEventIDs("style=swing&style=other"))
	assert.ElementsMatch(t, []string{swing.ID, other.ID}, guest.SearchEventIDs("type=social&type=workshop"))
}

func TestEventMustMatchEveryFilter(t *testing.T) {
	organizer, guest := startServer(t)
	swingSocial := organizer.PublishEvent(apitest.WithStyles("swing"), withType(api.EventTypeSocial))
	organizer.PublishEvent(apitest.WithStyles("swing"))
	organizer.PublishEvent(withType(api.EventTypeSocial))

	assert.Equal(t, []string{swingSocial.ID}, guest.SearchEventIDs("style=swing&type=social"))
}

func TestLevelFilterAlsoMatchesLevelAll(t *testing.T) {
	organizer, guest := startServer(t)
	advanced := organizer.PublishEvent(withLevel(api.EventLevelAdvanced))
	allLevels := organizer.PublishEvent(withLevel(api.EventLevelAll))
	organizer.PublishEvent(withLevel(api.EventLevelBeginner))

	assert.ElementsMatch(t, []string{advanced.ID, allLevels.ID}, guest.SearchEventIDs("level=advanced"))
}

func TestTeacherFilterMatchesListedTeacher(t *testing.T) {
	organizer, guest := startServer(t)
	teacher := guest.Server.NewUser().CreateTeacher()
	event := organizer.PublishEvent(apitest.WithTeachers(teacher.ID))
	organizer.PublishEvent()

	assert.Equal(t, []string{event.ID}, guest.SearchEventIDs("teacherId="+teacher.ID))
}

func TestSchoolFilterMatchesPublishedEventsOfHost(t *testing.T) {
	organizer, guest := startServer(t)
	event := organizer.PublishEvent()
	organizer.CreateDraft(apitest.WithSchool(*event.SchoolID))
	organizer.PublishEvent()

	assert.Equal(t, []string{event.ID}, guest.SearchEventIDs("schoolId="+*event.SchoolID))
}

func TestEventsWithOneStartFillDistinctPages(t *testing.T) {
	organizer, guest := startServer(t)
	school := organizer.CreateSchool()
	var expectedIDs, actualIDs []string
	for range 45 {
		expectedIDs = append(expectedIDs, organizer.PublishEvent(apitest.WithSchool(school.ID)).ID)
	}

	for index, expectedCount := range []int{20, 20, 5} {
		query := fmt.Sprintf("page=%d", index+1)
		page := guest.SearchEvents(query)
		assert.Len(t, page.Items, expectedCount)
		assert.Equal(t, expectedCount == 20, page.HasMore)
		actualIDs = append(actualIDs, guest.SearchEventIDs(query)...)
	}

	assert.ElementsMatch(t, expectedIDs, actualIDs)
}

func TestSearchEventsAcceptsParametersAtTheirLimits(t *testing.T) {
	_, guest := startServer(t)
	for _, query := range []string{
		"q=" + url.QueryEscape(" "+strings.Repeat("č", 200)+" "),
		"page=500",
		"lat=-90&lng=180&radiusKm=20040",
		"startDate=0001-01-01&endDate=9999-12-31",
		"endsAfter=9999-12-31T23:59:59Z",
		strings.Repeat("style=salsa&", 100),
	} {
		guest.Get("/events?" + query).RequireSuccess()
	}
}

func TestSearchEventsNamesInvalidParameter(t *testing.T) {
	_, guest := startServer(t)
	for _, testCase := range []struct {
		query, expectedField string
		expectedCode         api.FieldErrorCode
	}{
		{"q=" + strings.Repeat("a", 201), "q", api.FieldErrorCodeTooLong},
		{"page=501", "page", api.FieldErrorCodeTooLarge},
		{"page=0", "page", api.FieldErrorCodeTooSmall},
		{"style=macarena", "style", api.FieldErrorCodeUnknownValue},
		{strings.Repeat("style=salsa&", 101), "style", api.FieldErrorCodeTooMany},
		{"lat=46", "lng", api.FieldErrorCodeRequired},
		{"lat=NaN&lng=14", "lat", api.FieldErrorCodeInvalid},
		{"radiusKm=5", "radiusKm", api.FieldErrorCodeInvalid},
		{"lat=46&lng=14&radiusKm=20041", "radiusKm", api.FieldErrorCodeTooLarge},
		{"startDate=2027-02-30", "startDate", api.FieldErrorCodeInvalid},
		{"startDate=2027-02-02&endDate=2027-02-01", "endDate", api.FieldErrorCodeNotAfterStart},
	} {
		guest.Get("/events?"+testCase.query).RequireFieldError(testCase.expectedField, testCase.expectedCode)
	}
}
