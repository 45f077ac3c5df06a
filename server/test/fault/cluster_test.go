package fault_test

import (
	"net/http/httptest"
	"path/filepath"
	"sync/atomic"
	"testing"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/require"

	"github.com/keyhour/keyhour/server/test/fakemls"
	"github.com/keyhour/keyhour/server/test/testbinary"
	"github.com/keyhour/keyhour/server/test/testdb"
	"github.com/keyhour/keyhour/server/test/testsmtp"
)

const (
	instanceCount = 2
	// killedIndex starts first, so it leads the job queue until it is killed.
	killedIndex   = 0
	survivorIndex = 1
)

// cluster is two production processes on a database of their own. Without an SMS gateway, every SMS
// fails and falls back to email.
type cluster struct {
	t           *testing.T
	binary      testbinary.Binary
	environment []string
	database    *pgx.Conn
	smtpServer  *testsmtp.Server
	instances   [instanceCount]atomic.Pointer[testbinary.Process]
	// processes includes those that were killed.
	processes []*testbinary.Process

	killCount                 int
	terminatedConnectionCount int
}

func startCluster(t *testing.T) *cluster {
	t.Helper()
	binary, err := testbinary.BuildBinary(t.Context())
	require.NoError(t, err)
	t.Cleanup(func() { binary.Close() })

	feed := fakemls.NewServer("standard")
	feed.GenerateRecords(len(listingSettings)+workerCount, len(listingSettings), time.Now())
	feedServer := httptest.NewServer(feed)
	t.Cleanup(feedServer.Close)

	databaseURL := testdb.CreateDatabase(t)
	database, err := pgx.Connect(t.Context(), databaseURL)
	require.NoError(t, err)
	t.Cleanup(func() { database.Close(t.Context()) })

	cluster := &cluster{t: t, binary: binary, database: database, smtpServer: testsmtp.StartServer(t)}
	// With the listeners and the sync lock, the cluster stays below 20 connections.
	cluster.environment = testbinary.BuildEnvironment(databaseURL+"&pool_max_conns=6", feedServer.URL, cluster.smtpServer.URL)
	cluster.waitForLog(cluster.startInstance(killedIndex), "MLS sync finished")
	cluster.startInstance(survivorIndex)
	return cluster
}

func (c *cluster) startInstance(index int) *testbinary.Process {
	command := c.binary.NewCommand(c.t.Context(), c.environment, "serve")
	process, err := testbinary.StartProcess(command, filepath.Join(c.t.TempDir(), "server.log"))
	require.NoError(c.t, err)
	c.t.Cleanup(process.Kill)
	c.waitForLog(process, "River client started")
	c.instances[index].Store(process)
	c.processes = append(c.processes, process)
	return process
}

func (c *cluster) waitForLog(process *testbinary.Process, expectedText string) string {
	logText, err := process.WaitForLog(expectedText)
	require.NoError(c.t, err)
	return logText
}

func (c *cluster) getInstanceURL(index int) string {
	return "http://" + c.instances[index%instanceCount].Load().Address
}

func (c *cluster) killInstance() {
	c.instances[killedIndex].Load().Kill()
	// Another process could take the free port, so requests go to the survivor until the restart.
	c.instances[killedIndex].Store(c.instances[survivorIndex].Load())
	c.killCount++
}

func (c *cluster) restartInstance() {
	c.startInstance(killedIndex)
}

// terminateConnections affects only the cluster's own database.
func (c *cluster) terminateConnections() {
	c.terminatedConnectionCount += c.queryCount(`
		SELECT count(pg_terminate_backend(pid)) FROM pg_stat_activity
		WHERE datname = current_database() AND backend_type = 'client backend' AND pid <> pg_backend_pid()`)
}

func (c *cluster) queryCount(query string) (count int) {
	require.NoError(c.t, c.database.QueryRow(c.t.Context(), query).Scan(&count))
	return count
}

// queryCounts returns the second column of query by its first.
func (c *cluster) queryCounts(query string) map[string]int {
	rows, err := c.database.Query(c.t.Context(), query)
	require.NoError(c.t, err)
	var key string
	var count int
	counts := map[string]int{}
	_, err = pgx.ForEachRow(rows, []any{&key, &count}, func() error {
		counts[key] = count
		return nil
	})
	require.NoError(c.t, err)
	return counts
}
