package api_test

import (
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"github.com/keyhour/keyhour/server/test/fakemls"
	"github.com/keyhour/keyhour/server/test/testserver"
)

// rowLock is the source and the argument of a query that selects one row.
type rowLock struct {
	source string
	key    any
}

func newListingLock(mlsNumber string) rowLock {
	return rowLock{"listings WHERE mls_number = $1", mlsNumber}
}

// assertLockOrder holds firstLock and checks that operation waits for it without holding secondLock.
// Otherwise operation can deadlock with a transaction that takes the two in that order.
func assertLockOrder(t *testing.T, server *testserver.Server, firstLock, secondLock rowLock, operation func()) {
	t.Helper()
	tx, err := server.Database.Pool.Begin(t.Context())
	require.NoError(t, err)
	_, err = tx.Exec(t.Context(), "SELECT FROM "+firstLock.source+" FOR NO KEY UPDATE", firstLock.key)
	assert.NoError(t, err)

	var running sync.WaitGroup
	running.Go(operation)
	server.WaitUntil("the operation waits for the lock", func() bool {
		return server.CountRows("pg_stat_activity WHERE $1 = ANY(pg_blocking_pids(pid))", tx.Conn().PgConn().PID()) > 0
	})
	_, err = tx.Exec(t.Context(), "SELECT FROM "+secondLock.source+" FOR NO KEY UPDATE NOWAIT", secondLock.key)

	assert.NoError(t, err)
	assert.NoError(t, tx.Rollback(t.Context()))
	running.Wait()
}

func TestLockOrderOfTourRequestIsAgentBeforeListings(t *testing.T) {
	scenario := startTourScenario(t)
	mlsNumbers := scenario.createStopListings("auto", 2)
	tour := scenario.createTour(buildTourStops(mlsNumbers...)...)

	assertLockOrder(t, scenario.Server, rowLock{"users WHERE id = $1", scenario.agent.ID}, newListingLock(mlsNumbers[0]), func() { scenario.requestStops(tour) })
}

func TestLockOrderOfRosterDeactivationIsByMLSNumber(t *testing.T) {
	scenario := startMLSScenario(t, "standard")
	scenario.feed.PutProperties(fakemls.BuildProperty(1, 1, scenario.Clock.Now()))
	scenario.SyncFeed()
	visitedListing, ownListing := scenario.bookShowing().MLSNumber, fakemls.FormatMLSNumber(1)

	assertLockOrder(t, scenario.Server, newListingLock(visitedListing), newListingLock(ownListing), func() {
		scenario.syncMember(1, fakemls.Record{"MemberStatus": "Inactive"})
	})
}
