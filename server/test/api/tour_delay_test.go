package api_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"github.com/keyhour/keyhour/server/internal/httpapi/openapi"
	"github.com/keyhour/keyhour/server/test/testserver"
)

// startTour books homes and sets the clock to the departure.
func (s tourScenario) startTour(homes ...string) openapi.Tour {
	tour := s.bookTour(homes...)
	s.Clock.SetTime(s.departure)
	return tour
}

func (s tourScenario) reportDelay(tour openapi.Tour, delayMin int) []openapi.StopDelay {
	return testserver.DecodeBody[openapi.StopDelayList](s.agent.Post(getTourPath(tour)+"/late", testserver.JSON{"delayMin": delayMin})).Items
}

func (s tourScenario) previewDelay(tour openapi.Tour, delay testserver.JSON) []openapi.StopDelay {
	return testserver.DecodeBody[openapi.StopDelayList](s.agent.Post(getTourPath(tour)+"/late-preview", delay)).Items
}

func listTourDelayEffects(stopDelays []openapi.StopDelay) []string {
	return mapTourItems(stopDelays, func(stopDelay openapi.StopDelay) string { return string(stopDelay.Effect) })
}

func TestTourDelayMovesConsecutiveStopsWithoutConflicts(t *testing.T) {
	s := startTourScenario(t)
	tour := s.startTour(s.createHomes("auto", 3)...)

	s.reportDelay(tour, 30)

	tour = s.reloadTour(tour)
	assert.Equal(t, []time.Time{testserver.Tomorrow(10, 30), testserver.Tomorrow(11, 10), testserver.Tomorrow(11, 50)}, listTourStarts(tour.Stops))
	assert.Equal(t, []string{"", "", ""}, listTourConflicts(tour.Stops))
}

func TestTourDelayIsAbsorbedBySlack(t *testing.T) {
	s := startTourScenario(t)
	homes := s.createHomes("auto", 3)
	tour := s.createTour(
		bookTourStop(s.agent, homes[0], testserver.Tomorrow(10, 0)),
		bookTourStop(s.agent, homes[1], testserver.Tomorrow(11, 0)),
		bookTourStop(s.agent, homes[2], testserver.Tomorrow(12, 0)),
	)
	s.Clock.SetTime(s.departure)

	stopDelays := s.reportDelay(tour, 30)

	assert.Equal(t, []int{30, 10, 0}, mapTourItems(stopDelays, func(stopDelay openapi.StopDelay) int { return stopDelay.DelayMin }))
	assert.Equal(t, []string{"moved", "moved", "unaffected"}, listTourDelayEffects(stopDelays))
}

func TestTourDelayKeepsTheBookingOfAStopThatNeedsApproval(t *testing.T) {
	s := startTourScenario(t)
	tour := s.startTour(s.createHomes("agent", 2)...)
	s.listingAgent.DecideShowing(*tour.Stops[0].ShowingID, "yes").RequireSuccess()

	assert.Equal(t, []string{"lateNotice", "lateNotice"}, listTourDelayEffects(s.reportDelay(tour, 15)))

	lateShowing := s.agent.GetShowing(*tour.Stops[0].ShowingID)
	assert.EqualValues(t, "confirmed", lateShowing.Status)
	assert.Equal(t, testserver.Tomorrow(10, 0), lateShowing.Start)
}

func TestTourDelayTellsTheHouseholdOfAStopThatCannotMove(t *testing.T) {
	s := startTourScenario(t)
	homes := s.createHomes("auto", 2)
	s.blockTime(homes[1], testserver.Tomorrow(11, 15), testserver.Tomorrow(12, 0))
	occupant := s.CreateOccupant(homes[1], "Olivia Grant")
	tour := s.startTour(homes...)
	s.WaitForJobs()

	s.reportDelay(tour, 15)
	s.WaitForJobs()

	messages := s.ListSMSTo(occupant.Phone)
	assert.Contains(t, messages[len(messages)-1].Text, "15 minutes late")
}

func TestTourDelayDoesNotMoveAStopOntoAnotherShowing(t *testing.T) {
	s := startTourScenario(t)
	homes := s.createHomes("auto", 3)
	s.CreateAgent("Sam Rivera").BookShowing(homes[1], testserver.Tomorrow(11, 15))

	stopDelays := s.reportDelay(s.startTour(homes...), 15)

	assert.Equal(t, []string{"moved", "lateNotice", "moved"}, listTourDelayEffects(stopDelays))
}

