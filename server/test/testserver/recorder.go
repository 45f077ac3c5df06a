package testserver

import (
	"context"
	"errors"
	"slices"
	"sync"

	"github.com/google/uuid"

	"github.com/keyhour/keyhour/server/internal/notification"
)

// Recorder is a gateway that keeps its messages in memory.
type Recorder[Message any] struct {
	mutex                 sync.Mutex
	messages              []Message
	attemptCount          int
	remainingFailureCount int
}

// Send records message, or fails as arranged by FailNextSends.
func (r *Recorder[Message]) Send(_ context.Context, message Message) error {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	r.attemptCount++
	if r.remainingFailureCount > 0 {
		r.remainingFailureCount--
		return errors.New("gateway is unavailable")
	}
	r.messages = append(r.messages, message)
	return nil
}

// FailNextSends makes the next failureCount calls of Send fail.
func (r *Recorder[Message]) FailNextSends(failureCount int) {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	r.remainingFailureCount = failureCount
}

// ListMessages returns the delivered messages, oldest first.
func (r *Recorder[Message]) ListMessages() []Message {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	return slices.Clone(r.messages)
}

// CountAttempts returns the number of calls of Send, including failed ones.
func (r *Recorder[Message]) CountAttempts() int {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	return r.attemptCount
}

// PushRecorder is a Recorder that implements notification.PushGateway.
type PushRecorder struct {
	Recorder[notification.Push]
	RegisteredTokens Recorder[string]
}

// Register records token.
func (r *PushRecorder) Register(ctx context.Context, _ uuid.UUID, token string) error {
	return r.RegisteredTokens.Send(ctx, token)
}

// ListEmailsTo runs the due jobs and returns the emails delivered to address.
func (s *Server) ListEmailsTo(address string) []notification.Email {
	s.t.Helper()
	s.WaitForJobs()
	return slices.DeleteFunc(s.Emails.ListMessages(), func(email notification.Email) bool { return email.To != address })
}

// ListSMSTo runs the due jobs and returns the text messages delivered to phone.
func (s *Server) ListSMSTo(phone string) []notification.SMS {
	s.t.Helper()
	s.WaitForJobs()
	return slices.DeleteFunc(s.SMS.ListMessages(), func(sms notification.SMS) bool { return sms.To != phone })
}
