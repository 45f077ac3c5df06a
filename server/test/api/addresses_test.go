package api_test

import (
	"fmt"
	"net/url"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"github.com/keyhour/keyhour/server/internal/geocode"
	"github.com/keyhour/keyhour/server/internal/httpapi/openapi"
	"github.com/keyhour/keyhour/server/test/testserver"
)

const addressFileContent = `LON,LAT,NUMBER,STREET,UNIT,CITY,DISTRICT,REGION,POSTCODE
-71.13,42.38,18,Fayerweather St,1,Cambridge,,MA,02138
-71.13,42.38,18,Fayerweather St,2,Cambridge,,MA,02138
-71.11,42.36,11-A,Cañon Avenue,,Cambridge,,MA,02139
-71.12,42.37,14-1/2,North Alder Rd,,Cambridge,,MA,02139
-71.06,42.35,5,Washington St,,Boston,,MA,02108
-71.08,42.30,5,Washington St,,Boston,,MA,02121
`

func importAddresses(t *testing.T, server *testserver.Server, content string) geocode.ImportReport {
	t.Helper()
	report, err := server.App.Geocoder.ImportAddresses(t.Context(), strings.NewReader(content), func(int) {})
	require.NoError(t, err)
	return report
}

func startAddressServer(t *testing.T) (*testserver.Server, testserver.User) {
	t.Helper()
	server := testserver.StartServer(t)
	importAddresses(t, server, addressFileContent)
	return server, server.CreateAgent("Priya Nair")
}

func suggestAddresses(agent testserver.User, query string) []openapi.AddressSuggestion {
	return testserver.DecodeBody[openapi.AddressSuggestionList](agent.Get("/addresses?query=" + url.QueryEscape(query))).Items
}

func describeAddressSuggestions(agent testserver.User, query string) []string {
	var descriptions []string
	for _, suggestion := range suggestAddresses(agent, query) {
		descriptions = append(descriptions, fmt.Sprintf("%s: %s", suggestion.Precision, suggestion.Label))
	}
	return descriptions
}

func TestAddressIsSuggestedAsPeopleTypeIt(t *testing.T) {
	_, agent := startAddressServer(t)
	expected := []openapi.AddressSuggestion{{Label: "18 Fayerweather St, Cambridge, MA 02138", Lat: 42.38, Lng: -71.13, Precision: "address"}}

	for _, query := range []string{
		"18 fay", " 18  FAYERWEATHER STREET ", "18 fayerweather stre", "18 fayerweather cambridge", "fayerweather",
		"18 Fayerweather St. Apt 2, Cambridge, Massachusetts 02138-1234, USA", "18 Fayerweather St #2",
	} {
		assert.Equal(t, expected, suggestAddresses(agent, query), query)
	}
}

func TestAddressNumberMatchesWithAnySeparator(t *testing.T) {
	_, agent := startAddressServer(t)

	for query, expected := range map[string]string{
		"11a canon ave":       "address: 11-A Cañon Avenue, Cambridge, MA 02139",
		"14 1/2 n alder road": "address: 14-1/2 North Alder Rd, Cambridge, MA 02139",
	} {
		assert.Equal(t, []string{expected}, describeAddressSuggestions(agent, query), query)
	}
}

func TestAddressSuggestionSaysWhenItIsOnlyACenter(t *testing.T) {
	_, agent := startAddressServer(t)

	for query, expected := range map[string]string{
		"02139":                           "postalCode: Cambridge, MA 02139",
		"somerville massachusetts":        "city: Somerville, MA",
		"19 Fayerweather St Cambridge MA": "city: Cambridge, MA",
		"19 Broadway, Cambridge, MA":      "city: Cambridge, MA",
		"19 Elm St, Cambridge, MA 02138":  "postalCode: Cambridge, MA 02138",
	} {
		assert.Equal(t, []string{expected}, describeAddressSuggestions(agent, query), query)
	}
}

func TestAddressSuggestionsStartWithTheLargestCity(t *testing.T) {
	_, agent := startAddressServer(t)

	assert.Equal(t, "city: Boston, MA", describeAddressSuggestions(agent, "bost")[0])
}

func TestAddressWithoutAMatchIsNeverGuessed(t *testing.T) {
	_, agent := startAddressServer(t)

	for _, query := range []string{"19 Fayerweather St", "1 Fayerweather St", "18 Fayerweather Ave", "5 Madison Ct", "18 f%", "%", ", ,"} {
		assert.Empty(t, suggestAddresses(agent, query), query)
	}
}

func TestAddressImportCanBeRepeated(t *testing.T) {
	server := testserver.StartServer(t)

	firstReport := importAddresses(t, server, addressFileContent)
	secondReport := importAddresses(t, server, addressFileContent)

	assert.Equal(t, geocode.ImportReport{ImportedRowCount: 6, AddedAddressCount: 5}, firstReport)
	assert.Equal(t, geocode.ImportReport{ImportedRowCount: 6}, secondReport)
	assert.Equal(t, 5, server.CountRows("addresses"))
}

func TestAddressImportCorrectsAPosition(t *testing.T) {
	server, agent := startAddressServer(t)

	importAddresses(t, server, strings.ReplaceAll(addressFileContent, "42.38", "42.39"))

	assert.InDelta(t, 42.39, suggestAddresses(agent, "18 Fayerweather")[0].Lat, 0)
}

func TestAddressImportReportsProgressPerBatch(t *testing.T) {
	server := testserver.StartServer(t)
	content := addressFileContent + strings.Repeat("-71.1,42.3,1,Elm St,,Cambridge,,MA,02139\n", 5000)
	var rowCounts []int

	_, err := server.App.Geocoder.ImportAddresses(t.Context(), strings.NewReader(content), func(rowCount int) {
		rowCounts = append(rowCounts, rowCount)
	})

	require.NoError(t, err)
	assert.Equal(t, []int{5000, 5006}, rowCounts)
}

func TestAddressIsLocatedByTheIndexAndThenByItsPostalCode(t *testing.T) {
	server, _ := startAddressServer(t)
	postalCode, _ := geocode.LookUpPostalCode("02138")

	actual, err := geocode.LocateAddresses(t.Context(), server.Database.Pool, []geocode.Address{
		{Street: "19 Fayerweather St"},
		{Street: "18 Fayerweather Street Unit 3", PostalCode: "02138"},
		{Street: "18 Fayerweather St", City: "Cambridge", State: "MA"},
		{Street: "19 Fayerweather St", PostalCode: "02138"},
	})

	require.NoError(t, err)
	indexed := &geocode.Coordinates{Lat: 42.38, Lng: -71.13}
	assert.Equal(t, []*geocode.Coordinates{nil, indexed, indexed, &postalCode.Coordinates}, actual)
}

func TestAddressThatACityHasTwiceIsNotLocatedWithoutAPostalCode(t *testing.T) {
	server, _ := startAddressServer(t)

	actual, err := geocode.LocateAddresses(t.Context(), server.Database.Pool, []geocode.Address{
		{Street: "5 Washington St", City: "Boston", State: "MA"},
	})

	require.NoError(t, err)
	assert.Nil(t, actual[0])
}
