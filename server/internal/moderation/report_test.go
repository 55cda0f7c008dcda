package moderation_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"korak/server/api"
	"korak/server/internal/moderation"
	"korak/server/test/apitest"
)

func buildReport(targetType api.TargetType, targetID string) api.ReportInput {
	return api.ReportInput{TargetType: targetType, TargetID: targetID, Reason: api.ReportReasonSpam}
}

// prepareReport returns a user and a valid report about someone else's event.
func prepareReport(t *testing.T) (*apitest.Client, api.ReportInput) {
	t.Helper()
	server := apitest.NewServer(t)
	return server.NewUser(), buildReport(api.TargetTypeEvent, server.PublishEvent().ID)
}

func listOpenReports(server *apitest.Server) []moderation.OpenReport {
	server.T.Helper()
	reports, err := moderation.ListOpenReports(server.T.Context(), server.DB)
	require.NoError(server.T, err)
	return reports
}

func TestReportAboutProfileNamesItsAuthor(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	teacher := server.SignIn("maja@example.org").CreateTeacher()

	server.NewUser().Post("/reports", buildReport(api.TargetTypeTeacher, teacher.ID)).RequireSuccess()

	report := listOpenReports(server)[0]
	assert.Equal(t, teacher.Name, report.TargetName)
	assert.Equal(t, "maja@example.org", report.AuthorEmail)
}

func TestReportRequiresVisibleTarget(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	for _, input := range []api.ReportInput{
		buildReport(api.TargetTypeEvent, "missing"),
		buildReport(api.TargetTypeEvent, server.CreateDraft().ID),
		buildReport(api.TargetTypeTeacher, server.NewUser().CreateSchool().ID),
	} {
		server.NewUser().Post("/reports", input).RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
	}
}

func TestReportCommentHasAtMostThousandCharacters(t *testing.T) {
	t.Parallel()
	reporter, input := prepareReport(t)

	input.Comment = new(strings.Repeat("💃", 1000))
	reporter.Post("/reports", input).RequireSuccess()

	input.Comment = new(strings.Repeat("a", 1001))
	reporter.Post("/reports", input).RequireFieldError("comment", api.FieldErrorCodeTooLong)
}

func TestRetriedReportIsStoredOnce(t *testing.T) {
	t.Parallel()
	reporter, input := prepareReport(t)
	input.ID = new(uuid.NewString())

	reporter.Post("/reports", input).RequireSuccess()
	reporter.Post("/reports", input).RequireSuccess()

	assert.Len(t, listOpenReports(reporter.Server), 1)
}

func TestReportIDOfAnotherUserIsConflict(t *testing.T) {
	t.Parallel()
	reporter, input := prepareReport(t)
	input.ID = new(uuid.NewString())
	reporter.Server.NewUser().Post("/reports", input).RequireSuccess()

	reporter.Post("/reports", input).RequireError(http.StatusConflict, api.ErrorCodeIDConflict)
}

func TestReportsAreLimitedToThirtyPerDay(t *testing.T) {
	t.Parallel()
	reporter, input := prepareReport(t)
	for range 30 {
		reporter.Post("/reports", input).RequireSuccess()
	}

	reporter.Post("/reports", input).RequireError(http.StatusTooManyRequests, api.ErrorCodeRateLimited)
}

func TestReportShowsThatTargetIsHidden(t *testing.T) {
	t.Parallel()
	reporter, input := prepareReport(t)
	reporter.Post("/reports", input).RequireSuccess()

	applyDecision(reporter.Server, moderation.HideEvent, input.TargetID)

	assert.Equal(t, "hidden", listOpenReports(reporter.Server)[0].TargetState)
}

func TestResolvingTargetClosesOnlyItsReports(t *testing.T) {
	t.Parallel()
	reporter, input := prepareReport(t)
	server := reporter.Server
	reporter.Post("/reports", input).RequireSuccess()
	server.NewUser().Post("/reports", input).RequireSuccess()
	reporter.Post("/reports", buildReport(api.TargetTypeEvent, server.PublishEvent().ID)).RequireSuccess()

	applyDecision(server, moderation.ResolveReports, input.TargetID)

	assert.Len(t, listOpenReports(server), 1)
}
