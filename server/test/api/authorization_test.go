package api_test

import (
	"maps"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestAuthorizationTableHasARowForEveryOperation(t *testing.T) {
	operationsWithoutRow := loadContractOperations(t)

	for _, row := range loadAuthorizationTable(t) {
		delete(operationsWithoutRow, row.OperationID)
	}

	assert.Empty(t, slices.Sorted(maps.Keys(operationsWithoutRow)), "add these operations to %s", authorizationTablePath)
}

func TestAuthorizationMatchesTheTable(t *testing.T) {
	scenario := startAuthorizationScenario(t)

	for _, row := range loadAuthorizationTable(t) {
		request := scenario.arrangeRequest(row)
		for _, caller := range scenario.callers {
			actual, body := scenario.sendRequest(caller, row, request)

			assert.Equal(t, row.outcomesByCaller[caller.name], actual, "%s as %s: %s", row.name, caller.name, body)
			if actual == outcomeOK && row.isWrite() {
				request = scenario.arrangeRequest(row)
			}
		}
	}
}

func TestAuthorizationRefusesOnBehalfOfFromAnyoneButAnOperator(t *testing.T) {
	scenario := startAuthorizationScenario(t)
	callers := scenario.selectCallers("unrelated", "showing", "listing", "buyer", "seller", "invited")

	for _, row := range slices.DeleteFunc(loadAuthorizationTable(t), authorizationRow.isPublic) {
		request := scenario.arrangeRequest(row)
		for _, caller := range callers {
			caller.onBehalfOf = &scenario.ListingAgent

			actual, body := scenario.sendRequest(caller, row, request)

			assert.Equal(t, "403", actual, "%s as %s: %s", row.name, caller.name, body)
		}
	}
}

func TestEveryWriteOfAnAgentIsAudited(t *testing.T) {
	scenario := startAuthorizationScenario(t)

	scenario.assertEveryWriteAddsRow(scenario.selectCallers("showing", "listing"), func(caller authorizationCaller) int {
		return scenario.CountRows("audit_log WHERE actor_id = $1 AND on_behalf_of IS NULL", caller.user.ID)
	})
}

func TestEveryWriteOfAnOperatorIsAuditedWithTheAgent(t *testing.T) {
	scenario := startAuthorizationScenario(t)

	scenario.assertEveryWriteAddsRow(scenario.selectCallers("op:listing", "op:showing"), func(caller authorizationCaller) int {
		return scenario.CountRows("audit_log WHERE actor_id = $1 AND on_behalf_of = $2", caller.user.ID, caller.onBehalfOf.ID)
	})
}

func TestEveryWriteOfAnOperatorNotifiesTheAgent(t *testing.T) {
	scenario := startAuthorizationScenario(t)

	scenario.assertEveryWriteAddsRow(scenario.selectCallers("op:listing", "op:showing"), func(caller authorizationCaller) int {
		return scenario.CountRows("inbox_entries WHERE kind = 'operatorAction' AND user_id = $1", caller.onBehalfOf.ID)
	})
}

// assertEveryWriteAddsRow makes each write that needs a session, as the first of callers who may.
func (s authorizationScenario) assertEveryWriteAddsRow(callers []authorizationCaller, countRows func(authorizationCaller) int) {
	s.t.Helper()
	for _, row := range loadAuthorizationTable(s.t) {
		index := slices.IndexFunc(callers, row.allowsCaller)
		if index < 0 || row.isPublic() || !row.isWrite() {
			continue
		}
		caller := callers[index]
		if isOperatorsOwnWrite := row.name == "logout" && caller.onBehalfOf != nil; isOperatorsOwnWrite {
			continue
		}
		request := s.arrangeRequest(row)
		previousCount := countRows(caller)

		s.sendRequest(caller, row, request)

		assert.Greater(s.t, countRows(caller), previousCount, "%s as %s", row.name, caller.name)
	}
}
