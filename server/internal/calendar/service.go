// Package calendar publishes an agent's showings as an iCalendar feed.
package calendar

import (
	"time"

	"github.com/keyhour/keyhour/server/internal/config"
	"github.com/keyhour/keyhour/server/internal/store"
)

// Service publishes an agent's showings as an iCalendar feed.
type Service struct {
	Database *store.Database
	Clock    func() time.Time
	Config   config.Config
}
