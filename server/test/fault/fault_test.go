// Package fault_test sends mixed requests to two production instances while one is killed with SIGKILL
// and their database connections are terminated. The full run is:
//
//	go test ./test/fault -v -requests 10000
package fault_test

import (
	"flag"
	"fmt"
	"maps"
	"regexp"
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

const (
	// deliveryTimeout covers a leader election, the rescue of a killed instance's jobs and three retries.
	deliveryTimeout = 5 * time.Minute
	pollInterval    = 100 * time.Millisecond
)

var (
	requestCount = flag.Int("requests", 600, "number of requests")
	seed         = flag.Uint64("seed", 1, "seed of the workers' random choices")
)

var defectLogPattern = regexp.MustCompile(`.*(deadlock detected|panic).*`)

func TestClusterUnderFaults(t *testing.T) {
	cluster := startCluster(t)
	workers := cluster.createWorkers(*seed)
	// A later cancellation would hide an overbooking, so it is also counted during the run.
	overbookedCount := 0

	cluster.runWorkload(workers, *requestCount, func() { overbookedCount += cluster.countOverbookedShowings() })
	cluster.waitForDeliveries()
	cluster.logStatistics(workers)

	t.Run("no listing exceeds maxConcurrent", func(t *testing.T) {
		assert.Zero(t, overbookedCount+cluster.countOverbookedShowings())
	})
	t.Run("each acknowledged showing exists once, with its last time and status", func(t *testing.T) {
		actual := cluster.queryCounts(`SELECT concat_ws(' ', id, status, extract(epoch FROM start_at)::bigint), 1 FROM showings`)
		assert.Empty(t, subtractExpectedRows(actual, workers, describeShowings))
	})
	t.Run("each acknowledged message exists once", func(t *testing.T) {
		actual := cluster.queryCounts(`SELECT id::text, 1 FROM messages`)
		assert.Empty(t, subtractExpectedRows(actual, workers, func(worker *worker) []string { return worker.messageIDs }))
	})
	t.Run("each acknowledged write has one audit row", func(t *testing.T) {
		actual := cluster.queryCounts(`SELECT action || ' ' || entity_id, count(*) FROM audit_log WHERE action ~ '^(showing|message)' GROUP BY 1`)
		assert.Empty(t, subtractExpectedRows(actual, workers, func(worker *worker) []string { return worker.auditEntries }))
	})
	t.Run("each revision of a showing has one notice for the occupant", func(t *testing.T) {
		expected := cluster.queryCounts(`SELECT id::text, revision + 1 FROM showings`)
		assert.Equal(t, expected, cluster.queryCounts(`SELECT showing_id::text, count(DISTINCT notice_id) FROM notifications WHERE contact_id IS NOT NULL GROUP BY 1`))
	})
	t.Run("each email that is recorded as sent has arrived", func(t *testing.T) {
		for address, sentCount := range cluster.countSentEmails() {
			assert.GreaterOrEqual(t, len(cluster.smtpServer.ListMessagesTo(address)), sentCount, address)
		}
	})
	t.Run("no instance logged a deadlock or a panic", func(t *testing.T) {
		for _, process := range cluster.processes {
			assert.Empty(t, defectLogPattern.FindAllString(cluster.waitForLog(process, ""), 3))
		}
	})
}

// countOverbookedShowings counts the showings at whose start more than maxConcurrent are in progress.
func (c *cluster) countOverbookedShowings() int {
	return c.queryCount(`
		WITH active AS (SELECT * FROM showings WHERE status IN ('requested', 'confirmed'))
		SELECT count(*) FROM active JOIN listings USING (mls_number)
		WHERE max_concurrent < (
			SELECT count(*) FROM active AS others
			WHERE others.mls_number = active.mls_number AND others.start_at <= active.start_at AND active.start_at < others.end_at
		)`)
}

// waitForDeliveries fails the test unless every notification is sent, failed or dropped in time.
// It only reads: an update of running river_job rows can deadlock with River's own batch update.
func (c *cluster) waitForDeliveries() {
	isQueueEmpty := func() bool { return c.queryCount(`SELECT count(*) FROM notifications WHERE status = 'queued'`) == 0 }
	require.Eventually(c.t, isQueueEmpty, deliveryTimeout, pollInterval, "some notifications are still queued")
}

// countSentEmails returns, by address, the number of notices and sign-in codes that are recorded as sent.
func (c *cluster) countSentEmails() map[string]int {
	return c.queryCounts(`
		SELECT email, count(*) FROM (
			SELECT coalesce(users.email, listing_contacts.email) AS email
			FROM notifications
			LEFT JOIN users ON users.id = user_id
			LEFT JOIN listing_contacts ON listing_contacts.id = contact_id
			WHERE channel = 'email' AND status = 'sent'
			UNION ALL
			SELECT email FROM sessions JOIN users ON users.id = user_id
		) AS emails
		GROUP BY email`)
}

func describeShowings(worker *worker) []string {
	descriptions := make([]string, len(worker.showings))
	for index, expected := range worker.showings {
		descriptions[index] = fmt.Sprintf("%s %s %d", expected.id, expected.status, expected.start.Unix())
	}
	return descriptions
}

// subtractExpectedRows returns the rows that differ: a positive count is a duplicate, a negative one a loss.
func subtractExpectedRows(actualCounts map[string]int, workers []*worker, listExpectedRows func(*worker) []string) map[string]int {
	differences := maps.Clone(actualCounts)
	for _, worker := range workers {
		for _, row := range listExpectedRows(worker) {
			differences[row]--
		}
	}
	maps.DeleteFunc(differences, func(_ string, difference int) bool { return difference == 0 })
	return differences
}

func (c *cluster) logStatistics(workers []*worker) {
	totals := map[string]int{"kills": c.killCount, "terminated connections": c.terminatedConnectionCount}
	for _, worker := range workers {
		for name, count := range worker.statistics {
			totals[name] += count
		}
	}
	maps.Copy(totals, c.queryCounts(`SELECT 'notifications ' || status, count(*) FROM notifications GROUP BY 1`))
	// An email is sent again if the fault comes between its delivery and the record of it.
	for address, sentCount := range c.countSentEmails() {
		totals["emails sent"] += sentCount
		totals["emails repeated or unrecorded"] += len(c.smtpServer.ListMessagesTo(address)) - sentCount
	}
	for _, name := range slices.Sorted(maps.Keys(totals)) {
		c.t.Logf("%6d %s", totals[name], name)
	}
}
