// Package card loads what a list shows of events and profiles, for the caller that the context
// carries. It checks no permission: the query that selected the ids does.
package card

import "korak/server/internal/geo"

func measureDistanceKm(origin *geo.Point, destination geo.Point) *float64 {
	if origin == nil {
		return nil
	}
	return new(origin.DistanceKm(destination))
}
