package api_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"github.com/keyhour/keyhour/server/internal/httpapi/openapi"
	"github.com/keyhour/keyhour/server/internal/mls"
	"github.com/keyhour/keyhour/server/test/fakemls"
	"github.com/keyhour/keyhour/server/test/testserver"
)

func TestAcceptance06ListingGoesPending(t *testing.T) {
	scenario := startMLSScenario(t, "standard")
	showing := scenario.bookShowing()
	require.EqualValues(t, "requested", showing.Status)

	scenario.syncProperty(0, fakemls.Record{"StandardStatus": "Pending"})

	assert.EqualValues(t, "cancelled", scenario.showingAgent.GetShowing(showing.ID).Status)
}

func TestMLSListingIsServedWithItsFeedValues(t *testing.T) {
	scenario := startMLSScenario(t, "standard")

	listing := scenario.getListing(0)

	assert.Equal(t, "100 Lakeview Ave", listing.Address)
	assert.Equal(t, "Lincoln Park", listing.Area)
	assert.Equal(t, new(int64(400000)), listing.Price)
	assert.Equal(t, new(2), listing.Beds)
	assert.Equal(t, new(41.91), listing.Lat)
	assert.Equal(t, "https://photos.example.com/0/0.jpg", listing.Photo)
	assert.Equal(t, "Please remove shoes.", listing.ShowingInstructions)
	assert.Equal(t, "Agent 0", listing.ListingAgent.Name)
}

func TestMLSListingIsFoundByAnyOfItsAreas(t *testing.T) {
	scenario := startMLSScenario(t, "standard")

	assert.Len(t, scenario.searchListings("cook").Items, 1)
}

func TestMLSPrivateFieldsAreNotStored(t *testing.T) {
	scenario := startMLSScenario(t, "standard")

	scenario.syncProperty(1, fakemls.Record{
		"AccessCode": "secret", "LockBoxLocation": "secret", "PrivateRemarks": "secret", "OwnerName": "secret", "OccupantPhone": "secret",
	})

	assert.Equal(t, 2, scenario.CountRows(`listings WHERE listings::text NOT LIKE '%secret%'`))
}

func TestMLSUpdateKeepsTheAgentsSettings(t *testing.T) {
	scenario := startMLSScenario(t, "standard")
	scenario.listingAgent.Patch("/listings/"+scenario.mlsNumber+"/settings", testserver.JSON{"showingInstructions": "Ring twice.", "timeZone": "America/Denver"}).RequireSuccess()

	scenario.syncProperty(0, fakemls.Record{"ShowingInstructions": "Call first."})

	assert.Equal(t, "Ring twice.", scenario.getListing(0).ShowingInstructions)
	assert.Equal(t, "America/Denver", scenario.getListing(0).TimeZone)
}

func TestMLSOlderVersionIsIgnored(t *testing.T) {
	scenario := startMLSScenario(t, "standard")
	scenario.feed.PutProperties(scenario.property.With(fakemls.Record{"StandardStatus": "Closed"}).WithTimestamp(testserver.Today(5, 59)))

	require.Equal(t, 1, scenario.SyncFeed().Listings.Read)

	assert.EqualValues(t, "active", scenario.getListing(0).Status)
}

func TestMLSUpdateWithoutStatusChangeNotifiesNobody(t *testing.T) {
	scenario := startMLSScenario(t, "standard")
	scenario.listingAgent.DecideShowing(scenario.bookShowing().ID, "yes").RequireSuccess()
	scenario.syncProperty(0, fakemls.Record{"StandardStatus": "Pending"})
	expected := scenario.ListEmailsTo(scenario.showingAgent.Email)

	scenario.syncProperty(0, fakemls.Record{"StandardStatus": "Pending", "ListPrice": 390000})

	assert.Equal(t, expected, scenario.ListEmailsTo(scenario.showingAgent.Email))
}

func TestMLSUnknownStatusKeepsTheStoredOne(t *testing.T) {
	scenario := startMLSScenario(t, "standard")

	scenario.syncProperty(0, fakemls.Record{"StandardStatus": "Auction"})

	assert.EqualValues(t, "active", scenario.getListing(0).Status)
}

