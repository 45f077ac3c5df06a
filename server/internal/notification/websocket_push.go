package notification

import (
	"context"

	"github.com/google/uuid"

	"github.com/keyhour/keyhour/server/internal/event"
	"github.com/keyhour/keyhour/server/internal/store"
)

// WebSocketPush is the production PushGateway. It reaches a running app through its WebSocket
// connection to any instance, and the app shows a local notification.
type WebSocketPush struct {
	Database *store.Database
}

// Register implements PushGateway. A connection is addressed by its session, so no token is needed.
func (WebSocketPush) Register(context.Context, uuid.UUID, string) error {
	return nil
}

// Send implements PushGateway.
func (w WebSocketPush) Send(ctx context.Context, push Push) error {
	pushEvent := event.Event{Topic: event.TopicPush, Kind: string(push.Kind), Title: push.Title, Body: push.Body}
	if push.ShowingID != nil {
		pushEvent.ID = push.ShowingID.String()
	}
	return event.PublishEvents(ctx, w.Database.Pool, event.Envelope{Event: pushEvent, UserIDs: []uuid.UUID{push.UserID}})
}
