package inbox

import (
	"context"
	"fmt"
	"strings"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"github.com/keyhour/keyhour/server/internal/audit"
	"github.com/keyhour/keyhour/server/internal/idempotency"
	"github.com/keyhour/keyhour/server/internal/identity"
	"github.com/keyhour/keyhour/server/internal/notification"
	"github.com/keyhour/keyhour/server/internal/pagination"
	"github.com/keyhour/keyhour/server/internal/showing"
	"github.com/keyhour/keyhour/server/internal/store"
)

// Message is a message with the names of its sender and of the operator who wrote it, if any.
type Message = store.ListMessagesRow

// MessageInput is a new message in a showing's thread.
type MessageInput struct {
	ShowingID uuid.UUID
	Text      string
}

// ListMessages returns a showing's thread to either of its agents, newest first. For any other agent
// it is NotFound.
func (s *Service) ListMessages(ctx context.Context, actor identity.Actor, showingID uuid.UUID, page pagination.Request) (pagination.Page[Message], error) {
	if _, err := s.Showings.LoadRecord(ctx, s.Database.Pool, actor, showingID); err != nil {
		return pagination.Page[Message]{}, err
	}
	cursor, err := pagination.DecodeCursor(page, pagination.MaxTimeKey)
	if err != nil {
		return pagination.Page[Message]{}, err
	}
	messages, err := s.Database.ListMessages(ctx, store.ListMessagesParams{
		ShowingID: showingID, CursorTime: cursor.Time, CursorID: cursor.ID, RowLimit: page.RowLimit(),
	})
	if err != nil {
		return pagination.Page[Message]{}, fmt.Errorf("list messages of showing %s: %w", showingID, err)
	}
	return pagination.NewPage(page, messages, func(row Message) pagination.TimeKey {
		return pagination.TimeKey{Time: row.Message.SentAt, ID: row.Message.ID}
	})
}

// SendMessage adds a message from either agent of a showing and notifies the other. For any other agent
// it is NotFound. A repeat with the same idempotencyKey returns the first message.
func (s *Service) SendMessage(ctx context.Context, actor identity.Actor, input MessageInput, idempotencyKey string) (Message, error) {
	var row store.GetMessageRow
	err := s.Database.RunTransaction(ctx, func(tx pgx.Tx) error {
		record, err := s.Showings.LockRecord(ctx, tx, actor, input.ShowingID)
		if err != nil {
			return err
		}
		claim, err := idempotency.ClaimKey(ctx, tx, actor, idempotencyKey, input, s.Clock())
		if err != nil {
			return err
		}
		if !claim.IsRepeat {
			if err := s.insertMessage(ctx, tx, actor, record, claim.EntityID, strings.TrimSpace(input.Text)); err != nil {
				return err
			}
		}
		row, err = store.New(tx).GetMessage(ctx, claim.EntityID)
		return err
	})
	return Message(row), err
}

func (s *Service) insertMessage(ctx context.Context, tx pgx.Tx, actor identity.Actor, record showing.Record, messageID uuid.UUID, text string) error {
	if err := record.RequireAction(showing.ActionMessage); err != nil {
		return err
	}
	message := store.InsertMessageParams{ID: messageID, ShowingID: record.ID, SenderID: actor.AgentID, Text: text, SentAt: s.Clock()}
	if actor.IsOperatorForAgent() {
		message.OperatorID = &actor.UserID
	}
	if err := store.New(tx).InsertMessage(ctx, message); err != nil {
		return fmt.Errorf("insert message of showing %s: %w", record.ID, err)
	}
	entry := audit.Entry{Action: audit.MessageSend, EntityID: messageID.String(), MLSNumber: record.MLSNumber, At: message.SentAt}
	if err := audit.RecordEntry(ctx, tx, actor, entry); err != nil {
		return err
	}
	return s.Notifications.EnqueueShowingEvent(ctx, tx, actor, notification.ShowingEvent{
		ShowingID: record.ID, Kind: notification.KindMessage, Text: text,
	})
}
