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
	s := startTourScenario(t)
	plan := s.optimizeTour(
		buildTourStop(s.createHome("auto", 1)),
		buildTourStop(s.createHome("agent", 2)),
		bookTourStop(s.agent, s.createHome("agent", 3), testserver.Tomorrow(16, 0)),
		bookTourStop(s.agent, s.createHome("auto", 4), testserver.Tomorrow(13, 0)),
	)

	result := s.requestStops(s.createTour(copyTourStops(plan.Stops)...))

	assert.Equal(t, []string{"confirmed", "requested", "rescheduled", "unchanged"}, listTourOutcomes(result))
}

func TestTourRequestBooksEveryStopOfAConflictFreePlan(t *testing.T) {
	s := startTourScenario(t)
	homes := s.createHomes("agent", 12)
	s.changeSettings(homes[0], testserver.JSON{"minNoticeMin": 180})
	s.changeSettings(homes[2], testserver.JSON{"bufferMin": 15})
	s.listingAgent.BookShowing(homes[2], testserver.Tomorrow(9, 30))
	s.blockTime(homes[5], testserver.Tomorrow(10, 0), testserver.Tomorrow(13, 0))
	s.changeSettings(homes[9], testserver.JSON{"closeHour": 12})
	stops := buildTourStops(mapTourItems([]int{11, 0, 10, 1, 9, 2, 8, 3, 7, 4, 6}, func(index int) string { return homes[index] })...)
	stops = append(stops, bookTourStop(s.agent, homes[5], testserver.Tomorrow(17, 0)))
	for _, stop := range stops {
		stop["durationMin"] = 15
	}
	s.departure = testserver.Tomorrow(9, 0)
	s.Clock.SetTime(testserver.Tomorrow(8, 57))
	plan := s.optimizeTour(stops...)
	require.Equal(t, make([]string, 12), listTourConflicts(plan.Stops))

	result := s.requestStops(s.createTour(copyTourStops(plan.Stops)...))

	require.NotContains(t, listTourOutcomes(result), "failed")
	bookedStarts := mapTourItems(result.Tour.Stops, func(stop openapi.TourStop) time.Time { return *stop.ShowingStart })
	assert.Equal(t, listTourStarts(plan.Stops), bookedStarts)
}

func TestTourRequestSucceedsMinutesAfterAPlanAtTheMinimumNotice(t *testing.T) {
	s := startTourScenario(t)
	homes := s.createHomes("auto", 2)
	s.changeSettings(homes[0], testserver.JSON{"minNoticeMin": 120})
	s.Clock.SetTime(testserver.Tomorrow(9, 59))
	plan := s.optimizeTour(buildTourStops(homes...)...)
	s.Clock.AdvanceTime(5 * time.Minute)

	result := s.requestStops(s.createTour(copyTourStops(plan.Stops)...))

	assert.Equal(t, []string{"confirmed", "confirmed"}, listTourOutcomes(result))
}

func TestTourRequestRefusesOnlyTheStopFromAStalePicker(t *testing.T) {
	s := startTourScenario(t)
	homes := s.createHomes("auto", 2)
	s.changeSettings(homes[0], testserver.JSON{"minNoticeMin": 120})
	stops := buildTourStops(homes...)
	stops[0]["start"] = testserver.Tomorrow(12, 0)
	s.Clock.SetTime(testserver.Tomorrow(9, 59))
	tour := s.createTour(stops...)
	require.Nil(t, tour.Stops[0].Conflict)
	s.Clock.SetTime(testserver.Tomorrow(10, 1))

	result := s.requestStops(tour)

	require.Equal(t, []string{"failed", "confirmed"}, listTourOutcomes(result))
	assert.EqualValues(t, "minimum_notice", result.Results[0].Error.Code)
}

func TestTourRequestKeepsAShowingWhoseNewTimeIsTaken(t *testing.T) {
	s := startTourScenario(t)
	homes := s.createHomes("agent", 2)
	plan := s.optimizeTour(bookTourStop(s.agent, homes[0], testserver.Tomorrow(15, 0)), buildTourStop(homes[1]))
	tour := s.createTour(copyTourStops(plan.Stops)...)
	s.CreateAgent("Sam Rivera").BookShowing(homes[0], testserver.Tomorrow(10, 0))

	result := s.requestStops(tour).Results[0]

	assert.EqualValues(t, "slot_full", result.Error.Code)
	assert.Equal(t, testserver.Tomorrow(15, 0), s.agent.GetShowing(*result.ShowingID).Start)
}

func TestTourRequestChangesNothingWhenRepeated(t *testing.T) {
	s := startTourScenario(t)
	homes := s.createHomes("agent", 2)
	plan := s.optimizeTour(bookTourStop(s.agent, homes[0], testserver.Tomorrow(15, 0)), buildTourStop(homes[1]))
	tour := s.requestStops(s.createTour(copyTourStops(plan.Stops)...)).Tour

	result := s.requestStops(tour)

	assert.Equal(t, []string{"unchanged", "unchanged"}, listTourOutcomes(result))
	assert.Equal(t, tour, result.Tour)
}

func TestTourRequestSkipsADeclinedStop(t *testing.T) {
	s := startTourScenario(t)
	tour := s.bookTour(s.createHomes("agent", 2)...)
	s.listingAgent.DecideShowing(*tour.Stops[0].ShowingID, "no").RequireSuccess()

	assert.Equal(t, []string{"unchanged"}, listTourOutcomes(s.requestStops(tour)))
}

func TestTourRequestsAtOnceBookEachStopOnce(t *testing.T) {
	s := startTourScenario(t)
	homes := s.createHomes("auto", 3)
	for _, home := range homes {
		s.changeSettings(home, testserver.JSON{"maxConcurrent": 5})
	}
	tour := s.createTour(buildTourStops(homes...)...)

	var requests sync.WaitGroup
	for range 5 {
		requests.Go(func() { assert.NotContains(t, listTourOutcomes(s.requestStops(tour)), "failed") })
	}
	requests.Wait()

	assert.Equal(t, 3, s.CountRows("showings"))
}

func TestTourRequestsInOppositeOrdersDoNotDeadlock(t *testing.T) {
	s := startTourScenario(t)
	homes := s.createHomes("auto", 6)
	outboundTour := s.createTour(buildTourStops(homes...)...)
	slices.Reverse(homes)
	s.departure = testserver.Today(9, 50)
	inboundTour := s.createTour(buildTourStops(homes...)...)

	var requests sync.WaitGroup
	requests.Go(func() { s.requestStops(outboundTour) })
	requests.Go(func() { s.requestStops(inboundTour) })
	requests.Wait()

	assert.Equal(t, 12, s.CountRows("showings"))
}
