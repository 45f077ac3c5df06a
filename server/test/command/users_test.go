package command_test

import (
	"net/http"
	"os/exec"
	"testing"

	"github.com/stretchr/testify/assert"

	"github.com/keyhour/keyhour/server/test/testserver"
)

const operatorEmail = "dana@example.com"

func newCreateOperatorCommand(t *testing.T, databaseURL, email string) *exec.Cmd {
	return newCommand(t, databaseURL, "create-operator", "--email", email, "--name", "Dana Ortiz")
}

func newDeactivateUserCommand(t *testing.T, server *testserver.Server, email string, flags ...string) *exec.Cmd {
	return newCommand(t, server.DatabaseURL, append([]string{"deactivate-user", "--email", email}, flags...)...)
}

func createAgentsWithSharedEmail(server *testserver.Server) (agent, teammate testserver.User) {
	agent, teammate = server.CreateAgent("Priya Nair"), server.CreateAgent("Marcus Chen")
	server.ExecuteSQL("UPDATE users SET email = $1", agent.Email)
	return agent, teammate
}

func TestCreatedOperatorSignsInWithCode(t *testing.T) {
	server := testserver.StartServer(t)

	requireSuccess(t, newCreateOperatorCommand(t, server.DatabaseURL, " Dana@Example.com"))

	assert.EqualValues(t, "operator", server.SignInWithCode(operatorEmail).GetProfile().Role)
}

func TestCreateOperatorRefusesEmailOfAnotherAccount(t *testing.T) {
	server := testserver.StartServer(t)
	agent := server.CreateAgent("Priya Nair")

	stderr := requireFailure(t, newCreateOperatorCommand(t, server.DatabaseURL, agent.Email))

	assert.Contains(t, stderr, "already belongs to the agent Priya Nair")
}

func TestCreateOperatorNamesMissingFlag(t *testing.T) {
	assert.Contains(t, requireFailure(t, newCommand(t, "", "create-operator", "--email", operatorEmail)), `"name" not set`)
}

func TestCreateOperatorNamesInvalidEmail(t *testing.T) {
	assert.Contains(t, requireFailure(t, newCreateOperatorCommand(t, "", "dana")), "--email is invalid")
}

func TestUserCommandsAreAuditedOnce(t *testing.T) {
	server := testserver.StartServer(t)

	requireSuccess(t, newCreateOperatorCommand(t, server.DatabaseURL, operatorEmail))
	for range 2 {
		requireSuccess(t, newDeactivateUserCommand(t, server, operatorEmail))
	}

	assert.Equal(t, 1, server.CountRows("audit_log WHERE action = 'operator.create'"))
	assert.Equal(t, 1, server.CountRows("audit_log WHERE action = 'user.deactivate'"))
}

func TestDeactivateUserEndsSessions(t *testing.T) {
	server := testserver.StartServer(t)
	agent := server.CreateAgent("Priya Nair")

	requireSuccess(t, newDeactivateUserCommand(t, server, agent.Email))

	agent.Get("/me").RequireError(http.StatusUnauthorized, "unauthenticated")
}

func TestDeactivateUserVoidsCodes(t *testing.T) {
	server := testserver.StartServer(t)
	agent := server.CreateAgent("Priya Nair")
	code := server.RequestSignInCode(agent.Email)

	requireSuccess(t, newDeactivateUserCommand(t, server, agent.Email))

	server.SubmitCode(agent.Email, code).RequireError(http.StatusUnauthorized, "invalid_code")
}

func TestDeactivateUserCancelsShowings(t *testing.T) {
	scenario := testserver.StartScenario(t, "auto")
	scenario.ShowingAgent.BookShowing(scenario.MLSNumber, testserver.Tomorrow(10, 0))

	requireSuccess(t, newDeactivateUserCommand(t, scenario.Server, scenario.ShowingAgent.Email))

	assert.Equal(t, 1, scenario.CountRows("showings WHERE cancel_reason = 'agentDeactivated'"))
}

func TestDeactivateUserNotifiesTheOccupant(t *testing.T) {
	scenario := testserver.StartScenario(t, "auto")
	scenario.ShowingAgent.BookShowing(scenario.MLSNumber, testserver.Tomorrow(10, 0))
	emailCount := len(scenario.ListEmailsTo(scenario.Occupant.Email))

	requireSuccess(t, newDeactivateUserCommand(t, scenario.Server, scenario.ShowingAgent.Email))

	assert.Len(t, scenario.ListEmailsTo(scenario.Occupant.Email), emailCount+1)
}

func TestDeactivateUserFailsForUnknownEmail(t *testing.T) {
	server := testserver.StartServer(t)

	assert.Contains(t, requireFailure(t, newDeactivateUserCommand(t, server, operatorEmail)), "no account has the email")
}

func TestDeactivateUserListsAgentsWhoShareEmail(t *testing.T) {
	server := testserver.StartServer(t)
	agent, teammate := createAgentsWithSharedEmail(server)

	stderr := requireFailure(t, newDeactivateUserCommand(t, server, agent.Email))

	assert.Contains(t, stderr, "--mls-agent-id")
	assert.Contains(t, stderr, teammate.GetProfile().MLSAgentID+" (Marcus Chen)")
}

func TestDeactivateUserSelectsAgentByMLSAgentID(t *testing.T) {
	server := testserver.StartServer(t)
	agent, teammate := createAgentsWithSharedEmail(server)

	requireSuccess(t, newDeactivateUserCommand(t, server, agent.Email, "--mls-agent-id", teammate.GetProfile().MLSAgentID))

	teammate.Get("/me").RequireError(http.StatusUnauthorized, "unauthenticated")
	agent.Get("/me").RequireSuccess()
}
