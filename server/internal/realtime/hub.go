// Package realtime delivers published events to the WebSocket clients of this instance.
package realtime

import (
	"context"
	"encoding/json"
	"fmt"
	"log/slog"
	"slices"
	"sync"

	"github.com/google/uuid"

	"github.com/keyhour/keyhour/server/internal/event"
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

	// lifetime is the parent context of every connection.
	lifetime    context.Context
	endLifetime context.CancelCauseFunc
	connections sync.WaitGroup

	mutex sync.Mutex
	// subscribers is nil while the hub does not receive events from PostgreSQL.
	subscribers map[uuid.UUID][]*subscriber
	// listening is closed when subscribers stops being nil.
	listening chan struct{}
}

// NewHub returns a hub without connections.
func NewHub(database *store.Database, logger *slog.Logger, authenticate AuthenticateFunc) *Hub {
	hub := &Hub{database: database, logger: logger, authenticate: authenticate, listening: make(chan struct{})}
	hub.lifetime, hub.endLifetime = context.WithCancelCause(context.Background())
	return hub
}

// Run delivers events until ctx ends, and then closes every connection.
func (h *Hub) Run(ctx context.Context) {
	h.runListener(ctx)
	h.closeConnections()
}

func (h *Hub) closeConnections() {
	h.mutex.Lock()
	h.endLifetime(closeShutdown)
	h.mutex.Unlock()
	h.connections.Wait()
}

// admitConnection counts a connection for Run to wait on, unless the hub has stopped.
func (h *Hub) admitConnection() bool {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	if h.lifetime.Err() != nil {
		return false
	}
	h.connections.Add(1)
	return true
}

// addSubscriber waits until the hub receives events, so that the subscriber misses none afterwards.
func (h *Hub) addSubscriber(ctx context.Context, added *subscriber) error {
	for {
		h.mutex.Lock()
		if h.subscribers != nil {
			for _, userID := range added.listUserIDs() {
				h.subscribers[userID] = append(h.subscribers[userID], added)
			}
			h.mutex.Unlock()
			return nil
		}
		listening := h.listening
		h.mutex.Unlock()

		select {
		case <-listening:
		case <-ctx.Done():
			return context.Cause(ctx)
		}
	}
}

func (h *Hub) removeSubscriber(removed *subscriber) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	for _, userID := range removed.listUserIDs() {
		remaining := slices.DeleteFunc(h.subscribers[userID], func(other *subscriber) bool { return other == removed })
		if len(remaining) == 0 {
			delete(h.subscribers, userID)
		} else {
			h.subscribers[userID] = remaining
		}
	}
}

func (h *Hub) startAccepting() {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	h.subscribers = map[uuid.UUID][]*subscriber{}
	close(h.listening)
}

// disconnectSubscribers reports a gap: events are not replayed, and a client refetches when it reconnects.
func (h *Hub) disconnectSubscribers() {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	if h.subscribers == nil {
		return
	}
	for _, subscribers := range h.subscribers {
		for _, subscriber := range subscribers {
			subscriber.disconnect(closeEventsMissed)
		}
	}
	h.subscribers, h.listening = nil, make(chan struct{})
}

func (h *Hub) dispatchPayload(payload string) error {
	var envelope event.Envelope
	if err := json.Unmarshal([]byte(payload), &envelope); err != nil {
		return fmt.Errorf("decode payload on %s: %w", event.Channel, err)
	}
	h.mutex.Lock()
	defer h.mutex.Unlock()
	for _, userID := range envelope.UserIDs {
		for _, subscriber := range h.subscribers[userID] {
			subscriber.offerEvent(userID, &envelope.Event)
		}
	}
	return nil
}