func TestMLSNewListingWithUnknownStatusIsNotBookable(t *testing.T) {
	scenario := startMLSScenario(t, "standard")

	scenario.syncProperty(1, fakemls.Record{"StandardStatus": nil})

	scenario.showingAgent.RequestShowing(fakemls.FormatMLSNumber(1), testserver.Tomorrow(10, 0)).RequireError(http.StatusConflict, "listing_not_bookable")
}

func TestMLSAbsentMediaKeepsThePhotos(t *testing.T) {
	scenario := startMLSScenario(t, "standard")
	scenario.feed.PutProperties(scenario.property.Without("Media").WithTimestamp(scenario.Clock.Now()))

	scenario.SyncFeed()

	assert.NotEmpty(t, scenario.getListing(0).Photos)
}

func TestMLSEmptyMediaRemovesThePhotos(t *testing.T) {
	scenario := startMLSScenario(t, "standard")

	scenario.syncProperty(0, fakemls.Record{"Media": []any{}})

	assert.Empty(t, scenario.getListing(0).Photos)
}

func TestMLSTimeZoneComesFromFeedThenZIPCodeThenDefault(t *testing.T) {
	scenario := startMLSScenario(t, "standard")
	for expected, fields := range map[string]fakemls.Record{
		"America/Denver":    {"PropertyTimeZoneName": "America/Denver", "PostalCode": "02138"},
		"America/New_York":  {"PropertyTimeZoneName": "Eastern Time", "PostalCode": "02138"},
		testserver.TimeZone: {"PostalCode": nil},
	} {
		scenario.syncProperty(0, fields)
		assert.Equal(t, expected, scenario.getListing(0).TimeZone)
	}
}

func TestMLSListingWithoutCoordinatesUsesTheAddressIndex(t *testing.T) {
	scenario := startMLSScenario(t, "standard")

	scenario.syncProperty(1, fakemls.Record{"UnparsedAddress": "100 Lakeview Avenue #2", "Latitude": nil, "Longitude": nil})

	assert.Equal(t, scenario.getListing(0).Lat, scenario.getListing(1).Lat)
}

func TestMLSListingAtUnknownAddressIsApproximatedByItsZIPCode(t *testing.T) {
	scenario := startMLSScenario(t, "standard")

	scenario.syncProperty(1, fakemls.Record{"City": "Cambridge", "StateOrProvince": "MA", "PostalCode": "02138", "Latitude": 0, "Longitude": 0})

	listing := scenario.getListing(1)
	require.True(t, listing.IsLocationApproximate)
	assert.InDelta(t, 42.38, *listing.Lat, 0.02)
}

func TestMLSRenumberedListingKeepsItsShowings(t *testing.T) {
	scenario := startMLSScenario(t, "standard")
	showing := scenario.bookShowing()

	scenario.syncProperty(0, fakemls.Record{"ListingId": "007"})

	assert.Equal(t, "007", scenario.showingAgent.GetShowing(showing.ID).MLSNumber)
}

func TestMLSListingIsRecognizedUnderANewKey(t *testing.T) {
	scenario := startMLSScenario(t, "standard")

	scenario.syncProperty(0, fakemls.Record{"ListingKey": "new-key", "ListPrice": 390000})

	assert.Equal(t, new(int64(390000)), scenario.getListing(0).Price)
}

func TestMLSNumberOfAnotherListingIsSkipped(t *testing.T) {
	scenario := startMLSScenario(t, "standard")

	report := scenario.syncProperty(1, fakemls.Record{"ListingId": scenario.mlsNumber})

	expected := mls.SkippedRecords{Reason: "ListingId belongs to another listing", Count: 1, ExampleKeys: []string{"listing-0000001"}}
	assert.Equal(t, []mls.SkippedRecords{expected}, report.Listings.Skipped)
	assert.Equal(t, "100 Lakeview Ave", scenario.getListing(0).Address)
}

func TestMLSListingAddressIsSuggested(t *testing.T) {
	scenario := startMLSScenario(t, "standard")

	suggestions := testserver.DecodeBody[openapi.AddressSuggestionList](scenario.showingAgent.Get("/addresses?query=100+lakev"))

	assert.Len(t, suggestions.Items, 1)
}
