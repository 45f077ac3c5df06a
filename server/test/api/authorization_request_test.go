package api_test

import (
	"path"

	"github.com/google/uuid"

	"github.com/keyhour/keyhour/server/internal/httpapi/openapi"
	"github.com/keyhour/keyhour/server/internal/store"
	"github.com/keyhour/keyhour/server/test/testserver"
)

// arrangeRequest creates a listing and the other records that row needs, and returns a request that
// succeeds once for any caller who may send it.
func (s authorizationScenario) arrangeRequest(row authorizationRow) authorizationRequest {
	// The row setPassword revokes the earlier sessions.
	s.ListingAgent.Client = s.NewClient().WithToken(s.CreateSession(s.ListingAgent.ID, store.SignInMethodCode))
	s.ShowingAgent.Client = s.NewClient().WithToken(s.CreateSession(s.ShowingAgent.ID, store.SignInMethodCode))
	s.MLSNumber = s.CreateListing(s.ListingAgent, store.ApprovalModeAgent)
	s.ListingPath = "/listings/" + s.MLSNumber
	s.ExecuteSQL(`INSERT INTO listing_managers (mls_number, user_id, role) VALUES ($1, $2, 'coManager')`, s.MLSNumber, s.deactivatedAgent.ID)
	s.ExecuteSQL(`UPDATE client_links SET mls_number = $1 WHERE id = $2`, s.MLSNumber, s.seller.Link.ID)

	request := authorizationRequest{
		mlsNumber:    s.MLSNumber,
		id:           s.arrangePathID(row.name),
		token:        s.arrangePathToken(row.name),
		fields:       s.arrangeFields(row.name),
		usesOwnBuyer: row.name == "createTour",
	}
	if row.name == "listSlots/overrideBlock" {
		request.query = "overrideBlock=true"
	}
	return request
}

func (s authorizationScenario) arrangePathID(rowName string) uuid.UUID {
	switch rowName {
	case "updateContact", "deleteContact":
		return s.CreateOccupant(s.MLSNumber, "Olivia Grant").ID
	case "deleteBlock":
		return addListingBlock(s.Scenario, buildNoonBlockInput()).ID
	case "removeManager":
		return s.createCoManager()
	case "getShowing", "openShowing", "decideShowing", "rescheduleShowing", "cancelShowing", "proposeTime",
		"listMessages", "sendMessage", "getAccessNotes/requested":
		return s.createRequestedShowing().ID
	case "reportLate", "getAccessNotes/confirmed":
		return s.createConfirmedShowing()
	case "finishShowing", "markNoShow":
		return s.createCompletedShowing()
	case "decideProposal/fromShowing":
		return s.createProposal(s.ShowingAgent)
	case "decideProposal/fromListing":
		return s.createProposal(s.ListingAgent)
	case "getShowingFeedback":
		return s.createFeedback().ShowingID
	case "shareFeedback":
		return s.createFeedback().ID
	case "removeClient", "resendInvite", "revokeInvite":
		return s.ShowingAgent.InviteBuyer(uuid.NewString()).ID
	case "getTour", "updateTour", "deleteTour", "requestTourStops":
		return s.createTour()
	case "previewTourDelay", "reportTourDelay":
		return s.createRequestedTour()
	case "recordPhoneDecision":
		return s.createRequestedShowing().Confirmations[0].ID
	case "recordContactCall":
		return s.createCall()
	default:
		return uuid.Nil
	}
}

func (s authorizationScenario) arrangePathToken(rowName string) string {
	switch rowName {
	case "getInvite", "checkInvite":
		return s.createInviteToken()
	case "getConfirmation", "checkConfirmation", "decideConfirmation":
		return s.createConfirmationToken()
	case "getCalendarFeed":
		return path.Base(testserver.DecodeBody[openapi.CalendarLink](s.ShowingAgent.Post("/me/calendar-link", nil)).URL)
	default:
		return ""
	}
}

func (s authorizationScenario) arrangeFields(rowName string) testserver.JSON {
	switch rowName {
	case "login":
		return testserver.JSON{"email": s.createAgentWithPassword().Email, "password": accountPassword}
	case "requestCode":
		return testserver.JSON{"email": s.createOtherAgent().Email}
	case "verifyCode":
		email := s.createOtherAgent().Email
		return testserver.JSON{"email": email, "code": s.RequestSignInCode(email)}
	case "acceptInvite":
		return testserver.JSON{"token": s.createInviteToken()}
	case "markInboxRead":
		s.createConfirmedShowing()
		return nil
	case "copyListingSettings":
		return testserver.JSON{"sourceMlsNumber": s.CreateListing(s.ListingAgent, store.ApprovalModeAuto)}
	case "createContact", "updateContact":
		return testserver.JSON{"email": "owner@example.com", "notifyEmail": true}
	case "createBlock", "previewBlock":
		return testserver.JSON{"end": testserver.Tomorrow(14, 0)}
	case "addManager":
		return testserver.JSON{"agentId": s.createOtherAgent().ID}
	case "requestShowing":
		return testserver.JSON{"mlsNumber": s.MLSNumber}
	case "requestShowing/overrideBlock":
		addListingBlock(s.Scenario, buildNoonBlockInput())
		return testserver.JSON{"mlsNumber": s.MLSNumber, "start": testserver.Tomorrow(12, 0), "overrideBlock": true}
	case "requestShowing/forOtherAgent":
		return testserver.JSON{"mlsNumber": s.MLSNumber, "showingAgentId": s.createOtherAgent().ID}
	case "submitFeedback":
		return testserver.JSON{"showingId": s.createCompletedShowing()}
	case "addClient/buyer":
		return testserver.JSON{"kind": "buyer", "email": "buyer@example.com"}
	case "addClient/seller":
		return testserver.JSON{"kind": "seller", "email": "seller@example.com", "mlsNumber": s.MLSNumber}
	case "createTour", "updateTour", "optimizeTour":
		return s.buildTourInput()
	default:
		return nil
	}
}
