package api_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"github.com/keyhour/keyhour/server/internal/httpapi/openapi"
	"github.com/keyhour/keyhour/server/internal/store"
	"github.com/keyhour/keyhour/server/test/testserver"
)

func startSellerScenario(t *testing.T, approvalMode store.ApprovalMode) (testserver.Scenario, testserver.PortalUser) {
	t.Helper()
	s := testserver.StartScenario(t, approvalMode)
	return s, s.AcceptInvite(s.ListingAgent.InviteSeller("Sam Ortiz", s.MLSNumber))
}

func getSellerActivity(seller testserver.PortalUser) openapi.ListingActivity {
	return seller.GetPortal().Selling[0].Activity
}

func TestAcceptance09SharedFeedback(t *testing.T) {
	s, seller := startSellerScenario(t, store.ApprovalModeAuto)
	s.CreateFeedback(1, "Smells of damp.")
	s.ListingAgent.SetFeedbackShared(s.CreateFeedback(5, "Lovely porch."), true).RequireSuccess()

	body := seller.Get("/portal").Body

	assert.Contains(t, body, "Lovely porch.")
	assert.NotContains(t, body, "Smells of damp.")
}

func TestPortalIsUnchangedByUnsharedFeedback(t *testing.T) {
	s, seller := startSellerScenario(t, store.ApprovalModeAuto)
	s.ListingAgent.SetFeedbackShared(s.CreateFeedback(5, ""), true).RequireSuccess()
	showing := s.CompleteShowing()
	expected := seller.GetPortal()

	s.ShowingAgent.SubmitFeedback(showing.ID, 1, "Smells of damp.").RequireSuccess()

	assert.Equal(t, expected, seller.GetPortal())
}

func TestPortalLosesFeedbackThatIsHiddenAgain(t *testing.T) {
	s, seller := startSellerScenario(t, store.ApprovalModeAuto)
	feedback := s.CreateFeedback(2, "")
	s.ListingAgent.SetFeedbackShared(feedback, true).RequireSuccess()

	s.ListingAgent.SetFeedbackShared(feedback, false).RequireSuccess()

	activity := getSellerActivity(seller)
	assert.Empty(t, activity.Feedback)
	assert.Zero(t, activity.Totals.Feedback)
	assert.Nil(t, activity.AverageRatings)
}

func TestActivityOfTheListingAgentAveragesUnsharedFeedbackToo(t *testing.T) {
	s := testserver.StartScenario(t, store.ApprovalModeAuto)
	s.CreateFeedback(5, "")
	s.ShowingAgent.Post("/feedback", testserver.JSON{"showingId": s.CompleteShowing().ID, "interest": 4, "price": 1, "condition": 2}).RequireSuccess()

	activity := testserver.DecodeBody[openapi.ListingActivity](s.ListingAgent.Get(s.ListingPath + "/activity"))

	assert.Equal(t, &openapi.AverageRatings{Interest: 4.5, Price: 3, Condition: 3.5}, activity.AverageRatings)
	assert.Equal(t, 2, activity.Totals.Feedback)
}

func TestActivityCountsANoShowSeparately(t *testing.T) {
	s, seller := startSellerScenario(t, store.ApprovalModeAuto)
	s.CompleteShowing()

	s.ListingAgent.PostShowingAction(s.CompleteShowing().ID, "no-show", nil).RequireSuccess()

	activity := getSellerActivity(seller)
	assert.Equal(t, openapi.ActivityTotals{Completed: 1, NoShow: 1}, activity.Totals)
	assert.Equal(t, 1, activity.ShowingsPerDay[13].Count)
}

func TestActivityCountsRequestsByOutcome(t *testing.T) {
	s, seller := startSellerScenario(t, store.ApprovalModeAgent)
	unanswered := s.ShowingAgent.BookShowing(s.MLSNumber, testserver.Today(10, 0))
	declined := s.ShowingAgent.BookShowing(s.MLSNumber, testserver.Tomorrow(10, 0))
	s.ListingAgent.DecideShowing(declined.ID, "no").RequireSuccess()
	s.ShowingAgent.BookShowing(s.MLSNumber, testserver.Tomorrow(11, 0))

	s.Clock.SetTime(unanswered.End)

	assert.Equal(t, openapi.ActivityTotals{Upcoming: 1, Declined: 1, Cancelled: 1}, getSellerActivity(seller).Totals)
}

func TestActivityListsTheNearestShowingsFirst(t *testing.T) {
	s, seller := startSellerScenario(t, store.ApprovalModeAuto)
	for _, hour := range []int{15, 9, 14, 10} {
		s.ShowingAgent.BookShowing(s.MLSNumber, testserver.Today(hour, 0))
	}
	s.Clock.SetTime(testserver.Today(12, 0))

	activity := getSellerActivity(seller)

	assert.Equal(t, testserver.Today(14, 0), activity.UpcomingShowings[0].Start)
	assert.Equal(t, testserver.Today(10, 0), activity.PastShowings[0].Start)
}

func TestActivityChartEndsTodayInTheListingsZone(t *testing.T) {
	s, seller := startSellerScenario(t, store.ApprovalModeAuto)
	s.ExecuteSQL(`UPDATE listings SET close_hour = 22`)
	s.ShowingAgent.BookShowing(s.MLSNumber, testserver.Today(20, 0))
	s.Clock.SetTime(testserver.Today(23, 0))

	days := getSellerActivity(seller).ShowingsPerDay

	require.Len(t, days, 14)
	assert.Equal(t, "2027-06-14", days[13].Date.String())
	assert.Equal(t, 1, days[13].Count)
}

func TestActivityCountsTheDaysListed(t *testing.T) {
	s, seller := startSellerScenario(t, store.ApprovalModeAuto)

	s.Clock.AdvanceTime(19 * 24 * time.Hour)

	assert.Equal(t, new(19), getSellerActivity(seller).DaysListed)
}
