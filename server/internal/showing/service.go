// Package showing books showings and changes their status.
package showing

import (
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/riverqueue/river"

	"github.com/keyhour/keyhour/server/internal/listing"
	"github.com/keyhour/keyhour/server/internal/notification"
	"github.com/keyhour/keyhour/server/internal/store"
)

// Service books showings and changes their status.
type Service struct {
	Database      *store.Database
	Clock         func() time.Time
	Queue         *river.Client[pgx.Tx]
	Listings      *listing.Service
	Notifications *notification.Service
}

// RegisterWorkers adds the job workers of this package to workers.
func (s *Service) RegisterWorkers(workers *river.Workers) {
	river.AddWorker(workers, river.WorkFunc(s.expireRequest))
}
