package notification

import (
	"cmp"
	"context"
	"fmt"
	"strings"

	"github.com/keyhour/keyhour/server/internal/plaintext"
	"github.com/keyhour/keyhour/server/internal/secret"
	"github.com/keyhour/keyhour/server/internal/store"
)

const (
	// maxSMSRuneCount bounds the text before the link, so that a gateway never cuts the link off.
	maxSMSRuneCount       = 400
	maxSubjectRuneCount   = 150
	maxPushBodyRuneCount  = 300
	confirmationLinkLabel = "Confirm or decline"
)

var errNoSMSGateway = fmt.Errorf("SMS_URL is not set: %w", ErrRejected)

// smsPunctuation keeps typographic characters from forcing UCS-2, which more than doubles the parts.
var smsPunctuation = strings.NewReplacer("–", "-", "—", "-", " · ", ", ", "“", `"`, "”", `"`, "‘", "'", "’", "'", "…", "...")

var showingLinkLabels = map[Kind]string{
	KindMessage:           "Reply in Keyhour",
	KindProposed:          "Accept or decline",
	KindFeedbackRequested: "Give feedback",
	KindFeedbackReceived:  "Read the feedback",
}

// link is the next step of a notice. Its zero value is no link.
type link struct {
	label string
	url   string
	// token is the secret in url, if any.
	token string
}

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

// createLink stores a new token's hash for a contact who must answer. The token itself exists only in
// the message.
func (s *Service) createLink(ctx context.Context, delivery *delivery) (link, error) {
	record := delivery.Notification
	if record.UserID != nil {
		return buildShowingLink(s.Config.PublicURL, record), nil
	}
	if record.ConfirmationID == nil {
		return link{}, nil
	}
	token, tokenHash := secret.GenerateToken()
	insertedCount, err := s.Database.InsertContactToken(ctx, store.InsertContactTokenParams{
		TokenHash: tokenHash, ConfirmationID: *record.ConfirmationID, CreatedAt: s.Clock(),
		ContactID: *record.ContactID, Phone: delivery.Phone, Email: delivery.Email,
	})
	if err != nil {
		return link{}, fmt.Errorf("insert token of confirmation %s: %w", record.ConfirmationID, err)
	}
	if insertedCount == 0 {
		return link{}, fmt.Errorf("contact %s changed during the delivery", record.ContactID)
	}
	return link{label: confirmationLinkLabel, url: s.Config.PublicURL + "/confirm/" + token, token: token}, nil
}

// buildShowingLink leads into the app through a page, because email clients link no custom scheme.
func buildShowingLink(publicURL string, record store.Notification) link {
	if record.ShowingID == nil {
		return link{}
	}
	label := cmp.Or(showingLinkLabels[Kind(record.Kind)], "Open the showing")
	if record.ConfirmationID != nil {
		label = "Answer the request"
	}
	return link{label: label, url: publicURL + "/open/showing/" + record.ShowingID.String()}
}

func (d *delivery) formatSubject() string {
	subject := joinNonEmpty(" · ", d.Notification.Title, d.Notification.Address)
	return truncateText(plaintext.CollapseWhitespace(subject), maxSubjectRuneCount)
}

func (d *delivery) buildPush() Push {
	record := d.Notification
	return Push{
		UserID: *record.UserID, Kind: Kind(record.Kind), ShowingID: record.ShowingID,
		Title: d.formatSubject(), Body: truncateText(record.Body, maxPushBodyRuneCount),
	}
}

func (d *delivery) buildSMS(link link) SMS {
	heading := "Keyhour: " + d.formatSubject()
	if Kind(d.Notification.Kind) == KindMessage {
		heading += ", " + d.showing.formatTime()
	}
	text := smsPunctuation.Replace(truncateText(heading+"\n"+d.Notification.Body, maxSMSRuneCount))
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
