package account

import (
	"context"
	"database/sql"
	"errors"

	"korak/server/api"
	"korak/server/internal/apperror"
	"korak/server/internal/database"
)

const maxCodeAttempts = 5

type codeRow struct {
	CodeHash     []byte
	Language     api.Language
	AttemptCount int
}

func recordCodeAttempt(ctx context.Context, tx *database.Tx, email string) (codeRow, error) {
	var code codeRow
	err := tx.Get(ctx, &code, `
		UPDATE sign_in_codes SET attempt_count = attempt_count + 1
		WHERE email = ? AND expires_at > ? AND attempt_count < ?
		RETURNING code_hash, language, attempt_count`,
		email, tx.Now(), maxCodeAttempts)
	if errors.Is(err, sql.ErrNoRows) {
		return codeRow{}, newCodeExpiredError()
	}
	return code, err
}

func consumeCode(ctx context.Context, tx *database.Tx, email string, codeHash []byte) error {
	rowCount, err := tx.ExecAndCountRows(ctx, `DELETE FROM sign_in_codes WHERE email = ? AND code_hash = ?`, email, codeHash)
	if err == nil && rowCount == 0 {
		return newCodeExpiredError()
	}
	return err
}

func newCodeExpiredError() error {
	return apperror.BadRequest(api.ErrorCodeCodeExpired, "code is expired, used or past its %d attempts; request a new one", maxCodeAttempts)
}
