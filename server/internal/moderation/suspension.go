package moderation

import (
	"context"
	"time"

	"korak/server/internal/database"
	"korak/server/internal/validation"
)

// SuspendAccount stops an account's sessions, sign-ins and deliveries. Its content stays visible.
func SuspendAccount(ctx context.Context, db *database.DB, email string) error {
	return setSuspendedAt(ctx, db, email, new(db.Now()))
}

// RestoreAccount reverts SuspendAccount.
func RestoreAccount(ctx context.Context, db *database.DB, email string) error {
	return setSuspendedAt(ctx, db, email, nil)
}

func setSuspendedAt(ctx context.Context, db *database.DB, email string, suspendedAt *time.Time) error {
	var validator validation.Validator
	email = validator.CheckEmail("email", email)
	if err := validator.Err(); err != nil {
		return err
	}
	return db.Write(ctx, func(tx *database.Tx) error {
		var userID string
		err := tx.Get(ctx, &userID, `UPDATE users SET suspended_at = ? WHERE email = ? RETURNING id`, suspendedAt, email)
		return describeLookupError(err, "account", email)
	})
}
