package notification

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/riverqueue/river"
)

const (
	sweepInterval = 10 * time.Minute
	// maxQueuedDuration exceeds the time in which a delivery job uses all its attempts.
	maxQueuedDuration = 2 * time.Hour
)

// SweepArgs is the job that ends notifications whose delivery job was discarded.
type SweepArgs struct{}

// Kind implements river.JobArgs.
func (SweepArgs) Kind() string { return "notification_sweep" }

// NewSweepJob returns the schedule of SweepArgs. It does not run on start, so that after an outage
// the waiting deliveries go first.
func NewSweepJob() *river.PeriodicJob {
	buildJob := func() (river.JobArgs, *river.InsertOpts) { return SweepArgs{}, nil }
	return river.NewPeriodicJob(river.PeriodicInterval(sweepInterval), buildJob, nil)
}

func (s *Service) failOverdueNotifications(ctx context.Context, _ *river.Job[SweepArgs]) error {
	notificationIDs, err := s.Database.ListOverdueNotifications(ctx, s.Clock().Add(-maxQueuedDuration))
	if err != nil {
		return fmt.Errorf("list overdue notifications: %w", err)
	}
	var sweepErrors []error
	for _, notificationID := range notificationIDs {
		delivery, err := s.loadCurrentDelivery(ctx, notificationID)
		if delivery != nil {
			err = s.recordFailure(ctx, delivery)
		}
		if ctx.Err() != nil {
			return ctx.Err()
		}
		sweepErrors = append(sweepErrors, err)
	}
	return errors.Join(sweepErrors...)
}
