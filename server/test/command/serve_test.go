package command_test

import (
	"bufio"
	"io"
	"net"
	"net/http"
	"net/http/httptest"
	"os/exec"
	"strings"
	"syscall"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"github.com/keyhour/keyhour/server/test/fakemls"
	"github.com/keyhour/keyhour/server/test/testbinary"
	"github.com/keyhour/keyhour/server/test/testdb"
	"github.com/keyhour/keyhour/server/test/testserver"
)

func newServeCommand(t *testing.T, databaseURL string) *exec.Cmd {
	return newConfiguredCommand(t, databaseURL, fakemls.NewServer("standard"), "serve")
}

func scrapeMetrics(t *testing.T, process *testbinary.Process) string {
	t.Helper()
	address, err := process.WaitForAddress("METRICS_ADDRESS")
	require.NoError(t, err)
	_, body := sendGetRequest(t, address, "/metrics")
	return body
}

func sendGetRequest(t *testing.T, address, path string) (status int, body string) {
	t.Helper()
	response, err := http.Get("http://" + address + path)
	require.NoError(t, err)
	defer response.Body.Close()
	content, err := io.ReadAll(response.Body)
	require.NoError(t, err)
	return response.StatusCode, string(content)
}

func readStatus(t *testing.T, reader *bufio.Reader) int {
	t.Helper()
	response, err := http.ReadResponse(reader, nil)
	require.NoError(t, err)
	defer response.Body.Close()
	return response.StatusCode
}

func waitUntilListenerCloses(t *testing.T, address string) {
	t.Helper()
	require.Eventually(t, func() bool {
		connection, err := net.Dial("tcp", address)
		if err == nil {
			connection.Close()
		}
		return err != nil
	}, waitTimeout, pollInterval)
}

func TestServeAnswersRunningRequestAfterSIGTERM(t *testing.T) {
	process := startProcess(t, newServeCommand(t, testdb.CreateDatabase(t)))
	connection, err := net.Dial("tcp", process.Address)
	require.NoError(t, err)
	defer connection.Close()
	reader := bufio.NewReader(connection)
	_, err = io.WriteString(connection, "POST /auth/login HTTP/1.1\r\nHost: localhost\r\nExpect: 100-continue\r\nContent-Length: 2\r\n\r\n")
	require.NoError(t, err)
	require.Equal(t, http.StatusContinue, readStatus(t, reader), "the handler is reading the body")

	require.NoError(t, process.Signal(syscall.SIGTERM))
	waitUntilListenerCloses(t, process.Address)
	_, err = io.WriteString(connection, "{}")

	require.NoError(t, err)
	assert.Equal(t, http.StatusBadRequest, readStatus(t, reader))
	assert.NoError(t, process.Wait())
}

func TestServeLogsRequestIDAndNoSecret(t *testing.T) {
	const password, linkToken = "a secret password", "SECRETLINKTOKEN"
	server := testserver.StartServer(t)
	agent := server.CreateAgent("Priya Nair")
	agent.Put("/me/password", testserver.JSON{"password": password}).RequireSuccess()
	process := startProcess(t, newServeCommand(t, server.DatabaseURL))
	server.URL = "http://" + process.Address

	sessionToken := testserver.DecodeBody[struct{ Token string }](server.SubmitPassword(agent.Email, password)).Token
	sendGetRequest(t, process.Address, "/confirm/"+linkToken)
	requestID := server.NewClient().WithToken(sessionToken).Get("/me").Header.Get("X-Request-Id")

	logText := waitForLog(t, process, `"request_id":"`+requestID+`","method":"GET","route":"/me","status":200`)
	assert.NotRegexp(t, strings.Join([]string{password, linkToken, sessionToken, fakemls.BearerToken}, "|"), logText)
}

func TestServeExposesMetricsOnlyOnTheirOwnListener(t *testing.T) {
	process := startProcess(t, newServeCommand(t, testdb.CreateDatabase(t)))
	sendGetRequest(t, process.Address, "/healthz")

	apiStatus, _ := sendGetRequest(t, process.Address, "/metrics")
	metrics := scrapeMetrics(t, process)

	assert.Equal(t, http.StatusNotFound, apiStatus)
	assert.Contains(t, metrics, `keyhour_http_request_duration_seconds_count{method="GET",route="/healthz",status="200"} 1`)
	assert.Contains(t, metrics, "go_goroutines")
	assert.Contains(t, metrics, "process_cpu_seconds_total")
}

func TestQueueDepthMetricExcludesFutureJobs(t *testing.T) {
	// No instance works the queue "idle". The periodic jobs of the process can add a few to the depth.
	databaseURL := createAlteredDatabase(t, `
		INSERT INTO river_job (kind, args, max_attempts, queue, state, scheduled_at)
		SELECT 'cleanup', '{}', 1, 'idle', state, now() + interval '1 day'
		FROM generate_series(1, 70), unnest(ARRAY['available', 'scheduled']::river_job_state[]) AS state`)

	metrics := scrapeMetrics(t, startProcess(t, newServeCommand(t, databaseURL)))

	assert.Regexp(t, `(?m)^keyhour_queue_depth 7\d$`, metrics)
}

func TestSyncAgeMetricCountsFromLastSuccess(t *testing.T) {
	databaseURL := createAlteredDatabase(t, "UPDATE sync_status SET synced_at = now() - interval '70000 seconds'")
	failingFeed := httptest.NewServer(http.NotFoundHandler())
	defer failingFeed.Close()
	command := newServeCommand(t, databaseURL)
	command.Env = append(command.Env, "MLS_URL="+failingFeed.URL)

	assert.Regexp(t, `(?m)^keyhour_mls_sync_age_seconds 7\d{4}\b`, scrapeMetrics(t, startProcess(t, command)))
}
