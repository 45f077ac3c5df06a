package api_test

import (
	"net/url"
	"testing"

	"github.com/stretchr/testify/assert"

	"github.com/keyhour/keyhour/server/internal/address"
	"github.com/keyhour/keyhour/server/internal/httpapi/openapi"
	"github.com/keyhour/keyhour/server/internal/store"
	"github.com/keyhour/keyhour/server/test/testserver"
)

// searchableListing is a row of startListingSearch. Later rows are newer.
type searchableListing struct {
	mlsNumber, address, city, area string
	price, beds                    *int
	status                         store.ListingStatus
}

const (
	fayerweatherMLSNumber = "73210458"
	obrienMLSNumber       = "73300001"
	canonMLSNumber        = "73300002"
	waldenMLSNumber       = "73300003"
	maldenMLSNumber       = "73300004"
)

var searchableListings = []searchableListing{
	{fayerweatherMLSNumber, "18 Fayerweather St #2", "Cambridge", "Huron Village", new(900_000), new(3), "active"},
	{obrienMLSNumber, "100 O'Brien Highway", "Cambridge", "", new(500_000), new(1), "pending"},
	{canonMLSNumber, "180 Cañon Rd", "Westwood", "", nil, nil, "active"},
	{waldenMLSNumber, "9 Walden St", "Concord", "", new(2_000_000), new(5), "sold"},
	{maldenMLSNumber, "4 N Fifth Ave", "Malden", "", new(500_000), new(2), "active"},
}

func startListingSearch(t *testing.T) (*testserver.Server, testserver.User) {
	server := testserver.StartServer(t)
	for index, row := range searchableListings {
		server.ExecuteSQL(`
			INSERT INTO listings (mls_number, listing_key, address, city, search_text, price, beds, status, feed_time_zone, listed_at, modified_at)
			VALUES ($1, $1, $2, $3, $4, $5, $6, $7, 'America/New_York', $8, $8)`,
			row.mlsNumber, row.address, row.city, address.BuildSearchText(row.mlsNumber, row.address, row.city, "MA", "02138", row.area),
			row.price, row.beds, row.status, testserver.Today(index, 0))
	}
	return server, server.CreateAgent("Priya Nair")
}

// searchListingNumbers follows the cursors to the last page.
func searchListingNumbers(agent testserver.User, parameters string) []string {
	var mlsNumbers []string
	for cursor := new(""); cursor != nil; {
		page := testserver.DecodeBody[openapi.ListingPage](agent.Get("/listings?" + parameters + "&cursor=" + *cursor))
		for _, item := range page.Items {
			mlsNumbers = append(mlsNumbers, item.MLSNumber)
		}
		cursor = page.NextCursor
	}
	return mlsNumbers
}

func TestListingSearchFindsTypedText(t *testing.T) {
	_, agent := startListingSearch(t)
	queriesByMLSNumber := map[string][]string{
		fayerweatherMLSNumber: {
			"18 fayerweather street", " #73210458 ", "MLS# 73210458", "7321", "18", "huron village", "18 FAYER", "18 fayerweather stre",
			"18 Fayerweather St., Apt 2, Cambridge, Massachusetts 02138-3310, USA",
		},
		obrienMLSNumber: {"o'brien", "O’Brien hwy", "obrien", "o brien"},
		canonMLSNumber:  {"canon", "CAÑON ROAD", "west"},
		maldenMLSNumber: {"4 north 5th avenue", "malden"},
	}

	for expectedMLSNumber, queries := range queriesByMLSNumber {
		for _, query := range queries {
			assert.Equal(t, []string{expectedMLSNumber}, searchListingNumbers(agent, "query="+url.QueryEscape(query)), query)
		}
	}
}

func TestListingSearchToleratesATypoInEachWord(t *testing.T) {
	_, agent := startListingSearch(t)

	for _, query := range []string{"fayerwether", "18 fayerweahter stret", "fayerweather cambrigde", "hurron vilage"} { //nolint:misspell // The typo is the input.
		assert.Equal(t, []string{fayerweatherMLSNumber}, searchListingNumbers(agent, "query="+url.QueryEscape(query)), query)
	}
}

func TestListingSearchNeverCorrectsANumber(t *testing.T) {
	_, agent := startListingSearch(t)

	assert.Empty(t, searchListingNumbers(agent, "query=73210459"))
	assert.Empty(t, searchListingNumbers(agent, "query=19+fayerweather"))
}

