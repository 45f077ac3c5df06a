// Package realtime delivers published events to the WebSocket clients of this instance.
package realtime

import (
	"context"
	"log/slog"

	"github.com/keyhour/keyhour/server/internal/identity"
	"github.com/keyhour/keyhour/server/internal/store"
)

// AuthenticateFunc returns the actor of a session token.
type AuthenticateFunc func(ctx context.Context, token, onBehalfOf string) (identity.Actor, error)

// Hub holds the connections of this instance.
type Hub struct {
	database     *store.Database
	logger       *slog.Logger
	authenticate AuthenticateFunc
}

// NewHub returns a hub without connections.
func NewHub(database *store.Database, logger *slog.Logger, authenticate AuthenticateFunc) *Hub {
	return &Hub{database: database, logger: logger, authenticate: authenticate}
}

// Run delivers events until ctx ends.
func (h *Hub) Run(ctx context.Context) {
	<-ctx.Done()
}
