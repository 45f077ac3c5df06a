package api_test

import (
	"context"
	"errors"
	"testing"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"github.com/keyhour/keyhour/server/internal/app"
	"github.com/keyhour/keyhour/server/internal/config"
	"github.com/keyhour/keyhour/server/internal/event"
	"github.com/keyhour/keyhour/server/internal/identity"
	"github.com/keyhour/keyhour/server/internal/notification"
	"github.com/keyhour/keyhour/server/internal/store"
	"github.com/keyhour/keyhour/server/test/testserver"
)

var deliveryRetryDelays = []time.Duration{5 * time.Second, 30 * time.Second, 90 * time.Second}

// startSMSFailureScenario books a showing whose occupant gets only SMS, of which failureCount fail.
func startSMSFailureScenario(t *testing.T, approvalMode store.ApprovalMode, failureCount int, options ...testserver.Option) noticeScenario {
	scenario := testserver.StartScenario(t, approvalMode, options...)
	scenario.ExecuteSQL(`UPDATE listing_contacts SET notify_email = false`)
	scenario.SMS.FailNextSends(failureCount)
	return bookNoticeScenario(t, scenario)
}

// startEmailFailureScenario books a showing whose email to the listing agent waits for its first retry.
func startEmailFailureScenario(t *testing.T) noticeScenario {
	scenario := testserver.StartScenario(t, "auto")
	scenario.Emails.FailNextSends(2)
	return bookNoticeScenario(t, scenario)
}

func (s noticeScenario) runRetries() {
	for _, delay := range deliveryRetryDelays {
		s.RunJobsAt(s.Clock.Now().Add(delay))
	}
}

type smsSenderFunc func(notification.SMS) error

func (send smsSenderFunc) Send(_ context.Context, sms notification.SMS) error { return send(sms) }

func withSMSSender(sender notification.SMSSender) testserver.Option {
	return func(_ *config.Config, dependencies *app.Dependencies) { dependencies.SMS = sender }
}

func TestDeliveryIsRecordedAsSent(t *testing.T) {
	scenario := startNoticeScenario(t, "auto")

	assert.Equal(t, 4, scenario.CountRows(`notifications WHERE status = 'sent' AND sent_at = $1`, scenario.Clock.Now()))
}

func TestDeliveryIsRolledBackWithItsChange(t *testing.T) {
	scenario := startNoticeScenario(t, "auto")
	rollback := errors.New("rollback")

	require.ErrorIs(t, scenario.Database.RunTransaction(t.Context(), func(tx pgx.Tx) error {
		cancellation := notification.ShowingEvent{ShowingID: scenario.showing.ID, Kind: notification.KindCancelled}
		require.NoError(t, scenario.App.Notifications.EnqueueShowingEvent(t.Context(), tx, identity.System, cancellation))
		return rollback
	}), rollback)

	scenario.assertNotified("Showing cancelled")
}

func TestDeliveryRetriesSMSAfter5And30And90Seconds(t *testing.T) {
	scenario := startSMSFailureScenario(t, "auto", 3)

	var actualAttemptCounts []int
	for _, delay := range deliveryRetryDelays {
		for _, step := range []time.Duration{delay - time.Second, time.Second} {
			scenario.RunJobsAt(scenario.Clock.Now().Add(step))
			actualAttemptCounts = append(actualAttemptCounts, scenario.SMS.CountAttempts())
		}
	}

	assert.Equal(t, []int{1, 2, 2, 3, 3, 4}, actualAttemptCounts)
	assert.Len(t, scenario.ListSMSTo(scenario.Occupant.Phone), 1)
	assert.Empty(t, scenario.ListEmailsTo(scenario.Occupant.Email))
}

func TestDeliveryFallsBackToEmailWithWorkingLink(t *testing.T) {
	scenario := startSMSFailureScenario(t, "agentOccupant", 4)

	scenario.runRetries()

	assert.Equal(t, 1, scenario.CountRows(`notifications WHERE channel = 'sms' AND status = 'failed'`))
	emails := scenario.ListEmailsTo(scenario.Occupant.Email)
	require.Len(t, emails, 1)
	scenario.NewClient().Post("/confirm/"+scenario.parseToken(emails[0].Text), testserver.JSON{"decision": "yes"}).RequireSuccess()
}

func TestDeliveryFallsBackAtOnceWithoutSMSGateway(t *testing.T) {
	scenario := startSMSFailureScenario(t, "auto", 0, withSMSSender(nil))

	assert.Len(t, scenario.ListEmailsTo(scenario.Occupant.Email), 1)
}

