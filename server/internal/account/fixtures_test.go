package account_test

import (
	"korak/server/api"
	"korak/server/test/apitest"
)

// createUserWithData returns a user with a row in every table that can refer to one.
func createUserWithData(server *apitest.Server) *apitest.Client {
	team := server.CreateTeam()
	user := team.AddMember(api.MemberRoleAdmin).Client
	user.Post(team.GetMembersPath(), api.MemberInput{Email: "invitee@example.org", Role: api.MemberRoleTeacher}).RequireSuccess()
	user.EnablePush()
	user.FollowProfile(team.ID)
	event := team.Admin.PublishEvent(apitest.WithSchool(team.ID))
	user.FollowEvent(event.ID)
	user.RegisterForEvent(event.ID)
	user.PublishEvent(apitest.WithTeachers(user.CreateTeacher(apitest.WithName("Anita Swing")).ID))
	server.RequestCode(user.User.Email)
	user.UploadPhoto()
	user.Post("/me/blocks", api.BlockInput{ProfileID: team.Admin.CreateTeacher().ID}).RequireSuccess()
	user.Post("/reports", api.ReportInput{TargetType: api.TargetTypeEvent, TargetID: event.ID, Reason: api.ReportReasonSpam}).RequireSuccess()

	now := server.DB.Now()
	server.ExecSQL(`INSERT INTO calendar_subscriptions (user_id, token, created_at) VALUES (?, 'calendar-token', ?)`, user.User.ID, now)
	// An invitation that was queued before the account existed names only the address.
	server.ExecSQL(`
		INSERT INTO mail_outbox (notification_sequence, email, language, next_attempt_at)
		SELECT min(sequence), ?, 'en', ? FROM notifications`, user.User.Email, now.AddDate(0, 0, 1))
	return user
}
