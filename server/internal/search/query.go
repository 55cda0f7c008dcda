package search

import (
	"context"
	"database/sql"
	"fmt"
	"strings"

	"korak/server/internal/database"
	"korak/server/internal/paging"
)

// idQuery selects one page of ids. Selecting only ids keeps the scan inside a covering index.
// Values are always bound, so the SQL text depends only on which filters are in use.
type idQuery struct {
	// idColumn is a unique column that every index of source contains.
	idColumn   string
	source     string
	conditions []string
	// order ends in id, so that pages neither repeat nor skip rows.
	order string
	args  []any
}

// addCondition adds a term to the WHERE clause. SQLite evaluates terms in order, and those with
// a correlated subquery last, so cheap and selective terms go first.
func (q *idQuery) addCondition(condition string, args ...any) {
	q.conditions = append(q.conditions, condition)
	q.args = append(q.args, args...)
}

func selectPage[ID any](ctx context.Context, querier database.Querier, q *idQuery, page *int) (ids []ID, hasMore bool, err error) {
	// LIMIT is a literal because SQLite prepares a statement again whenever its LIMIT is bound.
	query := fmt.Sprintf(`SELECT %s FROM %s WHERE %s ORDER BY %s LIMIT %d OFFSET :offset`,
		q.idColumn, q.source, strings.Join(q.conditions, " AND "), q.order, paging.QueryLimit)
	if err := querier.Select(ctx, &ids, query, append(q.args, sql.Named("offset", paging.GetOffset(page)))...); err != nil {
		return nil, false, fmt.Errorf("search %s: %w", q.source, err)
	}
	ids, hasMore = paging.TrimPage(ids)
	return ids, hasMore, nil
}

// addValueFilter requires column to hold one of values. Without values it requires nothing.
func addValueFilter[Value any](query *idQuery, column string, values []Value) {
	if len(values) > 0 {
		query.addCondition(column+` IN (SELECT value FROM json_each(:`+column+`))`, sql.Named(column, database.BindList(values)))
	}
}
