package outbox

import (
	"context"
	"fmt"
	"log/slog"

	"github.com/keyhour/keyhour/server/internal/notification"
	"github.com/keyhour/keyhour/server/internal/store"
)

// EmailSender records every email.
type EmailSender struct {
	Outbox *Outbox
}

// Send implements notification.EmailSender.
func (s EmailSender) Send(_ context.Context, email notification.Email) error {
	s.Outbox.addMessage(Message{Channel: "email", To: email.To, Subject: email.Subject, Text: email.Text, HTML: email.HTML})
	return nil
}

// SMSSender records every text message, but rejects those to RejectedPhone.
type SMSSender struct {
	Outbox        *Outbox
	RejectedPhone string
}

// Send implements notification.SMSSender.
func (s SMSSender) Send(_ context.Context, sms notification.SMS) error {
	if sms.To == s.RejectedPhone {
		return fmt.Errorf("the fake SMS gateway refuses %s: %w", sms.To, notification.ErrRejected)
	}
	s.Outbox.addMessage(Message{Channel: "sms", To: sms.To, Text: sms.Text})
	return nil
}

// PushGateway records and logs every push, then passes it to the gateway that reaches the running app.
type PushGateway struct {
	notification.PushGateway
	Outbox   *Outbox
	Database *store.Database
	Logger   *slog.Logger
}

// Send implements notification.PushGateway.
func (g PushGateway) Send(ctx context.Context, push notification.Push) error {
	var email string
	if err := g.Database.Pool.QueryRow(ctx, "SELECT email FROM users WHERE id = $1", push.UserID).Scan(&email); err != nil {
		return fmt.Errorf("get email of user %s: %w", push.UserID, err)
	}
	g.Outbox.addMessage(Message{Channel: "push", To: email, Subject: push.Title, Text: push.Body})
	g.Logger.InfoContext(ctx, "push", "to", email, "title", push.Title)
	return g.PushGateway.Send(ctx, push)
}
