package showing

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/riverqueue/river"

	"github.com/keyhour/keyhour/server/internal/audit"
	"github.com/keyhour/keyhour/server/internal/identity"
	"github.com/keyhour/keyhour/server/internal/notification"
	"github.com/keyhour/keyhour/server/internal/store"
)

// expiryArgs is the job that stores and announces the expiry of a request that is unanswered at Start.
type expiryArgs struct {
	ShowingID uuid.UUID `json:"showingId"`
	Start     time.Time `json:"start"`
}

func (expiryArgs) Kind() string { return "expire_request" }

func (c showingChange) scheduleExpiry(ctx context.Context, start time.Time) error {
	_, err := c.service.Queue.InsertTx(ctx, c.tx, expiryArgs{ShowingID: c.ID, Start: start}, &river.InsertOpts{ScheduledAt: start})
	if err != nil {
		return fmt.Errorf("schedule expiry of showing %s: %w", c.ID, err)
	}
	return nil
}

func (s *Service) expireRequest(ctx context.Context, job *river.Job[expiryArgs]) error {
	// The clock of this instance can be behind the one that released the job.
	if remainingTime := job.Args.Start.Sub(s.Clock()); remainingTime > 0 {
		return river.JobSnooze(remainingTime)
	}
	return s.Database.RunTransaction(ctx, func(tx pgx.Tx) error {
		change, err := s.beginChange(ctx, tx, identity.System, job.Args.ShowingID)
		if err != nil || !change.isExpiryDue() {
			return err
		}
		if err := change.setStatus(ctx, store.SetShowingStatusParams{Status: change.Status, CancelReason: change.CancelReason}); err != nil {
			return err
		}
		return change.auditAndNotify(ctx, audit.ShowingExpire, notification.ShowingEvent{Kind: notification.KindExpired})
	})
}
