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

// callQueueScenario has an operator and one showing tomorrow at 10:00.
type callQueueScenario struct {
	testserver.Scenario
	operator testserver.User
	showing  openapi.Showing
}

func startCallQueueScenario(t *testing.T, approvalMode store.ApprovalMode) callQueueScenario {
	t.Helper()
	scenario := testserver.StartScenario(t, approvalMode)
	showing := scenario.ShowingAgent.BookShowing(scenario.MLSNumber, testserver.Tomorrow(10, 0))
	scenario.WaitForJobs()
	return callQueueScenario{Scenario: scenario, operator: scenario.CreateOperator("Dana Ortiz"), showing: showing}
}

func (s callQueueScenario) listCalls() []openapi.CallQueueItem {
	return testserver.DecodeBody[openapi.CallQueuePage](s.operator.Get("/operator/queue")).Items
}

func (s callQueueScenario) getCall(t *testing.T, party openapi.ConfirmationParty) openapi.CallQueueItem {
	t.Helper()
	var calls []openapi.CallQueueItem
	for _, call := range s.listCalls() {
		if call.Party == party {
			calls = append(calls, call)
		}
	}
	require.Len(t, calls, 1)
	return calls[0]
}

func (s callQueueScenario) markOccupantUnreachable() (callPath string) {
	callID := uuid.New()
	s.ExecuteSQL(`
		INSERT INTO unreachable_contacts (id, showing_id, contact_id, notice_body, failed_at)
		VALUES ($1, $2, $3, 'Showing at 10:00', $4)`, callID, s.showing.ID, s.Occupant.ID, s.Clock.Now())
	return "/operator/queue/" + callID.String() + "/call"
}

func TestOperatorQueueDescribesUnansweredListingAgent(t *testing.T) {
	scenario := startCallQueueScenario(t, "agent")

	call := scenario.getCall(t, "listingAgent")

	assert.Equal(t, openapi.CallReasonUnanswered, call.Reason)
	assert.Equal(t, []string{scenario.ListingAgent.Name, scenario.ListingAgent.Phone}, []string{call.Name, call.Phone})
	assert.Equal(t, scenario.showing.ID, call.ShowingID)
	assert.Equal(t, scenario.ShowingAgent.ID, call.ShowingAgent.ID)
	assert.Equal(t, testserver.Today(8, 0), call.WaitingSince)
}

func TestOperatorQueueAsksListingAgentAgainWhenNoContactMustConfirm(t *testing.T) {
	scenario := startCallQueueScenario(t, "agentOccupant")
	scenario.ListingAgent.DecideShowing(scenario.showing.ID, "yes").RequireSuccess()

	patchListingSettings(scenario.Scenario, testserver.JSON{"approvalMode": "agent"})

	assert.NotNil(t, scenario.getCall(t, "listingAgent").ConfirmationID)
}

func TestOperatorQueueDropsPartyWhoAnswered(t *testing.T) {
	scenario := startCallQueueScenario(t, "agentOccupant")

	scenario.ListingAgent.Post("/showings/"+scenario.showing.ID.String()+"/decision", testserver.JSON{"decision": "yes"}).RequireSuccess()

	calls := scenario.listCalls()
	require.Len(t, calls, 1)
	assert.Equal(t, scenario.Occupant.Phone, calls[0].Phone)
}

func TestOperatorQueueDropsRequestAtItsStart(t *testing.T) {
	scenario := startCallQueueScenario(t, "agent")

	scenario.Clock.SetTime(scenario.showing.Start)

	assert.Empty(t, scenario.listCalls())
}

func TestOperatorQueuePagesSoonestFirst(t *testing.T) {
	scenario := startCallQueueScenario(t, "agentOccupant")
	earlierShowing := scenario.ShowingAgent.BookShowing(scenario.MLSNumber, testserver.Tomorrow(9, 0))

	var showingIDs []uuid.UUID
	for cursor := new(""); cursor != nil; {
		page := testserver.DecodeBody[openapi.CallQueuePage](scenario.operator.Get("/operator/queue?limit=1&cursor=" + *cursor))
		showingIDs, cursor = append(showingIDs, page.Items[0].ShowingID), page.NextCursor
	}

	assert.Equal(t, []uuid.UUID{earlierShowing.ID, earlierShowing.ID, scenario.showing.ID, scenario.showing.ID}, showingIDs)
}

func TestOperatorQueueHasOneItemForUnreachableContactWhoOwesAnswer(t *testing.T) {
	scenario := startCallQueueScenario(t, "agentOccupant")
	expectedConfirmationID := scenario.getCall(t, "contact").ConfirmationID

	scenario.markOccupantUnreachable()

	call := scenario.getCall(t, "contact")
	assert.Equal(t, openapi.CallReasonUnreachable, call.Reason)
	assert.Equal(t, expectedConfirmationID, call.ConfirmationID)
}

func TestOperatorQueueKeepsUnreachableContactOfCancelledShowing(t *testing.T) {
	scenario := startCallQueueScenario(t, "agentOccupant")
	scenario.ShowingAgent.Post("/showings/"+scenario.showing.ID.String()+"/cancel", testserver.JSON{}).RequireSuccess()
	scenario.WaitForJobs()

	scenario.markOccupantUnreachable()

	calls := scenario.listCalls()
	require.Len(t, calls, 1)
	assert.Equal(t, "Showing at 10:00", calls[0].NoticeBody)
	assert.Nil(t, calls[0].ConfirmationID)
}

func TestOperatorCallRemovesUnreachableContact(t *testing.T) {
	scenario := startCallQueueScenario(t, "auto")

	scenario.operator.Post(scenario.markOccupantUnreachable(), nil).RequireSuccess()

	assert.Empty(t, scenario.listCalls())
}

func TestOperatorCallLeavesOutstandingAnswerInQueue(t *testing.T) {
	scenario := startCallQueueScenario(t, "agentOccupant")

	scenario.operator.Post(scenario.markOccupantUnreachable(), nil).RequireSuccess()

	assert.Equal(t, openapi.CallReasonUnanswered, scenario.getCall(t, "contact").Reason)
}

func TestOperatorCallIsAuditedOnceForListingAgent(t *testing.T) {
	scenario := startCallQueueScenario(t, "auto")
	callPath := scenario.markOccupantUnreachable()

	scenario.operator.Post(callPath, nil).RequireSuccess()
	scenario.operator.Post(callPath, nil).RequireError(http.StatusNotFound, "not_found")

	assert.Equal(t, 1, scenario.CountRows("audit_log WHERE action = 'contact.call' AND actor_id = $1 AND on_behalf_of = $2",
		scenario.operator.ID, scenario.ListingAgent.ID))
}

func TestOperatorCallNotifiesListingAgent(t *testing.T) {
	scenario := startCallQueueScenario(t, "auto")

	scenario.operator.Post(scenario.markOccupantUnreachable(), nil).RequireSuccess()

	emails := scenario.ListEmailsTo(scenario.ListingAgent.Email)
	assert.Contains(t, emails[len(emails)-1].Text, "Dana Ortiz at the call center called Olivia Grant")
}
