package api_test

import (
	"encoding/json"
	"fmt"
	"net/http"
	"regexp"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"github.com/keyhour/keyhour/server/internal/httpapi/openapi"
	"github.com/keyhour/keyhour/server/internal/store"
	"github.com/keyhour/keyhour/server/test/testserver"
)

// requireConfirmationGone checks that every method returns 410, and returns the link that POST reports.
func requireConfirmationGone(t *testing.T, scenario showingScenario, path string, expectedCode openapi.ErrorCode) openapi.ConfirmationLink {
	t.Helper()
	require.Equal(t, http.StatusGone, scenario.NewClient().SendRequest(http.MethodHead, path, nil).Status)
	scenario.NewClient().Get(path).RequireError(http.StatusGone, expectedCode)
	response := scenario.answerLink(path, "no")
	response.RequireError(http.StatusGone, expectedCode)
	var body openapi.ConfirmationLinkError
	require.NoError(t, json.Unmarshal([]byte(response.Body), &body))
	return body.Link
}

func startConfirmationScenario(t *testing.T) (scenario showingScenario, path string) {
	t.Helper()
	scenario = startShowingScenario(t, store.ApprovalModeAgentOccupant)
	return scenario, scenario.GetConfirmationPath(scenario.Occupant)
}

func TestConfirmationLinkDescribesShowing(t *testing.T) {
	scenario, path := startConfirmationScenario(t)

	actual := testserver.DecodeBody[openapi.ConfirmationLink](scenario.NewClient().Get(path))

	assert.Equal(t, openapi.ConfirmationLink{State: "pending", Decision: "pending", Showing: &openapi.ConfirmationLinkShowing{
		Start: testserver.Tomorrow(10, 0), End: testserver.Tomorrow(10, 30), TimeZone: testserver.TimeZone,
		Address: "42 Lakeview Ave", City: "Chicago", State: "IL",
		ShowingAgentName: "Priya Nair", ShowingAgentOfficeName: "Harbor Realty", ListingAgentPhone: scenario.ListingAgent.Phone,
	}}, actual)
}

func TestConfirmationLinkIsConsumedByFirstPostOnly(t *testing.T) {
	scenario, path := startConfirmationScenario(t)
	for _, method := range []string{http.MethodHead, http.MethodGet, http.MethodGet} {
		scenario.NewClient().SendRequest(method, path, nil).RequireSuccess()
	}

	scenario.answerLink(path, "yes").RequireSuccess()

	link := requireConfirmationGone(t, scenario, path, "token_used")
	assert.Equal(t, openapi.ConfirmationDecisionYes, link.Decision)
	assert.Equal(t, openapi.ConfirmationLinkStateAnswered, link.State)
}

func TestConfirmationLinkThatWasUsedShowsCurrentStatus(t *testing.T) {
	scenario, path := startConfirmationScenario(t)
	scenario.answerLink(path, "yes").RequireSuccess()

	scenario.ListingAgent.DecideShowing(scenario.ShowingID, "yes").RequireSuccess()

	assert.Equal(t, openapi.ConfirmationLinkStateConfirmed, requireConfirmationGone(t, scenario, path, "token_used").State)
}

func TestConfirmationLinkAnswerAlsoConsumesSMSLink(t *testing.T) {
	scenario, emailPath := startConfirmationScenario(t)
	smsPath := regexp.MustCompile(`/confirm/\w+`).FindString(fmt.Sprint(scenario.ListSMSTo(scenario.Occupant.Phone)))
	require.NotEqual(t, emailPath, smsPath)

	scenario.answerLink(emailPath, "no").RequireSuccess()

	assert.Equal(t, openapi.ConfirmationLinkStateDeclined, requireConfirmationGone(t, scenario, smsPath, "token_used").State)
}

func TestConfirmationLinkRaceRecordsOneAnswer(t *testing.T) {
	scenario, path := startConfirmationScenario(t)

	actual := raceShowingRequests(
		func() testserver.Response { return scenario.answerLink(path, "yes") },
		func() testserver.Response { return scenario.answerLink(path, "no") },
	)

	assert.Equal(t, map[int]int{http.StatusOK: 1, http.StatusGone: 1}, actual)
}

func TestConfirmationLinkOfCancelledShowingIsVoided(t *testing.T) {
	scenario, path := startConfirmationScenario(t)

	scenario.ShowingAgent.PostShowingAction(scenario.ShowingID, "cancel", nil).RequireSuccess()

	assert.Equal(t, openapi.ConfirmationLinkStateCancelled, requireConfirmationGone(t, scenario, path, "token_voided").State)
	assert.Equal(t, openapi.ShowingStatusCancelled, scenario.getShowing().Status)
}

func TestConfirmationLinkOfRescheduledShowingShowsNewTime(t *testing.T) {
	scenario, path := startConfirmationScenario(t)

	scenario.ShowingAgent.RescheduleShowing(scenario.ShowingID, testserver.Tomorrow(14, 0)).RequireSuccess()

	link := requireConfirmationGone(t, scenario, path, "token_voided")
	assert.Equal(t, openapi.ConfirmationLinkStateMoved, link.State)
	assert.Equal(t, testserver.Tomorrow(14, 0), link.Showing.Start)
}

func TestConfirmationLinkOfRemovedContactShowsNothing(t *testing.T) {
	scenario, path := startConfirmationScenario(t)
	scenario.CreateOccupant(scenario.MLSNumber, "Owen Grant")

	scenario.ListingAgent.Delete(scenario.ListingPath + "/contacts/" + scenario.Occupant.ID.String()).RequireSuccess()

	assert.Equal(t, openapi.ConfirmationLink{State: "revoked", Decision: "pending"}, requireConfirmationGone(t, scenario, path, "token_voided"))
}

func TestConfirmationLinkHasPassedFromTheStartWhateverTheStatus(t *testing.T) {
	scenario, path := startConfirmationScenario(t)
	scenario.answerLink(path, "no").RequireSuccess()

	scenario.Clock.SetTime(testserver.Tomorrow(10, 0))

	assert.Equal(t, openapi.ConfirmationLink{State: "passed", Decision: "no"}, requireConfirmationGone(t, scenario, path, "token_expired"))
}

func TestConfirmationLinkWithUnknownTokenIsNotFound(t *testing.T) {
	client := testserver.StartServer(t).NewClient()

	client.Get("/confirm/unknown").RequireError(http.StatusNotFound, "not_found")
	client.Post("/confirm/unknown", testserver.JSON{"decision": "yes"}).RequireError(http.StatusNotFound, "not_found")
}

func TestConfirmationLinkStaysUsableAfterInvalidDecision(t *testing.T) {
	scenario, path := startConfirmationScenario(t)

	scenario.answerLink(path, "maybe").RequireInvalidField("decision")

	scenario.answerLink(path, "yes").RequireSuccess()
}
