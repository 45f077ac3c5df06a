package api_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"github.com/keyhour/keyhour/server/internal/event"
	"github.com/keyhour/keyhour/server/internal/httpapi/openapi"
	"github.com/keyhour/keyhour/server/test/testserver"
)

// readEventsOfEachChange takes a tour through every change and returns stream's events for each.
func (s tourScenario) readEventsOfEachChange(stream testserver.EventStream) (openapi.Tour, map[string][]event.Event) {
	stops := buildTourStops(s.createStopListings("auto", 2)...)
	tour := s.createTour(stops...)
	eventsByChange := map[string][]event.Event{"create": stream.ReadEvents()}
	s.updateTour(tour, stops...)
	eventsByChange["update"] = stream.ReadEvents()
	s.requestStops(tour)
	eventsByChange["request"] = stream.ReadEvents()
	s.Clock.SetTime(s.departure)
	s.reportDelay(tour, 15)
	eventsByChange["delay"] = stream.ReadEvents()
	s.agent.Delete(getTourPath(tour)).RequireSuccess()
	eventsByChange["delete"] = stream.ReadEvents()
	return tour, eventsByChange
}

func TestTourChangesRefreshTheAgentsTour(t *testing.T) {
	scenario := startTourScenario(t)

	tour, eventsByChange := scenario.readEventsOfEachChange(scenario.OpenEventStream(scenario.agent))

	for change, events := range eventsByChange {
		assert.Contains(t, events, event.Event{Topic: event.TopicTour, ID: tour.ID.String()}, change)
	}
}

func TestTourChangesRefreshTheBuyersPortal(t *testing.T) {
	scenario := startTourScenario(t)

	_, eventsByChange := scenario.readEventsOfEachChange(scenario.OpenEventStream(scenario.AcceptInvite(scenario.buyer).User))

	for change, events := range eventsByChange {
		assert.Contains(t, events, event.Event{Topic: event.TopicPortal}, change)
	}
}

func TestTourForANewBuyerRefreshesThePreviousBuyersPortal(t *testing.T) {
	scenario := startTourScenario(t)
	stops := buildTourStops(scenario.createStopListings("auto", 2)...)
	tour := scenario.createTour(stops...)
	stream := scenario.OpenEventStream(scenario.AcceptInvite(scenario.buyer).User)
	scenario.buyer = scenario.agent.InviteBuyer("Lee Park")

	scenario.updateTour(tour, stops...)

	assert.Contains(t, stream.ReadEvents(), event.Event{Topic: event.TopicPortal})
}

func TestTourHasTheSameTimesForTheAgentAndTheBuyer(t *testing.T) {
	scenario := startTourScenario(t)
	tour := scenario.bookTour(scenario.createStopListings("agent", 3)...)
	scenario.agent.RescheduleShowing(*tour.Stops[0].ShowingID, testserver.Tomorrow(14, 0)).RequireSuccess()
	scenario.listingAgent.DecideShowing(*tour.Stops[1].ShowingID, "no").RequireSuccess()

	buyerStops := scenario.AcceptInvite(scenario.buyer).GetPortal().Buying[0].Tours[0].Stops

	buyerStarts := mapTourItems(buyerStops, func(stop openapi.BuyerTourStop) time.Time { return stop.Start })
	assert.Equal(t, listTourStarts(scenario.reloadTour(tour).Stops), buyerStarts)
}
