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
	stops := buildTourStops(s.createHomes("auto", 2)...)
	return mapTourItems([]int{0, 1, 2}, func(dayCount int) uuid.UUID {
		s.departure = testserver.Today(10, 0).AddDate(0, 0, dayCount)
		return s.createTour(stops...).ID
	})
}

func TestTourIsSavedInTheGivenOrderWithoutBooking(t *testing.T) {
	s := startTourScenario(t)
	homes := s.createHomes("auto", 3)
	slices.Reverse(homes)

	tour := s.reloadTour(s.createTour(buildTourStops(homes...)...))

	assert.Equal(t, homes, tour.StopOrder)
	assert.Equal(t, 16, tour.TotalDriveMin)
	assert.Zero(t, s.CountRows("showings"))
}

func TestTourIsSavedAsItWasPreviewed(t *testing.T) {
	s := startTourScenario(t)
	plan := s.optimizeTour(
		bookTourStop(s.agent, s.createHome("agent", 1), testserver.Tomorrow(15, 0)),
		bookTourStop(s.agent, s.createHome("auto", 2), testserver.Tomorrow(9, 45)),
		buildTourStop(s.createHome("auto", 3)),
	)

	assert.Equal(t, plan.Stops, s.createTour(copyTourStops(plan.Stops)...).Stops)
}

func TestTourSavedWithoutStartsKeepsReachableRequestedTimes(t *testing.T) {
	s := startTourScenario(t)
	homes := s.createHomes("agent", 2)

	tour := s.createTour(bookTourStop(s.agent, homes[0], testserver.Tomorrow(13, 0)), bookTourStop(s.agent, homes[1], testserver.Tomorrow(13, 15)))

	assert.Equal(t, []time.Time{testserver.Tomorrow(13, 0), testserver.Tomorrow(13, 40)}, listTourStarts(tour.Stops))
}

func TestTourDateIsInTheListingsTimeZone(t *testing.T) {
	s := startTourScenario(t)
	s.departure = testserver.Tomorrow(20, 0)

	tour := s.createTour(buildTourStops(s.createHomes("auto", 2)...)...)

	assert.Equal(t, "2027-06-15", tour.Date.String())
	assert.Equal(t, testserver.TimeZone, tour.TimeZone)
}

func TestTourIsCreatedOnceForOneIdempotencyKey(t *testing.T) {
	s := startTourScenario(t)
	stops := buildTourStops(s.createHomes("auto", 2)...)
	s.agent.Client = s.agent.WithHeader("Idempotency-Key", uuid.NewString())

	first, second := s.createTour(stops...), s.createTour(stops...)

	assert.Equal(t, first.ID, second.ID)
}

func TestTourPutsItsBuyerOnItsShowings(t *testing.T) {
	s := startTourScenario(t)
	homes := s.createHomes("auto", 2)

	tour := s.requestStops(s.createTour(bookTourStop(s.agent, homes[0], testserver.Tomorrow(10, 0)), buildTourStop(homes[1]))).Tour

	for _, stop := range tour.Stops {
		assert.Equal(t, &s.buyer.ClientID, s.agent.GetShowing(*stop.ShowingID).BuyerClientID)
	}
}

func TestTourMovesItsShowingsToANewBuyer(t *testing.T) {
	s := startTourScenario(t)
	tour := s.bookTour(s.createHomes("auto", 2)...)
	s.buyer = s.agent.InviteBuyer("Lee Park")

	tour = s.updateTour(tour, copyTourStops(tour.Stops)...)

	assert.Equal(t, "Lee Park", tour.BuyerName)
	assert.Equal(t, 2, s.CountRows("showings WHERE buyer_client_id = $1", s.buyer.ClientID))
}

func TestTourUpdateLeavesARemovedStopsShowingBooked(t *testing.T) {
	s := startTourScenario(t)
	tour := s.bookTour(s.createHomes("auto", 3)...)

	s.updateTour(tour, copyTourStops(tour.Stops[:2])...)

	removedShowing := s.agent.GetShowing(*tour.Stops[2].ShowingID)
	assert.EqualValues(t, "confirmed", removedShowing.Status)
	assert.Nil(t, removedShowing.TourID)
}

func TestTourUpdateFromAStaleDraftKeepsTheShowings(t *testing.T) {
	s := startTourScenario(t)
	homes := s.createHomes("agent", 2)
	tour := s.bookTour(homes...)

	assert.Equal(t, tour.Stops, s.updateTour(tour, buildTourStops(homes...)...).Stops)
}

