package database

import (
	"context"
	"path/filepath"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"korak/server/internal/clock"
)

func openDatabaseAt(t testing.TB, path string) *DB {
	t.Helper()
	db, err := Open(t.Context(), path, clock.System{})
	require.NoError(t, err)
	t.Cleanup(func() { assert.NoError(t, db.Close()) })
	require.NoError(t, execStatement(t, db, `
		CREATE TABLE IF NOT EXISTS samples (
			id INTEGER PRIMARY KEY, parent_id INTEGER REFERENCES samples, start_at TIMESTAMP, labels TEXT)`))
	return db
}

func openDatabase(t testing.TB) *DB {
	t.Helper()
	return openDatabaseAt(t, filepath.Join(t.TempDir(), FileName))
}

func execStatement(t testing.TB, db *DB, query string, args ...any) error {
	return db.Write(t.Context(), func(tx *Tx) error { return tx.Exec(t.Context(), query, args...) })
}

func selectRows[Row any](t testing.TB, querier Querier, query string, args ...any) []Row {
	t.Helper()
	var rows []Row
	assert.NoError(t, querier.Select(t.Context(), &rows, query, args...))
	return rows
}

func listSampleIDs(t testing.TB, querier Querier) []int {
	t.Helper()
	return selectRows[int](t, querier, `SELECT id FROM samples ORDER BY id`)
}

func TestOpenAcceptsPathWithSpacesAndURICharacters(t *testing.T) {
	t.Parallel()
	path := filepath.Join(t.TempDir(), "Plesna šola #1 100%20?.db")

	openDatabaseAt(t, path)

	assert.FileExists(t, path)
}

func TestOpenErrorNamesPath(t *testing.T) {
	t.Parallel()
	path := filepath.Join(t.TempDir(), "missing", FileName)

	_, err := Open(t.Context(), path, clock.System{})

	assert.ErrorContains(t, err, path)
}

func TestReopenedDatabaseKeepsRows(t *testing.T) {
	t.Parallel()
	path := filepath.Join(t.TempDir(), FileName)
	db := openDatabaseAt(t, path)
	require.NoError(t, execStatement(t, db, insertFirstSample))
	require.NoError(t, db.Close())

	assert.Equal(t, []int{1}, listSampleIDs(t, openDatabaseAt(t, path)))
}

func TestForeignKeysAreEnforced(t *testing.T) {
	t.Parallel()
	err := execStatement(t, openDatabase(t), `INSERT INTO samples (parent_id) VALUES (99)`)

	assert.ErrorContains(t, err, "FOREIGN KEY")
}

func TestReaderRefusesWrites(t *testing.T) {
	t.Parallel()
	var id int

	assert.ErrorContains(t, openDatabase(t).Get(t.Context(), &id, insertFirstSample+` RETURNING id`), "readonly")
}

func TestTimeRoundTripsAsUTCMicroseconds(t *testing.T) {
	t.Parallel()
	db := openDatabase(t)
	for _, year := range []int{27, 1969, 1999, 2027, 9999} {
		startAt := time.Date(year, time.March, 23, 19, 0, 0, 123_456_789, time.FixedZone("CET", 3600))
		require.NoError(t, execStatement(t, db, `INSERT INTO samples (id, start_at) VALUES (?, ?)`, year, startAt))

		stored := selectRows[time.Time](t, db, `SELECT start_at FROM samples WHERE id = ?`, year)

		assert.Equal(t, []time.Time{time.Date(year, time.March, 23, 18, 0, 0, 123_456_000, time.UTC)}, stored)
	}
}

func TestTimesSortByInstantAcrossOffsets(t *testing.T) {
	t.Parallel()
	db := openDatabase(t)
	later := time.Date(2027, time.March, 23, 18, 30, 0, 0, time.UTC)
	earlier := time.Date(2027, time.March, 23, 19, 0, 0, 0, time.FixedZone("CET", 3600))
	require.NoError(t, execStatement(t, db, `INSERT INTO samples (id, start_at) VALUES (1, ?), (2, ?)`, later, earlier))

	assert.Equal(t, []int{2, 1}, selectRows[int](t, db, `SELECT id FROM samples ORDER BY start_at`))
}

func TestStructRoundTripsWithoutTags(t *testing.T) {
	t.Parallel()
	type sample struct {
		ID       int
		ParentID *int
		Labels   JSON[[]string]
	}
	db := openDatabase(t)
	expected := sample{ID: 1, ParentID: new(1), Labels: JSON[[]string]{Data: []string{"čačača"}}}

	require.NoError(t, db.Write(t.Context(), func(tx *Tx) error {
		return tx.ExecNamed(t.Context(), `INSERT INTO samples (id, parent_id, labels) VALUES (:id, :parent_id, :labels)`, expected)
	}))

	assert.Equal(t, []sample{expected}, selectRows[sample](t, db, `SELECT id, parent_id, labels FROM samples`))
}

func TestBindListBindsEveryValue(t *testing.T) {
	t.Parallel()
	db := openDatabase(t)
	for _, values := range [][]string{nil, {"salsa"}, {`rock 'n' "roll"`, "1"}} {
		assert.Equal(t, values, selectRows[string](t, db, `SELECT value FROM json_each(?)`, BindList(values)))
	}
}

func TestCancelledContextStartsNoRead(t *testing.T) {
	t.Parallel()
	db := openDatabase(t)
	cachedRows := selectRows[int](t, db, `SELECT 1`)
	ctx, cancel := context.WithCancel(t.Context())
	cancel()

	assert.ErrorIs(t, db.Select(ctx, &cachedRows, `SELECT 1`), context.Canceled)
}
