package main

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"time"

	"github.com/riverqueue/river"

	"github.com/keyhour/keyhour/server/dev/seed"
)

const (
	jobPollInterval = 5 * time.Millisecond
	jobWaitTimeout  = 25 * time.Second
)

// seedDatabase replays the days before the clock's time on an instance of its own.
func (s *devServer) seedDatabase(ctx context.Context) error {
	fmt.Println("Seeding the database...")
	s.source.SeededAt = s.clock.Now().Truncate(time.Second)
	s.clock.setTime(s.source.GetHistoryStart())
	instance, err := s.assembleInstance(slog.LevelError, slog.New(slog.DiscardHandler), configureSeedingQueue)
	if err != nil {
		return err
	}
	workerContext, stopWorkers := context.WithCancel(ctx)
	workerError := make(chan error)
	go func() { workerError <- instance.RunWorkers(workerContext) }()

	err = seed.SeedDatabase(ctx, s.source, seed.Target{
		App: instance, Database: s.database, Outbox: &s.outbox, AdvanceClock: s.clock.advanceTo, RunDueJobs: s.runDueJobs,
	})
	stopWorkers()
	if err := errors.Join(err, <-workerError); err != nil {
		return err
	}
	return recordSeedTime(ctx, s.database, s.source.SeededAt)
}

// configureSeedingQueue removes the queue's delays. runDueJobs does the work of its leader.
func configureSeedingQueue(queueConfig *river.Config) {
	queueConfig.LeaderElectionDisabled = true
	queueConfig.PeriodicJobs = nil
	queueConfig.FetchCooldown = time.Millisecond
	queueConfig.FetchPollInterval = jobPollInterval
}

// runDueJobs returns when every job that is due on the clock has run. River's own scheduler would
// release them only every five seconds.
func (s *devServer) runDueJobs(ctx context.Context) error {
	ctx, cancel := context.WithTimeout(ctx, jobWaitTimeout)
	defer cancel()
	for {
		var hasDueJob bool
		err := s.database.Pool.QueryRow(ctx, `
			WITH released AS (
				UPDATE river_job SET state = 'available' WHERE state IN ('scheduled', 'retryable') AND scheduled_at <= $1
			)
			SELECT EXISTS (SELECT FROM river_job WHERE finalized_at IS NULL AND scheduled_at <= $1)`, s.clock.Now()).Scan(&hasDueJob)
		if err != nil {
			return fmt.Errorf("wait for due jobs: %w", err)
		}
		if !hasDueJob {
			return nil
		}
		time.Sleep(jobPollInterval)
	}
}
