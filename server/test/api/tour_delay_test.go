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

// startTour books listings and sets the clock to the departure.
func (s tourScenario) startTour(mlsNumbers ...string) openapi.Tour {
	tour := s.bookTour(mlsNumbers...)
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
	scenario := startTourScenario(t)
	tour := scenario.startTour(scenario.createStopListings("auto", 3)...)

	scenario.reportDelay(tour, 30)

	tour = scenario.reloadTour(tour)
	assert.Equal(t, []time.Time{testserver.Tomorrow(10, 30), testserver.Tomorrow(11, 10), testserver.Tomorrow(11, 50)}, listTourStarts(tour.Stops))
	assert.Equal(t, []string{"", "", ""}, listTourConflicts(tour.Stops))
}

func TestTourDelayIsAbsorbedBySlack(t *testing.T) {
	scenario := startTourScenario(t)
	mlsNumbers := scenario.createStopListings("auto", 3)
	tour := scenario.createTour(
		bookTourStop(scenario.agent, mlsNumbers[0], testserver.Tomorrow(10, 0)),
		bookTourStop(scenario.agent, mlsNumbers[1], testserver.Tomorrow(11, 0)),
		bookTourStop(scenario.agent, mlsNumbers[2], testserver.Tomorrow(12, 0)),
	)
	scenario.Clock.SetTime(scenario.departure)

	stopDelays := scenario.reportDelay(tour, 30)

	assert.Equal(t, []int{30, 10, 0}, mapTourItems(stopDelays, func(stopDelay openapi.StopDelay) int { return stopDelay.DelayMin }))
	assert.Equal(t, []string{"moved", "moved", "unaffected"}, listTourDelayEffects(stopDelays))
}

func TestTourDelayKeepsTheBookingOfAStopThatNeedsApproval(t *testing.T) {
	scenario := startTourScenario(t)
	tour := scenario.startTour(scenario.createStopListings("agent", 2)...)
	scenario.listingAgent.DecideShowing(*tour.Stops[0].ShowingID, "yes").RequireSuccess()

	assert.Equal(t, []string{"lateNotice", "lateNotice"}, listTourDelayEffects(scenario.reportDelay(tour, 15)))

	lateShowing := scenario.agent.GetShowing(*tour.Stops[0].ShowingID)
	assert.EqualValues(t, "confirmed", lateShowing.Status)
	assert.Equal(t, testserver.Tomorrow(10, 0), lateShowing.Start)
}

func TestTourDelayTellsTheContactsOfAStopThatCannotMove(t *testing.T) {
	scenario := startTourScenario(t)
	mlsNumbers := scenario.createStopListings("auto", 2)
	scenario.blockTime(mlsNumbers[1], testserver.Tomorrow(11, 15), testserver.Tomorrow(12, 0))
	occupant := scenario.CreateOccupant(mlsNumbers[1], "Olivia Grant")
	tour := scenario.startTour(mlsNumbers...)
	scenario.WaitForJobs()

	scenario.reportDelay(tour, 15)
	scenario.WaitForJobs()

	messages := scenario.ListSMSTo(occupant.Phone)
	assert.Contains(t, messages[len(messages)-1].Text, "15 minutes late")
}

func TestTourDelayDoesNotMoveAStopOntoAnotherShowing(t *testing.T) {
	scenario := startTourScenario(t)
	mlsNumbers := scenario.createStopListings("auto", 3)
	scenario.CreateAgent("Sam Rivera").BookShowing(mlsNumbers[1], testserver.Tomorrow(11, 15))

	stopDelays := scenario.reportDelay(scenario.startTour(mlsNumbers...), 15)

	assert.Equal(t, []string{"moved", "lateNotice", "moved"}, listTourDelayEffects(stopDelays))
}

func TestTourDelayIgnoresTheMinimumNoticeForUpToAnHour(t *testing.T) {
	scenario := startTourScenario(t)
	mlsNumbers := scenario.createStopListings("auto", 2)
	scenario.changeSettings(mlsNumbers[0], testserver.JSON{"minNoticeMin": 120})
	tour := scenario.startTour(mlsNumbers...)

	firstStopDelays := []openapi.StopDelay{scenario.reportDelay(tour, 30)[0], scenario.reportDelay(tour, 30)[0], scenario.reportDelay(tour, 5)[0]}

	assert.Equal(t, []string{"moved", "moved", "lateNotice"}, listTourDelayEffects(firstStopDelays))
}

