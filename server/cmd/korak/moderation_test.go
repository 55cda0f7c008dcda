package main

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"korak/server/api"
	"korak/server/test/apitest"
)

const reportID = "7d0f6a52-3c1b-4f6e-9a55-0c2f4b8e1d37"

func reportEvent(server *apitest.Server, comment string) *apitest.Event {
	event := server.SignIn("nika@example.org").PublishEvent(apitest.WithTitle("Plesni večer"))
	server.SignIn("ana@example.org").Post("/reports", api.ReportInput{
		ID: new(reportID), TargetType: api.TargetTypeEvent, TargetID: event.ID, Reason: api.ReportReasonSpam, Comment: &comment,
	}).RequireSuccess()
	return event
}

func TestReportsListDescribesEachReport(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	event := reportEvent(server, "Sells shoes")

	assert.Equal(t, `Report `+reportID+`, 2027-01-11T09:00:00Z
  Target:   "Plesni večer" (visible)
  Path:     `+event.Path()+`
  Author:   "nika@example.org"
  Reporter: "ana@example.org"
  Reason:   spam
  Comment:  "Sells shoes"

Open reports: 1`, runOperatorCommand(server, "reports", "list"))
}

func TestReportsListEscapesControlCharacters(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	reportEvent(server, "")
	// The API drops most control characters, so the comment is stored directly.
	server.ExecSQL(`UPDATE reports SET comment = ?`, "a\x1b[2J\r\n\u009b\u202eb")

	assert.Contains(t, runOperatorCommand(server, "reports", "list"), `"a\x1b[2J\r\n\u009b\u202eb"`)
}

func TestResolvedReportLeavesList(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	reportEvent(server, "")

	runOperatorCommand(server, "reports", "resolve", reportID)

	assert.Equal(t, "Open reports: 0", runOperatorCommand(server, "reports", "list"))
}

func TestEventCommandsTakeEffectOnRunningServer(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	event := server.PublishEvent()

	runOperatorCommand(server, "event", "hide", event.ID)
	assert.Empty(t, server.NewGuest().SearchEventIDs("q=salsa"))

	runOperatorCommand(server, "event", "unhide", event.ID)
	assert.Equal(t, http.StatusOK, server.NewGuest().Get(event.Path()).Status)
}

func TestProfileCommandsTakeEffectOnRunningServer(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	school := server.NewUser().CreateSchool()

	runOperatorCommand(server, "profile", "hide", school.ID)
	assert.Empty(t, server.NewGuest().ListProfileIDs("/schools"))

	runOperatorCommand(server, "profile", "unhide", school.ID)
	assert.Equal(t, []string{school.ID}, server.NewGuest().ListProfileIDs("/schools"))
}

func TestAccountCommandsTakeEffectOnRunningServer(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	user := server.SignIn("nika@example.org")

	runOperatorCommand(server, "account", "suspend", "Nika@Example.org")
	assert.Equal(t, http.StatusUnauthorized, user.Get("/me").Status)

	runOperatorCommand(server, "account", "restore", "nika@example.org")
	assert.Equal(t, http.StatusOK, server.SignIn("nika@example.org").Get("/me").Status)
}
