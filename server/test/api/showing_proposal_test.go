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
	scenario := startShowingScenario(t, approvalMode)
	scenario.proposeTime(scenario.ListingAgent, proposalStart).RequireSuccess()
	return scenario
}

func TestProposalLeavesShowingUnchanged(t *testing.T) {
	showing := startProposalScenario(t, store.ApprovalModeAuto).getShowing()

	assert.Equal(t, testserver.Tomorrow(10, 0), showing.Start)
	assert.Equal(t, openapi.ShowingStatusConfirmed, showing.Status)
	assert.Equal(t, &openapi.Proposal{Start: proposalStart, End: testserver.Tomorrow(14, 30), ProposerName: "Marcus Chen"}, showing.Proposal)
}

func TestProposalAcceptedByShowingAgentHasListingAgentsYes(t *testing.T) {
	scenario := startProposalScenario(t, store.ApprovalModeAgent)

	showing := decodeShowing(scenario.decideProposal(scenario.ShowingAgent, "yes"))

	assert.Equal(t, proposalStart, showing.Start)
	assert.Equal(t, openapi.ShowingStatusConfirmed, showing.Status)
	assert.Nil(t, showing.Proposal)
}

func TestProposalAcceptedByListingAgentIsConfirmed(t *testing.T) {
	scenario := startShowingScenario(t, store.ApprovalModeAgent)
	scenario.proposeTime(scenario.ShowingAgent, proposalStart).RequireSuccess()

	assert.Equal(t, openapi.ShowingStatusConfirmed, decodeShowing(scenario.decideProposal(scenario.ListingAgent, "yes")).Status)
}

func TestProposalAcceptedAsksOccupantAgain(t *testing.T) {
	scenario := startProposalScenario(t, store.ApprovalModeAgentOccupant)
	scenario.answerAsOccupant("yes").RequireSuccess()

	require.Equal(t, openapi.ShowingStatusRequested, decodeShowing(scenario.decideProposal(scenario.ShowingAgent, "yes")).Status)
	scenario.answerAsOccupant("yes").RequireSuccess()

	assert.Equal(t, openapi.ShowingStatusConfirmed, scenario.getShowing().Status)
}

func TestProposalIsValidatedAgainWhenAccepted(t *testing.T) {
	scenario := startProposalScenario(t, store.ApprovalModeAuto)
	scenario.CreateAgent("Tom Becker").BookShowing(scenario.MLSNumber, proposalStart)

	scenario.decideProposal(scenario.ShowingAgent, "yes").RequireError(http.StatusConflict, "slot_full")

	assert.Equal(t, testserver.Tomorrow(10, 0), scenario.getShowing().Start)
}

func TestProposalCannotBeAcceptedByItsOwnSide(t *testing.T) {
	scenario := startProposalScenario(t, store.ApprovalModeAuto)

	scenario.decideProposal(scenario.ListingAgent, "yes").RequireError(http.StatusForbidden, "forbidden")
	scenario.decideProposal(scenario.AddCoManager(), "yes").RequireError(http.StatusForbidden, "forbidden")
}

func TestProposalIsDeclinedByOtherAgent(t *testing.T) {
	scenario := startProposalScenario(t, store.ApprovalModeAgent)

	showing := decodeShowing(scenario.decideProposal(scenario.ShowingAgent, "no"))

	assert.Nil(t, showing.Proposal)
	assert.Equal(t, []string{"requested", "proposed", "proposalDeclined"}, listShowingHistoryKinds(showing))
}

func TestProposalIsWithdrawnByProposer(t *testing.T) {
	scenario := startProposalScenario(t, store.ApprovalModeAgent)

	showing := decodeShowing(scenario.decideProposal(scenario.ListingAgent, "no"))

	assert.Nil(t, showing.Proposal)
	assert.Equal(t, []string{"requested", "proposed", "proposalWithdrawn"}, listShowingHistoryKinds(showing))
}

func TestProposalThatWasReplacedCannotBeAccepted(t *testing.T) {
	scenario := startProposalScenario(t, store.ApprovalModeAuto)

	scenario.proposeTime(scenario.ListingAgent, testserver.Tomorrow(16, 0)).RequireSuccess()

	scenario.decideProposal(scenario.ShowingAgent, "yes").RequireError(http.StatusConflict, "invalid_status")
}

func TestProposalIsVoidedByChangeOfStatus(t *testing.T) {
	scenario := startProposalScenario(t, store.ApprovalModeAgent)

	scenario.ListingAgent.DecideShowing(scenario.ShowingID, "yes").RequireSuccess()

	scenario.decideProposal(scenario.ShowingAgent, "yes").RequireError(http.StatusConflict, "invalid_status")
}

func TestProposalIsVoidedByChangeOfTime(t *testing.T) {
	scenario := startProposalScenario(t, store.ApprovalModeAuto)

	assert.Nil(t, decodeShowing(scenario.ShowingAgent.RescheduleShowing(scenario.ShowingID, testserver.Tomorrow(11, 0))).Proposal)
}

func TestProposalEndsWhenShowingStarts(t *testing.T) {
	scenario := startProposalScenario(t, store.ApprovalModeAuto)

	scenario.Clock.SetTime(testserver.Tomorrow(10, 0))

	scenario.decideProposal(scenario.ShowingAgent, "yes").RequireError(http.StatusConflict, "invalid_status")
}

func TestProposalOfPreviousListingAgentCannotBeAccepted(t *testing.T) {
	scenario := startProposalScenario(t, store.ApprovalModeAgent)

	scenario.replaceListingAgent()

	scenario.decideProposal(scenario.ShowingAgent, "yes").RequireError(http.StatusConflict, "invalid_status")
}

func TestProposalOfUnavailableTimeIsRefused(t *testing.T) {
	scenario := startShowingScenario(t, store.ApprovalModeAuto)

	scenario.proposeTime(scenario.ListingAgent, testserver.Tomorrow(20, 0)).RequireError(http.StatusConflict, "outside_hours")
}

func TestProposalOfCurrentTimeIsRefused(t *testing.T) {
	scenario := startShowingScenario(t, store.ApprovalModeAuto)

	scenario.proposeTime(scenario.ListingAgent, testserver.Tomorrow(10, 0)).RequireInvalidField("start")
}
