package tour

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"github.com/keyhour/keyhour/server/internal/store"
)

// requireUnclaimedShowings refuses a showing that belongs to another tour or to another buyer.
func requireUnclaimedShowings(stops []Stop, tourID, buyerClientID uuid.UUID) error {
	for _, stop := range stops {
		booked := stop.Showing
		switch {
		case booked == nil || (booked.tourID != nil && *booked.tourID == tourID):
			continue
		case booked.tourID != nil:
			return newStopsError("Your showing at %s is already in another tour.", stop.Listing.Address)
		case booked.BuyerClientID != nil && *booked.BuyerClientID != buyerClientID:
			return newStopsError("Your showing at %s is for another buyer.", stop.Listing.Address)
		}
	}
	return nil
}

// planMissingStarts returns the route's stops, each with a start, and then the declined and cancelled
// stops. A start that conflicts is accepted, but one outside the tour's day is InvalidInput.
func (i itinerary) planMissingStarts() ([]Stop, error) {
	var routeStops, droppedStops []Stop
	for _, stop := range i.stops {
		if stop.isDeclinedOrCancelled() {
			droppedStops = append(droppedStops, stop)
		} else {
			routeStops = append(routeStops, stop)
		}
	}
	i.stops, i.prefersRequestedTimes = routeStops, true
	route := i.scheduleStops()
	for _, stop := range route.Stops {
		if !i.day.Contains(stop.Start) {
			return nil, newStopsError("%s doesn't fit on the tour's date. Leave earlier or remove a stop.", stop.Listing.Address)
		}
	}
	return append(route.Stops, droppedStops...), nil
}

func replaceStops(ctx context.Context, tx pgx.Tx, tourID uuid.UUID, stops []Stop) error {
	rows := make([]store.InsertTourStopsParams, len(stops))
	for index, stop := range stops {
		rows[index] = store.InsertTourStopsParams{
			TourID: tourID, StopIndex: index, MLSNumber: stop.Listing.MLSNumber, DurationMin: stop.DurationMin, PlannedStartAt: stop.Start,
		}
		if stop.Showing != nil {
			rows[index].ShowingID = &stop.Showing.ID
		}
		if stop.needsReschedule() {
			rows[index].ShowingRevision = &stop.Showing.Revision
		}
	}
	queries := store.New(tx)
	if err := queries.DeleteTourStops(ctx, tourID); err != nil {
		return fmt.Errorf("delete stops of tour %s: %w", tourID, err)
	}
	if _, err := queries.InsertTourStops(ctx, rows); err != nil {
		return fmt.Errorf("insert %d stops of tour %s: %w", len(rows), tourID, err)
	}
	if err := queries.AssignTourBuyerToShowings(ctx, tourID); err != nil {
		return fmt.Errorf("assign buyer to showings of tour %s: %w", tourID, err)
	}
	return nil
}
