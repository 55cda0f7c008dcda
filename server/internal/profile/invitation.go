package profile

import (
	"context"
	"database/sql"
	"fmt"

	"korak/server/api"
	"korak/server/internal/apperror"
	"korak/server/internal/auth"
	"korak/server/internal/clientid"
	"korak/server/internal/database"
	"korak/server/internal/permission"
	"korak/server/internal/ratelimit"
	"korak/server/internal/validation"
)

var invitationLimit = ratelimit.Limit{Action: "invitations per user", MaxCount: 100, Window: ratelimit.Day}

// InviteMember adds an address to the team: active at once if it has an account, or else pending.
func (h *Handler) InviteMember(ctx context.Context, request api.InviteMemberRequestObject) (api.InviteMemberResponseObject, error) {
	memberID := clientid.Resolve(request.Body.ID)
	invited, err := database.WriteResult(ctx, h.DB, func(tx *database.Tx) (member, error) {
		if err := permission.RequireProfileManager(ctx, tx, api.ProfileKindSchool, request.ID); err != nil {
			return member{}, err
		}
		if err := h.inviteOnce(ctx, tx, request.ID, memberID, *request.Body); err != nil {
			return member{}, err
		}
		return loadMember(ctx, tx, request.ID, memberID)
	})
	return api.InviteMember201JSONResponse(invited.Member), err
}

// inviteOnce inserts the member, unless the caller has already sent this invitation.
func (h *Handler) inviteOnce(ctx context.Context, tx *database.Tx, schoolID, memberID string, input api.MemberInput) error {
	isRepeat, err := clientid.CheckRepeat(ctx, tx, "school_members", memberID,
		`invited_by = :user_id AND school_id = :school_id`, sql.Named("school_id", schoolID))
	if err != nil || isRepeat {
		return err
	}
	return h.insertInvitation(ctx, tx, schoolID, memberID, input)
}

func (h *Handler) insertInvitation(ctx context.Context, tx *database.Tx, schoolID, memberID string, input api.MemberInput) error {
	var validator validation.Validator
	email := validator.CheckEmail("email", input.Email)
	if err := validator.Err(); err != nil {
		return err
	}
	rowCount, err := tx.ExecAndCountRows(ctx, `
		INSERT INTO school_members (id, school_id, user_id, email, role, status, invited_by, created_at)
		SELECT :member_id, :school_id, invitee_id, :email, :role, iif(invitee_id IS NULL, 'pending', 'active'), :user_id, :now
		FROM (SELECT (SELECT id FROM users WHERE email = :email) AS invitee_id)
		WHERE NOT EXISTS (SELECT 1 FROM school_members WHERE school_id = :school_id AND email = :email)`,
		sql.Named("member_id", memberID), sql.Named("school_id", schoolID), sql.Named("email", email),
		sql.Named("role", input.Role), permission.BindUserID(ctx), sql.Named("now", tx.Now()))
	if err != nil {
		return fmt.Errorf("insert member of school %s: %w", schoolID, err)
	}
	if rowCount == 0 {
		return apperror.Conflict(api.ErrorCodeAlreadyMember, "email %q is already on the team of school %q", email, schoolID)
	}
	if err := invitationLimit.RecordAction(ctx, tx, auth.GetUserID(ctx)); err != nil {
		return err
	}
	return h.Notifier.NotifySchoolInvite(ctx, tx, memberID)
}

// ActivateInvitations makes a new user an active member of every school that invited email.
func ActivateInvitations(ctx context.Context, tx *database.Tx, userID, email string) error {
	return tx.Exec(ctx,
		`UPDATE school_members SET user_id = ?, status = 'active' WHERE email = ? AND status = 'pending'`,
		userID, email)
}
