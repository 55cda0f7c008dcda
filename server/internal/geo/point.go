// Package geo measures great-circle distances and maps positions to the cells of the search index.
package geo

import (
	"math"

	"korak/server/api"
	"korak/server/internal/validation"
)

const (
	earthRadiusKm    = 6371.0
	radiansPerDegree = math.Pi / 180
)

// Point is a position in degrees.
type Point struct {
	Lat float64
	Lng float64
}

// Vector is a position on the unit sphere.
type Vector struct {
	X, Y, Z float64
}

// CheckPoint returns the position that the lat and lng parameters give, or nil without them.
func CheckPoint(validator *validation.Validator, lat, lng *float64) *Point {
	switch {
	case lat != nil && lng != nil:
		return &Point{Lat: *lat, Lng: *lng}
	case lat != nil:
		validator.AddError("lng", api.FieldErrorCodeRequired, "is required with lat")
	case lng != nil:
		validator.AddError("lat", api.FieldErrorCodeRequired, "is required with lng")
	}
	return nil
}

// IsValid reports whether both coordinates are within their range.
func (p Point) IsValid() bool {
	return math.Abs(p.Lat) <= 90 && math.Abs(p.Lng) <= 180
}

// UnitVector returns the unit_x, unit_y and unit_z columns.
func (p Point) UnitVector() Vector {
	sinLat, cosLat := math.Sincos(p.Lat * radiansPerDegree)
	sinLng, cosLng := math.Sincos(p.Lng * radiansPerDegree)
	return Vector{X: cosLat * cosLng, Y: cosLat * sinLng, Z: sinLat}
}

// DistanceKm returns the great-circle distance to other.
func (p Point) DistanceKm(other Point) float64 {
	return p.UnitVector().DistanceKm(other.UnitVector())
}

// DotProduct returns the cosine of the angle to other, which falls as the distance grows.
func (v Vector) DotProduct(other Vector) float64 {
	return v.X*other.X + v.Y*other.Y + v.Z*other.Z
}

// DistanceKm returns the great-circle distance to other. It starts from the chord, because
// the arc cosine of the dot product is imprecise for nearby positions.
func (v Vector) DistanceKm(other Vector) float64 {
	chord := Vector{X: v.X - other.X, Y: v.Y - other.Y, Z: v.Z - other.Z}
	return 2 * earthRadiusKm * math.Asin(min(1, math.Sqrt(chord.DotProduct(chord))/2))
}
