package api_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"github.com/keyhour/keyhour/server/internal/httpapi/openapi"
	"github.com/keyhour/keyhour/server/internal/store"
	"github.com/keyhour/keyhour/server/test/testserver"
)

func TestRescheduleCanOverlapItsOwnTime(t *testing.T) {
	scenario := startShowingScenario(t, store.ApprovalModeAuto)

	scenario.ShowingAgent.RescheduleShowing(scenario.ShowingID, testserver.Tomorrow(10, 15)).RequireSuccess()

	assert.Equal(t, testserver.Tomorrow(10, 15), scenario.getShowing().Start)
	assert.Equal(t, openapi.ShowingStatusConfirmed, scenario.getShowing().Status)
}

func TestRescheduleOntoAnotherShowingChangesNothing(t *testing.T) {
	scenario := startShowingScenario(t, store.ApprovalModeAuto)
	scenario.CreateAgent("Tom Becker").BookShowing(scenario.MLSNumber, testserver.Tomorrow(10, 30))
	expected := scenario.getShowing()

	scenario.ShowingAgent.RescheduleShowing(scenario.ShowingID, testserver.Tomorrow(10, 15)).RequireError(http.StatusConflict, "slot_full")

	assert.Equal(t, expected, scenario.getShowing())
}

func TestRescheduleOfConfirmedShowingNeedsNewApproval(t *testing.T) {
	scenario := startShowingScenario(t, store.ApprovalModeAgent)
	scenario.ListingAgent.DecideShowing(scenario.ShowingID, "yes").RequireSuccess()

	showing := decodeShowing(scenario.ShowingAgent.RescheduleShowing(scenario.ShowingID, testserver.Tomorrow(14, 0)))

	assert.Equal(t, openapi.ShowingStatusRequested, showing.Status)
	require.Len(t, showing.Confirmations, 1)
	assert.Equal(t, openapi.ConfirmationDecisionPending, showing.Confirmations[0].Decision)
}

func TestRescheduleToTheCurrentTimeKeepsApproval(t *testing.T) {
	scenario := startShowingScenario(t, store.ApprovalModeAgent)
	scenario.ListingAgent.DecideShowing(scenario.ShowingID, "yes").RequireSuccess()
	expected := scenario.getShowing()

	assert.Equal(t, expected, decodeShowing(scenario.ShowingAgent.RescheduleShowing(scenario.ShowingID, testserver.Tomorrow(10, 0))))
}

func TestRescheduleFromTheStartIsRefused(t *testing.T) {
	scenario := startShowingScenario(t, store.ApprovalModeAuto)
	scenario.Clock.SetTime(testserver.Tomorrow(10, 0))

	scenario.ShowingAgent.RescheduleShowing(scenario.ShowingID, testserver.Tomorrow(14, 0)).RequireError(http.StatusConflict, "invalid_status")
}

func TestRescheduleOfDeclinedRequestIsRefused(t *testing.T) {
	scenario := startShowingScenario(t, store.ApprovalModeAgent)
	scenario.ListingAgent.DecideShowing(scenario.ShowingID, "no").RequireSuccess()

	scenario.ShowingAgent.RescheduleShowing(scenario.ShowingID, testserver.Tomorrow(14, 0)).RequireError(http.StatusConflict, "invalid_status")
}
