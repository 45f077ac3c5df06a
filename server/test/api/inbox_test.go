package api_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"github.com/keyhour/keyhour/server/internal/httpapi/openapi"
	"github.com/keyhour/keyhour/server/test/testserver"
)

// startInboxScenario gives the listing agent one unread notice and, after it, one unread thread.
func startInboxScenario(t *testing.T) noticeScenario {
	scenario := startNoticeScenario(t, "agent")
	scenario.postAction(scenario.ShowingAgent, "messages", testserver.JSON{"text": "Is there parking?"})
	return scenario
}

func getUnreadCount(agent testserver.User) int {
	return testserver.DecodeBody[openapi.UnreadCount](agent.Get("/inbox/unread-count")).Count
}

func TestInboxEntryDescribesItsShowing(t *testing.T) {
	scenario := startNoticeScenario(t, "agent")

	actual := scenario.ListingAgent.ListInboxEntries()[0]

	assert.Equal(t, openapi.InboxEntry{
		ID: actual.ID, Kind: "requested", Title: "New showing request",
		Body:    "Priya Nair asks for Tue, Jun 15, 10:00 – 10:30 AM CDT. Please approve or decline.",
		Address: "42 Lakeview Ave", MLSNumber: scenario.MLSNumber, ShowingID: &scenario.showing.ID,
		IsUnread: true, At: scenario.Clock.Now(),
	}, actual)
}

func TestInboxPagesNewestFirstAtEqualTimes(t *testing.T) {
	agent := startInboxScenario(t).ListingAgent

	firstPage := testserver.DecodeBody[openapi.InboxPage](agent.Get("/inbox?limit=1"))
	secondPage := testserver.DecodeBody[openapi.InboxPage](agent.Get("/inbox?limit=1&cursor=" + *firstPage.NextCursor))

	assert.EqualValues(t, "message", firstPage.Items[0].Kind)
	assert.EqualValues(t, "requested", secondPage.Items[0].Kind)
	assert.Nil(t, secondPage.NextCursor)
}

func TestInboxFiltersByKind(t *testing.T) {
	agent := startInboxScenario(t).ListingAgent

	for filter, expectedKind := range map[string]string{"messages": "message", "notifications": "requested"} {
		entries := testserver.DecodeBody[openapi.InboxPage](agent.Get("/inbox?filter=" + filter)).Items
		require.Len(t, entries, 1, filter)
		assert.EqualValues(t, expectedKind, entries[0].Kind)
	}
}

func TestInboxMarksOneEntryRead(t *testing.T) {
	agent := startInboxScenario(t).ListingAgent

	response := agent.Post("/inbox/read", testserver.JSON{"entryId": agent.ListNotices("requested")[0].ID})

	assert.Equal(t, 1, testserver.DecodeBody[openapi.UnreadCount](response).Count)
	assert.False(t, agent.ListNotices("requested")[0].IsUnread)
}

func TestInboxMarksNoticesOfShowingReadWithoutItsThread(t *testing.T) {
	scenario := startInboxScenario(t)

	scenario.ListingAgent.Post("/inbox/read", testserver.JSON{"noticeShowingId": scenario.showing.ID}).RequireSuccess()

	assert.False(t, scenario.ListingAgent.ListNotices("requested")[0].IsUnread)
	assert.True(t, scenario.ListingAgent.ListNotices("message")[0].IsUnread)
}

func TestInboxMarksOneThreadRead(t *testing.T) {
	scenario := startInboxScenario(t)

	scenario.ListingAgent.Post("/inbox/read", testserver.JSON{"threadShowingId": scenario.showing.ID}).RequireSuccess()

	assert.False(t, scenario.ListingAgent.ListNotices("message")[0].IsUnread)
	assert.True(t, scenario.ListingAgent.ListNotices("requested")[0].IsUnread)
}

func TestInboxMarksEverythingRead(t *testing.T) {
	agent := startInboxScenario(t).ListingAgent

	agent.Post("/inbox/read", testserver.JSON{}).RequireSuccess()

	assert.Zero(t, getUnreadCount(agent))
}

func TestInboxOfAnotherAgentCannotBeMarked(t *testing.T) {
	scenario := startInboxScenario(t)

	scenario.ShowingAgent.Post("/inbox/read", testserver.JSON{"entryId": scenario.ListingAgent.ListInboxEntries()[0].ID}).RequireSuccess()

	assert.Equal(t, 2, getUnreadCount(scenario.ListingAgent))
}

func TestInboxIsReadOnlyForOperator(t *testing.T) {
	scenario := startInboxScenario(t)
	operator := scenario.CreateOperator("Sam Lee").OnBehalfOf(scenario.ListingAgent)

	assert.Len(t, operator.ListInboxEntries(), 2)
	operator.Post("/inbox/read", testserver.JSON{}).RequireError(http.StatusForbidden, "forbidden")
}

func TestInboxRegistersPushTokenWithGateway(t *testing.T) {
	server := testserver.StartServer(t)

	server.CreateAgent("Priya Nair").Put("/me/push-token", testserver.JSON{"token": "installation"}).RequireSuccess()

	assert.Equal(t, []string{"installation"}, server.Pushes.RegisteredTokens.ListMessages())
	assert.Equal(t, 1, server.CountRows(`users WHERE push_token = 'installation'`))
}
