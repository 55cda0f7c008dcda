package reliability_test

import (
	"encoding/json"
	"fmt"
	"io"
	"net/http"
	"slices"
	"testing"
	"testing/iotest"

	"github.com/stretchr/testify/assert"

	"korak/server/test/apitest"
)

var badTexts = []any{
	"", "undefined", "NaN", "a\x00b\r\n\"%'\\", "00000000-0000-4000-8000-000000000000",
	"2027-02-30", "0000-01-01", "9999-12-31", "2027-02-30T24:00", "0001-01-01T00:00", "2199-12-31T23:59",
}

var badParameterValues = slices.Concat(badTexts, []any{
	"\xc4\xff", "0", "-1", "46,05", "Infinity", "1e308", "5e-324", "99999999999999999999", "0000-01-01T00:00:00+14:00",
})

var badFieldValues = slices.Concat(badTexts, []any{
	nil, true, 0, -1, 0.5, 1e308, json.RawMessage(`1e999`), json.RawMessage(`99999999999999999999`),
	json.RawMessage("\"a\xc4\xff\\ud83d\""), map[string]any{},
	[]any{}, []any{nil}, []any{""}, []any{1}, []any{"a\x00b"}, []any{"2027-02-30"}, []any{"2027-02-02", "2027-02-02"},
})

func assertNoServerError(t *testing.T, response *apitest.Response, description string) {
	t.Helper()
	assert.Less(t, response.Status, http.StatusInternalServerError, "%s: %s", description, response.Body)
}

// listVariants returns the requests that differ from valid in one value, by description.
func listVariants(valid operationRequest) map[string]operationRequest {
	variants := map[string]operationRequest{}
	for _, parameter := range valid.Parameters {
		for _, value := range badParameterValues {
			variants[fmt.Sprintf("parameter %s=%q", parameter.Value.Name, value)] = valid.replaceParameter(parameter.Value.Name, value)
		}
	}
	for _, name := range valid.listFieldNames() {
		for _, value := range badFieldValues {
			variants[fmt.Sprintf("field %s=%#v", name, value)] = valid.replaceField(name, value)
		}
		if list, isList := valid.fields[name].([]string); isList {
			variants["duplicates in field "+name] = valid.replaceField(name, slices.Repeat(list, 2))
		}
	}
	return variants
}

// Otherwise a request could be refused before its bad value is read.
func TestUnchangedRequestSucceeds(t *testing.T) {
	t.Parallel()
	fixture := newFixture(t)
	fixture.runForEachOperation(t, func(t *testing.T, valid operationRequest) {
		valid.sendAs(fixture.startServer(t)).RequireSuccess()
	})
}

func TestBadValueIsNoServerError(t *testing.T) {
	t.Parallel()
	fixture := newFixture(t)
	fixture.runForEachOperation(t, func(t *testing.T, valid operationRequest) {
		user := fixture.startServer(t)
		for description, variant := range listVariants(valid) {
			response := variant.sendAs(user)
			// An earlier variant may have been accepted, and left a newer version, a duplicate or a used limit.
			if response.Status == http.StatusConflict || response.Status == http.StatusTooManyRequests {
				user = fixture.startServer(t)
				response = variant.sendAs(user)
			}
			assertNoServerError(t, response, description)
		}
	})
}

func TestTruncatedBodyIsNoServerError(t *testing.T) {
	t.Parallel()
	fixture := newFixture(t)
	fixture.runForEachOperation(t, func(t *testing.T, valid operationRequest) {
		user := fixture.startServer(t)
		contentType, body := valid.encodeBody(t)
		for length := 0; length < len(body); length += 7 {
			assertNoServerError(t, user.SendRequest(valid.buildHTTPRequest(contentType, body[:length])), fmt.Sprintf("first %d bytes", length))
		}
	})
}

func TestInterruptedBodyIsNoServerError(t *testing.T) {
	t.Parallel()
	fixture := newFixture(t)
	fixture.runForEachOperation(t, func(t *testing.T, valid operationRequest) {
		request := valid.buildHTTPRequest(valid.encodeBody(t))
		request.Body = io.NopCloser(io.MultiReader(io.LimitReader(request.Body, request.ContentLength/2), iotest.ErrReader(io.ErrUnexpectedEOF)))

		assertNoServerError(t, fixture.startServer(t).SendRequest(request), "interrupted body")
	})
}
