package search_test

import (
	"fmt"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"korak/server/api"
	"korak/server/test/apitest"
)

const nearMaribor = "lat=46.55&lng=15.65"

func moveToMaribor(input *api.ProfileInput) {
	input.City, input.Lat, input.Lng = "Maribor", 46.5547, 15.6459
}

func TestSchoolsWithoutPositionSortByFoldedName(t *testing.T) {
	organizer, guest := startServer(t)
	last := organizer.CreateSchool(apitest.WithName("Zasuk"))
	middle := organizer.CreateSchool(apitest.WithName("Čarovnija"))
	first := organizer.CreateSchool(apitest.WithName("abrazo"))

	assert.Equal(t, []string{first.ID, middle.ID, last.ID}, guest.ListProfileIDs("/schools"))
}

func TestSchoolsWithPositionSortByDistance(t *testing.T) {
	organizer, guest := startServer(t)
	distant := organizer.CreateSchool(apitest.WithName("Abrazo"))
	nearby := organizer.CreateSchool(moveToMaribor)

	assert.Equal(t, []string{nearby.ID, distant.ID}, guest.ListProfileIDs("/schools?"+nearMaribor))
}

func TestEachSchoolFilterExcludesOtherSchools(t *testing.T) {
	organizer, guest := startServer(t)
	organizer.CreateSchool()
	school := organizer.CreateSchool(apitest.WithName("Plesna šola Lent"), moveToMaribor,
		func(input *api.ProfileInput) { input.Styles = []string{"ballet"} })

	for _, query := range []string{"q=sola", "style=ballet", nearMaribor + "&radiusKm=50"} {
		assert.Equal(t, []string{school.ID}, guest.ListProfileIDs("/schools?"+query), "query %q", query)
	}
}

func TestSchoolsAndTeachersAreListedSeparately(t *testing.T) {
	organizer, guest := startServer(t)
	school, teacher := organizer.CreateSchool(), organizer.CreateTeacher()

	assert.Equal(t, []string{school.ID}, guest.ListProfileIDs("/schools"))
	assert.Equal(t, []string{teacher.ID}, guest.ListProfileIDs("/teachers"))
}

func TestRoleFilterMatchesAnyOfItsRoles(t *testing.T) {
	organizer, guest := startServer(t)
	organizer.CreateTeacher()
	musician := organizer.CreateTeacher(func(input *api.ProfileInput) { input.Role = new(api.TeacherRoleMusician) })

	assert.Equal(t, []string{musician.ID}, guest.ListProfileIDs("/teachers?role=DJ&role=musician"))
}

func TestSchoolsAtOnePositionFillDistinctPages(t *testing.T) {
	organizer, guest := startServer(t)
	var expectedIDs, actualIDs []string
	for range 45 {
		expectedIDs = append(expectedIDs, organizer.CreateSchool().ID)
	}

	for index, expectedCount := range []int{20, 20, 5} {
		pageIDs := guest.ListProfileIDs(fmt.Sprintf("/schools?%s&page=%d", nearMaribor, index+1))
		assert.Len(t, pageIDs, expectedCount)
		actualIDs = append(actualIDs, pageIDs...)
	}

	assert.ElementsMatch(t, expectedIDs, actualIDs)
}

func TestNewProfilesListsBothKindsNewestFirst(t *testing.T) {
	organizer, guest := startServer(t)
	school := organizer.CreateSchool()
	guest.Server.Clock.AdvanceTime(time.Minute)
	teacher := organizer.CreateTeacher()

	assert.Equal(t, []string{teacher.ID, school.ID}, guest.ListProfileIDs("/new-profiles"))
}

func TestNewProfilesStayWithinRadius(t *testing.T) {
	organizer, guest := startServer(t)
	organizer.CreateSchool()
	nearby := organizer.CreateSchool(moveToMaribor)

	assert.Equal(t, []string{nearby.ID}, guest.ListProfileIDs("/new-profiles?radiusKm=50&"+nearMaribor))
}
