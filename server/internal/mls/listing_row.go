package mls

import (
	"cmp"

	"github.com/keyhour/keyhour/server/internal/address"
	"github.com/keyhour/keyhour/server/internal/geocode"
	"github.com/keyhour/keyhour/server/internal/mls/reso"
	"github.com/keyhour/keyhour/server/internal/store"
	"github.com/keyhour/keyhour/server/internal/timezone"
)

// missingAddress is shown in place of a street address that the feed withholds.
const missingAddress = "Address not disclosed"

type (
	listingChange = reso.Change[reso.Listing]
	// listingRow holds the columns that the sync owns.
	listingRow = store.InsertFeedListingsParams
)

// buildListingRow applies change to previous, which is the zero value for a new listing.
func buildListingRow(change listingChange, previous listingRow, defaultTimeZone string) listingRow {
	if change.IsRemoved {
		previous.Status, previous.Label, previous.IsHidden = store.ListingStatusWithdrawn, nil, true
		previous.ModifiedAt = cmp.Or(change.ModifiedAt, previous.ModifiedAt)
		return previous
	}

	record := change.Record
	searchFields := append([]string{record.MLSNumber, record.Address, record.City, record.State, record.PostalCode}, record.Areas...)
	row := listingRow{
		MLSNumber:             record.MLSNumber,
		ListingKey:            change.Key,
		Address:               cmp.Or(record.Address, missingAddress),
		City:                  record.City,
		State:                 record.State,
		PostalCode:            record.PostalCode,
		Area:                  cmp.Or(record.Areas...),
		SearchText:            address.BuildSearchText(searchFields...),
		Lat:                   record.Lat,
		Lng:                   record.Lng,
		IsLocationApproximate: record.IsLocationApproximate,
		Price:                 record.Price,
		Beds:                  record.Beds,
		Baths:                 record.Baths,
		LivingAreaSqFt:        record.LivingAreaSqFt,
		YearBuilt:             record.YearBuilt,
		Description:           record.Description,
		Photos:                record.Photos,
		Status:                record.Status,
		Label:                 record.Label,
		ListingAgentMLSID:     record.AgentMLSID,
		ListingAgentKey:       record.AgentKey,
		CoListingAgentMLSID:   record.CoAgentMLSID,
		CoListingAgentKey:     record.CoAgentKey,
		FeedInstructions:      record.Instructions,
		FeedTimeZone:          selectTimeZone(record, defaultTimeZone),
		ListedAt:              cmp.Or(record.ListedAt, previous.ListedAt, change.ModifiedAt),
		ModifiedAt:            change.ModifiedAt,
	}
	if record.Photos == nil {
		row.Photos = append([]string{}, previous.Photos...)
	}
	if record.Status == "" {
		row.Status, row.Label, row.IsHidden = cmp.Or(previous.Status, store.ListingStatusWithdrawn), previous.Label, previous.IsHidden
	}
	return row
}

func selectTimeZone(record *reso.Listing, defaultTimeZone string) string {
	if timezone.IsValidName(record.TimeZone) {
		return record.TimeZone
	}
	if postalCode, isKnown := geocode.LookUpPostalCode(record.PostalCode); isKnown {
		return postalCode.TimeZone
	}
	return defaultTimeZone
}
