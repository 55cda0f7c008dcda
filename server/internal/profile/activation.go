package profile

import (
	"context"

	"korak/server/internal/database"
)

// ActivateInvitations makes a new user an active member of every school that invited email.
func ActivateInvitations(ctx context.Context, tx *database.Tx, userID, email string) error {
	return tx.Exec(ctx,
		`UPDATE school_members SET user_id = ?, status = 'active' WHERE email = ? AND status = 'pending'`,
		userID, email)
}
