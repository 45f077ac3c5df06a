package api_test

import (
	"net/http"
	"slices"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"github.com/keyhour/keyhour/server/internal/httpapi/openapi"
	"github.com/keyhour/keyhour/server/test/testserver"
)

func listTourIDs(page openapi.TourPage) []uuid.UUID {
	return mapTourItems(page.Items, func(tour openapi.Tour) uuid.UUID { return tour.ID })
}

func (s tourScenario) listTours(query string) openapi.TourPage {
	return testserver.DecodeBody[openapi.TourPage](s.agent.Get("/tours?" + query))
}

// createDailyTours returns the ids of tours today, tomorrow and the day after.
func (s tourScenario) createDailyTours() []uuid.UUID {
	stops := buildTourStops(s.createStopListings("auto", 2)...)
	return mapTourItems([]int{0, 1, 2}, func(dayCount int) uuid.UUID {
		s.departure = testserver.Today(10, 0).AddDate(0, 0, dayCount)
		return s.createTour(stops...).ID
	})
}

func TestTourIsSavedInTheGivenOrderWithoutBooking(t *testing.T) {
	scenario := startTourScenario(t)
	mlsNumbers := scenario.createStopListings("auto", 3)
	slices.Reverse(mlsNumbers)

	tour := scenario.reloadTour(scenario.createTour(buildTourStops(mlsNumbers...)...))

	assert.Equal(t, mlsNumbers, tour.StopOrder)
	assert.Equal(t, 16, tour.TotalDriveMin)
	assert.Zero(t, scenario.CountRows("showings"))
}

func TestTourIsSavedAsItWasPreviewed(t *testing.T) {
	scenario := startTourScenario(t)
	plan := scenario.optimizeTour(
		bookTourStop(scenario.agent, scenario.createStopListing("agent", 1), testserver.Tomorrow(15, 0)),
		bookTourStop(scenario.agent, scenario.createStopListing("auto", 2), testserver.Tomorrow(9, 45)),
		buildTourStop(scenario.createStopListing("auto", 3)),
	)

	assert.Equal(t, plan.Stops, scenario.createTour(copyTourStops(plan.Stops)...).Stops)
}

func TestTourSavedWithoutStartsKeepsReachableRequestedTimes(t *testing.T) {
	scenario := startTourScenario(t)
	mlsNumbers := scenario.createStopListings("agent", 2)

	tour := scenario.createTour(bookTourStop(scenario.agent, mlsNumbers[0], testserver.Tomorrow(13, 0)), bookTourStop(scenario.agent, mlsNumbers[1], testserver.Tomorrow(13, 15)))

	assert.Equal(t, []time.Time{testserver.Tomorrow(13, 0), testserver.Tomorrow(13, 40)}, listTourStarts(tour.Stops))
}

func TestTourDateIsInTheListingsTimeZone(t *testing.T) {
	scenario := startTourScenario(t)
	scenario.departure = testserver.Tomorrow(20, 0)

	tour := scenario.createTour(buildTourStops(scenario.createStopListings("auto", 2)...)...)

	assert.Equal(t, "2027-06-15", tour.Date.String())
	assert.Equal(t, testserver.TimeZone, tour.TimeZone)
}

func TestTourIsCreatedOnceForOneIdempotencyKey(t *testing.T) {
	scenario := startTourScenario(t)
	stops := buildTourStops(scenario.createStopListings("auto", 2)...)
	scenario.agent.Client = scenario.agent.WithHeader("Idempotency-Key", uuid.NewString())

	first, second := scenario.createTour(stops...), scenario.createTour(stops...)

	assert.Equal(t, first.ID, second.ID)
}

func TestTourPutsItsBuyerOnItsShowings(t *testing.T) {
	scenario := startTourScenario(t)
	mlsNumbers := scenario.createStopListings("auto", 2)

	tour := scenario.requestStops(scenario.createTour(bookTourStop(scenario.agent, mlsNumbers[0], testserver.Tomorrow(10, 0)), buildTourStop(mlsNumbers[1]))).Tour

	for _, stop := range tour.Stops {
		assert.Equal(t, &scenario.buyer.ClientID, scenario.agent.GetShowing(*stop.ShowingID).BuyerClientID)
	}
}

func TestTourMovesItsShowingsToANewBuyer(t *testing.T) {
	scenario := startTourScenario(t)
	tour := scenario.bookTour(scenario.createStopListings("auto", 2)...)
	scenario.buyer = scenario.agent.InviteBuyer("Lee Park")

	tour = scenario.updateTour(tour, copyTourStops(tour.Stops)...)

	assert.Equal(t, "Lee Park", tour.BuyerName)
	assert.Equal(t, 2, scenario.CountRows("showings WHERE buyer_client_id = $1", scenario.buyer.ClientID))
}

func TestTourUpdateLeavesARemovedStopsShowingBooked(t *testing.T) {
	scenario := startTourScenario(t)
	tour := scenario.bookTour(scenario.createStopListings("auto", 3)...)

	scenario.updateTour(tour, copyTourStops(tour.Stops[:2])...)

	removedShowing := scenario.agent.GetShowing(*tour.Stops[2].ShowingID)
	assert.EqualValues(t, "confirmed", removedShowing.Status)
	assert.Nil(t, removedShowing.TourID)
}

