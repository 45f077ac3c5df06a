package testserver

import (
	"regexp"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"github.com/keyhour/keyhour/server/internal/httpapi/openapi"
)

var confirmationPathPattern = regexp.MustCompile(`/confirm/\w+`)

// GetShowing returns a showing that c must be allowed to see.
func (c Client) GetShowing(showingID uuid.UUID) openapi.Showing {
	c.server.t.Helper()
	return DecodeBody[openapi.Showing](c.Get("/showings/" + showingID.String()))
}

// PostShowingAction sends body to a route below a showing, such as "cancel".
func (c Client) PostShowingAction(showingID uuid.UUID, route string, body any) Response {
	c.server.t.Helper()
	return c.Post("/showings/"+showingID.String()+"/"+route, body)
}

// DecideShowing submits "yes" or "no".
func (c Client) DecideShowing(showingID uuid.UUID, decision string) Response {
	c.server.t.Helper()
	return c.PostShowingAction(showingID, "decision", JSON{"decision": decision})
}

// RescheduleShowing requests 30 minutes at start.
func (c Client) RescheduleShowing(showingID uuid.UUID, start time.Time) Response {
	c.server.t.Helper()
	return c.PostShowingAction(showingID, "reschedule", JSON{"start": start, "durationMin": 30})
}

// GetConfirmationPath runs the due jobs and returns the path of the latest link emailed to contact.
func (s *Server) GetConfirmationPath(contact Contact) string {
	s.t.Helper()
	for _, email := range slices.Backward(s.ListEmailsTo(contact.Email)) {
		if path := confirmationPathPattern.FindString(email.Text); path != "" {
			return path
		}
	}
	require.FailNow(s.t, "no email to "+contact.Email+" contains a confirmation link")
	return ""
}
