package notification

import (
	"context"
	"errors"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/riverqueue/river"

	"github.com/keyhour/keyhour/server/internal/event"
	"github.com/keyhour/keyhour/server/internal/store"
)

// retryDelays holds the wait after each failed attempt.
var retryDelays = []time.Duration{5 * time.Second, 30 * time.Second, 90 * time.Second, 5 * time.Minute, 15 * time.Minute}

// Each external gateway has its own queue, so one that hangs delays no other job.
const (
	QueueSMS   = "sms"
	QueueEmail = "email"
)

// channelPolicies gives email the most retries, because no other channel follows it.
var channelPolicies = map[store.NotificationChannel]struct {
	queue      string
	retryCount int
}{
	store.NotificationChannelPush:  {queue: river.QueueDefault, retryCount: 3},
	store.NotificationChannelSMS:   {queue: QueueSMS, retryCount: 3},
	store.NotificationChannelEmail: {queue: QueueEmail, retryCount: len(retryDelays)},
}

// maxDeliveryJobAttempts exceeds every retry count, which leaves attempts for database errors.
const maxDeliveryJobAttempts = 10

const (
	maxMarkSentAttempts = 5
	markSentRetryDelay  = 500 * time.Millisecond
)

type deliveryArgs struct {
	NotificationID uuid.UUID `json:"notificationId"`
}

func (deliveryArgs) Kind() string { return "notification_delivery" }

func (deliveryArgs) InsertOpts() river.InsertOpts {
	return river.InsertOpts{MaxAttempts: maxDeliveryJobAttempts}
}

type deliveryWorker struct {
	river.WorkerDefaults[deliveryArgs]
	service *Service
}

func (w *deliveryWorker) Work(ctx context.Context, job *river.Job[deliveryArgs]) error {
	return w.service.deliverNotification(ctx, job.Args.NotificationID, job.Attempt)
}

func (w *deliveryWorker) NextRetry(job *river.Job[deliveryArgs]) time.Time {
	delayIndex := min(max(job.Attempt, 1), len(retryDelays)) - 1
	return w.service.Clock().Add(retryDelays[delayIndex])
}

// delivery is a queued notification with the current state of its recipient and showing.
type delivery struct {
	store.GetQueuedNotificationRow
	// showing is nil for a notice that concerns no showing.
	showing *snapshot
}

// deliverNotification returns an error to have the job retried.
func (s *Service) deliverNotification(ctx context.Context, notificationID uuid.UUID, attempt int) error {
	delivery, err := s.loadCurrentDelivery(ctx, notificationID)
	if delivery == nil {
		return err
	}
	sendError := s.sendDelivery(ctx, delivery)
	if sendError == nil {
		// A timeout or shutdown at this point must not lead to a second send.
		return s.recordSuccess(context.WithoutCancel(ctx), delivery)
	}
	channel := delivery.Notification.Channel
	if !errors.Is(sendError, errNoSMSGateway) {
		s.Logger.WarnContext(ctx, "notification send failed", "id", notificationID, "channel", channel, "attempt", attempt, "error", sendError)
	}
	if attempt <= channelPolicies[channel].retryCount && !errors.Is(sendError, ErrRejected) {
		return sendError
	}
	return s.recordFailure(context.WithoutCancel(ctx), delivery)
}

// loadCurrentDelivery returns nil if the notification is no longer queued, or is stale and now dropped.
func (s *Service) loadCurrentDelivery(ctx context.Context, notificationID uuid.UUID) (*delivery, error) {
	row, err := s.Database.GetQueuedNotification(ctx, notificationID)
	if store.IsNotFound(err) {
		return nil, nil
	}
	if err != nil {
		return nil, fmt.Errorf("get notification %s: %w", notificationID, err)
	}
	result := &delivery{GetQueuedNotificationRow: row}
	if showingID := row.Notification.ShowingID; showingID != nil {
		showing, err := loadSnapshot(ctx, s.Database.Pool, *showingID, uuid.Nil)
		if err != nil {
			return nil, err
		}
		result.showing = &showing
	}
	if result.isStale(s.Clock()) {
		return nil, setStatus(ctx, s.Database.Pool, notificationID, store.NotificationStatusDropped, nil)
	}
	return result, nil
}

func (d *delivery) isStale(now time.Time) bool {
	record, kind := d.Notification, Kind(d.Notification.Kind)
	switch {
	case !d.HasRecipient:
		return true
	case d.showing == nil:
		return false
	case record.UserID != nil && !slices.Contains(d.showing.listAgentIDs(), *record.UserID):
		return true
	case record.ConfirmationID != nil && (!d.IsAnswerOutstanding || !now.Before(d.showing.StartAt)):
		return true
	case rulesByKind[kind].isReminder && skipQuietHours(now, d.showing.location).After(now):
		return true
	default:
		return !d.showing.isNoticeCurrent(kind, record.ShowingRevision, now)
	}
}

func (s *Service) recordSuccess(ctx context.Context, delivery *delivery) error {
	record := delivery.Notification
	if err := s.markSent(ctx, record.ID); err != nil {
		return err
	}
	if record.ContactID == nil {
		return nil
	}
	changedCount, err := s.Database.MarkContactReachable(ctx, store.MarkContactReachableParams{
		ContactID: *record.ContactID, ShowingID: delivery.showing.ID,
	})
	if err != nil {
		return fmt.Errorf("mark contact %s reachable: %w", record.ContactID, err)
	}
	if changedCount == 0 {
		return nil
	}
	return event.PublishEvents(ctx, s.Database.Pool, delivery.showing.buildContactEvents()...)
}

// markSent retries after a database error, because a retry of the job would send the message again.
func (s *Service) markSent(ctx context.Context, notificationID uuid.UUID) error {
	sentAt := s.Clock()
	for attempt := 1; ; attempt++ {
		err := setStatus(ctx, s.Database.Pool, notificationID, store.NotificationStatusSent, &sentAt)
		if err == nil || attempt == maxMarkSentAttempts {
			return err
		}
		time.Sleep(markSentRetryDelay)
	}
}

func setStatus(ctx context.Context, db store.DBTX, notificationID uuid.UUID, status store.NotificationStatus, sentAt *time.Time) error {
	err := store.New(db).SetNotificationStatus(ctx, store.SetNotificationStatusParams{ID: notificationID, Status: status, SentAt: sentAt})
	if err != nil {
		return fmt.Errorf("set notification %s to %s: %w", notificationID, status, err)
	}
	return nil
}
