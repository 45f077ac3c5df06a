package api_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"github.com/keyhour/keyhour/server/internal/httpapi/openapi"
	"github.com/keyhour/keyhour/server/internal/store"
	"github.com/keyhour/keyhour/server/test/testserver"
)

var proposalStart = testserver.Tomorrow(14, 0)

func (s showingScenario) proposeTime(agent testserver.User, start time.Time) testserver.Response {
	return agent.PostShowingAction(s.ShowingID, "proposal", testserver.JSON{"start": start, "durationMin": 30})
}

func (s showingScenario) decideProposal(agent testserver.User, decision string) testserver.Response {
	return agent.PostShowingAction(s.ShowingID, "proposal/decision", testserver.JSON{"decision": decision, "expectedStart": proposalStart})
}

// startProposalScenario adds the listing agent's proposal of proposalStart.
func startProposalScenario(t *testing.T, approvalMode store.ApprovalMode) showingScenario {
	t.Helper()
	s := startShowingScenario(t, approvalMode)
	s.proposeTime(s.ListingAgent, proposalStart).RequireSuccess()
	return s
}

func TestProposalLeavesShowingUnchanged(t *testing.T) {
	showing := startProposalScenario(t, store.ApprovalModeAuto).getShowing()

	assert.Equal(t, testserver.Tomorrow(10, 0), showing.Start)
	assert.Equal(t, openapi.ShowingStatusConfirmed, showing.Status)
	assert.Equal(t, &openapi.Proposal{Start: proposalStart, End: testserver.Tomorrow(14, 30), ProposerName: "Marcus Chen"}, showing.Proposal)
}

func TestProposalAcceptedByShowingAgentHasListingAgentsYes(t *testing.T) {
	s := startProposalScenario(t, store.ApprovalModeAgent)

	showing := decodeShowing(s.decideProposal(s.ShowingAgent, "yes"))

	assert.Equal(t, proposalStart, showing.Start)
	assert.Equal(t, openapi.ShowingStatusConfirmed, showing.Status)
	assert.Nil(t, showing.Proposal)
}

func TestProposalAcceptedByListingAgentIsConfirmed(t *testing.T) {
	s := startShowingScenario(t, store.ApprovalModeAgent)
	s.proposeTime(s.ShowingAgent, proposalStart).RequireSuccess()

	assert.Equal(t, openapi.ShowingStatusConfirmed, decodeShowing(s.decideProposal(s.ListingAgent, "yes")).Status)
}

func TestProposalAcceptedAsksOccupantAgain(t *testing.T) {
	s := startProposalScenario(t, store.ApprovalModeAgentOccupant)
	s.answerAsOccupant("yes").RequireSuccess()

	require.Equal(t, openapi.ShowingStatusRequested, decodeShowing(s.decideProposal(s.ShowingAgent, "yes")).Status)
	s.answerAsOccupant("yes").RequireSuccess()

	assert.Equal(t, openapi.ShowingStatusConfirmed, s.getShowing().Status)
}

func TestProposalIsValidatedAgainWhenAccepted(t *testing.T) {
	s := startProposalScenario(t, store.ApprovalModeAuto)
	s.CreateAgent("Tom Becker").BookShowing(s.MLSNumber, proposalStart)

	s.decideProposal(s.ShowingAgent, "yes").RequireError(http.StatusConflict, "slot_full")

	assert.Equal(t, testserver.Tomorrow(10, 0), s.getShowing().Start)
}

func TestProposalCannotBeAcceptedByItsOwnSide(t *testing.T) {
	s := startProposalScenario(t, store.ApprovalModeAuto)

	s.decideProposal(s.ListingAgent, "yes").RequireError(http.StatusForbidden, "forbidden")
	s.decideProposal(s.addCoManager(), "yes").RequireError(http.StatusForbidden, "forbidden")
}

func TestProposalIsDeclinedByOtherAgent(t *testing.T) {
	s := startProposalScenario(t, store.ApprovalModeAgent)

	showing := decodeShowing(s.decideProposal(s.ShowingAgent, "no"))

	assert.Nil(t, showing.Proposal)
	assert.Equal(t, []string{"requested", "proposed", "proposalDeclined"}, listShowingHistoryKinds(showing))
}

func TestProposalIsWithdrawnByProposer(t *testing.T) {
	s := startProposalScenario(t, store.ApprovalModeAgent)

	showing := decodeShowing(s.decideProposal(s.ListingAgent, "no"))

	assert.Nil(t, showing.Proposal)
	assert.Equal(t, []string{"requested", "proposed", "proposalWithdrawn"}, listShowingHistoryKinds(showing))
}

func TestProposalThatWasReplacedCannotBeAccepted(t *testing.T) {
	s := startProposalScenario(t, store.ApprovalModeAuto)

	s.proposeTime(s.ListingAgent, testserver.Tomorrow(16, 0)).RequireSuccess()

	s.decideProposal(s.ShowingAgent, "yes").RequireError(http.StatusConflict, "invalid_status")
}

func TestProposalIsVoidedByChangeOfStatus(t *testing.T) {
	s := startProposalScenario(t, store.ApprovalModeAgent)

	s.ListingAgent.DecideShowing(s.ShowingID, "yes").RequireSuccess()

	s.decideProposal(s.ShowingAgent, "yes").RequireError(http.StatusConflict, "invalid_status")
}

func TestProposalIsVoidedByChangeOfTime(t *testing.T) {
	s := startProposalScenario(t, store.ApprovalModeAuto)

	assert.Nil(t, decodeShowing(s.ShowingAgent.RescheduleShowing(s.ShowingID, testserver.Tomorrow(11, 0))).Proposal)
}

func TestProposalEndsWhenShowingStarts(t *testing.T) {
	s := startProposalScenario(t, store.ApprovalModeAuto)

	s.Clock.SetTime(testserver.Tomorrow(10, 0))

	s.decideProposal(s.ShowingAgent, "yes").RequireError(http.StatusConflict, "invalid_status")
}

func TestProposalOfPreviousListingAgentCannotBeAccepted(t *testing.T) {
	s := startProposalScenario(t, store.ApprovalModeAgent)

	s.replaceListingAgent()

	s.decideProposal(s.ShowingAgent, "yes").RequireError(http.StatusConflict, "invalid_status")
}

func TestProposalOfUnavailableTimeIsRefused(t *testing.T) {
	s := startShowingScenario(t, store.ApprovalModeAuto)

	s.proposeTime(s.ListingAgent, testserver.Tomorrow(20, 0)).RequireError(http.StatusConflict, "outside_hours")
}

func TestProposalOfCurrentTimeIsRefused(t *testing.T) {
	s := startShowingScenario(t, store.ApprovalModeAuto)

	s.proposeTime(s.ListingAgent, testserver.Tomorrow(10, 0)).RequireInvalidField("start")
}
