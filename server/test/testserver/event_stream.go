package testserver

import (
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/require"

	"github.com/keyhour/keyhour/server/internal/event"
)

const markerPrefix = "marker-"

// EventStream is a WebSocket connection to GET /events.
type EventStream struct {
	Socket *websocket.Conn

	server *Server
	userID uuid.UUID
}

// DialEvents connects and sends firstMessage as JSON.
func (s *Server) DialEvents(firstMessage any) EventStream {
	s.t.Helper()
	socket, response, err := websocket.DefaultDialer.DialContext(s.t.Context(), "ws"+strings.TrimPrefix(s.URL, "http")+"/events", nil)
	require.NoError(s.t, err)
	response.Body.Close()
	s.t.Cleanup(func() { socket.Close() })
	require.NoError(s.t, socket.SetReadDeadline(time.Now().Add(waitTimeout)))
	require.NoError(s.t, socket.WriteJSON(firstMessage))
	return EventStream{Socket: socket, server: s}
}

// OpenEventStream connects user to this instance and waits until the stream is ready.
func (s *Server) OpenEventStream(user User) EventStream {
	s.t.Helper()
	return s.DialEvents(JSON{"token": user.Token}).waitUntilReady(user)
}

// OpenOperatorEventStream is OpenEventStream for an operator who acts for agent.
func (s *Server) OpenOperatorEventStream(operator, agent User) EventStream {
	s.t.Helper()
	return s.DialEvents(JSON{"token": operator.Token, "onBehalfOf": agent.ID}).waitUntilReady(operator)
}

func (e EventStream) waitUntilReady(user User) EventStream {
	e.server.t.Helper()
	require.Equal(e.server.t, event.TopicReady, e.readEvent().Topic)
	e.userID = user.ID
	// An event that was committed before the stream opened can reach the hub afterwards.
	e.ReadEvents()
	return e
}

// ReadEvents returns every event committed since the previous call. Events arrive in commit order, so
// it publishes a marker and reads up to it.
func (e EventStream) ReadEvents() []event.Event {
	t := e.server.t
	t.Helper()
	marker := event.NewEnvelope(event.TopicProfile, markerPrefix+uuid.NewString(), e.userID)
	require.NoError(t, event.PublishEvents(t.Context(), e.server.Database.Pool, marker))
	var events []event.Event
	for received := e.readEvent(); received != marker.Event; received = e.readEvent() {
		if !strings.HasPrefix(received.ID, markerPrefix) {
			events = append(events, received)
		}
	}
	return events
}

// ReadCloseCode discards events until the server closes the connection, and returns its code.
func (e EventStream) ReadCloseCode() int {
	e.server.t.Helper()
	var err error
	for err == nil {
		_, _, err = e.Socket.ReadMessage()
	}
	var closeError *websocket.CloseError
	require.ErrorAs(e.server.t, err, &closeError)
	return closeError.Code
}

func (e EventStream) readEvent() event.Event {
	e.server.t.Helper()
	var received event.Event
	require.NoError(e.server.t, e.Socket.ReadJSON(&received))
	return received
}
