package main

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/riverqueue/river"
	"github.com/riverqueue/river/rivertype"
)

const (
	schedulerInterval = 200 * time.Millisecond
	jobPollInterval   = 3 * time.Millisecond
	jobWaitTimeout    = 25 * time.Second
)

// configureQueue makes the queue follow the clock and report to runDueJobs. River's maintenance reads
// the system clock, so it is disabled and runScheduler releases the scheduled jobs.
func (s *devServer) configureQueue(queueConfig *river.Config) {
	recordSuccess := func(_ context.Context, job *rivertype.JobRow, err error) error {
		if err == nil {
			s.succeededJobIDs.Store(job.ID, true)
		}
		return err
	}
	queueConfig.Test.Time = &s.clock
	queueConfig.LeaderElectionDisabled = true
	queueConfig.PeriodicJobs = nil
	queueConfig.FetchPollInterval = schedulerInterval
	queueConfig.Hooks = append(queueConfig.Hooks, river.HookWorkEndFunc(recordSuccess))
}

func (s *devServer) runScheduler(ctx context.Context) {
	for ctx.Err() == nil {
		_, _ = s.releaseDueJobs(ctx) // The queue logs a database failure, and the next call retries.
		time.Sleep(schedulerInterval)
	}
}

// runDueJobs returns when every job that is due on the clock has run.
func (s *devServer) runDueJobs(ctx context.Context) error {
	ctx, cancel := context.WithTimeout(ctx, jobWaitTimeout)
	defer cancel()
	var finishedIDs []int64
	for {
		dueIDs, err := s.releaseDueJobs(ctx)
		if err != nil {
			return fmt.Errorf("wait for due jobs: %w", err)
		}
		// Only a job that had finished before the query cannot have queued another one unseen.
		if !slices.ContainsFunc(dueIDs, func(id int64) bool { return !slices.Contains(finishedIDs, id) }) {
			return nil
		}
		time.Sleep(jobPollInterval)
		finishedIDs = slices.DeleteFunc(dueIDs, func(id int64) bool {
			_, hasSucceeded := s.succeededJobIDs.Load(id)
			return !hasSucceeded
		})
	}
}

// releaseDueJobs skips locked rows, so that concurrent calls cannot deadlock.
func (s *devServer) releaseDueJobs(ctx context.Context) (dueIDs []int64, err error) {
	err = s.database.Pool.QueryRow(ctx, `
		WITH released AS (
			UPDATE river_job SET state = 'available' WHERE id IN (
				SELECT id FROM river_job WHERE state IN ('scheduled', 'retryable') AND scheduled_at <= $1 FOR UPDATE SKIP LOCKED
			)
		)
		SELECT array_agg(id) FROM river_job WHERE finalized_at IS NULL AND scheduled_at <= $1`, s.clock.Now()).Scan(&dueIDs)
	return dueIDs, err
}

// runJobsUntil moves the clock to instant, stopping at the time of each scheduled job to run it.
func (s *devServer) runJobsUntil(ctx context.Context, instant time.Time) error {
	for {
		now := s.clock.Now()
		if err := s.runDueJobs(ctx); err != nil || !now.Before(instant) {
			return err
		}
		var nextTime time.Time
		query := `SELECT least(min(scheduled_at), $1) FROM river_job WHERE state IN ('scheduled', 'retryable')`
		if err := s.database.Pool.QueryRow(ctx, query, instant).Scan(&nextTime); err != nil {
			return fmt.Errorf("find the next scheduled job: %w", err)
		}
		s.clock.advanceTo(nextTime)
	}
}
