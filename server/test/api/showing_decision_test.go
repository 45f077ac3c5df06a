package api_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"github.com/keyhour/keyhour/server/internal/httpapi/openapi"
	"github.com/keyhour/keyhour/server/internal/store"
	"github.com/keyhour/keyhour/server/test/testserver"
)

func TestAcceptance04OccupantDecline(t *testing.T) {
	scenario := startShowingScenario(t, store.ApprovalModeAgentOccupant)

	scenario.ListingAgent.DecideShowing(scenario.ShowingID, "yes").RequireSuccess()
	scenario.answerAsOccupant("no").RequireSuccess()

	assert.Equal(t, openapi.ShowingStatusDeclined, scenario.getShowing().Status)
	assert.Contains(t, scenario.getLatestEmailSubject(scenario.ShowingAgent.Email), "declined")
}

func TestDecisionYesConfirmsInAgentMode(t *testing.T) {
	scenario := startShowingScenario(t, store.ApprovalModeAgent)

	showing := decodeShowing(scenario.ListingAgent.DecideShowing(scenario.ShowingID, "yes"))

	assert.Equal(t, openapi.ShowingStatusConfirmed, showing.Status)
	assert.Equal(t, []string{"requested", "approved", "confirmed"}, listShowingHistoryKinds(showing))
}

func TestDecisionConfirmsOnlyAfterEveryRequiredYes(t *testing.T) {
	scenario := showingScenario{Scenario: testserver.StartScenario(t, store.ApprovalModeAgentOccupant)}
	secondOccupant := scenario.CreateOccupant(scenario.MLSNumber, "Owen Grant")
	scenario.ShowingID = scenario.ShowingAgent.BookShowing(scenario.MLSNumber, testserver.Tomorrow(10, 0)).ID
	scenario.answerAsOccupant("yes").RequireSuccess()
	scenario.ListingAgent.DecideShowing(scenario.ShowingID, "yes").RequireSuccess()
	require.Equal(t, openapi.ShowingStatusRequested, scenario.getShowing().Status)

	scenario.answerLink(scenario.GetConfirmationPath(secondOccupant), "yes").RequireSuccess()

	assert.Equal(t, openapi.ShowingStatusConfirmed, scenario.getShowing().Status)
}

func TestDecisionNoDeclinesWithReason(t *testing.T) {
	scenario := startShowingScenario(t, store.ApprovalModeAgent)

	scenario.ListingAgent.PostShowingAction(scenario.ShowingID, "decision", testserver.JSON{"decision": "no", "reason": " Painters are in. "}).RequireSuccess()

	showing := scenario.getShowing()
	assert.Equal(t, openapi.ShowingStatusDeclined, showing.Status)
	assert.Equal(t, "Painters are in.", showing.DeclineReason)
}

func TestDecisionForAnotherStartIsRefused(t *testing.T) {
	scenario := startShowingScenario(t, store.ApprovalModeAgent)
	scenario.ShowingAgent.RescheduleShowing(scenario.ShowingID, testserver.Tomorrow(17, 0)).RequireSuccess()

	response := scenario.ListingAgent.PostShowingAction(scenario.ShowingID, "decision", testserver.JSON{"decision": "yes", "expectedStart": testserver.Tomorrow(10, 0)})

	response.RequireError(http.StatusConflict, "invalid_status")
	assert.Equal(t, openapi.ShowingStatusRequested, scenario.getShowing().Status)
}

func TestDecisionMatchesExpectedStartInAnyOffset(t *testing.T) {
	scenario := startShowingScenario(t, store.ApprovalModeAgent)
	input := testserver.JSON{"decision": "yes", "expectedStart": "2027-06-15T10:00:00-05:00"}

	scenario.ListingAgent.PostShowingAction(scenario.ShowingID, "decision", input).RequireSuccess()
}

func TestDecisionOfFirstManagerCounts(t *testing.T) {
	scenario := startShowingScenario(t, store.ApprovalModeAgentOccupant)
	scenario.AddCoManager().DecideShowing(scenario.ShowingID, "yes").RequireSuccess()

	scenario.ListingAgent.DecideShowing(scenario.ShowingID, "no").RequireError(http.StatusConflict, "invalid_status")
}

