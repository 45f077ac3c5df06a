package httpapi

import (
	"github.com/keyhour/keyhour/server/internal/account"
	"github.com/keyhour/keyhour/server/internal/calendar"
	"github.com/keyhour/keyhour/server/internal/client"
	"github.com/keyhour/keyhour/server/internal/feedback"
	"github.com/keyhour/keyhour/server/internal/geocode"
	"github.com/keyhour/keyhour/server/internal/inbox"
	"github.com/keyhour/keyhour/server/internal/listing"
	"github.com/keyhour/keyhour/server/internal/mls"
	"github.com/keyhour/keyhour/server/internal/notification"
	"github.com/keyhour/keyhour/server/internal/operator"
	"github.com/keyhour/keyhour/server/internal/portal"
	"github.com/keyhour/keyhour/server/internal/showing"
	"github.com/keyhour/keyhour/server/internal/tour"
)

// Services are the services of one instance. Handlers, commands and the sync schedule call them.
type Services struct {
	Accounts      *account.Service
	Calendar      *calendar.Service
	Clients       *client.Service
	Feedback      *feedback.Service
	Geocoder      *geocode.Service
	Inbox         *inbox.Service
	Listings      *listing.Service
	MLS           *mls.Service
	Notifications *notification.Service
	Operators     *operator.Service
	Portal        *portal.Service
	Showings      *showing.Service
	Tours         *tour.Service
}
