// Package app assembles the server. The production binary, the dev server and the tests share it.
package app

import (
	"context"
	"fmt"
	"log/slog"
	"net/http"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/prometheus/client_golang/prometheus"
	"github.com/riverqueue/river"

	"github.com/keyhour/keyhour/server/internal/config"
	"github.com/keyhour/keyhour/server/internal/httpapi"
	"github.com/keyhour/keyhour/server/internal/mls"
	"github.com/keyhour/keyhour/server/internal/notification"
	"github.com/keyhour/keyhour/server/internal/realtime"
	"github.com/keyhour/keyhour/server/internal/store"
)

// Dependencies are the systems outside the process.
type Dependencies struct {
	Database *store.Database
	Clock    func() time.Time
	Logger   *slog.Logger
	Feed     mls.Feed
	Email    notification.EmailSender
	// SMS is nil when no gateway is configured.
	SMS  notification.SMSSender
	Push notification.PushGateway
}

// App is one server instance.
type App struct {
	httpapi.Services
	Handler http.Handler

	config   config.Config
	database *store.Database
	clock    func() time.Time
	logger   *slog.Logger
	queue    *river.Client[pgx.Tx]
	hub      *realtime.Hub
	metrics  *prometheus.Registry
}

// New assembles an instance without starting it. queueOptions adjust the job queue's configuration.
func New(settings config.Config, dependencies Dependencies, queueOptions ...func(*river.Config)) (*App, error) {
	workers := river.NewWorkers()
	queue, err := newQueue(dependencies, workers, queueOptions)
	if err != nil {
		return nil, fmt.Errorf("create job queue: %w", err)
	}
	services := buildServices(settings, dependencies, queue)
	services.Accounts.RegisterWorkers(workers)
	services.Clients.RegisterWorkers(workers)
	services.Notifications.RegisterWorkers(workers)
	services.Showings.RegisterWorkers(workers)

	app := &App{
		Services: services,
		config:   settings,
		database: dependencies.Database,
		clock:    dependencies.Clock,
		logger:   dependencies.Logger,
		queue:    queue,
		hub:      realtime.NewHub(dependencies.Database, dependencies.Logger, services.Accounts.AuthenticateToken),
		metrics:  prometheus.NewRegistry(),
	}
	river.AddWorker(workers, river.WorkFunc(app.deleteExpiredRecords))
	app.Handler, err = httpapi.NewRouter(&httpapi.Handlers{
		Services: services, Config: settings, Database: app.database, Hub: app.hub, Logger: app.logger,
	}, app.metrics)
	return app, err
}

// RunWorkers works jobs and delivers live events until ctx ends and the running jobs have finished.
func (a *App) RunWorkers(ctx context.Context) error {
	if err := a.queue.Start(ctx); err != nil && ctx.Err() == nil {
		return fmt.Errorf("start job queue: %w", err)
	}
	a.hub.Run(ctx)
	<-a.queue.Stopped()
	return nil
}
