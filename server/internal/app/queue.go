package app

import (
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/riverqueue/river"
	"github.com/riverqueue/river/riverdriver/riverpgxv5"

	"github.com/keyhour/keyhour/server/internal/notification"
)

const (
	jobTimeout = 30 * time.Second
	// jobRescueDelay replaces River's default of one hour, which is too late for a showing notice.
	jobRescueDelay = 45 * time.Second
	workerCount    = 10
)

func newQueue(dependencies Dependencies, workers *river.Workers, options []func(*river.Config)) (*river.Client[pgx.Tx], error) {
	queueConfig := &river.Config{
		Workers: workers,
		Queues: map[string]river.QueueConfig{
			river.QueueDefault:      {MaxWorkers: workerCount},
			notification.QueueSMS:   {MaxWorkers: workerCount},
			notification.QueueEmail: {MaxWorkers: workerCount},
		},
		PeriodicJobs:         []*river.PeriodicJob{newCleanupJob(), notification.NewSweepJob()},
		JobTimeout:           jobTimeout,
		RescueStuckJobsAfter: jobRescueDelay,
		SoftStopTimeout:      shutdownTimeout,
		Logger:               dependencies.Logger,
	}
	for _, applyOption := range options {
		applyOption(queueConfig)
	}
	return river.NewClient(riverpgxv5.New(dependencies.Database.Pool), queueConfig)
}
