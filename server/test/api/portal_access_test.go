package api_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"github.com/keyhour/keyhour/server/internal/httpapi/openapi"
	"github.com/keyhour/keyhour/server/internal/store"
	"github.com/keyhour/keyhour/server/test/testserver"
)

func TestPortalContainsNoAccessNotesInstructionsOrStartPoint(t *testing.T) {
	scenario, client := startBuyerScenario(t)
	scenario.ListingAgent.InviteSeller(client.Name, scenario.MLSNumber)
	settings := testserver.JSON{"accessNotes": "Lockbox 4821", "showingInstructions": "Remove shoes"}
	scenario.ListingAgent.Patch(scenario.ListingPath+"/settings", settings).RequireSuccess()
	insertBuyerTour(scenario, client.Link, bookBuyerShowing(scenario, client.Link, testserver.Tomorrow(10, 0)))

	body := client.Get("/portal").Body

	require.Contains(t, body, "42 Lakeview Ave")
	assert.NotRegexp(t, "Lockbox|Remove shoes|Private Way", body)
}

func TestPortalDoesNotIdentifyTheBuyerOrShowingAgentToASeller(t *testing.T) {
	scenario, seller := startSellerScenario(t, store.ApprovalModeAuto)
	buyer, agent := scenario.ShowingAgent.InviteBuyer("Ben Ito"), scenario.ShowingAgent
	bookBuyerShowing(scenario, buyer, testserver.Tomorrow(10, 0))
	showing := bookBuyerShowing(scenario, buyer, testserver.Today(10, 0))
	scenario.Clock.SetTime(showing.End)
	feedback := testserver.DecodeBody[openapi.Feedback](agent.SubmitFeedback(showing.ID, 4, "Lovely porch."))
	scenario.ListingAgent.SetFeedbackShared(feedback, true).RequireSuccess()

	body := seller.Get("/portal").Body

	require.Contains(t, body, "Lovely porch.")
	for _, identifier := range []string{buyer.Name, buyer.Email, buyer.ClientID.String(), agent.Name, agent.Email, agent.Phone, agent.ID.String()} {
		assert.NotContains(t, body, identifier)
	}
}

func TestPortalAccessEndsWhenTheClientIsRemoved(t *testing.T) {
	scenario, client := startBuyerScenario(t)
	sellerLink := scenario.ListingAgent.InviteSeller(client.Name, scenario.MLSNumber)

	scenario.ShowingAgent.Delete(buildClientPath(client.Link)).RequireSuccess()
	scenario.ListingAgent.Delete(buildClientPath(sellerLink)).RequireSuccess()

	assert.JSONEq(t, `{"selling": [], "buying": []}`, client.Get("/portal").Body)
}

func TestPortalAccessEndsWhenTheAgentIsDeactivated(t *testing.T) {
	scenario, seller := startSellerScenario(t, store.ApprovalModeAuto)

	require.NoError(t, scenario.App.Showings.DeactivateUser(t.Context(), scenario.ListingAgent.ID))

	assert.Empty(t, seller.GetPortal().Selling)
}

func TestPortalAccessEndsWhenTheAgentNoLongerManagesTheListing(t *testing.T) {
	scenario, seller := startSellerScenario(t, store.ApprovalModeAuto)

	scenario.ExecuteSQL(`UPDATE listing_managers SET user_id = $1`, scenario.ShowingAgent.ID)

	assert.Empty(t, seller.GetPortal().Selling)
}

func TestPortalAccessOfAnExistingAccountEndsWhenItsInviteIsRevoked(t *testing.T) {
	scenario := testserver.StartScenario(t, store.ApprovalModeAuto)
	link := scenario.ListingAgent.InviteSeller(scenario.ShowingAgent.Name, scenario.MLSNumber)
	require.Len(t, scenario.ShowingAgent.GetPortal().Selling, 1)

	scenario.ListingAgent.Delete(buildClientPath(link) + "/invite").RequireSuccess()

	assert.Empty(t, scenario.ShowingAgent.GetPortal().Selling)
}
