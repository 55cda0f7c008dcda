package catalog_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"korak/server/api"
	"korak/server/internal/catalog"
	"korak/server/internal/validation"
	"korak/server/test/apitest"
)

func listStyles(t *testing.T) []api.Style {
	return apitest.DecodeBody[api.StyleList](apitest.NewServer(t).NewGuest().Get("/styles")).Items
}

func listStyleSlugs(t *testing.T) []string {
	var slugs []string
	for _, style := range listStyles(t) {
		slugs = append(slugs, style.Slug)
	}
	return slugs
}

func checkStyles(values ...string) (catalog.StyleSlugs, error) {
	var validator validation.Validator
	slugs := catalog.CheckStyles(&validator, "styles", values)
	return slugs, validator.Err()
}

func TestListStylesNamesStyleInBothLanguages(t *testing.T) {
	assert.Contains(t, listStyles(t), api.Style{Slug: "charleston", NameEn: "Charleston", NameSl: "Čarlston", Family: api.StyleFamilySwing})
}

func TestCheckStylesRemovesDuplicatesAndKeepsOrder(t *testing.T) {
	slugs, err := checkStyles("salsa", "bachata", "salsa")

	assert.NoError(t, err)
	assert.Equal(t, catalog.StyleSlugs{"salsa", "bachata"}, slugs)
}

func TestCheckStylesRequiresOneStyle(t *testing.T) {
	_, err := checkStyles()

	assert.ErrorContains(t, err, "at least one style")
}

func TestCheckStylesRejectsUnknownStyle(t *testing.T) {
	_, err := checkStyles("salsa", "macarena")

	assert.ErrorContains(t, err, `unknown style "macarena"`)
}

func TestCheckStylesLimitsCountTo20(t *testing.T) {
	slugs := listStyleSlugs(t)

	_, atLimitErr := checkStyles(slugs[:20]...)
	_, overLimitErr := checkStyles(slugs[:21]...)

	assert.NoError(t, atLimitErr)
	assert.ErrorContains(t, overLimitErr, "the limit is 20")
}
