package testserver

import (
	"regexp"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"github.com/keyhour/keyhour/server/internal/httpapi/openapi"
)

var inviteLinkPattern = regexp.MustCompile(regexp.QuoteMeta(PublicURL) + `/invite/(\w+)`)

// PortalUser is a buyer or seller with the session from their invite.
type PortalUser struct {
	User
	Link openapi.ClientLink
}

// InviteBuyer adds a buyer for the agent of c.
func (c Client) InviteBuyer(name string) openapi.ClientLink {
	c.server.t.Helper()
	return DecodeBody[openapi.ClientLink](c.Post("/clients", JSON{"name": name, "email": buildEmail(name), "kind": "buyer"}))
}

// InviteSeller adds a seller of a listing that the agent of c manages.
func (c Client) InviteSeller(name, mlsNumber string) openapi.ClientLink {
	c.server.t.Helper()
	body := JSON{"name": name, "email": buildEmail(name), "kind": "seller", "mlsNumber": mlsNumber}
	return DecodeBody[openapi.ClientLink](c.Post("/clients", body))
}

// GetInviteToken returns the token in the latest invite that was delivered to address.
func (s *Server) GetInviteToken(address string) string {
	s.t.Helper()
	for _, email := range slices.Backward(s.ListEmailsTo(address)) {
		if match := inviteLinkPattern.FindStringSubmatch(email.Text); match != nil {
			return match[1]
		}
	}
	require.FailNow(s.t, "no invite was delivered to "+address)
	return ""
}

// SubmitInviteToken tries to start a session with token.
func (s *Server) SubmitInviteToken(token string) Response {
	s.t.Helper()
	return s.NewClient().Post("/auth/invite/accept", JSON{"token": token})
}

// AcceptInvite signs the client of link in with their latest invite.
func (s *Server) AcceptInvite(link openapi.ClientLink) PortalUser {
	s.t.Helper()
	session := DecodeBody[openapi.Session](s.SubmitInviteToken(s.GetInviteToken(link.Email)))
	user := User{Client: s.NewClient().WithToken(session.Token), ID: session.User.ID, Name: link.Name, Email: link.Email, Token: session.Token}
	return PortalUser{User: user, Link: link}
}

// GetPortal returns the portal of the user of c.
func (c Client) GetPortal() openapi.Portal {
	c.server.t.Helper()
	return DecodeBody[openapi.Portal](c.Get("/portal"))
}

// CompleteShowing books the next slot of an auto-approval listing and moves the clock to its end.
func (s Scenario) CompleteShowing() openapi.Showing {
	s.t.Helper()
	showing := s.ShowingAgent.BookShowing(s.MLSNumber, s.Clock.Now().Add(time.Hour))
	s.Clock.SetTime(showing.End)
	return showing
}

// SubmitFeedback gives rating on all three scales.
func (c Client) SubmitFeedback(showingID uuid.UUID, rating int, comments string) Response {
	c.server.t.Helper()
	return c.Post("/feedback", JSON{"showingId": showingID, "interest": rating, "price": rating, "condition": rating, "comments": comments})
}

// CreateFeedback completes a showing and submits its feedback.
func (s Scenario) CreateFeedback(rating int, comments string) openapi.Feedback {
	s.t.Helper()
	return DecodeBody[openapi.Feedback](s.ShowingAgent.SubmitFeedback(s.CompleteShowing().ID, rating, comments))
}

// SetFeedbackShared shares feedback with the sellers or hides it.
func (c Client) SetFeedbackShared(feedback openapi.Feedback, isShared bool) Response {
	c.server.t.Helper()
	return c.Patch("/feedback/"+feedback.ID.String(), JSON{"shared": isShared})
}