func TestListingSearchRequiresThePrefixAfterAHouseNumber(t *testing.T) {
	_, agent := startListingSearch(t)

	assert.Equal(t, []string{fayerweatherMLSNumber}, searchListingNumbers(agent, "query=18+f"))
	assert.Empty(t, searchListingNumbers(agent, "query=18+w"))
}

func TestListingSearchCorrectsAWordAfterAHouseNumberWhenFiltered(t *testing.T) {
	_, agent := startListingSearch(t)

	assert.Equal(t, []string{fayerweatherMLSNumber}, searchListingNumbers(agent, "query=18+fayerwether&minBeds=3"))
}

func TestListingSearchDoesNotCorrectAWordWhoseMatchesAreFilteredOut(t *testing.T) {
	_, agent := startListingSearch(t)

	assert.Empty(t, searchListingNumbers(agent, "query=malden&minPrice=1000000"))
}

func TestListingSearchTreatsPatternCharactersAsText(t *testing.T) {
	_, agent := startListingSearch(t)

	for _, query := range []string{"100%", "%", "_", "1_0", "wal%", "_alden", `westwood' | 'concord\`} {
		assert.Empty(t, searchListingNumbers(agent, "query="+url.QueryEscape(query)), query)
	}
}

func TestListingSearchAppliesFilters(t *testing.T) {
	_, agent := startListingSearch(t)
	expectedByParameters := map[string][]string{
		"minPrice=900000":                 {fayerweatherMLSNumber, waldenMLSNumber},
		"maxPrice=500000":                 {obrienMLSNumber, maldenMLSNumber},
		"minPrice=900000&maxPrice=900000": {fayerweatherMLSNumber},
		"minBeds=3":                       {fayerweatherMLSNumber, waldenMLSNumber},
		"query=cambridge&status=pending":  {obrienMLSNumber},
	}

	for parameters, expected := range expectedByParameters {
		for _, sort := range []string{"newest", "priceAscending", "priceDescending"} {
			assert.ElementsMatch(t, expected, searchListingNumbers(agent, parameters+"&sort="+sort), "%s by %s", parameters, sort)
		}
	}
}

func TestListingSearchKeepsItsOrderAcrossPages(t *testing.T) {
	_, agent := startListingSearch(t)
	expectedByParameters := map[string][]string{
		"query=":               {maldenMLSNumber, waldenMLSNumber, canonMLSNumber, obrienMLSNumber, fayerweatherMLSNumber},
		"sort=priceAscending":  {obrienMLSNumber, maldenMLSNumber, fayerweatherMLSNumber, waldenMLSNumber, canonMLSNumber},
		"sort=priceDescending": {waldenMLSNumber, fayerweatherMLSNumber, obrienMLSNumber, maldenMLSNumber, canonMLSNumber},
		"query=cambrigde":      {obrienMLSNumber, fayerweatherMLSNumber}, //nolint:misspell // The typo is the input.
	}

	for parameters, expected := range expectedByParameters {
		assert.Equal(t, expected, searchListingNumbers(agent, parameters+"&limit=1"), parameters)
	}
}

func TestListingSearchForMineListsManagedListings(t *testing.T) {
	server, agent := startListingSearch(t)
	ownMLSNumber := server.CreateListing(agent, store.ApprovalModeAuto)

	assert.Equal(t, []string{ownMLSNumber}, searchListingNumbers(agent, "mine=true"))
}

func TestListingSearchOmitsHiddenListings(t *testing.T) {
	server, agent := startListingSearch(t)
	server.ExecuteSQL(`UPDATE listings SET is_hidden = true WHERE mls_number = $1`, obrienMLSNumber)

	assert.Equal(t, []string{fayerweatherMLSNumber}, searchListingNumbers(agent, "query=cambridge"))
}

func TestListingSearchReportsTheLastSuccessfulSync(t *testing.T) {
	server, agent := startListingSearch(t)
	server.ExecuteSQL(`UPDATE sync_status SET synced_at = $1, has_failed = true`, testserver.Today(7, 55))

	page := testserver.DecodeBody[openapi.ListingPage](agent.Get("/listings"))

	assert.Equal(t, new(testserver.Today(7, 55)), page.SyncedAt)
	assert.True(t, page.SyncFailed)
}

func TestListingSearchNamesAnInvalidParameter(t *testing.T) {
	_, agent := startListingSearch(t)

	agent.Get("/listings?minPrice=2&maxPrice=1").RequireInvalidField("maxPrice")
	agent.Get("/listings?minBeds=two").RequireInvalidField("minBeds")
	agent.Get("/listings?sort=oldest").RequireInvalidField("sort")
	agent.Get("/listings?cursor=x").RequireInvalidField("cursor")
}
