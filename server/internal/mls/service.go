// Package mls replicates listings and the agent roster from the MLS feed.
package mls

import (
	"log/slog"
	"time"

	"github.com/keyhour/keyhour/server/internal/account"
	"github.com/keyhour/keyhour/server/internal/config"
	"github.com/keyhour/keyhour/server/internal/geocode"
	"github.com/keyhour/keyhour/server/internal/listing"
	"github.com/keyhour/keyhour/server/internal/showing"
	"github.com/keyhour/keyhour/server/internal/store"
)

// Service replicates listings and the agent roster from the MLS feed.
type Service struct {
	Database *store.Database
	Clock    func() time.Time
	Config   config.Config
	Logger   *slog.Logger
	Feed     Feed
	Accounts *account.Service
	Listings *listing.Service
	Showings *showing.Service
	Geocoder *geocode.Service
}
