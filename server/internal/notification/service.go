// Package notification tells users and contacts about changes, through the job queue.
package notification

import (
	"log/slog"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/riverqueue/river"

	"github.com/keyhour/keyhour/server/internal/config"
	"github.com/keyhour/keyhour/server/internal/store"
)

// Service tells users and contacts about changes, through the job queue.
type Service struct {
	Database *store.Database
	Clock    func() time.Time
	Config   config.Config
	Logger   *slog.Logger
	Queue    *river.Client[pgx.Tx]
	Email    EmailSender
	SMS      SMSSender
	Push     PushGateway
}

// RegisterWorkers adds the job workers of this package to workers.
func (s *Service) RegisterWorkers(workers *river.Workers) {
	river.AddWorker(workers, &deliveryWorker{service: s})
	river.AddWorker(workers, river.WorkFunc(s.sendReminder))
	river.AddWorker(workers, river.WorkFunc(s.failOverdueNotifications))
}
