package api_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"github.com/keyhour/keyhour/server/internal/account"
	"github.com/keyhour/keyhour/server/test/testserver"
)

func buildRosterMember(memberKey, email string) account.RosterMember {
	return account.RosterMember{MemberKey: memberKey, MLSAgentID: memberKey, Name: "Ana Silva", Email: email, IsActive: true}
}

func applyRosterMembers(t *testing.T, server *testserver.Server, members ...account.RosterMember) account.RosterResult {
	t.Helper()
	var result account.RosterResult
	require.NoError(t, server.Database.RunTransaction(t.Context(), func(tx pgx.Tx) (err error) {
		result, err = server.App.Accounts.ApplyRoster(t.Context(), tx, members)
		return err
	}))
	return result
}

func startRosterServer(t *testing.T) (*testserver.Server, account.RosterMember, testserver.Client) {
	t.Helper()
	server := testserver.StartServer(t)
	member := buildRosterMember("M1", "ana@example.com")
	applyRosterMembers(t, server, member)
	return server, member, server.SignInWithCode(member.Email)
}

func addAccountBuyer(agent testserver.User, email string) {
	agent.Post("/clients", testserver.JSON{"name": "Sam Lee", "email": email, "kind": "buyer"}).RequireSuccess()
}

func TestAccountRosterNormalizesEmailAndPhone(t *testing.T) {
	server := testserver.StartServer(t)
	member := buildRosterMember("M1", " Ana@Example.com")
	member.Phone = "617.555.0142 x12"

	applyRosterMembers(t, server, member)

	assert.Equal(t, "+16175550142", server.SignInWithCode("ana@example.com").GetProfile().Phone)
}

func TestAccountRosterUsesLastRecordOfRepeatedKey(t *testing.T) {
	server := testserver.StartServer(t)

	applyRosterMembers(t, server, buildRosterMember("M1", "old@example.com"), buildRosterMember("M1", "new@example.com"))

	assert.Equal(t, 1, server.CountRows("users WHERE email = 'new@example.com'"))
}

func TestAccountUnchangedRosterMemberIsNotWritten(t *testing.T) {
	server, member, _ := startRosterServer(t)

	assert.Empty(t, applyRosterMembers(t, server, member).ChangedIDs)
}

func TestAccountRosterKeepsEditsOfUnchangedValues(t *testing.T) {
	server, member, session := startRosterServer(t)
	session.Patch("/me", testserver.JSON{"name": "Annie Silva", "phone": "617-555-0199", "licenseNo": "SL 42"}).RequireSuccess()
	expected := session.GetProfile()
	member.OfficeName, expected.OfficeName = "Beacon Homes", "Beacon Homes"

	applyRosterMembers(t, server, member)

	assert.Equal(t, expected, session.GetProfile())
}

func TestAccountChangedRosterValueReplacesEdit(t *testing.T) {
	server, member, session := startRosterServer(t)
	session.Patch("/me", testserver.JSON{"name": "Annie Silva", "licenseNo": "SL 42"}).RequireSuccess()
	expected := session.GetProfile()
	expected.Name, expected.LicenseNo, expected.CanEditLicenseNo = "Ana Costa", "SL43", false

	member.Name, member.LicenseNo = "Ana Costa", "SL43"
	applyRosterMembers(t, server, member)

	assert.Equal(t, expected, session.GetProfile())
}

func TestAccountChangedRosterEmailClearsCredentials(t *testing.T) {
	server, member, session := startRosterServer(t)
	session.Put("/me/password", testserver.JSON{"password": accountPassword}).RequireSuccess()
	server.RequestSignInCode(member.Email)

	member.Email = "new@example.com"
	applyRosterMembers(t, server, member)

	session.Get("/me").RequireError(http.StatusUnauthorized, "unauthenticated")
	server.SubmitPassword(member.Email, accountPassword).RequireError(http.StatusUnauthorized, "invalid_credentials")
	assert.Zero(t, server.CountRows("sign_in_codes"))
}

func TestAccountInactiveMemberIsReportedOnce(t *testing.T) {
	server, member, session := startRosterServer(t)
	expected := []uuid.UUID{session.GetProfile().ID}

	member.IsActive = false

	assert.Equal(t, expected, applyRosterMembers(t, server, member).DeactivatedIDs)
	assert.Empty(t, applyRosterMembers(t, server, member).DeactivatedIDs)
}

