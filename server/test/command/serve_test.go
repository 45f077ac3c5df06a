package command_test

import (
	"bufio"
	"io"
	"net"
	"net/http"
	"net/http/httptest"
	"os"
	"os/exec"
	"path/filepath"
	"regexp"
	"strings"
	"syscall"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"github.com/keyhour/keyhour/server/test/testdb"
	"github.com/keyhour/keyhour/server/test/testserver"
)

const (
	waitTimeout  = 60 * time.Second
	pollInterval = 15 * time.Millisecond
)

// newServeCommand configures an empty MLS feed. No test here sends email.
func newServeCommand(t *testing.T, databaseURL string) *exec.Cmd {
	feed := httptest.NewServer(http.HandlerFunc(func(writer http.ResponseWriter, _ *http.Request) {
		_, _ = io.WriteString(writer, `{"value": []}`)
	}))
	t.Cleanup(feed.Close)
	command := newCommand(t, databaseURL, "serve")
	command.Env = append(command.Env,
		"HTTP_ADDRESS=127.0.0.1:0", "METRICS_ADDRESS=127.0.0.1:0", "PUBLIC_URL="+testserver.PublicURL,
		"JWT_SECRET=another test secret of at least 32 bytes", "DEFAULT_TIME_ZONE=America/Chicago", "SUPPORT_PHONE=800-555-0100",
		"SMTP_URL=smtp://"+feed.Listener.Addr().String(), "EMAIL_FROM=showings@keyhour.example",
		"MLS_URL="+feed.URL, "MLS_TOKEN=feed-token",
	)
	return command
}

type serverProcess struct {
	command    *exec.Cmd
	logPath    string
	apiAddress string
}

func startProcess(t *testing.T, command *exec.Cmd) serverProcess {
	t.Helper()
	logFile, err := os.Create(filepath.Join(t.TempDir(), "server.log"))
	require.NoError(t, err)
	defer logFile.Close()
	command.Stdout, command.Stderr = logFile, logFile
	require.NoError(t, command.Start())
	// The end of the test's context kills the process.
	t.Cleanup(func() { _ = command.Wait() })

	process := serverProcess{command: command, logPath: logFile.Name()}
	process.apiAddress = process.waitForAddress(t, "HTTP_ADDRESS")
	return process
}

func (p serverProcess) waitForLog(t *testing.T, expectedText string) (logText string) {
	t.Helper()
	require.EventuallyWithT(t, func(collect *assert.CollectT) {
		content, err := os.ReadFile(p.logPath)
		require.NoError(collect, err)
		logText = string(content)
		assert.Contains(collect, logText, expectedText)
	}, waitTimeout, pollInterval)
	return logText
}

func (p serverProcess) waitForAddress(t *testing.T, variableName string) string {
	t.Helper()
	prefix := `"variable":"` + variableName + `","address":"`
	return regexp.MustCompile(prefix + `([^"]+)`).FindStringSubmatch(p.waitForLog(t, prefix))[1]
}

func (p serverProcess) scrapeMetrics(t *testing.T) string {
	t.Helper()
	_, body := sendGetRequest(t, p.waitForAddress(t, "METRICS_ADDRESS"), "/metrics")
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
	connection, err := net.Dial("tcp", process.apiAddress)
	require.NoError(t, err)
	defer connection.Close()
	reader := bufio.NewReader(connection)
	_, err = io.WriteString(connection, "POST /auth/login HTTP/1.1\r\nHost: localhost\r\nExpect: 100-continue\r\nContent-Length: 2\r\n\r\n")
	require.NoError(t, err)
	require.Equal(t, http.StatusContinue, readStatus(t, reader), "the handler is reading the body")

	require.NoError(t, process.command.Process.Signal(syscall.SIGTERM))
	waitUntilListenerCloses(t, process.apiAddress)
	_, err = io.WriteString(connection, "{}")

	require.NoError(t, err)
	assert.Equal(t, http.StatusBadRequest, readStatus(t, reader))
	assert.NoError(t, process.command.Wait())
}

func TestServeLogsRequestIDAndNoSecret(t *testing.T) {
	const password, linkToken = "a secret password", "SECRETLINKTOKEN"
	server := testserver.StartServer(t)
	agent := server.CreateAgent("Priya Nair")
	agent.Put("/me/password", testserver.JSON{"password": password}).RequireSuccess()
	process := startProcess(t, newServeCommand(t, server.DatabaseURL))
	server.URL = "http://" + process.apiAddress

	sessionToken := testserver.DecodeBody[struct{ Token string }](server.SubmitPassword(agent.Email, password)).Token
	sendGetRequest(t, process.apiAddress, "/confirm/"+linkToken)
	requestID := server.NewClient().WithToken(sessionToken).Get("/me").Header.Get("X-Request-Id")

	logText := process.waitForLog(t, `"request_id":"`+requestID+`","method":"GET","route":"/me","status":200`)
	assert.NotRegexp(t, strings.Join([]string{password, linkToken, sessionToken, "feed-token"}, "|"), logText)
}

func TestServeExposesMetricsOnlyOnTheirOwnListener(t *testing.T) {
	process := startProcess(t, newServeCommand(t, testdb.CreateDatabase(t)))
	sendGetRequest(t, process.apiAddress, "/healthz")

	apiStatus, _ := sendGetRequest(t, process.apiAddress, "/metrics")
	metrics := process.scrapeMetrics(t)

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

	metrics := startProcess(t, newServeCommand(t, databaseURL)).scrapeMetrics(t)

	assert.Regexp(t, `(?m)^keyhour_queue_depth 7\d$`, metrics)
}

func TestSyncAgeMetricCountsFromLastSuccess(t *testing.T) {
	databaseURL := createAlteredDatabase(t, "UPDATE sync_status SET synced_at = now() - interval '70000 seconds'")
	failingFeed := httptest.NewServer(http.NotFoundHandler())
	defer failingFeed.Close()
	command := newServeCommand(t, databaseURL)
	command.Env = append(command.Env, "MLS_URL="+failingFeed.URL)

	assert.Regexp(t, `(?m)^keyhour_mls_sync_age_seconds 7\d{4}\b`, startProcess(t, command).scrapeMetrics(t))
}
