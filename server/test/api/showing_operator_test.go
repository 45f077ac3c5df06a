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
	scenario := testserver.StartScenario(t, store.ApprovalModeAuto)
	operator := scenario.CreateOperator("Sam Reyes")

	showing := operator.OnBehalfOf(scenario.ShowingAgent).BookShowing(scenario.MLSNumber, testserver.Tomorrow(10, 0))

	assert.Equal(t, 1, scenario.CountRows(
		`audit_log WHERE action = 'showing.request' AND entity_id = $1 AND actor_id = $2 AND on_behalf_of = $3`,
		showing.ID.String(), operator.ID, scenario.ShowingAgent.ID))
}

func TestShowingHistoryNamesOperatorAndAgent(t *testing.T) {
	scenario := startShowingScenario(t, store.ApprovalModeAgent)

	scenario.CreateOperator("Sam Reyes").OnBehalfOf(scenario.ListingAgent).DecideShowing(scenario.ShowingID, "yes").RequireSuccess()

	expected := openapi.HistoryEntry{Kind: "approved", At: scenario.Clock.Now(), ActorName: "Marcus Chen", OperatorName: "Sam Reyes", IsOwn: true}
	assert.Contains(t, scenario.ListingAgent.GetShowing(scenario.ShowingID).History, expected)
}

func TestShowingVisitOutcomeCannotBeRecordedByOperator(t *testing.T) {
	scenario := startShowingScenario(t, store.ApprovalModeAuto)
	scenario.Clock.SetTime(testserver.Tomorrow(10, 30))
	operator := scenario.CreateOperator("Sam Reyes").OnBehalfOf(scenario.ShowingAgent)

	operator.PostShowingAction(scenario.ShowingID, "finish", nil).RequireError(http.StatusForbidden, "forbidden")
	operator.PostShowingAction(scenario.ShowingID, "no-show", nil).RequireError(http.StatusForbidden, "forbidden")
	assert.Equal(t, []openapi.ShowingAction{"giveFeedback", "message"}, operator.GetShowing(scenario.ShowingID).AllowedActions)
}

func TestShowingHistoryAttributesPhoneAnswerToOccupant(t *testing.T) {
	scenario := startShowingScenario(t, store.ApprovalModeAgentOccupant)
	path := "/operator/confirmations/" + scenario.getShowing().Confirmations[1].ID.String() + "/decision"

	scenario.CreateOperator("Sam Reyes").Post(path, testserver.JSON{"decision": "no"}).RequireSuccess()

	assert.Contains(t, scenario.ListingAgent.GetShowing(scenario.ShowingID).History, openapi.HistoryEntry{
		Kind: "declined", At: scenario.Clock.Now(), ActorName: "Olivia Grant", ContactKind: new(openapi.ContactKindOccupant), OperatorName: "Sam Reyes",
	})
}
