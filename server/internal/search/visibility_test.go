package search_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"korak/server/test/apitest"
)

func createBlockingUser(server *apitest.Server, profileID string) *apitest.Client {
	dancer := server.NewUser()
	server.ExecSQL(`INSERT INTO profile_blocks (user_id, profile_id, created_at) VALUES (?, ?, ?)`, dancer.User.ID, profileID, server.DB.Now())
	return dancer
}

func TestHiddenProfileIsNotListed(t *testing.T) {
	organizer, guest := startServer(t)
	organizer.CreateSchool()

	guest.Server.ExecSQL(`UPDATE profiles SET hidden_at = ?`, apitest.StartTime)

	assert.Empty(t, guest.ListProfileIDs("/schools"))
	assert.Empty(t, guest.ListProfileIDs("/new-profiles"))
}

func TestBlockedProfileIsListedOnlyForOtherUsers(t *testing.T) {
	organizer, _ := startServer(t)
	school := organizer.CreateSchool()

	dancer := createBlockingUser(organizer.Server, school.ID)

	assert.Empty(t, dancer.ListProfileIDs("/schools"))
	assert.Equal(t, []string{school.ID}, organizer.ListProfileIDs("/schools"))
}

func TestBlockExcludesOnlyEventsThatProfileHosts(t *testing.T) {
	organizer, _ := startServer(t)
	school, teacher := organizer.CreateSchool(), organizer.CreateTeacher()
	schoolEvent := organizer.PublishEvent(apitest.WithSchool(school.ID), apitest.WithTeachers(teacher.ID))
	teacherEvent := organizer.PublishEvent(apitest.WithTeachers(teacher.ID))

	assert.Equal(t, []string{teacherEvent.ID}, createBlockingUser(organizer.Server, school.ID).SearchEventIDs(""))
	assert.Equal(t, []string{schoolEvent.ID}, createBlockingUser(organizer.Server, teacher.ID).SearchEventIDs(""))
}

func TestBlockKeepsEventThatUserIsRegisteredFor(t *testing.T) {
	organizer, _ := startServer(t)
	event := organizer.PublishEvent()
	dancer := createBlockingUser(organizer.Server, *event.SchoolID)

	dancer.RegisterForEvent(event.ID)

	assert.Equal(t, []string{event.ID}, dancer.SearchEventIDs(""))
}
