// Package testserver runs the assembled server over HTTP on its own database, with a fake clock and
// recording gateways.
package testserver

import (
	"context"
	"log/slog"
	"net/http/httptest"
	"testing"
	"time"

	"github.com/riverqueue/river"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"github.com/keyhour/keyhour/server/internal/app"
	"github.com/keyhour/keyhour/server/internal/config"
	"github.com/keyhour/keyhour/server/internal/notification"
	"github.com/keyhour/keyhour/server/internal/store"
	"github.com/keyhour/keyhour/server/test/testdb"
)

// PublicURL is the prefix of the links in messages.
const PublicURL = "https://keyhour.example"

// Server is one running instance.
type Server struct {
	App         *app.App
	URL         string
	Database    *store.Database
	DatabaseURL string
	Clock       *Clock
	Emails      *Recorder[notification.Email]
	SMS         *Recorder[notification.SMS]
	Pushes      *PushRecorder

	t *testing.T
}

// Option changes the settings or dependencies of an instance before it starts.
type Option func(*config.Config, *app.Dependencies)

// StartServer marks the test as parallel and starts an instance on a new database. The clock reads
// 08:00 on 2027-06-14 in America/Chicago.
func StartServer(t *testing.T, options ...Option) *Server {
	t.Helper()
	t.Parallel()
	shared := &Server{
		DatabaseURL: testdb.CreateDatabase(t),
		Clock:       &Clock{now: Today(8, 0)},
		Emails:      &Recorder[notification.Email]{},
		SMS:         &Recorder[notification.SMS]{},
		Pushes:      &PushRecorder{},
		t:           t,
	}
	return shared.StartInstance(options...)
}

// StartInstance starts another instance with the database, clock and gateways of s.
func (s *Server) StartInstance(options ...Option) *Server {
	s.t.Helper()
	database, err := store.OpenDatabase(s.t.Context(), s.DatabaseURL+"&pool_max_conns=6")
	require.NoError(s.t, err)
	s.t.Cleanup(database.Pool.Close)

	settings := config.Config{
		PublicURL:       PublicURL,
		JWTSecret:       "a test secret of at least 32 bytes",
		DefaultTimeZone: TimeZone,
		SupportPhone:    "+18005550100",
		MLSVendor:       "standard",
	}
	dependencies := app.Dependencies{
		Database: database,
		Clock:    s.Clock.Now,
		Logger:   slog.New(slog.NewTextHandler(s.t.Output(), &slog.HandlerOptions{Level: slog.LevelWarn})),
		Email:    s.Emails,
		SMS:      s.SMS,
		Push:     s.Pushes,
	}
	for _, applyOption := range options {
		applyOption(&settings, &dependencies)
	}

	instance := *s
	instance.Database = database
	instance.App, err = app.New(settings, dependencies, s.configureQueue)
	require.NoError(s.t, err)
	instance.startWorkers()
	httpServer := httptest.NewServer(instance.App.Handler)
	s.t.Cleanup(httpServer.Close)
	instance.URL = httpServer.URL
	return &instance
}

// configureQueue disables the leader's maintenance, because WaitForJobs releases due jobs itself.
func (s *Server) configureQueue(queueConfig *river.Config) {
	queueConfig.TestOnly = true
	queueConfig.Test.Time = s.Clock
	queueConfig.LeaderElectionDisabled = true
	queueConfig.PeriodicJobs = nil
	queueConfig.FetchCooldown = 5 * time.Millisecond
	queueConfig.FetchPollInterval = 25 * time.Millisecond
}

func (s *Server) startWorkers() {
	ctx, cancel := context.WithCancel(context.Background())
	workerError := make(chan error)
	go func() { workerError <- s.App.RunWorkers(ctx) }()
	s.t.Cleanup(func() {
		cancel()
		assert.NoError(s.t, <-workerError)
	})
}

// ExecuteSQL runs a statement on the test's database.
func (s *Server) ExecuteSQL(statement string, arguments ...any) {
	s.t.Helper()
	_, err := s.Database.Pool.Exec(s.t.Context(), statement, arguments...)
	require.NoError(s.t, err)
}

// CountRows returns the row count of source, which is a table name and an optional WHERE clause.
func (s *Server) CountRows(source string, arguments ...any) int {
	s.t.Helper()
	var rowCount int
	require.NoError(s.t, s.Database.Pool.QueryRow(s.t.Context(), "SELECT count(*) FROM "+source, arguments...).Scan(&rowCount))
	return rowCount
}
