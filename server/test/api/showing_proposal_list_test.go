package api_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"github.com/keyhour/keyhour/server/internal/store"
	"github.com/keyhour/keyhour/server/test/testserver"
)

const needsAnswerQuery = "view=needsAnswer"

func TestProposalOfListingAgentNeedsAnswerOfShowingAgentOnly(t *testing.T) {
	scenario := startProposalScenario(t, store.ApprovalModeAuto)

	assert.Equal(t, []uuid.UUID{scenario.ShowingID}, fetchShowingIDs(scenario.ShowingAgent, needsAnswerQuery))
	assert.Empty(t, fetchShowingIDs(scenario.ListingAgent, needsAnswerQuery))
	assert.Empty(t, fetchShowingIDs(scenario.AddCoManager(), needsAnswerQuery))
}

func TestProposalOfShowingAgentNeedsAnswerOfListingSideOnly(t *testing.T) {
	scenario := startShowingScenario(t, store.ApprovalModeAuto)

	scenario.proposeTime(scenario.ShowingAgent, proposalStart).RequireSuccess()

	assert.Equal(t, []uuid.UUID{scenario.ShowingID}, fetchShowingIDs(scenario.ListingAgent, needsAnswerQuery))
	assert.Equal(t, []uuid.UUID{scenario.ShowingID}, fetchShowingIDs(scenario.AddCoManager(), needsAnswerQuery))
	assert.Empty(t, fetchShowingIDs(scenario.ShowingAgent, needsAnswerQuery))
}

func TestProposalsAndRequestsNeedAnswerInOrderAcrossPages(t *testing.T) {
	scenario := startShowingScenario(t, store.ApprovalModeAgent)
	scenario.ListingAgent.DecideShowing(scenario.ShowingID, "yes").RequireSuccess()
	later := scenario.ShowingAgent.BookShowing(scenario.MLSNumber, testserver.Tomorrow(12, 0))
	earlier := scenario.ShowingAgent.BookShowing(scenario.MLSNumber, testserver.Tomorrow(9, 0))

	scenario.proposeTime(scenario.ShowingAgent, proposalStart).RequireSuccess()

	assert.Equal(t, []uuid.UUID{earlier.ID, scenario.ShowingID, later.ID}, fetchShowingIDs(scenario.ListingAgent, needsAnswerQuery))
}

func TestProposalIsHiddenByFilterForOtherRole(t *testing.T) {
	scenario := startProposalScenario(t, store.ApprovalModeAuto)

	assert.Empty(t, fetchShowingIDs(scenario.ShowingAgent, needsAnswerQuery+"&role=listingAgent"))
}

func TestProposalNeedsNoAnswerOnceDeclined(t *testing.T) {
	scenario := startProposalScenario(t, store.ApprovalModeAuto)

	scenario.decideProposal(scenario.ShowingAgent, "no").RequireSuccess()

	assert.Empty(t, fetchShowingIDs(scenario.ShowingAgent, needsAnswerQuery))
}

func TestProposalNeedsNoAnswerOnceShowingStarts(t *testing.T) {
	scenario := startProposalScenario(t, store.ApprovalModeAuto)

	scenario.Clock.SetTime(testserver.Tomorrow(10, 0))

	assert.Empty(t, fetchShowingIDs(scenario.ShowingAgent, needsAnswerQuery))
}

func TestProposalNeedsNoAnswerOnceProposedStartHasPassed(t *testing.T) {
	scenario := startShowingScenario(t, store.ApprovalModeAuto)
	scenario.proposeTime(scenario.ListingAgent, testserver.Tomorrow(9, 0)).RequireSuccess()

	scenario.Clock.SetTime(testserver.Tomorrow(9, 1))

	assert.Empty(t, fetchShowingIDs(scenario.ShowingAgent, needsAnswerQuery))
}

func TestProposalOfPreviousListingAgentNeedsNoAnswer(t *testing.T) {
	scenario := startProposalScenario(t, store.ApprovalModeAuto)

	scenario.replaceListingAgent()

	assert.Empty(t, fetchShowingIDs(scenario.ShowingAgent, needsAnswerQuery))
}

func TestProposalOfDeactivatedListingAgentNeedsNoAnswer(t *testing.T) {
	scenario := startProposalScenario(t, store.ApprovalModeAuto)

	require.NoError(t, scenario.App.Showings.DeactivateUser(t.Context(), scenario.ListingAgent.ID))

	assert.Empty(t, fetchShowingIDs(scenario.ShowingAgent, needsAnswerQuery))
}