func TestTourDelayKeepsTheOrderWhenAMovedStopPassesALateOne(t *testing.T) {
	scenario := startTourScenario(t)
	stops := buildTourStops(scenario.createStopListing("auto", 1), scenario.createStopListing("agent", 2))
	stops[0]["durationMin"] = 15
	tour := scenario.requestStops(scenario.createTour(stops...)).Tour
	scenario.Clock.SetTime(scenario.departure)

	scenario.reportDelay(tour, 30)

	assert.Equal(t, tour.StopOrder, scenario.reloadTour(tour).StopOrder)
}

func TestTourDelayPostponesAStopThatIsNotRequestedYet(t *testing.T) {
	scenario := startTourScenario(t)
	mlsNumbers := scenario.createStopListings("auto", 2)
	tour := scenario.createTour(bookTourStop(scenario.agent, mlsNumbers[0], testserver.Tomorrow(10, 0)), buildTourStop(mlsNumbers[1]))
	scenario.Clock.SetTime(scenario.departure)

	scenario.reportDelay(tour, 15)

	assert.Equal(t, testserver.Tomorrow(10, 55), scenario.reloadTour(tour).Stops[1].Start)
}

func TestTourDelayPreviewChangesNothing(t *testing.T) {
	scenario := startTourScenario(t)
	tour := scenario.startTour(scenario.createStopListings("auto", 2)...)

	scenario.previewDelay(tour, testserver.JSON{"delayMin": 15})

	assert.Equal(t, tour.Stops, scenario.reloadTour(tour).Stops)
}

func TestTourDelayDoesWhatItsPreviewShowed(t *testing.T) {
	scenario := startTourScenario(t)
	tour := scenario.startTour(scenario.createStopListing("auto", 1), scenario.createStopListing("agent", 2))

	preview := scenario.previewDelay(tour, testserver.JSON{"delayMin": 15})

	assert.Equal(t, preview, scenario.reportDelay(tour, 15))
}

func TestTourDelayBeginsAtTheFirstStopThatIsNotOver(t *testing.T) {
	scenario := startTourScenario(t)
	tour := scenario.bookTour(scenario.createStopListings("auto", 3)...)
	scenario.Clock.SetTime(testserver.Tomorrow(11, 5))
	scenario.agent.PostShowingAction(*tour.Stops[1].ShowingID, "finish", nil).RequireSuccess()

	stopDelays := scenario.reportDelay(tour, 10)

	require.Len(t, stopDelays, 1)
	assert.Equal(t, *tour.Stops[2].ShowingID, stopDelays[0].ShowingID)
}

func TestTourDelayBeginsAtTheChosenStop(t *testing.T) {
	scenario := startTourScenario(t)
	tour := scenario.startTour(scenario.createStopListings("auto", 2)...)

	stopDelays := scenario.previewDelay(tour, testserver.JSON{"delayMin": 10, "showingId": tour.Stops[1].ShowingID})

	require.Len(t, stopDelays, 1)
	assert.Equal(t, testserver.Tomorrow(10, 50), stopDelays[0].ExpectedStart)
}

func TestTourDelayIsAppliedOnceForOneIdempotencyKey(t *testing.T) {
	scenario := startTourScenario(t)
	tour := scenario.startTour(scenario.createStopListings("auto", 2)...)
	scenario.agent.Client = scenario.agent.WithHeader("Idempotency-Key", uuid.NewString())

	first, second := scenario.reportDelay(tour, 15), scenario.reportDelay(tour, 15)

	assert.Equal(t, first, second)
	assert.Equal(t, testserver.Tomorrow(10, 15), scenario.reloadTour(tour).Stops[0].Start)
}

func TestTourDelayRefusesAShowingOutsideTheTour(t *testing.T) {
	scenario := startTourScenario(t)
	tour := scenario.startTour(scenario.createStopListings("auto", 2)...)

	scenario.agent.Post(getTourPath(tour)+"/late", testserver.JSON{"delayMin": 10, "showingId": uuid.New()}).RequireInvalidField("showingId")
}

func TestTourDelayIsRefusedBeforeTheDayAndAfterTheLastShowing(t *testing.T) {
	scenario := startTourScenario(t)
	tour := scenario.bookTour(scenario.createStopListings("auto", 2)...)

	for _, now := range []time.Time{testserver.Today(23, 59), tour.Stops[1].End} {
		scenario.Clock.SetTime(now)
		scenario.agent.Post(getTourPath(tour)+"/late", testserver.JSON{"delayMin": 10}).RequireError(http.StatusConflict, "invalid_status")
	}
}
