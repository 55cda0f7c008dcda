package registration_test

import (
	"bytes"
	"encoding/csv"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"korak/server/api"
	"korak/server/test/apitest"
)

func exportAttendees(event *apitest.Event) *apitest.Response {
	return event.Organizer.Get(event.Path() + "/registrations.csv").RequireSuccess()
}

func exportColumn(t *testing.T, event *apitest.Event, columnIndex int) []string {
	t.Helper()
	rows, err := csv.NewReader(bytes.NewReader(exportAttendees(event).Body)).ReadAll()
	require.NoError(t, err)
	var cells []string
	for _, row := range rows[1:] {
		cells = append(cells, row[columnIndex])
	}
	return cells
}

func TestExportHasAttendeeDetailsInVenueTime(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	event := server.PublishEvent(withRequiredRole)
	attendee := server.RegisterAttendee(event, withNames("Žiga Čuš", "Eva"), asLeader)
	server.Clock.AdvanceTime(time.Hour)
	event.Organizer.Put(attendee.GetRegistrationPath()+"/check-in", nil).RequireSuccess()

	assert.Equal(t,
		"\uFEFFName,Partner,Role,Status,Registered,Checked in\r\nŽiga Čuš,Eva,Leader,Confirmed,2027-01-11 10:00,2027-01-11 11:00\r\n",
		string(exportAttendees(event).Body))
}

func TestExportUsesOrganizersLanguage(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	event := server.PublishEvent(withRequiredRole)
	server.RegisterAttendee(event, asFollower)

	event.Organizer.Patch("/me", map[string]any{"language": api.LanguageSl}).RequireSuccess()

	assert.Equal(t,
		"\uFEFFIme;Partner;Vloga;Stanje;Čas rezervacije;Čas prihoda\r\nAna Novak;;Sledi;Potrjeno;2027-01-11 10:00;\r\n",
		string(exportAttendees(event).Body))
}

func TestExportedNamesAreNeverFormulas(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	event := server.PublishEvent()

	for _, name := range []string{"Žiga Čuš", "+1 Maja", "=1+1", `Novak, "Eva"`} {
		server.RegisterAttendee(event, withNames(name, ""))
	}

	assert.Equal(t, []string{"Žiga Čuš", "'+1 Maja", "'=1+1", `Novak, "Eva"`}, exportColumn(t, event, 0))
}

func TestExportGroupsRowsByStatus(t *testing.T) {
	t.Parallel()
	event := apitest.NewServer(t).PublishEvent(apitest.WithCapacity(1))
	attendees := registerAttendees(event, 4)

	event.Organizer.Delete(attendees[0].GetRegistrationPath()).RequireSuccess()
	attendees[1].CancelRegistration()

	assert.Equal(t, []string{"Confirmed", "Waitlisted", "Cancelled by attendee", "Cancelled by organizer"}, exportColumn(t, event, 3))
}

func TestExportIsNamedAfterEventAndDate(t *testing.T) {
	t.Parallel()
	event := apitest.NewServer(t).PublishEvent(apitest.WithTitle(`Četrtkov "swing" večer`))

	assert.Equal(t, "attachment; filename=attendees-cetrtkov-swing-vecer-2027-02-02.csv", exportAttendees(event).Header.Get("Content-Disposition"))
}

func TestAttendeeCannotExportAttendees(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	event := server.PublishEvent()

	server.RegisterAttendee(event).Get(event.Path()+"/registrations.csv").RequireError(http.StatusForbidden, api.ErrorCodeForbidden)
}
