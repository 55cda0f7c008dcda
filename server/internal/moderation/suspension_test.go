package moderation_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"korak/server/api"
	"korak/server/internal/moderation"
	"korak/server/test/apitest"
)

func TestSuspendedAccountCannotSignIn(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	email := server.NewUser().User.Email

	require.NoError(t, moderation.SuspendAccount(t.Context(), server.DB, email))

	server.SubmitCode(email, server.RequestCode(email)).RequireError(http.StatusForbidden, api.ErrorCodeAccountSuspended)
}

func TestSuspensionNamesUnknownAccount(t *testing.T) {
	t.Parallel()
	err := moderation.SuspendAccount(t.Context(), apitest.NewServer(t).DB, "nobody@example.org")

	assert.EqualError(t, err, `account "nobody@example.org" does not exist`)
}
