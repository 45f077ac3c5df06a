// Package seed fills an empty database with a working week around Boston. It replays that week
// through the MLS sync and the HTTP API, so every row is one that the server itself wrote.
package seed

import (
	"context"
	"slices"
	"time"

	"github.com/google/uuid"

	"github.com/keyhour/keyhour/server/dev/outbox"
	"github.com/keyhour/keyhour/server/internal/app"
	"github.com/keyhour/keyhour/server/internal/mls"
	"github.com/keyhour/keyhour/server/internal/store"
	"github.com/keyhour/keyhour/server/internal/timezone"
	"github.com/keyhour/keyhour/server/test/fakemls"
)

// Target is an instance whose workers are running.
type Target struct {
	App      *app.App
	Database *store.Database
	Outbox   *outbox.Outbox
	// RunJobsUntil moves the clock of App from Source.GetHistoryStart towards instant, and runs each
	// job at its time.
	RunJobsUntil func(ctx context.Context, instant time.Time) error
}

type step struct {
	at  time.Time
	run func()
}

type seeder struct {
	Source
	Target
	calendar
	ctx      context.Context
	listings map[string]listing
	steps    []step
	tokens   map[string]string
	buyerIDs map[person]*uuid.UUID
	// err is the first failure. No request is sent after it.
	err error
}

// SeedDatabase replays the days before source.SeededAt on target, and leaves its clock at that instant.
func SeedDatabase(ctx context.Context, source Source, target Target) error {
	location, err := timezone.LoadLocation(TimeZone)
	if err != nil {
		return err
	}
	listings, err := source.loadListings()
	if err != nil {
		return err
	}
	s := &seeder{
		Source: source, Target: target, calendar: calendar{now: source.SeededAt.In(location)},
		ctx: ctx, listings: listings, tokens: map[string]string{}, buyerIDs: map[person]*uuid.UUID{},
	}
	s.addStep(s.GetHistoryStart(), s.syncInitialFeed)
	s.addStep(s.GetHistoryStart(), s.configureListings)
	s.planClients()
	s.planShowings()
	s.planTours()
	s.addStep(s.now.Add(-22*time.Hour), s.syncFinalFeed)
	s.addStep(s.now.Add(-90*time.Minute), s.markInboxesRead)
	s.addStep(s.now, s.createLogins)
	return s.runSteps()
}

func (s *seeder) addStep(at time.Time, run func()) {
	s.steps = append(s.steps, step{at: at, run: run})
}

func (s *seeder) runSteps() error {
	slices.SortStableFunc(s.steps, func(a, b step) int { return a.at.Compare(b.at) })
	for _, step := range s.steps {
		s.recordError(s.RunJobsUntil(s.ctx, step.at))
		if s.err != nil {
			break
		}
		step.run()
	}
	return s.err
}

func (s *seeder) recordError(err error) {
	if s.err == nil {
		s.err = err
	}
}

// syncInitialFeed starts every listing as active, so that one can have showings before it is sold.
func (s *seeder) syncInitialFeed() {
	s.putMembers()
	for _, listing := range s.listings {
		s.Feed.PutProperties(listing.record.With(fakemls.Record{"StandardStatus": "Active"}).WithTimestamp(s.GetHistoryStart()))
	}
	s.syncFeed()
}

func (s *seeder) syncFinalFeed() {
	s.recordError(s.FillFeed())
	s.syncFeed()
}

func (s *seeder) syncFeed() {
	_, err := s.App.MLS.SyncFeed(s.ctx, mls.SyncOptions{})
	s.recordError(err)
}

func (s *seeder) createLogins() {
	s.recordError(s.App.Accounts.CreateOperator(s.ctx, operator.name, operator.getEmail()))
	for _, login := range Logins {
		s.sendRequest(login.Email, "PUT /me/password", object{"password": Password}, nil)
	}
}

func (s *seeder) markInboxesRead() {
	for _, agent := range agents {
		s.sendRequest(agent.getEmail(), "POST /inbox/read", object{}, nil)
	}
}
