package app

import (
	"github.com/jackc/pgx/v5"
	"github.com/riverqueue/river"

	"github.com/keyhour/keyhour/server/internal/account"
	"github.com/keyhour/keyhour/server/internal/calendar"
	"github.com/keyhour/keyhour/server/internal/client"
	"github.com/keyhour/keyhour/server/internal/config"
	"github.com/keyhour/keyhour/server/internal/feedback"
	"github.com/keyhour/keyhour/server/internal/geocode"
	"github.com/keyhour/keyhour/server/internal/httpapi"
	"github.com/keyhour/keyhour/server/internal/inbox"
	"github.com/keyhour/keyhour/server/internal/listing"
	"github.com/keyhour/keyhour/server/internal/mls"
	"github.com/keyhour/keyhour/server/internal/notification"
	"github.com/keyhour/keyhour/server/internal/operator"
	"github.com/keyhour/keyhour/server/internal/portal"
	"github.com/keyhour/keyhour/server/internal/showing"
	"github.com/keyhour/keyhour/server/internal/tour"
)

func buildServices(settings config.Config, dependencies Dependencies, queue *river.Client[pgx.Tx]) httpapi.Services {
	database, clock := dependencies.Database, dependencies.Clock
	var services httpapi.Services
	services.Notifications = &notification.Service{
		Database: database, Clock: clock, Config: settings, Queue: queue,
		Logger: dependencies.Logger, Email: dependencies.Email, SMS: dependencies.SMS, Push: dependencies.Push,
	}
	services.Geocoder = &geocode.Service{Database: database}
	services.Accounts = &account.Service{
		Database: database, Clock: clock, Config: settings, Queue: queue,
		Email: dependencies.Email,
	}
	services.Listings = &listing.Service{Database: database, Clock: clock, Notifications: services.Notifications}
	services.Showings = &showing.Service{
		Database: database, Clock: clock, Queue: queue,
		Listings: services.Listings, Notifications: services.Notifications,
	}
	services.Tours = &tour.Service{
		Database: database, Clock: clock,
		Showings: services.Showings, Notifications: services.Notifications,
	}
	services.MLS = &mls.Service{
		Database: database, Clock: clock, Config: settings,
		Feed: dependencies.Feed, Accounts: services.Accounts, Showings: services.Showings,
	}
	services.Clients = &client.Service{
		Database: database, Clock: clock, Config: settings, Queue: queue,
		Email:    dependencies.Email,
		Accounts: services.Accounts, Notifications: services.Notifications,
	}
	services.Feedback = &feedback.Service{
		Database: database, Clock: clock,
		Showings: services.Showings, Notifications: services.Notifications,
	}
	services.Portal = &portal.Service{Database: database, Clock: clock}
	services.Inbox = &inbox.Service{
		Database: database, Clock: clock,
		Showings: services.Showings, Notifications: services.Notifications,
	}
	services.Calendar = &calendar.Service{Database: database, Clock: clock, Config: settings}
	services.Operators = &operator.Service{Database: database, Clock: clock, Notifications: services.Notifications}
	return services
}
