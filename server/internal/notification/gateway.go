package notification

import (
	"context"
	"errors"

	"github.com/google/uuid"
)

// ErrRejected is wrapped by the error of a send that no retry can fix.
var ErrRejected = errors.New("message rejected")

// Email is one message to one address, with a text and an HTML part.
type Email struct {
	To      string
	Subject string
	Text    string
	HTML    string
}

// EmailSender delivers email.
type EmailSender interface {
	Send(ctx context.Context, email Email) error
}

// SMS is one text message to a number in E.164.
type SMS struct {
	To   string
	Text string
}

// SMSSender delivers text messages.
type SMSSender interface {
	Send(ctx context.Context, sms SMS) error
}

// Push is one notification for a user's phone.
type Push struct {
	UserID uuid.UUID
	Kind   Kind
	Title  string
	Body   string
	// ShowingID is the showing that a tap opens, if any.
	ShowingID *uuid.UUID
}

// PushGateway delivers notifications to the app.
type PushGateway interface {
	Register(ctx context.Context, userID uuid.UUID, token string) error
	Send(ctx context.Context, push Push) error
}