func TestAccountReactivatedMemberDoesNotRegainSessions(t *testing.T) {
	server, member, session := startRosterServer(t)

	for _, member.IsActive = range []bool{false, true} {
		applyRosterMembers(t, server, member)
	}

	session.Get("/me").RequireError(http.StatusUnauthorized, "unauthenticated")
}

func TestAccountRosterDoesNotUndoDeactivation(t *testing.T) {
	server, member, session := startRosterServer(t)
	session.Put("/me/password", testserver.JSON{"password": accountPassword}).RequireSuccess()
	require.NoError(t, server.App.Showings.DeactivateUser(t.Context(), session.GetProfile().ID))

	member.Name = "Ana Costa"
	applyRosterMembers(t, server, member)

	server.SubmitPassword(member.Email, accountPassword).RequireError(http.StatusUnauthorized, "invalid_credentials")
}

func TestAccountSharedEmailIsReported(t *testing.T) {
	server, member, _ := startRosterServer(t)

	result := applyRosterMembers(t, server, buildRosterMember("M2", member.Email))

	assert.Equal(t, []string{member.Email}, result.SharedEmails)
}

func TestAccountSharedEmailSignsNobodyIn(t *testing.T) {
	server, member, session := startRosterServer(t)
	session.Put("/me/password", testserver.JSON{"password": accountPassword}).RequireSuccess()
	code := server.RequestSignInCode(member.Email)

	applyRosterMembers(t, server, buildRosterMember("M2", member.Email))

	server.SubmitCode(member.Email, code).RequireError(http.StatusUnauthorized, "invalid_code")
	server.SubmitPassword(member.Email, accountPassword).RequireError(http.StatusUnauthorized, "invalid_credentials")
}

func TestAccountEmailOfInactiveMemberIsNotShared(t *testing.T) {
	server, member, _ := startRosterServer(t)
	formerMember := buildRosterMember("M0", member.Email)
	formerMember.IsActive = false

	assert.Empty(t, applyRosterMembers(t, server, formerMember).SharedEmails)
	assert.Equal(t, member.MLSAgentID, server.SignInWithCode(member.Email).GetProfile().MLSAgentID)
}

func TestAccountMissingEmailsAreNotShared(t *testing.T) {
	server := testserver.StartServer(t)

	assert.Empty(t, applyRosterMembers(t, server, buildRosterMember("M1", ""), buildRosterMember("M2", "n/a")).SharedEmails)
}

func TestAccountOperatorKeepsRoleWhenRosterHasTheirEmail(t *testing.T) {
	server := testserver.StartServer(t)
	operator := server.CreateOperator("Dana Ortiz")

	result := applyRosterMembers(t, server, buildRosterMember("M1", operator.Email))

	assert.Equal(t, []string{operator.Email}, result.SharedEmails)
	assert.EqualValues(t, "operator", server.SignInWithCode(operator.Email).GetProfile().Role)
}

func TestAccountClientWhoJoinsRosterBecomesAgentWithLinks(t *testing.T) {
	server, agent := startAccountServer(t)
	client := server.CreateUser("client", "Sam Lee")
	addAccountBuyer(agent, client.Email)

	applyRosterMembers(t, server, buildRosterMember("M1", client.Email))

	profile := client.GetProfile()
	assert.EqualValues(t, "agent", profile.Role)
	assert.True(t, profile.HasPortal)
}

func TestAccountClientIsNotPromotedBySharedEmail(t *testing.T) {
	server := testserver.StartServer(t)
	client := server.CreateUser("client", "Sam Lee")

	applyRosterMembers(t, server, buildRosterMember("M1", client.Email), buildRosterMember("M2", client.Email))

	assert.EqualValues(t, "client", client.GetProfile().Role)
}

func TestAccountMemberWhoTakesClientEmailKeepsClientLinks(t *testing.T) {
	server, member, _ := startRosterServer(t)
	member.Email = "sam@example.com"
	addAccountBuyer(server.CreateAgent("Priya Nair"), member.Email)
	server.WaitForJobs()

	applyRosterMembers(t, server, member)

	profile := server.SignInWithCode(member.Email).GetProfile()
	assert.Equal(t, member.MLSAgentID, profile.MLSAgentID)
	assert.True(t, profile.HasPortal)
}
