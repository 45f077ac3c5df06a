package api_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"github.com/keyhour/keyhour/server/test/fakemls"
)

func TestMLSInactiveMemberLosesTheirShowings(t *testing.T) {
	scenario := startMLSScenario(t, "standard")
	showing := scenario.bookShowing()

	scenario.syncMember(1, fakemls.Record{"MemberStatus": "Inactive"})

	assert.EqualValues(t, "cancelled", scenario.listingAgent.GetShowing(showing.ID).Status)
}

func TestMLSSharedEmailIsReportedOnce(t *testing.T) {
	scenario := startMLSScenario(t, "standard")
	scenario.feed.LimitPageSize(1)
	scenario.syncMember(2, fakemls.Record{"MemberEmail": " Agent1@Example.com"})

	report := scenario.syncMember(3, fakemls.Record{"MemberEmail": "agent1@example.com"})

	assert.Equal(t, []string{"agent1@example.com"}, report.SharedEmails)
}

func TestMLSNewListingAgentTakesControl(t *testing.T) {
	scenario := startMLSScenario(t, "standard")
	scenario.feed.PutProperties(fakemls.BuildProperty(0, 1, scenario.Clock.Now()))

	scenario.SyncFeed()

	assert.Equal(t, http.StatusOK, scenario.getSettings(scenario.showingAgent).Status)
	assert.Equal(t, http.StatusForbidden, scenario.getSettings(scenario.listingAgent).Status)
}

func TestMLSCoListingAgentSharesControl(t *testing.T) {
	scenario := startMLSScenario(t, "standard")

	scenario.syncProperty(0, fakemls.Record{"CoListAgentKey": scenario.showingMember["MemberKey"]})

	assert.Equal(t, http.StatusOK, scenario.getSettings(scenario.showingAgent).Status)
	assert.Equal(t, http.StatusOK, scenario.getSettings(scenario.listingAgent).Status)
}

func TestMLSMemberWhoArrivesAfterTheirListingsGetsThem(t *testing.T) {
	scenario := startMLSScenario(t, "standard")
	scenario.feed.PutProperties(
		fakemls.BuildProperty(1, 2, scenario.Clock.Now()).Without("ListAgentMlsId"),
		fakemls.BuildProperty(2, 2, scenario.Clock.Now()).Without("ListAgentKey"),
	)
	scenario.SyncFeed()
	require.Nil(t, scenario.getListing(1).ListingAgent)

	scenario.syncMember(2, nil)

	assert.Equal(t, "Agent 2", scenario.getListing(1).ListingAgent.Name)
	assert.Equal(t, "Agent 2", scenario.getListing(2).ListingAgent.Name)
}

func TestMLSCoListingAgentWhoArrivesAfterTheListingSharesControl(t *testing.T) {
	scenario := startMLSScenario(t, "standard")
	lateMember := fakemls.BuildMember(2, scenario.Clock.Now())
	scenario.syncProperty(0, fakemls.Record{"CoListAgentKey": lateMember["MemberKey"]})

	scenario.syncMember(2, nil)

	assert.Equal(t, http.StatusOK, scenario.getSettings(scenario.SignInMember(lateMember)).Status)
}
