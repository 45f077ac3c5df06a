// Package operator serves the call center.
package operator

import (
	"time"

	"github.com/keyhour/keyhour/server/internal/notification"
	"github.com/keyhour/keyhour/server/internal/store"
)

// Service serves the call center.
type Service struct {
	Database      *store.Database
	Clock         func() time.Time
	Notifications *notification.Service
}
