package api_test

import (
	"fmt"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"github.com/keyhour/keyhour/server/test/testserver"
)

func TestNoticeOfRequestGoesToListingAgentAndContacts(t *testing.T) {
	startNoticeScenario(t, "agent").assertNotified("Showing request", "listingAgent", "occupant")
}

func TestNoticeGivesAddressLocalTimeAndNextStep(t *testing.T) {
	scenario := startNoticeScenario(t, "agentOccupant")

	actual := scenario.ListSMSTo(scenario.Occupant.Phone)[0].Text

	assert.Equal(t, "Keyhour: Showing request, 42 Lakeview Ave\n"+
		"An agent would like to show your home on Tue, Jun 15, 10:00 - 10:30 AM CDT. Does that work for you?\n"+
		"Confirm or decline: https://keyhour.example/confirm/"+scenario.parseToken(actual), actual)
}

func TestNoticeHasNoLinkForContactWhoNeedNotConfirm(t *testing.T) {
	scenario := startNoticeScenario(t, "agent")

	assert.NotContains(t, scenario.ListSMSTo(scenario.Occupant.Phone)[0].Text, testserver.PublicURL)
}

func TestNoticeOfAutoConfirmedRequestIsOnePerRecipientAndChannel(t *testing.T) {
	scenario := startNoticeScenario(t, "auto")

	scenario.assertNotified("Showing confirmed", "listingAgent", "occupant")
	assert.Len(t, scenario.Emails.ListMessages(), 2)
	assert.Len(t, scenario.SMS.ListMessages(), 1)
	assert.Len(t, scenario.Pushes.ListMessages(), 1)
}

func TestNoticeOfApprovalSkipsTheApprover(t *testing.T) {
	scenario := startNoticeScenario(t, "agent")

	scenario.postAction(scenario.ListingAgent, "decision", testserver.JSON{"decision": "yes"})

	scenario.assertNotified("Showing confirmed", "showingAgent", "occupant")
}

func TestNoticeOfConfirmationWaitsForEveryAnswer(t *testing.T) {
	scenario := startNoticeScenario(t, "agentOccupant")

	scenario.postAction(scenario.ListingAgent, "decision", testserver.JSON{"decision": "yes"})

	assert.Empty(t, scenario.ShowingAgent.ListInboxEntries())
}

func TestNoticeOfOccupantDeclineGoesToBothAgents(t *testing.T) {
	scenario := startNoticeScenario(t, "agentOccupant")
	token := scenario.parseToken(scenario.ListSMSTo(scenario.Occupant.Phone)[0].Text)

	scenario.NewClient().Post("/confirm/"+token, testserver.JSON{"decision": "no"}).RequireSuccess()

	scenario.assertNotified("Showing declined", "listingAgent", "showingAgent")
}

func TestNoticeQuotesDeclineReasonOnlyToAgents(t *testing.T) {
	scenario := startNoticeScenario(t, "agent")

	scenario.postAction(scenario.ListingAgent, "decision", testserver.JSON{"decision": "no", "reason": "The tenant is difficult"})

	assert.Contains(t, scenario.ShowingAgent.ListNotices("declined")[0].Body, "The tenant is difficult")
	assert.NotContains(t, fmt.Sprint(scenario.ListEmailsTo(scenario.Occupant.Email)), "The tenant is difficult")
}

func TestNoticeOfRescheduleGivesBothTimes(t *testing.T) {
	scenario := startNoticeScenario(t, "auto")

	scenario.postAction(scenario.ShowingAgent, "reschedule", testserver.JSON{"start": testserver.Tomorrow(11, 45), "durationMin": 30})

	scenario.assertNotified("Showing rescheduled", "listingAgent", "occupant")
	assert.Contains(t, scenario.ListingAgent.ListNotices("rescheduled")[0].Body,
		"moved to Tue, Jun 15, 11:45 AM – 12:15 PM CDT (it was Tue, Jun 15, 10:00 AM CDT)")
}

