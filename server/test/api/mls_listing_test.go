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
	s := startMLSScenario(t, "standard")
	showing := s.bookShowing()
	require.EqualValues(t, "requested", showing.Status)

	s.syncProperty(0, fakemls.Record{"StandardStatus": "Pending"})

	assert.EqualValues(t, "cancelled", s.showingAgent.GetShowing(showing.ID).Status)
}

func TestMLSListingIsServedWithItsFeedValues(t *testing.T) {
	s := startMLSScenario(t, "standard")

	listing := s.getListing(0)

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
	s := startMLSScenario(t, "standard")

	assert.Len(t, s.searchListings("cook").Items, 1)
}

func TestMLSPrivateFieldsAreNotStored(t *testing.T) {
	s := startMLSScenario(t, "standard")

	s.syncProperty(1, fakemls.Record{
		"AccessCode": "secret", "LockBoxLocation": "secret", "PrivateRemarks": "secret", "OwnerName": "secret", "OccupantPhone": "secret",
	})

	assert.Equal(t, 2, s.CountRows(`listings WHERE listings::text NOT LIKE '%secret%'`))
}

func TestMLSUpdateKeepsTheAgentsSettings(t *testing.T) {
	s := startMLSScenario(t, "standard")
	s.listingAgent.Patch("/listings/"+s.mlsNumber+"/settings", testserver.JSON{"showingInstructions": "Ring twice.", "timeZone": "America/Denver"}).RequireSuccess()

	s.syncProperty(0, fakemls.Record{"ShowingInstructions": "Call first."})

	assert.Equal(t, "Ring twice.", s.getListing(0).ShowingInstructions)
	assert.Equal(t, "America/Denver", s.getListing(0).TimeZone)
}

func TestMLSOlderVersionIsIgnored(t *testing.T) {
	s := startMLSScenario(t, "standard")
	s.feed.PutProperties(s.property.With(fakemls.Record{"StandardStatus": "Closed"}).WithTimestamp(testserver.Today(5, 59)))

	require.Equal(t, 1, s.SyncFeed().Listings.Read)

	assert.EqualValues(t, "active", s.getListing(0).Status)
}

func TestMLSUpdateWithoutStatusChangeNotifiesNobody(t *testing.T) {
	s := startMLSScenario(t, "standard")
	s.listingAgent.DecideShowing(s.bookShowing().ID, "yes").RequireSuccess()
	s.syncProperty(0, fakemls.Record{"StandardStatus": "Pending"})
	expected := s.ListEmailsTo(s.showingAgent.Email)

	s.syncProperty(0, fakemls.Record{"StandardStatus": "Pending", "ListPrice": 390000})

	assert.Equal(t, expected, s.ListEmailsTo(s.showingAgent.Email))
}

func TestMLSUnknownStatusKeepsTheStoredOne(t *testing.T) {
	s := startMLSScenario(t, "standard")

	s.syncProperty(0, fakemls.Record{"StandardStatus": "Auction"})

	assert.EqualValues(t, "active", s.getListing(0).Status)
}

func TestMLSNewListingWithUnknownStatusIsNotBookable(t *testing.T) {
	s := startMLSScenario(t, "standard")

	s.syncProperty(1, fakemls.Record{"StandardStatus": nil})

	s.showingAgent.RequestShowing(fakemls.FormatMLSNumber(1), testserver.Tomorrow(10, 0)).RequireError(http.StatusConflict, "listing_not_bookable")
}

func TestMLSAbsentMediaKeepsThePhotos(t *testing.T) {
	s := startMLSScenario(t, "standard")
	s.feed.PutProperties(s.property.Without("Media").WithTimestamp(s.Clock.Now()))

	s.SyncFeed()

	assert.NotEmpty(t, s.getListing(0).Photos)
}

func TestMLSEmptyMediaRemovesThePhotos(t *testing.T) {
	s := startMLSScenario(t, "standard")

	s.syncProperty(0, fakemls.Record{"Media": []any{}})

	assert.Empty(t, s.getListing(0).Photos)
}

func TestMLSTimeZoneComesFromFeedThenZIPCodeThenDefault(t *testing.T) {
	s := startMLSScenario(t, "standard")
	for expected, fields := range map[string]fakemls.Record{
		"America/Denver":    {"PropertyTimeZoneName": "America/Denver", "PostalCode": "02138"},
		"America/New_York":  {"PropertyTimeZoneName": "Eastern Time", "PostalCode": "02138"},
		testserver.TimeZone: {"PostalCode": nil},
	} {
		s.syncProperty(0, fields)
		assert.Equal(t, expected, s.getListing(0).TimeZone)
	}
}

func TestMLSListingWithoutCoordinatesUsesTheAddressIndex(t *testing.T) {
	s := startMLSScenario(t, "standard")

	s.syncProperty(1, fakemls.Record{"UnparsedAddress": "100 Lakeview Avenue #2", "Latitude": nil, "Longitude": nil})

	assert.Equal(t, s.getListing(0).Lat, s.getListing(1).Lat)
}

func TestMLSListingAtUnknownAddressIsApproximatedByItsZIPCode(t *testing.T) {
	s := startMLSScenario(t, "standard")

	s.syncProperty(1, fakemls.Record{"City": "Cambridge", "StateOrProvince": "MA", "PostalCode": "02138", "Latitude": 0, "Longitude": 0})

	listing := s.getListing(1)
	require.True(t, listing.IsLocationApproximate)
	assert.InDelta(t, 42.38, *listing.Lat, 0.02)
}

func TestMLSRenumberedListingKeepsItsShowings(t *testing.T) {
	s := startMLSScenario(t, "standard")
	showing := s.bookShowing()

	s.syncProperty(0, fakemls.Record{"ListingId": "007"})

	assert.Equal(t, "007", s.showingAgent.GetShowing(showing.ID).MLSNumber)
}

func TestMLSListingIsRecognizedUnderANewKey(t *testing.T) {
	s := startMLSScenario(t, "standard")

	s.syncProperty(0, fakemls.Record{"ListingKey": "new-key", "ListPrice": 390000})

	assert.Equal(t, new(int64(390000)), s.getListing(0).Price)
}

func TestMLSNumberOfAnotherHomeIsSkipped(t *testing.T) {
	s := startMLSScenario(t, "standard")

	report := s.syncProperty(1, fakemls.Record{"ListingId": s.mlsNumber})

	expected := mls.SkippedRecords{Reason: "ListingId belongs to another listing", Count: 1, ExampleKeys: []string{"listing-0000001"}}
	assert.Equal(t, []mls.SkippedRecords{expected}, report.Listings.Skipped)
	assert.Equal(t, "100 Lakeview Ave", s.getListing(0).Address)
}

func TestMLSListingAddressIsSuggested(t *testing.T) {
	s := startMLSScenario(t, "standard")

	suggestions := testserver.DecodeBody[openapi.AddressSuggestionList](s.showingAgent.Get("/addresses?query=100+lakev"))

	assert.Len(t, suggestions.Items, 1)
}
