package api_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"github.com/keyhour/keyhour/server/internal/httpapi/openapi"
	"github.com/keyhour/keyhour/server/test/testserver"
)

func buildPhoneDecisionPath(call openapi.CallQueueItem) string {
	return "/operator/confirmations/" + call.ConfirmationID.String() + "/decision"
}

func (s callQueueScenario) recordEveryYes() {
	for _, call := range s.listCalls() {
		s.operator.Post(buildPhoneDecisionPath(call), testserver.JSON{"decision": "yes", "expectedStart": call.Start}).RequireSuccess()
	}
}

func (s callQueueScenario) getShowingStatus() openapi.ShowingStatus {
	return s.ShowingAgent.GetShowing(s.showing.ID).Status
}

func TestOperatorPhoneAnswersConfirmShowing(t *testing.T) {
	scenario := startCallQueueScenario(t, "agentOccupant")

	scenario.recordEveryYes()

	assert.EqualValues(t, "confirmed", scenario.getShowingStatus())
}

func TestOperatorPhoneRefusalDeclinesShowing(t *testing.T) {
	scenario := startCallQueueScenario(t, "agentOccupant")

	scenario.operator.Post(buildPhoneDecisionPath(scenario.getCall(t, "contact")), testserver.JSON{"decision": "no"}).RequireSuccess()

	assert.EqualValues(t, "declined", scenario.getShowingStatus())
}

func TestOperatorPhoneAnswersAreAuditedForListingAgent(t *testing.T) {
	scenario := startCallQueueScenario(t, "agentOccupant")

	scenario.recordEveryYes()

	assert.Equal(t, 2, scenario.CountRows("audit_log WHERE action = 'showing.approve' AND actor_id = $1 AND on_behalf_of = $2",
		scenario.operator.ID, scenario.ListingAgent.ID))
}

func TestOperatorCannotReplaceRecordedAnswer(t *testing.T) {
	scenario := startCallQueueScenario(t, "agentOccupant")
	path := buildPhoneDecisionPath(scenario.getCall(t, "contact"))
	scenario.operator.Post(path, testserver.JSON{"decision": "yes"}).RequireSuccess()

	scenario.operator.Post(path, testserver.JSON{"decision": "no"}).RequireError(http.StatusConflict, "invalid_status")
}

func TestOperatorPhoneAnswerForAnotherStartIsRefused(t *testing.T) {
	scenario := startCallQueueScenario(t, "agent")
	body := testserver.JSON{"decision": "yes", "expectedStart": testserver.Tomorrow(11, 0)}

	response := scenario.operator.Post(buildPhoneDecisionPath(scenario.getCall(t, "listingAgent")), body)

	response.RequireError(http.StatusConflict, "invalid_status")
}
