package notification

import (
	"context"
	"fmt"
	"strings"

	"github.com/keyhour/keyhour/server/internal/plaintext"
	"github.com/keyhour/keyhour/server/internal/secret"
	"github.com/keyhour/keyhour/server/internal/store"
)

const (
	// maxSMSRuneCount bounds the text before the link, so that a gateway never cuts the link off.
	maxSMSRuneCount      = 400
	maxSubjectRuneCount  = 150
	maxPushBodyRuneCount = 300
)

var errNoSMSGateway = fmt.Errorf("SMS_URL is not set: %w", ErrRejected)

// smsPunctuation keeps typographic characters from forcing UCS-2, which more than doubles the parts.
var smsPunctuation = strings.NewReplacer("–", "-", "—", "-", " · ", ", ", "“", `"`, "”", `"`, "‘", "'", "’", "'", "…", "...")

func (s *Service) sendDelivery(ctx context.Context, delivery *delivery) error {
	record := delivery.Notification
	if record.Channel == store.NotificationChannelPush {
		return s.Push.Send(ctx, delivery.buildPush())
	}
	if record.Channel == store.NotificationChannelSMS && s.SMS == nil {
		return errNoSMSGateway
	}
	link, err := s.createLink(ctx, delivery)
	if err != nil {
		return err
	}
	if record.Channel == store.NotificationChannelSMS {
		return secret.RedactError(s.SMS.Send(ctx, delivery.buildSMS(link)), link.token)
	}
	email, err := BuildEmail(delivery.Email, delivery.buildEmailContent(link, s.Config.SupportPhone))
	if err != nil {
		return err
	}
	return secret.RedactError(s.Email.Send(ctx, email), link.token)
}

func (d *delivery) formatSubject() string {
	subject := plaintext.JoinNonEmpty(" · ", d.Notification.Title, d.Notification.Address)
	return truncateWithEllipsis(plaintext.CollapseWhitespace(subject), maxSubjectRuneCount)
}

func (d *delivery) buildPush() Push {
	record := d.Notification
	return Push{
		UserID: *record.UserID, Kind: Kind(record.Kind), ShowingID: record.ShowingID,
		Title: d.formatSubject(), Body: truncateWithEllipsis(record.Body, maxPushBodyRuneCount),
	}
}

func (d *delivery) buildSMS(link link) SMS {
	heading := "Keyhour: " + d.formatSubject()
	if Kind(d.Notification.Kind) == KindMessage {
		heading += ", " + d.showing.formatTime()
	}
	text := smsPunctuation.Replace(truncateWithEllipsis(heading+"\n"+d.Notification.Body, maxSMSRuneCount))
	if link.url != "" {
		text += "\n" + link.label + ": " + link.url
	}
	return SMS{To: d.Phone, Text: text}
}

func (d *delivery) buildEmailContent(link link, supportPhone string) EmailContent {
	record := d.Notification
	content := EmailContent{
		Subject:     d.formatSubject(),
		Heading:     record.Title,
		Paragraphs:  []string{record.Body},
		ButtonLabel: link.label,
		ButtonURL:   link.url,
		Footnote:    "Choose how we notify you in the Keyhour app, under Profile.",
	}
	if record.ContactID != nil {
		content.Footnote = "Your listing agent asked us to keep you posted. You don't need an account."
	}
	content.Footnote += " Questions? Call " + formatPhone(supportPhone) + "."
	if record.Address != "" {
		content.Details = append(content.Details, EmailDetail{Label: "Address", Value: record.Address})
	}
	if d.showing != nil {
		content.Details = append(content.Details, EmailDetail{Label: "Showing time", Value: d.showing.formatTime()})
	}
	return content
}
