package notification

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/riverqueue/river"

	"github.com/keyhour/keyhour/server/internal/event"
	"github.com/keyhour/keyhour/server/internal/store"
)

// wording is the text of a notice. Each channel adds the address in its own way. It names dates,
// never "today" or "tomorrow", because it stays in the inbox.
type wording struct {
	title string
	body  string
}

// notice is what one recipient is told, on any number of channels.
type notice struct {
	wording
	kind           Kind
	mlsNumber      string
	address        string
	showingID      *uuid.UUID
	revision       int
	confirmationID *uuid.UUID
}

// batch collects the writes of one event, so that their round trips do not grow with its recipients.
type batch struct {
	now           time.Time
	entries       []store.UpsertInboxEntriesParams
	notifications []store.InsertNotificationsParams
	jobs          []river.InsertManyParams
	envelopes     []event.Envelope
}

func (b *batch) addNotice(to recipient, notice notice) {
	if !to.IsContact {
		b.addInboxEntry(to, notice, true)
	}
	b.addDeliveries(to, notice)
}

func (b *batch) addInboxEntry(to recipient, notice notice, isUnread bool) {
	b.entries = append(b.entries, store.UpsertInboxEntriesParams{
		ID: store.GenerateID(), UserID: to.ID, Kind: string(notice.kind.getInboxKind()), Title: notice.title, Body: notice.body,
		MLSNumber: notice.mlsNumber, ShowingID: notice.showingID, IsUnread: isUnread, At: b.now,
	})
	b.envelopes = append(b.envelopes, event.NewEnvelope(event.TopicInbox, "", to.ID))
}

func (b *batch) addDeliveries(to recipient, notice notice) {
	record := store.InsertNotificationsParams{
		NoticeID: store.GenerateID(), Kind: string(notice.kind), Title: notice.title, Body: notice.body, Address: notice.address,
		ShowingID: notice.showingID, ShowingRevision: notice.revision, ConfirmationID: notice.confirmationID,
	}
	if to.IsContact {
		record.ContactID = &to.ID
	} else {
		record.UserID = &to.ID
	}
	if to.NotifyPush {
		b.addDelivery(record, store.NotificationChannelPush)
	}
	if to.NotifySMS {
		b.addDelivery(record, store.NotificationChannelSMS)
	}
	if to.NotifyEmail {
		b.addDelivery(record, store.NotificationChannelEmail)
	}
}

func (b *batch) addDelivery(record store.InsertNotificationsParams, channel store.NotificationChannel) {
	record.ID, record.Channel, record.CreatedAt = store.GenerateID(), channel, b.now
	b.notifications = append(b.notifications, record)
	b.jobs = append(b.jobs, river.InsertManyParams{
		Args:       deliveryArgs{NotificationID: record.ID},
		InsertOpts: &river.InsertOpts{Queue: channelPolicies[channel].queue},
	})
}

func (s *Service) saveBatch(ctx context.Context, tx pgx.Tx, batch *batch) error {
	if len(batch.entries) > 0 {
		if err := store.New(tx).UpsertInboxEntries(ctx, batch.entries).Close(); err != nil {
			return fmt.Errorf("write %d inbox entries: %w", len(batch.entries), err)
		}
	}
	if len(batch.notifications) > 0 {
		if err := store.New(tx).InsertNotifications(ctx, batch.notifications).Close(); err != nil {
			return fmt.Errorf("insert %d notifications: %w", len(batch.notifications), err)
		}
	}
	if len(batch.jobs) > 0 {
		if _, err := s.Queue.InsertManyTx(ctx, tx, batch.jobs); err != nil {
			return fmt.Errorf("enqueue %d notification jobs: %w", len(batch.jobs), err)
		}
	}
	return event.PublishEvents(ctx, tx, batch.envelopes...)
}