func TestTourUpdateFromAStaleDraftKeepsTheShowings(t *testing.T) {
	scenario := startTourScenario(t)
	mlsNumbers := scenario.createStopListings("agent", 2)
	tour := scenario.bookTour(mlsNumbers...)

	assert.Equal(t, tour.Stops, scenario.updateTour(tour, buildTourStops(mlsNumbers...)...).Stops)
}

func TestTourIsUnchangedByARefusedUpdate(t *testing.T) {
	scenario := startTourScenario(t)
	mlsNumbers := scenario.createStopListings("auto", 2)
	tour := scenario.createTour(buildTourStops(mlsNumbers...)...)

	scenario.agent.Put(getTourPath(tour), scenario.buildBody(buildTourStops(mlsNumbers[0], mlsNumbers[0])...)).RequireInvalidField("stops")

	assert.Equal(t, tour, scenario.reloadTour(tour))
}

func TestTourCannotBeUpdatedAfterItsDate(t *testing.T) {
	scenario := startTourScenario(t)
	stops := buildTourStops(scenario.createStopListings("auto", 2)...)
	tour := scenario.createTour(stops...)
	scenario.Clock.SetTime(testserver.Tomorrow(24, 0))

	scenario.agent.Put(getTourPath(tour), scenario.buildBody(stops...)).RequireError(http.StatusConflict, "invalid_status")
}

func TestTourDeletionLeavesItsShowingsBooked(t *testing.T) {
	scenario := startTourScenario(t)
	tour := scenario.bookTour(scenario.createStopListings("auto", 2)...)

	scenario.agent.Delete(getTourPath(tour)).RequireSuccess()

	scenario.agent.Get(getTourPath(tour)).RequireError(http.StatusNotFound, "not_found")
	assert.Equal(t, 2, scenario.CountRows("showings WHERE status = 'confirmed'"))
}

func TestTourAllowedActionsFollowItsState(t *testing.T) {
	scenario := startTourScenario(t)
	tour := scenario.createTour(buildTourStops(scenario.createStopListings("auto", 2)...)...)
	assert.Equal(t, []openapi.TourAction{"edit", "requestAll", "delete"}, tour.AllowedActions)

	assert.Equal(t, []openapi.TourAction{"edit", "delete"}, scenario.requestStops(tour).Tour.AllowedActions)

	scenario.Clock.SetTime(testserver.Tomorrow(9, 0))
	assert.Equal(t, []openapi.TourAction{"edit", "reportLate", "delete"}, scenario.reloadTour(tour).AllowedActions)

	scenario.Clock.SetTime(testserver.Tomorrow(24, 0))
	assert.Equal(t, []openapi.TourAction{"delete"}, scenario.reloadTour(tour).AllowedActions)
}

func TestTourListKeepsATourUpcomingUntilLocalMidnight(t *testing.T) {
	scenario := startTourScenario(t)
	tourIDs := scenario.createDailyTours()
	scenario.Clock.SetTime(testserver.Tomorrow(23, 59))

	assert.Equal(t, tourIDs[1:], listTourIDs(scenario.listTours("view=upcoming")))
	assert.Equal(t, tourIDs[:1], listTourIDs(scenario.listTours("view=past")))
}

func TestTourListHasPastToursLatestFirst(t *testing.T) {
	scenario := startTourScenario(t)
	tourIDs := scenario.createDailyTours()
	scenario.Clock.SetTime(testserver.Tomorrow(24, 0))

	assert.Equal(t, []uuid.UUID{tourIDs[1], tourIDs[0]}, listTourIDs(scenario.listTours("view=past")))
}

func TestTourListContinuesAtItsCursor(t *testing.T) {
	scenario := startTourScenario(t)
	tourIDs := scenario.createDailyTours()

	secondPage := scenario.listTours("limit=2&cursor=" + *scenario.listTours("limit=2").NextCursor)

	assert.Equal(t, tourIDs[2:], listTourIDs(secondPage))
	assert.Nil(t, secondPage.NextCursor)
}

func TestTourListOmitsOtherAgentsTours(t *testing.T) {
	scenario := startTourScenario(t)
	scenario.createDailyTours()

	assert.Empty(t, testserver.DecodeBody[openapi.TourPage](scenario.listingAgent.Get("/tours")).Items)
}

func TestTourBuiltByAnOperatorIsAuditedForTheAgent(t *testing.T) {
	scenario := startTourScenario(t)
	operator := scenario.CreateOperator("Casey Moore")

	operator.OnBehalfOf(scenario.agent).Post("/tours", scenario.buildBody(buildTourStops(scenario.createStopListings("auto", 2)...)...)).RequireSuccess()

	assert.Equal(t, 1, scenario.CountRows("audit_log WHERE action = 'tour.create' AND actor_id = $1 AND on_behalf_of = $2", operator.ID, scenario.agent.ID))
}

func TestTourBuiltByAnOperatorIsInTheAgentsInbox(t *testing.T) {
	scenario := startTourScenario(t)
	operator := scenario.CreateOperator("Casey Moore")

	operator.OnBehalfOf(scenario.agent).Post("/tours", scenario.buildBody(buildTourStops(scenario.createStopListings("auto", 2)...)...)).RequireSuccess()

	assert.Contains(t, scenario.agent.Get("/inbox").Body, "built a tour")
}
