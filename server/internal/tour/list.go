package tour

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"github.com/keyhour/keyhour/server/internal/identity"
	"github.com/keyhour/keyhour/server/internal/pagination"
	"github.com/keyhour/keyhour/server/internal/store"
)

// View selects tours by date. Its values are part of the API.
type View string

const (
	// ViewUpcoming has today's and later tours, soonest first.
	ViewUpcoming View = "upcoming"
	// ViewPast has the other tours, latest first.
	ViewPast View = "past"
)

// ListTours returns a page of an agent's own tours.
func (s *Service) ListTours(ctx context.Context, actor identity.Actor, view View, request pagination.Request) (page pagination.Page[*Tour], err error) {
	if err := actor.RequireAgent(); err != nil {
		return page, err
	}
	now := s.Clock()
	listTours := s.listUpcomingTours
	if view == ViewPast {
		listTours = s.listPastTours
	}
	tours, err := listTours(ctx, actor.AgentID, request, now)
	if err != nil {
		return page, fmt.Errorf("list %s tours of agent %s: %w", view, actor.AgentID, err)
	}
	page, err = pagination.NewPage(request, tours, func(tour *Tour) pagination.TimeKey {
		return pagination.TimeKey{Time: tour.DepartureAt, ID: tour.ID}
	})
	if err != nil {
		return page, err
	}
	return page, loadRoutes(ctx, s.Database.Pool, page.Items, now)
}

func (s *Service) listUpcomingTours(ctx context.Context, agentID uuid.UUID, request pagination.Request, now time.Time) ([]*Tour, error) {
	cursor, err := pagination.DecodeCursor(request, pagination.MinTimeKey)
	if err != nil {
		return nil, err
	}
	rows, err := s.Database.ListUpcomingTours(ctx, store.ListUpcomingToursParams{
		AgentID: agentID, CursorTime: cursor.Time, CursorID: cursor.ID, Now: now, RowLimit: request.RowLimit(),
	})
	if err != nil {
		return nil, err
	}
	return convertTourRows(rows, now)
}

func (s *Service) listPastTours(ctx context.Context, agentID uuid.UUID, request pagination.Request, now time.Time) ([]*Tour, error) {
	cursor, err := pagination.DecodeCursor(request, pagination.MaxTimeKey)
	if err != nil {
		return nil, err
	}
	rows, err := s.Database.ListPastTours(ctx, store.ListPastToursParams{
		AgentID: agentID, CursorTime: cursor.Time, CursorID: cursor.ID, Now: now, RowLimit: request.RowLimit(),
	})
	if err != nil {
		return nil, err
	}
	return convertTourRows(rows, now)
}

func convertTourRows[Row store.ListUpcomingToursRow | store.ListPastToursRow](rows []Row, now time.Time) ([]*Tour, error) {
	tours := make([]*Tour, len(rows))
	for index, row := range rows {
		tour, err := newTour(store.GetTourRow(row), now)
		if err != nil {
			return nil, err
		}
		tours[index] = tour
	}
	return tours, nil
}
