package seed

import (
	"context"
	"maps"
	"net/http"
	"slices"
	"time"

	"korak/server/api"
)

const maxFollowerCount = 12

// createFollows runs after every event is published, so that it adds nothing to an inbox.
func (s *seeder) createFollows(ctx context.Context) error {
	targetsByName := map[string]api.FollowInput{}
	for name, profile := range s.profilesByName {
		targetsByName[name] = api.FollowInput{TargetType: api.TargetType(profile.kind), TargetID: profile.id}
	}
	for title, event := range s.eventsByTitle {
		targetsByName[title] = api.FollowInput{TargetType: api.TargetTypeEvent, TargetID: event.id}
	}

	for index, name := range slices.Sorted(maps.Keys(targetsByName)) {
		followerCount, isPopular := popularFollowerCounts[name]
		if !isPopular {
			followerCount = 1 + s.random.IntN(maxFollowerCount)
		}
		followers := listAttendees(index)[:followerCount]
		if slices.Contains(namesFollowedByAna, name) {
			followers = append(followers, attendee{name: ana})
		}
		for _, follower := range followers {
			s.SetTime(s.now.Add(-time.Duration(s.random.Int64N(int64(eventAge)))))
			if _, err := s.sendRequest(ctx, request{follower.name, http.MethodPost, "/follows", targetsByName[name]}); err != nil {
				return err
			}
		}
	}
	return nil
}
