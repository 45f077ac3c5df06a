// Package command_test runs the production binary from an empty directory.
package command_test

import (
	"log"
	"os"
	"os/exec"
	"path/filepath"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

var binaryPath string

func TestMain(m *testing.M) {
	outputDirectory, err := os.MkdirTemp("", "keyhour")
	if err != nil {
		log.Fatalf("create output directory: %v", err)
	}
	binaryPath = filepath.Join(outputDirectory, "keyhour")
	if output, err := exec.Command("go", "build", "-buildvcs=false", "-o", binaryPath, "../../cmd/keyhour").CombinedOutput(); err != nil {
		log.Fatalf("build keyhour: %v\n%s", err, output)
	}
	defer os.RemoveAll(outputDirectory)
	m.Run()
}

// newCommand sets no variable but DATABASE_URL.
func newCommand(t *testing.T, databaseURL string, arguments ...string) *exec.Cmd {
	command := exec.CommandContext(t.Context(), binaryPath, arguments...)
	command.Dir = t.TempDir()
	command.Env = []string{"DATABASE_URL=" + databaseURL}
	return command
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
