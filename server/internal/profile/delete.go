package profile

import (
	"context"
	"fmt"

	"korak/server/api"
	"korak/server/internal/database"
	"korak/server/internal/event"
	"korak/server/internal/permission"
)

// DeleteSchool deletes a school that the caller administers.
func (h *Handler) DeleteSchool(ctx context.Context, request api.DeleteSchoolRequestObject) (api.DeleteSchoolResponseObject, error) {
	return api.DeleteSchool204Response{}, h.deleteManagedProfile(ctx, api.ProfileKindSchool, request.ID)
}

// DeleteTeacher deletes a teacher profile that the caller owns.
func (h *Handler) DeleteTeacher(ctx context.Context, request api.DeleteTeacherRequestObject) (api.DeleteTeacherResponseObject, error) {
	return api.DeleteTeacher204Response{}, h.deleteManagedProfile(ctx, api.ProfileKindTeacher, request.ID)
}

func (h *Handler) deleteManagedProfile(ctx context.Context, kind api.ProfileKind, profileID string) error {
	return h.DB.Write(ctx, func(tx *database.Tx) error {
		if err := permission.RequireProfileManager(ctx, tx, kind, profileID); err != nil {
			return err
		}
		return DeleteProfile(ctx, tx, h.Events, profileID)
	})
}

// DeleteProfile deletes a profile with its drafts, team and follows, and cancels the unfinished
// events that it hosts, with notice. The caller checks permission.
func DeleteProfile(ctx context.Context, tx *database.Tx, events *event.Service, profileID string) error {
	if err := events.DetachProfile(ctx, tx, profileID); err != nil {
		return err
	}
	if err := tx.Exec(ctx, `DELETE FROM profiles WHERE id = ?`, profileID); err != nil {
		return fmt.Errorf("delete profile %s: %w", profileID, err)
	}
	return nil
}
