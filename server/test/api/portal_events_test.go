package api_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"github.com/keyhour/keyhour/server/internal/event"
	"github.com/keyhour/keyhour/server/internal/store"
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