func TestTourIsUnchangedByARefusedUpdate(t *testing.T) {
	s := startTourScenario(t)
	homes := s.createHomes("auto", 2)
	tour := s.createTour(buildTourStops(homes...)...)

	s.agent.Put(getTourPath(tour), s.buildBody(buildTourStops(homes[0], homes[0])...)).RequireInvalidField("stops")

	assert.Equal(t, tour, s.reloadTour(tour))
}

func TestTourCannotBeUpdatedAfterItsDate(t *testing.T) {
	s := startTourScenario(t)
	stops := buildTourStops(s.createHomes("auto", 2)...)
	tour := s.createTour(stops...)
	s.Clock.SetTime(testserver.Tomorrow(24, 0))

	s.agent.Put(getTourPath(tour), s.buildBody(stops...)).RequireError(http.StatusConflict, "invalid_status")
}

func TestTourDeletionLeavesItsShowingsBooked(t *testing.T) {
	s := startTourScenario(t)
	tour := s.bookTour(s.createHomes("auto", 2)...)

	s.agent.Delete(getTourPath(tour)).RequireSuccess()

	s.agent.Get(getTourPath(tour)).RequireError(http.StatusNotFound, "not_found")
	assert.Equal(t, 2, s.CountRows("showings WHERE status = 'confirmed'"))
}

func TestTourAllowedActionsFollowItsState(t *testing.T) {
	s := startTourScenario(t)
	tour := s.createTour(buildTourStops(s.createHomes("auto", 2)...)...)
	assert.Equal(t, []openapi.TourAction{"edit", "requestAll", "delete"}, tour.AllowedActions)

	assert.Equal(t, []openapi.TourAction{"edit", "delete"}, s.requestStops(tour).Tour.AllowedActions)

	s.Clock.SetTime(testserver.Tomorrow(9, 0))
	assert.Equal(t, []openapi.TourAction{"edit", "reportLate", "delete"}, s.reloadTour(tour).AllowedActions)

	s.Clock.SetTime(testserver.Tomorrow(24, 0))
	assert.Equal(t, []openapi.TourAction{"delete"}, s.reloadTour(tour).AllowedActions)
}

func TestTourListKeepsATourUpcomingUntilLocalMidnight(t *testing.T) {
	s := startTourScenario(t)
	tourIDs := s.createDailyTours()
	s.Clock.SetTime(testserver.Tomorrow(23, 59))

	assert.Equal(t, tourIDs[1:], listTourIDs(s.listTours("view=upcoming")))
	assert.Equal(t, tourIDs[:1], listTourIDs(s.listTours("view=past")))
}

func TestTourListHasPastToursLatestFirst(t *testing.T) {
	s := startTourScenario(t)
	tourIDs := s.createDailyTours()
	s.Clock.SetTime(testserver.Tomorrow(24, 0))

	assert.Equal(t, []uuid.UUID{tourIDs[1], tourIDs[0]}, listTourIDs(s.listTours("view=past")))
}

func TestTourListContinuesAtItsCursor(t *testing.T) {
	s := startTourScenario(t)
	tourIDs := s.createDailyTours()

	secondPage := s.listTours("limit=2&cursor=" + *s.listTours("limit=2").NextCursor)

	assert.Equal(t, tourIDs[2:], listTourIDs(secondPage))
	assert.Nil(t, secondPage.NextCursor)
}

func TestTourListOmitsOtherAgentsTours(t *testing.T) {
	s := startTourScenario(t)
	s.createDailyTours()

	assert.Empty(t, testserver.DecodeBody[openapi.TourPage](s.listingAgent.Get("/tours")).Items)
}

func TestTourBuiltByAnOperatorIsAuditedForTheAgent(t *testing.T) {
	s := startTourScenario(t)
	operator := s.CreateOperator("Casey Moore")

	operator.OnBehalfOf(s.agent).Post("/tours", s.buildBody(buildTourStops(s.createHomes("auto", 2)...)...)).RequireSuccess()

	assert.Equal(t, 1, s.CountRows("audit_log WHERE action = 'tour.create' AND actor_id = $1 AND on_behalf_of = $2", operator.ID, s.agent.ID))
}

func TestTourBuiltByAnOperatorIsInTheAgentsInbox(t *testing.T) {
	s := startTourScenario(t)
	operator := s.CreateOperator("Casey Moore")

	operator.OnBehalfOf(s.agent).Post("/tours", s.buildBody(buildTourStops(s.createHomes("auto", 2)...)...)).RequireSuccess()

	assert.Contains(t, s.agent.Get("/inbox").Body, "built a tour")
}
