package reso

import (
	"encoding/json"
	"fmt"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"github.com/keyhour/keyhour/server/internal/store"
)

const requiredFields = `"ListingKey": "K1", "ListingId": "0123", "ModificationTimestamp": "2027-06-14T12:00:00Z"`

// mapFields maps a valid record in which fields, the members of a JSON object, are replaced.
func mapFields(t *testing.T, vendorName, fields string) Change[Listing] {
	t.Helper()
	var record propertyRecord
	require.NoError(t, json.Unmarshal([]byte("{"+requiredFields+", "+fields+"}"), &record))
	return vendors[vendorName].mapProperty(record)
}

func mapListing(t *testing.T, fields string) *Listing {
	t.Helper()
	change := mapFields(t, "standard", fields)
	require.NotNil(t, change.Record, change.SkipReason)
	return change.Record
}

func TestStandardStatusMapsToStatusAndLabel(t *testing.T) {
	underContract, comingSoon := new(store.ListingLabelUnderContract), new(store.ListingLabelComingSoon)
	for standardStatus, expected := range map[string]statusMapping{
		"Active":                {status: "active"},
		"Active Under Contract": {status: "active", label: underContract},
		"ActiveUnderContract":   {status: "active", label: underContract},
		"Active_Under_Contract": {status: "active", label: underContract},
		"COMING SOON":           {status: "active", label: comingSoon},
		"Pending":               {status: "pending"},
		"Closed":                {status: "sold"},
		"Hold":                  {status: "withdrawn"},
		"Withdrawn":             {status: "withdrawn"},
		"Canceled":              {status: "withdrawn"},
		"Cancelled":             {status: "withdrawn"},
		"Expired":               {status: "withdrawn"},
		"Auction":               {},
		"":                      {},
	} {
		listing := mapListing(t, fmt.Sprintf(`"StandardStatus": %q`, standardStatus))
		assert.Equal(t, expected, statusMapping{status: listing.Status, label: listing.Label}, standardStatus)
	}
}

func TestDeletedAndLeasedRecordsAreRemoved(t *testing.T) {
	for _, fields := range []string{
		`"StandardStatus": "Delete"`,
		`"StandardStatus": "Incomplete"`,
		`"MlgCanView": false, "ListingId": null`,
		`"PropertyType": "Residential Lease"`,
		`"PropertyType": "CommercialLease"`,
	} {
		change := mapFields(t, "standard", fields)
		assert.True(t, change.IsRemoved && change.Record == nil, fields)
	}
}

func TestUnusableRecordsAreSkippedWithAReason(t *testing.T) {
	for fields, expectedReason := range map[string]string{
		`"ListingKey": null`: "ListingKey is missing or invalid",
		`"ListingKey": "` + strings.Repeat("k", 256) + `"`: "ListingKey is missing or invalid",
		`"ListingId": " "`:                    "ListingId is missing or invalid",
		`"ModificationTimestamp": "soon"`:     "ModificationTimestamp is missing or invalid",
		`"PropertyType": "Residential Lease"`: "PropertyType is a lease",
	} {
		assert.Equal(t, expectedReason, mapFields(t, "standard", fields).SkipReason)
	}
}

func TestMLSNumberIsText(t *testing.T) {
	assert.Equal(t, "00123", mapListing(t, `"ListingId": "00123"`).MLSNumber)
	assert.Equal(t, "73210458", mapListing(t, `"ListingId": 73210458`).MLSNumber)
}

func TestMLSGridIDsLoseTheirPrefix(t *testing.T) {
	listing := mapFields(t, "mlsgrid", `"ListingId": "MFRO6123456", "ListAgentMlsId": "MFR2610"`).Record

	assert.Equal(t, "O6123456", listing.MLSNumber)
	assert.Equal(t, "2610", listing.AgentMLSID)
}

func TestPriceIsReadInAnySpelling(t *testing.T) {
	for _, value := range []string{`308000`, `308000.0`, `3.08e5`, `"308000"`, `"$308,000"`} {
		assert.Equal(t, new(int64(308000)), mapListing(t, `"ListPrice": `+value).Price, value)
	}
}

