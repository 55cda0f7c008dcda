package profile_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"korak/server/api"
	"korak/server/test/apitest"
)

func requireOnlyManagedProfile(t *testing.T, client *apitest.Client) api.ManagedProfile {
	t.Helper()
	items := apitest.DecodeBody[api.ManagedProfileList](client.Get("/me/profiles")).Items
	require.Len(t, items, 1)
	return items[0]
}

func TestCreatorOfASchoolIsItsAdmin(t *testing.T) {
	t.Parallel()
	creator := apitest.NewServer(t).NewUser()

	creator.CreateSchool()

	assert.Equal(t, new(api.MemberRoleAdmin), requireOnlyManagedProfile(t, creator).MemberRole)
}

func TestManagedProfilesLeaveOutThoseOfOtherUsers(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.NewUser().CreateTeacher()
	owner := server.NewUser()

	teacher := owner.CreateTeacher()

	assert.Equal(t, teacher.ID, requireOnlyManagedProfile(t, owner).Profile.ID)
}

func TestTeacherMemberSeesTheSchoolWithoutEditPermission(t *testing.T) {
	t.Parallel()
	team := apitest.NewServer(t).CreateTeam()

	member := team.AddMember(api.MemberRoleTeacher)

	assert.False(t, requireOnlyManagedProfile(t, member.Client).CanEdit)
}
