package api_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"github.com/keyhour/keyhour/server/test/testserver"
)

func TestTourRequestLinksAShowingThatWasBookedSeparately(t *testing.T) {
	scenario := startTourScenario(t)
	mlsNumbers := scenario.createStopListings("agent", 2)
	tour := scenario.createTour(buildTourStops(mlsNumbers...)...)
	showing := scenario.agent.BookShowing(mlsNumbers[1], testserver.Tomorrow(14, 0))

	result := scenario.requestStops(tour)

	assert.Equal(t, []string{"requested", "unchanged"}, listTourOutcomes(result))
	assert.Equal(t, &showing.ID, result.Tour.Stops[1].ShowingID)
}

func TestTourRequestAssignsTheBuyerToALinkedShowing(t *testing.T) {
	scenario := startTourScenario(t)
	mlsNumbers := scenario.createStopListings("auto", 2)
	tour := scenario.createTour(buildTourStops(mlsNumbers...)...)
	showing := scenario.agent.BookShowing(mlsNumbers[1], testserver.Tomorrow(14, 0))

	scenario.requestStops(tour)

	assert.Equal(t, &scenario.buyer.ClientID, scenario.agent.GetShowing(showing.ID).BuyerClientID)
}

func TestTourRequestLinksNoUnrelatedShowing(t *testing.T) {
	start := testserver.Tomorrow(14, 0)
	for name, bookShowing := range map[string]func(scenario tourScenario, mlsNumber string){
		"of another agent": func(scenario tourScenario, mlsNumber string) {
			scenario.listingAgent.BookShowing(mlsNumber, start)
		},
		"on another day": func(scenario tourScenario, mlsNumber string) {
			scenario.agent.BookShowing(mlsNumber, testserver.Today(14, 0))
		},
		"cancelled": func(scenario tourScenario, mlsNumber string) {
			showing := scenario.agent.BookShowing(mlsNumber, start)
			scenario.agent.PostShowingAction(showing.ID, "cancel", testserver.JSON{}).RequireSuccess()
		},
		"for another buyer": func(scenario tourScenario, mlsNumber string) {
			buyer := scenario.agent.InviteBuyer("Ben Ito")
			body := testserver.JSON{"mlsNumber": mlsNumber, "start": start, "durationMin": 30, "buyerClientId": buyer.ClientID}
			scenario.agent.Post("/showings", body).RequireSuccess()
		},
		"in another tour": func(scenario tourScenario, mlsNumber string) {
			scenario.createTour(buildTourStop(scenario.createStopListing("auto", 1)), bookTourStop(scenario.agent, mlsNumber, start))
		},
	} {
		t.Run(name, func(t *testing.T) {
			scenario := startTourScenario(t)
			mlsNumbers := scenario.createStopListings("auto", 2)
			tour := scenario.createTour(buildTourStops(mlsNumbers...)...)
			bookShowing(scenario, mlsNumbers[1])

			assert.Equal(t, []string{"confirmed", "confirmed"}, listTourOutcomes(scenario.requestStops(tour)))
		})
	}
}
