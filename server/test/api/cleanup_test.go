package api_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"github.com/keyhour/keyhour/server/test/testserver"
)

func startCleanupScenario(t *testing.T) testserver.Scenario {
	t.Helper()
	scenario := startCallQueueScenario(t, "agentOccupant")
	scenario.ShowingAgent.WithHeader("Idempotency-Key", "booking").BookShowing(scenario.MLSNumber, testserver.Tomorrow(11, 0))
	addAccountBuyer(scenario.ShowingAgent, "sam@example.com")
	scenario.RequestSignInCode(scenario.operator.Email)
	// Without the reminder and expiry jobs, only the cleanup changes rows.
	scenario.ExecuteSQL("DELETE FROM river_job")
	scenario.markOccupantUnreachable()
	return scenario.Scenario
}

func runCleanupAt(scenario testserver.Scenario, now time.Time) {
	scenario.Clock.SetTime(now)
	scenario.ExecuteSQL(`INSERT INTO river_job (kind, args, max_attempts, scheduled_at) VALUES ('cleanup', '{}', 1, $1)`, now)
	scenario.WaitForJobs()
}

func TestCleanupDeletesRowsOnlyAfterTheirRetention(t *testing.T) {
	const day = 24 * time.Hour
	scenario := startCleanupScenario(t)
	createdAt := scenario.Clock.Now()
	cases := []struct {
		table     string
		deletedAt time.Time
	}{
		{"sign_in_codes", createdAt.Add(10 * time.Minute)},
		{"rate_limits", createdAt.Add(15 * time.Minute)},
		{"idempotency_keys", createdAt.Add(day)},
		{"unreachable_contacts", testserver.Tomorrow(10, 30).Add(day)},
		{"sessions", createdAt.Add(30 * day)},
		{"(SELECT FROM confirmation_tokens UNION ALL SELECT FROM invite_tokens) AS link_tokens", createdAt.Add(365 * day)},
	}

	for _, testCase := range cases {
		runCleanupAt(scenario, testCase.deletedAt.Add(-time.Second))
		assert.NotZero(t, scenario.CountRows(testCase.table), testCase.table)
		runCleanupAt(scenario, testCase.deletedAt.Add(time.Second))
		assert.Zero(t, scenario.CountRows(testCase.table), testCase.table)
	}
}
