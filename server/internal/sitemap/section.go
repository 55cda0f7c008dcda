package sitemap

import (
	"context"
	"database/sql"
	"fmt"
	"strconv"
	"time"

	"korak/server/internal/apperror"
	"korak/server/internal/database"
)

// A page is a fixed range of row ids. It therefore stays under the protocol's limit of
// 50,000 URLs, needs no OFFSET, and keeps its rows while a crawler reads the other pages.
const pageSize = 10_000

// section is the paged sitemap of one table.
type section struct {
	path string
	// publicRows is a table and a condition that one of its partial indexes has.
	publicRows     string
	pathExpression string
}

var sections = []section{
	{path: "/sitemap-events.xml", publicRows: `events WHERE is_listed = 1`, pathExpression: `'/events/' || id`},
	{path: "/sitemap-profiles.xml", publicRows: `profiles WHERE hidden_at IS NULL`, pathExpression: `'/' || kind || 's/' || id`},
}

type entry struct {
	URL       string     `xml:"loc"`
	UpdatedAt *time.Time `xml:"lastmod,omitempty"`
}

// listPageNumbers skips the pages without a public row, because an empty sitemap is invalid.
func (s section) listPageNumbers(ctx context.Context, querier database.Querier) ([]int, error) {
	var pageNumbers []int
	if err := querier.Select(ctx, &pageNumbers, `SELECT DISTINCT rowid / ? FROM `+s.publicRows+` ORDER BY 1`, pageSize); err != nil {
		return nil, fmt.Errorf("list pages of %s: %w", s.path, err)
	}
	return pageNumbers, nil
}

func (s section) listEntries(ctx context.Context, querier database.Querier, publicURL string, pageNumber int) ([]entry, error) {
	var entries []entry
	err := querier.Select(ctx, &entries, `
		SELECT :public_url || `+s.pathExpression+` AS url, updated_at
		FROM `+s.publicRows+` AND rowid >= :start_row_id AND rowid < :end_row_id
		ORDER BY rowid`,
		sql.Named("public_url", publicURL), sql.Named("start_row_id", pageNumber*pageSize), sql.Named("end_row_id", (pageNumber+1)*pageSize))
	if err != nil {
		return nil, fmt.Errorf("list page %d of %s: %w", pageNumber, s.path, err)
	}
	if len(entries) == 0 {
		return nil, apperror.NotFound("sitemap page", strconv.Itoa(pageNumber))
	}
	return entries, nil
}
