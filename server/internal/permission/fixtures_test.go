package permission_test

import (
	"testing"

	"korak/server/api"
	"korak/server/test/apitest"
)

// role is a caller's relation to the school of a fixture.
type role string

const (
	guest         role = "guest"
	unrelatedUser role = "unrelated user"
	schoolTeacher role = "school teacher"
	listedTeacher role = "listed teacher"
	admin         role = "admin"
	removedAdmin  role = "removed admin"
)

var (
	signedInRoles = []role{unrelatedUser, schoolTeacher, listedTeacher, admin, removedAdmin}
	allRoles      = append([]role{guest}, signedInRoles...)
	editorRoles   = []role{listedTeacher, admin}
)

// fixture is a school with a published event and a draft. The removed admin created both, and both
// list the listed teacher, who is not on the team. The school teacher is on the team and not listed.
type fixture struct {
	server  *apitest.Server
	clients map[role]*apitest.Client
	team    *apitest.Team
	teacher api.Profile
	event   *apitest.Event
	draft   *apitest.Event
}

func createFixture(t *testing.T) *fixture {
	t.Helper()
	server := apitest.NewServer(t)
	team, teacherOwner := server.CreateTeam(), server.NewUser()
	creator, teamTeacher := team.AddMember(api.MemberRoleAdmin), team.AddMember(api.MemberRoleTeacher)
	teamTeacher.CreateTeacher()
	teacher := teacherOwner.CreateTeacher()
	options := []apitest.EventOption{
		apitest.WithSchool(team.ID), apitest.WithTeachers(teacher.ID, creator.CreateTeacher().ID), apitest.WithCapacity(1),
	}
	event, draft := creator.PublishEvent(options...), creator.CreateDraft(options...)
	team.RemoveMember(creator)

	return &fixture{
		server: server,
		clients: map[role]*apitest.Client{
			guest: server.NewGuest(), unrelatedUser: server.NewUser(), schoolTeacher: teamTeacher.Client,
			listedTeacher: teacherOwner, admin: team.Admin.Client, removedAdmin: creator.Client,
		},
		team:    team,
		teacher: teacher,
		event:   team.Admin.OpenEvent(event.ID),
		draft:   team.Admin.OpenEvent(draft.ID),
	}
}

// addMember returns the path of a member who is none of the callers.
func (f *fixture) addMember() string {
	return f.team.GetMemberPath(f.team.AddMember(api.MemberRoleTeacher))
}

// addRegistration returns the path of a new registration. Only the first is confirmed.
func (f *fixture) addRegistration() string {
	return f.server.RegisterAttendee(f.event).GetRegistrationPath()
}
