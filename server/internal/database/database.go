// Package database opens the SQLite file and runs queries and transactions on it.
package database

import (
	"context"
	"errors"
	"fmt"
	"net/url"
	"time"

	"github.com/jmoiron/sqlx"
	"github.com/pressly/goose/v3"
	"modernc.org/sqlite"

	"korak/server/internal/clock"
	"korak/server/migrations"
)

// FileName is the name of the database in a data directory.
const FileName = "korak.db"

const (
	// Times are stored as Unix microseconds, which sort correctly across offsets. The driver
	// would read milliseconds from before September 2001 back as seconds.
	sharedOptions = "_pragma=busy_timeout(5000)&_pragma=foreign_keys(1)&_pragma=mmap_size(2147483648)" +
		"&_time_integer_format=unix_micro&_inttotime=1"
	writerOptions = sharedOptions + "&_pragma=journal_mode(WAL)&_pragma=synchronous(FULL)&_txlock=immediate"
	readerOptions = sharedOptions + "&_pragma=query_only(1)"

	readerConnectionCount = 4
	// One connection runs the current transaction. The other only prepares statements for it.
	writerConnectionCount = 2
)

// Querier reads rows. DB reads committed data, and Tx also sees its own writes.
type Querier interface {
	// Get scans one row into destination, or returns sql.ErrNoRows.
	Get(ctx context.Context, destination any, query string, args ...any) error
	// Select appends every row to the slice that destination points to.
	Select(ctx context.Context, destination any, query string, args ...any) error
	// Now returns the application's time, at the precision that the database stores.
	Now() time.Time
}

// DB is a pool of readers and a single writer.
type DB struct {
	clock  clock.Clock
	reader *pool
	writer *pool
	// writeLock admits transactions in order of arrival, which database/sql's pool does not.
	writeLock chan struct{}
}

// Open opens or creates the database at path and applies pending migrations.
func Open(ctx context.Context, path string, applicationClock clock.Clock) (*DB, error) {
	// As durable as fsync, without waiting for the file's timestamps. A system without it keeps fsync.
	_, _ = sqlite.Fdatasync(true)

	fileURI := "file:" + url.PathEscape(path) + "?"
	writer, err := openPool(ctx, fileURI+writerOptions, writerConnectionCount)
	if err != nil {
		return nil, fmt.Errorf("open database %s: %w", path, err)
	}
	if err := applyMigrations(ctx, writer.db); err != nil {
		return nil, errors.Join(fmt.Errorf("migrate database %s: %w", path, err), writer.db.Close())
	}
	reader, err := openPool(ctx, fileURI+readerOptions, readerConnectionCount)
	if err != nil {
		return nil, errors.Join(fmt.Errorf("open database %s for reading: %w", path, err), writer.db.Close())
	}
	return &DB{clock: applicationClock, reader: reader, writer: writer, writeLock: make(chan struct{}, 1)}, nil
}

func applyMigrations(ctx context.Context, db *sqlx.DB) error {
	provider, err := goose.NewProvider(goose.DialectSQLite3, db.DB, migrations.Files)
	if err != nil {
		return err
	}
	_, err = provider.Up(ctx)
	return err
}

// Close closes both pools.
func (db *DB) Close() error {
	return errors.Join(db.reader.db.Close(), db.writer.db.Close())
}

// Now implements Querier.
func (db *DB) Now() time.Time {
	return db.clock.Now().UTC().Truncate(time.Microsecond)
}

// Get implements Querier.
func (db *DB) Get(ctx context.Context, destination any, query string, args ...any) error {
	return db.reader.useStatement(ctx, query, func(statement *sqlx.Stmt) error {
		return statement.Get(destination, args...)
	})
}

// Select implements Querier.
func (db *DB) Select(ctx context.Context, destination any, query string, args ...any) error {
	return db.reader.useStatement(ctx, query, func(statement *sqlx.Stmt) error {
		return statement.Select(destination, args...)
	})
}
