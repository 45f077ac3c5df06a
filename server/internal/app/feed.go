package app

import (
	"context"

	"github.com/keyhour/keyhour/server/internal/config"
)

// ConnectFeed sets the production MLS feed.
func (d *Dependencies) ConnectFeed(settings config.Config) error {
	return nil
}

func (a *App) runSyncSchedule(ctx context.Context) error {
	return nil
}
