package catalog

import (
	"context"
	"slices"
	"strings"
	"unicode"

	"korak/server/api"
	"korak/server/internal/geo"
	"korak/server/internal/paging"
	"korak/server/internal/searchtext"
	"korak/server/internal/validation"
)

const (
	exactMatchWeight  = 100
	namePrefixWeight  = 10
	aliasPrefixWeight = 1

	suggestedCountryCode = "SI"
)

// defaultOrigin is Ljubljana.
var defaultOrigin = geo.Point{Lat: 46.05108, Lng: 14.50513}

// scoreFunc rates a city. Higher is better, and 0 leaves the city out.
type scoreFunc func(*city) float64

// ListPlaces searches the city list. Without q it lists the nearest or the suggested cities.
func (h *Handler) ListPlaces(_ context.Context, request api.ListPlacesRequestObject) (api.ListPlacesResponseObject, error) {
	var validator validation.Validator
	query := searchtext.CheckQuery(&validator, request.Params.Q)
	origin := geo.CheckPoint(&validator, request.Params.Lat, request.Params.Lng)
	if err := validator.Err(); err != nil {
		return nil, err
	}

	var places []api.Place
	switch {
	case query != "" && origin != nil:
		places = searchPlaces(query, *origin)
	case query != "":
		places = searchPlaces(query, defaultOrigin)
	case origin != nil:
		places = rankPlaces(getCities(), paging.PageSize, scoreByProximity(*origin))
	default:
		places = rankPlaces(getCities(), paging.PageSize, scoreSuggestion)
	}
	return api.ListPlaces200JSONResponse{Items: places}, nil
}

// FindNearestPlace returns the city whose center is nearest to point.
func FindNearestPlace(point geo.Point) api.Place {
	return rankPlaces(getCities(), 1, scoreByProximity(point))[0]
}

// searchPlaces reads query as the start of a name, or else as an address that contains one.
func searchPlaces(query string, origin geo.Point) []api.Place {
	words := slices.DeleteFunc(strings.Fields(searchtext.FoldText(query)), isHouseNumberOrPostcode)
	if len(words) == 0 {
		return []api.Place{}
	}
	candidates := getCitiesByFirstByte()[words[0][0]]
	places := rankPlaces(candidates, paging.PageSize, scoreByRelevance(origin, weighPrefixMatch(words)))
	// A single word that starts no name cannot contain one.
	if len(places) > 0 || len(words) == 1 {
		return places
	}
	return rankPlaces(getCities(), paging.PageSize, scoreByRelevance(origin, weighAddressMatch(words)))
}

func isHouseNumberOrPostcode(word string) bool {
	return strings.ContainsFunc(word, unicode.IsDigit)
}

func weighPrefixMatch(words []string) scoreFunc {
	keyPrefix := "|" + strings.Join(words, " ")
	wholeKey := keyPrefix + "|"
	return func(candidate *city) float64 {
		switch {
		case !strings.Contains(candidate.searchKeys, keyPrefix):
			return 0
		case strings.Contains(candidate.searchKeys, wholeKey):
			return exactMatchWeight
		case strings.HasPrefix(candidate.searchKeys, keyPrefix):
			return namePrefixWeight
		default:
			return aliasPrefixWeight
		}
	}
}

// weighAddressMatch finds names among consecutive words. The weight is the squared length of the
// name, because a short one, such as "Si" in "SI-1000 Ljubljana", more likely matches by chance.
func weighAddressMatch(words []string) scoreFunc {
	phrases := map[string]bool{}
	for start := range words {
		for end := start + 1; end <= len(words); end++ {
			phrases[strings.Join(words[start:end], " ")] = true
		}
	}
	return func(candidate *city) float64 {
		matchLength := 0
		for key := range candidate.splitSearchKeys() {
			if phrases[key] {
				matchLength = max(matchLength, len(key))
			}
		}
		return float64(matchLength * matchLength)
	}
}

// scoreByRelevance blends the match with size and distance. Ranking by the kind of match first
// would answer "Roma" with a village in Romania.
func scoreByRelevance(origin geo.Point, weighMatch scoreFunc) scoreFunc {
	const distanceOffsetKm = 50
	position := origin.UnitVector()
	return func(candidate *city) float64 {
		weight := weighMatch(candidate)
		if weight == 0 {
			return 0
		}
		return candidate.population * weight / (position.DistanceKm(candidate.position) + distanceOffsetKm)
	}
}

func scoreByProximity(origin geo.Point) scoreFunc {
	position := origin.UnitVector()
	// Adding 2 keeps the score positive on the far side of the Earth.
	return func(candidate *city) float64 { return 2 + position.DotProduct(candidate.position) }
}

func scoreSuggestion(candidate *city) float64 {
	if candidate.CountryCode != suggestedCountryCode {
		return 0
	}
	return candidate.population
}

// rankPlaces returns at most limit cities, best first.
func rankPlaces(cities []*city, limit int, scoreCity scoreFunc) []api.Place {
	places := make([]api.Place, 0, limit+1)
	scores := make([]float64, 0, limit+1)
	for _, candidate := range cities {
		score := scoreCity(candidate)
		rank := len(scores)
		for rank > 0 && score > scores[rank-1] {
			rank--
		}
		if score > 0 && rank < limit {
			count := min(len(scores)+1, limit)
			scores = slices.Insert(scores, rank, score)[:count]
			places = slices.Insert(places, rank, candidate.Place)[:count]
		}
	}
	return places
}
