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
func requireTourRefusal(t *testing.T, s tourScenario, body testserver.JSON, field, expectedText string) {
	t.Helper()
	requireTourFieldMessage(t, s.agent.Post("/tours/optimize", body), field, expectedText)
	requireTourFieldMessage(t, s.agent.Post("/tours", body), field, expectedText)
}

func requireTourFieldMessage(t *testing.T, response testserver.Response, field, expectedText string) {
	t.Helper()
	require.Contains(t, response.RequireError(http.StatusBadRequest, "invalid_input").Fields[field], expectedText)
}

func TestTourNeedsTwoStops(t *testing.T) {
	s := startTourScenario(t)

	requireTourRefusal(t, s, s.buildBody(buildTourStop(s.createHome("auto", 1))), "stops", "at least 2 stops")
}

func TestTourHasAtMostTwelveStops(t *testing.T) {
	s := startTourScenario(t)

	requireTourRefusal(t, s, s.buildBody(buildTourStops(s.createHomes("auto", 13)...)...), "stops", "at most 12 stops")
}

func TestTourRefusesARepeatedListing(t *testing.T) {
	s := startTourScenario(t)
	home := s.createHome("auto", 1)

	requireTourRefusal(t, s, s.buildBody(buildTourStops(home, home)...), "stops", "42 Lakeview Ave is in this tour twice")
}

func TestTourRefusesAnUnknownListing(t *testing.T) {
	s := startTourScenario(t)

	requireTourRefusal(t, s, s.buildBody(buildTourStops("404", s.createHome("auto", 1))...), "stops", "couldn't find listing 404")
}

func TestTourRefusesAListingThatCannotBeLocated(t *testing.T) {
	s := startTourScenario(t)
	homes := s.createHomes("auto", 2)
	s.ExecuteSQL(`UPDATE listings SET lat = NULL, lng = NULL, postal_code = '' WHERE mls_number = $1`, homes[1])

	requireTourRefusal(t, s, s.buildBody(buildTourStops(homes...)...), "stops", "on the map")
}

func TestTourRefusesAnotherAgentsShowing(t *testing.T) {
	s := startTourScenario(t)
	homes := s.createHomes("auto", 2)
	stop := bookTourStop(s.CreateAgent("Sam Rivera"), homes[0], testserver.Tomorrow(10, 0))

	requireTourRefusal(t, s, s.buildBody(stop, buildTourStop(homes[1])), "stops", "isn't one of yours")
}

func TestTourRefusesAnUnknownShowing(t *testing.T) {
	s := startTourScenario(t)
	stops := buildTourStops(s.createHomes("auto", 2)...)
	stops[0]["showingId"] = uuid.New()

	requireTourRefusal(t, s, s.buildBody(stops...), "stops", "isn't one of yours")
}

func TestTourRefusesAShowingOfAnotherListing(t *testing.T) {
	s := startTourScenario(t)
	stops := buildTourStops(s.createHomes("auto", 2)...)
	stops[0]["showingId"] = s.agent.BookShowing(s.createHome("auto", 3), testserver.Tomorrow(10, 0)).ID

	requireTourRefusal(t, s, s.buildBody(stops...), "stops", "at another listing")
}

func TestTourRefusesAShowingOfAnotherDay(t *testing.T) {
	s := startTourScenario(t)
	homes := s.createHomes("auto", 2)
	stop := bookTourStop(s.agent, homes[0], testserver.Today(17, 0))

	requireTourRefusal(t, s, s.buildBody(stop, buildTourStop(homes[1])), "stops", "on another day")
}

func TestTourRefusesAPastDate(t *testing.T) {
	s := startTourScenario(t)
	s.departure = testserver.Today(0, 0).Add(-time.Minute)

	requireTourRefusal(t, s, s.buildBody(buildTourStops(s.createHomes("auto", 2)...)...), "departure", "date has passed")
}

func TestTourRefusesADateThatCannotBeBookedYet(t *testing.T) {
	s := startTourScenario(t)
	s.departure = testserver.Today(10, 0).AddDate(0, 0, 61)

	requireTourRefusal(t, s, s.buildBody(buildTourStops(s.createHomes("auto", 2)...)...), "departure", "up to 60 days ahead")
}

func TestTourRefusesAStartOnAnotherDate(t *testing.T) {
	s := startTourScenario(t)
	stops := buildTourStops(s.createHomes("auto", 2)...)
	stops[1]["start"] = testserver.Today(15, 0)

	requireTourFieldMessage(t, s.agent.Post("/tours", s.buildBody(stops...)), "stops", "doesn't fit on the tour's date")
}

func TestTourRefusesAnotherAgentsBuyer(t *testing.T) {
	s := startTourScenario(t)
	s.buyer = s.listingAgent.InviteBuyer("Lee Park")

	response := s.agent.Post("/tours", s.buildBody(buildTourStops(s.createHomes("auto", 2)...)...))

	requireTourFieldMessage(t, response, "buyerClientId", "one of your buyers")
}

func TestTourRefusesAShowingOfAnotherTour(t *testing.T) {
	s := startTourScenario(t)
	otherTour := s.bookTour(s.createHomes("auto", 2)...)

	response := s.agent.Post("/tours", s.buildBody(copyTourStops(otherTour.Stops)...))

	requireTourFieldMessage(t, response, "stops", "already in another tour")
}

func TestTourRefusesAShowingForAnotherBuyer(t *testing.T) {
	s := startTourScenario(t)
	deletedTour := s.bookTour(s.createHomes("auto", 2)...)
	s.agent.Delete(getTourPath(deletedTour)).RequireSuccess()
	s.buyer = s.agent.InviteBuyer("Lee Park")

	response := s.agent.Post("/tours", s.buildBody(copyTourStops(deletedTour.Stops)...))

	requireTourFieldMessage(t, response, "stops", "for another buyer")
}
