package testserver

import (
	"net/http/httptest"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"github.com/keyhour/keyhour/server/internal/app"
	"github.com/keyhour/keyhour/server/internal/config"
	"github.com/keyhour/keyhour/server/internal/mls"
	"github.com/keyhour/keyhour/server/internal/store"
	"github.com/keyhour/keyhour/server/test/fakemls"
)

// WithFeed makes the instance read feed over HTTP with the production client.
func WithFeed(t *testing.T, feed *fakemls.Server) Option {
	return func(settings *config.Config, dependencies *app.Dependencies) {
		feedServer := httptest.NewServer(feed)
		t.Cleanup(feedServer.Close)
		feed.Configure(settings, feedServer.URL)
		require.NoError(t, dependencies.ConnectFeed(*settings))
	}
}

// SyncFeed runs a sync that must succeed.
func (s *Server) SyncFeed() mls.Report {
	s.t.Helper()
	report, err := s.App.MLS.SyncFeed(s.t.Context(), mls.SyncOptions{})
	require.NoError(s.t, err)
	return report
}

// SignInMember signs in the account that a sync created for member.
func (s *Server) SignInMember(member fakemls.Record) User {
	s.t.Helper()
	var userID uuid.UUID
	var email string
	row := s.Database.Pool.QueryRow(s.t.Context(), `SELECT id, email FROM users WHERE member_key = $1`, member["MemberKey"])
	require.NoError(s.t, row.Scan(&userID, &email))
	token := s.CreateSession(userID, store.SignInMethodPassword)
	return User{Client: s.NewClient().WithToken(token), ID: userID, Email: email, Token: token}
}
