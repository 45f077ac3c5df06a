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
		App: instance, Database: s.database, Outbox: &s.outbox, RunJobsUntil: s.runJobsUntil,
	})
	stopWorkers()
	if err := errors.Join(err, <-workerError); err != nil {
		return err
	}
	return recordSeedTime(ctx, s.database, s.source.SeededAt)
}

// configureSeedingQueue removes the queue's delays.
func configureSeedingQueue(queueConfig *river.Config) {
	queueConfig.FetchCooldown = time.Millisecond
	queueConfig.FetchPollInterval = jobPollInterval
}
