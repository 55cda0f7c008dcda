package database

import (
	"errors"

	"modernc.org/sqlite"
	sqlite3 "modernc.org/sqlite/lib"
)

// IsUnavailable reports whether err comes from the state of the database file, such as a
// full disk or another process's lock, and not from the query.
func IsUnavailable(err error) bool {
	sqliteError, isSQLiteError := errors.AsType[*sqlite.Error](err)
	if !isSQLiteError {
		return false
	}
	const primaryCodeMask = 0xff
	switch sqliteError.Code() & primaryCodeMask {
	case sqlite3.SQLITE_BUSY, sqlite3.SQLITE_READONLY, sqlite3.SQLITE_IOERR, sqlite3.SQLITE_FULL, sqlite3.SQLITE_CANTOPEN:
		return true
	default:
		return false
	}
}
