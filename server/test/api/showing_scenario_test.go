package api_test

import (
	"sync"
	"testing"

	"github.com/google/uuid"

	"github.com/keyhour/keyhour/server/internal/httpapi/openapi"
	"github.com/keyhour/keyhour/server/internal/store"
	"github.com/keyhour/keyhour/server/test/testserver"
)

// showingScenario is a scenario with one showing, tomorrow from 10:00 to 10:30.
type showingScenario struct {
	testserver.Scenario
	ShowingID uuid.UUID
}

func startShowingScenario(t *testing.T, approvalMode store.ApprovalMode) showingScenario {
	t.Helper()
	scenario := testserver.StartScenario(t, approvalMode)
	return showingScenario{Scenario: scenario, ShowingID: scenario.ShowingAgent.BookShowing(scenario.MLSNumber, testserver.Tomorrow(10, 0)).ID}
}

func (s showingScenario) getShowing() openapi.Showing {
	return s.ShowingAgent.GetShowing(s.ShowingID)
}

func (s showingScenario) replaceListingAgent() testserver.User {
	newAgent := s.CreateAgent("Nora Walsh")
	s.ExecuteSQL(`UPDATE listing_managers SET user_id = $1`, newAgent.ID)
	return newAgent
}

func (s showingScenario) answerLink(path, decision string) testserver.Response {
	return s.NewClient().Post(path, testserver.JSON{"decision": decision})
}

func (s showingScenario) answerAsOccupant(decision string) testserver.Response {
	return s.answerLink(s.GetConfirmationPath(s.Occupant), decision)
}

// getLatestEmailSubject returns "" if address has no email.
func (s showingScenario) getLatestEmailSubject(address string) string {
	emails := s.ListEmailsTo(address)
	if len(emails) == 0 {
		return ""
	}
	return emails[len(emails)-1].Subject
}

func decodeShowing(response testserver.Response) openapi.Showing {
	return testserver.DecodeBody[openapi.Showing](response)
}

func listShowingHistoryKinds(showing openapi.Showing) []string {
	var kinds []string
	for _, entry := range showing.History {
		kinds = append(kinds, string(entry.Kind))
	}
	return kinds
}

func collectShowingIDs(showings []openapi.Showing) []uuid.UUID {
	var showingIDs []uuid.UUID
	for _, showing := range showings {
		showingIDs = append(showingIDs, showing.ID)
	}
	return showingIDs
}

// raceShowingRequests sends the requests at once and returns the number of responses per status.
func raceShowingRequests(requests ...func() testserver.Response) map[int]int {
	statuses := make([]int, len(requests))
	var group sync.WaitGroup
	for index, sendRequest := range requests {
		group.Go(func() { statuses[index] = sendRequest().Status })
	}
	group.Wait()
	countsByStatus := map[int]int{}
	for _, status := range statuses {
		countsByStatus[status]++
	}
	return countsByStatus
}
