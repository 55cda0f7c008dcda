package database

import (
	"context"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

const insertFirstSample = `INSERT INTO samples (id) VALUES (1)`

func TestWriteRollsBackOnError(t *testing.T) {
	t.Parallel()
	db := openDatabase(t)

	err := db.Write(t.Context(), func(tx *Tx) error {
		require.NoError(t, tx.Exec(t.Context(), insertFirstSample))
		return assert.AnError
	})

	assert.ErrorIs(t, err, assert.AnError)
	assert.Empty(t, listSampleIDs(t, db))
}

func TestWriteCanBeRepeatedAfterPanic(t *testing.T) {
	t.Parallel()
	db := openDatabase(t)
	require.Panics(t, func() {
		_ = db.Write(t.Context(), func(tx *Tx) error {
			require.NoError(t, tx.Exec(t.Context(), insertFirstSample))
			panic("operation failed")
		})
	})

	assert.NoError(t, execStatement(t, db, insertFirstSample))
}

func TestCancelledContextRollsBackAtNextStatement(t *testing.T) {
	t.Parallel()
	db := openDatabase(t)
	ctx, cancel := context.WithCancel(t.Context())

	err := db.Write(ctx, func(tx *Tx) error {
		require.NoError(t, tx.Exec(ctx, insertFirstSample))
		cancel()
		return tx.Exec(ctx, `INSERT INTO samples (id) VALUES (2)`)
	})

	assert.ErrorIs(t, err, context.Canceled)
	assert.Empty(t, listSampleIDs(t, db))
}

func TestOnlyTransactionSeesItsUncommittedRows(t *testing.T) {
	t.Parallel()
	db := openDatabase(t)

	require.NoError(t, db.Write(t.Context(), func(tx *Tx) error {
		require.NoError(t, tx.Exec(t.Context(), insertFirstSample))

		assert.Equal(t, []int{1}, listSampleIDs(t, tx))
		assert.Empty(t, listSampleIDs(t, db))
		return nil
	}))
}

func TestAfterCommitCallbackSeesCommittedRows(t *testing.T) {
	t.Parallel()
	db := openDatabase(t)
	var visibleIDs []int

	require.NoError(t, db.Write(t.Context(), func(tx *Tx) error {
		tx.AfterCommit(func() { visibleIDs = listSampleIDs(t, db) })
		return tx.Exec(t.Context(), insertFirstSample)
	}))

	assert.Equal(t, []int{1}, visibleIDs)
}

func TestAfterCommitCallbackCanWrite(t *testing.T) {
	t.Parallel()
	db := openDatabase(t)

	require.NoError(t, db.Write(t.Context(), func(tx *Tx) error {
		tx.AfterCommit(func() { require.NoError(t, execStatement(t, db, insertFirstSample)) })
		return nil
	}))

	assert.Equal(t, []int{1}, listSampleIDs(t, db))
}

func TestRollbackSkipsAfterCommitCallback(t *testing.T) {
	t.Parallel()
	wasCalled := false

	_ = openDatabase(t).Write(t.Context(), func(tx *Tx) error {
		tx.AfterCommit(func() { wasCalled = true })
		return assert.AnError
	})

	assert.False(t, wasCalled)
}

func TestConcurrentWritesAreSerialized(t *testing.T) {
	t.Parallel()
	db := openDatabase(t)
	const writerCount = 30

	var writers sync.WaitGroup
	for range writerCount {
		writers.Go(func() {
			assert.NoError(t, db.Write(t.Context(), func(tx *Tx) error {
				nextID := len(listSampleIDs(t, tx))
				return tx.Exec(t.Context(), `INSERT INTO samples (id) VALUES (?)`, nextID)
			}))
		})
	}
	writers.Wait()

	assert.Len(t, listSampleIDs(t, db), writerCount)
}
