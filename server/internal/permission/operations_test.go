package permission_test

import (
	"net/http"

	"korak/server/api"
	"korak/server/test/apitest"
)

const calendarFile = "BEGIN:VCALENDAR\r\nVERSION:2.0\r\nBEGIN:VEVENT\r\nUID:class\r\nSUMMARY:Evening class\r\n" +
	"DTSTART:20270202T190000\r\nEND:VEVENT\r\nEND:VCALENDAR\r\n"

// rule names who may call an operation, and the status that every other signed-in caller gets.
type rule struct {
	allowedRoles []role
	deniedStatus int
}

var (
	adminOnly        = rule{[]role{admin}, http.StatusForbidden}
	teacherOwnerOnly = rule{[]role{listedTeacher}, http.StatusForbidden}
	editorsOnly      = rule{editorRoles, http.StatusForbidden}
	draftEditorsOnly = rule{editorRoles, http.StatusNotFound}
)

type (
	client   = *apitest.Client
	response = *apitest.Response
)

// restrictedOperations is keyed by the operationId of openapi.yaml.
var restrictedOperations = map[string]struct {
	rule
	sendRequest func(client, *fixture) response
}{
	"updateSchool": {adminOnly, func(c client, f *fixture) response {
		return c.Put("/schools/"+f.team.ID, apitest.BuildProfileInput("Renamed"))
	}},
	"deleteSchool": {adminOnly, func(c client, f *fixture) response {
		return c.Delete("/schools/" + f.team.ID)
	}},
	"updateTeacher": {teacherOwnerOnly, func(c client, f *fixture) response {
		return c.Put("/teachers/"+f.teacher.ID, apitest.BuildProfileInput("Renamed"))
	}},
	"deleteTeacher": {teacherOwnerOnly, func(c client, f *fixture) response {
		return c.Delete("/teachers/" + f.teacher.ID)
	}},

	"listMembers": {adminOnly, func(c client, f *fixture) response {
		return c.Get(f.team.GetMembersPath())
	}},
	"inviteMember": {adminOnly, func(c client, f *fixture) response {
		return c.Post(f.team.GetMembersPath(), api.MemberInput{Email: "ana@example.org", Role: api.MemberRoleAdmin})
	}},
	"updateMember": {adminOnly, func(c client, f *fixture) response {
		return c.Patch(f.addMember(), api.MemberPatch{Role: api.MemberRoleAdmin})
	}},
	"removeMember": {adminOnly, func(c client, f *fixture) response {
		return c.Delete(f.addMember())
	}},

	"createEvent": {adminOnly, func(c client, f *fixture) response {
		return c.Post("/events", apitest.BuildEventInput(apitest.WithSchool(f.team.ID)))
	}},
	"importCalendar": {adminOnly, func(c client, f *fixture) response {
		const defaults = "&style=salsa&type=class&city=Ljubljana&lat=46.05&lng=14.5&timeZone=Europe/Ljubljana"
		return c.SendBytes(http.MethodPost, "/calendar-imports?schoolId="+f.team.ID+defaults, "text/calendar", []byte(calendarFile))
	}},
	"copyEvent": {adminOnly, func(c client, f *fixture) response {
		return c.Post(f.event.Path()+"/copy", nil)
	}},
	"updateEvent": {editorsOnly, func(c client, f *fixture) response {
		return c.Put(f.event.Path(), f.event.BuildUpdate(apitest.WithTitle("Renamed")))
	}},
	"cancelEvent": {editorsOnly, func(c client, f *fixture) response {
		return c.Post(f.event.Path()+"/cancel", nil)
	}},
	"getAudience": {editorsOnly, func(c client, f *fixture) response {
		return c.Get(f.event.Path() + "/audience")
	}},
	"sendMessage": {editorsOnly, func(c client, f *fixture) response {
		return c.Post(f.event.Path()+"/messages", api.MessageInput{Body: "Bring water."})
	}},
	"unlistOwnTeacher": {teacherOwnerOnly, func(c client, f *fixture) response {
		return c.Delete(f.event.Path() + "/teachers/" + f.teacher.ID)
	}},
	"deleteEvent": {draftEditorsOnly, func(c client, f *fixture) response {
		return c.Delete(f.draft.Path())
	}},
	"publishEvent": {draftEditorsOnly, func(c client, f *fixture) response {
		return c.Post(f.draft.Path()+"/publish", nil)
	}},
	"publishEvents": {draftEditorsOnly, func(c client, f *fixture) response {
		return c.Post("/publications", api.PublicationInput{EventIds: []string{f.draft.ID}})
	}},

	"listRegistrations": {editorsOnly, func(c client, f *fixture) response {
		return c.Get(f.event.Path() + "/registrations")
	}},
	"exportRegistrations": {editorsOnly, func(c client, f *fixture) response {
		return c.Get(f.event.Path() + "/registrations.csv")
	}},
	"cancelRegistration": {editorsOnly, func(c client, f *fixture) response {
		return c.Delete(f.addRegistration())
	}},
	"confirmRegistration": {editorsOnly, func(c client, f *fixture) response {
		f.addRegistration()
		return c.Post(f.addRegistration()+"/confirm?increaseCapacity=true", nil)
	}},
	"createCheckIn": {editorsOnly, func(c client, f *fixture) response {
		return c.Put(f.addRegistration()+"/check-in", nil)
	}},
	"deleteCheckIn": {editorsOnly, func(c client, f *fixture) response {
		return c.Delete(f.addRegistration() + "/check-in")
	}},
}

// unrestrictedOperationIDs need only a session: they read or change the caller's own data.
var unrestrictedOperationIDs = []string{
	"deleteSession", "getCurrentUser", "updateCurrentUser", "deleteCurrentUser", "getAccountDeletionPreview",
	"exportAccountData", "registerPushToken", "createDownloadLink", "parsePin", "uploadPhoto",
	"createSchool", "createTeacher", "listManagedProfiles", "listManagedEvents", "getStatistics", "exportStatistics",
	"createFollow", "deleteFollow", "listFollowedProfiles", "listMyEvents", "createRegistration", "createSeriesRegistrations",
	"listNotifications", "markAllNotificationsRead", "markNotificationRead",
	"getCalendarSubscription", "createCalendarSubscription", "deleteCalendarSubscription",
	"createReport", "listBlockedProfiles", "createBlock", "deleteBlock",
}
