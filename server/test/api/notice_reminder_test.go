package api_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"github.com/keyhour/keyhour/server/test/testserver"
)

func TestReminderOfRequestComesAfterThirtyMinutes(t *testing.T) {
	scenario := startNoticeScenario(t, "agentOccupant")

	scenario.RunJobsAt(testserver.Today(8, 29))
	scenario.assertNotified("Request waiting")

	scenario.RunJobsAt(testserver.Today(8, 30))
	scenario.assertNotified("Request waiting", "listingAgent", "occupant")
}

func TestReminderOfRequestSkipsWhoeverAnswered(t *testing.T) {
	scenario := startNoticeScenario(t, "agentOccupant")
	scenario.postAction(scenario.ListingAgent, "decision", testserver.JSON{"decision": "yes"})

	scenario.RunJobsAt(testserver.Today(8, 30))

	scenario.assertNotified("Request waiting", "occupant")
}

func TestReminderOfRequestReachesListingAgentWhoMustApproveAgain(t *testing.T) {
	scenario := startNoticeScenario(t, "agentOccupant")
	scenario.postAction(scenario.ListingAgent, "decision", testserver.JSON{"decision": "yes"})
	patchListingSettings(scenario.Scenario, testserver.JSON{"approvalMode": "agent"})
	scenario.ListingAgent.Delete(scenario.ListingPath + "/contacts/" + scenario.Occupant.ID.String()).RequireSuccess()

	scenario.RunJobsAt(testserver.Today(8, 30))

	scenario.assertNotified("Request waiting", "listingAgent")
}

func TestReminderInQuietHoursWaitsUntilEight(t *testing.T) {
	unbooked := testserver.StartScenario(t, "agent")
	unbooked.Clock.SetTime(testserver.Today(20, 30))
	scenario := bookNoticeScenario(t, unbooked)

	scenario.RunJobsAt(testserver.Today(21, 0))
	scenario.RunJobsAt(testserver.Tomorrow(7, 59))
	scenario.assertNotified("Request waiting")

	scenario.RunJobsAt(testserver.Tomorrow(8, 0))
	scenario.assertNotified("Request waiting", "listingAgent")
}

func TestReminderOfStartComesOneHourBefore(t *testing.T) {
	scenario := startNoticeScenario(t, "auto")

	scenario.RunJobsAt(testserver.Tomorrow(8, 59))
	scenario.assertNotified("Showing reminder")

	scenario.RunJobsAt(testserver.Tomorrow(9, 0))
	scenario.assertNotified("Showing reminder", "showingAgent", "occupant")
}

func TestReminderOfStartFollowsReschedule(t *testing.T) {
	scenario := startNoticeScenario(t, "auto")
	scenario.postAction(scenario.ShowingAgent, "reschedule", testserver.JSON{"start": testserver.Tomorrow(14, 0), "durationMin": 30})

	scenario.RunJobsAt(testserver.Tomorrow(9, 0))
	scenario.assertNotified("Showing reminder")

	scenario.RunJobsAt(testserver.Tomorrow(13, 0))
	scenario.assertNotified("Showing reminder", "showingAgent", "occupant")
}

func TestReminderOfStartIsNotSentAfterTheStart(t *testing.T) {
	scenario := startNoticeScenario(t, "auto")

	scenario.RunJobsAt(testserver.Tomorrow(10, 0))

	assert.Empty(t, scenario.ShowingAgent.ListInboxEntries())
}

func TestReminderIsNotSentForCancelledShowing(t *testing.T) {
	scenario := startNoticeScenario(t, "auto")
	scenario.postAction(scenario.ShowingAgent, "cancel", testserver.JSON{})

	scenario.RunJobsAt(testserver.Tomorrow(9, 0))
	scenario.RunJobsAt(testserver.Tomorrow(10, 30))

	assert.Empty(t, scenario.ShowingAgent.ListInboxEntries())
}

func TestReminderOfFeedbackComesAtTheEndAndOnceTheNextDay(t *testing.T) {
	scenario := startNoticeScenario(t, "auto")

	var actualCounts []int
	for _, offset := range []time.Duration{-time.Minute, 0, 23 * time.Hour, 24 * time.Hour, 48 * time.Hour} {
		scenario.RunJobsAt(scenario.showing.End.Add(offset))
		actualCounts = append(actualCounts, len(scenario.ShowingAgent.ListNotices("feedbackRequested")))
	}

	assert.Equal(t, []int{0, 1, 1, 2, 2}, actualCounts)
}

func TestReminderOfFeedbackStopsAfterFeedback(t *testing.T) {
	scenario := startNoticeScenario(t, "auto")
	scenario.RunJobsAt(scenario.showing.End)

	scenario.submitFeedback()
	scenario.RunJobsAt(scenario.showing.End.AddDate(0, 0, 1))

	scenario.assertNotified("How did it go?", "showingAgent")
}

func TestReminderOfFeedbackStopsAfterNoShow(t *testing.T) {
	scenario := startNoticeScenario(t, "auto")
	scenario.RunJobsAt(scenario.showing.End)

	scenario.postAction(scenario.ShowingAgent, "no-show", nil)
	scenario.RunJobsAt(scenario.showing.End.AddDate(0, 0, 1))

	scenario.assertNotified("How did it go?", "showingAgent")
}

func TestReminderIsNotRetriedInQuietHours(t *testing.T) {
	scenario := startNoticeScenario(t, "agent")
	scenario.Emails.FailNextSends(1)
	scenario.RunJobsAt(testserver.Today(20, 59))

	scenario.RunJobsAt(testserver.Today(21, 0))

	scenario.assertNotified("Request waiting")
}
