package testserver

import (
	"testing"

	"github.com/keyhour/keyhour/server/internal/httpapi/openapi"
	"github.com/keyhour/keyhour/server/test/testsmtp"
)

// NewRemoteClient returns a client without a session for a server in another process.
func NewRemoteClient(t *testing.T, serverURL string) Client {
	return (&Server{URL: serverURL, t: t}).NewClient()
}

// SignInOverSMTP signs in with the code that smtpServer receives. It must be the first message to email.
func (c Client) SignInOverSMTP(smtpServer *testsmtp.Server, email string) User {
	c.server.t.Helper()
	c.Post("/auth/code/request", JSON{"email": email}).RequireSuccess()
	code := signInCodePattern.FindString(smtpServer.WaitForMessageTo(c.server.t, email).Text)
	session := DecodeBody[openapi.Session](c.server.SubmitCode(email, code))
	return User{Client: c.WithToken(session.Token), ID: session.User.ID, Email: email, Token: session.Token}
}
