// Package command_test runs the production binary outside the source tree.
package command_test

import (
	"context"
	"log"
	"net/http/httptest"
	"os/exec"
	"path/filepath"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"github.com/keyhour/keyhour/server/test/fakemls"
	"github.com/keyhour/keyhour/server/test/testbinary"
	"github.com/keyhour/keyhour/server/test/testsmtp"
)

const (
	waitTimeout  = 60 * time.Second
	pollInterval = 15 * time.Millisecond
)

var binary testbinary.Binary

func TestMain(m *testing.M) {
	var err error
	if binary, err = testbinary.BuildBinary(context.Background()); err != nil {
		log.Fatal(err)
	}
	defer binary.Close()
	m.Run()
}

// newCommand sets no variable but DATABASE_URL.
func newCommand(t *testing.T, databaseURL string, arguments ...string) *exec.Cmd {
	return binary.NewCommand(t.Context(), []string{"DATABASE_URL=" + databaseURL}, arguments...)
}

// newConfiguredCommand sets every required variable.
func newConfiguredCommand(t *testing.T, databaseURL string, feed *fakemls.Server, arguments ...string) *exec.Cmd {
	environment := testbinary.BuildEnvironment(databaseURL, serveFeed(t, feed), testsmtp.StartServer(t).URL)
	return binary.NewCommand(t.Context(), environment, arguments...)
}

func serveFeed(t *testing.T, feed *fakemls.Server) (feedURL string) {
	feedServer := httptest.NewServer(feed)
	t.Cleanup(feedServer.Close)
	return feedServer.URL
}

func startProcess(t *testing.T, command *exec.Cmd) *testbinary.Process {
	t.Helper()
	process, err := testbinary.StartProcess(command, filepath.Join(t.TempDir(), "server.log"))
	require.NoError(t, err)
	t.Cleanup(process.Kill)
	return process
}

func waitForLog(t *testing.T, process *testbinary.Process, expectedText string) string {
	t.Helper()
	logText, err := process.WaitForLog(expectedText)
	require.NoError(t, err)
	return logText
}

// requireSuccess returns the standard output of command.
func requireSuccess(t *testing.T, command *exec.Cmd) string {
	t.Helper()
	var stderr strings.Builder
	command.Stderr = &stderr
	stdout, err := command.Output()
	require.NoError(t, err, stderr.String())
	return string(stdout)
}

// requireFailure returns the standard error of command.
func requireFailure(t *testing.T, command *exec.Cmd) string {
	t.Helper()
	_, err := command.Output()
	var exitError *exec.ExitError
	require.ErrorAs(t, err, &exitError)
	require.Equal(t, 1, exitError.ExitCode(), string(exitError.Stderr))
	return string(exitError.Stderr)
}

func TestHelpRequiresNoConfiguration(t *testing.T) {
	names := []string{"serve", "migrate", "sync-mls", "create-operator", "deactivate-user", "import-addresses", "export-audit-log"}
	for _, name := range names {
		assert.Contains(t, requireSuccess(t, newCommand(t, "", name, "--help")), "keyhour "+name)
	}
}

func TestUnknownCommandFails(t *testing.T) {
	assert.Contains(t, requireFailure(t, newCommand(t, "", "serv")), `unknown command "serv"`)
}

func TestMissingDatabaseURLIsNamed(t *testing.T) {
	assert.Equal(t, "Error: DATABASE_URL is required\n", requireFailure(t, newCommand(t, "", "migrate")))
}
