package profile

import (
	"cmp"
	"context"
	"time"

	"korak/server/api"
	"korak/server/internal/auth"
	"korak/server/internal/catalog"
	"korak/server/internal/database"
	"korak/server/internal/event"
	"korak/server/internal/geo"
	"korak/server/internal/optional"
	"korak/server/internal/photo"
	"korak/server/internal/searchtext"
	"korak/server/internal/validation"
)

const (
	maxNameLength = 120
	maxBioLength  = 20_000
)

// savedRow holds the parameters of a profile's INSERT or UPDATE.
type savedRow struct {
	geo.Point
	ID         string
	Kind       api.ProfileKind
	Role       *api.TeacherRole
	Name       string
	Styles     catalog.StyleSlugs
	Address    string
	City       string
	HasPin     bool
	TimeZone   string
	PhotoID    *string
	WebsiteURL *string
	Bio        string
	StyleMask  int64
	Unit       geo.Vector
	SortName   string
	SearchText string
	UserID     string
	Now        time.Time
}

func parseInput(ctx context.Context, tx *database.Tx, kind api.ProfileKind, profileID string, input api.ProfileInput) (savedRow, error) {
	var validator validation.Validator
	row := savedRow{
		Point:      geo.Point{Lat: input.Lat, Lng: input.Lng},
		ID:         profileID,
		Kind:       kind,
		Name:       validator.CheckText("name", input.Name, 1, maxNameLength),
		Styles:     catalog.CheckStyles(&validator, "styles", input.Styles),
		Address:    validator.CheckText("address", optional.GetOrZero(input.Address), 0, event.MaxAddressLength),
		City:       validator.CheckText("city", input.City, 1, event.MaxCityLength),
		HasPin:     optional.GetOrZero(input.HasPin),
		WebsiteURL: optional.OmitZero(validator.CheckWebsiteURL("websiteUrl", optional.GetOrZero(input.WebsiteURL))),
		Bio:        validator.CheckText("bio", optional.GetOrZero(input.Bio), 0, maxBioLength),
		UserID:     auth.GetUserID(ctx),
		Now:        tx.Now(),
	}
	if err := validator.Err(); err != nil {
		return savedRow{}, err
	}
	if kind == api.ProfileKindTeacher {
		row.Role = cmp.Or(input.Role, new(api.TeacherRoleTeacher))
	}
	row.TimeZone = catalog.FindNearestPlace(row.Point).TimeZone
	row.StyleMask = row.Styles.Mask()
	row.Unit = row.UnitVector()
	row.SortName = searchtext.BuildSortName(row.Name)
	row.SearchText = searchtext.BuildSearchText(append([]string{row.Name, row.City}, row.Styles.Names()...)...)

	photoID, err := photo.ResolveURL(ctx, tx, "photoUrl", input.PhotoURL)
	row.PhotoID = optional.OmitZero(photoID)
	return row, err
}