func TestDecisionRaceBetweenManagersRecordsOneAnswer(t *testing.T) {
	scenario := startShowingScenario(t, store.ApprovalModeAgent)
	coManager := scenario.AddCoManager()

	actual := raceShowingRequests(
		func() testserver.Response { return scenario.ListingAgent.DecideShowing(scenario.ShowingID, "yes") },
		func() testserver.Response { return coManager.DecideShowing(scenario.ShowingID, "no") },
	)

	assert.Equal(t, map[int]int{http.StatusOK: 1, http.StatusConflict: 1}, actual)
	assert.Equal(t, 1, scenario.CountRows(`history_entries WHERE kind IN ('approved', 'declined')`))
}

func TestDecisionRaceBetweenLastTwoAnswersConfirmsOnce(t *testing.T) {
	scenario := startShowingScenario(t, store.ApprovalModeAgentOccupant)
	path := scenario.GetConfirmationPath(scenario.Occupant)

	raceShowingRequests(
		func() testserver.Response { return scenario.ListingAgent.DecideShowing(scenario.ShowingID, "yes") },
		func() testserver.Response { return scenario.answerLink(path, "yes") },
	)

	assert.ElementsMatch(t, []string{"requested", "approved", "contactConfirmed", "confirmed"}, listShowingHistoryKinds(scenario.getShowing()))
}

func TestDecisionRaceWithCancellationEndsCancelled(t *testing.T) {
	scenario := startShowingScenario(t, store.ApprovalModeAgent)

	raceShowingRequests(
		func() testserver.Response { return scenario.ListingAgent.DecideShowing(scenario.ShowingID, "yes") },
		func() testserver.Response {
			return scenario.ShowingAgent.PostShowingAction(scenario.ShowingID, "cancel", nil)
		},
	)

	assert.Equal(t, openapi.ShowingStatusCancelled, scenario.getShowing().Status)
}

func TestDecisionRaceWithRescheduleNeverApprovesNewTime(t *testing.T) {
	scenario := startShowingScenario(t, store.ApprovalModeAgent)
	input := testserver.JSON{"decision": "yes", "expectedStart": testserver.Tomorrow(10, 0)}

	raceShowingRequests(
		func() testserver.Response {
			return scenario.ListingAgent.PostShowingAction(scenario.ShowingID, "decision", input)
		},
		func() testserver.Response {
			return scenario.ShowingAgent.RescheduleShowing(scenario.ShowingID, testserver.Tomorrow(17, 0))
		},
	)

	showing := scenario.getShowing()
	assert.Equal(t, testserver.Tomorrow(17, 0), showing.Start)
	assert.Equal(t, openapi.ShowingStatusRequested, showing.Status)
}

func TestDecisionIsStillNeededAfterSwitchToAutoApproval(t *testing.T) {
	scenario := startShowingScenario(t, store.ApprovalModeAgent)

	scenario.ListingAgent.Patch(scenario.ListingPath+"/settings", testserver.JSON{"approvalMode": "auto"}).RequireSuccess()

	assertShowingNeedsApproval(t, scenario)
}

func TestDecisionReturnsToListingAgentWhenModeNoLongerAsksOccupant(t *testing.T) {
	scenario := startShowingScenario(t, store.ApprovalModeAgentOccupant)
	scenario.ListingAgent.DecideShowing(scenario.ShowingID, "yes").RequireSuccess()

	scenario.ListingAgent.Patch(scenario.ListingPath+"/settings", testserver.JSON{"approvalMode": "agent"}).RequireSuccess()

	assertShowingNeedsApproval(t, scenario)
}

func TestDecisionReturnsToListingAgentWhenOutstandingContactIsRemoved(t *testing.T) {
	scenario := startShowingScenario(t, store.ApprovalModeAgentOccupant)
	scenario.ListingAgent.DecideShowing(scenario.ShowingID, "yes").RequireSuccess()
	scenario.CreateOccupant(scenario.MLSNumber, "Owen Grant")

	scenario.ListingAgent.Delete(scenario.ListingPath + "/contacts/" + scenario.Occupant.ID.String()).RequireSuccess()

	assertShowingNeedsApproval(t, scenario)
}

func assertShowingNeedsApproval(t *testing.T, scenario showingScenario) {
	t.Helper()
	assert.Equal(t, []uuid.UUID{scenario.ShowingID}, fetchShowingIDs(scenario.ListingAgent, "view=needsAnswer"))
	approved := decodeShowing(scenario.ListingAgent.DecideShowing(scenario.ShowingID, "yes"))
	assert.Equal(t, openapi.ShowingStatusConfirmed, approved.Status)
	assert.Len(t, approved.Confirmations, 1)
}
