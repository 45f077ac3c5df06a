package testbinary

import (
	"errors"
	"fmt"
	"os"
	"os/exec"
	"strings"
	"time"
)

const (
	waitTimeout  = 60 * time.Second
	pollInterval = 15 * time.Millisecond
)

// Process is a running "keyhour serve".
type Process struct {
	// Address is the host and port of the API.
	Address string

	command   *exec.Cmd
	logPath   string
	exited    chan struct{}
	exitError error
}

// StartProcess starts command with its output in a new file at logPath, and returns when the API listens.
func StartProcess(command *exec.Cmd, logPath string) (*Process, error) {
	logFile, err := os.Create(logPath)
	if err != nil {
		return nil, fmt.Errorf("create log file: %w", err)
	}
	defer logFile.Close()
	command.Stdout, command.Stderr = logFile, logFile
	if err := command.Start(); err != nil {
		return nil, fmt.Errorf("start %s: %w", command, err)
	}

	process := &Process{command: command, logPath: logPath, exited: make(chan struct{})}
	go func() {
		process.exitError = command.Wait()
		close(process.exited)
	}()
	if process.Address, err = process.WaitForAddress("HTTP_ADDRESS"); err != nil {
		process.Kill()
		return nil, err
	}
	return process, nil
}

// Signal sends signal to the process.
func (p *Process) Signal(signal os.Signal) error {
	return p.command.Process.Signal(signal)
}

// Wait returns when the process has exited, with an error unless its exit code is 0.
func (p *Process) Wait() error {
	<-p.exited
	return p.exitError
}

// Kill sends SIGKILL and returns when the process has exited.
func (p *Process) Kill() {
	_ = p.command.Process.Kill() // It fails only if the process has already exited.
	<-p.exited
}

// WaitForLog returns the whole log once it contains expectedText.
func (p *Process) WaitForLog(expectedText string) (string, error) {
	timeout := time.After(waitTimeout)
	var waitError error
	for {
		content, err := os.ReadFile(p.logPath)
		if err != nil || strings.Contains(string(content), expectedText) {
			return string(content), err
		}
		if waitError != nil {
			return "", fmt.Errorf("wait for %q in the log: %w\n%s", expectedText, waitError, content)
		}
		select {
		case <-p.exited:
			waitError = errors.New("the process exited")
		case <-timeout:
			waitError = fmt.Errorf("timeout after %s", waitTimeout)
		case <-time.After(pollInterval):
		}
	}
}

// WaitForAddress returns the address of the listener that variableName configures.
func (p *Process) WaitForAddress(variableName string) (string, error) {
	prefix := `"variable":"` + variableName + `","address":"`
	logText, err := p.WaitForLog(prefix)
	_, remainder, _ := strings.Cut(logText, prefix)
	address, _, _ := strings.Cut(remainder, `"`)
	return address, err
}
