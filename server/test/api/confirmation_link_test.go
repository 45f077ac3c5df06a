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
func requireConfirmationGone(t *testing.T, s showingScenario, path string, expectedCode openapi.ErrorCode) openapi.ConfirmationLink {
	t.Helper()
	require.Equal(t, http.StatusGone, s.NewClient().SendRequest(http.MethodHead, path, nil).Status)
	s.NewClient().Get(path).RequireError(http.StatusGone, expectedCode)
	response := s.answerLink(path, "no")
	response.RequireError(http.StatusGone, expectedCode)
	var body openapi.ConfirmationLinkError
	require.NoError(t, json.Unmarshal([]byte(response.Body), &body))
	return body.Link
}

func startConfirmationScenario(t *testing.T) (s showingScenario, path string) {
	t.Helper()
	s = startShowingScenario(t, store.ApprovalModeAgentOccupant)
	return s, s.GetConfirmationPath(s.Occupant)
}

func TestConfirmationLinkDescribesShowing(t *testing.T) {
	s, path := startConfirmationScenario(t)

	actual := testserver.DecodeBody[openapi.ConfirmationLink](s.NewClient().Get(path))

	assert.Equal(t, openapi.ConfirmationLink{State: "pending", Decision: "pending", Showing: &openapi.ConfirmationLinkShowing{
		Start: testserver.Tomorrow(10, 0), End: testserver.Tomorrow(10, 30), TimeZone: testserver.TimeZone,
		Address: "42 Lakeview Ave", City: "Chicago", State: "IL",
		ShowingAgentName: "Priya Nair", ShowingAgentOfficeName: "Harbor Realty", ListingAgentPhone: s.ListingAgent.Phone,
	}}, actual)
}

func TestConfirmationLinkIsConsumedByFirstPostOnly(t *testing.T) {
	s, path := startConfirmationScenario(t)
	for _, method := range []string{http.MethodHead, http.MethodGet, http.MethodGet} {
		s.NewClient().SendRequest(method, path, nil).RequireSuccess()
	}

	s.answerLink(path, "yes").RequireSuccess()

	link := requireConfirmationGone(t, s, path, "token_used")
	assert.Equal(t, openapi.ConfirmationDecisionYes, link.Decision)
	assert.Equal(t, openapi.ConfirmationLinkStateAnswered, link.State)
}

func TestConfirmationLinkThatWasUsedShowsCurrentStatus(t *testing.T) {
	s, path := startConfirmationScenario(t)
	s.answerLink(path, "yes").RequireSuccess()

	s.ListingAgent.DecideShowing(s.ShowingID, "yes").RequireSuccess()

	assert.Equal(t, openapi.ConfirmationLinkStateConfirmed, requireConfirmationGone(t, s, path, "token_used").State)
}

func TestConfirmationLinkAnswerAlsoConsumesSMSLink(t *testing.T) {
	s, emailPath := startConfirmationScenario(t)
	smsPath := regexp.MustCompile(`/confirm/\w+`).FindString(fmt.Sprint(s.ListSMSTo(s.Occupant.Phone)))
	require.NotEqual(t, emailPath, smsPath)

	s.answerLink(emailPath, "no").RequireSuccess()

	assert.Equal(t, openapi.ConfirmationLinkStateDeclined, requireConfirmationGone(t, s, smsPath, "token_used").State)
}

func TestConfirmationLinkRaceRecordsOneAnswer(t *testing.T) {
	s, path := startConfirmationScenario(t)

	actual := raceShowingRequests(
		func() testserver.Response { return s.answerLink(path, "yes") },
		func() testserver.Response { return s.answerLink(path, "no") },
	)

	assert.Equal(t, map[int]int{http.StatusOK: 1, http.StatusGone: 1}, actual)
}

func TestConfirmationLinkOfCancelledShowingIsVoided(t *testing.T) {
	s, path := startConfirmationScenario(t)

	s.ShowingAgent.PostShowingAction(s.ShowingID, "cancel", nil).RequireSuccess()

	assert.Equal(t, openapi.ConfirmationLinkStateCancelled, requireConfirmationGone(t, s, path, "token_voided").State)
	assert.Equal(t, openapi.ShowingStatusCancelled, s.getShowing().Status)
}

func TestConfirmationLinkOfRescheduledShowingShowsNewTime(t *testing.T) {
	s, path := startConfirmationScenario(t)

	s.ShowingAgent.RescheduleShowing(s.ShowingID, testserver.Tomorrow(14, 0)).RequireSuccess()

	link := requireConfirmationGone(t, s, path, "token_voided")
	assert.Equal(t, openapi.ConfirmationLinkStateMoved, link.State)
	assert.Equal(t, testserver.Tomorrow(14, 0), link.Showing.Start)
}

func TestConfirmationLinkOfRemovedContactShowsNothing(t *testing.T) {
	s, path := startConfirmationScenario(t)
	s.CreateOccupant(s.MLSNumber, "Owen Grant")

	s.ListingAgent.Delete(s.ListingPath + "/contacts/" + s.Occupant.ID.String()).RequireSuccess()

	assert.Equal(t, openapi.ConfirmationLink{State: "revoked", Decision: "pending"}, requireConfirmationGone(t, s, path, "token_voided"))
}

func TestConfirmationLinkHasPassedFromTheStartWhateverTheStatus(t *testing.T) {
	s, path := startConfirmationScenario(t)
	s.answerLink(path, "no").RequireSuccess()

	s.Clock.SetTime(testserver.Tomorrow(10, 0))

	assert.Equal(t, openapi.ConfirmationLink{State: "passed", Decision: "no"}, requireConfirmationGone(t, s, path, "token_expired"))
}

func TestConfirmationLinkWithUnknownTokenIsNotFound(t *testing.T) {
	client := testserver.StartServer(t).NewClient()

	client.Get("/confirm/unknown").RequireError(http.StatusNotFound, "not_found")
	client.Post("/confirm/unknown", testserver.JSON{"decision": "yes"}).RequireError(http.StatusNotFound, "not_found")
}

func TestConfirmationLinkStaysUsableAfterInvalidDecision(t *testing.T) {
	s, path := startConfirmationScenario(t)

	s.answerLink(path, "maybe").RequireInvalidField("decision")

	s.answerLink(path, "yes").RequireSuccess()
}
