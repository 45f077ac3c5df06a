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
	scenario := testserver.StartScenario(t, approvalMode)
	return scenario, scenario.AcceptInvite(scenario.ListingAgent.InviteSeller("Sam Ortiz", scenario.MLSNumber))
}

func getSellerActivity(seller testserver.PortalUser) openapi.ListingActivity {
	return seller.GetPortal().Selling[0].Activity
}

func TestAcceptance09SharedFeedback(t *testing.T) {
	scenario, seller := startSellerScenario(t, store.ApprovalModeAuto)
	scenario.CreateFeedback(1, "Smells of damp.")
	scenario.ListingAgent.SetFeedbackShared(scenario.CreateFeedback(5, "Lovely porch."), true).RequireSuccess()

	body := seller.Get("/portal").Body

	assert.Contains(t, body, "Lovely porch.")
	assert.NotContains(t, body, "Smells of damp.")
}

func TestPortalIsUnchangedByUnsharedFeedback(t *testing.T) {
	scenario, seller := startSellerScenario(t, store.ApprovalModeAuto)
	scenario.ListingAgent.SetFeedbackShared(scenario.CreateFeedback(5, ""), true).RequireSuccess()
	showing := scenario.CompleteShowing()
	expected := seller.GetPortal()

	scenario.ShowingAgent.SubmitFeedback(showing.ID, 1, "Smells of damp.").RequireSuccess()

	assert.Equal(t, expected, seller.GetPortal())
}

func TestPortalLosesFeedbackThatIsHiddenAgain(t *testing.T) {
	scenario, seller := startSellerScenario(t, store.ApprovalModeAuto)
	feedback := scenario.CreateFeedback(2, "")
	scenario.ListingAgent.SetFeedbackShared(feedback, true).RequireSuccess()

	scenario.ListingAgent.SetFeedbackShared(feedback, false).RequireSuccess()

	activity := getSellerActivity(seller)
	assert.Empty(t, activity.Feedback)
	assert.Zero(t, activity.Totals.Feedback)
	assert.Nil(t, activity.AverageRatings)
}

func TestActivityOfTheListingAgentAveragesUnsharedFeedbackToo(t *testing.T) {
	scenario := testserver.StartScenario(t, store.ApprovalModeAuto)
	scenario.CreateFeedback(5, "")
	scenario.ShowingAgent.Post("/feedback", testserver.JSON{"showingId": scenario.CompleteShowing().ID, "interest": 4, "price": 1, "condition": 2}).RequireSuccess()

	activity := testserver.DecodeBody[openapi.ListingActivity](scenario.ListingAgent.Get(scenario.ListingPath + "/activity"))

	assert.Equal(t, &openapi.AverageRatings{Interest: 4.5, Price: 3, Condition: 3.5}, activity.AverageRatings)
	assert.Equal(t, 2, activity.Totals.Feedback)
}

func TestActivityCountsANoShowSeparately(t *testing.T) {
	scenario, seller := startSellerScenario(t, store.ApprovalModeAuto)
	scenario.CompleteShowing()

	scenario.ListingAgent.PostShowingAction(scenario.CompleteShowing().ID, "no-show", nil).RequireSuccess()

	activity := getSellerActivity(seller)
	assert.Equal(t, openapi.ActivityTotals{Completed: 1, NoShow: 1}, activity.Totals)
	assert.Equal(t, 1, activity.ShowingsPerDay[13].Count)
}

func TestActivityCountsRequestsByOutcome(t *testing.T) {
	scenario, seller := startSellerScenario(t, store.ApprovalModeAgent)
	unanswered := scenario.ShowingAgent.BookShowing(scenario.MLSNumber, testserver.Today(10, 0))
	declined := scenario.ShowingAgent.BookShowing(scenario.MLSNumber, testserver.Tomorrow(10, 0))
	scenario.ListingAgent.DecideShowing(declined.ID, "no").RequireSuccess()
	scenario.ShowingAgent.BookShowing(scenario.MLSNumber, testserver.Tomorrow(11, 0))

	scenario.Clock.SetTime(unanswered.End)

	assert.Equal(t, openapi.ActivityTotals{Upcoming: 1, Declined: 1, Cancelled: 1}, getSellerActivity(seller).Totals)
}

func TestActivityListsTheNearestShowingsFirst(t *testing.T) {
	scenario, seller := startSellerScenario(t, store.ApprovalModeAuto)
	for _, hour := range []int{15, 9, 14, 10} {
		scenario.ShowingAgent.BookShowing(scenario.MLSNumber, testserver.Today(hour, 0))
	}
	scenario.Clock.SetTime(testserver.Today(12, 0))

	activity := getSellerActivity(seller)

	assert.Equal(t, testserver.Today(14, 0), activity.UpcomingShowings[0].Start)
	assert.Equal(t, testserver.Today(10, 0), activity.PastShowings[0].Start)
}

func TestActivityChartEndsTodayInTheListingsZone(t *testing.T) {
	scenario, seller := startSellerScenario(t, store.ApprovalModeAuto)
	scenario.ExecuteSQL(`UPDATE listings SET close_hour = 22`)
	scenario.ShowingAgent.BookShowing(scenario.MLSNumber, testserver.Today(20, 0))
	scenario.Clock.SetTime(testserver.Today(23, 0))

	days := getSellerActivity(seller).ShowingsPerDay

	require.Len(t, days, 14)
	assert.Equal(t, "2027-06-14", days[13].Date.String())
	assert.Equal(t, 1, days[13].Count)
}

func TestActivityCountsTheDaysListed(t *testing.T) {
	scenario, seller := startSellerScenario(t, store.ApprovalModeAuto)

	scenario.Clock.AdvanceTime(19 * 24 * time.Hour)

	assert.Equal(t, new(19), getSellerActivity(seller).DaysListed)
}
