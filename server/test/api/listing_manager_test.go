package api_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"github.com/keyhour/keyhour/server/internal/httpapi/openapi"
	"github.com/keyhour/keyhour/server/internal/listing"
	"github.com/keyhour/keyhour/server/internal/store"
	"github.com/keyhour/keyhour/server/test/testserver"
)

// listListingManagerRoles returns the role of each manager by name.
func listListingManagerRoles(scenario testserver.Scenario, caller testserver.User) map[string]string {
	roleByName := map[string]string{}
	for _, manager := range testserver.DecodeBody[openapi.ListingManagerList](caller.Get(scenario.ListingPath + "/managers")).Items {
		roleByName[manager.Agent.Name] = string(manager.Role)
	}
	return roleByName
}

// assignListingFeedAgents names the listing agent by key and the co-listing agent by MLS id.
func assignListingFeedAgents(t *testing.T, scenario testserver.Scenario, listingAgentID, coListingAgentID uuid.UUID) {
	scenario.ExecuteSQL(`
		UPDATE listings SET listing_agent_key = coalesce((SELECT member_key FROM users WHERE id = $1), 'unknown'),
			co_listing_agent_mls_id = coalesce((SELECT mls_agent_id FROM users WHERE id = $2), '')`, listingAgentID, coListingAgentID)
	require.NoError(t, scenario.Database.RunTransaction(t.Context(), func(tx pgx.Tx) error {
		return listing.AssignFeedManagers(t.Context(), tx, []string{scenario.MLSNumber})
	}))
}

func TestListingCoManagerHasAccessUntilRemoved(t *testing.T) {
	scenario := testserver.StartScenario(t, store.ApprovalModeAuto)

	coManager := scenario.AddCoManager()
	coManager.Patch(scenario.ListingPath+"/settings", testserver.JSON{"paused": true}).RequireSuccess()

	scenario.ListingAgent.Delete(scenario.ListingPath + "/managers/" + coManager.ID.String()).RequireSuccess()
	coManager.Get(scenario.ListingPath+"/settings").RequireError(http.StatusForbidden, "forbidden")
}

func TestListingAgentFromTheFeedCannotBeRemoved(t *testing.T) {
	scenario := testserver.StartScenario(t, store.ApprovalModeAuto)
	coManager := scenario.AddCoManager()

	coManager.Delete(scenario.ListingPath+"/managers/"+scenario.ListingAgent.ID.String()).RequireError(http.StatusForbidden, "forbidden")

	managers := testserver.DecodeBody[openapi.ListingManagerList](coManager.Get(scenario.ListingPath + "/managers")).Items
	require.Len(t, managers, 2)
	assert.False(t, managers[0].CanRemove)
	assert.True(t, managers[1].CanRemove)
}

func TestListingCoManagerMustBeAnotherAgent(t *testing.T) {
	scenario := testserver.StartScenario(t, store.ApprovalModeAuto)

	for _, agentID := range []uuid.UUID{uuid.New(), scenario.ListingAgent.ID, scenario.CreateOperator("Omar Reyes").ID} {
		scenario.ListingAgent.Post(scenario.ListingPath+"/managers", testserver.JSON{"agentId": agentID}).RequireInvalidField("agentId")
	}
}

func TestListingLosesItsCoManagersWithANewListingAgent(t *testing.T) {
	scenario := testserver.StartScenario(t, store.ApprovalModeAuto)
	scenario.AddCoManager()

	assignListingFeedAgents(t, scenario, scenario.ShowingAgent.ID, scenario.ShowingAgent.ID)

	assert.Equal(t, map[string]string{"Priya Nair": "listingAgent"}, listListingManagerRoles(scenario, scenario.ShowingAgent))
}

func TestListingLosesEveryManagerToAnAgentWithoutAnAccount(t *testing.T) {
	scenario := testserver.StartScenario(t, store.ApprovalModeAuto)
	scenario.AddCoManager()

	assignListingFeedAgents(t, scenario, uuid.Nil, uuid.Nil)

	assert.Zero(t, scenario.CountRows("listing_managers"))
}

func TestListingKeepsItsCoManagersWithANewCoListingAgent(t *testing.T) {
	scenario := testserver.StartScenario(t, store.ApprovalModeAuto)
	scenario.AddCoManager()
	assignListingFeedAgents(t, scenario, scenario.ListingAgent.ID, scenario.CreateAgent("Tom Becker").ID)

	assignListingFeedAgents(t, scenario, scenario.ListingAgent.ID, scenario.ShowingAgent.ID)

	expected := map[string]string{"Marcus Chen": "listingAgent", "Priya Nair": "coListingAgent", "Ada Lin": "coManager"}
	assert.Equal(t, expected, listListingManagerRoles(scenario, scenario.ListingAgent))
}
