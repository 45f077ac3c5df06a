package testserver

import (
	"regexp"

	"github.com/stretchr/testify/require"

	"github.com/keyhour/keyhour/server/internal/httpapi/openapi"
)

var signInCodePattern = regexp.MustCompile(`\b\d{6}\b`)

// RequestSignInCode requests a code for email and returns it as delivered.
func (s *Server) RequestSignInCode(email string) string {
	s.t.Helper()
	s.NewClient().Post("/auth/code/request", JSON{"email": email}).RequireSuccess()
	return s.ReadSignInCode(email)
}

// ReadSignInCode returns the code in the latest message to email.
func (s *Server) ReadSignInCode(email string) string {
	s.t.Helper()
	messages := s.ListEmailsTo(email)
	require.NotEmpty(s.t, messages, "no email to %s", email)
	code := signInCodePattern.FindString(messages[len(messages)-1].Text)
	require.NotEmpty(s.t, code, "the latest email to %s has no code", email)
	return code
}

// SubmitCode sends a sign-in request with code.
func (s *Server) SubmitCode(email, code string) Response {
	s.t.Helper()
	return s.NewClient().Post("/auth/code/verify", JSON{"email": email, "code": code})
}

// SubmitPassword sends a sign-in request with password.
func (s *Server) SubmitPassword(email, password string) Response {
	s.t.Helper()
	return s.NewClient().Post("/auth/login", JSON{"email": email, "password": password})
}

// SignInWithCode returns a client with a new session of the account of email.
func (s *Server) SignInWithCode(email string) Client {
	s.t.Helper()
	session := DecodeBody[openapi.Session](s.SubmitCode(email, s.RequestSignInCode(email)))
	return s.NewClient().WithToken(session.Token)
}

// GetProfile returns the body of GET /me.
func (c Client) GetProfile() openapi.User {
	c.server.t.Helper()
	return DecodeBody[openapi.User](c.Get("/me"))
}
