package search

import (
	"context"
	"database/sql"
	"fmt"
	"strings"

	"korak/server/internal/database"
)

const (
	// maxGridCellCount covers a radius of about 500 km in Europe. A larger circle holds so many
	// of all events that reading them by start is faster than seeking each cell.
	maxGridCellCount = 600
	// maxSortedMatchCount events are cheap to sort, while a scan in start order would read
	// nearly every event before it filled a page with them.
	maxSortedMatchCount = 300
	// maxIndexedPrefixLength is the longest prefix that event_search indexes. For a longer one,
	// FTS5 reads every match before it returns the first.
	maxIndexedPrefixLength = 8
)

var textMatchesQuery = fmt.Sprintf(`
	SELECT json_group_array(rowid) FROM (SELECT rowid FROM event_search WHERE event_search MATCH ? LIMIT %d)`, maxSortedMatchCount+1)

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
		eventNumbers, err := findTextMatches(ctx, querier, words)
		if err != nil {
			return err
		}
		if len(eventNumbers) <= maxSortedMatchCount {
			query.source = `events NOT INDEXED`
			query.addCondition(`number IN (SELECT value FROM json_each(:numbers))`, sql.Named("numbers", database.BindList(eventNumbers)))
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

// findTextMatches returns the numbers of the events that may contain every word. It stops
// one past maxSortedMatchCount.
func findTextMatches(ctx context.Context, querier database.Querier, words []string) ([]int, error) {
	terms := make([]string, len(words))
	for index, word := range words {
		// Folded words hold only letters and digits, so none can end its quotes.
		terms[index] = fmt.Sprintf(`"%.*s"*`, maxIndexedPrefixLength, word)
	}
	var eventNumbers database.JSON[[]int]
	if err := querier.Get(ctx, &eventNumbers, textMatchesQuery, strings.Join(terms, " ")); err != nil {
		return nil, fmt.Errorf("find full-text matches: %w", err)
	}
	return eventNumbers.Data, nil
}
