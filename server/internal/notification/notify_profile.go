package notification

import (
	"context"
	"fmt"
	"maps"
	"slices"

	"github.com/google/uuid"

	"korak/server/api"
	"korak/server/internal/auth"
	"korak/server/internal/database"
)

// NotifyTeachersListed tells the owners of the teacher profiles that were added to each event.
func (n *Notifier) NotifyTeachersListed(ctx context.Context, tx *database.Tx, teacherIDsByEventID map[string][]string) error {
	drafts, err := loadEventDrafts(ctx, tx, slices.Collect(maps.Keys(teacherIDsByEventID)))
	if err != nil {
		return err
	}
	for index, draft := range drafts {
		drafts[index].AudienceIDs = teacherIDsByEventID[*draft.EventID]
	}
	return n.fanOut(ctx, tx, api.NotificationKindTeacherListed, drafts)
}

// NotifySchoolInvite tells the invitee behind a row of school_members. A pending member has
// no account, and gets only an e-mail, in the caller's language.
func (n *Notifier) NotifySchoolInvite(ctx context.Context, tx *database.Tx, memberID string) error {
	var invite struct {
		draft
		Email     string
		IsPending bool
	}
	invite.ID, invite.AudienceIDs = uuid.NewString(), []string{memberID}
	err := tx.Get(ctx, &invite, `
		SELECT school_id, school_id AS host_id, name AS title, school_members.role AS member_role,
			email, status = 'pending' AS is_pending
		FROM school_members JOIN profiles ON profiles.id = school_id
		WHERE school_members.id = ?`, memberID)
	if err != nil {
		return fmt.Errorf("load invited member %s: %w", memberID, err)
	}
	if !invite.IsPending {
		_, err = n.storeNotification(ctx, tx, api.NotificationKindSchoolInvite, invite.draft)
		return err
	}
	sequence, err := insertNotification(ctx, tx, api.NotificationKindSchoolInvite, invite.draft)
	if err != nil {
		return err
	}
	return n.Outbox.enqueueForAddress(ctx, tx, sequence, invite.Email, auth.GetCaller(ctx).Language)
}
