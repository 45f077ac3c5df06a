package api_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"github.com/keyhour/keyhour/server/internal/account"
	"github.com/keyhour/keyhour/server/internal/httpapi/openapi"
	"github.com/keyhour/keyhour/server/test/testserver"
)

func startAccountInviteSession(t *testing.T, server *testserver.Server, user testserver.User) testserver.Client {
	t.Helper()
	var session account.Session
	require.NoError(t, server.Database.RunTransaction(t.Context(), func(tx pgx.Tx) (err error) {
		session, err = server.App.Accounts.StartInviteSession(t.Context(), tx, user.ID)
		return err
	}))
	return server.NewClient().WithToken(session.Token)
}

func TestAccountSignOutRevokesOnlyItsSession(t *testing.T) {
	server, agent := startAccountServer(t)
	otherSession := server.SignInWithCode(agent.Email)

	agent.Post("/auth/logout", nil).RequireSuccess()

	agent.Get("/me").RequireError(http.StatusUnauthorized, "unauthenticated")
	otherSession.Get("/me").RequireSuccess()
}

func TestAccountOperatorSignOutLeavesAgentSignedIn(t *testing.T) {
	server, agent := startAccountServer(t)
	operator := server.CreateOperator("Dana Ortiz")

	operator.OnBehalfOf(agent).Post("/auth/logout", nil).RequireSuccess()

	operator.Get("/me").RequireError(http.StatusUnauthorized, "unauthenticated")
	agent.Get("/me").RequireSuccess()
}

func TestAccountUnusedSessionExpiresAfterThirtyDays(t *testing.T) {
	server, agent := startAccountServer(t)

	server.Clock.AdvanceTime(30 * 24 * time.Hour)

	agent.Get("/me").RequireError(http.StatusUnauthorized, "unauthenticated")
}

func TestAccountSessionRenewsWithUse(t *testing.T) {
	server, agent := startAccountServer(t)

	for range 2 {
		server.Clock.AdvanceTime(29 * 24 * time.Hour)
		agent.Get("/me").RequireSuccess()
	}
}

func TestAccountTokenWithSignatureOfAnotherTokenIsRefused(t *testing.T) {
	server, agent := startAccountServer(t)
	segments := strings.Split(agent.Token, ".")
	segments[2] = strings.Split(server.CreateAgent("Marcus Chen").Token, ".")[2]

	response := server.NewClient().WithToken(strings.Join(segments, ".")).Get("/me")

	response.RequireError(http.StatusUnauthorized, "unauthenticated")
}

func TestAccountInviteSessionSeesOnlyNameAndEmailOfAgent(t *testing.T) {
	server, agent := startAccountServer(t)

	actual := startAccountInviteSession(t, server, agent).GetProfile()

	expected := openapi.User{ID: agent.ID, Role: "client", Name: agent.Name, Email: agent.Email, SupportPhone: "+18005550100"}
	assert.Equal(t, expected, actual)
}

func TestAccountWritesAreAudited(t *testing.T) {
	server, agent := startPasswordServer(t)
	session := server.SignInWithCode(agent.Email)
	session.Patch("/me", testserver.JSON{"notifyPush": false}).RequireSuccess()
	session.Post("/auth/logout", nil).RequireSuccess()

	for _, action := range []string{"password.set", "code.request", "session.create", "profile.update", "session.revoke"} {
		assert.Equal(t, 1, server.CountRows("audit_log WHERE action = $1 AND entity_id = $2", action, agent.ID.String()), action)
	}
}
