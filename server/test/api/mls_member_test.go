package api_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"github.com/keyhour/keyhour/server/test/fakemls"
)

func TestMLSInactiveMemberLosesTheirShowings(t *testing.T) {
	s := startMLSScenario(t, "standard")
	showing := s.bookShowing()

	s.syncMember(1, fakemls.Record{"MemberStatus": "Inactive"})

	assert.EqualValues(t, "cancelled", s.listingAgent.GetShowing(showing.ID).Status)
}

func TestMLSSharedEmailIsReportedOnce(t *testing.T) {
	s := startMLSScenario(t, "standard")
	s.feed.LimitPageSize(1)
	s.syncMember(2, fakemls.Record{"MemberEmail": " Agent1@Example.com"})

	report := s.syncMember(3, fakemls.Record{"MemberEmail": "agent1@example.com"})

	assert.Equal(t, []string{"agent1@example.com"}, report.SharedEmails)
}

func TestMLSNewListingAgentTakesControl(t *testing.T) {
	s := startMLSScenario(t, "standard")
	s.feed.PutProperties(fakemls.BuildProperty(0, 1, s.Clock.Now()))

	s.SyncFeed()

	assert.Equal(t, http.StatusOK, s.getSettings(s.showingAgent).Status)
	assert.Equal(t, http.StatusForbidden, s.getSettings(s.listingAgent).Status)
}

func TestMLSCoListingAgentSharesControl(t *testing.T) {
	s := startMLSScenario(t, "standard")

	s.syncProperty(0, fakemls.Record{"CoListAgentKey": s.showingMember["MemberKey"]})

	assert.Equal(t, http.StatusOK, s.getSettings(s.showingAgent).Status)
	assert.Equal(t, http.StatusOK, s.getSettings(s.listingAgent).Status)
}

func TestMLSMemberWhoArrivesAfterTheirListingsGetsThem(t *testing.T) {
	s := startMLSScenario(t, "standard")
	s.feed.PutProperties(
		fakemls.BuildProperty(1, 2, s.Clock.Now()).Without("ListAgentMlsId"),
		fakemls.BuildProperty(2, 2, s.Clock.Now()).Without("ListAgentKey"),
	)
	s.SyncFeed()
	require.Nil(t, s.getListing(1).ListingAgent)

	s.syncMember(2, nil)

	assert.Equal(t, "Agent 2", s.getListing(1).ListingAgent.Name)
	assert.Equal(t, "Agent 2", s.getListing(2).ListingAgent.Name)
}
