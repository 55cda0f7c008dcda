package permission_test

import (
	"maps"
	"net/http"
	"slices"
	"strings"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/stretchr/testify/assert"

	"korak/server/api"
	"korak/server/test/apitest"
)

// runForRoles runs check in a subtest per role, each with its own fixture.
func runForRoles(t *testing.T, roles []role, check func(t *testing.T, f *fixture, callerRole role)) {
	t.Helper()
	for _, callerRole := range roles {
		t.Run(string(callerRole), func(t *testing.T) {
			t.Parallel()
			check(t, createFixture(t), callerRole)
		})
	}
}

func assertRule(t *testing.T, expected rule, callerRole role, result response) {
	t.Helper()
	if slices.Contains(expected.allowedRoles, callerRole) {
		result.RequireSuccess()
	} else {
		assert.Equal(t, expected.deniedStatus, result.Status, "response body: %s", result.Body)
	}
}

type route struct{ method, path string }

// listProtectedRoutes returns, by operationId, the routes that openapi.yaml closes to guests.
func listProtectedRoutes() map[string]route {
	allowsGuests := func(requirement openapi3.SecurityRequirement) bool { return len(requirement) == 0 }
	routes := map[string]route{}
	for path, pathItem := range api.GetDocument().Paths.Map() {
		for method, operation := range pathItem.Operations() {
			security := operation.Security
			if security == nil || (len(*security) > 0 && !slices.ContainsFunc(*security, allowsGuests)) {
				routes[operation.OperationID] = route{method, strings.NewReplacer("{", "", "}", "").Replace(path)}
			}
		}
	}
	return routes
}

func TestEveryProtectedOperationIsClassified(t *testing.T) {
	t.Parallel()
	classifiedIDs := append(slices.Collect(maps.Keys(restrictedOperations)), unrestrictedOperationIDs...)

	assert.ElementsMatch(t, slices.Collect(maps.Keys(listProtectedRoutes())), classifiedIDs)
}

func TestEveryProtectedOperationRefusesAGuest(t *testing.T) {
	t.Parallel()
	guestClient := apitest.NewServer(t).NewGuest()

	for operationID, protected := range listProtectedRoutes() {
		assert.Equal(t, http.StatusUnauthorized, guestClient.SendJSON(protected.method, protected.path, nil).Status, operationID)
	}
}

func TestRestrictedOperationsAllowOnlyTheirRoles(t *testing.T) {
	t.Parallel()
	for operationID, operation := range restrictedOperations {
		t.Run(operationID, func(t *testing.T) {
			t.Parallel()
			runForRoles(t, signedInRoles, func(t *testing.T, f *fixture, callerRole role) {
				assertRule(t, operation.rule, callerRole, operation.sendRequest(f.clients[callerRole], f))
			})
		})
	}
}

func TestOnlyEditorsSeeADraft(t *testing.T) {
	t.Parallel()
	runForRoles(t, allRoles, func(t *testing.T, f *fixture, callerRole role) {
		assertRule(t, draftEditorsOnly, callerRole, f.clients[callerRole].Get(f.draft.Path()))
		assertRule(t, draftEditorsOnly, callerRole, f.clients[callerRole].Get(f.draft.Path()+"/occurrences"))
	})
}

func TestOnlyAnAdminSeesTheAttendeesOfAnEndedEvent(t *testing.T) {
	t.Parallel()
	runForRoles(t, signedInRoles, func(t *testing.T, f *fixture, callerRole role) {
		f.server.Clock.SetTime(f.event.EndAt)

		assertRule(t, adminOnly, callerRole, f.clients[callerRole].Get(f.event.Path()+"/registrations"))
		assertRule(t, adminOnly, callerRole, f.clients[callerRole].Get(f.event.Path()+"/registrations.csv"))
	})
}

func TestOrganizerListsShowAnEventOnlyToItsEditors(t *testing.T) {
	t.Parallel()
	runForRoles(t, signedInRoles, func(t *testing.T, f *fixture, callerRole role) {
		schoolFilter := "?profileId=" + f.team.ID
		for _, path := range []string{"/me/managed-events?period=upcoming", "/statistics" + schoolFilter, "/statistics.csv" + schoolFilter} {
			body := string(f.clients[callerRole].Get(path).RequireSuccess().Body)

			assert.Equal(t, slices.Contains(editorRoles, callerRole), strings.Contains(body, f.event.Title), path)
		}
	})
}

func TestSchoolTeacherCannotPromoteThemselves(t *testing.T) {
	t.Parallel()
	team := apitest.NewServer(t).CreateTeam()
	member := team.AddMember(api.MemberRoleTeacher)

	member.Patch(team.GetMemberPath(member), api.MemberPatch{Role: api.MemberRoleAdmin}).RequireError(http.StatusForbidden, api.ErrorCodeForbidden)
}