func TestNoticeOfCancellationGoesToEveryoneElse(t *testing.T) {
	scenario := startNoticeScenario(t, "auto")
	coManager := scenario.AddCoManager()

	scenario.postAction(scenario.ListingAgent, "cancel", testserver.JSON{})

	scenario.assertNotified("Showing cancelled", "showingAgent", "occupant")
	assert.Len(t, coManager.ListNotices("cancelled"), 1)
}

func TestNoticeOfExpiryGoesToEveryone(t *testing.T) {
	scenario := startNoticeScenario(t, "agent")

	scenario.RunJobsAt(testserver.Tomorrow(10, 0))

	scenario.assertNotified("Request expired", "listingAgent", "showingAgent", "occupant")
}

func TestNoticeOfDelayGoesToListingAgentAndContacts(t *testing.T) {
	scenario := startNoticeScenario(t, "auto")
	scenario.RunJobsAt(testserver.Tomorrow(9, 50))

	scenario.postAction(scenario.ShowingAgent, "late", testserver.JSON{"delayMin": 15})

	scenario.assertNotified("Running late", "listingAgent", "occupant")
	assert.Contains(t, scenario.ListingAgent.ListNotices("late")[0].Body, "10:15 AM")
}

func TestNoticeOfFinishGoesToListingAgentAndContacts(t *testing.T) {
	scenario := startNoticeScenario(t, "auto")
	scenario.RunJobsAt(testserver.Tomorrow(10, 20))

	scenario.postAction(scenario.ShowingAgent, "finish", nil)

	scenario.assertNotified("Showing finished", "listingAgent", "occupant")
}

func TestNoticeOfNoShowGoesToTheOtherAgent(t *testing.T) {
	scenario := startNoticeScenario(t, "auto")
	scenario.RunJobsAt(testserver.Tomorrow(11, 0))

	scenario.postAction(scenario.ListingAgent, "no-show", nil)

	scenario.assertNotified("Showing didn't happen", "showingAgent")
}

func TestNoticeOfMessageGoesToTheOtherAgent(t *testing.T) {
	scenario := startNoticeScenario(t, "auto")

	scenario.postAction(scenario.ShowingAgent, "messages", testserver.JSON{"text": "Is there parking?"})

	scenario.assertNotified("Message from Priya Nair", "listingAgent")
}

func TestNoticeOfProposalGoesToTheOtherAgent(t *testing.T) {
	scenario := startNoticeScenario(t, "agent")

	scenario.postAction(scenario.ListingAgent, "proposal", testserver.JSON{"start": testserver.Tomorrow(14, 0), "durationMin": 30})

	scenario.assertNotified("New time proposed", "showingAgent")
	assert.Contains(t, scenario.ShowingAgent.ListNotices("proposed")[0].Body, "2:00 – 2:30 PM CDT instead of")
}

func TestNoticeOfDeclinedProposalGoesToTheProposer(t *testing.T) {
	scenario := startNoticeScenario(t, "agent")
	scenario.postAction(scenario.ListingAgent, "proposal", testserver.JSON{"start": testserver.Tomorrow(14, 0), "durationMin": 30})

	scenario.postAction(scenario.ShowingAgent, "proposal/decision", testserver.JSON{"decision": "no"})

	scenario.assertNotified("Proposed time declined", "listingAgent")
	assert.Contains(t, scenario.ListingAgent.ListNotices("proposalDeclined")[0].Body, "can't do Tue, Jun 15, 2:00")
}

func TestNoticeOfWithdrawnProposalGoesToTheOtherAgent(t *testing.T) {
	scenario := startNoticeScenario(t, "agent")
	scenario.postAction(scenario.ListingAgent, "proposal", testserver.JSON{"start": testserver.Tomorrow(14, 0), "durationMin": 30})

	scenario.postAction(scenario.ListingAgent, "proposal/decision", testserver.JSON{"decision": "no"})

	assert.Equal(t, "Proposed time withdrawn", scenario.ShowingAgent.ListNotices("proposalDeclined")[0].Title)
}

