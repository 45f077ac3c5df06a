package api_test

import (
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"github.com/keyhour/keyhour/server/internal/httpapi/openapi"
	"github.com/keyhour/keyhour/server/test/testserver"
)

func TestAcceptance07TourOptimization(t *testing.T) {
	scenario := startTourScenario(t)
	mlsNumbers := scenario.createStopListings("agent", 4)

	plan := scenario.optimizeTour(
		bookTourStop(scenario.agent, mlsNumbers[2], testserver.Tomorrow(10, 0)),
		bookTourStop(scenario.agent, mlsNumbers[0], testserver.Tomorrow(11, 0)),
		bookTourStop(scenario.agent, mlsNumbers[3], testserver.Tomorrow(12, 0)),
		bookTourStop(scenario.agent, mlsNumbers[1], testserver.Tomorrow(13, 0)),
	)

	assert.Equal(t, mlsNumbers, listTourMLSNumbers(plan.Stops))
	assert.Equal(t, 28, plan.OriginalDriveMin)
	assert.Equal(t, 16, plan.TotalDriveMin)
	for _, stop := range plan.Stops {
		assert.NotNil(t, stop.Listing.Lat, "the map needs coordinates")
	}
}

func TestTourOptimizeGivesEachStopTheFirstMarkAfterParking(t *testing.T) {
	scenario := startTourScenario(t)

	plan := scenario.optimizeTour(buildTourStops(scenario.createStopListings("auto", 3)...)...)

	assert.Equal(t, []time.Time{testserver.Tomorrow(10, 0), testserver.Tomorrow(10, 40), testserver.Tomorrow(11, 20)}, listTourStarts(plan.Stops))
}

func TestTourOptimizeShowsAMoveWithoutMakingIt(t *testing.T) {
	scenario := startTourScenario(t)
	mlsNumbers := scenario.createStopListings("agent", 2)

	stop := scenario.optimizeTour(bookTourStop(scenario.agent, mlsNumbers[0], testserver.Tomorrow(15, 0)), buildTourStop(mlsNumbers[1])).Stops[0]

	assert.Equal(t, testserver.Tomorrow(10, 0), stop.Start)
	assert.Equal(t, testserver.Tomorrow(15, 0), *stop.ShowingStart)
	assert.Equal(t, testserver.Tomorrow(15, 0), scenario.agent.GetShowing(*stop.ShowingID).Start)
}

func TestTourOptimizeKeepsTheOrderOnRequest(t *testing.T) {
	scenario := startTourScenario(t)
	mlsNumbers := scenario.createStopListings("auto", 3)
	slices.Reverse(mlsNumbers)
	body := scenario.buildBody(buildTourStops(mlsNumbers...)...)
	body["keepOrder"] = true

	plan := testserver.DecodeBody[openapi.TourPlan](scenario.agent.Post("/tours/optimize", body))

	assert.Equal(t, mlsNumbers, listTourMLSNumbers(plan.Stops))
	assert.Equal(t, plan.OriginalDriveMin, plan.TotalDriveMin)
}

func TestTourPreviewCanKeepARequestedTime(t *testing.T) {
	scenario := startTourScenario(t)
	mlsNumbers := scenario.createStopListings("agent", 2)
	body := scenario.buildBody(buildTourStop(mlsNumbers[0]), bookTourStop(scenario.agent, mlsNumbers[1], testserver.Tomorrow(14, 0)))
	body["keepOrder"], body["keepRequestedTimes"] = true, true

	plan := testserver.DecodeBody[openapi.TourPlan](scenario.agent.Post("/tours/optimize", body))

	assert.Equal(t, testserver.Tomorrow(14, 0), plan.Stops[1].Start)
}

func TestTourOptimizeKeepsAConfirmedSlot(t *testing.T) {
	scenario := startTourScenario(t)
	mlsNumbers := scenario.createStopListings("auto", 2)
	confirmedStop := bookTourStop(scenario.agent, mlsNumbers[1], testserver.Tomorrow(14, 0))
	confirmedStop["durationMin"] = 60

	stop := scenario.optimizeTour(buildTourStop(mlsNumbers[0]), confirmedStop).Stops[1]

	assert.Equal(t, testserver.Tomorrow(14, 0), stop.Start)
	assert.Equal(t, testserver.Tomorrow(14, 30), stop.End)
}

func TestTourOptimizeOffersALongerOrderInPlaceOfALateStop(t *testing.T) {
	scenario := startTourScenario(t)
	nearListing, farListing := scenario.createStopListing("auto", 1), scenario.createStopListing("auto", 11)

	plan := scenario.optimizeTour(buildTourStop(nearListing), bookTourStop(scenario.agent, farListing, testserver.Tomorrow(10, 45)))

	assert.Equal(t, &openapi.TourConflict{Reason: "late", LateMin: new(7)}, plan.Stops[1].Conflict)
	require.NotNil(t, plan.Alternative)
	assert.Equal(t, []string{farListing, nearListing}, listTourMLSNumbers(plan.Alternative.Stops))
	assert.Equal(t, []string{"", ""}, listTourConflicts(plan.Alternative.Stops))
}

func TestTourOptimizePlansAroundBlocksAndOtherShowings(t *testing.T) {
	scenario := startTourScenario(t)
	mlsNumbers := scenario.createStopListings("auto", 2)
	scenario.blockTime(mlsNumbers[0], testserver.Tomorrow(10, 15), testserver.Tomorrow(11, 0))
	scenario.CreateAgent("Sam Rivera").BookShowing(mlsNumbers[1], testserver.Tomorrow(12, 0))

	plan := scenario.optimizeTour(buildTourStops(mlsNumbers...)...)

	assert.Equal(t, []time.Time{testserver.Tomorrow(11, 0), testserver.Tomorrow(12, 30)}, listTourStarts(plan.Stops))
}

