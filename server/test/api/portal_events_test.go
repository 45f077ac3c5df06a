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
	s, buyer := startBuyerScenario(t)
	buyerStream := s.OpenEventStream(buyer.User)
	sellerStream := s.OpenEventStream(s.AcceptInvite(s.ListingAgent.InviteSeller("Sam Ortiz", s.MLSNumber)).User)
	otherStream := s.OpenEventStream(s.AcceptInvite(s.ShowingAgent.InviteBuyer("Cara Diaz")).User)

	bookBuyerShowing(s, buyer.Link, testserver.Tomorrow(10, 0))

	assert.Equal(t, []event.Event{portalEvent}, buyerStream.ReadEvents())
	assert.Equal(t, []event.Event{portalEvent}, sellerStream.ReadEvents())
	assert.Empty(t, otherStream.ReadEvents())
}

func TestPortalEventFollowsSharedFeedback(t *testing.T) {
	s, seller := startSellerScenario(t, store.ApprovalModeAuto)
	feedback := s.CreateFeedback(4, "")
	stream := s.OpenEventStream(seller.User)

	s.ListingAgent.SetFeedbackShared(feedback, true).RequireSuccess()

	assert.Contains(t, stream.ReadEvents(), portalEvent)
}

func TestPortalEventFollowsFeedbackThatIsSharedByDefault(t *testing.T) {
	s, seller := startSellerScenario(t, store.ApprovalModeAuto)
	patchListingSettings(s, testserver.JSON{"feedbackShare": true})
	showing := s.CompleteShowing()
	s.WaitForJobs()
	stream := s.OpenEventStream(seller.User)

	s.ShowingAgent.SubmitFeedback(showing.ID, 4, "").RequireSuccess()

	assert.Contains(t, stream.ReadEvents(), portalEvent)
}

func TestPortalEventDoesNotRevealUnsharedFeedback(t *testing.T) {
	s, seller := startSellerScenario(t, store.ApprovalModeAuto)
	stream := s.OpenEventStream(seller.User)
	showing := s.CompleteShowing()
	s.WaitForJobs()
	stream.ReadEvents()

	feedback := testserver.DecodeBody[openapi.Feedback](s.ShowingAgent.SubmitFeedback(showing.ID, 1, ""))
	s.ListingAgent.SetFeedbackShared(feedback, false).RequireSuccess()

	assert.Empty(t, stream.ReadEvents())
}

func TestPortalEventFollowsTheAgentsDeactivation(t *testing.T) {
	s, seller := startSellerScenario(t, store.ApprovalModeAuto)
	stream := s.OpenEventStream(seller.User)

	require.NoError(t, s.App.Showings.DeactivateUser(t.Context(), s.ListingAgent.ID))

	assert.Contains(t, stream.ReadEvents(), portalEvent)
}

func TestPortalEventFollowsAChangeOfTheAgentsProfile(t *testing.T) {
	s, buyer := startBuyerScenario(t)
	stream := s.OpenEventStream(buyer.User)

	s.ShowingAgent.Patch("/me", testserver.JSON{"phone": "312-555-0199"}).RequireSuccess()

	assert.Contains(t, stream.ReadEvents(), portalEvent)
}

func TestPortalEventFollowsTheAgentLeavingTheRoster(t *testing.T) {
	s := startMLSScenario(t, "standard")
	stream := s.OpenEventStream(s.AcceptInvite(s.showingAgent.InviteBuyer("Ben Ito")).User)

	s.syncMember(1, fakemls.Record{"MemberStatus": "Inactive"})

	assert.Contains(t, stream.ReadEvents(), portalEvent)
}

func TestPortalEventFollowsTheRemovalOfTheCoManagerWhoInvitedTheSeller(t *testing.T) {
	s := testserver.StartScenario(t, store.ApprovalModeAuto)
	coManager := addListingCoManager(s)
	stream := s.OpenEventStream(s.AcceptInvite(coManager.InviteSeller("Sam Ortiz", s.MLSNumber)).User)

	s.ListingAgent.Delete(s.ListingPath + "/managers/" + coManager.ID.String()).RequireSuccess()

	assert.Contains(t, stream.ReadEvents(), portalEvent)
}

func TestPortalEventFollowsAChangeOfTheListingInTheFeed(t *testing.T) {
	s := startMLSScenario(t, "standard")
	stream := s.OpenEventStream(s.AcceptInvite(s.listingAgent.InviteSeller("Sam Ortiz", s.mlsNumber)).User)

	s.syncProperty(0, fakemls.Record{"StandardStatus": "Pending"})

	assert.Contains(t, stream.ReadEvents(), portalEvent)
}

func TestPortalEventOfATourSkipsABuyerWhoseInviteWasRevoked(t *testing.T) {
	s := startTourScenario(t)
	buyer := s.CreateUser(store.UserRoleClient, "Ben Ito")
	stream := s.OpenEventStream(buyer)
	s.buyer = s.agent.InviteBuyer(buyer.Name)
	s.agent.Delete(buildClientPath(s.buyer) + "/invite").RequireSuccess()
	stream.ReadEvents()

	s.createTour(buildTourStops(s.createHomes("auto", 2)...)...)

	assert.Empty(t, stream.ReadEvents())
}

func TestPortalEventsEndWithTheClientsRemoval(t *testing.T) {
	s, buyer := startBuyerScenario(t)
	showing := bookBuyerShowing(s, buyer.Link, testserver.Tomorrow(10, 0))
	stream := s.OpenEventStream(buyer.User)
	s.ShowingAgent.Delete(buildClientPath(buyer.Link)).RequireSuccess()
	require.Contains(t, stream.ReadEvents(), portalEvent)

	s.ShowingAgent.RescheduleShowing(showing.ID, testserver.Tomorrow(11, 0)).RequireSuccess()

	assert.Empty(t, stream.ReadEvents())
}

func TestFeedbackEventFollowsAChangeOfSharing(t *testing.T) {
	s := testserver.StartScenario(t, store.ApprovalModeAuto)
	feedback := s.CreateFeedback(4, "")
	stream := s.OpenEventStream(s.ListingAgent)

	s.ListingAgent.SetFeedbackShared(feedback, true).RequireSuccess()

	assert.Contains(t, stream.ReadEvents(), event.Event{Topic: event.TopicFeedback, ID: feedback.ShowingID.String()})
}

func TestClientEventFollowsAnAcceptedInvite(t *testing.T) {
	s := startInviteScenario(t)
	stream := s.OpenEventStream(s.ListingAgent)

	s.AcceptInvite(s.link)

	assert.Contains(t, stream.ReadEvents(), event.Event{Topic: event.TopicClient})
}
