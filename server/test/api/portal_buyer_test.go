package api_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"github.com/keyhour/keyhour/server/internal/httpapi/openapi"
	"github.com/keyhour/keyhour/server/internal/store"
	"github.com/keyhour/keyhour/server/test/testserver"
)

func startBuyerScenario(t *testing.T) (testserver.Scenario, testserver.PortalUser) {
	t.Helper()
	scenario := testserver.StartScenario(t, store.ApprovalModeAuto)
	return scenario, scenario.AcceptInvite(scenario.ShowingAgent.InviteBuyer("Ben Ito"))
}

func bookBuyerShowing(scenario testserver.Scenario, buyer openapi.ClientLink, start time.Time) openapi.Showing {
	body := testserver.JSON{"mlsNumber": scenario.MLSNumber, "start": start, "durationMin": 30, "buyerClientId": buyer.ClientID}
	return testserver.DecodeBody[openapi.Showing](scenario.ShowingAgent.Post("/showings", body))
}

// insertBuyerTour adds a tour with the stop of showing, and an unrequested stop tomorrow at 11:00.
func insertBuyerTour(scenario testserver.Scenario, buyer openapi.ClientLink, showing openapi.Showing) {
	tourID := store.GenerateID()
	scenario.ExecuteSQL(`
		INSERT INTO tours (id, agent_id, buyer_client_id, departure_at, time_zone, start_lat, start_lng, start_address)
		VALUES ($1, $2, $3, $4, $5, 41.5, -87.5, '1 Private Way')`,
		tourID, scenario.ShowingAgent.ID, buyer.ClientID, testserver.Tomorrow(9, 0), testserver.TimeZone)
	scenario.ExecuteSQL(`
		INSERT INTO tour_stops (tour_id, stop_index, mls_number, duration_min, planned_start_at, showing_id)
		VALUES ($1, 0, $2, 30, $3, $4), ($1, 1, $5, 30, $6, NULL)`,
		tourID, scenario.MLSNumber, showing.Start, showing.ID, scenario.CreateListing(scenario.ListingAgent, store.ApprovalModeAuto), testserver.Tomorrow(11, 0))
}

func TestPortalListsTheBuyersShowingsWithTheirAgent(t *testing.T) {
	scenario, buyer := startBuyerScenario(t)
	showing := bookBuyerShowing(scenario, buyer.Link, testserver.Tomorrow(10, 0))

	view := buyer.GetPortal().Buying[0]

	expected := openapi.BuyerShowing{ID: showing.ID, Listing: showing.Listing, Start: showing.Start, End: showing.End, Status: "confirmed"}
	assert.Equal(t, []openapi.BuyerShowing{expected}, view.Showings)
	assert.Equal(t, scenario.ShowingAgent.Phone, view.Agent.Phone)
}

func TestPortalListsTheBuyersTourWithItsTimes(t *testing.T) {
	scenario, buyer := startBuyerScenario(t)
	showing := bookBuyerShowing(scenario, buyer.Link, testserver.Tomorrow(10, 0))
	insertBuyerTour(scenario, buyer.Link, showing)

	tour := buyer.GetPortal().Buying[0].Tours[0]

	assert.Equal(t, "2027-06-15", tour.Date.String())
	assert.Equal(t, []openapi.BuyerTourStop{
		{Listing: showing.Listing, Start: showing.Start, End: showing.End, Status: &showing.Status},
		{Listing: tour.Stops[1].Listing, Start: testserver.Tomorrow(11, 0), End: testserver.Tomorrow(11, 30)},
	}, tour.Stops)
}

func TestPortalTourOmitsACancelledStop(t *testing.T) {
	scenario, buyer := startBuyerScenario(t)
	showing := bookBuyerShowing(scenario, buyer.Link, testserver.Tomorrow(10, 0))
	insertBuyerTour(scenario, buyer.Link, showing)

	scenario.ShowingAgent.PostShowingAction(showing.ID, "cancel", testserver.JSON{}).RequireSuccess()

	stops := buyer.GetPortal().Buying[0].Tours[0].Stops
	require.Len(t, stops, 1)
	assert.Equal(t, testserver.Tomorrow(11, 0), stops[0].Start)
}

func TestPortalIsUnchangedByAnotherBuyerOfTheSameAgent(t *testing.T) {
	scenario, buyer := startBuyerScenario(t)
	expected := buyer.GetPortal()

	otherBuyer := scenario.ShowingAgent.InviteBuyer("Cara Diaz")
	insertBuyerTour(scenario, otherBuyer, bookBuyerShowing(scenario, otherBuyer, testserver.Tomorrow(10, 0)))

	assert.Equal(t, expected, buyer.GetPortal())
}

func TestPortalSeparatesTheListingsAndAgentsOfOnePerson(t *testing.T) {
	scenario, client := startBuyerScenario(t)
	scenario.ListingAgent.InviteBuyer(client.Name)
	scenario.ListingAgent.InviteSeller(client.Name, scenario.MLSNumber)
	scenario.ListingAgent.InviteSeller(client.Name, scenario.CreateListing(scenario.ListingAgent, store.ApprovalModeAuto))
	bookBuyerShowing(scenario, client.Link, testserver.Tomorrow(10, 0))

	portal := client.GetPortal()

	assert.Len(t, portal.Buying[0].Showings, 1)
	assert.Empty(t, portal.Buying[1].Showings)
	assert.Len(t, portal.Selling[0].Activity.UpcomingShowings, 1)
	assert.Empty(t, portal.Selling[1].Activity.UpcomingShowings)
}
