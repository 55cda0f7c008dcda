package follow_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"korak/server/api"
	"korak/server/test/apitest"
)

func TestFollowingTwiceStoresOneFollow(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	event, follower := server.PublishEvent(), server.NewUser()

	for range 2 {
		follower.FollowEvent(event.ID)
		follower.FollowProfile(*event.SchoolID)
	}

	assert.Equal(t, 1, server.CountRows("event_follows"))
	assert.Equal(t, 1, server.CountRows("profile_follows"))
}

func TestGuestCannotFollow(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	response := server.NewGuest().SubmitFollow(api.TargetTypeEvent, server.PublishEvent().ID)

	response.RequireError(http.StatusUnauthorized, api.ErrorCodeUnauthenticated)
}

func TestFollowingAnotherUsersDraftIsNotFound(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	response := server.NewUser().SubmitFollow(api.TargetTypeEvent, server.CreateDraft().ID)

	response.RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestFollowingASchoolAsATeacherIsNotFound(t *testing.T) {
	t.Parallel()
	user := apitest.NewServer(t).NewUser()

	response := user.SubmitFollow(api.TargetTypeTeacher, user.CreateSchool().ID)

	response.RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestUnfollowingAnEventKeepsItsOtherFollowers(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	event, follower, otherFollower := server.PublishEvent(), server.NewUser(), server.NewUser()
	follower.FollowEvent(event.ID)
	otherFollower.FollowEvent(event.ID)

	follower.Delete("/follows?targetType=event&targetId=" + event.ID).RequireSuccess()

	assert.False(t, event.FetchAs(follower).IsFollowed)
	assert.True(t, event.FetchAs(otherFollower).IsFollowed)
}

func TestUnfollowingAProfileIsIdempotent(t *testing.T) {
	t.Parallel()
	user := apitest.NewServer(t).NewUser()
	teacher := user.CreateTeacher()
	user.FollowProfile(teacher.ID)

	for range 2 {
		user.Delete("/follows?targetType=teacher&targetId=" + teacher.ID).RequireSuccess()
	}

	assert.Empty(t, user.ListProfileIDs("/me/follows"))
}

func TestFollowedProfilesSortByName(t *testing.T) {
	t.Parallel()
	user := apitest.NewServer(t).NewUser()
	last, first := user.CreateSchool(apitest.WithName("Zavod Ples")), user.CreateTeacher(apitest.WithName("Špela Kos"))
	user.FollowProfile(last.ID)
	user.FollowProfile(first.ID)

	assert.Equal(t, []string{first.ID, last.ID}, user.ListProfileIDs("/me/follows"))
}

func TestHiddenProfileIsNeitherListedNorCounted(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	follower, owner := server.NewUser(), server.NewUser()
	visible, hidden := owner.CreateSchool(), owner.CreateTeacher()
	follower.FollowProfile(visible.ID)
	follower.FollowProfile(hidden.ID)

	server.ExecSQL(`UPDATE profiles SET hidden_at = ? WHERE id = ?`, server.DB.Now(), hidden.ID)

	assert.Equal(t, []string{visible.ID}, follower.ListProfileIDs("/me/follows"))
	assert.Equal(t, 1, apitest.DecodeBody[api.User](follower.Get("/me")).FollowedProfileCount)
}
