package mls

import (
	"context"
	"errors"
	"fmt"
	"slices"
	"time"

	"github.com/keyhour/keyhour/server/internal/mls/reso"
	"github.com/keyhour/keyhour/server/internal/store"
)

const (
	// runTimeout ends a run on a feed that never stops paging. The next run continues at the watermark.
	runTimeout = 2 * time.Hour
	// analyzeThreshold is the number of changes after which queries cannot wait for autovacuum's statistics.
	analyzeThreshold = 1000
)

// ErrSyncRunning means that another run, on any instance, holds the sync lock.
var ErrSyncRunning = errors.New("another MLS sync is running")

// SyncOptions adjust one run.
type SyncOptions struct {
	// IsFull reads every record and compares keys, instead of reading what changed since the last run.
	IsFull bool
	// AllowsMassRemoval lets a key comparison remove more records than is plausible, but never all.
	AllowsMassRemoval bool
	// ReportProgress, if set, is called after each stored page.
	ReportProgress func(resource reso.Resource, readCount int)
}

type syncRun struct {
	*Service
	SyncOptions
	startedAt time.Time
	report    Report
}

// SyncFeed stores the members and listings that changed, each page in its own transaction, and records
// the outcome in sync_status. It returns ErrSyncRunning without waiting for another run.
func (s *Service) SyncFeed(ctx context.Context, options SyncOptions) (Report, error) {
	unlock, err := s.lockSync(ctx)
	if err != nil {
		return Report{}, err
	}
	defer unlock()

	run := &syncRun{Service: s, SyncOptions: options, startedAt: s.Clock()}
	err = run.replicateResources(ctx)
	run.report.SharedEmails = slices.Compact(slices.Sorted(slices.Values(run.report.SharedEmails)))
	switch {
	case err == nil:
		return run.report, s.Database.RecordSyncSuccess(ctx, s.Clock())
	case ctx.Err() != nil:
		// A shutdown is not recorded as a failure of the feed.
		return run.report, err
	default:
		return run.report, errors.Join(err, s.Database.RecordSyncFailure(ctx))
	}
}

// lockSync takes a session lock, which PostgreSQL also releases when the instance dies. Its connection
// leaves the pool, so that a long run takes no capacity from requests.
func (s *Service) lockSync(ctx context.Context) (unlock func(), err error) {
	pooledConnection, err := s.Database.Pool.Acquire(ctx)
	if err != nil {
		return nil, fmt.Errorf("acquire connection for the sync lock: %w", err)
	}
	connection := pooledConnection.Hijack()
	isLocked, err := store.New(connection).TryLockSync(ctx)
	if err != nil {
		return nil, errors.Join(fmt.Errorf("take the sync lock: %w", err), connection.Close(ctx))
	}
	if !isLocked {
		return nil, errors.Join(ErrSyncRunning, connection.Close(ctx))
	}
	return func() {
		// Closing releases the lock too, but only after Close has returned.
		_ = store.New(connection).UnlockSync(ctx)
		_ = connection.Close(ctx)
	}, nil
}

func (r *syncRun) replicateResources(ctx context.Context) error {
	ctx, cancel := context.WithTimeout(ctx, runTimeout)
	defer cancel()
	if r.IsFull {
		if err := r.Database.ClearSyncWatermarks(ctx); err != nil {
			return fmt.Errorf("clear watermarks: %w", err)
		}
	}
	if err := r.newMemberReplicator().replicateResource(ctx); err != nil {
		return fmt.Errorf("sync %s: %w", reso.MemberResource, err)
	}
	if err := r.newListingReplicator().replicateResource(ctx); err != nil {
		return fmt.Errorf("sync %s: %w", reso.PropertyResource, err)
	}
	if r.report.Members.Changed+r.report.Listings.Changed >= analyzeThreshold {
		if err := r.Database.AnalyzeFeedTables(ctx); err != nil {
			r.addWarning("table statistics were not updated: %v", err)
		}
	}
	return nil
}

func (r *syncRun) addWarning(format string, arguments ...any) {
	r.report.Warnings = append(r.report.Warnings, fmt.Sprintf(format, arguments...))
}
