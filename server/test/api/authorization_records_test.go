package api_test

import (
	"path"

	"github.com/google/uuid"

	"github.com/keyhour/keyhour/server/internal/httpapi/openapi"
	"github.com/keyhour/keyhour/server/internal/store"
	"github.com/keyhour/keyhour/server/test/testserver"
)

func (s authorizationScenario) createOtherAgent() testserver.User {
	return s.CreateAgent(uuid.NewString())
}

func (s authorizationScenario) createAgentWithPassword() testserver.User {
	agent := s.createOtherAgent()
	agent.Put("/me/password", testserver.JSON{"password": accountPassword}).RequireSuccess()
	return agent
}

func (s authorizationScenario) createCoManager() (agentID uuid.UUID) {
	agentID = s.createOtherAgent().ID
	s.ListingAgent.Post(s.ListingPath+"/managers", testserver.JSON{"agentId": agentID}).RequireSuccess()
	return agentID
}

func (s authorizationScenario) createInviteToken() string {
	return s.GetInviteToken(s.ShowingAgent.InviteBuyer(uuid.NewString()).Email)
}

func (s authorizationScenario) createConfirmationToken() string {
	occupant := s.CreateOccupant(s.MLSNumber, uuid.NewString())
	patchListingSettings(s.Scenario, testserver.JSON{"approvalMode": "agentOccupant"})
	s.createRequestedShowing()
	return path.Base(s.GetConfirmationPath(occupant))
}

func (s authorizationScenario) createRequestedShowing() openapi.Showing {
	return bookBuyerShowing(s.Scenario, s.buyer.Link, testserver.Tomorrow(15, 0))
}

func (s authorizationScenario) createConfirmedShowing() (showingID uuid.UUID) {
	showingID = s.createRequestedShowing().ID
	s.ListingAgent.DecideShowing(showingID, "yes").RequireSuccess()
	return showingID
}

// createCompletedShowing moves the showing instead of the clock, which all rows share.
func (s authorizationScenario) createCompletedShowing() (showingID uuid.UUID) {
	showingID = s.createConfirmedShowing()
	s.ExecuteSQL(`UPDATE showings SET start_at = $2::timestamptz - interval '30 minutes', end_at = $2 WHERE id = $1`, showingID, s.Clock.Now())
	return showingID
}

func (s authorizationScenario) createProposal(proposer testserver.User) (showingID uuid.UUID) {
	showingID = s.createRequestedShowing().ID
	proposer.PostShowingAction(showingID, "proposal", testserver.JSON{"start": testserver.Tomorrow(16, 0), "durationMin": 30}).RequireSuccess()
	return showingID
}

func (s authorizationScenario) createFeedback() openapi.Feedback {
	return testserver.DecodeBody[openapi.Feedback](s.ShowingAgent.SubmitFeedback(s.createCompletedShowing(), 4, ""))
}

func (s authorizationScenario) createCall() (callID uuid.UUID) {
	callID = uuid.New()
	s.ExecuteSQL(`INSERT INTO unreachable_contacts (id, showing_id, contact_id, notice_body, failed_at) VALUES ($1, $2, $3, '', $4)`,
		callID, s.createRequestedShowing().ID, s.CreateOccupant(s.MLSNumber, "Olivia Grant").ID, s.Clock.Now())
	return callID
}

func (s authorizationScenario) buildTourInput() testserver.JSON {
	return testserver.JSON{
		"buyerClientId": s.buyer.Link.ClientID, "departure": testserver.Today(10, 0), "startLat": 41.9, "startLng": -87.6,
		"stops": buildTourStops(s.MLSNumber, s.CreateListing(s.ListingAgent, store.ApprovalModeAuto)),
	}
}

func (s authorizationScenario) createTour() (tourID uuid.UUID) {
	return testserver.DecodeBody[openapi.Tour](s.ShowingAgent.Post("/tours", s.buildTourInput())).ID
}

func (s authorizationScenario) createRequestedTour() (tourID uuid.UUID) {
	tourID = s.createTour()
	s.ShowingAgent.Post("/tours/"+tourID.String()+"/request", nil).RequireSuccess()
	return tourID
}
