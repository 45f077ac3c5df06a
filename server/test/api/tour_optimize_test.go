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
	s := startTourScenario(t)
	homes := s.createHomes("agent", 4)

	plan := s.optimizeTour(
		bookTourStop(s.agent, homes[2], testserver.Tomorrow(10, 0)),
		bookTourStop(s.agent, homes[0], testserver.Tomorrow(11, 0)),
		bookTourStop(s.agent, homes[3], testserver.Tomorrow(12, 0)),
		bookTourStop(s.agent, homes[1], testserver.Tomorrow(13, 0)),
	)

	assert.Equal(t, homes, listTourHomes(plan.Stops))
	assert.Equal(t, 28, plan.OriginalDriveMin)
	assert.Equal(t, 16, plan.TotalDriveMin)
	for _, stop := range plan.Stops {
		assert.NotNil(t, stop.Listing.Lat, "the map needs coordinates")
	}
}

func TestTourOptimizeGivesEachStopTheFirstMarkAfterParking(t *testing.T) {
	s := startTourScenario(t)

	plan := s.optimizeTour(buildTourStops(s.createHomes("auto", 3)...)...)

	assert.Equal(t, []time.Time{testserver.Tomorrow(10, 0), testserver.Tomorrow(10, 40), testserver.Tomorrow(11, 20)}, listTourStarts(plan.Stops))
}

func TestTourOptimizeShowsAMoveWithoutMakingIt(t *testing.T) {
	s := startTourScenario(t)
	homes := s.createHomes("agent", 2)

	stop := s.optimizeTour(bookTourStop(s.agent, homes[0], testserver.Tomorrow(15, 0)), buildTourStop(homes[1])).Stops[0]

	assert.Equal(t, testserver.Tomorrow(10, 0), stop.Start)
	assert.Equal(t, testserver.Tomorrow(15, 0), *stop.ShowingStart)
	assert.Equal(t, testserver.Tomorrow(15, 0), s.agent.GetShowing(*stop.ShowingID).Start)
}

func TestTourOptimizeKeepsTheOrderOnRequest(t *testing.T) {
	s := startTourScenario(t)
	homes := s.createHomes("auto", 3)
	slices.Reverse(homes)
	body := s.buildBody(buildTourStops(homes...)...)
	body["keepOrder"] = true

	plan := testserver.DecodeBody[openapi.TourPlan](s.agent.Post("/tours/optimize", body))

	assert.Equal(t, homes, listTourHomes(plan.Stops))
	assert.Equal(t, plan.OriginalDriveMin, plan.TotalDriveMin)
}

func TestTourPreviewCanKeepARequestedTime(t *testing.T) {
	s := startTourScenario(t)
	homes := s.createHomes("agent", 2)
	body := s.buildBody(buildTourStop(homes[0]), bookTourStop(s.agent, homes[1], testserver.Tomorrow(14, 0)))
	body["keepOrder"], body["keepRequestedTimes"] = true, true

	plan := testserver.DecodeBody[openapi.TourPlan](s.agent.Post("/tours/optimize", body))

	assert.Equal(t, testserver.Tomorrow(14, 0), plan.Stops[1].Start)
}

func TestTourOptimizeKeepsAConfirmedSlot(t *testing.T) {
	s := startTourScenario(t)
	homes := s.createHomes("auto", 2)
	confirmedStop := bookTourStop(s.agent, homes[1], testserver.Tomorrow(14, 0))
	confirmedStop["durationMin"] = 60

	stop := s.optimizeTour(buildTourStop(homes[0]), confirmedStop).Stops[1]

	assert.Equal(t, testserver.Tomorrow(14, 0), stop.Start)
	assert.Equal(t, testserver.Tomorrow(14, 30), stop.End)
}

func TestTourOptimizeOffersALongerOrderInPlaceOfALateStop(t *testing.T) {
	s := startTourScenario(t)
	nearHome, farHome := s.createHome("auto", 1), s.createHome("auto", 11)

	plan := s.optimizeTour(buildTourStop(nearHome), bookTourStop(s.agent, farHome, testserver.Tomorrow(10, 45)))

	assert.Equal(t, &openapi.TourConflict{Reason: "late", LateMin: new(7)}, plan.Stops[1].Conflict)
	require.NotNil(t, plan.Alternative)
	assert.Equal(t, []string{farHome, nearHome}, listTourHomes(plan.Alternative.Stops))
	assert.Equal(t, []string{"", ""}, listTourConflicts(plan.Alternative.Stops))
}

func TestTourOptimizePlansAroundBlocksAndOtherShowings(t *testing.T) {
	s := startTourScenario(t)
	homes := s.createHomes("auto", 2)
	s.blockTime(homes[0], testserver.Tomorrow(10, 15), testserver.Tomorrow(11, 0))
	s.CreateAgent("Sam Rivera").BookShowing(homes[1], testserver.Tomorrow(12, 0))

	plan := s.optimizeTour(buildTourStops(homes...)...)

	assert.Equal(t, []time.Time{testserver.Tomorrow(11, 0), testserver.Tomorrow(12, 30)}, listTourStarts(plan.Stops))
}

