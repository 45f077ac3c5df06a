package store

import (
	"errors"

	"github.com/jackc/pgx/v5/pgxpool"
	"golang.org/x/sync/errgroup"
)

// RunReads runs independent reads of db: concurrently on a pool, and in order on a transaction, which
// has one connection. firstRead runs on the calling goroutine, where the caller's recovery handles a panic.
func RunReads(db DBTX, firstRead func() error, otherReads ...func() error) error {
	if _, isPool := db.(*pgxpool.Pool); isPool {
		var group errgroup.Group
		for _, read := range otherReads {
			group.Go(read)
		}
		return errors.Join(firstRead(), group.Wait())
	}
	for _, read := range append([]func() error{firstRead}, otherReads...) {
		if err := read(); err != nil {
			return err
		}
	}
	return nil
}
