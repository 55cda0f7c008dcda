// Package permission decides who may see and change profiles and events.
// Its functions check the caller that the context carries.
package permission

import (
	"context"
	"database/sql"
	"errors"
	"fmt"

	"korak/server/api"
	"korak/server/internal/apperror"
	"korak/server/internal/auth"
	"korak/server/internal/database"
)

const (
	ownedTeacherIDs       = `SELECT id FROM profiles WHERE owner_id = :user_id`
	administeredSchoolIDs = `SELECT school_id FROM school_members WHERE user_id = :user_id AND role = 'admin'`

	// ManagedProfileIDs selects the teacher profiles that :user_id owns and the schools that it administers.
	ManagedProfileIDs = ownedTeacherIDs + ` UNION ALL ` + administeredSchoolIDs
)

// BindUserID binds the caller to :user_id.
func BindUserID(ctx context.Context) sql.NamedArg {
	return sql.Named("user_id", auth.GetUserID(ctx))
}

// RequireVisibleProfile reports whether the caller manages the profile. It returns a 404 for a
// profile that is missing, of another kind, or hidden by the operator and not the caller's.
func RequireVisibleProfile(ctx context.Context, querier database.Querier, kind api.ProfileKind, profileID string) (isManager bool, err error) {
	err = querier.Get(ctx, &isManager, `
		SELECT id IN (`+ManagedProfileIDs+`) AS is_manager
		FROM profiles
		WHERE id = :profile_id AND kind = :kind AND (hidden_at IS NULL OR is_manager)`,
		BindUserID(ctx), sql.Named("profile_id", profileID), sql.Named("kind", kind))
	if errors.Is(err, sql.ErrNoRows) {
		return false, apperror.NotFound(string(kind), profileID)
	}
	if err != nil {
		return false, fmt.Errorf("load access to %s %s: %w", kind, profileID, err)
	}
	return isManager, nil
}

// RequireProfileManager returns a 403 unless the caller owns the teacher or administers the school.
func RequireProfileManager(ctx context.Context, querier database.Querier, kind api.ProfileKind, profileID string) error {
	isManager, err := RequireVisibleProfile(ctx, querier, kind, profileID)
	if err == nil && !isManager {
		return apperror.Forbidden("the caller does not manage %s %q", kind, profileID)
	}
	return err
}

// RequireSelfOrSchoolAdmin returns a 403 unless memberID is the caller's own membership or the caller administers the school.
func RequireSelfOrSchoolAdmin(ctx context.Context, querier database.Querier, schoolID, memberID string) error {
	var isSelf bool
	err := querier.Get(ctx, &isSelf, `SELECT EXISTS (SELECT 1 FROM school_members WHERE id = ? AND school_id = ? AND user_id = ?)`,
		memberID, schoolID, auth.GetUserID(ctx))
	if err != nil {
		return fmt.Errorf("load access to member %s: %w", memberID, err)
	}
	if isSelf {
		return nil
	}
	return RequireProfileManager(ctx, querier, api.ProfileKindSchool, schoolID)
}
