package realtime

import (
	"context"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"

	"github.com/keyhour/keyhour/server/internal/event"
)

const (
	reconnectDelay = time.Second
	// listenerIdleTimeout is the silence after which a ping checks that the connection is still open.
	listenerIdleTimeout = 15 * time.Second
	listenerPingTimeout = 5 * time.Second
)

// runListener receives events from PostgreSQL until ctx ends, and reconnects after any failure.
func (h *Hub) runListener(ctx context.Context) {
	for {
		err := h.listenForEvents(ctx)
		if ctx.Err() != nil {
			return
		}
		h.logger.ErrorContext(ctx, "event listener failed", "error", err)
		h.disconnectSubscribers()
		select {
		case <-time.After(reconnectDelay):
		case <-ctx.Done():
			return
		}
	}
}

// listenForEvents uses a connection outside the pool, because it never releases it.
func (h *Hub) listenForEvents(ctx context.Context) error {
	connection, err := pgx.ConnectConfig(ctx, h.database.Pool.Config().ConnConfig)
	if err != nil {
		return fmt.Errorf("connect to PostgreSQL: %w", err)
	}
	defer connection.Close(ctx)
	if _, err := connection.Exec(ctx, "LISTEN "+event.Channel); err != nil {
		return fmt.Errorf("listen on %s: %w", event.Channel, err)
	}
	h.startAccepting()
	for {
		if err := h.receiveEvent(ctx, connection); err != nil {
			return err
		}
	}
}

func (h *Hub) receiveEvent(ctx context.Context, connection *pgx.Conn) error {
	waitContext, cancelWait := context.WithTimeout(ctx, listenerIdleTimeout)
	defer cancelWait()
	notification, err := connection.WaitForNotification(waitContext)
	if err == nil {
		return h.dispatchPayload(notification.Payload)
	}
	if !pgconn.Timeout(err) {
		return fmt.Errorf("wait for notification: %w", err)
	}
	pingContext, cancelPing := context.WithTimeout(ctx, listenerPingTimeout)
	defer cancelPing()
	return connection.Ping(pingContext)
}
