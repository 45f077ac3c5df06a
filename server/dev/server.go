package main

import (
	"context"
	"fmt"
	"log/slog"
	"net/http/httptest"
	"os"
	"slices"
	"sync"
	"time"

	"github.com/riverqueue/river"

	"github.com/keyhour/keyhour/server/dev/outbox"
	"github.com/keyhour/keyhour/server/dev/photos"
	"github.com/keyhour/keyhour/server/dev/seed"
	"github.com/keyhour/keyhour/server/internal/app"
	"github.com/keyhour/keyhour/server/internal/config"
	"github.com/keyhour/keyhour/server/internal/mls"
	"github.com/keyhour/keyhour/server/internal/notification"
	"github.com/keyhour/keyhour/server/internal/store"
	"github.com/keyhour/keyhour/server/test/fakemls"
)

const photoPath = "/dev/photos/"

// devServer is the production assembly with fakes in place of the external systems.
type devServer struct {
	settings   config.Config
	database   *store.Database
	clock      offsetClock
	source     seed.Source
	feedServer *httptest.Server
	outbox     outbox.Outbox
	instance   *app.App
	// succeededJobIDs is ahead of river_job, which River updates only four times a second.
	succeededJobIDs sync.Map
}

// openServer returns a server on a seeded database, ready to serve.
func openServer(ctx context.Context, settings config.Config, options options) (*devServer, error) {
	library, err := openPhotoLibrary(options.photoDirectory)
	if err != nil {
		return nil, err
	}
	seededAt, err := prepareDatabase(ctx, settings.DatabaseURL, options.shouldReset)
	if err != nil {
		return nil, err
	}
	database, err := store.OpenDatabase(ctx, settings.DatabaseURL)
	if err != nil {
		return nil, err
	}

	server := &devServer{settings: settings, database: database}
	server.outbox.Clock = server.clock.Now
	server.source = seed.Source{Feed: fakemls.NewServer("standard"), Photos: library, PhotoURL: settings.PublicURL + photoPath}
	// The feed has a port of its own, because seeding reads it before the API listens.
	server.feedServer = httptest.NewServer(server.source.Feed)
	server.source.Feed.Configure(&server.settings, server.feedServer.URL)
	loadData := server.loadSampleData
	if options.shouldSkipSeed {
		loadData = server.loadStoredData
	}
	if err := loadData(ctx, seededAt, options.startTime); err != nil {
		server.Close()
		return nil, err
	}
	server.instance.Handler = server.newRouter(server.instance.Handler)
	return server, nil
}

// Close releases the feed's port and the database connections.
func (s *devServer) Close() {
	s.feedServer.Close()
	s.database.Pool.Close()
}

func openPhotoLibrary(directory string) (photos.Library, error) {
	if directory == "" {
		return photos.NewIllustrationLibrary(), nil
	}
	return photos.NewDirectoryLibrary(directory)
}

// loadStoredData marks the database as seeded, so that a second server on it does not empty it.
func (s *devServer) loadStoredData(ctx context.Context, seededAt *time.Time, startTime time.Time) (err error) {
	s.resetClock(startTime)
	s.source.SeededAt = s.clock.Now()
	if seededAt != nil {
		s.source.SeededAt = *seededAt
	} else if err := recordSeedTime(ctx, s.database, s.source.SeededAt); err != nil {
		return err
	}
	s.instance, err = s.assembleInstance(slog.LevelWarn, slog.Default())
	return err
}

func (s *devServer) loadSampleData(ctx context.Context, seededAt *time.Time, startTime time.Time) (err error) {
	s.resetClock(startTime)
	if seededAt != nil {
		s.source.SeededAt = *seededAt
	} else if err := s.seedDatabase(ctx); err != nil {
		return fmt.Errorf("seed the database: %w", err)
	}
	s.resetClock(startTime)

	if s.instance, err = s.assembleInstance(slog.LevelWarn, slog.Default()); err != nil {
		return err
	}
	if err := s.source.FillFeed(); err != nil {
		return err
	}
	// Stored photo URLs depend on PUBLIC_URL and the photo directory, and both can have changed.
	_, err = s.instance.MLS.SyncFeed(ctx, mls.SyncOptions{IsFull: true})
	return err
}

// resetClock sets the clock to startTime, or to the system's time if that is zero.
func (s *devServer) resetClock(startTime time.Time) {
	if startTime.IsZero() {
		startTime = time.Now()
	}
	s.clock.setTime(startTime)
}

func (s *devServer) assembleInstance(logLevel slog.Level, pushLogger *slog.Logger, queueOptions ...func(*river.Config)) (*app.App, error) {
	dependencies := app.Dependencies{
		Database: s.database,
		Clock:    s.clock.Now,
		Logger:   slog.New(slog.NewTextHandler(os.Stderr, &slog.HandlerOptions{Level: logLevel})),
		Email:    outbox.EmailSender{Outbox: &s.outbox},
		SMS:      outbox.SMSSender{Outbox: &s.outbox, RejectedPhone: seed.UnreachablePhone},
		Push: outbox.PushGateway{
			PushGateway: notification.WebSocketPush{Database: s.database}, Outbox: &s.outbox, Database: s.database, Logger: pushLogger,
		},
	}
	if err := dependencies.ConnectFeed(s.settings); err != nil {
		return nil, err
	}
	return app.New(s.settings, dependencies, slices.Insert(queueOptions, 0, s.configureQueue)...)
}
