package api_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"github.com/keyhour/keyhour/server/internal/app"
	"github.com/keyhour/keyhour/server/internal/config"
	"github.com/keyhour/keyhour/server/test/testserver"
	"github.com/keyhour/keyhour/server/test/testsmtp"
)

func withProductionGateways(t *testing.T, smtpServer *testsmtp.Server) testserver.Option {
	return func(settings *config.Config, dependencies *app.Dependencies) {
		settings.SMTPURL, settings.EmailFrom = smtpServer.URL, "Keyhour <showings@keyhour.example>"
		require.NoError(t, dependencies.ConnectGateways(*settings))
	}
}

func TestNoticeArrivesBySMTPWithItsLinkInBothParts(t *testing.T) {
	smtpServer := testsmtp.StartServer(t)
	scenario := startNoticeScenario(t, "agentOccupant", withProductionGateways(t, smtpServer))

	messages := smtpServer.ListMessagesTo(scenario.Occupant.Email)

	require.Len(t, messages, 1)
	assert.Equal(t, "Showing request · 42 Lakeview Ave", messages[0].Subject)
	linkPath := "/confirm/" + scenario.parseToken(messages[0].Text)
	assert.Contains(t, messages[0].HTML, `href="`+testserver.PublicURL+linkPath+`"`)
	scenario.NewClient().Get(linkPath).RequireSuccess()
}

func TestNoticeKeepsHTMLInNamesAndMessagesAsText(t *testing.T) {
	smtpServer := testsmtp.StartServer(t)
	scenario := startNoticeScenario(t, "auto", withProductionGateways(t, smtpServer))
	scenario.ExecuteSQL(`UPDATE users SET name = '<i>Zoë</i>' WHERE id = $1`, scenario.ListingAgent.ID)

	scenario.postAction(scenario.ListingAgent, "messages", testserver.JSON{"text": "<b>Gate</b>\n.\nsticks"})
	scenario.WaitForJobs()

	message := smtpServer.ListMessagesTo(scenario.ShowingAgent.Email)[0]
	assert.Contains(t, message.Text, "<b>Gate</b>\n.\nsticks")
	assert.Contains(t, message.HTML, "&lt;b&gt;Gate&lt;/b&gt;<br>.<br>sticks")
	assert.NotRegexp(t, "<[bi]>", message.HTML)
}

func TestNoticeKeepsLineBreaksInNamesOutOfHeaders(t *testing.T) {
	smtpServer := testsmtp.StartServer(t)
	scenario := startNoticeScenario(t, "auto", withProductionGateways(t, smtpServer))
	scenario.ExecuteSQL(`UPDATE users SET name = $2 WHERE id = $1`, scenario.ListingAgent.ID, "Zoë\r\nCc: tom@example.com")

	scenario.postAction(scenario.ListingAgent, "messages", testserver.JSON{"text": "Hello"})
	scenario.WaitForJobs()

	message := smtpServer.ListMessagesTo(scenario.ShowingAgent.Email)[0]
	assert.Equal(t, "Message from Zoë Cc: tom@example.com · 42 Lakeview Ave", message.Subject)
	assert.Empty(t, message.Header.Get("Cc"))
}
