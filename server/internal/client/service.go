// Package client manages an agent's buyers and sellers and their invites.
package client

import (
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/riverqueue/river"

	"github.com/keyhour/keyhour/server/internal/account"
	"github.com/keyhour/keyhour/server/internal/config"
	"github.com/keyhour/keyhour/server/internal/notification"
	"github.com/keyhour/keyhour/server/internal/store"
)

// Service manages an agent's buyers and sellers and their invites.
type Service struct {
	Database      *store.Database
	Clock         func() time.Time
	Config        config.Config
	Queue         *river.Client[pgx.Tx]
	Email         notification.EmailSender
	Accounts      *account.Service
	Notifications *notification.Service
}

// RegisterWorkers adds the job workers of this package to workers.
func (s *Service) RegisterWorkers(workers *river.Workers) {
	river.AddWorker(workers, river.WorkFunc(s.sendInvite))
}
