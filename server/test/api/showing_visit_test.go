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
	s := startShowingScenario(t, store.ApprovalModeAuto)
	s.Clock.SetTime(testserver.Tomorrow(10, 29))

	showing := decodeShowing(s.reportLate(s.ShowingAgent))

	assert.Equal(t, new(15), showing.DelayMin)
	assert.Equal(t, openapi.ShowingStatusConfirmed, showing.Status)
	assert.Equal(t, testserver.Tomorrow(10, 0), showing.Start)
}

func TestVisitDelayTellsListingAgentAndHousehold(t *testing.T) {
	s := startShowingScenario(t, store.ApprovalModeAuto)
	s.WaitForJobs()

	s.reportLate(s.ShowingAgent).RequireSuccess()

	assert.Contains(t, s.getLatestEmailSubject(s.ListingAgent.Email), "late")
	assert.Contains(t, s.getLatestEmailSubject(s.Occupant.Email), "late")
}

func TestVisitDelayRepeatedIsRecordedOnce(t *testing.T) {
	s := startShowingScenario(t, store.ApprovalModeAuto)
	first := decodeShowing(s.reportLate(s.ShowingAgent))

	assert.Equal(t, first, decodeShowing(s.reportLate(s.ShowingAgent)))
}

func TestVisitDelayIsClearedByReschedule(t *testing.T) {
	s := startShowingScenario(t, store.ApprovalModeAuto)
	s.reportLate(s.ShowingAgent).RequireSuccess()

	assert.Nil(t, decodeShowing(s.ShowingAgent.RescheduleShowing(s.ShowingID, testserver.Tomorrow(11, 0))).DelayMin)
}

func TestVisitDelayIsRefusedFromTheEnd(t *testing.T) {
	s := startShowingScenario(t, store.ApprovalModeAuto)
	s.Clock.SetTime(testserver.Tomorrow(10, 30))

	s.reportLate(s.ShowingAgent).RequireError(http.StatusConflict, "invalid_status")
}

func TestVisitFinishTellsHousehold(t *testing.T) {
	s := startShowingScenario(t, store.ApprovalModeAuto)
	s.Clock.SetTime(testserver.Tomorrow(10, 20))
	s.WaitForJobs()

	showing := decodeShowing(s.ShowingAgent.PostShowingAction(s.ShowingID, "finish", nil))

	assert.Equal(t, new(testserver.Tomorrow(10, 20)), showing.FinishedAt)
	assert.Contains(t, s.getLatestEmailSubject(s.Occupant.Email), "finished")
}

func TestVisitFinishBeforeTheStartIsRefused(t *testing.T) {
	s := startShowingScenario(t, store.ApprovalModeAuto)

	s.ShowingAgent.PostShowingAction(s.ShowingID, "finish", nil).RequireError(http.StatusConflict, "invalid_status")
}

func TestVisitThatOverranCanBeFinishedOnce(t *testing.T) {
	s := startShowingScenario(t, store.ApprovalModeAuto)
	s.Clock.SetTime(testserver.Tomorrow(10, 45))

	s.ShowingAgent.PostShowingAction(s.ShowingID, "finish", nil).RequireSuccess()

	s.ShowingAgent.PostShowingAction(s.ShowingID, "finish", nil).RequireError(http.StatusConflict, "invalid_status")
}

func TestVisitNoShowStopsFeedbackRequest(t *testing.T) {
	s := startShowingScenario(t, store.ApprovalModeAuto)
	s.Clock.SetTime(testserver.Tomorrow(10, 30))

	assert.True(t, decodeShowing(s.ListingAgent.PostShowingAction(s.ShowingID, "no-show", nil)).IsNoShow)

	assert.NotContains(t, s.getShowing().AllowedActions, openapi.ShowingActionGiveFeedback)
	assert.Empty(t, fetchShowingIDs(s.ShowingAgent, "view=feedbackDue"))
}

func TestVisitNoShowBeforeTheEndIsRefused(t *testing.T) {
	s := startShowingScenario(t, store.ApprovalModeAuto)
	s.Clock.SetTime(testserver.Tomorrow(10, 29))

	s.ShowingAgent.PostShowingAction(s.ShowingID, "no-show", nil).RequireError(http.StatusConflict, "invalid_status")
}
