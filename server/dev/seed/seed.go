// Package seed fills an application with invented sample data. It sends ordinary API
// requests, so the data obeys every rule of the server. The files named *_data.go hold the data.
package seed

import (
	"context"
	"fmt"
	"math/rand/v2"
	"net/http"
	"time"

	"korak/server/api"
	"korak/server/internal/localtime"
)

// Target is the application to fill.
type Target struct {
	Handler http.Handler
	// SetTime moves the application's clock, which dates the sample data's history.
	SetTime func(now time.Time)
	SignIn  func(ctx context.Context, email, displayName string) (api.Session, error)
}

type seeder struct {
	Target
	now time.Time
	// zone is Ljubljana's. Every sample city has the same offset.
	zone *time.Location
	// random has a fixed seed, so that the figures are the same on every machine.
	random *rand.Rand

	sessionsByUserName map[string]api.Session
	profilesByName     map[string]createdProfile
	eventsByTitle      map[string]createdEvent
}

// CreateSampleData creates accounts, profiles, teams, events and their activity, dated relative to now.
func CreateSampleData(ctx context.Context, target Target, now time.Time) error {
	zone, err := localtime.LoadZone(ljubljana.timeZone)
	if err != nil {
		return err
	}
	s := &seeder{
		Target:             target,
		now:                now,
		zone:               zone,
		random:             rand.New(rand.NewPCG(1, 1)),
		sessionsByUserName: map[string]api.Session{guest: {}},
		profilesByName:     map[string]createdProfile{},
		eventsByTitle:      map[string]createdEvent{},
	}
	defer s.SetTime(now)
	steps := []func(context.Context) error{s.createProfiles, s.inviteMembers, s.createEvents, s.createFollows, s.recordViews, s.replayHistory}
	for _, runStep := range steps {
		if err := runStep(ctx); err != nil {
			return fmt.Errorf("create sample data: %w", err)
		}
	}
	return nil
}
