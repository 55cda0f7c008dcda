package geo_test

import (
	"fmt"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"korak/server/internal/geo"
)

var ljubljanaNotations = []string{
	"46.0511, 14.5051",
	"46.0511,14.5051",
	"(46.0511,\u00A014.5051)",
	"46.0511\t14.5051",
	"46,0511 14,5051",
	"46,0511, 14,5051",
	"46,0511,14,5051",
	"46,0511; 14,5051",
	"46.0511° N, 14.5051° E",
	"46,0511° S, 14,5051° V",
	"14.5051e 46.0511n",
	`46°03'04.0"N 14°30'18.4"E`,
	"46° 3′ 4″ N, 14° 30′ 18,4″ E",
	"46°03’04.0”N 14°30’18.4”E",
	"N 46° 03.066' E 014° 30.306'",
	"geo:46.0511,14.5051;u=35",
	"geo:0,0?q=46.0511,14.5051(Tabor)",
	"https://www.google.com/maps/@46.0511,14.5051,17z",
	"https://www.google.com/maps/place/Tabor/@46.1,14.4,17z/data=!3m1!4b1!8m2!3d46.0511!4d14.5051!16s",
	"https://www.google.com/maps/search/?api=1&query=46.0511%2C14.5051",
	"https://www.google.com/maps/search/46.0511,+14.5051?entry=tts",
	"Dropped pin\nhttps://maps.google.com/?ll=46.1,14.4&q=46.0511,14.5051",
	"https://maps.apple.com/?q=Tabor&ll=46.0511,14.5051",
	"https://maps.apple.com/place?coordinate=46.0511%2C14.5051&name=Tabor",
	"https://www.openstreetmap.org/#map=17/46.0511/14.5051",
	"https://www.openstreetmap.org/?mlat=46.0511&mlon=14.5051#map=12/46.1/14.4",
}

func assertParsesTo(t *testing.T, expected geo.Point, text string) {
	t.Helper()
	point, isValid := geo.ParsePoint(text)
	require.True(t, isValid, "text %q", text)
	assert.Less(t, point.DistanceKm(expected), 0.01, "text %q gave %v", text, point)
}

func TestParsePointReadsEveryNotation(t *testing.T) {
	for _, text := range ljubljanaNotations {
		assertParsesTo(t, ljubljana, text)
	}
}

func TestParsePointReadsSouthAndWest(t *testing.T) {
	for _, text := range []string{"-34.6, -58.4", "−34,6 −58,4", "34°36'S 58°24'W", "-34°36' -58°24'", "34,6° J, 58,4° Z", "geo:-34.6,-58.4"} {
		assertParsesTo(t, geo.Point{Lat: -34.6, Lng: -58.4}, text)
	}
}

func TestParsePointRejectsTextWithoutPosition(t *testing.T) {
	for _, text := range []string{
		"46.0511", "46,05", "90.1, 14.5", "46.1, 180.1", "46°61' 14°30'", "46.1N 14.5N", "46.1 14.5 295",
		"Tabor 13, 1000 Ljubljana", "geo:0,0?q=Ljubljana", "https://maps.app.goo.gl/x46Y14",
	} {
		_, isValid := geo.ParsePoint(text)
		assert.False(t, isValid, "text %q", text)
	}
}

func FuzzParsedPointRoundTrips(f *testing.F) {
	for _, text := range ljubljanaNotations {
		f.Add(text)
	}
	f.Fuzz(func(t *testing.T, text string) {
		// Formatting would round a position beside 0,0 to 0,0, which is refused.
		if point, isValid := geo.ParsePoint(text); isValid && point.DistanceKm(geo.Point{}) > 1 {
			assertParsesTo(t, point, fmt.Sprintf("%f, %f", point.Lat, point.Lng))
		}
	})
}
