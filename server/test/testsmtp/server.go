// Package testsmtp runs a real SMTP server on loopback and parses the messages that it accepts.
package testsmtp

import (
	"crypto/tls"
	"io"
	"log"
	"net"
	"slices"
	"sync"
	"testing"
	"time"

	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/require"
)

const (
	waitTimeout  = 60 * time.Second
	pollInterval = 15 * time.Millisecond
)

// The addresses that the server refuses.
const (
	UnknownAddress = "unknown@example.com"
	BusyAddress    = "busy@example.com"
)

// Server keeps the messages that it accepts.
type Server struct {
	// URL is the value for SMTP_URL.
	URL string

	listener   net.Listener
	smtpServer *smtp.Server

	mutex    sync.Mutex
	messages []Message
}

// OpenServer listens without TLS until Close.
func OpenServer() (*Server, error) {
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	if err != nil {
		return nil, err
	}
	return serveListener("smtp", listener), nil
}

// StartServer listens without TLS until the test ends.
func StartServer(t testing.TB) *Server {
	t.Helper()
	server, err := OpenServer()
	require.NoError(t, err)
	t.Cleanup(server.Close)
	return server
}

// StartTLSServer listens with implicit TLS until the test ends.
func StartTLSServer(t testing.TB, tlsConfig *tls.Config) *Server {
	t.Helper()
	listener, err := tls.Listen("tcp", "127.0.0.1:0", tlsConfig)
	require.NoError(t, err)
	server := serveListener("smtps", listener)
	t.Cleanup(server.Close)
	return server
}

func serveListener(scheme string, listener net.Listener) *Server {
	server := &Server{URL: scheme + "://" + listener.Addr().String(), listener: listener}
	server.smtpServer = smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) {
		return &session{server: server}, nil
	}))
	server.smtpServer.ErrorLog = log.New(io.Discard, "", 0)
	go func() { _ = server.smtpServer.Serve(listener) }()
	return server
}

// Close stops the server.
func (s *Server) Close() {
	s.smtpServer.Close()
	s.listener.Close()
}

// ListMessagesTo returns the messages whose envelope names address, oldest first.
func (s *Server) ListMessagesTo(address string) []Message {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return slices.DeleteFunc(slices.Clone(s.messages), func(message Message) bool {
		return !slices.Contains(message.Recipients, address)
	})
}

// WaitForMessageTo returns the first message to address once it has arrived.
func (s *Server) WaitForMessageTo(t testing.TB, address string) Message {
	t.Helper()
	hasMessage := func() bool { return len(s.ListMessagesTo(address)) > 0 }
	require.Eventually(t, hasMessage, waitTimeout, pollInterval, "no email to %s", address)
	return s.ListMessagesTo(address)[0]
}

type session struct {
	server     *Server
	recipients []string
}

func (s *session) Mail(string, *smtp.MailOptions) error { return nil }

func (s *session) Rcpt(address string, _ *smtp.RcptOptions) error {
	switch address {
	case UnknownAddress:
		return &smtp.SMTPError{Code: 550, Message: "no such user"}
	case BusyAddress:
		return &smtp.SMTPError{Code: 450, Message: "mailbox is busy"}
	}
	s.recipients = append(s.recipients, address)
	return nil
}

func (s *session) Data(reader io.Reader) error {
	message, err := parseMessage(reader)
	if err != nil {
		return err
	}
	message.Recipients = s.recipients
	s.server.mutex.Lock()
	defer s.server.mutex.Unlock()
	s.server.messages = append(s.server.messages, message)
	return nil
}

func (s *session) Reset() { s.recipients = nil }

func (s *session) Logout() error { return nil }
