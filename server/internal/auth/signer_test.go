package auth_test

import (
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"korak/server/internal/auth"
	"korak/server/test/fake"
)

var (
	key       = strings.Repeat("k", 100)
	signedAt  = time.Date(2027, time.January, 11, 9, 0, 0, 0, time.UTC)
	expiresAt = signedAt.Add(time.Hour)
)

func newSigner(t *testing.T, key string, now time.Time) *auth.Signer {
	t.Helper()
	signer, err := auth.NewSigner(key, fake.NewClock(now))
	require.NoError(t, err)
	return signer
}

func signSessionToken(t *testing.T) string {
	t.Helper()
	token, err := newSigner(t, key, signedAt).SignToken(auth.PurposeSession, "session-1", expiresAt)
	require.NoError(t, err)
	return token
}

func TestTokenNamesItsSubjectUntilExpiry(t *testing.T) {
	t.Parallel()
	subject, err := newSigner(t, key, expiresAt.Add(-time.Second)).VerifyToken(auth.PurposeSession, signSessionToken(t))

	require.NoError(t, err)
	assert.Equal(t, "session-1", subject)
}

func TestExpiredTokenIsRefused(t *testing.T) {
	t.Parallel()
	_, err := newSigner(t, key, expiresAt).VerifyToken(auth.PurposeSession, signSessionToken(t))

	assert.ErrorContains(t, err, "expired")
}

func TestTokenForOtherPurposeIsRefused(t *testing.T) {
	t.Parallel()
	_, err := newSigner(t, key, signedAt).VerifyToken(auth.PurposeUnsubscribe, signSessionToken(t))

	assert.ErrorContains(t, err, "audience")
}

func TestTokenOfReplacedKeyIsRefused(t *testing.T) {
	t.Parallel()
	_, err := newSigner(t, key+"2", signedAt).VerifyToken(auth.PurposeSession, signSessionToken(t))

	assert.ErrorContains(t, err, "signature")
}

func TestShortKeyIsRefused(t *testing.T) {
	t.Parallel()
	_, err := auth.NewSigner(key[:auth.MinKeyLength-1], fake.NewClock(signedAt))

	assert.ErrorContains(t, err, "minimum is 32")
}

func TestCodeHashDependsOnWholeKey(t *testing.T) {
	t.Parallel()
	hash, err := newSigner(t, key, signedAt).HashCode("ana@example.org", "123456")
	require.NoError(t, err)
	otherHash, err := newSigner(t, key+"2", signedAt).HashCode("ana@example.org", "123456")
	require.NoError(t, err)

	assert.NotEqual(t, hash, otherHash)
}
