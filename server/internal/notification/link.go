package notification

import (
	"cmp"
	"context"
	"fmt"

	"github.com/google/uuid"

	"github.com/keyhour/keyhour/server/internal/secret"
	"github.com/keyhour/keyhour/server/internal/store"
)

const confirmationLinkLabel = "Confirm or decline"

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

func buildShowingLink(publicURL string, record store.Notification) link {
	if record.ShowingID == nil {
		return link{}
	}
	label := cmp.Or(showingLinkLabels[Kind(record.Kind)], "Open the showing")
	if record.ConfirmationID != nil {
		label = "Answer the request"
	}
	return link{label: label, url: BuildShowingURL(publicURL, *record.ShowingID)}
}

// BuildShowingURL returns the page that opens a showing in the app. Email and calendar apps do not link
// the app's own scheme.
func BuildShowingURL(publicURL string, showingID uuid.UUID) string {
	return publicURL + "/open/showing/" + showingID.String()
}
