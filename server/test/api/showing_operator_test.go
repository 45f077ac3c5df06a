package api_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"github.com/keyhour/keyhour/server/internal/httpapi/openapi"
	"github.com/keyhour/keyhour/server/internal/store"
	"github.com/keyhour/keyhour/server/test/testserver"
)

func TestAcceptance12OperatorAudit(t *testing.T) {
	s := testserver.StartScenario(t, store.ApprovalModeAuto)
	operator := s.CreateOperator("Sam Reyes")

	showing := operator.OnBehalfOf(s.ShowingAgent).BookShowing(s.MLSNumber, testserver.Tomorrow(10, 0))

	assert.Equal(t, 1, s.CountRows(
		`audit_log WHERE action = 'showing.request' AND entity_id = $1 AND actor_id = $2 AND on_behalf_of = $3`,
		showing.ID.String(), operator.ID, s.ShowingAgent.ID))
}

func TestShowingHistoryNamesOperatorAndAgent(t *testing.T) {
	s := startShowingScenario(t, store.ApprovalModeAgent)

	s.CreateOperator("Sam Reyes").OnBehalfOf(s.ListingAgent).DecideShowing(s.ShowingID, "yes").RequireSuccess()

	expected := openapi.HistoryEntry{Kind: "approved", At: s.Clock.Now(), ActorName: "Marcus Chen", OperatorName: "Sam Reyes", IsOwn: true}
	assert.Contains(t, s.ListingAgent.GetShowing(s.ShowingID).History, expected)
}

func TestShowingVisitOutcomeCannotBeRecordedByOperator(t *testing.T) {
	s := startShowingScenario(t, store.ApprovalModeAuto)
	s.Clock.SetTime(testserver.Tomorrow(10, 30))
	operator := s.CreateOperator("Sam Reyes").OnBehalfOf(s.ShowingAgent)

	operator.PostShowingAction(s.ShowingID, "finish", nil).RequireError(http.StatusForbidden, "forbidden")
	operator.PostShowingAction(s.ShowingID, "no-show", nil).RequireError(http.StatusForbidden, "forbidden")
	assert.Equal(t, []openapi.ShowingAction{"giveFeedback", "message"}, operator.GetShowing(s.ShowingID).AllowedActions)
}

func TestShowingHistoryAttributesPhoneAnswerToOccupant(t *testing.T) {
	s := startShowingScenario(t, store.ApprovalModeAgentOccupant)
	path := "/operator/confirmations/" + s.getShowing().Confirmations[1].ID.String() + "/decision"

	s.CreateOperator("Sam Reyes").Post(path, testserver.JSON{"decision": "no"}).RequireSuccess()

	assert.Contains(t, s.ListingAgent.GetShowing(s.ShowingID).History, openapi.HistoryEntry{
		Kind: "declined", At: s.Clock.Now(), ActorName: "Olivia Grant", ContactKind: new(openapi.ContactKindOccupant), OperatorName: "Sam Reyes",
	})
}
