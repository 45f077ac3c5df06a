package notification

import (
	"context"
	"fmt"

	"github.com/jackc/pgx/v5"

	"github.com/keyhour/keyhour/server/internal/identity"
	"github.com/keyhour/keyhour/server/internal/store"
)

// recordFailure ends a delivery and takes the next step: email after SMS, and after a contact's last
// channel a notice to the listing agent.
func (s *Service) recordFailure(ctx context.Context, delivery *delivery) error {
	record := delivery.Notification
	return s.Database.RunTransaction(ctx, func(tx pgx.Tx) error {
		// Two channels that fail at once would each see the other as still queued.
		if err := store.New(tx).LockNotice(ctx, record.NoticeID); err != nil {
			return fmt.Errorf("lock notice %s: %w", record.NoticeID, err)
		}
		// A notification that was dropped during its last attempt needs no fallback.
		if failedCount, err := store.New(tx).FailQueuedNotification(ctx, record.ID); err != nil || failedCount == 0 {
			return err
		}
		outcome, err := store.New(tx).GetNoticeOutcome(ctx, record.NoticeID)
		switch {
		case err != nil:
			return fmt.Errorf("get outcome of notice %s: %w", record.NoticeID, err)
		case record.Channel == store.NotificationChannelSMS && delivery.Email != "" && !outcome.HasEmail:
			return s.enqueueEmailFallback(ctx, tx, record)
		case record.ContactID != nil && outcome.HasFailed:
			return s.reportUnreachableContact(ctx, tx, delivery)
		default:
			return nil
		}
	})
}

func (s *Service) enqueueEmailFallback(ctx context.Context, tx pgx.Tx, sms store.Notification) error {
	batch := &batch{now: s.Clock()}
	batch.addDelivery(store.InsertNotificationsParams{
		NoticeID: sms.NoticeID, UserID: sms.UserID, ContactID: sms.ContactID,
		Kind: sms.Kind, Title: sms.Title, Body: sms.Body, Address: sms.Address,
		ShowingID: sms.ShowingID, ShowingRevision: sms.ShowingRevision, ConfirmationID: sms.ConfirmationID,
	}, store.NotificationChannelEmail)
	return s.saveBatch(ctx, tx, batch)
}

// reportUnreachableContact notifies the listing agent once per showing, until the contact is reached.
func (s *Service) reportUnreachableContact(ctx context.Context, tx pgx.Tx, delivery *delivery) error {
	record, newID := delivery.Notification, store.GenerateID()
	storedID, err := store.New(tx).MarkContactUnreachable(ctx, store.MarkContactUnreachableParams{
		ID: newID, ShowingID: delivery.showing.ID, ContactID: *record.ContactID, NoticeBody: record.Body, FailedAt: s.Clock(),
	})
	if isContactRemoved := store.IsNotFound(err); isContactRemoved {
		return nil
	}
	if err != nil {
		return fmt.Errorf("mark contact %s unreachable: %w", record.ContactID, err)
	}
	if storedID != newID {
		return nil
	}
	return s.EnqueueShowingEvent(ctx, tx, identity.System, ShowingEvent{
		ShowingID: delivery.showing.ID, Kind: KindContactUnreachable, Text: delivery.Name,
	})
}
