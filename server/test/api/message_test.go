package api_test

import (
	"strings"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"github.com/keyhour/keyhour/server/internal/httpapi/openapi"
	"github.com/keyhour/keyhour/server/test/testserver"
)

func (s noticeScenario) listMessages(agent testserver.User) []openapi.Message {
	return testserver.DecodeBody[openapi.MessagePage](agent.Get(s.showingPath + "/messages")).Items
}

func startThreadScenario(t *testing.T) noticeScenario {
	scenario := startInboxScenario(t)
	scenario.postAction(scenario.ListingAgent, "messages", testserver.JSON{"text": " Yes, in the driveway.\n"})
	return scenario
}

func TestMessagePagesAreNewestFirst(t *testing.T) {
	scenario := startThreadScenario(t)
	path := scenario.showingPath + "/messages?limit=1"

	firstPage := testserver.DecodeBody[openapi.MessagePage](scenario.ShowingAgent.Get(path))
	secondPage := testserver.DecodeBody[openapi.MessagePage](scenario.ShowingAgent.Get(path + "&cursor=" + *firstPage.NextCursor))

	assert.Equal(t, "Yes, in the driveway.", firstPage.Items[0].Text)
	assert.Equal(t, "Is there parking?", secondPage.Items[0].Text)
}

func TestMessageIsOwnOnlyForItsSender(t *testing.T) {
	scenario := startInboxScenario(t)

	assert.True(t, scenario.listMessages(scenario.ShowingAgent)[0].IsOwn)
	assert.False(t, scenario.listMessages(scenario.ListingAgent)[0].IsOwn)
}

func TestMessageThreadIsOneEntryNamedAfterTheOtherAgent(t *testing.T) {
	scenario := startThreadScenario(t)

	for expectedTitle, reader := range map[string]testserver.User{"Priya Nair": scenario.ListingAgent, "Marcus Chen": scenario.ShowingAgent} {
		threads := reader.ListNotices("message")
		require.Len(t, threads, 1)
		assert.Equal(t, expectedTitle, threads[0].Title)
		assert.Equal(t, "Yes, in the driveway.", threads[0].Body)
	}
}

func TestMessageThreadIsNotUnreadForItsSender(t *testing.T) {
	thread := startInboxScenario(t).ShowingAgent.ListNotices("message")[0]

	assert.False(t, thread.IsUnread)
	assert.Equal(t, "Marcus Chen", thread.Title)
}

func TestMessageReplyMakesThreadUnread(t *testing.T) {
	assert.Equal(t, 1, getUnreadCount(startThreadScenario(t).ShowingAgent))
}

func TestMessageRetriedWithOneKeyIsSentOnce(t *testing.T) {
	scenario := startNoticeScenario(t, "auto")
	sender := scenario.ShowingAgent.WithHeader("Idempotency-Key", "draft-1")

	var requests sync.WaitGroup
	for range 4 {
		requests.Go(func() {
			sender.Post(scenario.showingPath+"/messages", testserver.JSON{"text": "Hello"}).RequireSuccess()
		})
	}
	requests.Wait()

	assert.Len(t, scenario.listMessages(scenario.ListingAgent), 1)
	scenario.assertNotified("Message from", "listingAgent")
}

func TestMessageThatIsBlankOrTooLongIsRefused(t *testing.T) {
	scenario := startNoticeScenario(t, "auto")

	for _, text := range []string{" \n", strings.Repeat("a", 2001)} {
		scenario.ShowingAgent.Post(scenario.showingPath+"/messages", testserver.JSON{"text": text}).RequireInvalidField("text")
	}
}

func TestMessageFromOperatorIsTraceable(t *testing.T) {
	scenario := startNoticeScenario(t, "auto")
	operator := scenario.CreateOperator("Sam Lee")

	operator.OnBehalfOf(scenario.ShowingAgent).Post(scenario.showingPath+"/messages", testserver.JSON{"text": "Hello"}).RequireSuccess()

	assert.Equal(t, "Sam Lee", scenario.listMessages(scenario.ListingAgent)[0].OperatorName)
	assert.Len(t, scenario.ShowingAgent.ListNotices("operatorAction"), 1)
	assert.Equal(t, 1, scenario.CountRows(`audit_log WHERE action = 'message.send' AND actor_id = $1`, operator.ID))
}
