// Package listing searches listings and manages their showing rules and slots.
package listing

import (
	"time"

	"github.com/keyhour/keyhour/server/internal/notification"
	"github.com/keyhour/keyhour/server/internal/store"
)

// Service searches listings and manages their showing rules and slots.
type Service struct {
	Database      *store.Database
	Clock         func() time.Time
	Notifications *notification.Service
}