func TestTourOptimizeExcludesTheStopsOwnShowingFromTheOverlapCount(t *testing.T) {
	s := startTourScenario(t)
	homes := s.createHomes("agent", 2)

	plan := s.optimizeTour(bookTourStop(s.agent, homes[0], testserver.Tomorrow(10, 15)), buildTourStop(homes[1]))

	assert.Equal(t, testserver.Tomorrow(10, 0), plan.Stops[0].Start)
}

func TestTourOptimizeKeepsARequestedTimeInsideTheMinimumNotice(t *testing.T) {
	s := startTourScenario(t)
	homes := s.createHomes("agent", 2)
	s.changeSettings(homes[0], testserver.JSON{"minNoticeMin": 120})
	requestedStop := bookTourStop(s.agent, homes[0], testserver.Tomorrow(10, 15))
	s.Clock.SetTime(testserver.Tomorrow(9, 30))

	stop := s.optimizeTour(requestedStop, buildTourStop(homes[1])).Stops[0]

	assert.Equal(t, testserver.Tomorrow(10, 15), stop.Start)
	assert.Nil(t, stop.Conflict)
}

func TestTourOptimizeAvoidsADeclinedTime(t *testing.T) {
	s := startTourScenario(t)
	tour := s.bookTour(s.createHomes("agent", 2)...)
	s.listingAgent.DecideShowing(*tour.Stops[1].ShowingID, "no").RequireSuccess()

	stop := s.optimizeTour(copyTourStops(tour.Stops)...).Stops[1]

	assert.Equal(t, tour.Stops[1].End, stop.Start)
	assert.Nil(t, stop.ShowingID)
}

func TestTourOptimizeAvoidsACancelledTimeOnlyIfTheListingAgentCancelled(t *testing.T) {
	s := startTourScenario(t)
	tour := s.bookTour(s.createHomes("auto", 2)...)
	s.agent.PostShowingAction(*tour.Stops[0].ShowingID, "cancel", testserver.JSON{}).RequireSuccess()
	s.listingAgent.PostShowingAction(*tour.Stops[1].ShowingID, "cancel", testserver.JSON{}).RequireSuccess()

	plan := s.optimizeTour(buildTourStops(tour.StopOrder...)...)

	assert.Equal(t, []time.Time{tour.Stops[0].Start, tour.Stops[1].End}, listTourStarts(plan.Stops))
}

func TestTourOptimizeGivesTheReasonOfEachConflict(t *testing.T) {
	preparationByReason := map[string]func(tourScenario, string){
		"listing_not_bookable": func(s tourScenario, home string) { s.changeSettings(home, testserver.JSON{"paused": true}) },
		"minimum_notice":       func(s tourScenario, home string) { s.changeSettings(home, testserver.JSON{"minNoticeMin": 48 * 60}) },
		"outside_hours":        func(s tourScenario, home string) { s.changeSettings(home, testserver.JSON{"closeHour": 10}) },
		"slot_blocked": func(s tourScenario, home string) {
			s.blockTime(home, testserver.Tomorrow(9, 0), testserver.Tomorrow(18, 0))
		},
		"slot_full": func(s tourScenario, home string) {
			s.changeSettings(home, testserver.JSON{"maxPerDay": 1})
			s.listingAgent.BookShowing(home, testserver.Tomorrow(16, 0))
		},
	}
	for reason, prepareHome := range preparationByReason {
		t.Run(reason, func(t *testing.T) {
			s := startTourScenario(t)
			homes := s.createHomes("auto", 2)
			prepareHome(s, homes[1])

			plan := s.optimizeTour(buildTourStops(homes...)...)

			assert.Equal(t, []string{"", reason}, listTourConflicts(plan.Stops))
		})
	}
}

func TestTourOptimizeFlagsAStopAfterMidnight(t *testing.T) {
	s := startTourScenario(t)
	homes := s.createHomes("auto", 2)
	for _, home := range homes {
		s.changeSettings(home, testserver.JSON{"openHour": 0, "closeHour": 24})
	}
	s.departure = testserver.Tomorrow(23, 20)

	plan := s.optimizeTour(buildTourStops(homes...)...)

	assert.Equal(t, []string{"", "outside_hours"}, listTourConflicts(plan.Stops))
}

func TestTourOptimizeUsesTheZIPCentroidOfAListingWithoutCoordinates(t *testing.T) {
	s := startTourScenario(t)
	homes := s.createHomes("auto", 2)
	s.ExecuteSQL(`UPDATE listings SET lat = NULL, lng = NULL WHERE mls_number = $1`, homes[1])

	stop := s.optimizeTour(buildTourStops(homes...)...).Stops[1]

	assert.True(t, stop.IsLocationApproximate)
	assert.InDelta(t, 41.92, *stop.Listing.Lat, 0.01)
}
