package api_test

import (
	"testing"
	"time"

	"github.com/keyhour/keyhour/server/internal/httpapi/openapi"
	"github.com/keyhour/keyhour/server/internal/store"
	"github.com/keyhour/keyhour/server/test/testserver"
)

const (
	tourStartLat   = 41.9
	tourStartLng   = -87.65
	kmPerLatDegree = 111.195
)

// tourScenario has listings on a line north of the start point. Driving 1, 2, 3 and 10 km takes 4, 6, 8
// and 17 minutes, and parking 5. From 9:50, listings 1 km apart are shown at 10:00, 10:40, 11:20 and so on.
type tourScenario struct {
	*testserver.Server
	listingAgent testserver.User
	agent        testserver.User
	buyer        openapi.ClientLink
	departure    time.Time
}

func startTourScenario(t *testing.T) tourScenario {
	t.Helper()
	server := testserver.StartServer(t)
	agent := server.CreateAgent("Priya Nair")
	return tourScenario{
		Server:       server,
		listingAgent: server.CreateAgent("Marcus Chen"),
		agent:        agent,
		buyer:        agent.InviteBuyer("Dana Ortiz"),
		departure:    testserver.Tomorrow(9, 50),
	}
}

func (s tourScenario) createStopListing(approvalMode store.ApprovalMode, northKm float64) string {
	mlsNumber := s.CreateListing(s.listingAgent, approvalMode)
	s.ExecuteSQL(`UPDATE listings SET lat = $2, lng = $3 WHERE mls_number = $1`, mlsNumber, tourStartLat+northKm/kmPerLatDegree, tourStartLng)
	return mlsNumber
}

// createStopListings returns listingCount listings at 1 km, 2 km and so on.
func (s tourScenario) createStopListings(approvalMode store.ApprovalMode, listingCount int) []string {
	mlsNumbers := make([]string, listingCount)
	for index := range mlsNumbers {
		mlsNumbers[index] = s.createStopListing(approvalMode, float64(index+1))
	}
	return mlsNumbers
}

func (s tourScenario) changeSettings(mlsNumber string, settings testserver.JSON) {
	s.listingAgent.Patch("/listings/"+mlsNumber+"/settings", settings).RequireSuccess()
}

func (s tourScenario) blockTime(mlsNumber string, start, end time.Time) {
	s.listingAgent.Post("/listings/"+mlsNumber+"/blocks", testserver.JSON{"start": start, "end": end}).RequireSuccess()
}

func (s tourScenario) buildBody(stops ...testserver.JSON) testserver.JSON {
	return testserver.JSON{
		"buyerClientId": s.buyer.ClientID, "departure": s.departure, "startLat": tourStartLat, "startLng": tourStartLng, "stops": stops,
	}
}

func (s tourScenario) optimizeTour(stops ...testserver.JSON) openapi.TourPlan {
	return testserver.DecodeBody[openapi.TourPlan](s.agent.Post("/tours/optimize", s.buildBody(stops...)))
}

func (s tourScenario) createTour(stops ...testserver.JSON) openapi.Tour {
	return testserver.DecodeBody[openapi.Tour](s.agent.Post("/tours", s.buildBody(stops...)))
}

func (s tourScenario) updateTour(tour openapi.Tour, stops ...testserver.JSON) openapi.Tour {
	return testserver.DecodeBody[openapi.Tour](s.agent.Put(getTourPath(tour), s.buildBody(stops...)))
}

func (s tourScenario) reloadTour(tour openapi.Tour) openapi.Tour {
	return testserver.DecodeBody[openapi.Tour](s.agent.Get(getTourPath(tour)))
}

func (s tourScenario) requestStops(tour openapi.Tour) openapi.TourRequestResult {
	return testserver.DecodeBody[openapi.TourRequestResult](s.agent.Post(getTourPath(tour)+"/request", nil))
}

func (s tourScenario) bookTour(mlsNumbers ...string) openapi.Tour {
	return s.requestStops(s.createTour(buildTourStops(mlsNumbers...)...)).Tour
}

func getTourPath(tour openapi.Tour) string {
	return "/tours/" + tour.ID.String()
}

func buildTourStop(mlsNumber string) testserver.JSON {
	return testserver.JSON{"mlsNumber": mlsNumber, "durationMin": 30}
}

func buildTourStops(mlsNumbers ...string) []testserver.JSON {
	return mapTourItems(mlsNumbers, buildTourStop)
}

// bookTourStop books a showing for agent and returns the stop that names it.
func bookTourStop(agent testserver.User, mlsNumber string, start time.Time) testserver.JSON {
	stop := buildTourStop(mlsNumber)
	stop["showingId"] = agent.BookShowing(mlsNumber, start).ID
	return stop
}

// copyTourStops returns the input that saves stops as they are.
func copyTourStops(stops []openapi.TourStop) []testserver.JSON {
	return mapTourItems(stops, func(stop openapi.TourStop) testserver.JSON {
		return testserver.JSON{"mlsNumber": stop.MLSNumber, "durationMin": stop.DurationMin, "showingId": stop.ShowingID, "start": stop.Start}
	})
}

func listTourStarts(stops []openapi.TourStop) []time.Time {
	return mapTourItems(stops, func(stop openapi.TourStop) time.Time { return stop.Start })
}

func listTourMLSNumbers(stops []openapi.TourStop) []string {
	return mapTourItems(stops, func(stop openapi.TourStop) string { return stop.MLSNumber })
}

// listTourConflicts returns each stop's conflict reason, or "".
func listTourConflicts(stops []openapi.TourStop) []string {
	return mapTourItems(stops, func(stop openapi.TourStop) string {
		if stop.Conflict == nil {
			return ""
		}
		return string(stop.Conflict.Reason)
	})
}

func mapTourItems[Source, Target any](sources []Source, convert func(Source) Target) []Target {
	var targets []Target
	for _, source := range sources {
		targets = append(targets, convert(source))
	}
	return targets
}
