package catalog_test

import (
	"net/http"
	"net/url"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"korak/server/api"
	"korak/server/test/apitest"
)

func listPlaces(t *testing.T, query string) []api.Place {
	return apitest.DecodeBody[api.PlaceList](apitest.NewServer(t).NewGuest().Get("/places?" + query)).Items
}

func TestListPlacesRanksIntendedCityFirst(t *testing.T) {
	for text, expectedName := range map[string]string{
		"lj":                                  "Ljubljana",
		"crnomelj":                            "Črnomelj",
		"Djakovo":                             "Đakovo",
		"Dunaj":                               "Vienna",
		"Wien":                                "Vienna",
		"Roma":                                "Rome",
		"Ljubljana, Slovenia":                 "Ljubljana",
		"1000 Ljublj":                         "Ljubljana",
		"Dunajska cesta 5, SI-1000 Ljubljana": "Ljubljana",
		"Glavni trg 1, Novo mesto":            "Novo Mesto",
	} {
		t.Run(text, func(t *testing.T) {
			t.Parallel()
			places := listPlaces(t, "q="+url.QueryEscape(text))

			require.NotEmpty(t, places)
			assert.Equal(t, expectedName, places[0].Name)
		})
	}
}

func TestListPlacesPrefersCityNearPosition(t *testing.T) {
	assert.Equal(t, "America/Toronto", listPlaces(t, "q=London&lat=43&lng=-81")[0].TimeZone)
}

func TestListPlacesWithoutTextListsNearestCityFirst(t *testing.T) {
	assert.Equal(t, "Koper", listPlaces(t, "lat=45.547&lng=13.73")[0].Name)
}

func TestListPlacesWithoutParametersSuggestsLargestSlovenianCities(t *testing.T) {
	places := listPlaces(t, "")

	assert.Equal(t, []string{"Ljubljana", "Maribor"}, []string{places[0].Name, places[1].Name})
}

func TestListPlacesIsEmptyForUnknownName(t *testing.T) {
	assert.Empty(t, listPlaces(t, "q=xqzzy"))
}

func submitPin(t *testing.T, text string) *apitest.Response {
	return apitest.NewServer(t).NewUser().Post("/pins", api.PinInput{Text: text})
}

func TestParsePinReturnsPositionAndNearestCity(t *testing.T) {
	pin := apitest.DecodeBody[api.Pin](submitPin(t, "45,547 13,73"))

	koper := api.Place{Name: "Koper", CountryCode: "SI", Lat: 45.54694, Lng: 13.72944, TimeZone: "Europe/Ljubljana"}
	assert.Equal(t, api.Pin{Lat: 45.547, Lng: 13.73, NearestPlace: koper}, pin)
}

func TestParsePinRejectsLinkWithoutCoordinates(t *testing.T) {
	submitPin(t, "https://maps.example/AbCd123").RequireError(http.StatusBadRequest, api.ErrorCodeInvalidCoordinates)
}

func TestParsePinLimitsTextTo2000Characters(t *testing.T) {
	const link = "geo:45.547,13.73?q="
	atLimit := link + strings.Repeat("č", 2000-len(link))

	submitPin(t, atLimit).RequireSuccess()
	submitPin(t, atLimit+"č").RequireFieldError("text", api.FieldErrorCodeTooLong)
}
