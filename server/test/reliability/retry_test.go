package reliability_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"korak/server/test/apitest"
)

// The repeated upload of a photo is left out: a job deletes the copy that nothing references.
var userVisibleTables = []string{
	"users", "profiles", "school_members", "series", "events", "registrations", "notification_recipients", "reports",
}

func countRowsByTable(server *apitest.Server) map[string]int {
	rowCounts := map[string]int{}
	for _, table := range userVisibleTables {
		rowCounts[table] = server.CountRows(table)
	}
	return rowCounts
}

func TestRetryCreatesAndNotifiesNothingTwice(t *testing.T) {
	t.Parallel()
	fixture := newFixture(t)
	fixture.runForEachOperation(t, func(t *testing.T, valid operationRequest) {
		user, request := fixture.startServer(t), valid.replaceField("id", uuid.NewString())
		request.sendAs(user).RequireSuccess()
		expectedRowCounts := countRowsByTable(user.Server)

		assertNoServerError(t, request.sendAs(user), "retry")

		assert.Equal(t, expectedRowCounts, countRowsByTable(user.Server))
	})
}
