package app

import (
	"context"
	"errors"
	"fmt"

	"github.com/robfig/cron/v3"

	"github.com/keyhour/keyhour/server/internal/config"
	"github.com/keyhour/keyhour/server/internal/mls"
	"github.com/keyhour/keyhour/server/internal/mls/reso"
)

// syncSchedule starts all instances at the same moment, so that one takes the lock and the others skip.
const syncSchedule = "CRON_TZ=UTC */5 * * * *"

// ConnectFeed sets the production MLS feed.
func (d *Dependencies) ConnectFeed(settings config.Config) error {
	client, err := reso.NewClient(settings)
	if err != nil {
		return err
	}
	d.Feed = client
	return nil
}

func (a *App) runSyncSchedule(ctx context.Context) error {
	scheduler := cron.New()
	if _, err := scheduler.AddFunc(syncSchedule, func() { a.syncFeed(ctx) }); err != nil {
		return fmt.Errorf("schedule MLS sync: %w", err)
	}
	a.syncFeed(ctx)
	scheduler.Start()
	<-ctx.Done()
	<-scheduler.Stop().Done()
	return nil
}

func (a *App) syncFeed(ctx context.Context) {
	report, err := a.MLS.SyncFeed(ctx, mls.SyncOptions{})
	switch {
	case errors.Is(err, mls.ErrSyncRunning) || ctx.Err() != nil:
		a.logger.DebugContext(ctx, "MLS sync skipped", "reason", err)
	case err != nil:
		a.logger.ErrorContext(ctx, "MLS sync failed", "error", err, "report", report)
	case len(report.Warnings) > 0 || len(report.SharedEmails) > 0:
		a.logger.WarnContext(ctx, "MLS sync finished with warnings", "report", report)
	default:
		a.logger.InfoContext(ctx, "MLS sync finished", "report", report)
	}
}
