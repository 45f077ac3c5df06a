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
	s := testserver.StartScenario(t, approvalMode)
	s.ExecuteSQL(`INSERT INTO access_notes (mls_number, text) VALUES ($1, $2)`, s.MLSNumber, showingAccessNotes)
	return showingScenario{Scenario: s, ShowingID: s.ShowingAgent.BookShowing(s.MLSNumber, testserver.Tomorrow(10, 0)).ID}
}

func (s showingScenario) getAccessNotes(client testserver.Client) testserver.Response {
	return client.Get("/showings/" + s.ShowingID.String() + "/access-notes")
}

func TestAccessNotesAreVisibleOnceConfirmed(t *testing.T) {
	s := startAccessNotesScenario(t, store.ApprovalModeAgent)
	s.getAccessNotes(s.ShowingAgent.Client).RequireError(http.StatusForbidden, "forbidden")

	s.ListingAgent.DecideShowing(s.ShowingID, "yes").RequireSuccess()

	actual := testserver.DecodeBody[openapi.AccessNotes](s.getAccessNotes(s.ShowingAgent.Client))
	assert.Equal(t, openapi.AccessNotes{Text: showingAccessNotes, ExpiresAt: testserver.Tomorrow(11, 30)}, actual)
}

func TestAccessNotesAreHiddenFromSixtyMinutesAfterTheEnd(t *testing.T) {
	s := startAccessNotesScenario(t, store.ApprovalModeAuto)
	s.Clock.SetTime(testserver.Tomorrow(11, 29))
	s.getAccessNotes(s.ShowingAgent.Client).RequireSuccess()

	s.Clock.SetTime(testserver.Tomorrow(11, 30))

	s.getAccessNotes(s.ShowingAgent.Client).RequireError(http.StatusForbidden, "forbidden")
}

func TestAccessNotesAreHiddenAfterCancellation(t *testing.T) {
	s := startAccessNotesScenario(t, store.ApprovalModeAuto)

	s.ShowingAgent.PostShowingAction(s.ShowingID, "cancel", nil).RequireSuccess()

	s.getAccessNotes(s.ShowingAgent.Client).RequireError(http.StatusForbidden, "forbidden")
}

func TestAccessNotesAreAlwaysVisibleToListingAgent(t *testing.T) {
	s := startAccessNotesScenario(t, store.ApprovalModeAgent)
	s.Clock.SetTime(testserver.Tomorrow(17, 0))

	actual := testserver.DecodeBody[openapi.AccessNotes](s.getAccessNotes(s.ListingAgent.Client))

	assert.Equal(t, openapi.AccessNotes{Text: showingAccessNotes, ExpiresAt: testserver.Tomorrow(18, 0)}, actual)
}

func TestAccessNotesAuditEachAgentsFirstView(t *testing.T) {
	s := startAccessNotesScenario(t, store.ApprovalModeAuto)

	for _, agent := range []testserver.User{s.ListingAgent, s.ShowingAgent} {
		s.getAccessNotes(agent.Client).RequireSuccess()
		s.getAccessNotes(agent.Client).RequireSuccess()

		assert.Equal(t, 1, s.CountRows(`audit_log WHERE action = 'accessNotes.view' AND actor_id = $1`, agent.ID))
	}
}

func TestAccessNotesAreInNoShowingOrNotice(t *testing.T) {
	s := startAccessNotesScenario(t, store.ApprovalModeAgent)
	s.ListingAgent.DecideShowing(s.ShowingID, "yes").RequireSuccess()
	s.WaitForJobs()

	output := fmt.Sprint(s.ShowingAgent.Get("/showings").Body, s.Emails.ListMessages(), s.SMS.ListMessages(), s.Pushes.ListMessages())

	assert.NotContains(t, output, showingAccessNotes)
}

func TestShowingIsNotListedForUnrelatedAgent(t *testing.T) {
	s := startAccessNotesScenario(t, store.ApprovalModeAuto)
	unrelatedAgent := s.CreateAgent("Tom Becker")

	assert.Empty(t, fetchShowingIDs(unrelatedAgent, "mlsNumber="+s.MLSNumber))
}

func TestShowingMovesToNewListingAgent(t *testing.T) {
	s := startAccessNotesScenario(t, store.ApprovalModeAgent)

	newAgent := s.replaceListingAgent()

	s.getAccessNotes(s.ListingAgent.Client).RequireError(http.StatusNotFound, "not_found")
	s.ListingAgent.DecideShowing(s.ShowingID, "yes").RequireError(http.StatusNotFound, "not_found")
	assert.Empty(t, fetchShowingIDs(s.ListingAgent, ""))
	newAgent.DecideShowing(s.ShowingID, "yes").RequireSuccess()
}

func TestShowingNamesContactsToListingAgentOnly(t *testing.T) {
	s := startShowingScenario(t, store.ApprovalModeAgentOccupant)

	s.answerAsOccupant("yes").RequireSuccess()

	assert.NotContains(t, s.ShowingAgent.Get("/showings").Body, "Olivia")
	listingAgentView := s.ListingAgent.GetShowing(s.ShowingID)
	assert.Equal(t, "Olivia Grant", listingAgentView.Confirmations[1].Name)
	assert.Equal(t, "Olivia Grant", listingAgentView.History[1].ActorName)
}

func TestShowingNamesUnreachableContactsToListingAgentOnly(t *testing.T) {
	s := startShowingScenario(t, store.ApprovalModeAuto)
	s.WaitForJobs()

	s.ExecuteSQL(`INSERT INTO unreachable_contacts (id, showing_id, contact_id, notice_body, failed_at) VALUES ($1, $1, $2, '', $3)`,
		s.ShowingID, s.Occupant.ID, s.Clock.Now())

	assert.Empty(t, s.getShowing().UnreachableContactNames)
	assert.Equal(t, []string{"Olivia Grant"}, s.ListingAgent.GetShowing(s.ShowingID).UnreachableContactNames)
}
