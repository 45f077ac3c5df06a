// Package geocode finds coordinates and time zones in the bundled and imported address index.
package geocode

import (
	"github.com/keyhour/keyhour/server/internal/store"
)

// Service finds coordinates and time zones in the bundled and imported address index.
type Service struct {
	Database *store.Database
}
