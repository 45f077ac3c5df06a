// Package mls replicates listings and the agent roster from the MLS feed.
package mls

import (
	"time"

	"github.com/keyhour/keyhour/server/internal/account"
	"github.com/keyhour/keyhour/server/internal/config"
	"github.com/keyhour/keyhour/server/internal/showing"
	"github.com/keyhour/keyhour/server/internal/store"
)

// Service replicates listings and the agent roster from the MLS feed.
type Service struct {
	Database *store.Database
	Clock    func() time.Time
	Config   config.Config
	Feed     Feed
	Accounts *account.Service
	Showings *showing.Service
}
