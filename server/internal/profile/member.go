package profile

import (
	"context"
	"database/sql"
	"errors"
	"fmt"

	"korak/server/api"
	"korak/server/internal/apperror"
	"korak/server/internal/database"
	"korak/server/internal/permission"
)

const memberColumns = `id, email, role, status, user_id IS :user_id AS is_current_user`

// member is a row of school_members. UserID is empty while the invitation is pending.
type member struct {
	api.Member
	SchoolID string
	UserID   string
}

// ListMembers lists the team of a school that the caller administers: active members first, admins first.
func (h *Handler) ListMembers(ctx context.Context, request api.ListMembersRequestObject) (api.ListMembersResponseObject, error) {
	if err := permission.RequireProfileManager(ctx, h.DB, api.ProfileKindSchool, request.ID); err != nil {
		return nil, err
	}
	members := []api.Member{}
	err := h.DB.Select(ctx, &members, `
		SELECT `+memberColumns+` FROM school_members WHERE school_id = :school_id
		ORDER BY status = 'pending', role = 'teacher', email`,
		permission.BindUserID(ctx), sql.Named("school_id", request.ID))
	if err != nil {
		return nil, fmt.Errorf("list members of school %s: %w", request.ID, err)
	}
	return api.ListMembers200JSONResponse{Items: members}, nil
}

// UpdateMember changes a member's role. The last active admin cannot become a teacher.
func (h *Handler) UpdateMember(ctx context.Context, request api.UpdateMemberRequestObject) (api.UpdateMemberResponseObject, error) {
	updated, err := database.WriteResult(ctx, h.DB, func(tx *database.Tx) (member, error) {
		if err := permission.RequireProfileManager(ctx, tx, api.ProfileKindSchool, request.ID); err != nil {
			return member{}, err
		}
		target, err := loadMember(ctx, tx, request.ID, request.MemberID)
		if err != nil {
			return member{}, err
		}
		target.Role = request.Body.Role
		if target.Role != api.MemberRoleAdmin {
			if _, err := findOtherAdmin(ctx, tx, target); err != nil {
				return member{}, err
			}
		}
		return target, tx.Exec(ctx, `UPDATE school_members SET role = ? WHERE id = ?`, target.Role, target.ID)
	})
	return api.UpdateMember200JSONResponse(updated.Member), err
}

// RemoveMember removes a member or withdraws an invitation as an admin, or leaves the school as that member.
func (h *Handler) RemoveMember(ctx context.Context, request api.RemoveMemberRequestObject) (api.RemoveMemberResponseObject, error) {
	return api.RemoveMember204Response{}, h.DB.Write(ctx, func(tx *database.Tx) error {
		if err := permission.RequireSelfOrSchoolAdmin(ctx, tx, request.ID, request.MemberID); err != nil {
			return err
		}
		target, err := loadMember(ctx, tx, request.ID, request.MemberID)
		if err != nil {
			return err
		}
		successorID, err := findOtherAdmin(ctx, tx, target)
		if err != nil {
			return err
		}
		if err := tx.Exec(ctx, `DELETE FROM school_members WHERE id = ?`, target.ID); err != nil {
			return fmt.Errorf("delete member %s: %w", target.ID, err)
		}
		if target.Status == api.MemberStatusPending {
			return nil
		}
		return h.Events.DetachMember(ctx, tx, target.SchoolID, target.UserID, successorID)
	})
}

func loadMember(ctx context.Context, tx *database.Tx, schoolID, memberID string) (member, error) {
	var row member
	err := tx.Get(ctx, &row, `
		SELECT `+memberColumns+`, school_id, coalesce(user_id, '') AS user_id
		FROM school_members WHERE school_id = :school_id AND id = :member_id`,
		permission.BindUserID(ctx), sql.Named("school_id", schoolID), sql.Named("member_id", memberID))
	if errors.Is(err, sql.ErrNoRows) {
		return member{}, apperror.NotFound("member", memberID)
	}
	if err != nil {
		return member{}, fmt.Errorf("load member %s: %w", memberID, err)
	}
	return row, nil
}

// findOtherAdmin returns the user of the earliest active admin other than excluded, or a 409 without one.
func findOtherAdmin(ctx context.Context, tx *database.Tx, excluded member) (userID string, err error) {
	err = tx.Get(ctx, &userID, `
		SELECT user_id FROM school_members WHERE school_id = ? AND id <> ? AND role = 'admin' AND status = 'active'
		ORDER BY created_at, id LIMIT 1`, excluded.SchoolID, excluded.ID)
	if errors.Is(err, sql.ErrNoRows) {
		return "", apperror.Conflict(api.ErrorCodeLastAdmin, "member %q is the last active admin of school %q", excluded.ID, excluded.SchoolID)
	}
	if err != nil {
		return "", fmt.Errorf("find another admin of school %s: %w", excluded.SchoolID, err)
	}
	return userID, nil
}
