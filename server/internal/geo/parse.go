package geo

import (
	"math"
	"regexp"
	"strconv"
	"strings"
)

const (
	linkNumber = `(-?\d+(?:\.\d+)?)`
	linkPair   = linkNumber + `,[+ ]*` + linkNumber

	typedNumber = `(\d+(?:[.,]\d+)?)`
	// typedAngle captures the sign, degrees, minutes and seconds.
	typedAngle = `([-+]?)` + typedNumber + `(?: ?°(?: ?` + typedNumber + ` ?'(?: ?` + typedNumber + ` ?")?)?)?`
)

var (
	// linkPatterns lists markers before map centers, because one link can hold both.
	linkPatterns = []*regexp.Regexp{
		// Google Maps. Earlier pairs belong to places opened before this one.
		regexp.MustCompile(`.*!3d` + linkNumber + `!4d` + linkNumber),
		regexp.MustCompile(`/maps/(?:place|search|dir/[^/]*)/` + linkPair),
		// Google Maps, Apple Maps and Android's geo: URIs.
		regexp.MustCompile(`[?&](?:q|query|coordinate|destination|daddr)=(?:loc:)?` + linkPair),
		// OpenStreetMap.
		regexp.MustCompile(`[?&]mlat=` + linkNumber + `&mlon=` + linkNumber),
		regexp.MustCompile(`#map=[\d.]+/` + linkNumber + `/` + linkNumber),
		regexp.MustCompile(`(?i)(?:\bgeo:|/@|[?&](?:ll|center)=)` + linkPair),
	}

	typedPairPattern    = regexp.MustCompile(`^[(\[ ]*` + typedAngle + `[,;/ ]+` + typedAngle + `[)\]. ]*$`)
	singleNumberPattern = regexp.MustCompile(`^\D*\d+,\d+\D*$`)
	hemispherePattern   = regexp.MustCompile(`[NSEWJVZ]`)

	symbolReplacer = strings.NewReplacer(
		"%2C", ",", "%2c", ",", "%20", " ", "%3A", ":", "−", "-", "–", "-", "º", "°", "˚", "°",
		"''", `"`, "’’", `"`, "″", `"`, "”", `"`, "“", `"`, "′", "'", "’", "'", "‘", "'",
	)

	// Beside the Slovenian V (east) or Z (west), S means north and J south.
	signsByHemispheres = map[string]Point{
		"NE": {1, 1}, "NW": {1, -1}, "SE": {-1, 1}, "SW": {-1, -1},
		"SV": {1, 1}, "SZ": {1, -1}, "JV": {-1, 1}, "JZ": {-1, -1},
	}
)

// ParsePoint reads a position from a map link, a geo: URI, or coordinates in decimal degrees
// or in degrees, minutes and seconds. It never requests the link.
func ParsePoint(text string) (point Point, isValid bool) {
	text = symbolReplacer.Replace(strings.Join(strings.Fields(text), " "))
	point, isFound := parseLink(text)
	if !isFound {
		point, isFound = parseTypedPair(strings.ToUpper(text))
	}
	// A link without a position holds 0,0, as in geo:0,0?q=Ljubljana.
	return point, isFound && point.IsValid() && point != Point{}
}

func parseLink(text string) (point Point, isFound bool) {
	for _, pattern := range linkPatterns {
		if groups := pattern.FindStringSubmatch(text); groups != nil {
			return Point{Lat: parseNumber(groups[1]), Lng: parseNumber(groups[2])}, true
		}
	}
	return Point{}, false
}

func parseTypedPair(text string) (point Point, isFound bool) {
	groups := typedPairPattern.FindStringSubmatch(hemispherePattern.ReplaceAllString(text, " "))
	// "46,05" is one coordinate with a decimal comma.
	if groups == nil || singleNumberPattern.MatchString(text) {
		return Point{}, false
	}
	first, second := parseAngle(groups[1:5]), parseAngle(groups[5:9])

	hemispheres := strings.Join(hemispherePattern.FindAllString(text, -1), "")
	if hemispheres == "" {
		return Point{Lat: first, Lng: second}, true
	}
	if isLongitudeFirst := strings.Contains("EWVZ", hemispheres[:1]); isLongitudeFirst {
		first, second, hemispheres = second, first, hemispheres[1:]+hemispheres[:1]
	}
	signs, isFound := signsByHemispheres[hemispheres]
	return Point{Lat: math.Copysign(first, signs.Lat), Lng: math.Copysign(second, signs.Lng)}, isFound
}

// parseAngle converts the groups of typedAngle to degrees, or to NaN for 60 or more minutes
// or more than 60 seconds. Rounding can give exactly 60 seconds.
func parseAngle(groups []string) float64 {
	degrees, minutes, seconds := parseNumber(groups[1]), parseNumber(groups[2]), parseNumber(groups[3])
	if minutes >= 60 || seconds > 60 {
		return math.NaN()
	}
	angle := degrees + minutes/60 + seconds/3600
	if groups[0] == "-" {
		return -angle
	}
	return angle
}

// parseNumber returns 0 for an unmatched group, and an infinity, which is no valid coordinate, on overflow.
func parseNumber(text string) float64 {
	number, _ := strconv.ParseFloat(strings.Replace(text, ",", ".", 1), 64)
	return number
}
