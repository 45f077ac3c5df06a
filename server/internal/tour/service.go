// Package tour plans and books the tours of buyers.
package tour

import (
	"time"

	"github.com/keyhour/keyhour/server/internal/notification"
	"github.com/keyhour/keyhour/server/internal/showing"
	"github.com/keyhour/keyhour/server/internal/store"
)

// Service plans and books the tours of buyers.
type Service struct {
	Database      *store.Database
	Clock         func() time.Time
	Showings      *showing.Service
	Notifications *notification.Service
}
