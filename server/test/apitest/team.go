package apitest

import "korak/server/api"

// Team is a school with the admin who created it.
type Team struct {
	api.Profile
	Admin *Member
}

// Member is a user and their membership of a school.
type Member struct {
	*Client
	Membership api.Member
}

// CreateTeam creates a new user's school.
func (s *Server) CreateTeam() *Team {
	s.T.Helper()
	admin := s.NewUser()
	team := &Team{Profile: admin.CreateSchool(), Admin: &Member{Client: admin}}
	team.Admin.Membership = team.ListMembers()[0]
	return team
}

// GetMembersPath returns /schools/{id}/members.
func (t *Team) GetMembersPath() string { return "/schools/" + t.ID + "/members" }

// GetMemberPath returns /schools/{id}/members/{memberId}.
func (t *Team) GetMemberPath(member *Member) string {
	return t.GetMembersPath() + "/" + member.Membership.ID
}

// ListMembers returns the team as its admin sees it.
func (t *Team) ListMembers() []api.Member {
	t.Admin.Server.T.Helper()
	return DecodeBody[api.MemberList](t.Admin.Get(t.GetMembersPath())).Items
}

// SendInvitation tries to invite email as the admin.
func (t *Team) SendInvitation(email string, role api.MemberRole) *Response {
	return t.Admin.Post(t.GetMembersPath(), api.MemberInput{Email: email, Role: role})
}

// AddMember makes a new user an active member.
func (t *Team) AddMember(role api.MemberRole) *Member {
	t.Admin.Server.T.Helper()
	user := t.Admin.Server.NewUser()
	return &Member{Client: user, Membership: DecodeBody[api.Member](t.SendInvitation(user.User.Email, role))}
}

// RemoveMember removes a member as the admin.
func (t *Team) RemoveMember(member *Member) {
	t.Admin.Server.T.Helper()
	t.Admin.Delete(t.GetMemberPath(member)).RequireSuccess()
}
