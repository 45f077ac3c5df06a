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
	s := startShowingScenario(t, store.ApprovalModeAgent)

	s.Clock.SetTime(testserver.Tomorrow(10, 0))

	assertShowingCancelled(t, "expired", s.getShowing())
	assert.Equal(t, []string{"requested", "expired"}, listShowingHistoryKinds(s.getShowing()))
}

func TestShowingRequestCannotBeApprovedFromItsStart(t *testing.T) {
	s := startShowingScenario(t, store.ApprovalModeAgent)
	s.Clock.SetTime(testserver.Tomorrow(10, 0))

	s.ListingAgent.DecideShowing(s.ShowingID, "yes").RequireError(http.StatusConflict, "invalid_status")
}

func TestShowingExpiryJobStoresWhatWasAlreadyRead(t *testing.T) {
	s := startShowingScenario(t, store.ApprovalModeAgent)
	s.Clock.SetTime(testserver.Tomorrow(11, 0))
	expected := s.getShowing()

	s.WaitForJobs()

	assert.Equal(t, expected, s.getShowing())
	assert.Equal(t, 1, s.CountRows(`showings WHERE status = 'cancelled' AND cancel_reason = 'expired'`))
}

func TestShowingExpiryNotifiesBothAgents(t *testing.T) {
	s := startShowingScenario(t, store.ApprovalModeAgent)
	s.WaitForJobs()

	s.Clock.SetTime(testserver.Tomorrow(10, 0))

	assert.Contains(t, s.getLatestEmailSubject(s.ShowingAgent.Email), "expired")
	assert.Contains(t, s.getLatestEmailSubject(s.ListingAgent.Email), "expired")
}

func TestShowingRequestDoesNotExpireAtItsPreviousStart(t *testing.T) {
	s := startShowingScenario(t, store.ApprovalModeAgent)
	s.ShowingAgent.RescheduleShowing(s.ShowingID, testserver.Tomorrow(15, 0)).RequireSuccess()

	s.Clock.SetTime(testserver.Tomorrow(10, 0))
	s.WaitForJobs()

	assert.Equal(t, openapi.ShowingStatusRequested, s.getShowing().Status)
}

func TestShowingReadsAsCompletedFromItsEnd(t *testing.T) {
	s := startShowingScenario(t, store.ApprovalModeAgent)
	s.ListingAgent.DecideShowing(s.ShowingID, "yes").RequireSuccess()
	s.Clock.SetTime(testserver.Tomorrow(10, 29))
	s.WaitForJobs()
	require.Equal(t, openapi.ShowingStatusConfirmed, s.getShowing().Status)

	s.Clock.SetTime(testserver.Tomorrow(10, 30))

	assert.Equal(t, openapi.ShowingStatusCompleted, s.getShowing().Status)
}

func TestShowingAgentCancelsRequest(t *testing.T) {
	s := startShowingScenario(t, store.ApprovalModeAgent)

	assertShowingCancelled(t, "agent", decodeShowing(s.ShowingAgent.PostShowingAction(s.ShowingID, "cancel", nil)))
}

func TestShowingIsCancelledByListingAgentWithNote(t *testing.T) {
	s := startShowingScenario(t, store.ApprovalModeAuto)

	s.ListingAgent.PostShowingAction(s.ShowingID, "cancel", testserver.JSON{"reason": "Burst pipe"}).RequireSuccess()

	assertShowingCancelled(t, "agent", s.getShowing())
	assert.Equal(t, "Burst pipe", s.getShowing().CancelNote)
}

func TestShowingCancellationFreesTheSlot(t *testing.T) {
	s := startShowingScenario(t, store.ApprovalModeAuto)

	s.ShowingAgent.PostShowingAction(s.ShowingID, "cancel", nil).RequireSuccess()

	s.ShowingAgent.RequestShowing(s.MLSNumber, testserver.Tomorrow(10, 0)).RequireSuccess()
}

func TestShowingCannotBeCancelledFromItsStart(t *testing.T) {
	s := startShowingScenario(t, store.ApprovalModeAuto)
	s.Clock.SetTime(testserver.Tomorrow(10, 0))

	s.ShowingAgent.PostShowingAction(s.ShowingID, "cancel", nil).RequireError(http.StatusConflict, "invalid_status")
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
			s := startShowingScenario(t, testCase.approvalMode)

			s.setListingStatus(t, testCase.listingStatus)

			assertShowingCancelled(t, testCase.expectedReason, s.getShowing())
		})
	}
}

func TestShowingStaysConfirmedOnPendingListingAndBothAgentsAreTold(t *testing.T) {
	s := startShowingScenario(t, store.ApprovalModeAuto)
	s.WaitForJobs()

	s.setListingStatus(t, "pending")

	assert.Equal(t, openapi.ShowingStatusConfirmed, s.getShowing().Status)
	assert.Contains(t, s.getLatestEmailSubject(s.ShowingAgent.Email), "pending")
	assert.Contains(t, s.getLatestEmailSubject(s.ListingAgent.Email), "pending")
}

func TestShowingInProgressStaysWhenListingIsSold(t *testing.T) {
	s := startShowingScenario(t, store.ApprovalModeAuto)
	s.Clock.SetTime(testserver.Tomorrow(10, 0))

	s.setListingStatus(t, "sold")

	assert.Equal(t, openapi.ShowingStatusConfirmed, s.getShowing().Status)
}

func TestShowingIsCancelledWhenItsAgentIsDeactivated(t *testing.T) {
	s := startShowingScenario(t, store.ApprovalModeAuto)

	require.NoError(t, s.App.Showings.DeactivateUser(t.Context(), s.ShowingAgent.ID))

	assertShowingCancelled(t, "agentDeactivated", s.ListingAgent.GetShowing(s.ShowingID))
}

func TestShowingBookedDuringDeactivationDoesNotStay(t *testing.T) {
	s := testserver.StartScenario(t, store.ApprovalModeAuto)

	var group sync.WaitGroup
	for hour := 9; hour < 14; hour++ {
		group.Go(func() { s.ShowingAgent.RequestShowing(s.MLSNumber, testserver.Tomorrow(hour, 0)) })
	}
	s.WaitUntil("the first showing exists", func() bool { return s.CountRows("showings") > 0 })
	require.NoError(t, s.App.Showings.DeactivateUser(t.Context(), s.ShowingAgent.ID))
	group.Wait()

	assert.Zero(t, s.CountRows(`showings WHERE status <> 'cancelled'`))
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
			s := startShowingScenario(t, testCase.approvalMode)

			s.Clock.SetTime(testCase.now)

			assert.Equal(t, testCase.expectedForShowingAgent, s.getShowing().AllowedActions)
			assert.Equal(t, testCase.expectedForListingAgent, s.ListingAgent.GetShowing(s.ShowingID).AllowedActions)
		})
	}
}
