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
	s, client := startBuyerScenario(t)
	s.ListingAgent.InviteSeller(client.Name, s.MLSNumber)
	settings := testserver.JSON{"accessNotes": "Lockbox 4821", "showingInstructions": "Remove shoes"}
	s.ListingAgent.Patch(s.ListingPath+"/settings", settings).RequireSuccess()
	insertBuyerTour(s, client.Link, bookBuyerShowing(s, client.Link, testserver.Tomorrow(10, 0)))

	body := client.Get("/portal").Body

	require.Contains(t, body, "42 Lakeview Ave")
	assert.NotRegexp(t, "Lockbox|Remove shoes|Private Way", body)
}

func TestPortalDoesNotIdentifyTheBuyerOrShowingAgentToASeller(t *testing.T) {
	s, seller := startSellerScenario(t, store.ApprovalModeAuto)
	buyer, agent := s.ShowingAgent.InviteBuyer("Ben Ito"), s.ShowingAgent
	bookBuyerShowing(s, buyer, testserver.Tomorrow(10, 0))
	showing := bookBuyerShowing(s, buyer, testserver.Today(10, 0))
	s.Clock.SetTime(showing.End)
	feedback := testserver.DecodeBody[openapi.Feedback](agent.SubmitFeedback(showing.ID, 4, "Lovely porch."))
	s.ListingAgent.SetFeedbackShared(feedback, true).RequireSuccess()

	body := seller.Get("/portal").Body

	require.Contains(t, body, "Lovely porch.")
	for _, identifier := range []string{buyer.Name, buyer.Email, buyer.ClientID.String(), agent.Name, agent.Email, agent.Phone, agent.ID.String()} {
		assert.NotContains(t, body, identifier)
	}
}

func TestPortalAccessEndsWhenTheClientIsRemoved(t *testing.T) {
	s, client := startBuyerScenario(t)
	sellerLink := s.ListingAgent.InviteSeller(client.Name, s.MLSNumber)

	s.ShowingAgent.Delete(buildClientPath(client.Link)).RequireSuccess()
	s.ListingAgent.Delete(buildClientPath(sellerLink)).RequireSuccess()

	assert.JSONEq(t, `{"selling": [], "buying": []}`, client.Get("/portal").Body)
}

func TestPortalAccessEndsWhenTheAgentIsDeactivated(t *testing.T) {
	s, seller := startSellerScenario(t, store.ApprovalModeAuto)

	require.NoError(t, s.App.Showings.DeactivateUser(t.Context(), s.ListingAgent.ID))

	assert.Empty(t, seller.GetPortal().Selling)
}

func TestPortalAccessEndsWhenTheAgentNoLongerManagesTheListing(t *testing.T) {
	s, seller := startSellerScenario(t, store.ApprovalModeAuto)

	s.ExecuteSQL(`UPDATE listing_managers SET user_id = $1`, s.ShowingAgent.ID)

	assert.Empty(t, seller.GetPortal().Selling)
}

func TestPortalAccessOfAnExistingAccountEndsWhenItsInviteIsRevoked(t *testing.T) {
	s := testserver.StartScenario(t, store.ApprovalModeAuto)
	link := s.ListingAgent.InviteSeller(s.ShowingAgent.Name, s.MLSNumber)
	require.Len(t, s.ShowingAgent.GetPortal().Selling, 1)

	s.ListingAgent.Delete(buildClientPath(link) + "/invite").RequireSuccess()

	assert.Empty(t, s.ShowingAgent.GetPortal().Selling)
}
