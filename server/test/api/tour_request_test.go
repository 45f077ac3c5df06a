package api_test

import (
	"slices"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"github.com/keyhour/keyhour/server/internal/httpapi/openapi"
	"github.com/keyhour/keyhour/server/test/testserver"
)

func listTourOutcomes(result openapi.TourRequestResult) []string {
	return mapTourItems(result.Results, func(stop openapi.StopRequestResult) string { return string(stop.Outcome) })
}

func TestTourRequestReportsEachStopsOutcome(t *testing.T) {
	scenario := startTourScenario(t)
	plan := scenario.optimizeTour(
		buildTourStop(scenario.createStopListing("auto", 1)),
		buildTourStop(scenario.createStopListing("agent", 2)),
		bookTourStop(scenario.agent, scenario.createStopListing("agent", 3), testserver.Tomorrow(16, 0)),
		bookTourStop(scenario.agent, scenario.createStopListing("auto", 4), testserver.Tomorrow(13, 0)),
	)

	result := scenario.requestStops(scenario.createTour(copyTourStops(plan.Stops)...))

	assert.Equal(t, []string{"confirmed", "requested", "rescheduled", "unchanged"}, listTourOutcomes(result))
}

func TestTourRequestBooksEveryStopOfAConflictFreePlan(t *testing.T) {
	scenario := startTourScenario(t)
	mlsNumbers := scenario.createStopListings("agent", 12)
	scenario.changeSettings(mlsNumbers[0], testserver.JSON{"minNoticeMin": 180})
	scenario.changeSettings(mlsNumbers[2], testserver.JSON{"bufferMin": 15})
	scenario.listingAgent.BookShowing(mlsNumbers[2], testserver.Tomorrow(9, 30))
	scenario.blockTime(mlsNumbers[5], testserver.Tomorrow(10, 0), testserver.Tomorrow(13, 0))
	scenario.changeSettings(mlsNumbers[9], testserver.JSON{"closeHour": 12})
	stops := buildTourStops(mapTourItems([]int{11, 0, 10, 1, 9, 2, 8, 3, 7, 4, 6}, func(index int) string { return mlsNumbers[index] })...)
	stops = append(stops, bookTourStop(scenario.agent, mlsNumbers[5], testserver.Tomorrow(17, 0)))
	for _, stop := range stops {
		stop["durationMin"] = 15
	}
	scenario.departure = testserver.Tomorrow(9, 0)
	scenario.Clock.SetTime(testserver.Tomorrow(8, 57))
	plan := scenario.optimizeTour(stops...)
	require.Equal(t, make([]string, 12), listTourConflicts(plan.Stops))

	result := scenario.requestStops(scenario.createTour(copyTourStops(plan.Stops)...))

	require.NotContains(t, listTourOutcomes(result), "failed")
	bookedStarts := mapTourItems(result.Tour.Stops, func(stop openapi.TourStop) time.Time { return *stop.ShowingStart })
	assert.Equal(t, listTourStarts(plan.Stops), bookedStarts)
}

func TestTourRequestSucceedsMinutesAfterAPlanAtTheMinimumNotice(t *testing.T) {
	scenario := startTourScenario(t)
	mlsNumbers := scenario.createStopListings("auto", 2)
	scenario.changeSettings(mlsNumbers[0], testserver.JSON{"minNoticeMin": 120})
	scenario.Clock.SetTime(testserver.Tomorrow(9, 59))
	plan := scenario.optimizeTour(buildTourStops(mlsNumbers...)...)
	scenario.Clock.AdvanceTime(5 * time.Minute)

	result := scenario.requestStops(scenario.createTour(copyTourStops(plan.Stops)...))

	assert.Equal(t, []string{"confirmed", "confirmed"}, listTourOutcomes(result))
}

