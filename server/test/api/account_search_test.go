package api_test

import (
	"net/url"
	"strconv"
	"testing"

	"github.com/stretchr/testify/assert"

	"github.com/keyhour/keyhour/server/internal/account"
	"github.com/keyhour/keyhour/server/internal/httpapi/openapi"
	"github.com/keyhour/keyhour/server/test/testserver"
)

func startAgentSearch(t *testing.T, otherMembers ...account.RosterMember) (searchNames func(query string) []string) {
	t.Helper()
	server := testserver.StartServer(t)
	applyRosterMembers(t, server, append(otherMembers,
		account.RosterMember{MemberKey: "M1", Name: "José O’Brien", LicenseNo: "SL-9512345, br 77001", Phone: "617-555-0142", IsActive: true},
		account.RosterMember{MemberKey: "M2", Name: "Marcus Chen", LicenseNo: "SL8800112", Phone: "781-555-0199", IsActive: true},
	)...)
	operator := server.CreateOperator("Dana Ortiz")
	return func(query string) (names []string) {
		for _, agent := range testserver.DecodeBody[openapi.AgentList](operator.Get("/agents?query=" + url.QueryEscape(query))).Items {
			names = append(names, agent.Name)
		}
		return names
	}
}

func TestAccountSearchFindsEachLicenseAsTyped(t *testing.T) {
	searchNames := startAgentSearch(t)

	for _, query := range []string{"SL9512345", " sl 951 2345 ", "#9512345", "BR-77001", "sl95", "SL-9512345, br 77001"} {
		assert.Equal(t, []string{"José O’Brien"}, searchNames(query), query)
	}
}

func TestAccountSearchFindsNameAsTyped(t *testing.T) {
	searchNames := startAgentSearch(t)

	for _, query := range []string{"jose", "JOSÉ", "o'brien", "obrien", "o brien", "O'Brien, Jo"} {
		assert.Equal(t, []string{"José O’Brien"}, searchNames(query), query)
	}
}

func TestAccountSearchFindsPhoneAsTyped(t *testing.T) {
	searchNames := startAgentSearch(t)

	for _, query := range []string{"(617) 555-0142", "+1 617 555 0142", "617.555", "555-0142"} {
		assert.Equal(t, []string{"José O’Brien"}, searchNames(query), query)
	}
}

func TestAccountSearchTreatsOperatorCharactersAsSeparators(t *testing.T) {
	searchNames := startAgentSearch(t)

	for _, query := range []string{"%%", "  ", "!zz", `zz | chen:* \`} {
		assert.Empty(t, searchNames(query), query)
	}
}

func TestAccountSearchListsExactLicenseFirst(t *testing.T) {
	searchNames := startAgentSearch(t, account.RosterMember{MemberKey: "M3", Name: "Zoe Park", LicenseNo: "SL951", IsActive: true})

	assert.Equal(t, []string{"Zoe Park", "José O’Brien"}, searchNames("sl 951"))
}

func TestAccountSearchOmitsOperatorsAndInactiveAgents(t *testing.T) {
	searchNames := startAgentSearch(t, account.RosterMember{MemberKey: "M3", Name: "Dana Former"})

	assert.Empty(t, searchNames("dana"))
}

func TestAccountSearchReturnsAtMostTwentyAgents(t *testing.T) {
	var members []account.RosterMember
	for index := range 21 {
		members = append(members, buildRosterMember(strconv.Itoa(index), ""))
	}

	assert.Len(t, startAgentSearch(t, members...)("silva"), 20)
}
