package api_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"github.com/keyhour/keyhour/server/internal/event"
	"github.com/keyhour/keyhour/server/internal/httpapi/openapi"
	"github.com/keyhour/keyhour/server/internal/store"
	"github.com/keyhour/keyhour/server/test/fakemls"
	"github.com/keyhour/keyhour/server/test/testserver"
)

var portalEvent = event.Event{Topic: event.TopicPortal}

func TestPortalEventReachesTheSellerAndBuyerOfAShowingOnly(t *testing.T) {
	scenario, buyer := startBuyerScenario(t)
	buyerStream := scenario.OpenEventStream(buyer.User)
	sellerStream := scenario.OpenEventStream(scenario.AcceptInvite(scenario.ListingAgent.InviteSeller("Sam Ortiz", scenario.MLSNumber)).User)
	otherStream := scenario.OpenEventStream(scenario.AcceptInvite(scenario.ShowingAgent.InviteBuyer("Cara Diaz")).User)

	bookBuyerShowing(scenario, buyer.Link, testserver.Tomorrow(10, 0))

	assert.Equal(t, []event.Event{portalEvent}, buyerStream.ReadEvents())
	assert.Equal(t, []event.Event{portalEvent}, sellerStream.ReadEvents())
	assert.Empty(t, otherStream.ReadEvents())
}

func TestPortalEventFollowsSharedFeedback(t *testing.T) {
	scenario, seller := startSellerScenario(t, store.ApprovalModeAuto)
	feedback := scenario.CreateFeedback(4, "")
	stream := scenario.OpenEventStream(seller.User)

	scenario.ListingAgent.SetFeedbackShared(feedback, true).RequireSuccess()

	assert.Contains(t, stream.ReadEvents(), portalEvent)
}

func TestPortalEventFollowsFeedbackThatIsSharedByDefault(t *testing.T) {
	scenario, seller := startSellerScenario(t, store.ApprovalModeAuto)
	patchListingSettings(scenario, testserver.JSON{"feedbackShare": true})
	showing := scenario.CompleteShowing()
	scenario.WaitForJobs()
	stream := scenario.OpenEventStream(seller.User)

	scenario.ShowingAgent.SubmitFeedback(showing.ID, 4, "").RequireSuccess()

	assert.Contains(t, stream.ReadEvents(), portalEvent)
}

func TestPortalEventDoesNotRevealUnsharedFeedback(t *testing.T) {
	scenario, seller := startSellerScenario(t, store.ApprovalModeAuto)
	stream := scenario.OpenEventStream(seller.User)
	showing := scenario.CompleteShowing()
	scenario.WaitForJobs()
	stream.ReadEvents()

	feedback := testserver.DecodeBody[openapi.Feedback](scenario.ShowingAgent.SubmitFeedback(showing.ID, 1, ""))
	scenario.ListingAgent.SetFeedbackShared(feedback, false).RequireSuccess()

	assert.Empty(t, stream.ReadEvents())
}

func TestPortalEventFollowsTheAgentsDeactivation(t *testing.T) {
	scenario, seller := startSellerScenario(t, store.ApprovalModeAuto)
	stream := scenario.OpenEventStream(seller.User)

	require.NoError(t, scenario.App.Showings.DeactivateUser(t.Context(), scenario.ListingAgent.ID))

	assert.Contains(t, stream.ReadEvents(), portalEvent)
}

func TestPortalEventFollowsAChangeOfTheAgentsProfile(t *testing.T) {
	scenario, buyer := startBuyerScenario(t)
	stream := scenario.OpenEventStream(buyer.User)

	scenario.ShowingAgent.Patch("/me", testserver.JSON{"phone": "312-555-0199"}).RequireSuccess()

	assert.Contains(t, stream.ReadEvents(), portalEvent)
}

func TestPortalEventFollowsTheAgentLeavingTheRoster(t *testing.T) {
	scenario := startMLSScenario(t, "standard")
	stream := scenario.OpenEventStream(scenario.AcceptInvite(scenario.showingAgent.InviteBuyer("Ben Ito")).User)

	scenario.syncMember(1, fakemls.Record{"MemberStatus": "Inactive"})

	assert.Contains(t, stream.ReadEvents(), portalEvent)
}

func TestPortalEventFollowsTheRemovalOfTheCoManagerWhoInvitedTheSeller(t *testing.T) {
	scenario := testserver.StartScenario(t, store.ApprovalModeAuto)
	coManager := scenario.AddCoManager()
	stream := scenario.OpenEventStream(scenario.AcceptInvite(coManager.InviteSeller("Sam Ortiz", scenario.MLSNumber)).User)

	scenario.ListingAgent.Delete(scenario.ListingPath + "/managers/" + coManager.ID.String()).RequireSuccess()

	assert.Contains(t, stream.ReadEvents(), portalEvent)
}

func TestPortalEventFollowsAChangeOfTheListingInTheFeed(t *testing.T) {
	scenario := startMLSScenario(t, "standard")
	stream := scenario.OpenEventStream(scenario.AcceptInvite(scenario.listingAgent.InviteSeller("Sam Ortiz", scenario.mlsNumber)).User)

	scenario.syncProperty(0, fakemls.Record{"StandardStatus": "Pending"})

	assert.Contains(t, stream.ReadEvents(), portalEvent)
}

func TestPortalEventOfATourSkipsABuyerWhoseInviteWasRevoked(t *testing.T) {
	scenario := startTourScenario(t)
	buyer := scenario.CreateUser(store.UserRoleClient, "Ben Ito")
	stream := scenario.OpenEventStream(buyer)
	scenario.buyer = scenario.agent.InviteBuyer(buyer.Name)
	scenario.agent.Delete(buildClientPath(scenario.buyer) + "/invite").RequireSuccess()
	stream.ReadEvents()

	scenario.createTour(buildTourStops(scenario.createStopListings("auto", 2)...)...)

	assert.Empty(t, stream.ReadEvents())
}

func TestPortalEventsEndWithTheClientsRemoval(t *testing.T) {
	scenario, buyer := startBuyerScenario(t)
	showing := bookBuyerShowing(scenario, buyer.Link, testserver.Tomorrow(10, 0))
	stream := scenario.OpenEventStream(buyer.User)
	scenario.ShowingAgent.Delete(buildClientPath(buyer.Link)).RequireSuccess()
	require.Contains(t, stream.ReadEvents(), portalEvent)

	scenario.ShowingAgent.RescheduleShowing(showing.ID, testserver.Tomorrow(11, 0)).RequireSuccess()

	assert.Empty(t, stream.ReadEvents())
}

func TestFeedbackEventFollowsAChangeOfSharing(t *testing.T) {
	scenario := testserver.StartScenario(t, store.ApprovalModeAuto)
	feedback := scenario.CreateFeedback(4, "")
	stream := scenario.OpenEventStream(scenario.ListingAgent)

	scenario.ListingAgent.SetFeedbackShared(feedback, true).RequireSuccess()

	assert.Contains(t, stream.ReadEvents(), event.Event{Topic: event.TopicFeedback, ID: feedback.ShowingID.String()})
}

func TestClientEventFollowsAnAcceptedInvite(t *testing.T) {
	scenario := startInviteScenario(t)
	stream := scenario.OpenEventStream(scenario.ListingAgent)

	scenario.AcceptInvite(scenario.link)

	assert.Contains(t, stream.ReadEvents(), event.Event{Topic: event.TopicClient})
}
