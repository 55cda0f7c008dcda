package database

import (
	"regexp"
	"strings"

	"github.com/jmoiron/sqlx/reflectx"
)

var wordBoundary = regexp.MustCompile(`([a-z0-9])([A-Z])`)

// columnMapper matches the field SeriesID to the column series_id, so rows scan into
// structs without tags, the generated API types included. A db tag overrides the name.
var columnMapper = reflectx.NewMapperFunc("db", func(fieldName string) string {
	return strings.ToLower(wordBoundary.ReplaceAllString(fieldName, "${1}_${2}"))
})
