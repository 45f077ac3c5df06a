// Package testbinary builds and runs the production binary. It does not use package testing, so that
// commands such as the benchmark can use it too.
package testbinary

import (
	"context"
	"fmt"
	"os"
	"os/exec"
	"path/filepath"

	"github.com/keyhour/keyhour/server/test/fakemls"
)

const packagePath = "github.com/keyhour/keyhour/server/cmd/keyhour"

// Binary is the keyhour executable, alone in a temporary directory.
type Binary struct {
	path string
}

// BuildBinary compiles cmd/keyhour. The working directory must be inside the server's module.
func BuildBinary(ctx context.Context) (Binary, error) {
	outputDirectory, err := os.MkdirTemp("", "keyhour")
	if err != nil {
		return Binary{}, fmt.Errorf("create output directory: %w", err)
	}
	binary := Binary{path: filepath.Join(outputDirectory, "keyhour")}
	output, err := exec.CommandContext(ctx, "go", "build", "-buildvcs=false", "-o", binary.path, packagePath).CombinedOutput()
	if err != nil {
		binary.Close()
		return Binary{}, fmt.Errorf("build %s: %w\n%s", packagePath, err, output)
	}
	return binary, nil
}

// Close deletes the executable.
func (b Binary) Close() error {
	return os.RemoveAll(filepath.Dir(b.path))
}

// NewCommand returns a command that runs outside the source tree, with no variables but environment.
func (b Binary) NewCommand(ctx context.Context, environment []string, arguments ...string) *exec.Cmd {
	command := exec.CommandContext(ctx, b.path, arguments...)
	command.Dir = filepath.Dir(b.path)
	command.Env = append([]string{}, environment...)
	return command
}

// BuildEnvironment returns a complete configuration that listens on free loopback ports. feedURL
// serves a standard fakemls.Server. A variable appended to the result replaces the one in it.
func BuildEnvironment(databaseURL, feedURL, smtpURL string) []string {
	return []string{
		"DATABASE_URL=" + databaseURL,
		"MLS_URL=" + feedURL,
		"MLS_TOKEN=" + fakemls.BearerToken,
		"SMTP_URL=" + smtpURL,
		"EMAIL_FROM=showings@keyhour.example",
		"HTTP_ADDRESS=127.0.0.1:0",
		"METRICS_ADDRESS=127.0.0.1:0",
		"PUBLIC_URL=https://keyhour.example",
		"JWT_SECRET=another test secret of at least 32 bytes",
		"DEFAULT_TIME_ZONE=America/Chicago",
		"SUPPORT_PHONE=800-555-0100",
	}
}
