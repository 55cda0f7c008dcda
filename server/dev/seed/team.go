package seed

import (
	"context"
	"fmt"
	"net/http"

	"korak/server/api"
)

type sampleMember struct {
	schoolName string
	// invitee is a user's name, or else the address of someone without an account.
	invitee string
	role    api.MemberRole
}

func (s *seeder) inviteMembers(ctx context.Context) error {
	s.SetTime(s.now.Add(-newestProfileAge))
	for _, member := range members {
		input := api.MemberInput{Email: member.invitee, Role: member.role}
		if session, hasAccount := s.sessionsByUserName[member.invitee]; hasAccount {
			input.Email = session.User.Email
		}
		school := s.profilesByName[member.schoolName]
		if _, err := s.sendRequest(ctx, request{school.managerName, http.MethodPost, "/schools/" + school.id + "/members", input}); err != nil {
			return fmt.Errorf("member %q of %q: %w", member.invitee, member.schoolName, err)
		}
	}
	return nil
}
