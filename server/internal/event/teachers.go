package event

import (
	"context"
	"fmt"
	"slices"

	"korak/server/api"
	"korak/server/internal/database"
	"korak/server/internal/permission"
	"korak/server/internal/validation"
)

// TeacherIDsColumn selects the teachers of a row of events, in order, as a JSON array.
const TeacherIDsColumn = `(SELECT json_group_array(teacher_id ORDER BY position) FROM event_teachers WHERE event_id = events.id)`

// UnlistOwnTeacher removes the caller's teacher profile from the occurrences in scope that list it.
func (h *Handler) UnlistOwnTeacher(ctx context.Context, request api.UnlistOwnTeacherRequestObject) (api.UnlistOwnTeacherResponseObject, error) {
	err := h.DB.Write(ctx, func(tx *database.Tx) error {
		opened, err := loadEditableRecord(ctx, tx, request.ID)
		if err != nil {
			return err
		}
		if err := permission.RequireProfileManager(ctx, tx, api.ProfileKindTeacher, request.TeacherID); err != nil {
			return err
		}
		occurrences, err := loadScope(ctx, tx, opened, request.Params.Scope)
		if err != nil {
			return err
		}
		for _, stored := range occurrences {
			if !slices.Contains(stored.TeacherIDs, request.TeacherID) {
				continue
			}
			edited := stored
			edited.TeacherIDs = subtractIDs(stored.TeacherIDs, []string{request.TeacherID})
			if err := h.Events.saveEdit(ctx, tx, stored, &edited); err != nil {
				return err
			}
		}
		return nil
	})
	return api.UnlistOwnTeacher204Response{}, err
}

func saveTeachers(ctx context.Context, tx *database.Tx, event record) error {
	if err := tx.Exec(ctx, `DELETE FROM event_teachers WHERE event_id = ?`, event.ID); err != nil {
		return fmt.Errorf("delete teachers of event %s: %w", event.ID, err)
	}
	return tx.Exec(ctx, `INSERT INTO event_teachers (event_id, teacher_id, position) SELECT ?, value, key FROM json_each(?)`,
		event.ID, database.BindList(event.TeacherIDs))
}

func requireKnownTeachers(ctx context.Context, tx *database.Tx, teacherIDs []string) error {
	var unknownIDs []string
	err := tx.Select(ctx, &unknownIDs, `
		SELECT value FROM json_each(?)
		WHERE NOT EXISTS (SELECT 1 FROM profiles WHERE profiles.id = value AND kind = 'teacher' AND hidden_at IS NULL)`,
		database.BindList(teacherIDs))
	if err != nil {
		return fmt.Errorf("find teachers: %w", err)
	}
	if len(unknownIDs) > 0 {
		return validation.NewFieldError("teacherIds", api.FieldErrorCodeUnknownValue, "contains %.80q, which is not a teacher profile", unknownIDs[0])
	}
	return nil
}

// restoreHiddenTeachers adds to submittedIDs the teachers that the editor was not shown, because
// the operator has hidden them.
func restoreHiddenTeachers(ctx context.Context, tx *database.Tx, stored record, submittedIDs []string) ([]string, error) {
	removedIDs := subtractIDs(stored.TeacherIDs, submittedIDs)
	hiddenIDs, err := selectHiddenProfiles(ctx, tx, subtractIDs(removedIDs, []string{stored.HostTeacherID}))
	if err != nil {
		return nil, err
	}
	if slices.Equal(submittedIDs, subtractIDs(stored.TeacherIDs, hiddenIDs)) {
		return stored.TeacherIDs, nil
	}
	return slices.Concat(submittedIDs, hiddenIDs), nil
}

func subtractIDs(ids, excludedIDs []string) []string {
	return slices.DeleteFunc(slices.Clone(ids), func(id string) bool { return slices.Contains(excludedIDs, id) })
}
