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
	s := startShowingScenario(t, store.ApprovalModeAgentOccupant)

	s.ListingAgent.DecideShowing(s.ShowingID, "yes").RequireSuccess()
	s.answerAsOccupant("no").RequireSuccess()

	assert.Equal(t, openapi.ShowingStatusDeclined, s.getShowing().Status)
	assert.Contains(t, s.getLatestEmailSubject(s.ShowingAgent.Email), "declined")
}

func TestDecisionYesConfirmsInAgentMode(t *testing.T) {
	s := startShowingScenario(t, store.ApprovalModeAgent)

	showing := decodeShowing(s.ListingAgent.DecideShowing(s.ShowingID, "yes"))

	assert.Equal(t, openapi.ShowingStatusConfirmed, showing.Status)
	assert.Equal(t, []string{"requested", "approved", "confirmed"}, listShowingHistoryKinds(showing))
}

func TestDecisionConfirmsOnlyAfterEveryRequiredYes(t *testing.T) {
	s := showingScenario{Scenario: testserver.StartScenario(t, store.ApprovalModeAgentOccupant)}
	secondOccupant := s.CreateOccupant(s.MLSNumber, "Owen Grant")
	s.ShowingID = s.ShowingAgent.BookShowing(s.MLSNumber, testserver.Tomorrow(10, 0)).ID
	s.answerAsOccupant("yes").RequireSuccess()
	s.ListingAgent.DecideShowing(s.ShowingID, "yes").RequireSuccess()
	require.Equal(t, openapi.ShowingStatusRequested, s.getShowing().Status)

	s.answerLink(s.GetConfirmationPath(secondOccupant), "yes").RequireSuccess()

	assert.Equal(t, openapi.ShowingStatusConfirmed, s.getShowing().Status)
}

func TestDecisionNoDeclinesWithReason(t *testing.T) {
	s := startShowingScenario(t, store.ApprovalModeAgent)

	s.ListingAgent.PostShowingAction(s.ShowingID, "decision", testserver.JSON{"decision": "no", "reason": " Painters are in. "}).RequireSuccess()

	showing := s.getShowing()
	assert.Equal(t, openapi.ShowingStatusDeclined, showing.Status)
	assert.Equal(t, "Painters are in.", showing.DeclineReason)
}

func TestDecisionForAnotherStartIsRefused(t *testing.T) {
	s := startShowingScenario(t, store.ApprovalModeAgent)
	s.ShowingAgent.RescheduleShowing(s.ShowingID, testserver.Tomorrow(17, 0)).RequireSuccess()

	response := s.ListingAgent.PostShowingAction(s.ShowingID, "decision", testserver.JSON{"decision": "yes", "expectedStart": testserver.Tomorrow(10, 0)})

	response.RequireError(http.StatusConflict, "invalid_status")
	assert.Equal(t, openapi.ShowingStatusRequested, s.getShowing().Status)
}

func TestDecisionMatchesExpectedStartInAnyOffset(t *testing.T) {
	s := startShowingScenario(t, store.ApprovalModeAgent)
	input := testserver.JSON{"decision": "yes", "expectedStart": "2027-06-15T10:00:00-05:00"}

	s.ListingAgent.PostShowingAction(s.ShowingID, "decision", input).RequireSuccess()
}

func TestDecisionOfFirstManagerCounts(t *testing.T) {
	s := startShowingScenario(t, store.ApprovalModeAgentOccupant)
	s.addCoManager().DecideShowing(s.ShowingID, "yes").RequireSuccess()

	s.ListingAgent.DecideShowing(s.ShowingID, "no").RequireError(http.StatusConflict, "invalid_status")
}

func TestDecisionRaceBetweenManagersRecordsOneAnswer(t *testing.T) {
	s := startShowingScenario(t, store.ApprovalModeAgent)
	coManager := s.addCoManager()

	actual := raceShowingRequests(
		func() testserver.Response { return s.ListingAgent.DecideShowing(s.ShowingID, "yes") },
		func() testserver.Response { return coManager.DecideShowing(s.ShowingID, "no") },
	)

	assert.Equal(t, map[int]int{http.StatusOK: 1, http.StatusConflict: 1}, actual)
	assert.Equal(t, 1, s.CountRows(`history_entries WHERE kind IN ('approved', 'declined')`))
}

