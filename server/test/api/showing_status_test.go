package api_test

import (
	"net/http"
	"sync"
	"testing"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"github.com/keyhour/keyhour/server/internal/httpapi/openapi"
	"github.com/keyhour/keyhour/server/internal/store"
	"github.com/keyhour/keyhour/server/test/testserver"
)

func (s showingScenario) setListingStatus(t *testing.T, status store.ListingStatus) {
	t.Helper()
	s.ExecuteSQL(`UPDATE listings SET status = $1`, status)
	require.NoError(t, s.Database.RunTransaction(t.Context(), func(tx pgx.Tx) error {
		return s.App.Showings.ApplyListingStatus(t.Context(), tx, s.MLSNumber)
	}))
}

func assertShowingCancelled(t *testing.T, expectedReason openapi.CancelReason, showing openapi.Showing) {
	t.Helper()
	assert.Equal(t, openapi.ShowingStatusCancelled, showing.Status)
	assert.Equal(t, &expectedReason, showing.CancelReason)
}

func TestShowingRequestReadsAsExpiredFromItsStart(t *testing.T) {
	scenario := startShowingScenario(t, store.ApprovalModeAgent)

	scenario.Clock.SetTime(testserver.Tomorrow(10, 0))

	assertShowingCancelled(t, "expired", scenario.getShowing())
	assert.Equal(t, []string{"requested", "expired"}, listShowingHistoryKinds(scenario.getShowing()))
}

func TestShowingRequestCannotBeApprovedFromItsStart(t *testing.T) {
	scenario := startShowingScenario(t, store.ApprovalModeAgent)
	scenario.Clock.SetTime(testserver.Tomorrow(10, 0))

	scenario.ListingAgent.DecideShowing(scenario.ShowingID, "yes").RequireError(http.StatusConflict, "invalid_status")
}

func TestShowingExpiryJobStoresWhatWasAlreadyRead(t *testing.T) {
	scenario := startShowingScenario(t, store.ApprovalModeAgent)
	scenario.Clock.SetTime(testserver.Tomorrow(11, 0))
	expected := scenario.getShowing()

	scenario.WaitForJobs()

	assert.Equal(t, expected, scenario.getShowing())
	assert.Equal(t, 1, scenario.CountRows(`showings WHERE status = 'cancelled' AND cancel_reason = 'expired'`))
}

func TestShowingExpiryNotifiesBothAgents(t *testing.T) {
	scenario := startShowingScenario(t, store.ApprovalModeAgent)
	scenario.WaitForJobs()

	scenario.Clock.SetTime(testserver.Tomorrow(10, 0))

	assert.Contains(t, scenario.getLatestEmailSubject(scenario.ShowingAgent.Email), "expired")
	assert.Contains(t, scenario.getLatestEmailSubject(scenario.ListingAgent.Email), "expired")
}

func TestShowingRequestDoesNotExpireAtItsPreviousStart(t *testing.T) {
	scenario := startShowingScenario(t, store.ApprovalModeAgent)
	scenario.ShowingAgent.RescheduleShowing(scenario.ShowingID, testserver.Tomorrow(15, 0)).RequireSuccess()

	scenario.Clock.SetTime(testserver.Tomorrow(10, 0))
	scenario.WaitForJobs()

	assert.Equal(t, openapi.ShowingStatusRequested, scenario.getShowing().Status)
}

func TestShowingReadsAsCompletedFromItsEnd(t *testing.T) {
	scenario := startShowingScenario(t, store.ApprovalModeAgent)
	scenario.ListingAgent.DecideShowing(scenario.ShowingID, "yes").RequireSuccess()
	scenario.Clock.SetTime(testserver.Tomorrow(10, 29))
	scenario.WaitForJobs()
	require.Equal(t, openapi.ShowingStatusConfirmed, scenario.getShowing().Status)

	scenario.Clock.SetTime(testserver.Tomorrow(10, 30))

	assert.Equal(t, openapi.ShowingStatusCompleted, scenario.getShowing().Status)
}

func TestShowingAgentCancelsRequest(t *testing.T) {
	scenario := startShowingScenario(t, store.ApprovalModeAgent)

	assertShowingCancelled(t, "agent", decodeShowing(scenario.ShowingAgent.PostShowingAction(scenario.ShowingID, "cancel", nil)))
}

func TestShowingIsCancelledByListingAgentWithNote(t *testing.T) {
	scenario := startShowingScenario(t, store.ApprovalModeAuto)

	scenario.ListingAgent.PostShowingAction(scenario.ShowingID, "cancel", testserver.JSON{"reason": "Burst pipe"}).RequireSuccess()

	assertShowingCancelled(t, "agent", scenario.getShowing())
	assert.Equal(t, "Burst pipe", scenario.getShowing().CancelNote)
}

func TestShowingCancellationFreesTheSlot(t *testing.T) {
	scenario := startShowingScenario(t, store.ApprovalModeAuto)

	scenario.ShowingAgent.PostShowingAction(scenario.ShowingID, "cancel", nil).RequireSuccess()

	scenario.ShowingAgent.RequestShowing(scenario.MLSNumber, testserver.Tomorrow(10, 0)).RequireSuccess()
}

