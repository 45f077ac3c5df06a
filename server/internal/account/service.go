// Package account signs users in and manages their sessions and profiles.
package account

import (
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/riverqueue/river"

	"github.com/keyhour/keyhour/server/internal/config"
	"github.com/keyhour/keyhour/server/internal/notification"
	"github.com/keyhour/keyhour/server/internal/store"
)

// Service signs users in and manages their sessions and profiles.
type Service struct {
	Database *store.Database
	Clock    func() time.Time
	Config   config.Config
	Queue    *river.Client[pgx.Tx]
	Email    notification.EmailSender
}

// RegisterWorkers adds the job workers of this package to workers.
func (s *Service) RegisterWorkers(workers *river.Workers) {
	river.AddWorker(workers, river.WorkFunc(s.sendCode))
}
