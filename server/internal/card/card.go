// Package card loads what a list shows of events and profiles, for the caller that the context
// carries. It checks no permission: the query that selected the ids does.
package card

import (
	"korak/server/internal/apperror"
	"korak/server/internal/geo"
)

func measureDistanceKm(origin *geo.Point, destination geo.Point) *float64 {
	if origin == nil {
		return nil
	}
	return new(origin.DistanceKm(destination))
}

func requireCard[Card any](cards []Card, resource, id string) (Card, error) {
	if len(cards) == 0 {
		var zero Card
		return zero, apperror.NotFound(resource, id)
	}
	return cards[0], nil
}
