package api_test

import (
	"fmt"
	"testing"

	"github.com/stretchr/testify/assert"

	"github.com/keyhour/keyhour/server/internal/httpapi/openapi"
	"github.com/keyhour/keyhour/server/test/testserver"
)

func (s noticeScenario) sendListingUpdate(sender testserver.Client) int {
	response := sender.Post(s.ListingPath+"/updates", testserver.JSON{"text": "Offers are due Friday."})
	return testserver.DecodeBody[openapi.ListingUpdateResult](response).RecipientCount
}

func TestInboxUpdateReachesPastAndUpcomingAgentsOnce(t *testing.T) {
	scenario := startNoticeScenario(t, "auto")
	upcomingAgent := scenario.CreateAgent("Tom Becker")
	upcomingAgent.BookShowing(scenario.MLSNumber, testserver.Tomorrow(15, 0))
	upcomingAgent.BookShowing(scenario.MLSNumber, testserver.Tomorrow(16, 0))
	scenario.RunJobsAt(testserver.Tomorrow(12, 0))

	assert.Equal(t, 2, scenario.sendListingUpdate(scenario.ListingAgent.Client))

	assert.Equal(t, "Offers are due Friday.", scenario.ShowingAgent.ListNotices("listingUpdate")[0].Body)
	assert.Len(t, upcomingAgent.ListNotices("listingUpdate"), 1)
}

func TestInboxUpdateNamesNoOtherRecipient(t *testing.T) {
	scenario := startNoticeScenario(t, "auto")
	otherAgent := scenario.CreateAgent("Tom Becker")
	otherAgent.BookShowing(scenario.MLSNumber, testserver.Tomorrow(15, 0))

	scenario.sendListingUpdate(scenario.ListingAgent.Client)

	emails := scenario.ListEmailsTo(otherAgent.Email)
	assert.Len(t, emails, 1)
	assert.NotRegexp(t, "(?i)priya", fmt.Sprint(emails))
}

func TestInboxUpdateSkipsAgentOfCancelledShowing(t *testing.T) {
	scenario := startNoticeScenario(t, "auto")
	scenario.postAction(scenario.ShowingAgent, "cancel", testserver.JSON{})

	assert.Zero(t, scenario.sendListingUpdate(scenario.ListingAgent.Client))
}

func TestInboxUpdateRetriedWithOneKeyIsSentOnce(t *testing.T) {
	scenario := startNoticeScenario(t, "auto")
	sender := scenario.ListingAgent.WithHeader("Idempotency-Key", "update-1")

	scenario.sendListingUpdate(sender)

	assert.Equal(t, 1, scenario.sendListingUpdate(sender))
	assert.Len(t, scenario.ShowingAgent.ListNotices("listingUpdate"), 1)
}
