package account_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"korak/server/api"
	"korak/server/test/apitest"
)

func TestNotificationSettingsDefaultToOn(t *testing.T) {
	t.Parallel()
	user := apitest.NewServer(t).NewUser().User

	assert.Equal(t, []bool{true, true, true}, []bool{user.NotifyChanges, user.NotifyNewEvents, user.NotifyByEmail})
}

func TestUpdateChangesOnlySubmittedFields(t *testing.T) {
	t.Parallel()
	client := apitest.NewServer(t).NewUser()
	expected := client.User
	expected.NotifyChanges = false

	client.Patch("/me", map[string]any{"notifyChanges": false}).RequireSuccess()

	assert.Equal(t, expected, apitest.DecodeBody[api.User](client.Get("/me")))
}

func TestDisplayNameLengthCountsCodePointsAfterTrimming(t *testing.T) {
	t.Parallel()
	displayName := strings.Repeat("💃", 80)

	response := apitest.NewServer(t).NewUser().Patch("/me", api.UserPatch{DisplayName: new(" " + displayName + " ")})

	assert.Equal(t, displayName, apitest.DecodeBody[api.User](response).DisplayName)
}

func TestBlankDisplayNameIsRefused(t *testing.T) {
	t.Parallel()
	response := apitest.NewServer(t).NewUser().Patch("/me", api.UserPatch{DisplayName: new("  ")})

	response.RequireFieldError("displayName", api.FieldErrorCodeRequired)
}
