package api_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"github.com/keyhour/keyhour/server/test/testserver"
)

// requireTourRefusal checks that both previewing and saving body fail with expectedText for field.
func requireTourRefusal(t *testing.T, scenario tourScenario, body testserver.JSON, field, expectedText string) {
	t.Helper()
	requireTourFieldMessage(t, scenario.agent.Post("/tours/optimize", body), field, expectedText)
	requireTourFieldMessage(t, scenario.agent.Post("/tours", body), field, expectedText)
}

func requireTourFieldMessage(t *testing.T, response testserver.Response, field, expectedText string) {
	t.Helper()
	require.Contains(t, response.RequireError(http.StatusBadRequest, "invalid_input").Fields[field], expectedText)
}

func TestTourNeedsTwoStops(t *testing.T) {
	scenario := startTourScenario(t)

	requireTourRefusal(t, scenario, scenario.buildBody(buildTourStop(scenario.createStopListing("auto", 1))), "stops", "at least 2 stops")
}

func TestTourHasAtMostTwelveStops(t *testing.T) {
	scenario := startTourScenario(t)

	requireTourRefusal(t, scenario, scenario.buildBody(buildTourStops(scenario.createStopListings("auto", 13)...)...), "stops", "at most 12 stops")
}

func TestTourRefusesARepeatedListing(t *testing.T) {
	scenario := startTourScenario(t)
	mlsNumber := scenario.createStopListing("auto", 1)

	requireTourRefusal(t, scenario, scenario.buildBody(buildTourStops(mlsNumber, mlsNumber)...), "stops", "42 Lakeview Ave is in this tour twice")
}

func TestTourRefusesAnUnknownListing(t *testing.T) {
	scenario := startTourScenario(t)

	requireTourRefusal(t, scenario, scenario.buildBody(buildTourStops("404", scenario.createStopListing("auto", 1))...), "stops", "couldn't find listing 404")
}

func TestTourRefusesAListingThatCannotBeLocated(t *testing.T) {
	scenario := startTourScenario(t)
	mlsNumbers := scenario.createStopListings("auto", 2)
	scenario.ExecuteSQL(`UPDATE listings SET lat = NULL, lng = NULL, postal_code = '' WHERE mls_number = $1`, mlsNumbers[1])

	requireTourRefusal(t, scenario, scenario.buildBody(buildTourStops(mlsNumbers...)...), "stops", "on the map")
}

func TestTourRefusesAnotherAgentsShowing(t *testing.T) {
	scenario := startTourScenario(t)
	mlsNumbers := scenario.createStopListings("auto", 2)
	stop := bookTourStop(scenario.CreateAgent("Sam Rivera"), mlsNumbers[0], testserver.Tomorrow(10, 0))

	requireTourRefusal(t, scenario, scenario.buildBody(stop, buildTourStop(mlsNumbers[1])), "stops", "isn't one of yours")
}

func TestTourRefusesAnUnknownShowing(t *testing.T) {
	scenario := startTourScenario(t)
	stops := buildTourStops(scenario.createStopListings("auto", 2)...)
	stops[0]["showingId"] = uuid.New()

	requireTourRefusal(t, scenario, scenario.buildBody(stops...), "stops", "isn't one of yours")
}

func TestTourRefusesAShowingOfAnotherListing(t *testing.T) {
	scenario := startTourScenario(t)
	stops := buildTourStops(scenario.createStopListings("auto", 2)...)
	stops[0]["showingId"] = scenario.agent.BookShowing(scenario.createStopListing("auto", 3), testserver.Tomorrow(10, 0)).ID

	requireTourRefusal(t, scenario, scenario.buildBody(stops...), "stops", "at another listing")
}

func TestTourRefusesAShowingOfAnotherDay(t *testing.T) {
	scenario := startTourScenario(t)
	mlsNumbers := scenario.createStopListings("auto", 2)
	stop := bookTourStop(scenario.agent, mlsNumbers[0], testserver.Today(17, 0))

	requireTourRefusal(t, scenario, scenario.buildBody(stop, buildTourStop(mlsNumbers[1])), "stops", "on another day")
}

func TestTourRefusesAPastDate(t *testing.T) {
	scenario := startTourScenario(t)
	scenario.departure = testserver.Today(0, 0).Add(-time.Minute)

	requireTourRefusal(t, scenario, scenario.buildBody(buildTourStops(scenario.createStopListings("auto", 2)...)...), "departure", "date has passed")
}

func TestTourRefusesADateThatCannotBeBookedYet(t *testing.T) {
	scenario := startTourScenario(t)
	scenario.departure = testserver.Today(10, 0).AddDate(0, 0, 61)

	requireTourRefusal(t, scenario, scenario.buildBody(buildTourStops(scenario.createStopListings("auto", 2)...)...), "departure", "up to 60 days ahead")
}

func TestTourRefusesAStartOnAnotherDate(t *testing.T) {
	scenario := startTourScenario(t)
	stops := buildTourStops(scenario.createStopListings("auto", 2)...)
	stops[1]["start"] = testserver.Today(15, 0)

	requireTourFieldMessage(t, scenario.agent.Post("/tours", scenario.buildBody(stops...)), "stops", "doesn't fit on the tour's date")
}

func TestTourRefusesAnotherAgentsBuyer(t *testing.T) {
	scenario := startTourScenario(t)
	scenario.buyer = scenario.listingAgent.InviteBuyer("Lee Park")

	response := scenario.agent.Post("/tours", scenario.buildBody(buildTourStops(scenario.createStopListings("auto", 2)...)...))

	requireTourFieldMessage(t, response, "buyerClientId", "one of your buyers")
}

func TestTourRefusesAShowingOfAnotherTour(t *testing.T) {
	scenario := startTourScenario(t)
	otherTour := scenario.bookTour(scenario.createStopListings("auto", 2)...)

	response := scenario.agent.Post("/tours", scenario.buildBody(copyTourStops(otherTour.Stops)...))

	requireTourFieldMessage(t, response, "stops", "already in another tour")
}

func TestTourRefusesAShowingForAnotherBuyer(t *testing.T) {
	scenario := startTourScenario(t)
	deletedTour := scenario.bookTour(scenario.createStopListings("auto", 2)...)
	scenario.agent.Delete(getTourPath(deletedTour)).RequireSuccess()
	scenario.buyer = scenario.agent.InviteBuyer("Lee Park")

	response := scenario.agent.Post("/tours", scenario.buildBody(copyTourStops(deletedTour.Stops)...))

	requireTourFieldMessage(t, response, "stops", "for another buyer")
}
