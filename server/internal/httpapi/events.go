package httpapi

import (
	"net/http"
	"sync"

	"github.com/gin-gonic/gin"
	"github.com/gorilla/websocket"

	"github.com/keyhour/keyhour/server/internal/apperror"
)

const socketBufferBytes = 1024

// socketWriteBuffers lets an idle connection hold no write buffer.
var socketWriteBuffers sync.Pool

func (h *Handlers) registerEventRoutes(router gin.IRoutes) {
	router.GET("/events", h.streamEvents)
}

func (h *Handlers) streamEvents(c *gin.Context) {
	upgrader := websocket.Upgrader{
		ReadBufferSize:  socketBufferBytes,
		WriteBufferSize: socketBufferBytes,
		WriteBufferPool: &socketWriteBuffers,
		// The session token is in the first message and not in a cookie, so no other origin can use it.
		CheckOrigin: func(*http.Request) bool { return true },
		Error: func(http.ResponseWriter, *http.Request, int, error) {
			writeError(c, apperror.New(apperror.InvalidInput, "This address needs a WebSocket connection."))
		},
	}
	if socket, err := upgrader.Upgrade(c.Writer, c.Request, nil); err == nil {
		h.Hub.ServeConnection(socket)
	}
}