func TestIrregularPriceIsUnknown(t *testing.T) {
	for _, value := range []string{`"TBD"`, `null`, `0`, `-1`, `1e300`, `"NaN"`, `true`, `[1]`, `{}`} {
		assert.Nil(t, mapListing(t, `"ListPrice": `+value).Price, value)
	}
}

func TestZeroMeansUnknownExceptForBedrooms(t *testing.T) {
	listing := mapListing(t, `"Latitude": 0, "Longitude": 0, "LivingArea": 0, "YearBuilt": 0, "BedroomsTotal": 0.0`)

	assert.Nil(t, listing.Lat)
	assert.Nil(t, listing.Lng)
	assert.Nil(t, listing.LivingAreaSqFt)
	assert.Nil(t, listing.YearBuilt)
	assert.Equal(t, new(0), listing.Beds)
}

func TestBathsPreferThePartsToTheTotal(t *testing.T) {
	for fields, expected := range map[string]*float64{
		`"BathroomsTotalInteger": 3, "BathroomsFull": 2, "BathroomsHalf": 1`: new(2.5),
		`"BathroomsFull": 1, "BathroomsThreeQuarter": 1`:                     new(1.75),
		`"BathroomsTotalInteger": 3`:                                         new(3.0),
		`"BathroomsTotalInteger": 3, "BathroomsHalf": 1`:                     new(3.0),
		`"BathroomsTotalInteger": 0, "BathroomsFull": 0`:                     nil,
	} {
		assert.Equal(t, expected, mapListing(t, fields).Baths, fields)
	}
}

func TestTimestampIsReadWithAnyOffset(t *testing.T) {
	expected := time.Date(2027, time.June, 14, 12, 0, 0, 123_000_000, time.UTC)
	for _, value := range []string{
		"2027-06-14T12:00:00.123Z", "2027-06-14T12:00:00.123-00:00", "2027-06-14T12:00:00.123",
		"2027-06-14T07:00:00.123-05:00", "2027-06-14 12:00:00.1230004",
	} {
		assert.Equal(t, expected, mapFields(t, "standard", `"ModificationTimestamp": "`+value+`"`).Cursor, value)
	}
}

func TestAreaPlaceholdersAreOmitted(t *testing.T) {
	listing := mapListing(t, `"SubdivisionName": "N/A", "MLSAreaMajor": "Davis Square", "CountyOrParish": "Middlesex"`)

	assert.Equal(t, []string{"Davis Square", "Middlesex"}, listing.Areas)
}

func TestPhotosFollowTheirNumericOrder(t *testing.T) {
	listing := mapListing(t, `"Media": [
		{"MediaURL": "https://p.example/last.jpg"},
		{"MediaURL": "https://p.example/10.jpg", "Order": "10"},
		{"MediaURL": "https://p.example/2.jpg", "Order": 2, "MediaCategory": "Photo"}]`)

	assert.Equal(t, []string{"https://p.example/2.jpg", "https://p.example/10.jpg", "https://p.example/last.jpg"}, listing.Photos)
}

func TestOtherMediaAreNotPhotos(t *testing.T) {
	listing := mapListing(t, `"Media": [
		{"MediaURL": "https://p.example/deed.jpg", "MediaCategory": "Document"},
		{"MediaURL": "https://p.example/tour", "MediaCategory": "Video"},
		{"MediaURL": "https://p.example/survey.PDF"},
		{"MediaURL": "file:///photo.jpg"},
		"text", null,
		{"MediaURL": "https://p.example/1.jpg"}]`)

	assert.Equal(t, []string{"https://p.example/1.jpg"}, listing.Photos)
}

func TestAbsentMediaDiffersFromNoMedia(t *testing.T) {
	assert.Nil(t, mapListing(t, `"City": "Boston"`).Photos)
	assert.Equal(t, []string{}, mapListing(t, `"Media": null`).Photos)
	assert.Equal(t, []string{}, mapListing(t, `"Media": []`).Photos)
}

func TestContractDateIsReadAsNoonUTC(t *testing.T) {
	listing := mapListing(t, `"ListingContractDate": "2027-06-01"`)

	assert.Equal(t, time.Date(2027, time.June, 1, 12, 0, 0, 0, time.UTC), listing.ListedAt)
}