func TestShowingCannotBeCancelledFromItsStart(t *testing.T) {
	scenario := startShowingScenario(t, store.ApprovalModeAuto)
	scenario.Clock.SetTime(testserver.Tomorrow(10, 0))

	scenario.ShowingAgent.PostShowingAction(scenario.ShowingID, "cancel", nil).RequireError(http.StatusConflict, "invalid_status")
}

func TestShowingIsCancelledByListingStatus(t *testing.T) {
	testCases := map[string]struct {
		approvalMode   store.ApprovalMode
		listingStatus  store.ListingStatus
		expectedReason openapi.CancelReason
	}{
		"requested and pending":   {"agent", "pending", "listingPending"},
		"requested and sold":      {"agent", "sold", "listingSold"},
		"requested and withdrawn": {"agent", "withdrawn", "listingWithdrawn"},
		"confirmed and sold":      {"auto", "sold", "listingSold"},
		"confirmed and withdrawn": {"auto", "withdrawn", "listingWithdrawn"},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			scenario := startShowingScenario(t, testCase.approvalMode)

			scenario.setListingStatus(t, testCase.listingStatus)

			assertShowingCancelled(t, testCase.expectedReason, scenario.getShowing())
		})
	}
}

func TestShowingStaysConfirmedOnPendingListing(t *testing.T) {
	scenario := startShowingScenario(t, store.ApprovalModeAuto)

	scenario.setListingStatus(t, "pending")

	assert.Equal(t, openapi.ShowingStatusConfirmed, scenario.getShowing().Status)
}

func TestShowingOnPendingListingNotifiesBothAgents(t *testing.T) {
	scenario := startShowingScenario(t, store.ApprovalModeAuto)
	scenario.WaitForJobs()

	scenario.setListingStatus(t, "pending")

	assert.Contains(t, scenario.getLatestEmailSubject(scenario.ShowingAgent.Email), "pending")
	assert.Contains(t, scenario.getLatestEmailSubject(scenario.ListingAgent.Email), "pending")
}

func TestShowingInProgressStaysWhenListingIsSold(t *testing.T) {
	scenario := startShowingScenario(t, store.ApprovalModeAuto)
	scenario.Clock.SetTime(testserver.Tomorrow(10, 0))

	scenario.setListingStatus(t, "sold")

	assert.Equal(t, openapi.ShowingStatusConfirmed, scenario.getShowing().Status)
}

func TestShowingIsCancelledWhenItsAgentIsDeactivated(t *testing.T) {
	scenario := startShowingScenario(t, store.ApprovalModeAuto)

	require.NoError(t, scenario.App.Showings.DeactivateUser(t.Context(), scenario.ShowingAgent.ID))

	assertShowingCancelled(t, "agentDeactivated", scenario.ListingAgent.GetShowing(scenario.ShowingID))
}

func TestShowingBookedDuringDeactivationDoesNotStay(t *testing.T) {
	scenario := testserver.StartScenario(t, store.ApprovalModeAuto)

	var group sync.WaitGroup
	for hour := 9; hour < 14; hour++ {
		group.Go(func() { scenario.ShowingAgent.RequestShowing(scenario.MLSNumber, testserver.Tomorrow(hour, 0)) })
	}
	scenario.WaitUntil("the first showing exists", func() bool { return scenario.CountRows("showings") > 0 })
	require.NoError(t, scenario.App.Showings.DeactivateUser(t.Context(), scenario.ShowingAgent.ID))
	group.Wait()

	assert.Zero(t, scenario.CountRows(`showings WHERE status <> 'cancelled'`))
}

func TestShowingAllowedActionsFollowRoleAndTime(t *testing.T) {
	type actions = []openapi.ShowingAction
	testCases := map[string]struct {
		approvalMode            store.ApprovalMode
		now                     time.Time
		expectedForShowingAgent actions
		expectedForListingAgent actions
	}{
		"requested": {
			"agent", testserver.Tomorrow(9, 0),
			actions{"cancel", "message", "propose", "reportLate", "reschedule"},
			actions{"approve", "cancel", "decline", "message", "propose", "viewAccessNotes"},
		},
		"expired": {"agent", testserver.Tomorrow(10, 0), actions{"message"}, actions{"message", "viewAccessNotes"}},
		"confirmed": {
			"auto", testserver.Tomorrow(9, 0),
			actions{"cancel", "message", "propose", "reportLate", "reschedule", "viewAccessNotes"},
			actions{"cancel", "message", "propose", "viewAccessNotes"},
		},
		"in progress": {
			"auto", testserver.Tomorrow(10, 0),
			actions{"finish", "message", "reportLate", "viewAccessNotes"},
			actions{"message", "viewAccessNotes"},
		},
		"completed": {
			"auto", testserver.Tomorrow(11, 30),
			actions{"giveFeedback", "markNoShow", "message"},
			actions{"markNoShow", "message", "viewAccessNotes"},
		},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			scenario := startShowingScenario(t, testCase.approvalMode)

			scenario.Clock.SetTime(testCase.now)

			assert.Equal(t, testCase.expectedForShowingAgent, scenario.getShowing().AllowedActions)
			assert.Equal(t, testCase.expectedForListingAgent, scenario.ListingAgent.GetShowing(scenario.ShowingID).AllowedActions)
		})
	}
}
