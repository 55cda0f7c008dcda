package profile_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"korak/server/api"
	"korak/server/test/apitest"
)

func TestInviteeWithoutAnAccountIsPending(t *testing.T) {
	t.Parallel()
	team := apitest.NewServer(t).CreateTeam()

	invitee := apitest.DecodeBody[api.Member](team.SendInvitation("ana@example.org", api.MemberRoleTeacher))

	assert.Equal(t, api.MemberStatusPending, invitee.Status)
	assert.Equal(t, []api.Member{team.Admin.Membership, invitee}, team.ListMembers())
}

func TestSignUpActivatesAnInvitationTypedInAnotherCase(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	team := server.CreateTeam()
	team.SendInvitation(" Ana.Novak@Example.org ", api.MemberRoleTeacher).RequireSuccess()

	invitee := server.SignIn("ana.novak@example.org")

	assert.Equal(t, api.MemberStatusActive, team.ListMembers()[1].Status)
	assert.Equal(t, team.ID, requireOnlyManagedProfile(t, invitee).Profile.ID)
}

func TestInviteeWithAnAccountIsActiveAtOnce(t *testing.T) {
	t.Parallel()

	member := apitest.NewServer(t).CreateTeam().AddMember(api.MemberRoleTeacher)

	assert.Equal(t, api.MemberStatusActive, member.Membership.Status)
}

func TestInviteeWithAnAccountIsNotified(t *testing.T) {
	t.Parallel()
	team := apitest.NewServer(t).CreateTeam()

	member := team.AddMember(api.MemberRoleTeacher)

	assert.Equal(t, &team.ID, member.RequireNotification(api.NotificationKindSchoolInvite).SchoolID)
}

func TestInvitingAnAddressTwiceIsRefused(t *testing.T) {
	t.Parallel()
	team := apitest.NewServer(t).CreateTeam()
	team.SendInvitation("ana@example.org", api.MemberRoleTeacher).RequireSuccess()

	team.SendInvitation("ANA@example.org", api.MemberRoleAdmin).RequireError(http.StatusConflict, api.ErrorCodeAlreadyMember)
}

func TestInvitationNeedsAValidAddress(t *testing.T) {
	t.Parallel()
	team := apitest.NewServer(t).CreateTeam()

	team.SendInvitation("ana@example", api.MemberRoleTeacher).RequireFieldError("email", api.FieldErrorCodeInvalid)
}

func TestRetriedInvitationNotifiesOnce(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	team, invitee := server.CreateTeam(), server.NewUser()
	input := api.MemberInput{ID: new(uuid.NewString()), Email: invitee.User.Email, Role: api.MemberRoleTeacher}
	team.Admin.Post(team.GetMembersPath(), input).RequireSuccess()

	team.Admin.Post(team.GetMembersPath(), input).RequireSuccess()

	assert.Len(t, invitee.ListNotifications(), 1)
}

func TestInvitationWithAnotherUsersIDIsRefused(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	team, otherMember := server.CreateTeam(), server.CreateTeam().AddMember(api.MemberRoleTeacher)
	input := api.MemberInput{ID: &otherMember.Membership.ID, Email: "ana@example.org", Role: api.MemberRoleTeacher}

	team.Admin.Post(team.GetMembersPath(), input).RequireError(http.StatusConflict, api.ErrorCodeIDConflict)
}

func TestInvitationsAreLimitedTo100ADay(t *testing.T) {
	t.Parallel()
	team := apitest.NewServer(t).CreateTeam()
	for index := range 100 {
		team.SendInvitation(fmt.Sprintf("teacher%d@example.org", index), api.MemberRoleTeacher).RequireSuccess()
	}

	body := team.SendInvitation("ana@example.org", api.MemberRoleTeacher).RequireError(http.StatusTooManyRequests, api.ErrorCodeRateLimited)

	assert.Equal(t, new(100), body.Details.Limit)
	assert.Len(t, team.ListMembers(), 101)
}
