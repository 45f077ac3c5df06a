package geocode

import (
	"context"
	"fmt"

	"github.com/keyhour/keyhour/server/internal/store"
)

// IndexAddresses adds points to the index or moves them, and returns how many were new. It leaves
// out a point without a city or ZIP code, which could not be told from the same address elsewhere.
func IndexAddresses(ctx context.Context, db store.DBTX, points []AddressPoint) (int, error) {
	var columns addressColumns
	var lats, lngs []float64
	for _, point := range points {
		if point.Street != "" && point.hasLocality() {
			columns.appendAddress(point.Address)
			lats, lngs = append(lats, point.Lat), append(lngs, point.Lng)
		}
	}
	addedCount, err := store.New(db).UpsertAddresses(ctx, store.UpsertAddressesParams{
		HouseNumbers: columns.houseNumbers, Streets: columns.streets, PostalCodes: columns.postalCodes,
		Localities: columns.localities, Labels: columns.labels, Lats: lats, Lngs: lngs,
	})
	if err != nil {
		return 0, fmt.Errorf("upsert %d addresses: %w", len(lats), err)
	}
	return addedCount, nil
}

// LocateAddresses returns each address's position in the index, else the centroid of its ZIP code,
// else nil.
func LocateAddresses(ctx context.Context, db store.DBTX, addresses []Address) ([]*Coordinates, error) {
	var columns addressColumns
	positions := make([]*Coordinates, len(addresses))
	for index, location := range addresses {
		columns.appendAddress(location)
		if postalCode, ok := LookUpPostalCode(location.PostalCode); ok {
			positions[index] = &postalCode.Coordinates
		}
	}
	matches, err := store.New(db).LocateAddresses(ctx, store.LocateAddressesParams{
		HouseNumbers: columns.houseNumbers, Streets: columns.streets, PostalCodes: columns.postalCodes, Localities: columns.localities,
	})
	if err != nil {
		return nil, fmt.Errorf("locate %d addresses: %w", len(addresses), err)
	}
	for _, match := range matches {
		positions[match.AddressNumber-1] = &Coordinates{Lat: match.Lat, Lng: match.Lng}
	}
	return positions, nil
}
