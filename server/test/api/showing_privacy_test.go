package api_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"github.com/keyhour/keyhour/server/internal/httpapi/openapi"
	"github.com/keyhour/keyhour/server/internal/store"
	"github.com/keyhour/keyhour/server/test/testserver"
)

const showingAccessNotes = "Lockbox on the side door"

func startAccessNotesScenario(t *testing.T, approvalMode store.ApprovalMode) showingScenario {
	t.Helper()
	scenario := testserver.StartScenario(t, approvalMode)
	scenario.ExecuteSQL(`INSERT INTO access_notes (mls_number, text) VALUES ($1, $2)`, scenario.MLSNumber, showingAccessNotes)
	return showingScenario{Scenario: scenario, ShowingID: scenario.ShowingAgent.BookShowing(scenario.MLSNumber, testserver.Tomorrow(10, 0)).ID}
}

func (s showingScenario) getAccessNotes(client testserver.Client) testserver.Response {
	return client.Get("/showings/" + s.ShowingID.String() + "/access-notes")
}

func TestAccessNotesAreVisibleOnceConfirmed(t *testing.T) {
	scenario := startAccessNotesScenario(t, store.ApprovalModeAgent)
	scenario.getAccessNotes(scenario.ShowingAgent.Client).RequireError(http.StatusForbidden, "forbidden")

	scenario.ListingAgent.DecideShowing(scenario.ShowingID, "yes").RequireSuccess()

	actual := testserver.DecodeBody[openapi.AccessNotes](scenario.getAccessNotes(scenario.ShowingAgent.Client))
	assert.Equal(t, openapi.AccessNotes{Text: showingAccessNotes, ExpiresAt: testserver.Tomorrow(11, 30)}, actual)
}

func TestAccessNotesAreHiddenFromSixtyMinutesAfterTheEnd(t *testing.T) {
	scenario := startAccessNotesScenario(t, store.ApprovalModeAuto)
	scenario.Clock.SetTime(testserver.Tomorrow(11, 29))
	scenario.getAccessNotes(scenario.ShowingAgent.Client).RequireSuccess()

	scenario.Clock.SetTime(testserver.Tomorrow(11, 30))

	scenario.getAccessNotes(scenario.ShowingAgent.Client).RequireError(http.StatusForbidden, "forbidden")
}

func TestAccessNotesAreHiddenAfterCancellation(t *testing.T) {
	scenario := startAccessNotesScenario(t, store.ApprovalModeAuto)

	scenario.ShowingAgent.PostShowingAction(scenario.ShowingID, "cancel", nil).RequireSuccess()

	scenario.getAccessNotes(scenario.ShowingAgent.Client).RequireError(http.StatusForbidden, "forbidden")
}

func TestAccessNotesAreAlwaysVisibleToListingAgent(t *testing.T) {
	scenario := startAccessNotesScenario(t, store.ApprovalModeAgent)
	scenario.Clock.SetTime(testserver.Tomorrow(17, 0))

	actual := testserver.DecodeBody[openapi.AccessNotes](scenario.getAccessNotes(scenario.ListingAgent.Client))

	assert.Equal(t, openapi.AccessNotes{Text: showingAccessNotes, ExpiresAt: testserver.Tomorrow(18, 0)}, actual)
}

func TestAccessNotesAuditEachAgentsFirstView(t *testing.T) {
	scenario := startAccessNotesScenario(t, store.ApprovalModeAuto)

	for _, agent := range []testserver.User{scenario.ListingAgent, scenario.ShowingAgent} {
		scenario.getAccessNotes(agent.Client).RequireSuccess()
		scenario.getAccessNotes(agent.Client).RequireSuccess()

		assert.Equal(t, 1, scenario.CountRows(`audit_log WHERE action = 'accessNotes.view' AND actor_id = $1`, agent.ID))
	}
}

func TestAccessNotesAreInNoShowingOrNotice(t *testing.T) {
	scenario := startAccessNotesScenario(t, store.ApprovalModeAgent)
	scenario.ListingAgent.DecideShowing(scenario.ShowingID, "yes").RequireSuccess()
	scenario.WaitForJobs()

	output := fmt.Sprint(scenario.ShowingAgent.Get("/showings").Body, scenario.Emails.ListMessages(), scenario.SMS.ListMessages(), scenario.Pushes.ListMessages())

	assert.NotContains(t, output, showingAccessNotes)
}

func TestShowingIsNotListedForUnrelatedAgent(t *testing.T) {
	scenario := startAccessNotesScenario(t, store.ApprovalModeAuto)
	unrelatedAgent := scenario.CreateAgent("Tom Becker")

	assert.Empty(t, fetchShowingIDs(unrelatedAgent, "mlsNumber="+scenario.MLSNumber))
}

func TestShowingMovesToNewListingAgent(t *testing.T) {
	scenario := startAccessNotesScenario(t, store.ApprovalModeAgent)

	newAgent := scenario.replaceListingAgent()

	scenario.getAccessNotes(scenario.ListingAgent.Client).RequireError(http.StatusNotFound, "not_found")
	scenario.ListingAgent.DecideShowing(scenario.ShowingID, "yes").RequireError(http.StatusNotFound, "not_found")
	assert.Empty(t, fetchShowingIDs(scenario.ListingAgent, ""))
	newAgent.DecideShowing(scenario.ShowingID, "yes").RequireSuccess()
}

func TestShowingNamesContactsToListingAgentOnly(t *testing.T) {
	scenario := startShowingScenario(t, store.ApprovalModeAgentOccupant)

	scenario.answerAsOccupant("yes").RequireSuccess()

	assert.NotContains(t, scenario.ShowingAgent.Get("/showings").Body, "Olivia")
	listingAgentView := scenario.ListingAgent.GetShowing(scenario.ShowingID)
	assert.Equal(t, "Olivia Grant", listingAgentView.Confirmations[1].Name)
	assert.Equal(t, "Olivia Grant", listingAgentView.History[1].ActorName)
}

func TestShowingNamesUnreachableContactsToListingAgentOnly(t *testing.T) {
	scenario := startShowingScenario(t, store.ApprovalModeAuto)
	scenario.WaitForJobs()

	scenario.ExecuteSQL(`INSERT INTO unreachable_contacts (id, showing_id, contact_id, notice_body, failed_at) VALUES ($1, $1, $2, '', $3)`,
		scenario.ShowingID, scenario.Occupant.ID, scenario.Clock.Now())

	assert.Empty(t, scenario.getShowing().UnreachableContactNames)
	assert.Equal(t, []string{"Olivia Grant"}, scenario.ListingAgent.GetShowing(scenario.ShowingID).UnreachableContactNames)
}
