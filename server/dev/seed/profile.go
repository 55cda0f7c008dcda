package seed

import (
	"cmp"
	"context"
	"fmt"
	"net/http"

	"korak/server/api"
	"korak/server/internal/optional"
)

const newestProfileAge = eventAge + day

type sampleProfile struct {
	name string
	// adminName is set for a school. A teacher profile belongs to the user of the same name.
	adminName string
	role      api.TeacherRole
	styles    []string
	location  location
	bio       string
}

type createdProfile struct {
	id          string
	kind        api.ProfileKind
	managerName string
}

func (s *seeder) createProfiles(ctx context.Context) error {
	if err := s.createProfilesOfKind(ctx, api.ProfileKindTeacher, teachers); err != nil {
		return err
	}
	return s.createProfilesOfKind(ctx, api.ProfileKindSchool, schools)
}

// createProfilesOfKind makes each row older than the one before, so the newest profiles mix both kinds.
func (s *seeder) createProfilesOfKind(ctx context.Context, kind api.ProfileKind, profiles []sampleProfile) error {
	for index, profile := range profiles {
		s.SetTime(s.now.Add(-newestProfileAge).AddDate(0, 0, -index))
		managerName := cmp.Or(profile.adminName, profile.name)
		created, err := s.sendRequest(ctx, request{managerName, http.MethodPost, "/" + string(kind) + "s", profile.buildInput()})
		if err != nil {
			return fmt.Errorf("%s %q: %w", kind, profile.name, err)
		}
		s.profilesByName[profile.name] = createdProfile{id: created.ID, kind: kind, managerName: managerName}
	}
	return nil
}

func (p sampleProfile) buildInput() api.ProfileInput {
	return api.ProfileInput{
		Name:    p.name,
		Role:    optional.OmitZero(p.role),
		Styles:  p.styles,
		Bio:     &p.bio,
		Address: &p.location.address,
		City:    p.location.city.name,
		Lat:     p.location.lat,
		Lng:     p.location.lng,
		HasPin:  new(p.location.address != ""),
	}
}
