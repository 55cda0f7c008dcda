package profile_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"korak/server/api"
	"korak/server/test/apitest"
)

func TestPromotedTeacherCanEditTheSchool(t *testing.T) {
	t.Parallel()
	team := apitest.NewServer(t).CreateTeam()
	member := team.AddMember(api.MemberRoleTeacher)

	team.Admin.Patch(team.GetMemberPath(member), api.MemberPatch{Role: api.MemberRoleAdmin}).RequireSuccess()

	assert.True(t, requireOnlyManagedProfile(t, member.Client).CanEdit)
}

func TestDemotedAdminCannotEditTheSchool(t *testing.T) {
	t.Parallel()
	team := apitest.NewServer(t).CreateTeam()
	member := team.AddMember(api.MemberRoleAdmin)

	team.Admin.Patch(team.GetMemberPath(member), api.MemberPatch{Role: api.MemberRoleTeacher}).RequireSuccess()

	assert.False(t, requireOnlyManagedProfile(t, member.Client).CanEdit)
}

func TestLastAdminCannotBecomeATeacher(t *testing.T) {
	t.Parallel()
	team := apitest.NewServer(t).CreateTeam()
	team.AddMember(api.MemberRoleTeacher)

	response := team.Admin.Patch(team.GetMemberPath(team.Admin), api.MemberPatch{Role: api.MemberRoleTeacher})

	response.RequireError(http.StatusConflict, api.ErrorCodeLastAdmin)
}

func TestLastAdminCannotLeaveWhileTheOtherAdminIsPending(t *testing.T) {
	t.Parallel()
	team := apitest.NewServer(t).CreateTeam()
	team.SendInvitation("ana@example.org", api.MemberRoleAdmin).RequireSuccess()

	team.Admin.Delete(team.GetMemberPath(team.Admin)).RequireError(http.StatusConflict, api.ErrorCodeLastAdmin)
}

func TestMemberCanLeave(t *testing.T) {
	t.Parallel()
	for _, role := range []api.MemberRole{api.MemberRoleAdmin, api.MemberRoleTeacher} {
		t.Run(string(role), func(t *testing.T) {
			t.Parallel()
			team := apitest.NewServer(t).CreateTeam()
			member := team.AddMember(role)

			member.Delete(team.GetMemberPath(member)).RequireSuccess()

			assert.Equal(t, []api.Member{team.Admin.Membership}, team.ListMembers())
		})
	}
}

func TestWithdrawnInvitationIsNotActivatedBySignUp(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	team := server.CreateTeam()
	invitation := apitest.DecodeBody[api.Member](team.SendInvitation("ana@example.org", api.MemberRoleAdmin))
	team.RemoveMember(&apitest.Member{Membership: invitation})

	invitee := server.SignIn("ana@example.org")

	assert.False(t, invitee.User.IsOrganizer)
}

func TestMemberOfAnotherSchoolIsNotFound(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	team, otherMember := server.CreateTeam(), server.CreateTeam().AddMember(api.MemberRoleTeacher)

	team.Admin.Delete(team.GetMemberPath(otherMember)).RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestEventsOfARemovedAdminPassToARemainingAdmin(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	team := server.CreateTeam()
	member := team.AddMember(api.MemberRoleAdmin)
	member.PublishEvent(apitest.WithSchool(team.ID))

	team.RemoveMember(member)

	var creatorID string
	require.NoError(t, server.DB.Get(t.Context(), &creatorID, `SELECT created_by FROM events`))
	assert.Equal(t, team.Admin.User.ID, creatorID)
}

func TestRemovedMemberIsUnlistedOnlyFromUnfinishedEvents(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	team := server.CreateTeam()
	member := team.AddMember(api.MemberRoleTeacher)
	occurrences := createDraftListing(team, member, apitest.WithWeeklyOccurrences(2)).Publish().ListOccurrences()
	server.Clock.SetTime(occurrences[0].EndAt)

	team.RemoveMember(member)

	assert.Len(t, occurrences[0].FetchAs(member.Client).TeacherIds, 1)
	assert.Empty(t, occurrences[1].FetchAs(member.Client).TeacherIds)
}

func TestRemovedMemberLosesAccessToADraftWithAPastDate(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	team := server.CreateTeam()
	member := team.AddMember(api.MemberRoleTeacher)
	draft := createDraftListing(team, member)
	server.Clock.SetTime(draft.EndAt)

	team.RemoveMember(member)

	member.Get(draft.Path()).RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestRemovedMemberStaysListedOnEventsOfOtherHosts(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	team := server.CreateTeam()
	member := team.AddMember(api.MemberRoleTeacher)
	event := createDraftListing(server.CreateTeam(), member).Publish()

	team.RemoveMember(member)

	assert.Len(t, event.FetchAs(member.Client).TeacherIds, 1)
}

func TestEditStartedBeforeARemovalIsStale(t *testing.T) {
	t.Parallel()
	team := apitest.NewServer(t).CreateTeam()
	member := team.AddMember(api.MemberRoleTeacher)
	event := createDraftListing(team, member).Publish()

	team.RemoveMember(member)

	event.SendUpdate(api.SeriesScopeThis).RequireError(http.StatusConflict, api.ErrorCodeVersionConflict)
}

// createDraftListing creates a draft of the school that lists a new teacher profile of member.
func createDraftListing(team *apitest.Team, member *apitest.Member, options ...apitest.EventOption) *apitest.Event {
	return team.Admin.CreateDraft(append(options, apitest.WithSchool(team.ID), apitest.WithTeachers(member.CreateTeacher().ID))...)
}
