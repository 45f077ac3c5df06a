package api_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"github.com/keyhour/keyhour/server/test/fakemls"
)

func TestMLSSearchFiltersByTheUpdatedValues(t *testing.T) {
	scenario := startMLSScenario(t, "standard")

	scenario.syncProperty(0, fakemls.Record{"ListPrice": 9_000_000, "BedroomsTotal": 9, "StandardStatus": "Pending"})

	assert.Equal(t, []string{scenario.mlsNumber}, searchListingNumbers(scenario.showingAgent, "minPrice=9000000&minBeds=9&status=pending"))
}

func TestMLSSearchSortsByTheUpdatedPrice(t *testing.T) {
	scenario := startMLSScenario(t, "standard")
	scenario.syncProperty(1, fakemls.Record{"ListPrice": 8_000_000})

	scenario.syncProperty(0, fakemls.Record{"ListPrice": 9_000_000})

	assert.Equal(t, []string{scenario.mlsNumber, fakemls.FormatMLSNumber(1)}, searchListingNumbers(scenario.showingAgent, "sort=priceDescending"))
}

func TestMLSSearchMatchesOnlyTheCurrentAddress(t *testing.T) {
	scenario := startMLSScenario(t, "standard")
	scenario.syncProperty(0, fakemls.Record{"UnparsedAddress": "18 Fayerweather St"})

	scenario.syncProperty(0, fakemls.Record{"UnparsedAddress": "9 Walden St"})

	assert.Len(t, scenario.searchListings("walden").Items, 1)
	assert.Empty(t, scenario.searchListings("fayerweather").Items)
}

func TestMLSSearchListsARenumberedListingOnce(t *testing.T) {
	scenario := startMLSScenario(t, "standard")

	scenario.syncProperty(0, fakemls.Record{"ListingId": "55501234"})

	assert.Equal(t, []string{"55501234"}, searchListingNumbers(scenario.showingAgent, "query="))
	assert.Equal(t, []string{"55501234"}, searchListingNumbers(scenario.showingAgent, "query=55501234"))
}
