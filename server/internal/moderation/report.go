package moderation

import (
	"context"

	"korak/server/api"
	"korak/server/internal/auth"
	"korak/server/internal/clientid"
	"korak/server/internal/database"
	"korak/server/internal/optional"
	"korak/server/internal/permission"
	"korak/server/internal/ratelimit"
	"korak/server/internal/validation"
)

const maxCommentLength = 1000

var reportLimit = ratelimit.Limit{Action: "reports per user", MaxCount: 30, Window: ratelimit.Day}

// CreateReport stores a report for the operator. Repeating its id changes nothing.
func (h *Handler) CreateReport(ctx context.Context, request api.CreateReportRequestObject) (api.CreateReportResponseObject, error) {
	input, userID := request.Body, auth.GetUserID(ctx)
	var validator validation.Validator
	comment := validator.CheckText("comment", optional.GetOrZero(input.Comment), 0, maxCommentLength)
	if err := validator.Err(); err != nil {
		return nil, err
	}
	reportID := clientid.Resolve(input.ID)

	return api.CreateReport204Response{}, h.DB.Write(ctx, func(tx *database.Tx) error {
		if isRepeat, err := clientid.CheckRepeat(ctx, tx, "reports", reportID, `reporter_id = :user_id`); err != nil || isRepeat {
			return err
		}
		if err := permission.RequireVisibleTarget(ctx, tx, input.TargetType, input.TargetID); err != nil {
			return err
		}
		if err := reportLimit.RecordAction(ctx, tx, userID); err != nil {
			return err
		}
		return tx.Exec(ctx, `
			INSERT INTO reports (id, reporter_id, target_type, target_id, reason, comment, created_at)
			VALUES (?, ?, ?, ?, ?, ?, ?)`,
			reportID, userID, input.TargetType, input.TargetID, input.Reason, comment, tx.Now())
	})
}