func TestTourRequestRefusesOnlyTheStopFromAStalePicker(t *testing.T) {
	scenario := startTourScenario(t)
	mlsNumbers := scenario.createStopListings("auto", 2)
	scenario.changeSettings(mlsNumbers[0], testserver.JSON{"minNoticeMin": 120})
	stops := buildTourStops(mlsNumbers...)
	stops[0]["start"] = testserver.Tomorrow(12, 0)
	scenario.Clock.SetTime(testserver.Tomorrow(9, 59))
	tour := scenario.createTour(stops...)
	require.Nil(t, tour.Stops[0].Conflict)
	scenario.Clock.SetTime(testserver.Tomorrow(10, 1))

	result := scenario.requestStops(tour)

	require.Equal(t, []string{"failed", "confirmed"}, listTourOutcomes(result))
	assert.EqualValues(t, "minimum_notice", result.Results[0].Error.Code)
}

func TestTourRequestKeepsAShowingWhoseNewTimeIsTaken(t *testing.T) {
	scenario := startTourScenario(t)
	mlsNumbers := scenario.createStopListings("agent", 2)
	plan := scenario.optimizeTour(bookTourStop(scenario.agent, mlsNumbers[0], testserver.Tomorrow(15, 0)), buildTourStop(mlsNumbers[1]))
	tour := scenario.createTour(copyTourStops(plan.Stops)...)
	scenario.CreateAgent("Sam Rivera").BookShowing(mlsNumbers[0], testserver.Tomorrow(10, 0))

	result := scenario.requestStops(tour).Results[0]

	assert.EqualValues(t, "slot_full", result.Error.Code)
	assert.Equal(t, testserver.Tomorrow(15, 0), scenario.agent.GetShowing(*result.ShowingID).Start)
}

func TestTourRequestChangesNothingWhenRepeated(t *testing.T) {
	scenario := startTourScenario(t)
	mlsNumbers := scenario.createStopListings("agent", 2)
	plan := scenario.optimizeTour(bookTourStop(scenario.agent, mlsNumbers[0], testserver.Tomorrow(15, 0)), buildTourStop(mlsNumbers[1]))
	tour := scenario.requestStops(scenario.createTour(copyTourStops(plan.Stops)...)).Tour

	result := scenario.requestStops(tour)

	assert.Equal(t, []string{"unchanged", "unchanged"}, listTourOutcomes(result))
	assert.Equal(t, tour, result.Tour)
}

func TestTourRequestSkipsADeclinedStop(t *testing.T) {
	scenario := startTourScenario(t)
	tour := scenario.bookTour(scenario.createStopListings("agent", 2)...)
	scenario.listingAgent.DecideShowing(*tour.Stops[0].ShowingID, "no").RequireSuccess()

	assert.Equal(t, []string{"unchanged"}, listTourOutcomes(scenario.requestStops(tour)))
}

func TestTourRequestsAtOnceBookEachStopOnce(t *testing.T) {
	scenario := startTourScenario(t)
	mlsNumbers := scenario.createStopListings("auto", 3)
	for _, mlsNumber := range mlsNumbers {
		scenario.changeSettings(mlsNumber, testserver.JSON{"maxConcurrent": 5})
	}
	tour := scenario.createTour(buildTourStops(mlsNumbers...)...)

	var requests sync.WaitGroup
	for range 5 {
		requests.Go(func() { assert.NotContains(t, listTourOutcomes(scenario.requestStops(tour)), "failed") })
	}
	requests.Wait()

	assert.Equal(t, 3, scenario.CountRows("showings"))
}

func TestTourRequestsInOppositeOrdersDoNotDeadlock(t *testing.T) {
	scenario := startTourScenario(t)
	mlsNumbers := scenario.createStopListings("auto", 6)
	outboundTour := scenario.createTour(buildTourStops(mlsNumbers...)...)
	slices.Reverse(mlsNumbers)
	scenario.departure = testserver.Today(9, 50)
	inboundTour := scenario.createTour(buildTourStops(mlsNumbers...)...)

	var requests sync.WaitGroup
	requests.Go(func() { scenario.requestStops(outboundTour) })
	requests.Go(func() { scenario.requestStops(inboundTour) })
	requests.Wait()

	assert.Equal(t, 12, scenario.CountRows("showings"))
}
