package search_test

import (
	"fmt"
	"math"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"korak/server/internal/geo"
	"korak/server/test/apitest"
)

func computeHaversineKm(from, to geo.Point) float64 {
	const radiansPerDegree = math.Pi / 180
	latTerm := math.Pow(math.Sin((to.Lat-from.Lat)*radiansPerDegree/2), 2)
	lngTerm := math.Pow(math.Sin((to.Lng-from.Lng)*radiansPerDegree/2), 2)
	return 2 * 6371 * math.Asin(math.Sqrt(latTerm+math.Cos(from.Lat*radiansPerDegree)*math.Cos(to.Lat*radiansPerDegree)*lngTerm))
}

// generatePoints yields positions within 1° of latitude and lngSpan of longitude from center.
func generatePoints(center geo.Point, lngSpan float64) *rapid.Generator[geo.Point] {
	fractions := rapid.Map(rapid.IntRange(-64, 64), func(step int) float64 { return float64(step) / 64 })
	return rapid.Custom(func(t *rapid.T) geo.Point {
		return geo.Point{
			Lat: center.Lat + fractions.Draw(t, "latFraction"),
			Lng: math.Remainder(center.Lng+lngSpan*fractions.Draw(t, "lngFraction"), 360),
		}
	})
}

func searchDistancesByID(client *apitest.Client, origin geo.Point, radiusKm float64) map[string]float64 {
	distances := map[string]float64{}
	for page, hasMore := 1, true; hasMore; page++ {
		list := client.SearchEvents(fmt.Sprintf("lat=%f&lng=%f&radiusKm=%f&page=%d", origin.Lat, origin.Lng, radiusKm, page))
		for _, card := range list.Items {
			distances[card.ID] = *card.DistanceKm
		}
		hasMore = list.HasMore
	}
	return distances
}

func TestRadiusSearchEqualsHaversineScan(t *testing.T) {
	const eventCount, searchCount = 60, 100
	radii := rapid.SampledFrom([]float64{50, 25, 10, 5, 120, 20040})
	for name, points := range map[string]*rapid.Generator[geo.Point]{
		"Slovenia":     generatePoints(geo.Point{Lat: 46, Lng: 14.5}, 1),
		"antimeridian": generatePoints(geo.Point{Lat: -17, Lng: 180}, 1),
		"Svalbard":     generatePoints(geo.Point{Lat: 78, Lng: 16}, 6),
		"North Pole":   generatePoints(geo.Point{Lat: 89, Lng: 0}, 180),
	} {
		t.Run(name, func(t *testing.T) {
			organizer, guest := startServer(t)
			school := organizer.CreateSchool()
			positions := map[string]geo.Point{}
			for seed := range eventCount {
				position := points.Example(seed)
				event := organizer.PublishEvent(apitest.WithSchool(school.ID), apitest.WithLocation(name, position.Lat, position.Lng))
				positions[event.ID] = position
			}

			for seed := eventCount; seed < eventCount+searchCount; seed++ {
				origin, radiusKm := points.Example(seed), radii.Example(seed)
				expected := map[string]float64{}
				for eventID, position := range positions {
					if distanceKm := computeHaversineKm(origin, position); distanceKm <= radiusKm {
						expected[eventID] = distanceKm
					}
				}
				require.InDeltaMapValues(t, expected, searchDistancesByID(guest, origin, radiusKm), 0.001, "%v km from %v", radiusKm, origin)
			}
		})
	}
}

func TestPositionWithoutRadiusExcludesNothing(t *testing.T) {
	organizer, guest := startServer(t)
	event := organizer.PublishEvent()

	assert.Equal(t, []string{event.ID}, guest.SearchEventIDs("lat=-34.6&lng=-58.4"))
}
