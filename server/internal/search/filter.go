package search

import (
	"database/sql"
	"strconv"

	"korak/server/api"
	"korak/server/internal/catalog"
	"korak/server/internal/database"
	"korak/server/internal/geo"
	"korak/server/internal/optional"
	"korak/server/internal/searchtext"
	"korak/server/internal/validation"
)

// originDotProduct falls as a row's distance from the filter's origin grows.
const originDotProduct = `unit_x * :origin_x + unit_y * :origin_y + unit_z * :origin_z`

// commonParams are the parameters that every search takes.
type commonParams = api.SearchSchoolsParams

// commonFilter holds the filters that events and profiles share.
type commonFilter struct {
	words  []string
	styles catalog.StyleSlugs
	origin *geo.Point
	circle *geo.Circle
}

func checkCommonFilter(validator *validation.Validator, params commonParams) commonFilter {
	filter := commonFilter{
		words:  searchtext.SplitWords(searchtext.CheckQuery(validator, params.Q)),
		styles: catalog.CheckKnownStyles(validator, "style", optional.GetOrZero(params.Style)),
		origin: geo.CheckPoint(validator, params.Lat, params.Lng),
	}
	if params.RadiusKm != nil {
		if filter.origin == nil {
			validator.AddError("radiusKm", api.FieldErrorCodeInvalid, "requires lat and lng")
		} else {
			filter.circle = &geo.Circle{Center: *filter.origin, RadiusKm: *params.RadiusKm}
		}
	}
	return filter
}

func (f commonFilter) addConditions(query *idQuery) {
	if len(f.styles) > 0 {
		query.addCondition(`style_mask & :style_mask`, sql.Named("style_mask", f.styles.Mask()))
	}
	// Comparing slugs costs several times as much as the mask.
	if !f.styles.HasExactMask() {
		addSlugFilter(query, f.styles)
	}
	if f.origin != nil {
		origin := f.origin.UnitVector()
		query.args = append(query.args, sql.Named("origin_x", origin.X), sql.Named("origin_y", origin.Y), sql.Named("origin_z", origin.Z))
	}
	if f.circle != nil {
		query.addCondition(originDotProduct+` >= :min_dot_product`, sql.Named("min_dot_product", f.circle.MinDotProduct()))
	}
	for index, word := range f.words {
		parameter := "word_" + strconv.Itoa(index)
		query.addCondition(`instr(search_text, :`+parameter+`)`, sql.Named(parameter, " "+word))
	}
}

func addSlugFilter(query *idQuery, styles catalog.StyleSlugs) {
	query.addCondition(`EXISTS (SELECT 1 FROM json_each(:styles) WHERE instr(styles, ',' || value || ','))`,
		sql.Named("styles", database.BindList(styles)))
}
