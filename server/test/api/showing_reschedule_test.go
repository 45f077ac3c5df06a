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
	s := startShowingScenario(t, store.ApprovalModeAuto)

	s.ShowingAgent.RescheduleShowing(s.ShowingID, testserver.Tomorrow(10, 15)).RequireSuccess()

	assert.Equal(t, testserver.Tomorrow(10, 15), s.getShowing().Start)
	assert.Equal(t, openapi.ShowingStatusConfirmed, s.getShowing().Status)
}

func TestRescheduleOntoAnotherShowingChangesNothing(t *testing.T) {
	s := startShowingScenario(t, store.ApprovalModeAuto)
	s.CreateAgent("Tom Becker").BookShowing(s.MLSNumber, testserver.Tomorrow(10, 30))
	expected := s.getShowing()

	s.ShowingAgent.RescheduleShowing(s.ShowingID, testserver.Tomorrow(10, 15)).RequireError(http.StatusConflict, "slot_full")

	assert.Equal(t, expected, s.getShowing())
}

func TestRescheduleOfConfirmedShowingNeedsNewApproval(t *testing.T) {
	s := startShowingScenario(t, store.ApprovalModeAgent)
	s.ListingAgent.DecideShowing(s.ShowingID, "yes").RequireSuccess()

	showing := decodeShowing(s.ShowingAgent.RescheduleShowing(s.ShowingID, testserver.Tomorrow(14, 0)))

	assert.Equal(t, openapi.ShowingStatusRequested, showing.Status)
	require.Len(t, showing.Confirmations, 1)
	assert.Equal(t, openapi.ConfirmationDecisionPending, showing.Confirmations[0].Decision)
}

func TestRescheduleToTheCurrentTimeKeepsApproval(t *testing.T) {
	s := startShowingScenario(t, store.ApprovalModeAgent)
	s.ListingAgent.DecideShowing(s.ShowingID, "yes").RequireSuccess()
	expected := s.getShowing()

	assert.Equal(t, expected, decodeShowing(s.ShowingAgent.RescheduleShowing(s.ShowingID, testserver.Tomorrow(10, 0))))
}

func TestRescheduleFromTheStartIsRefused(t *testing.T) {
	s := startShowingScenario(t, store.ApprovalModeAuto)
	s.Clock.SetTime(testserver.Tomorrow(10, 0))

	s.ShowingAgent.RescheduleShowing(s.ShowingID, testserver.Tomorrow(14, 0)).RequireError(http.StatusConflict, "invalid_status")
}

func TestRescheduleOfDeclinedRequestIsRefused(t *testing.T) {
	s := startShowingScenario(t, store.ApprovalModeAgent)
	s.ListingAgent.DecideShowing(s.ShowingID, "no").RequireSuccess()

	s.ShowingAgent.RescheduleShowing(s.ShowingID, testserver.Tomorrow(14, 0)).RequireError(http.StatusConflict, "invalid_status")
}
