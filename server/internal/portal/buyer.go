package portal

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"github.com/keyhour/keyhour/server/internal/availability"
	"github.com/keyhour/keyhour/server/internal/store"
	"github.com/keyhour/keyhour/server/internal/timezone"
)

const buyerHistoryDuration = 30 * day

// BuyerView is what a buyer sees of their search with one agent, from 30 days ago onward.
type BuyerView struct {
	LinkID   uuid.UUID
	Agent    store.Agent
	Showings []store.ListBuyerShowingsRow
	Tours    []BuyerTour
}

// BuyerTour omits the start point, which can be the agent's home.
type BuyerTour struct {
	ID       uuid.UUID
	Date     time.Time
	TimeZone string
	Stops    []store.ListBuyerTourStopsRow
}

func (s *Service) loadBuyerViews(ctx context.Context, links []store.ListPortalLinksRow) ([]BuyerView, error) {
	if len(links) == 0 {
		return nil, nil
	}
	clientIDs := make([]uuid.UUID, len(links))
	for index, link := range links {
		clientIDs[index] = link.ClientID
	}
	now := s.Clock()
	showings, err := s.Database.ListBuyerShowings(ctx, store.ListBuyerShowingsParams{
		ClientIds: clientIDs, MinStartAt: now.Add(-buyerHistoryDuration), Now: now,
	})
	if err != nil {
		return nil, fmt.Errorf("list showings of clients %v: %w", clientIDs, err)
	}
	toursByClient, err := s.loadBuyerTours(ctx, clientIDs, now)
	if err != nil {
		return nil, err
	}

	showingsByClient := groupRows(showings, func(row store.ListBuyerShowingsRow) uuid.UUID { return row.ClientID })
	views := make([]BuyerView, len(links))
	for index, link := range links {
		views[index] = BuyerView{
			LinkID: link.ID, Agent: link.Agent, Showings: showingsByClient[link.ClientID], Tours: toursByClient[link.ClientID],
		}
	}
	return views, nil
}

// loadBuyerTours returns tours by client id. It leaves out a tour with no stop left on its route.
func (s *Service) loadBuyerTours(ctx context.Context, clientIDs []uuid.UUID, now time.Time) (map[uuid.UUID][]BuyerTour, error) {
	tours, err := s.Database.ListBuyerTours(ctx, store.ListBuyerToursParams{ClientIds: clientIDs, MinDepartureAt: now.Add(-buyerHistoryDuration)})
	if err != nil {
		return nil, fmt.Errorf("list tours of clients %v: %w", clientIDs, err)
	}
	tourIDs := make([]uuid.UUID, len(tours))
	for index, tour := range tours {
		tourIDs[index] = tour.ID
	}
	stops, err := s.Database.ListBuyerTourStops(ctx, store.ListBuyerTourStopsParams{TourIds: tourIDs, Now: now})
	if err != nil {
		return nil, fmt.Errorf("list stops of tours %v: %w", tourIDs, err)
	}

	stopsByTour := groupRows(stops, func(row store.ListBuyerTourStopsRow) uuid.UUID { return row.TourID })
	toursByClient := map[uuid.UUID][]BuyerTour{}
	for _, tour := range tours {
		if len(stopsByTour[tour.ID]) == 0 {
			continue
		}
		location, err := timezone.LoadLocation(tour.TimeZone)
		if err != nil {
			return nil, err
		}
		toursByClient[tour.ClientID] = append(toursByClient[tour.ClientID], BuyerTour{
			ID: tour.ID, Date: availability.GetLocalDate(tour.DepartureAt, location), TimeZone: tour.TimeZone, Stops: stopsByTour[tour.ID],
		})
	}
	return toursByClient, nil
}
