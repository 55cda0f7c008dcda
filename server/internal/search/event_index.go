package search

import (
	"context"
	"database/sql"
	"fmt"
	"strings"

	"korak/server/internal/database"
)

// maxGridCellCount covers a radius of about 500 km in Europe. A larger circle holds so many
// of all events that reading them by start is faster than seeking each cell.
const maxGridCellCount = 600

// chooseEventIndex starts query from its most selective filter. SQLite cannot choose, because
// it plans a prepared statement without the values. The choice never changes the result.
func chooseEventIndex(ctx context.Context, querier database.Querier, query *idQuery, filter eventFilter) error {
	if len(filter.schoolIDs) > 0 {
		query.source = `events INDEXED BY events_by_school`
		return nil
	}
	if len(filter.teacherIDs) > 0 {
		query.source = `events`
		return nil
	}

	if words := filter.common.words; len(words) > 0 {
		// Folded words hold only letters and digits, so none can end its quotes.
		matchExpression := `"` + strings.Join(words, `"* "`) + `"*`
		isRare, err := hasFewMatches(ctx, querier, matchExpression)
		if err != nil {
			return err
		}
		if isRare {
			query.source = `events NOT INDEXED`
			query.addCondition(`number IN (SELECT rowid FROM event_search WHERE event_search MATCH :match)`, sql.Named("match", matchExpression))
			return nil
		}
	}

	if circle := filter.common.circle; circle != nil {
		if cells := circle.GridCells(maxGridCellCount); cells != nil {
			query.source = `events INDEXED BY listed_events_by_cell`
			addValueFilter(query, "grid_cell", cells)
			return nil
		}
	}
	query.source = `events INDEXED BY listed_events_by_start`
	return nil
}

// hasFewMatches reports whether at most 300 events match. Sorting those is cheap, while a scan
// in start order would read every event before it filled a page.
func hasFewMatches(ctx context.Context, querier database.Querier, matchExpression string) (bool, error) {
	var hasFew bool
	err := querier.Get(ctx, &hasFew,
		`SELECT (SELECT rowid FROM event_search WHERE event_search MATCH ? LIMIT 1 OFFSET 300) IS NULL`, matchExpression)
	if err != nil {
		return false, fmt.Errorf("count full-text matches: %w", err)
	}
	return hasFew, nil
}
