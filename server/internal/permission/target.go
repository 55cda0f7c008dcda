package permission

import (
	"context"

	"korak/server/api"
	"korak/server/internal/database"
)

// RequireVisibleTarget returns a 404 for an event, school or teacher that the caller cannot view.
func RequireVisibleTarget(ctx context.Context, querier database.Querier, targetType api.TargetType, targetID string) error {
	if targetType == api.TargetTypeEvent {
		_, err := RequireVisibleEvent(ctx, querier, targetID)
		return err
	}
	_, err := RequireVisibleProfile(ctx, querier, api.ProfileKind(targetType), targetID)
	return err
}