func TestTourOptimizeExcludesTheStopsOwnShowingFromTheOverlapCount(t *testing.T) {
	scenario := startTourScenario(t)
	mlsNumbers := scenario.createStopListings("agent", 2)

	plan := scenario.optimizeTour(bookTourStop(scenario.agent, mlsNumbers[0], testserver.Tomorrow(10, 15)), buildTourStop(mlsNumbers[1]))

	assert.Equal(t, testserver.Tomorrow(10, 0), plan.Stops[0].Start)
}

func TestTourOptimizeKeepsARequestedTimeInsideTheMinimumNotice(t *testing.T) {
	scenario := startTourScenario(t)
	mlsNumbers := scenario.createStopListings("agent", 2)
	scenario.changeSettings(mlsNumbers[0], testserver.JSON{"minNoticeMin": 120})
	requestedStop := bookTourStop(scenario.agent, mlsNumbers[0], testserver.Tomorrow(10, 15))
	scenario.Clock.SetTime(testserver.Tomorrow(9, 30))

	stop := scenario.optimizeTour(requestedStop, buildTourStop(mlsNumbers[1])).Stops[0]

	assert.Equal(t, testserver.Tomorrow(10, 15), stop.Start)
	assert.Nil(t, stop.Conflict)
}

func TestTourOptimizeAvoidsADeclinedTime(t *testing.T) {
	scenario := startTourScenario(t)
	tour := scenario.bookTour(scenario.createStopListings("agent", 2)...)
	scenario.listingAgent.DecideShowing(*tour.Stops[1].ShowingID, "no").RequireSuccess()

	stop := scenario.optimizeTour(copyTourStops(tour.Stops)...).Stops[1]

	assert.Equal(t, tour.Stops[1].End, stop.Start)
	assert.Nil(t, stop.ShowingID)
}

func TestTourOptimizeAvoidsACancelledTimeOnlyIfTheListingAgentCancelled(t *testing.T) {
	scenario := startTourScenario(t)
	tour := scenario.bookTour(scenario.createStopListings("auto", 2)...)
	scenario.agent.PostShowingAction(*tour.Stops[0].ShowingID, "cancel", testserver.JSON{}).RequireSuccess()
	scenario.listingAgent.PostShowingAction(*tour.Stops[1].ShowingID, "cancel", testserver.JSON{}).RequireSuccess()

	plan := scenario.optimizeTour(buildTourStops(tour.StopOrder...)...)

	assert.Equal(t, []time.Time{tour.Stops[0].Start, tour.Stops[1].End}, listTourStarts(plan.Stops))
}

func TestTourOptimizeGivesTheReasonOfEachConflict(t *testing.T) {
	preparationByReason := map[string]func(tourScenario, string){
		"listing_not_bookable": func(scenario tourScenario, mlsNumber string) {
			scenario.changeSettings(mlsNumber, testserver.JSON{"paused": true})
		},
		"minimum_notice": func(scenario tourScenario, mlsNumber string) {
			scenario.changeSettings(mlsNumber, testserver.JSON{"minNoticeMin": 48 * 60})
		},
		"outside_hours": func(scenario tourScenario, mlsNumber string) {
			scenario.changeSettings(mlsNumber, testserver.JSON{"closeHour": 10})
		},
		"slot_blocked": func(scenario tourScenario, mlsNumber string) {
			scenario.blockTime(mlsNumber, testserver.Tomorrow(9, 0), testserver.Tomorrow(18, 0))
		},
		"slot_full": func(scenario tourScenario, mlsNumber string) {
			scenario.changeSettings(mlsNumber, testserver.JSON{"maxPerDay": 1})
			scenario.listingAgent.BookShowing(mlsNumber, testserver.Tomorrow(16, 0))
		},
	}
	for reason, prepareListing := range preparationByReason {
		t.Run(reason, func(t *testing.T) {
			scenario := startTourScenario(t)
			mlsNumbers := scenario.createStopListings("auto", 2)
			prepareListing(scenario, mlsNumbers[1])

			plan := scenario.optimizeTour(buildTourStops(mlsNumbers...)...)

			assert.Equal(t, []string{"", reason}, listTourConflicts(plan.Stops))
		})
	}
}

func TestTourOptimizeFlagsAStopAfterMidnight(t *testing.T) {
	scenario := startTourScenario(t)
	mlsNumbers := scenario.createStopListings("auto", 2)
	for _, mlsNumber := range mlsNumbers {
		scenario.changeSettings(mlsNumber, testserver.JSON{"openHour": 0, "closeHour": 24})
	}
	scenario.departure = testserver.Tomorrow(23, 20)

	plan := scenario.optimizeTour(buildTourStops(mlsNumbers...)...)

	assert.Equal(t, []string{"", "outside_hours"}, listTourConflicts(plan.Stops))
}

func TestTourOptimizeUsesTheZIPCentroidOfAListingWithoutCoordinates(t *testing.T) {
	scenario := startTourScenario(t)
	mlsNumbers := scenario.createStopListings("auto", 2)
	scenario.ExecuteSQL(`UPDATE listings SET lat = NULL, lng = NULL WHERE mls_number = $1`, mlsNumbers[1])

	stop := scenario.optimizeTour(buildTourStops(mlsNumbers...)...).Stops[1]

	assert.True(t, stop.IsLocationApproximate)
	assert.InDelta(t, 41.92, *stop.Listing.Lat, 0.01)
}
