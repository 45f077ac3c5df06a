package api_test

import (
	"encoding/csv"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"github.com/keyhour/keyhour/server/internal/httpapi/openapi"
	"github.com/keyhour/keyhour/server/test/testserver"
)

// listAuditEntityIDs reads one entry per page, so every caller also tests the cursor.
func listAuditEntityIDs(client testserver.Client) (entityIDs []string) {
	for cursor := new(""); cursor != nil; {
		page := testserver.DecodeBody[openapi.AuditPage](client.Get("/audit-log?limit=1&cursor=" + *cursor))
		for _, entry := range page.Items {
			entityIDs = append(entityIDs, entry.EntityID)
		}
		cursor = page.NextCursor
	}
	return entityIDs
}

func exportAuditRecords(t *testing.T, server *testserver.Server) [][]string {
	t.Helper()
	var output strings.Builder
	require.NoError(t, server.App.Operators.ExportAuditLog(t.Context(), &output, testserver.Today(0, 0), testserver.Tomorrow(0, 0)))
	records, err := csv.NewReader(strings.NewReader(output.String())).ReadAll()
	require.NoError(t, err)
	return records[1:]
}

func TestOperatorAuditEntryNamesOperatorAgentAndListing(t *testing.T) {
	scenario := testserver.StartScenario(t, "auto")
	operator, agent := scenario.CreateOperator("Dana Ortiz"), scenario.ShowingAgent

	showing := operator.OnBehalfOf(agent).BookShowing(scenario.MLSNumber, testserver.Tomorrow(10, 0))

	entries := testserver.DecodeBody[openapi.AuditPage](operator.Get("/audit-log")).Items
	require.Len(t, entries, 1)
	assert.Equal(t, openapi.AuditEntry{
		ID: entries[0].ID, Action: "showing.request", EntityID: showing.ID.String(), Address: "42 Lakeview Ave",
		ActorID: operator.ID, ActorName: operator.Name, OnBehalfOf: &agent.ID, OnBehalfOfName: agent.Name, At: scenario.Clock.Now(),
	}, entries[0])
}

func TestOperatorAuditListsOwnActionsNewestFirst(t *testing.T) {
	scenario := testserver.StartScenario(t, "auto")
	operator, otherOperator := scenario.CreateOperator("Dana Ortiz"), scenario.CreateOperator("Tom Reed")
	first := operator.OnBehalfOf(scenario.ShowingAgent).BookShowing(scenario.MLSNumber, testserver.Tomorrow(10, 0))
	second := operator.OnBehalfOf(scenario.ListingAgent).BookShowing(scenario.MLSNumber, testserver.Tomorrow(11, 0))
	otherOperator.OnBehalfOf(scenario.ShowingAgent).BookShowing(scenario.MLSNumber, testserver.Tomorrow(12, 0))

	assert.Equal(t, []string{second.ID.String(), first.ID.String()}, listAuditEntityIDs(operator.Client))
}

func TestOperatorAuditShowsAgentOnlyActionsOnTheirBehalf(t *testing.T) {
	scenario := testserver.StartScenario(t, "auto")
	operator := scenario.CreateOperator("Dana Ortiz")
	showing := operator.OnBehalfOf(scenario.ShowingAgent).BookShowing(scenario.MLSNumber, testserver.Tomorrow(10, 0))
	operator.OnBehalfOf(scenario.ListingAgent).BookShowing(scenario.MLSNumber, testserver.Tomorrow(11, 0))
	scenario.ShowingAgent.BookShowing(scenario.MLSNumber, testserver.Tomorrow(12, 0))

	assert.Equal(t, []string{showing.ID.String()}, listAuditEntityIDs(scenario.ShowingAgent.Client))
}

func TestAuditLogIsAppendOnly(t *testing.T) {
	server := testserver.StartServer(t)

	for _, statement := range []string{"UPDATE audit_log SET action = ''", "DELETE FROM audit_log", "TRUNCATE audit_log"} {
		_, err := server.Database.Pool.Exec(t.Context(), statement)
		assert.ErrorContains(t, err, "append-only", statement)
	}
}

func TestAuditExportEscapesFormulaInUserName(t *testing.T) {
	server, agent := startAccountServer(t)

	agent.Patch("/me", testserver.JSON{"name": `=SUM(1,"2")`}).RequireSuccess()

	assert.Contains(t, exportAuditRecords(t, server)[0], `'=SUM(1,"2")`)
}

func TestAuditExportSpansBatchesWithEqualTimes(t *testing.T) {
	server := testserver.StartServer(t)

	server.ExecuteSQL(`
		INSERT INTO audit_log (id, action, entity_id, at)
		SELECT gen_random_uuid(), 'mls.sync', '', $1 FROM generate_series(1, 2001)`, server.Clock.Now())

	assert.Len(t, exportAuditRecords(t, server), 2001)
}
