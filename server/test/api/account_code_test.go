package api_test

import (
	"net/http"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"github.com/keyhour/keyhour/server/internal/httpapi/openapi"
	"github.com/keyhour/keyhour/server/test/testserver"
)

const unknownAccountEmail = "nobody@example.com"

func startAccountServer(t *testing.T) (*testserver.Server, testserver.User) {
	t.Helper()
	server := testserver.StartServer(t)
	return server, server.CreateAgent("Priya Nair")
}

func buildWrongCode(code string) string {
	if code == "000000" {
		return "111111"
	}
	return "000000"
}

func countConcurrentSignIns(requestCount int, sendRequest func() testserver.Response) map[int]int {
	statuses := make([]int, requestCount)
	var group sync.WaitGroup
	for index := range statuses {
		group.Go(func() { statuses[index] = sendRequest().Status })
	}
	group.Wait()
	countsByStatus := map[int]int{}
	for _, status := range statuses {
		countsByStatus[status]++
	}
	return countsByStatus
}

func TestAccountCodeStartsSession(t *testing.T) {
	server, agent := startAccountServer(t)

	session := testserver.DecodeBody[openapi.Session](server.SubmitCode(agent.Email, server.RequestSignInCode(agent.Email)))

	assert.Equal(t, agent.ID, session.User.ID)
	assert.Equal(t, session.User, server.NewClient().WithToken(session.Token).GetProfile())
}

func TestAccountCodeAcceptsTypedSpacingAndCase(t *testing.T) {
	server, agent := startAccountServer(t)
	server.NewClient().Post("/auth/code/request", testserver.JSON{"email": " PRIYA.nair@example.com"}).RequireSuccess()
	code := server.ReadSignInCode(agent.Email)

	server.SubmitCode("Priya.Nair@Example.com ", " "+code[:3]+" "+code[3:]).RequireSuccess()
}

func TestAccountCodeWithMissingDigitNamesField(t *testing.T) {
	server, agent := startAccountServer(t)

	server.SubmitCode(agent.Email, "12345").RequireInvalidField("code")
}

func TestAccountCodeRequestWithMalformedEmailNamesField(t *testing.T) {
	client := testserver.StartServer(t).NewClient()

	client.Post("/auth/code/request", testserver.JSON{"email": "priya"}).RequireInvalidField("email")
}

func TestAccountCodeIsNeitherStoredNorQueuedInClearText(t *testing.T) {
	server, agent := startAccountServer(t)

	code := server.RequestSignInCode(agent.Email)

	assert.Equal(t, 1, server.CountRows(`sign_in_codes WHERE code_hash LIKE '$2a$%'`))
	assert.Zero(t, server.CountRows(`river_job WHERE strpos(args::text, $1) > 0`, code))
}

func TestAccountCodeWorksOnceUnderConcurrentUse(t *testing.T) {
	server, agent := startAccountServer(t)
	code := server.RequestSignInCode(agent.Email)

	actual := countConcurrentSignIns(4, func() testserver.Response { return server.SubmitCode(agent.Email, code) })

	assert.Equal(t, map[int]int{http.StatusOK: 1, http.StatusUnauthorized: 3}, actual)
}

func TestAccountCodeWorksJustBeforeTenMinutes(t *testing.T) {
	server, agent := startAccountServer(t)
	code := server.RequestSignInCode(agent.Email)

	server.Clock.AdvanceTime(10*time.Minute - time.Second)

	server.SubmitCode(agent.Email, code).RequireSuccess()
}

func TestAccountCodeExpiresAtTenMinutes(t *testing.T) {
	server, agent := startAccountServer(t)
	code := server.RequestSignInCode(agent.Email)

	server.Clock.AdvanceTime(10 * time.Minute)

	server.SubmitCode(agent.Email, code).RequireError(http.StatusUnauthorized, "invalid_code")
}

func TestAccountCodeWorksOnFifthAttempt(t *testing.T) {
	server, agent := startAccountServer(t)
	code := server.RequestSignInCode(agent.Email)
	for range 4 {
		server.SubmitCode(agent.Email, buildWrongCode(code)).RequireError(http.StatusUnauthorized, "invalid_code")
	}

	server.SubmitCode(agent.Email, code).RequireSuccess()
}

func TestAccountCodeAllowsFiveAttemptsUnderConcurrentGuesses(t *testing.T) {
	server, agent := startAccountServer(t)
	code := server.RequestSignInCode(agent.Email)

	countConcurrentSignIns(8, func() testserver.Response { return server.SubmitCode(agent.Email, buildWrongCode(code)) })

	assert.Equal(t, 1, server.CountRows("sign_in_codes WHERE attempt_count = 5"))
	server.SubmitCode(agent.Email, code).RequireError(http.StatusUnauthorized, "invalid_code")
}

func TestAccountNewCodeHasItsOwnAttempts(t *testing.T) {
	server, agent := startAccountServer(t)
	server.RequestSignInCode(agent.Email)
	server.ExecuteSQL("UPDATE sign_in_codes SET attempt_count = 5")

	server.SubmitCode(agent.Email, server.RequestSignInCode(agent.Email)).RequireSuccess()
}

func TestAccountCodeDoesNotWorkForAnotherEmail(t *testing.T) {
	server, agent := startAccountServer(t)
	otherAgent := server.CreateAgent("Marcus Chen")

	response := server.SubmitCode(otherAgent.Email, server.RequestSignInCode(agent.Email))

	response.RequireError(http.StatusUnauthorized, "invalid_code")
}

func TestAccountCodeRequestForUnknownEmailSucceedsWithoutSending(t *testing.T) {
	server := testserver.StartServer(t)

	response := server.NewClient().Post("/auth/code/request", testserver.JSON{"email": unknownAccountEmail})

	assert.Equal(t, http.StatusNoContent, response.Status)
	assert.Empty(t, server.ListEmailsTo(unknownAccountEmail))
}

func TestAccountWrongCodeResponseEqualsUnknownEmailResponse(t *testing.T) {
	server, agent := startAccountServer(t)
	wrongCode := buildWrongCode(server.RequestSignInCode(agent.Email))

	assert.Equal(t, server.SubmitCode(agent.Email, wrongCode).Body, server.SubmitCode(unknownAccountEmail, wrongCode).Body)
}

func TestAccountCodeIsSentAgainAfterGatewayFailure(t *testing.T) {
	server, agent := startAccountServer(t)
	server.Emails.FailNextSends(1)
	server.NewClient().Post("/auth/code/request", testserver.JSON{"email": agent.Email}).RequireSuccess()
	server.WaitForJobs()

	server.Clock.AdvanceTime(time.Minute)

	server.SubmitCode(agent.Email, server.ReadSignInCode(agent.Email)).RequireSuccess()
}
