package realtime

import (
	"context"
	"encoding/json"
	"errors"
	"time"

	"github.com/gorilla/websocket"

	"github.com/keyhour/keyhour/server/internal/apperror"
	"github.com/keyhour/keyhour/server/internal/event"
	"github.com/keyhour/keyhour/server/internal/identity"
)

const (
	maxMessageBytes       = 4 << 10
	authenticationTimeout = 10 * time.Second
	writeTimeout          = 5 * time.Second
	// pingInterval is below the 60 s after which common proxies close an idle connection.
	pingInterval = 25 * time.Second
	pongTimeout  = 2*pingInterval + writeTimeout
	// sessionCheckInterval bounds the life of a connection whose session ended without an event.
	sessionCheckInterval = 10 * time.Minute
)

// The reasons for which the server closes a connection. After a code below 4000 a client reconnects.
var (
	closeUnauthenticated = &websocket.CloseError{Code: 4401, Text: "session is invalid"}
	closeForbidden       = &websocket.CloseError{Code: 4403, Text: "onBehalfOf is refused"}
	closeNoCredentials   = &websocket.CloseError{Code: websocket.ClosePolicyViolation, Text: "expected EventCredentials"}
	closeShutdown        = &websocket.CloseError{Code: websocket.CloseGoingAway, Text: "server is shutting down"}
	closeRoleChanged     = &websocket.CloseError{Code: websocket.CloseServiceRestart, Text: "role changed"}
	closeEventsMissed    = &websocket.CloseError{Code: websocket.CloseTryAgainLater, Text: "events were missed"}
	closeUnavailable     = &websocket.CloseError{Code: websocket.CloseTryAgainLater, Text: "events are unavailable"}
)

type credentials struct {
	Token      string `json:"token"`
	OnBehalfOf string `json:"onBehalfOf"`
}

type connection struct {
	hub         *Hub
	socket      *websocket.Conn
	disconnect  context.CancelCauseFunc
	credentials credentials
}

// ServeConnection authenticates socket by its first message and sends it events until either side
// ends the connection. It closes socket.
func (h *Hub) ServeConnection(socket *websocket.Conn) {
	if !h.admitConnection() {
		closeSocket(socket, closeShutdown)
		return
	}
	defer h.connections.Done()
	ctx, disconnect := context.WithCancelCause(h.lifetime)
	defer disconnect(nil)

	served := &connection{hub: h, socket: socket, disconnect: disconnect}
	firstMessage := make(chan []byte, 1)
	go served.readMessages(firstMessage)
	subscriber, err := served.createSubscriber(ctx, firstMessage)
	if err == nil {
		err = served.writeEvents(ctx, subscriber)
		h.removeSubscriber(subscriber)
	}
	closeSocket(socket, err)
}

// readMessages passes on the first message and discards the others. Reading also processes the
// client's pong and close frames.
func (c *connection) readMessages(firstMessage chan<- []byte) {
	defer c.disconnect(closeUnavailable)
	extendDeadline := func(string) error { return c.socket.SetReadDeadline(time.Now().Add(pongTimeout)) }
	c.socket.SetReadLimit(maxMessageBytes)
	c.socket.SetPongHandler(extendDeadline)
	if extendDeadline("") != nil {
		return
	}
	_, message, err := c.socket.ReadMessage()
	if err == nil {
		firstMessage <- message
	}
	for err == nil {
		_, _, err = c.socket.NextReader()
	}
}

func (c *connection) createSubscriber(ctx context.Context, firstMessage <-chan []byte) (*subscriber, error) {
	ctx, cancel := context.WithTimeout(ctx, authenticationTimeout)
	defer cancel()
	select {
	case message := <-firstMessage:
		if json.Unmarshal(message, &c.credentials) != nil {
			return nil, closeNoCredentials
		}
	case <-ctx.Done():
		return nil, closeNoCredentials
	}
	actor, err := c.authenticateCredentials(ctx)
	if err != nil {
		return nil, err
	}
	subscriber := newSubscriber(actor, c.disconnect)
	return subscriber, c.hub.addSubscriber(ctx, subscriber)
}

// writeEvents returns the reason for which the connection ends.
func (c *connection) writeEvents(ctx context.Context, subscriber *subscriber) error {
	// A revocation between authentication and subscription reached no subscriber.
	if err := c.verifySession(ctx, subscriber.actor); err != nil {
		return err
	}
	pings, sessionChecks := time.Tick(pingInterval), time.Tick(sessionCheckInterval)
	err := c.writeEvent(&event.Event{Topic: event.TopicReady})
	for err == nil {
		select {
		case next := <-subscriber.events:
			// A revocation shares the queue, so no later event overtakes it.
			if next.Topic == event.TopicSessionRevoked {
				err = c.verifySession(ctx, subscriber.actor)
			} else {
				err = c.writeEvent(next)
			}
		case <-sessionChecks:
			err = c.verifySession(ctx, subscriber.actor)
		case <-pings:
			err = c.socket.WriteControl(websocket.PingMessage, nil, time.Now().Add(writeTimeout))
		case <-ctx.Done():
			err = context.Cause(ctx)
		}
	}
	return err
}

func (c *connection) writeEvent(next *event.Event) error {
	if err := c.socket.SetWriteDeadline(time.Now().Add(writeTimeout)); err != nil {
		return err
	}
	return c.socket.WriteJSON(next)
}

func (c *connection) verifySession(ctx context.Context, expectedActor identity.Actor) error {
	actor, err := c.authenticateCredentials(ctx)
	if err == nil && actor != expectedActor {
		return closeRoleChanged
	}
	return err
}

// authenticateCredentials keeps a database failure apart from 4401, which signs the user out.
func (c *connection) authenticateCredentials(ctx context.Context) (identity.Actor, error) {
	actor, err := c.hub.authenticate(ctx, c.credentials.Token, c.credentials.OnBehalfOf)
	switch {
	case apperror.HasCode(err, apperror.Unauthenticated):
		return actor, closeUnauthenticated
	case apperror.HasCode(err, apperror.Forbidden), apperror.HasCode(err, apperror.NotFound):
		return actor, closeForbidden
	case err != nil && ctx.Err() == nil:
		c.hub.logger.ErrorContext(ctx, "WebSocket authentication failed", "error", err)
	}
	return actor, err
}

func closeSocket(socket *websocket.Conn, cause error) {
	reason, ok := errors.AsType[*websocket.CloseError](cause)
	if !ok {
		reason = closeUnavailable
	}
	// The client can be gone already.
	_ = socket.WriteControl(websocket.CloseMessage, websocket.FormatCloseMessage(reason.Code, reason.Text), time.Now().Add(writeTimeout))
	_ = socket.Close()
}
