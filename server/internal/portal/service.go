// Package portal reports listing activity and showings to clients.
package portal

import (
	"time"

	"github.com/keyhour/keyhour/server/internal/store"
)

// Service reports listing activity and showings to clients.
type Service struct {
	Database *store.Database
	Clock    func() time.Time
}
