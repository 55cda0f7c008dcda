package database

import (
	"context"
	"fmt"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
)

func TestStatementCacheStaysBoundedUnderConcurrentQueries(t *testing.T) {
	t.Parallel()
	db := openDatabase(t)

	var readers sync.WaitGroup
	for range 4 * readerConnectionCount {
		readers.Go(func() {
			for number := range 2 * maxCachedStatements {
				assert.Equal(t, []int{number}, selectRows[int](t, db, fmt.Sprintf("SELECT %d", number)))
			}
		})
	}
	readers.Wait()

	assert.Len(t, db.reader.statements, maxCachedStatements)
}

func TestTransactionRunsMoreStatementsThanCacheHolds(t *testing.T) {
	t.Parallel()
	db := openDatabase(t)

	assert.NoError(t, db.Write(t.Context(), func(tx *Tx) error {
		for id := range 2 * maxCachedStatements {
			assert.NoError(t, tx.Exec(t.Context(), fmt.Sprintf("INSERT INTO samples (id) VALUES (%d)", id)))
		}
		return nil
	}))

	assert.Len(t, listSampleIDs(t, db), 2*maxCachedStatements)
}

// blockingScanner keeps its query running until released is closed.
type blockingScanner struct {
	started  chan struct{}
	released <-chan struct{}
}

func (s *blockingScanner) Scan(any) error {
	close(s.started)
	<-s.released
	return nil
}

func TestRunningQueryDoesNotBlockNewStatement(t *testing.T) {
	t.Parallel()
	db := openDatabase(t)
	const cachedQuery = `SELECT 1`
	selectRows[int](t, db, cachedQuery)
	blocking, release := context.WithTimeout(t.Context(), 10*time.Second)
	scanner := &blockingScanner{started: make(chan struct{}), released: blocking.Done()}
	var reader sync.WaitGroup
	reader.Go(func() { assert.NoError(t, db.Get(t.Context(), scanner, cachedQuery)) })
	<-scanner.started

	selectRows[int](t, db, `SELECT 2`)

	assert.NoError(t, blocking.Err(), "the new statement waited for the running query")
	release()
	reader.Wait()
}
