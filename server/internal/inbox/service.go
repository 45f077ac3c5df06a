// Package inbox holds an agent's notifications and message threads.
package inbox

import (
	"time"

	"github.com/keyhour/keyhour/server/internal/notification"
	"github.com/keyhour/keyhour/server/internal/showing"
	"github.com/keyhour/keyhour/server/internal/store"
)

// Service holds an agent's notifications and message threads.
type Service struct {
	Database      *store.Database
	Clock         func() time.Time
	Showings      *showing.Service
	Notifications *notification.Service
}
