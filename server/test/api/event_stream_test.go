package api_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"github.com/keyhour/keyhour/server/internal/event"
	"github.com/keyhour/keyhour/server/test/testserver"
	"github.com/keyhour/keyhour/server/test/testsmtp"
)

func TestEventStreamDeliversApprovalFromAnotherInstance(t *testing.T) {
	scenario := startNoticeScenario(t, "agent")
	stream := scenario.StartInstance().OpenEventStream(scenario.ShowingAgent)

	scenario.postAction(scenario.ListingAgent, "decision", testserver.JSON{"decision": "yes"})

	assert.Equal(t, []event.Event{{Topic: "showing", ID: scenario.showing.ID.String()}, {Topic: "inbox"}}, stream.ReadEvents())
}

func TestEventStreamOmitsEventsOfOtherUsers(t *testing.T) {
	scenario := testserver.StartScenario(t, "auto")
	stream := scenario.OpenEventStream(scenario.CreateAgent("Tom Becker"))

	bookNoticeScenario(t, scenario)

	assert.Empty(t, stream.ReadEvents())
}

func TestEventStreamDeliversMessageToEveryDevice(t *testing.T) {
	scenario := startNoticeScenario(t, "auto")
	phone, tablet := scenario.OpenEventStream(scenario.ListingAgent), scenario.OpenEventStream(scenario.ListingAgent)

	scenario.postAction(scenario.ShowingAgent, "messages", testserver.JSON{"text": "Is there parking?"})

	expected := []event.Event{{Topic: "message", ID: scenario.showing.ID.String()}, {Topic: "inbox"}}
	assert.Equal(t, expected, phone.ReadEvents())
	assert.Equal(t, expected, tablet.ReadEvents())
}

func TestEventStreamCarriesPushOfTheLongestMessage(t *testing.T) {
	scenario := startNoticeScenario(t, "auto", withProductionGateways(t, testsmtp.StartServer(t)))
	stream := scenario.OpenEventStream(scenario.ListingAgent)

	scenario.postAction(scenario.ShowingAgent, "messages", testserver.JSON{"text": strings.Repeat("🏠", 2000)})
	scenario.WaitForJobs()

	assert.Contains(t, stream.ReadEvents(), event.Event{
		Topic: "push", ID: scenario.showing.ID.String(), Kind: "message",
		Title: "Message from Priya Nair · 42 Lakeview Ave", Body: strings.Repeat("🏠", 299) + "…",
	})
}

func TestEventStreamGivesOperatorTheAgentsDataButNoPush(t *testing.T) {
	unbooked := testserver.StartScenario(t, "auto", withProductionGateways(t, testsmtp.StartServer(t)))
	stream := unbooked.OpenOperatorEventStream(unbooked.CreateOperator("Sam Lee"), unbooked.ListingAgent)

	scenario := bookNoticeScenario(t, unbooked)

	assert.Equal(t, []event.Event{{Topic: "showing", ID: scenario.showing.ID.String()}, {Topic: "inbox"}}, stream.ReadEvents())
}

func TestEventStreamGivesInviteSessionOnlyPortalEvents(t *testing.T) {
	scenario := testserver.StartScenario(t, "auto")
	seller := scenario.ListingAgent
	scenario.ListingAgent.Post("/clients", testserver.JSON{
		"name": seller.Name, "email": "seller@example.com", "kind": "seller", "mlsNumber": scenario.MLSNumber,
	}).RequireSuccess()
	scenario.ExecuteSQL(`UPDATE clients SET user_id = $1`, seller.ID)
	scenario.ExecuteSQL(`UPDATE sessions SET method = 'invite' WHERE user_id = $1`, seller.ID)
	stream := scenario.OpenEventStream(seller)

	bookNoticeScenario(t, scenario)

	assert.Equal(t, []event.Event{{Topic: "portal"}}, stream.ReadEvents())
}

func TestEventStreamRefusesInvalidToken(t *testing.T) {
	stream := testserver.StartServer(t).DialEvents(testserver.JSON{"token": "invalid"})

	assert.Equal(t, 4401, stream.ReadCloseCode())
}

func TestEventStreamRefusesMalformedCredentials(t *testing.T) {
	stream := testserver.StartServer(t).DialEvents("hello")

	assert.Equal(t, websocket.ClosePolicyViolation, stream.ReadCloseCode())
}

func TestEventStreamRefusesPlainHTTP(t *testing.T) {
	testserver.StartServer(t).NewClient().Get("/events").RequireError(http.StatusBadRequest, "invalid_input")
}

func TestEventStreamClosesOnSignOutThroughAnotherInstance(t *testing.T) {
	server := testserver.StartServer(t)
	agent := server.CreateAgent("Priya Nair")
	stream := server.StartInstance().OpenEventStream(agent)

	agent.Post("/auth/logout", nil).RequireSuccess()

	assert.Equal(t, 4401, stream.ReadCloseCode())
}

func TestEventStreamSurvivesRevocationOfAnotherSession(t *testing.T) {
	server := testserver.StartServer(t)
	agent := server.CreateAgent("Priya Nair")
	stream := server.OpenEventStream(agent)

	require.NoError(t, event.PublishEvents(t.Context(), server.Database.Pool, event.NewEnvelope(event.TopicSessionRevoked, "", agent.ID)))

	assert.Empty(t, stream.ReadEvents())
}

func TestEventStreamRestartsAfterDatabaseDisconnect(t *testing.T) {
	server := testserver.StartServer(t)
	agent := server.CreateAgent("Priya Nair")
	stream := server.OpenEventStream(agent)

	server.ExecuteSQL(`SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = current_database() AND query = $1`,
		"LISTEN "+event.Channel)

	assert.Equal(t, websocket.CloseTryAgainLater, stream.ReadCloseCode())
	assert.Empty(t, server.OpenEventStream(agent).ReadEvents())
}
