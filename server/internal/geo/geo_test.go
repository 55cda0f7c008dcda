package geo_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"korak/server/internal/geo"
)

var ljubljana = geo.Point{Lat: 46.0511, Lng: 14.5051}

func TestDistanceFromLjubljanaToVienna(t *testing.T) {
	assert.InDelta(t, 278, ljubljana.DistanceKm(geo.Point{Lat: 48.2085, Lng: 16.3721}), 1)
}

func TestGridCellsCrossAntimeridian(t *testing.T) {
	circle := geo.Circle{Center: geo.Point{Lat: -16.8, Lng: 179.9}, RadiusKm: 50}

	assert.Contains(t, circle.GridCells(100), geo.Point{Lat: -16.8, Lng: -179.9}.GridCell())
}

func TestGridCellsCrossPole(t *testing.T) {
	circle := geo.Circle{Center: geo.Point{Lat: 89.9, Lng: 10}, RadiusKm: 25}

	assert.Contains(t, circle.GridCells(1000), geo.Point{Lat: 89.9, Lng: -170}.GridCell())
}

func TestGridCellsAreNilOverMaxCount(t *testing.T) {
	assert.Nil(t, geo.Circle{Center: ljubljana, RadiusKm: 2000}.GridCells(100))
}
