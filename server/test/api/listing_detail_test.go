package api_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"github.com/keyhour/keyhour/server/internal/httpapi/openapi"
	"github.com/keyhour/keyhour/server/internal/store"
	"github.com/keyhour/keyhour/server/test/testserver"
)

func getListingDetails(scenario testserver.Scenario) openapi.Listing {
	return testserver.DecodeBody[openapi.Listing](scenario.ShowingAgent.Get(scenario.ListingPath))
}

func TestListingDetailNamesTheListingAgent(t *testing.T) {
	scenario := testserver.StartScenario(t, store.ApprovalModeAuto)

	detail := getListingDetails(scenario)

	assert.Equal(t, scenario.ListingAgent.Name, detail.ListingAgent.Name)
	assert.False(t, detail.IsListingAgent)
	assert.True(t, testserver.DecodeBody[openapi.Listing](scenario.ListingAgent.Get(scenario.ListingPath)).IsListingAgent)
}

func TestListingDetailGivesTheNextOpening(t *testing.T) {
	scenario := testserver.StartScenario(t, store.ApprovalModeAuto)
	patchListingSettings(scenario, testserver.JSON{"minNoticeMin": 120})
	scenario.ShowingAgent.BookShowing(scenario.MLSNumber, testserver.Today(10, 0))

	assert.Equal(t, new(testserver.Today(10, 30)), getListingDetails(scenario).NextOpening)
}

func TestListingDetailOmitsUnknownValues(t *testing.T) {
	scenario := testserver.StartScenario(t, store.ApprovalModeAuto)
	scenario.ExecuteSQL(`UPDATE listings SET price = NULL, beds = NULL, baths = NULL, lat = NULL, lng = NULL`)

	detail := testserver.DecodeBody[testserver.JSON](scenario.ShowingAgent.Get(scenario.ListingPath))

	for _, field := range []string{"price", "beds", "baths", "lat", "lng", "photo"} {
		assert.NotContains(t, detail, field)
	}
}

func TestListingThatIsNotBookableSaysWhy(t *testing.T) {
	statementByReason := map[openapi.UnbookableReason]string{
		"notActive":      `UPDATE listings SET status = 'pending'`,
		"comingSoon":     `UPDATE listings SET label = 'comingSoon'`,
		"noAgentAccount": `UPDATE users SET is_roster_active = false WHERE id IN (SELECT user_id FROM listing_managers)`,
		"paused":         `UPDATE listings SET paused = true`,
	}
	for expectedReason, statement := range statementByReason {
		t.Run(string(expectedReason), func(t *testing.T) {
			scenario := testserver.StartScenario(t, store.ApprovalModeAuto)
			scenario.ExecuteSQL(statement)

			assert.Equal(t, &expectedReason, getListingDetails(scenario).UnbookableReason)
			assert.Empty(t, listSlotsTomorrow(scenario, scenario.ShowingAgent, "").Items)
			scenario.ShowingAgent.RequestShowing(scenario.MLSNumber, testserver.Tomorrow(10, 0)).
				RequireError(http.StatusConflict, "listing_not_bookable")
		})
	}
}

func TestListingWithAnUnknownNumberIsNotFound(t *testing.T) {
	agent := testserver.StartServer(t).CreateAgent("Priya Nair")

	for _, route := range []string{"", "/settings", "/slots?date=2027-06-15&durationMin=30"} {
		agent.Get("/listings/1"+route).RequireError(http.StatusNotFound, "not_found")
	}
}
