package app

import (
	"context"
	"time"

	"github.com/riverqueue/river"
)

const idempotencyKeyLifetime = 24 * time.Hour

type cleanupArgs struct{}

func (cleanupArgs) Kind() string { return "cleanup" }

func newCleanupJob() *river.PeriodicJob {
	buildJob := func() (river.JobArgs, *river.InsertOpts) { return cleanupArgs{}, nil }
	return river.NewPeriodicJob(river.PeriodicInterval(time.Hour), buildJob, &river.PeriodicJobOpts{RunOnStart: true})
}

func (a *App) deleteExpiredRecords(ctx context.Context, _ *river.Job[cleanupArgs]) error {
	return a.database.DeleteExpiredIdempotencyKeys(ctx, a.clock().Add(-idempotencyKeyLifetime))
}
