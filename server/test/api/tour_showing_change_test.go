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
	s := startTourScenario(t)
	homes := s.createHomes("auto", 3)
	tour := s.bookTour(homes...)

	s.agent.RescheduleShowing(*tour.Stops[0].ShowingID, testserver.Tomorrow(14, 0)).RequireSuccess()

	tour = s.reloadTour(tour)
	assert.Equal(t, []string{homes[1], homes[2], homes[0]}, tour.StopOrder)
	assert.Equal(t, []time.Time{testserver.Tomorrow(10, 40), testserver.Tomorrow(11, 20), testserver.Tomorrow(14, 0)}, listTourStarts(tour.Stops))
}

func TestTourFlagsAStopThatARescheduleMakesLate(t *testing.T) {
	s := startTourScenario(t)
	tour := s.bookTour(s.createHomes("auto", 2)...)

	s.agent.RescheduleShowing(*tour.Stops[0].ShowingID, testserver.Tomorrow(10, 15)).RequireSuccess()

	assert.Equal(t, &openapi.TourConflict{Reason: "late", LateMin: new(14)}, s.reloadTour(tour).Stops[1].Conflict)
}

func TestTourFlagsAPlannedTimeThatAnotherAgentTook(t *testing.T) {
	s := startTourScenario(t)
	tour := s.createTour(buildTourStops(s.createHomes("auto", 2)...)...)

	s.CreateAgent("Sam Rivera").BookShowing(tour.Stops[1].MLSNumber, tour.Stops[1].Start)

	assert.Equal(t, []string{"", "slot_full"}, listTourConflicts(s.reloadTour(tour).Stops))
}

func TestTourGivesUpAPlannedMoveWhenTheShowingIsConfirmed(t *testing.T) {
	s := startTourScenario(t)
	homes := s.createHomes("agent", 2)
	plan := s.optimizeTour(buildTourStop(homes[0]), bookTourStop(s.agent, homes[1], testserver.Tomorrow(15, 0)))
	tour := s.createTour(copyTourStops(plan.Stops)...)

	s.listingAgent.DecideShowing(*tour.Stops[1].ShowingID, "yes").RequireSuccess()

	assert.Equal(t, testserver.Tomorrow(15, 0), s.requestStops(tour).Tour.Stops[1].Start)
}

func TestTourDropsAStopAndKeepsTheOtherTimes(t *testing.T) {
	changeByName := map[string]func(tourScenario, uuid.UUID) testserver.Response{
		"declined": func(s tourScenario, showingID uuid.UUID) testserver.Response {
			return s.listingAgent.DecideShowing(showingID, "no")
		},
		"cancelled": func(s tourScenario, showingID uuid.UUID) testserver.Response {
			return s.agent.PostShowingAction(showingID, "cancel", testserver.JSON{})
		},
		"moved to another day": func(s tourScenario, showingID uuid.UUID) testserver.Response {
			return s.agent.RescheduleShowing(showingID, testserver.Today(15, 0))
		},
	}
	for name, changeShowing := range changeByName {
		t.Run(name, func(t *testing.T) {
			s := startTourScenario(t)
			homes := s.createHomes("agent", 3)
			tour := s.bookTour(homes...)

			changeShowing(s, *tour.Stops[1].ShowingID).RequireSuccess()

			tour = s.reloadTour(tour)
			assert.Equal(t, []string{homes[1]}, listTourHomes(tour.DroppedStops))
			assert.Equal(t, []time.Time{testserver.Tomorrow(10, 0), testserver.Tomorrow(11, 20)}, listTourStarts(tour.Stops))
			assert.Equal(t, 10, tour.TotalDriveMin)
		})
	}
}

func TestTourDropsARequestThatWasNotAnsweredByItsStart(t *testing.T) {
	s := startTourScenario(t)
	homes := s.createHomes("agent", 2)
	tour := s.bookTour(homes...)

	s.Clock.SetTime(tour.Stops[1].Start)

	assert.Equal(t, homes, listTourHomes(s.reloadTour(tour).DroppedStops))
}

func TestTourGivesADeclinedListingAnotherTimeWhenItIsSavedAgain(t *testing.T) {
	s := startTourScenario(t)
	homes := s.createHomes("agent", 3)
	tour := s.bookTour(homes...)
	s.listingAgent.DecideShowing(*tour.Stops[2].ShowingID, "no").RequireSuccess()

	tour = s.updateTour(tour, append(copyTourStops(tour.Stops[:2]), buildTourStop(homes[2]))...)

	assert.Empty(t, tour.DroppedStops)
	assert.Equal(t, []time.Time{testserver.Tomorrow(10, 0), testserver.Tomorrow(10, 40), testserver.Tomorrow(11, 50)}, listTourStarts(tour.Stops))
}

func TestTourKeepsAStopDroppedWhenItIsSavedWithItsDeclinedShowing(t *testing.T) {
	s := startTourScenario(t)
	homes := s.createHomes("agent", 2)
	tour := s.bookTour(homes...)
	s.listingAgent.DecideShowing(*tour.Stops[0].ShowingID, "no").RequireSuccess()

	tour = s.updateTour(tour, copyTourStops(tour.Stops)...)

	assert.Equal(t, homes[:1], listTourHomes(tour.DroppedStops))
}

func TestTourStaysReadableWhenAListingLosesItsLocation(t *testing.T) {
	s := startTourScenario(t)
	homes := s.createHomes("auto", 2)
	tour := s.bookTour(homes...)

	s.ExecuteSQL(`UPDATE listings SET lat = NULL, lng = NULL, postal_code = '' WHERE mls_number = $1`, homes[0])

	assert.Equal(t, listTourStarts(tour.Stops), listTourStarts(s.reloadTour(tour).Stops))
}
