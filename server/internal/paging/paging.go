// Package paging splits lists into the API's pages.
package paging

const (
	// PageSize is the number of items on a page.
	PageSize = 20
	// QueryLimit selects one extra row, which reveals a next page without counting all rows.
	QueryLimit = PageSize + 1
)

// GetOffset returns the SQL OFFSET of a page counted from 1; nil means the first page.
func GetOffset(page *int) int {
	if page == nil {
		return 0
	}
	return (*page - 1) * PageSize
}

// TrimPage cuts rows selected with QueryLimit to one page. items is never nil.
func TrimPage[T any](rows []T) (items []T, hasMore bool) {
	if rows == nil {
		return []T{}, false
	}
	return rows[:min(len(rows), PageSize)], len(rows) > PageSize
}