func TestDeliveryFallsBackAtOnceAfterRejection(t *testing.T) {
	rejectSMS := smsSenderFunc(func(notification.SMS) error { return notification.ErrRejected })
	scenario := startSMSFailureScenario(t, "auto", 0, withSMSSender(rejectSMS))

	assert.Len(t, scenario.ListEmailsTo(scenario.Occupant.Email), 1)
}

func TestDeliveryDoesNotRepeatNoticeThatWentByEmail(t *testing.T) {
	scenario := startNoticeScenario(t, "auto", withSMSSender(nil))

	assert.Len(t, scenario.ListEmailsTo(scenario.Occupant.Email), 1)
	assert.Zero(t, scenario.CountRows(`unreachable_contacts`))
}

func TestDeliveryIsNotRepeatedWhenRecordingItFails(t *testing.T) {
	unbooked := testserver.StartScenario(t, "auto")
	unbooked.ExecuteSQL(`
		CREATE SEQUENCE record_attempts;
		ALTER TABLE notifications ADD CHECK (channel <> 'sms' OR status <> 'sent' OR nextval('record_attempts') > 1)`)
	scenario := bookNoticeScenario(t, unbooked)

	scenario.runRetries()

	assert.Len(t, scenario.ListSMSTo(scenario.Occupant.Phone), 1)
}

func TestDeliveryRetriesEmail(t *testing.T) {
	scenario := startEmailFailureScenario(t)

	scenario.runRetries()

	scenario.assertNotified("Showing confirmed", "listingAgent", "occupant")
}

func TestDeliveryRetriesPush(t *testing.T) {
	scenario := testserver.StartScenario(t, "auto")
	scenario.Pushes.FailNextSends(2)

	bookNoticeScenario(t, scenario).runRetries()

	assert.Len(t, scenario.Pushes.ListMessages(), 1)
}

func TestDeliveryDropsStaleRequestAndSendsCancellation(t *testing.T) {
	scenario := startSMSFailureScenario(t, "agentOccupant", 1)

	scenario.postAction(scenario.ShowingAgent, "cancel", testserver.JSON{})
	scenario.runRetries()

	messages := scenario.ListSMSTo(scenario.Occupant.Phone)
	require.Len(t, messages, 1)
	assert.Contains(t, messages[0].Text, "Showing cancelled")
	assert.Empty(t, scenario.ListEmailsTo(scenario.Occupant.Email))
	assert.Equal(t, 1, scenario.CountRows(`notifications WHERE status = 'dropped'`))
}

func TestDeliveryDropsRequestThatWasAnsweredOnAnotherChannel(t *testing.T) {
	unbooked := testserver.StartScenario(t, "agentOccupant")
	unbooked.SMS.FailNextSends(1)
	scenario := bookNoticeScenario(t, unbooked)
	token := scenario.parseToken(scenario.ListEmailsTo(scenario.Occupant.Email)[0].Text)

	scenario.NewClient().Post("/confirm/"+token, testserver.JSON{"decision": "yes"}).RequireSuccess()
	scenario.runRetries()

	assert.Empty(t, scenario.ListSMSTo(scenario.Occupant.Phone))
}

func TestDeliveryDropsDelayThatALaterOneReplaced(t *testing.T) {
	scenario := startNoticeScenario(t, "auto")
	scenario.RunJobsAt(testserver.Tomorrow(9, 50))
	scenario.SMS.FailNextSends(1)
	scenario.postAction(scenario.ShowingAgent, "late", testserver.JSON{"delayMin": 10})
	scenario.WaitForJobs()

	scenario.postAction(scenario.ShowingAgent, "late", testserver.JSON{"delayMin": 30})
	scenario.runRetries()

	messages := scenario.ListSMSTo(scenario.Occupant.Phone)
	assert.Contains(t, messages[len(messages)-1].Text, "30 minutes late")
}

func TestDeliverySkipsRemovedContact(t *testing.T) {
	scenario := startSMSFailureScenario(t, "auto", 1)

	scenario.ListingAgent.Delete(scenario.ListingPath + "/contacts/" + scenario.Occupant.ID.String()).RequireSuccess()
	scenario.runRetries()

	assert.Equal(t, 1, scenario.SMS.CountAttempts())
}

func TestDeliverySkipsDeactivatedUser(t *testing.T) {
	scenario := startEmailFailureScenario(t)

	scenario.ExecuteSQL(`UPDATE users SET is_roster_active = false WHERE id = $1`, scenario.ListingAgent.ID)
	scenario.runRetries()

	scenario.assertNotified("Showing confirmed", "occupant")
}

