package event_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"korak/server/api"
	"korak/server/test/apitest"
)

func withoutSchool(input *api.EventInput) { input.SchoolID = nil }

// openAsListedTeacher publishes a school's event and returns it as its listed teacher sees it.
func openAsListedTeacher(server *apitest.Server) *apitest.Event {
	owner := server.NewUser()
	return owner.OpenEvent(server.PublishEvent(apitest.WithTeachers(owner.CreateTeacher().ID)).ID)
}

func TestHostIsTheFirstListedTeacherThatTheCreatorOwns(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	organizer := server.NewUser()
	foreign, second, first := server.NewUser().CreateTeacher(), organizer.CreateTeacher(), organizer.CreateTeacher()

	draft := organizer.CreateDraft(apitest.WithTeachers(foreign.ID, first.ID, second.ID))

	assert.Equal(t, first.ID, draft.Host.ID)
}

func TestEventWithoutAHostIsRefused(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	input := apitest.BuildEventInput(apitest.WithTeachers(server.NewUser().CreateTeacher().ID))

	server.NewUser().Post("/events", input).RequireError(http.StatusBadRequest, api.ErrorCodeHostRequired)
}

func TestAnotherUsersSchoolCannotHost(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	response := server.NewUser().SendDraft(apitest.WithSchool(server.NewUser().CreateSchool().ID))

	response.RequireError(http.StatusForbidden, api.ErrorCodeForbidden)
}

func TestManagerMovesAnEventToTheirTeacherProfile(t *testing.T) {
	t.Parallel()
	event := apitest.NewServer(t).PublishEvent()
	teacher := event.Organizer.CreateTeacher()

	event.Update(withoutSchool, apitest.WithTeachers(teacher.ID))

	assert.Equal(t, teacher.ID, event.Host.ID)
}

func TestEventCannotMoveToAnotherUsersSchool(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	response := server.PublishEvent().SendUpdate(api.SeriesScopeThis, apitest.WithSchool(server.NewUser().CreateSchool().ID))

	response.RequireError(http.StatusForbidden, api.ErrorCodeForbidden)
}

func TestListedTeacherCanEdit(t *testing.T) {
	t.Parallel()
	event := openAsListedTeacher(apitest.NewServer(t))

	assert.Equal(t, "Renamed", event.Update(apitest.WithTitle("Renamed")).Title)
}

func TestListedTeacherCannotChangeTheHost(t *testing.T) {
	t.Parallel()
	event := openAsListedTeacher(apitest.NewServer(t))

	event.SendUpdate(api.SeriesScopeThis, withoutSchool).RequireError(http.StatusForbidden, api.ErrorCodeForbidden)
}

func TestListedTeacherCannotCopy(t *testing.T) {
	t.Parallel()
	event := openAsListedTeacher(apitest.NewServer(t))

	event.Organizer.Post(event.Path()+"/copy", nil).RequireError(http.StatusForbidden, api.ErrorCodeForbidden)
}

func TestListedTeacherCannotRepeatADraft(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	owner := server.NewUser()
	draft := owner.OpenEvent(server.CreateDraft(apitest.WithTeachers(owner.CreateTeacher().ID)).ID)

	response := draft.SendUpdate(api.SeriesScopeThis, apitest.WithWeeklyOccurrences(2))

	response.RequireError(http.StatusForbidden, api.ErrorCodeForbidden)
}

func TestListedTeacherCannotUnlistTheHostTeacher(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	organizer, partner := server.NewUser(), server.NewUser()
	partnerProfile := partner.CreateTeacher()
	event := organizer.PublishEvent(apitest.WithTeachers(organizer.CreateTeacher().ID, partnerProfile.ID))

	response := partner.OpenEvent(event.ID).SendUpdate(api.SeriesScopeThis, apitest.WithTeachers(partnerProfile.ID))

	response.RequireError(http.StatusForbidden, api.ErrorCodeForbidden)
}

func TestListedTeacherCannotMoveAnEndedEventIntoTheFuture(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	event := openAsListedTeacher(server)
	server.Clock.SetTime(event.EndAt)

	response := event.SendUpdate(api.SeriesScopeThis, apitest.WithTimes("2027-03-02T19:00", "2027-03-02T20:30"))

	response.RequireError(http.StatusConflict, api.ErrorCodeEventEnded)
}

func TestUnrelatedUserCannotManageAnEvent(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	event, user := server.PublishEvent(), server.NewUser()

	for operation, response := range map[string]*apitest.Response{
		"update":   user.Put(event.Path(), event.BuildUpdate()),
		"delete":   user.Delete(event.Path()),
		"publish":  user.Post(event.Path()+"/publish", nil),
		"cancel":   user.Post(event.Path()+"/cancel", nil),
		"copy":     user.Post(event.Path()+"/copy", nil),
		"audience": user.Get(event.Path() + "/audience"),
		"message":  user.Post(event.Path()+"/messages", api.MessageInput{Body: "Hello"}),
	} {
		assert.Equal(t, http.StatusForbidden, response.Status, operation)
	}
}

func TestEventCannotMoveToAHiddenSchool(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	event := server.PublishEvent()
	hiddenSchool := event.Organizer.CreateSchool()
	server.ExecSQL(`UPDATE profiles SET hidden_at = ? WHERE id = ?`, server.DB.Now(), hiddenSchool.ID)

	event.SendUpdate(api.SeriesScopeThis, apitest.WithSchool(hiddenSchool.ID)).RequireError(http.StatusForbidden, api.ErrorCodeForbidden)
}
