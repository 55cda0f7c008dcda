package profile

import (
	"context"
	"database/sql"
	"errors"
	"fmt"

	"korak/server/api"
	"korak/server/internal/apperror"
	"korak/server/internal/card"
	"korak/server/internal/catalog"
	"korak/server/internal/database"
	"korak/server/internal/permission"
	"korak/server/internal/photo"
)

// GetSchool returns a school with its public team.
func (h *Handler) GetSchool(ctx context.Context, request api.GetSchoolRequestObject) (api.GetSchoolResponseObject, error) {
	profile, err := loadProfile(ctx, h.DB, api.ProfileKindSchool, request.ID)
	return api.GetSchool200JSONResponse(profile), err
}

// GetTeacher returns a teacher profile with the schools whose team lists it.
func (h *Handler) GetTeacher(ctx context.Context, request api.GetTeacherRequestObject) (api.GetTeacherResponseObject, error) {
	profile, err := loadProfile(ctx, h.DB, api.ProfileKindTeacher, request.ID)
	return api.GetTeacher200JSONResponse(profile), err
}

func loadProfile(ctx context.Context, querier database.Querier, kind api.ProfileKind, profileID string) (api.Profile, error) {
	isManager, err := permission.RequireVisibleProfile(ctx, querier, kind, profileID)
	if err != nil {
		return api.Profile{}, err
	}
	var row struct {
		api.Profile
		StyleSlugs catalog.StyleSlugs
		PhotoID    *string
	}
	err = querier.Get(ctx, &row, `
		SELECT id, kind, role, name, styles AS style_slugs, address, city, lat, lng, has_pin, time_zone, photo_id, website_url, bio,
			(SELECT count(*) FROM profile_follows WHERE profile_id = :profile_id) AS follower_count,
			EXISTS (SELECT 1 FROM profile_follows WHERE profile_id = :profile_id AND user_id = :user_id) AS is_followed,
			EXISTS (SELECT 1 FROM profile_blocks WHERE profile_id = :profile_id AND user_id = :user_id) AS is_blocked,
			(SELECT count(*) FROM events
			 WHERE (school_id = :profile_id OR host_teacher_id = :profile_id) AND end_at > :now AND status = 'published'
			) AS future_event_count
		FROM profiles WHERE id = :profile_id`,
		sql.Named("profile_id", profileID), permission.BindUserID(ctx), sql.Named("now", querier.Now()))
	if errors.Is(err, sql.ErrNoRows) {
		return api.Profile{}, apperror.NotFound(string(kind), profileID)
	}
	if err != nil {
		return api.Profile{}, fmt.Errorf("load %s %s: %w", kind, profileID, err)
	}

	profile := row.Profile
	profile.Styles, profile.PhotoURL, profile.CanEdit = row.StyleSlugs, photo.BuildURL(row.PhotoID), isManager
	profile.Team, profile.Schools = []api.ProfileCard{}, []api.ProfileCard{}
	if kind == api.ProfileKindSchool {
		profile.Team, err = loadRelatedCards(ctx, querier, profileID,
			`owner_id IN (SELECT user_id FROM school_members WHERE school_id = :profile_id)`)
	} else {
		profile.Schools, err = loadRelatedCards(ctx, querier, profileID,
			`id IN (SELECT school_id FROM school_members WHERE user_id = (SELECT owner_id FROM profiles WHERE id = :profile_id))`)
	}
	return profile, err
}

// loadRelatedCards returns the visible profiles that match a condition on :profile_id, by name.
func loadRelatedCards(ctx context.Context, querier database.Querier, profileID, condition string) ([]api.ProfileCard, error) {
	var relatedIDs []string
	err := querier.Select(ctx, &relatedIDs,
		`SELECT id FROM profiles WHERE hidden_at IS NULL AND `+condition+` ORDER BY sort_name, id`, sql.Named("profile_id", profileID))
	if err != nil {
		return nil, fmt.Errorf("list profiles related to %s: %w", profileID, err)
	}
	return card.LoadProfileCards(ctx, querier, relatedIDs, nil)
}
