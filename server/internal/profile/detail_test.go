package profile_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"korak/server/api"
	"korak/server/test/apitest"
)

func TestSchoolIsNotFoundAsATeacher(t *testing.T) {
	t.Parallel()
	admin := apitest.NewServer(t).NewUser()

	admin.Get("/teachers/"+admin.CreateSchool().ID).RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestSchoolAndItsMembersTeacherProfileListEachOther(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	school, guest := server.CreateTeam(), server.NewGuest()
	teacher := school.AddMember(api.MemberRoleTeacher).CreateTeacher()
	server.NewUser().CreateTeacher()

	team := apitest.DecodeBody[api.Profile](guest.Get("/schools/" + school.ID)).Team
	schools := apitest.DecodeBody[api.Profile](guest.Get("/teachers/" + teacher.ID)).Schools

	require.Len(t, team, 1)
	require.Len(t, schools, 1)
	assert.Equal(t, teacher.ID, team[0].ID)
	assert.Equal(t, school.ID, schools[0].ID)
}

func TestProfileShowsTheCallersFollow(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	school, follower := server.NewUser().CreateSchool(), server.NewUser()
	follower.FollowProfile(school.ID)

	followed := apitest.DecodeBody[api.Profile](follower.Get("/schools/" + school.ID))

	assert.True(t, followed.IsFollowed)
	assert.Equal(t, 1, followed.FollowerCount)
}

func TestFutureEventCountHasOnlyPublishedUnfinishedEvents(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	first := server.PublishEvent(apitest.WithWeeklyOccurrences(4))
	first.Organizer.CreateDraft(apitest.WithSchool(*first.SchoolID), apitest.WithWeeklyOccurrences(2))
	first.ListOccurrences()[1].Cancel()
	server.Clock.SetTime(first.EndAt)

	school := apitest.DecodeBody[api.Profile](first.Organizer.Get("/schools/" + *first.SchoolID))

	assert.Equal(t, 2, school.FutureEventCount)
}