func TestNoticeOfPendingListingGoesToBothAgents(t *testing.T) {
	scenario := startNoticeScenario(t, "auto")
	scenario.ExecuteSQL(`UPDATE listings SET status = 'pending'`)

	require.NoError(t, scenario.Database.RunTransaction(t.Context(), func(tx pgx.Tx) error {
		return scenario.App.Showings.ApplyListingStatus(t.Context(), tx, scenario.MLSNumber)
	}))

	scenario.assertNotified("Listing went pending", "listingAgent", "showingAgent")
}

func TestNoticeOfFeedbackGoesToListingAgent(t *testing.T) {
	scenario := startNoticeScenario(t, "auto")
	scenario.RunJobsAt(testserver.Tomorrow(11, 0))

	scenario.submitFeedback()

	scenario.assertNotified("New feedback", "listingAgent")
	assert.Contains(t, scenario.ListingAgent.ListNotices("feedbackReceived")[0].Body, "Interest 4 · Price 3 · Condition 5")
}

func TestNoticeTellsAgentWhatAnOperatorDid(t *testing.T) {
	scenario := testserver.StartScenario(t, "auto")

	scenario.CreateOperator("Sam Lee").OnBehalfOf(scenario.ShowingAgent).BookShowing(scenario.MLSNumber, testserver.Tomorrow(10, 0))

	entries := scenario.ShowingAgent.ListInboxEntries()
	require.Len(t, entries, 1)
	assert.Equal(t, "Sam Lee at the call center requested a showing for you (Tue, Jun 15, 10:00 – 10:30 AM CDT). It's confirmed. "+
		"If you didn't ask for this, call us at (800) 555-0100.", entries[0].Body)
}

func TestNoticeIsInInboxWithEveryChannelOff(t *testing.T) {
	scenario := testserver.StartScenario(t, "agent")
	scenario.ExecuteSQL(`UPDATE users SET notify_push = false, notify_email = false, notify_sms = false`)

	bookNoticeScenario(t, scenario)

	assert.Len(t, scenario.ListingAgent.ListNotices("requested"), 1)
	assert.Zero(t, scenario.CountRows(`notifications WHERE user_id IS NOT NULL`))
}

func TestNoticeReachesAgentBySMSWhenEnabled(t *testing.T) {
	scenario := testserver.StartScenario(t, "agent")
	scenario.ExecuteSQL(`UPDATE users SET notify_sms = true`)

	bookNoticeScenario(t, scenario)

	assert.Len(t, scenario.ListSMSTo(scenario.ListingAgent.Phone), 1)
}

func TestNoticeOmitsAccessNotesAndBuyer(t *testing.T) {
	scenario := startNoticeScenario(t, "agent")
	buyer := scenario.CreateUser("client", "Dana Ortiz")
	scenario.ExecuteSQL(`INSERT INTO access_notes (mls_number, text) VALUES ($1, 'Lockbox on the gate')`, scenario.MLSNumber)
	scenario.ExecuteSQL(`INSERT INTO clients (id, agent_id, user_id, name, email) VALUES ($1, $2, $1, $3, $4)`,
		buyer.ID, scenario.ShowingAgent.ID, buyer.Name, buyer.Email)
	scenario.ExecuteSQL(`UPDATE showings SET buyer_client_id = $1`, buyer.ID)

	scenario.postAction(scenario.ListingAgent, "decision", testserver.JSON{"decision": "yes"})
	scenario.RunJobsAt(testserver.Tomorrow(9, 0))

	output := fmt.Sprint(scenario.Emails.ListMessages(), scenario.SMS.ListMessages(), scenario.Pushes.ListMessages(), scenario.ShowingAgent.ListInboxEntries())
	assert.NotRegexp(t, "Lockbox|Ortiz", output)
}

func TestNoticeLinkLeadsAgentIntoTheApp(t *testing.T) {
	scenario := startNoticeScenario(t, "agent")
	pagePath := "/open/showing/" + scenario.showing.ID.String()

	assert.Contains(t, scenario.ListEmailsTo(scenario.ListingAgent.Email)[0].HTML, `href="`+testserver.PublicURL+pagePath+`"`)
	assert.Contains(t, scenario.NewClient().Get(pagePath).Body, `href="keyhour://showing/`+scenario.showing.ID.String()+`"`)
}