func TestDeliverySkipsPreviousListingAgent(t *testing.T) {
	scenario := startEmailFailureScenario(t)

	scenario.ExecuteSQL(`UPDATE listing_managers SET user_id = $1`, scenario.CreateAgent("Tom Becker").ID)
	scenario.runRetries()

	scenario.assertNotified("Showing confirmed", "occupant")
}

func TestDeliveryStoresNoToken(t *testing.T) {
	quoteSMS := smsSenderFunc(func(sms notification.SMS) error { return errors.New("refused: " + sms.Text) })
	scenario := startNoticeScenario(t, "agentOccupant", withSMSSender(quoteSMS))

	require.Equal(t, 1, scenario.CountRows(`river_job WHERE errors::text LIKE '%/confirm/%'`))
	for _, table := range []string{"river_job", "notifications", "inbox_entries"} {
		assert.Zero(t, scenario.CountRows(table+` AS stored WHERE stored::text ~ '/confirm/\w'`), table)
	}
}

func TestDeliveryOfDiscardedJobIsEndedBySweep(t *testing.T) {
	scenario := startSMSFailureScenario(t, "auto", 1)
	scenario.ExecuteSQL(`DELETE FROM river_job WHERE kind = 'notification_delivery'`)
	scenario.Clock.AdvanceTime(3 * time.Hour)

	_, err := scenario.App.Notifications.Queue.Insert(t.Context(), notification.SweepArgs{}, nil)

	require.NoError(t, err)
	assert.Len(t, scenario.ListEmailsTo(scenario.Occupant.Email), 1)
	assert.Zero(t, scenario.CountRows(`notifications WHERE status = 'queued'`))
}

func startUnreachableScenario(t *testing.T, failureCount int) noticeScenario {
	scenario := startSMSFailureScenario(t, "auto", failureCount)
	scenario.ExecuteSQL(`UPDATE listing_contacts SET email = ''`)
	scenario.runRetries()
	return scenario
}

func TestDeliveryFailureOnEveryChannelMarksContactUnreachable(t *testing.T) {
	scenario := startUnreachableScenario(t, 4)

	assert.Equal(t, 1, scenario.CountRows(`listing_contacts WHERE is_unreachable`))
	assert.Equal(t, 1, scenario.CountRows(`unreachable_contacts WHERE notice_body LIKE 'An agent will show%'`))
}

func TestDeliveryFailureIsReportedToListingAgentOncePerShowing(t *testing.T) {
	scenario := startUnreachableScenario(t, 8)

	scenario.postAction(scenario.ShowingAgent, "cancel", testserver.JSON{})
	scenario.runRetries()

	scenario.assertNotified("We couldn't reach Olivia Grant", "listingAgent")
}

func TestDeliverySuccessMakesContactReachableAgain(t *testing.T) {
	scenario := startUnreachableScenario(t, 4)

	scenario.postAction(scenario.ShowingAgent, "cancel", testserver.JSON{})
	scenario.WaitForJobs()

	assert.Zero(t, scenario.CountRows(`listing_contacts WHERE is_unreachable`))
	assert.Zero(t, scenario.CountRows(`unreachable_contacts`))
}

func TestDeliverySuccessIsPublishedAlsoIfContactWasReachedAboutAnotherShowing(t *testing.T) {
	scenario := startUnreachableScenario(t, 4)
	scenario.ShowingAgent.BookShowing(scenario.MLSNumber, testserver.Tomorrow(14, 0))
	scenario.WaitForJobs()
	stream := scenario.OpenEventStream(scenario.ListingAgent)

	scenario.postAction(scenario.ShowingAgent, "cancel", testserver.JSON{})
	scenario.WaitForJobs()

	assert.Contains(t, stream.ReadEvents(), event.Event{Topic: event.TopicListing, ID: scenario.MLSNumber})
}

func TestDeliveryFailsAfterTheLastEmailRetry(t *testing.T) {
	scenario := testserver.StartScenario(t, "auto", withSMSSender(nil))
	scenario.ExecuteSQL(`UPDATE users SET notify_email = false`)
	scenario.Emails.FailNextSends(6)
	bookNoticeScenario(t, scenario).runRetries()
	scenario.RunJobsAt(scenario.Clock.Now().Add(5 * time.Minute))
	require.Empty(t, scenario.ListingAgent.ListNotices("contactUnreachable"))

	scenario.RunJobsAt(scenario.Clock.Now().Add(15 * time.Minute))

	assert.Len(t, scenario.ListingAgent.ListNotices("contactUnreachable"), 1)
}