func TestDecisionRaceBetweenLastTwoAnswersConfirmsOnce(t *testing.T) {
	s := startShowingScenario(t, store.ApprovalModeAgentOccupant)
	path := s.GetConfirmationPath(s.Occupant)

	raceShowingRequests(
		func() testserver.Response { return s.ListingAgent.DecideShowing(s.ShowingID, "yes") },
		func() testserver.Response { return s.answerLink(path, "yes") },
	)

	assert.ElementsMatch(t, []string{"requested", "approved", "contactConfirmed", "confirmed"}, listShowingHistoryKinds(s.getShowing()))
}

func TestDecisionRaceWithCancellationEndsCancelled(t *testing.T) {
	s := startShowingScenario(t, store.ApprovalModeAgent)

	raceShowingRequests(
		func() testserver.Response { return s.ListingAgent.DecideShowing(s.ShowingID, "yes") },
		func() testserver.Response { return s.ShowingAgent.PostShowingAction(s.ShowingID, "cancel", nil) },
	)

	assert.Equal(t, openapi.ShowingStatusCancelled, s.getShowing().Status)
}

func TestDecisionRaceWithRescheduleNeverApprovesNewTime(t *testing.T) {
	s := startShowingScenario(t, store.ApprovalModeAgent)
	input := testserver.JSON{"decision": "yes", "expectedStart": testserver.Tomorrow(10, 0)}

	raceShowingRequests(
		func() testserver.Response { return s.ListingAgent.PostShowingAction(s.ShowingID, "decision", input) },
		func() testserver.Response {
			return s.ShowingAgent.RescheduleShowing(s.ShowingID, testserver.Tomorrow(17, 0))
		},
	)

	showing := s.getShowing()
	assert.Equal(t, testserver.Tomorrow(17, 0), showing.Start)
	assert.Equal(t, openapi.ShowingStatusRequested, showing.Status)
}

func TestDecisionIsStillNeededAfterSwitchToAutoApproval(t *testing.T) {
	s := startShowingScenario(t, store.ApprovalModeAgent)

	s.ListingAgent.Patch(s.ListingPath+"/settings", testserver.JSON{"approvalMode": "auto"}).RequireSuccess()

	assertShowingNeedsApproval(t, s)
}

func TestDecisionReturnsToListingAgentWhenModeNoLongerAsksOccupant(t *testing.T) {
	s := startShowingScenario(t, store.ApprovalModeAgentOccupant)
	s.ListingAgent.DecideShowing(s.ShowingID, "yes").RequireSuccess()

	s.ListingAgent.Patch(s.ListingPath+"/settings", testserver.JSON{"approvalMode": "agent"}).RequireSuccess()

	assertShowingNeedsApproval(t, s)
}

func TestDecisionReturnsToListingAgentWhenOutstandingContactIsRemoved(t *testing.T) {
	s := startShowingScenario(t, store.ApprovalModeAgentOccupant)
	s.ListingAgent.DecideShowing(s.ShowingID, "yes").RequireSuccess()
	s.CreateOccupant(s.MLSNumber, "Owen Grant")

	s.ListingAgent.Delete(s.ListingPath + "/contacts/" + s.Occupant.ID.String()).RequireSuccess()

	assertShowingNeedsApproval(t, s)
}

func assertShowingNeedsApproval(t *testing.T, s showingScenario) {
	t.Helper()
	assert.Equal(t, []uuid.UUID{s.ShowingID}, fetchShowingIDs(s.ListingAgent, "view=needsAnswer"))
	approved := decodeShowing(s.ListingAgent.DecideShowing(s.ShowingID, "yes"))
	assert.Equal(t, openapi.ShowingStatusConfirmed, approved.Status)
	assert.Len(t, approved.Confirmations, 1)
}
