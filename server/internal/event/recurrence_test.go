package event_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"korak/server/api"
	"korak/server/test/apitest"
)

func TestRecurrenceDates(t *testing.T) {
	t.Parallel()
	for name, testCase := range map[string]struct {
		firstDate  string
		recurrence api.Recurrence
		expected   []string
	}{
		"until is inclusive": {"2027-03-16", api.Recurrence{Rule: "weekly", Until: "2027-04-06"}, []string{"Mar 16", "Mar 23", "Mar 30", "Apr 6"}},
		"biweekly":           {"2027-03-16", api.Recurrence{Rule: "biweekly", Until: "2027-04-12"}, []string{"Mar 16", "Mar 30"}},
		"skipped dates": {
			"2027-03-16", api.Recurrence{Rule: "weekly", Until: "2027-04-06", SkippedDates: &[]string{"2027-03-30", "2027-03-16"}},
			[]string{"Mar 23", "Apr 6"},
		},
		"second Friday": {"2027-02-12", api.Recurrence{Rule: "monthly", Until: "2027-05-31"}, []string{"Feb 12", "Mar 12", "Apr 9", "May 14"}},
		"last Saturday": {"2027-03-27", api.Recurrence{Rule: "monthly", Until: "2027-05-31"}, []string{"Mar 27", "Apr 24", "May 29"}},
		"fourth Saturday": {
			"2027-03-27", api.Recurrence{Rule: "monthly", Until: "2027-05-31", IsLastWeekday: new(false)},
			[]string{"Mar 27", "Apr 24", "May 22"},
		},
		"a fifth Saturday is the last": {
			"2027-01-30", api.Recurrence{Rule: "monthly", Until: "2027-03-31", IsLastWeekday: new(false)},
			[]string{"Jan 30", "Feb 27", "Mar 27"},
		},
	} {
		t.Run(name, func(t *testing.T) {
			draft := apitest.NewServer(t).CreateDraft(
				apitest.WithTimes(testCase.firstDate+"T19:00", testCase.firstDate+"T20:00"),
				func(input *api.EventInput) { input.Recurrence = &testCase.recurrence })

			assert.Equal(t, testCase.expected, mapOccurrences(draft, formatDate))
		})
	}
}

func TestWeeklySeriesAcrossDaylightSavingChanges(t *testing.T) {
	t.Parallel()
	for name, testCase := range map[string]struct {
		zone, start, end string
		expected         []string
	}{
		"evening class":          {"Europe/Ljubljana", "2027-03-23T19:00", "2027-03-23T20:00", []string{"18:00Z–19:00Z", "17:00Z–18:00Z"}},
		"overnight party":        {"Europe/Ljubljana", "2027-03-20T22:00", "2027-03-21T04:00", []string{"21:00Z–03:00Z", "21:00Z–02:00Z"}},
		"ambiguous start":        {"Europe/Ljubljana", "2027-10-31T02:30", "2027-10-31T04:00", []string{"00:30Z–03:00Z", "01:30Z–03:00Z"}},
		"nonexistent start":      {"America/New_York", "2027-03-14T02:30", "2027-03-14T05:00", []string{"07:30Z–09:00Z", "06:30Z–09:00Z"}},
		"start moved to the end": {"America/New_York", "2027-03-14T02:30", "2027-03-14T03:30", []string{"07:30Z–08:30Z", "06:30Z–07:30Z"}},
	} {
		t.Run(name, func(t *testing.T) {
			draft := apitest.NewServer(t).CreateDraft(
				apitest.WithTimes(testCase.start, testCase.end), apitest.WithWeeklyOccurrences(2),
				func(input *api.EventInput) { input.TimeZone = testCase.zone })

			assert.Equal(t, testCase.expected, mapOccurrences(draft, formatUTCTimes))
		})
	}
}

func TestSeriesOf52IsAcceptedAfterSkippedDates(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	server.CreateDraft(apitest.WithRecurrence(api.RecurrenceRuleWeekly, "2028-02-01", "2027-12-28"))

	assert.Equal(t, 52, server.CountRows("events"))
}

func TestSeriesOf53IsRefusedWithTheLastValidDate(t *testing.T) {
	t.Parallel()
	response := apitest.NewServer(t).NewUser().SendDraft(apitest.WithWeeklyOccurrences(53))

	body := response.RequireError(http.StatusBadRequest, api.ErrorCodeTooManyOccurrences)
	assert.Equal(t, &api.ErrorDetails{Limit: new(52), LastValidDate: new("2028-01-25")}, body.Details)
}

func TestInvalidRecurrenceNamesItsField(t *testing.T) {
	t.Parallel()
	for field, testCase := range map[string]struct {
		option       apitest.EventOption
		expectedCode api.FieldErrorCode
	}{
		"recurrence.rule":         {apitest.WithRecurrence("custom", "2027-03-01"), api.FieldErrorCodeInvalid},
		"recurrence.until":        {apitest.WithRecurrence("weekly", "2027-02-01"), api.FieldErrorCodeNotAfterStart},
		"recurrence.skippedDates": {apitest.WithRecurrence("weekly", "2027-02-02", "2027-02-02"), api.FieldErrorCodeInvalid},
	} {
		t.Run(field, func(t *testing.T) {
			apitest.NewServer(t).NewUser().SendDraft(testCase.option).RequireFieldError(field, testCase.expectedCode)
		})
	}
}

func TestRepeatedEventKeepsItsClosingOffset(t *testing.T) {
	t.Parallel()
	draft := apitest.NewServer(t).CreateDraft(withClosingTime("2027-02-02T17:00"), apitest.WithWeeklyOccurrences(2))

	assert.Equal(t, []string{"Feb 2 17:00", "Feb 9 17:00"}, mapOccurrences(draft, formatClosingTime))
}

func TestSeriesSharesItsOpeningTime(t *testing.T) {
	t.Parallel()
	draft := apitest.NewServer(t).CreateDraft(withOpeningTime("2027-01-20T08:00"), apitest.WithWeeklyOccurrences(2))

	assert.Equal(t, "2027-01-20T08:00:00+01:00", draft.ListOccurrences()[1].RegOpensAt.Format(time.RFC3339))
}
