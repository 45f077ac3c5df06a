package api_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"github.com/keyhour/keyhour/server/internal/httpapi/openapi"
	"github.com/keyhour/keyhour/server/test/testserver"
)

const accountPassword = "first password"

func startPasswordServer(t *testing.T) (*testserver.Server, testserver.User) {
	t.Helper()
	server, agent := startAccountServer(t)
	agent.Put("/me/password", testserver.JSON{"password": accountPassword}).RequireSuccess()
	return server, agent
}

func TestAccountPasswordSignInIgnoresEmailCaseAndSpacing(t *testing.T) {
	server, agent := startPasswordServer(t)

	session := testserver.DecodeBody[openapi.Session](server.SubmitPassword(" Priya.Nair@EXAMPLE.com ", accountPassword))

	assert.Equal(t, agent.ID, server.NewClient().WithToken(session.Token).GetProfile().ID)
}

func TestAccountPasswordFailuresAreIndistinguishable(t *testing.T) {
	server, agent := startPasswordServer(t)
	agentWithoutPassword := server.CreateAgent("Marcus Chen")

	expected := server.SubmitPassword(agent.Email, "wrong password")

	expected.RequireError(http.StatusUnauthorized, "invalid_credentials")
	assert.Equal(t, expected.Body, server.SubmitPassword(unknownAccountEmail, "wrong password").Body)
	assert.Equal(t, expected.Body, server.SubmitPassword(agentWithoutPassword.Email, "wrong password").Body)
}

func TestAccountPasswordChangeRequiresCurrentPassword(t *testing.T) {
	_, agent := startPasswordServer(t)

	assert.True(t, agent.GetProfile().RequiresCurrentPassword)
	for _, currentPassword := range []string{"", "wrong password"} {
		body := testserver.JSON{"password": "new password", "currentPassword": currentPassword}
		agent.Put("/me/password", body).RequireInvalidField("currentPassword")
	}
}

func TestAccountWrongCurrentPasswordsAreLimited(t *testing.T) {
	_, agent := startPasswordServer(t)
	body := testserver.JSON{"password": "new password", "currentPassword": "wrong password"}

	actual := countConcurrentSignIns(6, func() testserver.Response { return agent.Put("/me/password", body) })

	assert.Equal(t, map[int]int{http.StatusBadRequest: 5, http.StatusTooManyRequests: 1}, actual)
}

func TestAccountPasswordChangeReplacesPassword(t *testing.T) {
	server, agent := startPasswordServer(t)

	agent.Put("/me/password", testserver.JSON{"password": "new password", "currentPassword": accountPassword}).RequireSuccess()

	server.SubmitPassword(agent.Email, "new password").RequireSuccess()
	server.SubmitPassword(agent.Email, accountPassword).RequireError(http.StatusUnauthorized, "invalid_credentials")
}

func TestAccountPasswordChangeRevokesOnlyOtherSessions(t *testing.T) {
	server, agent := startAccountServer(t)
	otherSession := server.SignInWithCode(agent.Email)

	agent.Put("/me/password", testserver.JSON{"password": accountPassword}).RequireSuccess()

	agent.Get("/me").RequireSuccess()
	otherSession.Get("/me").RequireError(http.StatusUnauthorized, "unauthenticated")
}

func TestAccountCodeSessionResetsPasswordWithoutCurrentPassword(t *testing.T) {
	server, agent := startPasswordServer(t)

	codeSession := server.SignInWithCode(agent.Email)

	assert.False(t, codeSession.GetProfile().RequiresCurrentPassword)
	codeSession.Put("/me/password", testserver.JSON{"password": "new password"}).RequireSuccess()
}

func TestAccountOldCodeSessionRequiresCurrentPassword(t *testing.T) {
	server, agent := startPasswordServer(t)
	codeSession := server.SignInWithCode(agent.Email)

	server.Clock.AdvanceTime(15 * time.Minute)

	codeSession.Put("/me/password", testserver.JSON{"password": "new password"}).RequireInvalidField("currentPassword")
}

func TestAccountPasswordOutsideLengthLimitsNamesField(t *testing.T) {
	_, agent := startAccountServer(t)

	for _, password := range []string{"short", strings.Repeat("é", 37)} {
		agent.Put("/me/password", testserver.JSON{"password": password}).RequireInvalidField("password")
	}
}

func TestAccountLongestPasswordDoesNotMatchWithSuffix(t *testing.T) {
	server, agent := startAccountServer(t)
	password := strings.Repeat("a", 72)
	agent.Put("/me/password", testserver.JSON{"password": password}).RequireSuccess()

	server.SubmitPassword(agent.Email, password+"b").RequireError(http.StatusUnauthorized, "invalid_credentials")
}
