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
	stops := buildTourStops(s.createHomes("auto", 2)...)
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
	s := startTourScenario(t)

	tour, eventsByChange := s.readEventsOfEachChange(s.OpenEventStream(s.agent))

	for change, events := range eventsByChange {
		assert.Contains(t, events, event.Event{Topic: event.TopicTour, ID: tour.ID.String()}, change)
	}
}

func TestTourChangesRefreshTheBuyersPortal(t *testing.T) {
	s := startTourScenario(t)

	_, eventsByChange := s.readEventsOfEachChange(s.OpenEventStream(s.AcceptInvite(s.buyer).User))

	for change, events := range eventsByChange {
		assert.Contains(t, events, event.Event{Topic: event.TopicPortal}, change)
	}
}

func TestTourForANewBuyerRefreshesThePreviousBuyersPortal(t *testing.T) {
	s := startTourScenario(t)
	stops := buildTourStops(s.createHomes("auto", 2)...)
	tour := s.createTour(stops...)
	stream := s.OpenEventStream(s.AcceptInvite(s.buyer).User)
	s.buyer = s.agent.InviteBuyer("Lee Park")

	s.updateTour(tour, stops...)

	assert.Contains(t, stream.ReadEvents(), event.Event{Topic: event.TopicPortal})
}

func TestTourHasTheSameTimesForTheAgentAndTheBuyer(t *testing.T) {
	s := startTourScenario(t)
	tour := s.bookTour(s.createHomes("agent", 3)...)
	s.agent.RescheduleShowing(*tour.Stops[0].ShowingID, testserver.Tomorrow(14, 0)).RequireSuccess()
	s.listingAgent.DecideShowing(*tour.Stops[1].ShowingID, "no").RequireSuccess()

	buyerStops := s.AcceptInvite(s.buyer).GetPortal().Buying[0].Tours[0].Stops

	buyerStarts := mapTourItems(buyerStops, func(stop openapi.BuyerTourStop) time.Time { return stop.Start })
	assert.Equal(t, listTourStarts(s.reloadTour(tour).Stops), buyerStarts)
}