func TestTourDelayIgnoresTheMinimumNoticeForUpToAnHour(t *testing.T) {
	s := startTourScenario(t)
	homes := s.createHomes("auto", 2)
	s.changeSettings(homes[0], testserver.JSON{"minNoticeMin": 120})
	tour := s.startTour(homes...)

	firstStopDelays := []openapi.StopDelay{s.reportDelay(tour, 30)[0], s.reportDelay(tour, 30)[0], s.reportDelay(tour, 5)[0]}

	assert.Equal(t, []string{"moved", "moved", "lateNotice"}, listTourDelayEffects(firstStopDelays))
}

func TestTourDelayKeepsTheOrderWhenAMovedStopPassesALateOne(t *testing.T) {
	s := startTourScenario(t)
	stops := buildTourStops(s.createHome("auto", 1), s.createHome("agent", 2))
	stops[0]["durationMin"] = 15
	tour := s.requestStops(s.createTour(stops...)).Tour
	s.Clock.SetTime(s.departure)

	s.reportDelay(tour, 30)

	assert.Equal(t, tour.StopOrder, s.reloadTour(tour).StopOrder)
}

func TestTourDelayPostponesAStopThatIsNotRequestedYet(t *testing.T) {
	s := startTourScenario(t)
	homes := s.createHomes("auto", 2)
	tour := s.createTour(bookTourStop(s.agent, homes[0], testserver.Tomorrow(10, 0)), buildTourStop(homes[1]))
	s.Clock.SetTime(s.departure)

	s.reportDelay(tour, 15)

	assert.Equal(t, testserver.Tomorrow(10, 55), s.reloadTour(tour).Stops[1].Start)
}

func TestTourDelayPreviewChangesNothing(t *testing.T) {
	s := startTourScenario(t)
	tour := s.startTour(s.createHomes("auto", 2)...)

	s.previewDelay(tour, testserver.JSON{"delayMin": 15})

	assert.Equal(t, tour.Stops, s.reloadTour(tour).Stops)
}

func TestTourDelayDoesWhatItsPreviewShowed(t *testing.T) {
	s := startTourScenario(t)
	tour := s.startTour(s.createHome("auto", 1), s.createHome("agent", 2))

	preview := s.previewDelay(tour, testserver.JSON{"delayMin": 15})

	assert.Equal(t, preview, s.reportDelay(tour, 15))
}

func TestTourDelayBeginsAtTheFirstStopThatIsNotOver(t *testing.T) {
	s := startTourScenario(t)
	tour := s.bookTour(s.createHomes("auto", 3)...)
	s.Clock.SetTime(testserver.Tomorrow(11, 5))
	s.agent.PostShowingAction(*tour.Stops[1].ShowingID, "finish", nil).RequireSuccess()

	stopDelays := s.reportDelay(tour, 10)

	require.Len(t, stopDelays, 1)
	assert.Equal(t, *tour.Stops[2].ShowingID, stopDelays[0].ShowingID)
}

func TestTourDelayBeginsAtTheChosenStop(t *testing.T) {
	s := startTourScenario(t)
	tour := s.startTour(s.createHomes("auto", 2)...)

	stopDelays := s.previewDelay(tour, testserver.JSON{"delayMin": 10, "showingId": tour.Stops[1].ShowingID})

	require.Len(t, stopDelays, 1)
	assert.Equal(t, testserver.Tomorrow(10, 50), stopDelays[0].ExpectedStart)
}

func TestTourDelayIsAppliedOnceForOneIdempotencyKey(t *testing.T) {
	s := startTourScenario(t)
	tour := s.startTour(s.createHomes("auto", 2)...)
	s.agent.Client = s.agent.WithHeader("Idempotency-Key", uuid.NewString())

	first, second := s.reportDelay(tour, 15), s.reportDelay(tour, 15)

	assert.Equal(t, first, second)
	assert.Equal(t, testserver.Tomorrow(10, 15), s.reloadTour(tour).Stops[0].Start)
}

func TestTourDelayRefusesAShowingOutsideTheTour(t *testing.T) {
	s := startTourScenario(t)
	tour := s.startTour(s.createHomes("auto", 2)...)

	s.agent.Post(getTourPath(tour)+"/late", testserver.JSON{"delayMin": 10, "showingId": uuid.New()}).RequireInvalidField("showingId")
}

func TestTourDelayIsRefusedBeforeTheDayAndAfterTheLastShowing(t *testing.T) {
	s := startTourScenario(t)
	tour := s.bookTour(s.createHomes("auto", 2)...)

	for _, now := range []time.Time{testserver.Today(23, 59), tour.Stops[1].End} {
		s.Clock.SetTime(now)
		s.agent.Post(getTourPath(tour)+"/late", testserver.JSON{"delayMin": 10}).RequireError(http.StatusConflict, "invalid_status")
	}
}
