package tour

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"github.com/keyhour/keyhour/server/internal/apperror"
	"github.com/keyhour/keyhour/server/internal/availability"
	"github.com/keyhour/keyhour/server/internal/identity"
	"github.com/keyhour/keyhour/server/internal/listing"
	"github.com/keyhour/keyhour/server/internal/store"
)

// GetTour returns a tour to its agent. Any other agent gets NotFound.
func (s *Service) GetTour(ctx context.Context, actor identity.Actor, tourID uuid.UUID) (*Tour, error) {
	return s.loadTour(ctx, s.Database.Pool, actor, tourID)
}

func (s *Service) loadTour(ctx context.Context, db store.DBTX, actor identity.Actor, tourID uuid.UUID) (*Tour, error) {
	if err := actor.RequireAgent(); err != nil {
		return nil, err
	}
	row, err := store.New(db).GetTour(ctx, store.GetTourParams{ID: tourID, AgentID: actor.AgentID})
	if store.IsNotFound(err) {
		return nil, apperror.NewNotFound("tour")
	}
	if err != nil {
		return nil, fmt.Errorf("load tour %s: %w", tourID, err)
	}
	tour, err := newTour(row, s.Clock())
	if err != nil {
		return nil, err
	}
	return tour, loadRoutes(ctx, db, []*Tour{tour}, tour.now)
}

// lockTour is loadTour under the locks of the tour, of its listings and of otherMLSNumbers.
func (s *Service) lockTour(ctx context.Context, tx pgx.Tx, actor identity.Actor, tourID uuid.UUID, otherMLSNumbers ...string) (*Tour, error) {
	queries := store.New(tx)
	if err := queries.LockTour(ctx, store.LockTourParams{ID: tourID, AgentID: actor.AgentID}); err != nil {
		return nil, fmt.Errorf("lock tour %s: %w", tourID, err)
	}
	mlsNumbers, err := queries.ListTourMLSNumbers(ctx, store.ListTourMLSNumbersParams{ID: tourID, AgentID: actor.AgentID})
	if err != nil {
		return nil, fmt.Errorf("list listings of tour %s: %w", tourID, err)
	}
	if err := listing.LockListings(ctx, tx, append(mlsNumbers, otherMLSNumbers...)...); err != nil {
		return nil, err
	}
	return s.loadTour(ctx, tx, actor, tourID)
}

// newTour returns a tour without stops.
func newTour(row store.GetTourRow, now time.Time) (*Tour, error) {
	day, err := getLocalDay(row.Tour.DepartureAt, row.Tour.TimeZone)
	if err != nil {
		return nil, fmt.Errorf("tour %s: %w", row.Tour.ID, err)
	}
	return &Tour{Tour: row.Tour, BuyerName: row.BuyerName, day: day, now: now}, nil
}

// loadRoutes completes tours, in a number of queries that does not depend on their count.
func loadRoutes(ctx context.Context, db store.DBTX, tours []*Tour, now time.Time) error {
	if err := loadSavedStops(ctx, db, tours, now); err != nil {
		return err
	}
	var upcomingStops []Stop
	window := availability.Interval{Start: now, End: now}
	for _, tour := range tours {
		if !tour.isPast() {
			upcomingStops = append(upcomingStops, tour.Stops...)
			window = window.ExtendToCover(tour.day)
		}
	}
	schedules, err := loadSchedules(ctx, db, upcomingStops, window, now)
	if err != nil {
		return err
	}
	for _, tour := range tours {
		tour.calculateRoute(schedules)
	}
	return nil
}

func loadSavedStops(ctx context.Context, db store.DBTX, tours []*Tour, now time.Time) error {
	tourIDs := make([]uuid.UUID, len(tours))
	toursByID := make(map[uuid.UUID]*Tour, len(tours))
	for index, tour := range tours {
		tourIDs[index], toursByID[tour.ID] = tour.ID, tour
	}
	rows, err := store.New(db).ListCurrentTourStops(ctx, tourIDs)
	if err != nil {
		return fmt.Errorf("list stops of %d tours: %w", len(tours), err)
	}
	keys := make([]stopKey, len(rows))
	for index, row := range rows {
		keys[index] = stopKey{mlsNumber: row.MLSNumber, showingID: row.ShowingID}
	}
	stops, err := loadStops(ctx, db, keys, now)
	if err != nil {
		return err
	}
	for index, row := range rows {
		toursByID[row.TourID].addStop(stops[index], row)
	}
	return nil
}
