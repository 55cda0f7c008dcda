package account

import (
	"context"
	"database/sql"
	"fmt"

	"korak/server/api"
	"korak/server/internal/apperror"
	"korak/server/internal/auth"
	"korak/server/internal/card"
	"korak/server/internal/database"
	"korak/server/internal/profile"
)

const (
	userEmail = `(SELECT email FROM users WHERE id = :user_id)`

	// The subject of a sign-in limit is the address, alone or followed by an IP; see getCodeLimits.
	isRateLimitEntryOfUser = `(subject = :user_id OR instr(subject || ' ', ` + userEmail + ` || ' ') = 1)`
)

// GetAccountDeletionPreview returns what blocks the deletion of the caller's account, and what it would cancel.
func (h *Handler) GetAccountDeletionPreview(ctx context.Context, _ api.GetAccountDeletionPreviewRequestObject) (api.GetAccountDeletionPreviewResponseObject, error) {
	userID := auth.GetUserID(ctx)
	var futureEventCount int
	err := h.DB.Get(ctx, &futureEventCount, `
		SELECT count(*) FROM events
		WHERE host_teacher_id IN (SELECT id FROM profiles WHERE owner_id = ?) AND end_at > ? AND status = 'published'`,
		userID, h.DB.Now())
	if err != nil {
		return nil, fmt.Errorf("count future events of user %s: %w", userID, err)
	}
	schoolIDs, err := findSoleAdminSchoolIDs(ctx, h.DB, userID)
	if err != nil {
		return nil, err
	}
	schools, err := card.LoadProfileCards(ctx, h.DB, schoolIDs, nil)
	return api.GetAccountDeletionPreview200JSONResponse{FutureEventCount: futureEventCount, SoleAdminSchools: schools}, err
}

// DeleteCurrentUser deletes the caller's account, unless that would leave a school without an admin.
func (h *Handler) DeleteCurrentUser(ctx context.Context, _ api.DeleteCurrentUserRequestObject) (api.DeleteCurrentUserResponseObject, error) {
	userID := auth.GetUserID(ctx)
	return api.DeleteCurrentUser204Response{}, h.DB.Write(ctx, func(tx *database.Tx) error {
		schoolIDs, err := findSoleAdminSchoolIDs(ctx, tx, userID)
		if err != nil {
			return err
		}
		if len(schoolIDs) > 0 {
			return apperror.Conflict(api.ErrorCodeSoleAdmin, "the caller is the only active admin of the schools %q", schoolIDs)
		}
		// Profiles come first, so that nobody is promoted into an event that is then cancelled.
		if err := h.deleteTeacherProfiles(ctx, tx, userID); err != nil {
			return err
		}
		if err := h.Registrations.ReleaseUserRegistrations(ctx, tx, userID); err != nil {
			return err
		}
		tx.AfterCommit(func() { h.Hub.DisconnectUser(userID) })
		if err := h.Photos.DeleteUserPhotos(ctx, tx, userID); err != nil {
			return err
		}
		return deleteUserRows(ctx, tx, userID)
	})
}

func findSoleAdminSchoolIDs(ctx context.Context, querier database.Querier, userID string) ([]string, error) {
	var schoolIDs []string
	err := querier.Select(ctx, &schoolIDs, `
		SELECT school_id FROM school_members AS own
		WHERE user_id = ? AND role = 'admin' AND NOT EXISTS (
			SELECT 1 FROM school_members
			WHERE school_id = own.school_id AND id <> own.id AND role = 'admin' AND status = 'active')
		ORDER BY created_at, school_id`, userID)
	if err != nil {
		return nil, fmt.Errorf("find schools whose only admin is user %s: %w", userID, err)
	}
	return schoolIDs, nil
}

func (h *Handler) deleteTeacherProfiles(ctx context.Context, tx *database.Tx, userID string) error {
	var profileIDs []string
	if err := tx.Select(ctx, &profileIDs, `SELECT id FROM profiles WHERE owner_id = ?`, userID); err != nil {
		return fmt.Errorf("find teacher profiles of user %s: %w", userID, err)
	}
	for _, profileID := range profileIDs {
		if err := profile.DeleteProfile(ctx, tx, h.Events, profileID); err != nil {
			return err
		}
	}
	return nil
}

// deleteUserRows deletes the rows that name the user without a foreign key, and then the user,
// whose foreign keys delete or clear the rest.
func deleteUserRows(ctx context.Context, tx *database.Tx, userID string) error {
	for _, statement := range []string{
		`DELETE FROM sign_in_codes WHERE email = ` + userEmail,
		`DELETE FROM school_members WHERE status = 'pending' AND email = ` + userEmail,
		`DELETE FROM mail_outbox WHERE email = ` + userEmail,
		`DELETE FROM rate_limit_entries WHERE ` + isRateLimitEntryOfUser,
		`DELETE FROM users WHERE id = :user_id`,
	} {
		if err := tx.Exec(ctx, statement, sql.Named("user_id", userID)); err != nil {
			return fmt.Errorf("delete rows of user %s: %w", userID, err)
		}
	}
	return nil
}
