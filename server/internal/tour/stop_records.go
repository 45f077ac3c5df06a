package tour

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"github.com/keyhour/keyhour/server/internal/geocode"
	"github.com/keyhour/keyhour/server/internal/store"
)

// stopKey names the records of a stop.
type stopKey struct {
	mlsNumber string
	showingID *uuid.UUID
}

// loadStops returns a stop without a slot for each key, in at most three queries. A listing or showing
// that does not exist leaves its field empty.
func loadStops(ctx context.Context, db store.DBTX, keys []stopKey, now time.Time) ([]Stop, error) {
	listings, err := loadStopListings(ctx, db, keys)
	if err != nil {
		return nil, err
	}
	showings, err := loadStopShowings(ctx, db, keys, now)
	if err != nil {
		return nil, err
	}
	stops := make([]Stop, len(keys))
	for index, key := range keys {
		row := listings[key.mlsNumber]
		stops[index] = Stop{Listing: row.ListingReference, IsLocationApproximate: row.IsLocationApproximate}
		if key.showingID != nil {
			stops[index].Showing = showings[*key.showingID]
		}
	}
	return stops, locateStops(ctx, db, stops)
}

func loadStopListings(ctx context.Context, db store.DBTX, keys []stopKey) (map[string]store.ListTourStopListingsRow, error) {
	mlsNumbers := make([]string, len(keys))
	for index, key := range keys {
		mlsNumbers[index] = key.mlsNumber
	}
	rows, err := store.New(db).ListTourStopListings(ctx, mlsNumbers)
	if err != nil {
		return nil, fmt.Errorf("load listings of %d tour stops: %w", len(keys), err)
	}
	listings := make(map[string]store.ListTourStopListingsRow, len(rows))
	for _, row := range rows {
		listings[row.ListingReference.MLSNumber] = row
	}
	return listings, nil
}

func loadStopShowings(ctx context.Context, db store.DBTX, keys []stopKey, now time.Time) (map[uuid.UUID]*StopShowing, error) {
	var showingIDs []uuid.UUID
	for _, key := range keys {
		if key.showingID != nil {
			showingIDs = append(showingIDs, *key.showingID)
		}
	}
	rows, err := store.New(db).ListTourStopShowings(ctx, store.ListTourStopShowingsParams{ShowingIds: showingIDs, Now: now})
	if err != nil {
		return nil, fmt.Errorf("load showings of %d tour stops: %w", len(keys), err)
	}
	showings := make(map[uuid.UUID]*StopShowing, len(rows))
	for _, row := range rows {
		row.Showing.Status = row.CurrentStatus
		showings[row.Showing.ID] = &StopShowing{Showing: row.Showing, tourID: row.TourID}
	}
	return showings, nil
}

// locateStops gives approximate coordinates to the listings that have none, where the address is known.
func locateStops(ctx context.Context, db store.DBTX, stops []Stop) error {
	var unlocatedStops []*Stop
	var addresses []geocode.Address
	for index, stop := range stops {
		if listing := stop.Listing; listing.Lat == nil {
			unlocatedStops = append(unlocatedStops, &stops[index])
			addresses = append(addresses, geocode.Address{Street: listing.Address, City: listing.City, State: listing.State, PostalCode: listing.PostalCode})
		}
	}
	if len(addresses) == 0 {
		return nil
	}
	locations, err := geocode.LocateAddresses(ctx, db, addresses)
	if err != nil {
		return err
	}
	for index, stop := range unlocatedStops {
		stop.IsLocationApproximate = true
		if location := locations[index]; location != nil {
			stop.Listing.Lat, stop.Listing.Lng = &location.Lat, &location.Lng
		}
	}
	return nil
}
