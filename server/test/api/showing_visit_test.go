package api_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"github.com/keyhour/keyhour/server/internal/httpapi/openapi"
	"github.com/keyhour/keyhour/server/internal/store"
	"github.com/keyhour/keyhour/server/test/testserver"
)

func (s showingScenario) reportLate(agent testserver.User) testserver.Response {
	return agent.PostShowingAction(s.ShowingID, "late", testserver.JSON{"delayMin": 15})
}

func TestVisitDelayKeepsStatusAndTime(t *testing.T) {
	scenario := startShowingScenario(t, store.ApprovalModeAuto)
	scenario.Clock.SetTime(testserver.Tomorrow(10, 29))

	showing := decodeShowing(scenario.reportLate(scenario.ShowingAgent))

	assert.Equal(t, new(15), showing.DelayMin)
	assert.Equal(t, openapi.ShowingStatusConfirmed, showing.Status)
	assert.Equal(t, testserver.Tomorrow(10, 0), showing.Start)
}

func TestVisitDelayTellsListingAgentAndContacts(t *testing.T) {
	scenario := startShowingScenario(t, store.ApprovalModeAuto)
	scenario.WaitForJobs()

	scenario.reportLate(scenario.ShowingAgent).RequireSuccess()

	assert.Contains(t, scenario.getLatestEmailSubject(scenario.ListingAgent.Email), "late")
	assert.Contains(t, scenario.getLatestEmailSubject(scenario.Occupant.Email), "late")
}

func TestVisitDelayRepeatedIsRecordedOnce(t *testing.T) {
	scenario := startShowingScenario(t, store.ApprovalModeAuto)
	first := decodeShowing(scenario.reportLate(scenario.ShowingAgent))

	assert.Equal(t, first, decodeShowing(scenario.reportLate(scenario.ShowingAgent)))
}

func TestVisitDelayIsClearedByReschedule(t *testing.T) {
	scenario := startShowingScenario(t, store.ApprovalModeAuto)
	scenario.reportLate(scenario.ShowingAgent).RequireSuccess()

	assert.Nil(t, decodeShowing(scenario.ShowingAgent.RescheduleShowing(scenario.ShowingID, testserver.Tomorrow(11, 0))).DelayMin)
}

func TestVisitDelayIsRefusedFromTheEnd(t *testing.T) {
	scenario := startShowingScenario(t, store.ApprovalModeAuto)
	scenario.Clock.SetTime(testserver.Tomorrow(10, 30))

	scenario.reportLate(scenario.ShowingAgent).RequireError(http.StatusConflict, "invalid_status")
}

func TestVisitFinishTellsContacts(t *testing.T) {
	scenario := startShowingScenario(t, store.ApprovalModeAuto)
	scenario.Clock.SetTime(testserver.Tomorrow(10, 20))
	scenario.WaitForJobs()

	showing := decodeShowing(scenario.ShowingAgent.PostShowingAction(scenario.ShowingID, "finish", nil))

	assert.Equal(t, new(testserver.Tomorrow(10, 20)), showing.FinishedAt)
	assert.Contains(t, scenario.getLatestEmailSubject(scenario.Occupant.Email), "finished")
}

func TestVisitFinishBeforeTheStartIsRefused(t *testing.T) {
	scenario := startShowingScenario(t, store.ApprovalModeAuto)

	scenario.ShowingAgent.PostShowingAction(scenario.ShowingID, "finish", nil).RequireError(http.StatusConflict, "invalid_status")
}

func TestVisitThatOverranCanBeFinishedOnce(t *testing.T) {
	scenario := startShowingScenario(t, store.ApprovalModeAuto)
	scenario.Clock.SetTime(testserver.Tomorrow(10, 45))

	scenario.ShowingAgent.PostShowingAction(scenario.ShowingID, "finish", nil).RequireSuccess()

	scenario.ShowingAgent.PostShowingAction(scenario.ShowingID, "finish", nil).RequireError(http.StatusConflict, "invalid_status")
}

func TestVisitNoShowStopsFeedbackRequest(t *testing.T) {
	scenario := startShowingScenario(t, store.ApprovalModeAuto)
	scenario.Clock.SetTime(testserver.Tomorrow(10, 30))

	assert.True(t, decodeShowing(scenario.ListingAgent.PostShowingAction(scenario.ShowingID, "no-show", nil)).IsNoShow)

	assert.NotContains(t, scenario.getShowing().AllowedActions, openapi.ShowingActionGiveFeedback)
	assert.Empty(t, fetchShowingIDs(scenario.ShowingAgent, "view=feedbackDue"))
}

func TestVisitNoShowBeforeTheEndIsRefused(t *testing.T) {
	scenario := startShowingScenario(t, store.ApprovalModeAuto)
	scenario.Clock.SetTime(testserver.Tomorrow(10, 29))

	scenario.ShowingAgent.PostShowingAction(scenario.ShowingID, "no-show", nil).RequireError(http.StatusConflict, "invalid_status")
}
