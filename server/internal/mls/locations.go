package mls

import (
	"context"

	"github.com/jackc/pgx/v5"

	"github.com/keyhour/keyhour/server/internal/geocode"
	"github.com/keyhour/keyhour/server/internal/mls/reso"
)

// locateListings gives approximate coordinates to the records that have none.
func locateListings(ctx context.Context, tx pgx.Tx, changes []listingChange) error {
	var records []*reso.Listing
	var addresses []geocode.Address
	for _, change := range changes {
		if record := change.Record; record != nil && record.Lat == nil {
			records = append(records, record)
			addresses = append(addresses, geocode.Address{
				Street: record.Address, City: record.City, State: record.State, PostalCode: record.PostalCode,
			})
		}
	}
	locations, err := geocode.LocateAddresses(ctx, tx, addresses)
	if err != nil {
		return err
	}
	for index, location := range locations {
		if location != nil {
			records[index].Lat, records[index].Lng, records[index].IsLocationApproximate = &location.Lat, &location.Lng, true
		}
	}
	return nil
}

// indexAddresses adds the listings that have coordinates from the feed to the address index.
func indexAddresses(ctx context.Context, tx pgx.Tx, writes []listingWrite) error {
	var points []geocode.AddressPoint
	for _, write := range writes {
		if row := write.row; row.Lat != nil && !row.IsLocationApproximate && row.Address != missingAddress {
			points = append(points, geocode.AddressPoint{
				Address:     geocode.Address{Street: row.Address, City: row.City, State: row.State, PostalCode: row.PostalCode},
				Coordinates: geocode.Coordinates{Lat: *row.Lat, Lng: *row.Lng},
			})
		}
	}
	_, err := geocode.IndexAddresses(ctx, tx, points)
	return err
}
