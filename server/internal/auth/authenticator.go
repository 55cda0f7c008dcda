package auth

import (
	"context"
	"database/sql"
	"errors"
	"fmt"
	"net/url"

	"korak/server/internal/apperror"
	"korak/server/internal/database"
)

// DownloadTokenParameter is the query parameter that authenticates a signed download URL.
const DownloadTokenParameter = "downloadToken"

// Authenticator resolves tokens to callers.
type Authenticator struct {
	DB     *database.DB
	Signer *Signer
}

// AuthenticateToken returns the caller whose session token names, or a 401.
// It reads the session row every time, so deleting the row revokes the token at once.
func (a *Authenticator) AuthenticateToken(ctx context.Context, purpose Purpose, token string) (Caller, error) {
	sessionID, err := a.Signer.VerifyToken(purpose, token)
	if err != nil {
		return Caller{}, apperror.Unauthenticated("token is invalid or expired")
	}
	var caller Caller
	err = a.DB.Get(ctx, &caller, `
		SELECT sessions.id AS session_id, user_id, language
		FROM sessions JOIN users ON users.id = sessions.user_id
		WHERE sessions.id = ? AND expires_at > ? AND suspended_at IS NULL`,
		sessionID, a.DB.Now())
	if errors.Is(err, sql.ErrNoRows) {
		return Caller{}, apperror.Unauthenticated("session is revoked or expired")
	}
	if err != nil {
		return Caller{}, fmt.Errorf("load session: %w", err)
	}
	return caller, nil
}

// BuildDownloadPurpose returns the purpose that limits a token to one path and query.
func BuildDownloadPurpose(downloadURL *url.URL) Purpose {
	query := downloadURL.Query()
	query.Del(DownloadTokenParameter)
	return Purpose("download " + downloadURL.EscapedPath() + "?" + query.Encode())
}
