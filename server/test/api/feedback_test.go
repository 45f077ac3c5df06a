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
	s := testserver.StartScenario(t, store.ApprovalModeAuto)
	expected := s.CreateFeedback(4, "Loved the kitchen.")
	showingPath := "/showings/" + expected.ShowingID.String()

	s.ShowingAgent.SubmitFeedback(expected.ShowingID, 1, "").RequireError(http.StatusConflict, "invalid_status")

	assert.NotContains(t, testserver.DecodeBody[openapi.Showing](s.ShowingAgent.Get(showingPath)).AllowedActions, openapi.ShowingActionGiveFeedback)
	assert.Equal(t, expected, testserver.DecodeBody[openapi.Feedback](s.ShowingAgent.Get(showingPath+"/feedback")))
}

func TestFeedbackKeepsEachAnswer(t *testing.T) {
	s := testserver.StartScenario(t, store.ApprovalModeAuto)
	body := testserver.JSON{"showingId": s.CompleteShowing().ID, "interest": 4, "price": 3, "condition": 5, "comments": "Bright.\nSmall yard."}

	actual := testserver.DecodeBody[openapi.Feedback](s.ShowingAgent.Post("/feedback", body))

	assert.Equal(t, []int{4, 3, 5}, []int{actual.Interest, actual.Price, actual.Condition})
	assert.Equal(t, "Bright.\nSmall yard.", actual.Comments)
}

func TestFeedbackSubmittedConcurrentlyIsStoredOnce(t *testing.T) {
	s := testserver.StartScenario(t, store.ApprovalModeAuto)
	showing := s.CompleteShowing()

	statuses := make([]int, 4)
	var requests sync.WaitGroup
	for index := range statuses {
		requests.Go(func() { statuses[index] = s.ShowingAgent.SubmitFeedback(showing.ID, 4, "").Status })
	}
	requests.Wait()

	assert.ElementsMatch(t, []int{http.StatusCreated, http.StatusConflict, http.StatusConflict, http.StatusConflict}, statuses)
}

func TestFeedbackIsRefusedBeforeTheShowingEnds(t *testing.T) {
	s := testserver.StartScenario(t, store.ApprovalModeAuto)
	showing := s.ShowingAgent.BookShowing(s.MLSNumber, testserver.Today(10, 0))
	s.Clock.SetTime(testserver.Today(10, 29))

	s.ShowingAgent.SubmitFeedback(showing.ID, 4, "").RequireError(http.StatusConflict, "invalid_status")
}

func TestFeedbackIsRefusedForARequestThatWasNeverAnswered(t *testing.T) {
	s := testserver.StartScenario(t, store.ApprovalModeAgent)
	showing := s.ShowingAgent.BookShowing(s.MLSNumber, testserver.Today(10, 0))
	s.Clock.SetTime(showing.End)

	s.ShowingAgent.SubmitFeedback(showing.ID, 4, "").RequireError(http.StatusConflict, "invalid_status")
}

func TestFeedbackIsRefusedForANoShow(t *testing.T) {
	s := testserver.StartScenario(t, store.ApprovalModeAuto)
	showing := s.CompleteShowing()
	s.ListingAgent.PostShowingAction(showing.ID, "no-show", nil).RequireSuccess()

	s.ShowingAgent.SubmitFeedback(showing.ID, 4, "").RequireError(http.StatusConflict, "invalid_status")
}

func TestFeedbackRatingMustBeAnIntegerFrom1To5(t *testing.T) {
	s := testserver.StartScenario(t, store.ApprovalModeAuto)
	showing := s.CompleteShowing()

	for _, field := range []string{"interest", "price", "condition"} {
		for _, rating := range []any{0, 6, 3.5, "4", nil} {
			body := testserver.JSON{"showingId": showing.ID, "interest": 3, "price": 3, "condition": 3}
			body[field] = rating
			s.ShowingAgent.Post("/feedback", body).RequireInvalidField(field)
		}
	}
}

func TestFeedbackCommentLimitCountsCodePoints(t *testing.T) {
	s := testserver.StartScenario(t, store.ApprovalModeAuto)
	showing := s.CompleteShowing()

	s.ShowingAgent.SubmitFeedback(showing.ID, 4, strings.Repeat("a", 1001)).RequireInvalidField("comments")
	s.ShowingAgent.SubmitFeedback(showing.ID, 4, strings.Repeat("🏠", 1000)).RequireSuccess()
}

func TestFeedbackNotifiesTheListingAgent(t *testing.T) {
	s := testserver.StartScenario(t, store.ApprovalModeAuto)
	showing := s.CompleteShowing()
	previousEmailCount := len(s.ListEmailsTo(s.ListingAgent.Email))

	s.ShowingAgent.SubmitFeedback(showing.ID, 4, "").RequireSuccess()

	assert.Len(t, s.ListEmailsTo(s.ListingAgent.Email), previousEmailCount+1)
}

func TestFeedbackStartsSharedWhenTheListingSaysSo(t *testing.T) {
	s := testserver.StartScenario(t, store.ApprovalModeAuto)
	s.ListingAgent.Patch(s.ListingPath+"/settings", testserver.JSON{"feedbackShare": true}).RequireSuccess()

	assert.True(t, s.CreateFeedback(4, "").Shared)
}

func TestFeedbackOfAListingIsPagedNewestFirst(t *testing.T) {
	s := testserver.StartScenario(t, store.ApprovalModeAuto)
	oldest, middle, newest := s.CreateFeedback(1, ""), s.CreateFeedback(2, ""), s.CreateFeedback(3, "")
	path := s.ListingPath + "/feedback?limit=2"

	firstPage := testserver.DecodeBody[openapi.FeedbackPage](s.ListingAgent.Get(path))
	secondPage := testserver.DecodeBody[openapi.FeedbackPage](s.ListingAgent.Get(path + "&cursor=" + *firstPage.NextCursor))

	assert.Equal(t, []openapi.Feedback{newest, middle}, firstPage.Items)
	assert.Equal(t, openapi.FeedbackPage{Items: []openapi.Feedback{oldest}}, secondPage)
}

func TestFeedbackRecordedByAnOperatorIsAudited(t *testing.T) {
	s := testserver.StartScenario(t, store.ApprovalModeAuto)
	operator := s.CreateOperator("Dana Cole")

	operator.OnBehalfOf(s.ShowingAgent).SubmitFeedback(s.CompleteShowing().ID, 4, "").RequireSuccess()

	assert.Equal(t, 1, s.CountRows("audit_log WHERE action = 'feedback.submit' AND actor_id = $1 AND on_behalf_of = $2", operator.ID, s.ShowingAgent.ID))
}
