package api_test

import (
	"net/http"
	"strings"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"

	"github.com/keyhour/keyhour/server/internal/httpapi/openapi"
	"github.com/keyhour/keyhour/server/internal/store"
	"github.com/keyhour/keyhour/server/test/testserver"
)

func TestAcceptance08FeedbackOnce(t *testing.T) {
	scenario := testserver.StartScenario(t, store.ApprovalModeAuto)
	expected := scenario.CreateFeedback(4, "Loved the kitchen.")
	showingPath := "/showings/" + expected.ShowingID.String()

	scenario.ShowingAgent.SubmitFeedback(expected.ShowingID, 1, "").RequireError(http.StatusConflict, "invalid_status")

	assert.NotContains(t, testserver.DecodeBody[openapi.Showing](scenario.ShowingAgent.Get(showingPath)).AllowedActions, openapi.ShowingActionGiveFeedback)
	assert.Equal(t, expected, testserver.DecodeBody[openapi.Feedback](scenario.ShowingAgent.Get(showingPath+"/feedback")))
}

func TestFeedbackKeepsEachAnswer(t *testing.T) {
	scenario := testserver.StartScenario(t, store.ApprovalModeAuto)
	body := testserver.JSON{"showingId": scenario.CompleteShowing().ID, "interest": 4, "price": 3, "condition": 5, "comments": "Bright.\nSmall yard."}

	actual := testserver.DecodeBody[openapi.Feedback](scenario.ShowingAgent.Post("/feedback", body))

	assert.Equal(t, []int{4, 3, 5}, []int{actual.Interest, actual.Price, actual.Condition})
	assert.Equal(t, "Bright.\nSmall yard.", actual.Comments)
}

func TestFeedbackSubmittedConcurrentlyIsStoredOnce(t *testing.T) {
	scenario := testserver.StartScenario(t, store.ApprovalModeAuto)
	showing := scenario.CompleteShowing()

	statuses := make([]int, 4)
	var requests sync.WaitGroup
	for index := range statuses {
		requests.Go(func() { statuses[index] = scenario.ShowingAgent.SubmitFeedback(showing.ID, 4, "").Status })
	}
	requests.Wait()

	assert.ElementsMatch(t, []int{http.StatusCreated, http.StatusConflict, http.StatusConflict, http.StatusConflict}, statuses)
}

func TestFeedbackIsRefusedBeforeTheShowingEnds(t *testing.T) {
	scenario := testserver.StartScenario(t, store.ApprovalModeAuto)
	showing := scenario.ShowingAgent.BookShowing(scenario.MLSNumber, testserver.Today(10, 0))
	scenario.Clock.SetTime(testserver.Today(10, 29))

	scenario.ShowingAgent.SubmitFeedback(showing.ID, 4, "").RequireError(http.StatusConflict, "invalid_status")
}

func TestFeedbackIsRefusedForARequestThatWasNeverAnswered(t *testing.T) {
	scenario := testserver.StartScenario(t, store.ApprovalModeAgent)
	showing := scenario.ShowingAgent.BookShowing(scenario.MLSNumber, testserver.Today(10, 0))
	scenario.Clock.SetTime(showing.End)

	scenario.ShowingAgent.SubmitFeedback(showing.ID, 4, "").RequireError(http.StatusConflict, "invalid_status")
}

func TestFeedbackIsRefusedForANoShow(t *testing.T) {
	scenario := testserver.StartScenario(t, store.ApprovalModeAuto)
	showing := scenario.CompleteShowing()
	scenario.ListingAgent.PostShowingAction(showing.ID, "no-show", nil).RequireSuccess()

	scenario.ShowingAgent.SubmitFeedback(showing.ID, 4, "").RequireError(http.StatusConflict, "invalid_status")
}

func TestFeedbackRatingMustBeAnIntegerFrom1To5(t *testing.T) {
	scenario := testserver.StartScenario(t, store.ApprovalModeAuto)
	showing := scenario.CompleteShowing()

	for _, field := range []string{"interest", "price", "condition"} {
		for _, rating := range []any{0, 6, 3.5, "4", nil} {
			body := testserver.JSON{"showingId": showing.ID, "interest": 3, "price": 3, "condition": 3}
			body[field] = rating
			scenario.ShowingAgent.Post("/feedback", body).RequireInvalidField(field)
		}
	}
}

func TestFeedbackCommentLimitCountsCodePoints(t *testing.T) {
	scenario := testserver.StartScenario(t, store.ApprovalModeAuto)
	showing := scenario.CompleteShowing()

	scenario.ShowingAgent.SubmitFeedback(showing.ID, 4, strings.Repeat("a", 1001)).RequireInvalidField("comments")
	scenario.ShowingAgent.SubmitFeedback(showing.ID, 4, strings.Repeat("🏠", 1000)).RequireSuccess()
}

func TestFeedbackNotifiesTheListingAgent(t *testing.T) {
	scenario := testserver.StartScenario(t, store.ApprovalModeAuto)
	showing := scenario.CompleteShowing()
	previousEmailCount := len(scenario.ListEmailsTo(scenario.ListingAgent.Email))

	scenario.ShowingAgent.SubmitFeedback(showing.ID, 4, "").RequireSuccess()

	assert.Len(t, scenario.ListEmailsTo(scenario.ListingAgent.Email), previousEmailCount+1)
}

func TestFeedbackStartsSharedWhenTheListingSaysSo(t *testing.T) {
	scenario := testserver.StartScenario(t, store.ApprovalModeAuto)
	scenario.ListingAgent.Patch(scenario.ListingPath+"/settings", testserver.JSON{"feedbackShare": true}).RequireSuccess()

	assert.True(t, scenario.CreateFeedback(4, "").Shared)
}

func TestFeedbackOfAListingIsPagedNewestFirst(t *testing.T) {
	scenario := testserver.StartScenario(t, store.ApprovalModeAuto)
	oldest, middle, newest := scenario.CreateFeedback(1, ""), scenario.CreateFeedback(2, ""), scenario.CreateFeedback(3, "")
	path := scenario.ListingPath + "/feedback?limit=2"

	firstPage := testserver.DecodeBody[openapi.FeedbackPage](scenario.ListingAgent.Get(path))
	secondPage := testserver.DecodeBody[openapi.FeedbackPage](scenario.ListingAgent.Get(path + "&cursor=" + *firstPage.NextCursor))

	assert.Equal(t, []openapi.Feedback{newest, middle}, firstPage.Items)
	assert.Equal(t, openapi.FeedbackPage{Items: []openapi.Feedback{oldest}}, secondPage)
}

func TestFeedbackRecordedByAnOperatorIsAudited(t *testing.T) {
	scenario := testserver.StartScenario(t, store.ApprovalModeAuto)
	operator := scenario.CreateOperator("Dana Cole")

	operator.OnBehalfOf(scenario.ShowingAgent).SubmitFeedback(scenario.CompleteShowing().ID, 4, "").RequireSuccess()

	assert.Equal(t, 1, scenario.CountRows("audit_log WHERE action = 'feedback.submit' AND actor_id = $1 AND on_behalf_of = $2", operator.ID, scenario.ShowingAgent.ID))
}
