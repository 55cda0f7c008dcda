package account_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"korak/server/api"
	"korak/server/internal/app"
	"korak/server/internal/auth"
	"korak/server/test/apitest"
)

func TestOneClickUnsubscribeTurnsOffOnlyEmail(t *testing.T) {
	t.Parallel()
	const signingKey = "signing-key-of-the-unsubscribe-test"
	server := apitest.NewServer(t, func(config *app.Config, _ *app.Dependencies) { config.SigningKey = signingKey })
	client := server.NewUser()
	signer, err := auth.NewSigner(signingKey, server.Clock)
	require.NoError(t, err)
	token, err := signer.SignToken(auth.PurposeUnsubscribe, client.User.ID, apitest.StartTime.AddDate(0, 0, 1))
	require.NoError(t, err)
	expected := client.User
	expected.NotifyByEmail = false

	server.NewGuest().SendBytes(http.MethodPost, "/email-unsubscriptions?token="+token,
		"application/x-www-form-urlencoded", []byte("List-Unsubscribe=One-Click")).RequireSuccess()

	assert.Equal(t, expected, apitest.DecodeBody[api.User](client.Get("/me")))
}

func TestUnsubscribeRefusesATokenWithAnotherPurpose(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	response := server.NewGuest().Post("/email-unsubscriptions?token="+server.NewUser().Token, nil)

	response.RequireError(http.StatusBadRequest, api.ErrorCodeInvalidLink)
}
