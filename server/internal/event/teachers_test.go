package event_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"korak/server/api"
	"korak/server/test/apitest"
)

// listing is a school's weekly series of two that lists another user's teacher profile.
type listing struct {
	*apitest.Event
	owner     *apitest.Client
	teacherID string
}

func publishListing(t *testing.T) listing {
	t.Helper()
	server := apitest.NewServer(t)
	owner := server.NewUser()
	teacherID := owner.CreateTeacher().ID
	return listing{server.PublishEvent(apitest.WithTeachers(teacherID), apitest.WithWeeklyOccurrences(2)), owner, teacherID}
}

func (l listing) unlistTeacher(occurrenceIndex int, scope api.SeriesScope) {
	path := l.ListOccurrences()[occurrenceIndex].Path() + "/teachers/" + l.teacherID
	l.owner.Delete(path + "?scope=" + string(scope)).RequireSuccess()
	l.EventDetail = l.FetchAs(l.Organizer)
}

func TestEditNotifiesOnlyTheAddedTeacher(t *testing.T) {
	t.Parallel()
	event := publishListing(t)
	addedOwner := event.owner.Server.NewUser()

	event.UpdateFollowing(apitest.WithTeachers(event.teacherID, addedOwner.CreateTeacher().ID))

	assert.Len(t, addedOwner.ListNotifications(api.NotificationKindTeacherListed), 1)
	assert.Len(t, event.owner.ListNotifications(api.NotificationKindTeacherListed), 1)
}

func TestDetailNamesTheCallersOwnTeachers(t *testing.T) {
	t.Parallel()
	event := publishListing(t)

	assert.Equal(t, []string{event.teacherID}, event.FetchAs(event.owner).OwnTeacherIds)
	assert.Empty(t, event.OwnTeacherIds)
}

func TestDuplicateTeacherIsListedOnce(t *testing.T) {
	t.Parallel()
	event := publishListing(t)

	event.Update(apitest.WithTeachers(event.teacherID, event.teacherID))

	assert.Equal(t, []string{event.teacherID}, event.TeacherIds)
}

func TestOwnerUnlistsTheirProfileFromFollowingOccurrences(t *testing.T) {
	t.Parallel()
	event := publishListing(t)

	event.unlistTeacher(0, api.SeriesScopeFollowing)

	assert.Equal(t, [][]string{{}, {}}, mapOccurrences(event.Event, getTeacherIDs))
}

func TestOnlyTheOwnerCanOptAProfileOut(t *testing.T) {
	t.Parallel()
	event := publishListing(t)

	response := event.Organizer.Delete(event.Path() + "/teachers/" + event.teacherID)

	response.RequireError(http.StatusForbidden, api.ErrorCodeForbidden)
}

func TestOrganizerCannotRelistAnOptedOutTeacher(t *testing.T) {
	t.Parallel()
	event := publishListing(t)
	event.unlistTeacher(0, api.SeriesScopeThis)

	response := event.SendUpdate(api.SeriesScopeThis, apitest.WithTeachers(event.teacherID))

	response.RequireError(http.StatusConflict, api.ErrorCodeTeacherOptedOut)
}

func TestOrganizerCanRelistATeacherThatTheyRemoved(t *testing.T) {
	t.Parallel()
	event := publishListing(t)
	event.Update(func(input *api.EventInput) { input.TeacherIds = nil })

	event.Update(apitest.WithTeachers(event.teacherID))

	assert.Equal(t, []string{event.teacherID}, event.TeacherIds)
}

func TestOwnerCanRelistTheirOwnProfile(t *testing.T) {
	t.Parallel()
	organizer := apitest.NewServer(t).NewUser()
	teacher := organizer.CreateTeacher()
	event := organizer.PublishEvent(apitest.WithSchool(organizer.CreateSchool().ID), apitest.WithTeachers(teacher.ID))
	organizer.Delete(event.Path() + "/teachers/" + teacher.ID).RequireSuccess()

	relisted := organizer.OpenEvent(event.ID).Update(apitest.WithTeachers(teacher.ID))

	assert.Equal(t, []string{teacher.ID}, relisted.TeacherIds)
}

func TestSeriesEditKeepsATeacherOffTheOccurrenceThatTheyLeft(t *testing.T) {
	t.Parallel()
	event := publishListing(t)
	event.unlistTeacher(1, api.SeriesScopeThis)
	added := event.Organizer.CreateTeacher()

	event.UpdateFollowing(apitest.WithTeachers(event.teacherID, added.ID))

	assert.Equal(t, [][]string{{event.teacherID, added.ID}, {added.ID}}, mapOccurrences(event.Event, getTeacherIDs))
}
