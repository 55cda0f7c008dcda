package event

import (
	"context"
	"fmt"
	"slices"

	"korak/server/api"
	"korak/server/internal/apperror"
	"korak/server/internal/auth"
	"korak/server/internal/database"
	"korak/server/internal/permission"
)

// assignHost checks that the caller manages the school, or else makes the first listed teacher
// profile that the caller owns the host.
func assignHost(ctx context.Context, tx *database.Tx, event *content) error {
	if event.SchoolID != "" {
		event.HostTeacherID = ""
		return permission.RequireProfileManager(ctx, tx, api.ProfileKindSchool, event.SchoolID)
	}
	ownTeacherIDs, err := selectOwnTeachers(ctx, tx, event.TeacherIDs)
	if err != nil {
		return err
	}
	if len(ownTeacherIDs) == 0 {
		return apperror.BadRequest(api.ErrorCodeHostRequired, "without schoolId, teacherIds must list a teacher profile that the caller owns")
	}
	event.HostTeacherID = ownTeacherIDs[0]
	return nil
}

// reassignHost is assignHost for an edit that changes the school or unlists the host teacher.
func reassignHost(ctx context.Context, tx *database.Tx, stored record, edited *content) error {
	unlistsHostTeacher := stored.HostTeacherID != "" && !slices.Contains(edited.TeacherIDs, stored.HostTeacherID)
	if edited.SchoolID == stored.SchoolID && !unlistsHostTeacher {
		return nil
	}
	if !stored.CanManageHost {
		return apperror.Forbidden("only a manager of the host can change the host of event %q", stored.ID)
	}
	if err := assignHost(ctx, tx, edited); err != nil {
		return err
	}
	return requireVisibleHosts(ctx, tx, edited.SchoolID, edited.HostTeacherID)
}

// requireVisibleHosts returns a 403 when the operator has hidden one of the profiles.
func requireVisibleHosts(ctx context.Context, tx *database.Tx, hostIDs ...string) error {
	hiddenIDs, err := selectHiddenProfiles(ctx, tx, hostIDs)
	if err != nil {
		return err
	}
	if len(hiddenIDs) > 0 {
		return apperror.Forbidden("profile %q is hidden by the operator and cannot host events", hiddenIDs[0])
	}
	return nil
}

func selectHiddenProfiles(ctx context.Context, tx *database.Tx, profileIDs []string) ([]string, error) {
	var hiddenIDs []string
	err := tx.Select(ctx, &hiddenIDs, `SELECT id FROM profiles WHERE id IN (SELECT value FROM json_each(?)) AND hidden_at IS NOT NULL`,
		database.BindList(profileIDs))
	if err != nil {
		return nil, fmt.Errorf("find hidden profiles: %w", err)
	}
	return hiddenIDs, nil
}

// selectOwnTeachers returns those of teacherIDs that the caller owns, in the same order.
func selectOwnTeachers(ctx context.Context, tx *database.Tx, teacherIDs []string) ([]string, error) {
	var ownTeacherIDs []string
	err := tx.Select(ctx, &ownTeacherIDs, `
		SELECT profiles.id FROM json_each(?) AS listed JOIN profiles ON profiles.id = listed.value
		WHERE owner_id = ? ORDER BY listed.key`,
		database.BindList(teacherIDs), auth.GetUserID(ctx))
	if err != nil {
		return nil, fmt.Errorf("select the caller's teacher profiles: %w", err)
	}
	return ownTeacherIDs, nil
}
