package api_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"github.com/keyhour/keyhour/server/internal/httpapi/openapi"
	"github.com/keyhour/keyhour/server/internal/store"
	"github.com/keyhour/keyhour/server/test/fakemls"
	"github.com/keyhour/keyhour/server/test/testserver"
)

func createCalendarPath(agent testserver.User) string {
	link := testserver.DecodeBody[openapi.CalendarLink](agent.Post("/me/calendar-link", nil))
	return strings.TrimPrefix(link.URL, testserver.PublicURL)
}

// listCalendarLines returns the unfolded lines of agent's feed.
func listCalendarLines(scenario testserver.Scenario, agent testserver.User) []string {
	response := scenario.NewClient().Get(createCalendarPath(agent))
	response.RequireSuccess()
	return strings.Split(strings.ReplaceAll(response.Body, "\r\n ", ""), "\r\n")
}

func TestCalendarLinkIsAbsentUntilCreated(t *testing.T) {
	agent := testserver.StartServer(t).CreateAgent("Priya Nair")

	assert.JSONEq(t, `{}`, agent.Get("/me/calendar-link").Body)
}

func TestCalendarLinkCanBeReadAgain(t *testing.T) {
	agent := testserver.StartServer(t).CreateAgent("Priya Nair")

	path := createCalendarPath(agent)

	assert.Equal(t, testserver.PublicURL+path, testserver.DecodeBody[openapi.CalendarLink](agent.Get("/me/calendar-link")).URL)
}

func TestCalendarLinkStopsWorking(t *testing.T) {
	for name, endLink := range map[string]func(*testserver.Server, testserver.User){
		"when revoked":  func(_ *testserver.Server, agent testserver.User) { agent.Delete("/me/calendar-link") },
		"when replaced": func(_ *testserver.Server, agent testserver.User) { createCalendarPath(agent) },
		"when the agent is deactivated": func(server *testserver.Server, _ testserver.User) {
			server.ExecuteSQL(`UPDATE users SET is_roster_active = false`)
		},
	} {
		t.Run(name, func(t *testing.T) {
			server := testserver.StartServer(t)
			agent := server.CreateAgent("Priya Nair")
			path := createCalendarPath(agent)
			server.NewClient().Get(path).RequireSuccess()

			endLink(server, agent)

			server.NewClient().Get(path).RequireError(http.StatusNotFound, "not_found")
		})
	}
}

func TestCalendarLinkEndsWithAChangeOfTheRosterEmail(t *testing.T) {
	scenario := startMLSScenario(t, "standard")
	path := createCalendarPath(scenario.showingAgent)

	scenario.syncMember(1, fakemls.Record{"MemberEmail": "new.owner@example.com"})

	scenario.NewClient().Get(path).RequireError(http.StatusNotFound, "not_found")
}

func TestCalendarLinkNeedsItsSignature(t *testing.T) {
	server := testserver.StartServer(t)
	path := createCalendarPath(server.CreateAgent("Priya Nair"))
	truncatedPath := path[:len(path)-8]

	for _, invalidPath := range []string{truncatedPath, truncatedPath + "AAAAAAAA", "/calendar/x"} {
		server.NewClient().Get(invalidPath).RequireError(http.StatusNotFound, "not_found")
	}
}

func TestCalendarHasTheShowingInUTCForBothAgents(t *testing.T) {
	scenario := testserver.StartScenario(t, store.ApprovalModeAuto)
	scenario.ShowingAgent.BookShowing(scenario.MLSNumber, testserver.Tomorrow(10, 0))
	expected := []string{"DTSTART:20270615T150000Z", "DTEND:20270615T153000Z", "STATUS:CONFIRMED", `LOCATION:42 Lakeview Ave\, Chicago\, IL 60614`}

	assert.Subset(t, listCalendarLines(scenario, scenario.ShowingAgent), expected)
	assert.Subset(t, listCalendarLines(scenario, scenario.ListingAgent), expected)
}

func TestCalendarOmitsTheShowingsOfOtherAgents(t *testing.T) {
	scenario := testserver.StartScenario(t, store.ApprovalModeAuto)
	scenario.ShowingAgent.BookShowing(scenario.MLSNumber, testserver.Tomorrow(10, 0))

	assert.NotContains(t, listCalendarLines(scenario, scenario.CreateAgent("Tom Becker")), "BEGIN:VEVENT")
}

func TestCalendarKeepsTheUIDAndRaisesTheSequenceOnReschedule(t *testing.T) {
	scenario := testserver.StartScenario(t, store.ApprovalModeAgent)
	showingID := scenario.ShowingAgent.BookShowing(scenario.MLSNumber, testserver.Tomorrow(10, 0)).ID.String()
	require.Subset(t, listCalendarLines(scenario, scenario.ShowingAgent), []string{"UID:" + showingID, "SEQUENCE:0"})

	scenario.ShowingAgent.Post("/showings/"+showingID+"/reschedule", testserver.JSON{"start": testserver.Tomorrow(11, 0), "durationMin": 30}).RequireSuccess()

	assert.Subset(t, listCalendarLines(scenario, scenario.ShowingAgent), []string{"UID:" + showingID, "SEQUENCE:1", "DTSTART:20270615T160000Z"})
}

func TestCalendarStatusFollowsTheShowing(t *testing.T) {
	scenario := testserver.StartScenario(t, store.ApprovalModeAgent)
	showing := scenario.ShowingAgent.BookShowing(scenario.MLSNumber, testserver.Tomorrow(10, 0))
	require.Contains(t, listCalendarLines(scenario, scenario.ShowingAgent), "STATUS:TENTATIVE")

	scenario.ShowingAgent.PostShowingAction(showing.ID, "cancel", testserver.JSON{}).RequireSuccess()

	assert.Contains(t, listCalendarLines(scenario, scenario.ShowingAgent), "STATUS:CANCELLED")
}

func TestCalendarContainsNoAccessNotesOrBuyerNames(t *testing.T) {
	scenario, buyer := startBuyerScenario(t)
	scenario.ListingAgent.Patch(scenario.ListingPath+"/settings", testserver.JSON{"accessNotes": "Lockbox 4821"}).RequireSuccess()
	bookBuyerShowing(scenario, buyer.Link, testserver.Tomorrow(10, 0))

	feed := strings.Join(listCalendarLines(scenario, scenario.ShowingAgent), "\n")

	require.Contains(t, feed, "BEGIN:VEVENT")
	assert.NotRegexp(t, "Lockbox|"+buyer.Name, feed)
}
