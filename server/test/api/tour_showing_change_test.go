package api_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"github.com/keyhour/keyhour/server/internal/httpapi/openapi"
	"github.com/keyhour/keyhour/server/test/testserver"
)

func TestTourFollowsARescheduledShowing(t *testing.T) {
	scenario := startTourScenario(t)
	mlsNumbers := scenario.createStopListings("auto", 3)
	tour := scenario.bookTour(mlsNumbers...)

	scenario.agent.RescheduleShowing(*tour.Stops[0].ShowingID, testserver.Tomorrow(14, 0)).RequireSuccess()

	tour = scenario.reloadTour(tour)
	assert.Equal(t, []string{mlsNumbers[1], mlsNumbers[2], mlsNumbers[0]}, tour.StopOrder)
	assert.Equal(t, []time.Time{testserver.Tomorrow(10, 40), testserver.Tomorrow(11, 20), testserver.Tomorrow(14, 0)}, listTourStarts(tour.Stops))
}

func TestTourFlagsAStopThatARescheduleMakesLate(t *testing.T) {
	scenario := startTourScenario(t)
	tour := scenario.bookTour(scenario.createStopListings("auto", 2)...)

	scenario.agent.RescheduleShowing(*tour.Stops[0].ShowingID, testserver.Tomorrow(10, 15)).RequireSuccess()

	assert.Equal(t, &openapi.TourConflict{Reason: "late", LateMin: new(14)}, scenario.reloadTour(tour).Stops[1].Conflict)
}

func TestTourFlagsAPlannedTimeThatAnotherAgentTook(t *testing.T) {
	scenario := startTourScenario(t)
	tour := scenario.createTour(buildTourStops(scenario.createStopListings("auto", 2)...)...)

	scenario.CreateAgent("Sam Rivera").BookShowing(tour.Stops[1].MLSNumber, tour.Stops[1].Start)

	assert.Equal(t, []string{"", "slot_full"}, listTourConflicts(scenario.reloadTour(tour).Stops))
}

func TestTourGivesUpAPlannedMoveWhenTheShowingIsConfirmed(t *testing.T) {
	scenario := startTourScenario(t)
	mlsNumbers := scenario.createStopListings("agent", 2)
	plan := scenario.optimizeTour(buildTourStop(mlsNumbers[0]), bookTourStop(scenario.agent, mlsNumbers[1], testserver.Tomorrow(15, 0)))
	tour := scenario.createTour(copyTourStops(plan.Stops)...)

	scenario.listingAgent.DecideShowing(*tour.Stops[1].ShowingID, "yes").RequireSuccess()

	assert.Equal(t, testserver.Tomorrow(15, 0), scenario.requestStops(tour).Tour.Stops[1].Start)
}

func TestTourDropsAStopAndKeepsTheOtherTimes(t *testing.T) {
	changeByName := map[string]func(tourScenario, uuid.UUID) testserver.Response{
		"declined": func(scenario tourScenario, showingID uuid.UUID) testserver.Response {
			return scenario.listingAgent.DecideShowing(showingID, "no")
		},
		"cancelled": func(scenario tourScenario, showingID uuid.UUID) testserver.Response {
			return scenario.agent.PostShowingAction(showingID, "cancel", testserver.JSON{})
		},
		"moved to another day": func(scenario tourScenario, showingID uuid.UUID) testserver.Response {
			return scenario.agent.RescheduleShowing(showingID, testserver.Today(15, 0))
		},
	}
	for name, changeShowing := range changeByName {
		t.Run(name, func(t *testing.T) {
			scenario := startTourScenario(t)
			mlsNumbers := scenario.createStopListings("agent", 3)
			tour := scenario.bookTour(mlsNumbers...)

			changeShowing(scenario, *tour.Stops[1].ShowingID).RequireSuccess()

			tour = scenario.reloadTour(tour)
			assert.Equal(t, []string{mlsNumbers[1]}, listTourMLSNumbers(tour.DroppedStops))
			assert.Equal(t, []time.Time{testserver.Tomorrow(10, 0), testserver.Tomorrow(11, 20)}, listTourStarts(tour.Stops))
			assert.Equal(t, 10, tour.TotalDriveMin)
		})
	}
}

func TestTourDropsARequestThatWasNotAnsweredByItsStart(t *testing.T) {
	scenario := startTourScenario(t)
	mlsNumbers := scenario.createStopListings("agent", 2)
	tour := scenario.bookTour(mlsNumbers...)

	scenario.Clock.SetTime(tour.Stops[1].Start)

	assert.Equal(t, mlsNumbers, listTourMLSNumbers(scenario.reloadTour(tour).DroppedStops))
}

func TestTourGivesADeclinedListingAnotherTimeWhenItIsSavedAgain(t *testing.T) {
	scenario := startTourScenario(t)
	mlsNumbers := scenario.createStopListings("agent", 3)
	tour := scenario.bookTour(mlsNumbers...)
	scenario.listingAgent.DecideShowing(*tour.Stops[2].ShowingID, "no").RequireSuccess()

	tour = scenario.updateTour(tour, append(copyTourStops(tour.Stops[:2]), buildTourStop(mlsNumbers[2]))...)

	assert.Empty(t, tour.DroppedStops)
	assert.Equal(t, []time.Time{testserver.Tomorrow(10, 0), testserver.Tomorrow(10, 40), testserver.Tomorrow(11, 50)}, listTourStarts(tour.Stops))
}

func TestTourKeepsAStopDroppedWhenItIsSavedWithItsDeclinedShowing(t *testing.T) {
	scenario := startTourScenario(t)
	mlsNumbers := scenario.createStopListings("agent", 2)
	tour := scenario.bookTour(mlsNumbers...)
	scenario.listingAgent.DecideShowing(*tour.Stops[0].ShowingID, "no").RequireSuccess()

	tour = scenario.updateTour(tour, copyTourStops(tour.Stops)...)

	assert.Equal(t, mlsNumbers[:1], listTourMLSNumbers(tour.DroppedStops))
}

func TestTourStaysReadableWhenAListingLosesItsLocation(t *testing.T) {
	scenario := startTourScenario(t)
	mlsNumbers := scenario.createStopListings("auto", 2)
	tour := scenario.bookTour(mlsNumbers...)

	scenario.ExecuteSQL(`UPDATE listings SET lat = NULL, lng = NULL, postal_code = '' WHERE mls_number = $1`, mlsNumbers[0])

	assert.Equal(t, listTourStarts(tour.Stops), listTourStarts(scenario.reloadTour(tour).Stops))
}
