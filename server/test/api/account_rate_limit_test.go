package api_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"github.com/keyhour/keyhour/server/internal/app"
	"github.com/keyhour/keyhour/server/internal/config"
	"github.com/keyhour/keyhour/server/test/testserver"
)

func submitFiveWrongPasswords(server *testserver.Server, email string) {
	for range 5 {
		server.SubmitPassword(email, "wrong password").RequireError(http.StatusUnauthorized, "invalid_credentials")
	}
}

func trustLoopbackProxy(settings *config.Config, _ *app.Dependencies) {
	settings.TrustedProxies = []string{"127.0.0.1"}
}

func requestCodeFromAddress(server *testserver.Server, clientIP string) testserver.Response {
	client := server.NewClient().WithHeader("X-Forwarded-For", clientIP)
	return client.Post("/auth/code/request", testserver.JSON{"email": unknownAccountEmail})
}

func exhaustNetworkLimit(server *testserver.Server, clientIP string) {
	requestCodeFromAddress(server, clientIP).RequireSuccess()
	server.ExecuteSQL("UPDATE rate_limits SET attempt_count = 299 WHERE subject <> $1", unknownAccountEmail)
	requestCodeFromAddress(server, clientIP).RequireSuccess()
}

func TestAccountSixthCodeRequestIsLimitedForKnownAndUnknownEmail(t *testing.T) {
	server, agent := startAccountServer(t)

	for _, email := range []string{agent.Email, unknownAccountEmail} {
		actual := countConcurrentSignIns(6, func() testserver.Response {
			return server.NewClient().Post("/auth/code/request", testserver.JSON{"email": email})
		})
		assert.Equal(t, map[int]int{http.StatusNoContent: 5, http.StatusTooManyRequests: 1}, actual, email)
	}
}

func TestAccountConcurrentWrongPasswordsAreLimitedForKnownAndUnknownEmail(t *testing.T) {
	server, agent := startPasswordServer(t)

	for _, email := range []string{agent.Email, unknownAccountEmail} {
		actual := countConcurrentSignIns(8, func() testserver.Response { return server.SubmitPassword(email, "wrong password") })
		assert.Equal(t, map[int]int{http.StatusUnauthorized: 5, http.StatusTooManyRequests: 3}, actual, email)
	}
}

func TestAccountPasswordLimitAppliesOnEveryInstance(t *testing.T) {
	server, agent := startPasswordServer(t)

	submitFiveWrongPasswords(server, agent.Email)

	server.StartInstance().SubmitPassword(agent.Email, accountPassword).RequireError(http.StatusTooManyRequests, "rate_limited")
}

func TestAccountPasswordLimitEndsAfterFifteenMinutes(t *testing.T) {
	server, agent := startPasswordServer(t)
	submitFiveWrongPasswords(server, agent.Email)

	server.Clock.AdvanceTime(15 * time.Minute)

	server.SubmitPassword(agent.Email, accountPassword).RequireSuccess()
}

func TestAccountPasswordLimitEndsWithPasswordReset(t *testing.T) {
	server, agent := startPasswordServer(t)
	submitFiveWrongPasswords(server, agent.Email)

	server.SignInWithCode(agent.Email).Put("/me/password", testserver.JSON{"password": "new password"}).RequireSuccess()

	server.SubmitPassword(agent.Email, "new password").RequireSuccess()
}

func TestAccountSuccessfulSignInsAreNotLimited(t *testing.T) {
	server, agent := startPasswordServer(t)

	for range 6 {
		server.SubmitPassword(agent.Email, accountPassword).RequireSuccess()
	}
}

func TestAccountNetworkLimitAppliesToOneAddress(t *testing.T) {
	server := testserver.StartServer(t, trustLoopbackProxy)

	exhaustNetworkLimit(server, "203.0.113.7")

	requestCodeFromAddress(server, "203.0.113.7").RequireError(http.StatusTooManyRequests, "rate_limited")
	requestCodeFromAddress(server, "203.0.113.8").RequireSuccess()
}

func TestAccountNetworkLimitCoversWholeIPv6Prefix(t *testing.T) {
	server := testserver.StartServer(t, trustLoopbackProxy)

	exhaustNetworkLimit(server, "2001:db8::1")

	requestCodeFromAddress(server, "2001:db8::2").RequireError(http.StatusTooManyRequests, "rate_limited")
}

func TestAccountNetworkLimitIgnoresHeaderFromUntrustedProxy(t *testing.T) {
	server := testserver.StartServer(t)

	exhaustNetworkLimit(server, "203.0.113.7")

	requestCodeFromAddress(server, "203.0.113.8").RequireError(http.StatusTooManyRequests, "rate_limited")
}
