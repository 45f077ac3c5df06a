package realtime

import (
	"bufio"
	"context"
	"log/slog"
	"net"
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"
	"testing/synctest"
	"time"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"github.com/keyhour/keyhour/server/internal/apperror"
	"github.com/keyhour/keyhour/server/internal/event"
	"github.com/keyhour/keyhour/server/internal/identity"
)

var agent = identity.Actor{UserID: uuid.New(), Role: identity.RoleAgent}

func acceptAgent(context.Context, string, string) (identity.Actor, error) { return agent, nil }

type pipeResponse struct {
	http.ResponseWriter
	pipe net.Conn
}

func (r pipeResponse) Hijack() (net.Conn, *bufio.ReadWriter, error) {
	return r.pipe, bufio.NewReadWriter(bufio.NewReader(r.pipe), bufio.NewWriter(r.pipe)), nil
}

// connectToHub uses an in-memory pipe, on which synctest's clock drives every timeout.
func connectToHub(t *testing.T, authenticate AuthenticateFunc) (*Hub, *websocket.Conn) {
	hub := NewHub(nil, slog.New(slog.DiscardHandler), authenticate)
	hub.startAccepting()
	serverPipe, clientPipe := net.Pipe()
	go func() {
		request, _ := http.ReadRequest(bufio.NewReader(serverPipe))
		socket, err := new(websocket.Upgrader).Upgrade(pipeResponse{httptest.NewRecorder(), serverPipe}, request, nil)
		if assert.NoError(t, err) {
			hub.ServeConnection(socket)
		}
	}()
	dialer := websocket.Dialer{NetDial: func(string, string) (net.Conn, error) { return clientPipe, nil }}
	socket, response, err := dialer.Dial("ws://pipe/events", nil)
	require.NoError(t, err)
	response.Body.Close()
	t.Cleanup(func() { socket.Close() })
	return hub, socket
}

func subscribeToHub(t *testing.T, authenticate AuthenticateFunc) (*Hub, *websocket.Conn) {
	hub, socket := connectToHub(t, authenticate)
	require.NoError(t, socket.WriteJSON(credentials{Token: "token"}))
	require.NoError(t, socket.ReadJSON(new(event.Event)))
	return hub, socket
}

func assertCloseCode(t *testing.T, expectedCode int, socket *websocket.Conn) {
	t.Helper()
	var err error
	for err == nil {
		_, _, err = socket.NextReader()
	}
	assert.True(t, websocket.IsCloseError(err, expectedCode), err)
}

func TestConnectionWithoutCredentialsTimesOut(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		_, socket := connectToHub(t, acceptAgent)

		assertCloseCode(t, websocket.ClosePolicyViolation, socket)
	})
}

func TestOversizedFirstMessageIsRefused(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		_, socket := connectToHub(t, acceptAgent)
		socket.SetCloseHandler(func(int, string) error { return nil })

		go func() { _ = socket.WriteJSON(credentials{Token: strings.Repeat("a", maxMessageBytes)}) }()

		assertCloseCode(t, websocket.CloseMessageTooBig, socket)
	})
}

func TestDatabaseFailureDoesNotReportAnInvalidSession(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		_, socket := connectToHub(t, func(context.Context, string, string) (identity.Actor, error) { return agent, net.ErrClosed })

		require.NoError(t, socket.WriteJSON(credentials{Token: "token"}))

		assertCloseCode(t, websocket.CloseTryAgainLater, socket)
	})
}

func TestSlowReaderIsDropped(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		hub, socket := subscribeToHub(t, acceptAgent)

		for range maxPendingEvents + 2 {
			require.NoError(t, hub.dispatchPayload(`{"event": {"topic": "inbox"}, "userIds": ["`+agent.UserID.String()+`"]}`))
		}

		assertCloseCode(t, websocket.CloseTryAgainLater, socket)
	})
}

func TestClientThatAnswersNoPingIsRemoved(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		hub, socket := subscribeToHub(t, acceptAgent)

		socket.SetPingHandler(func(string) error { return nil })

		assertCloseCode(t, websocket.CloseTryAgainLater, socket)
		assert.Empty(t, hub.subscribers)
	})
}

func TestIdleConnectionLastsUntilItsSessionExpires(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		expiresAt := time.Now().Add(time.Hour)
		_, socket := subscribeToHub(t, func(context.Context, string, string) (identity.Actor, error) {
			if time.Now().After(expiresAt) {
				return identity.Actor{}, apperror.New(apperror.Unauthenticated, "expired")
			}
			return agent, nil
		})

		assertCloseCode(t, 4401, socket)
	})
}

func TestShutdownClosesConnections(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		hub, socket := subscribeToHub(t, acceptAgent)

		go hub.closeConnections()

		assertCloseCode(t, websocket.CloseGoingAway, socket)
	})
}
