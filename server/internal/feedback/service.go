// Package feedback collects feedback on completed showings.
package feedback

import (
	"time"

	"github.com/keyhour/keyhour/server/internal/notification"
	"github.com/keyhour/keyhour/server/internal/showing"
	"github.com/keyhour/keyhour/server/internal/store"
)

// Service collects feedback on completed showings.
type Service struct {
	Database      *store.Database
	Clock         func() time.Time
	Showings      *showing.Service
	Notifications *notification.Service
}
