package testserver

import (
	"time"

	"github.com/stretchr/testify/require"
)

const (
	waitTimeout  = 60 * time.Second
	pollInterval = 15 * time.Millisecond
)

// WaitUntil fails the test unless isSatisfied returns true within waitTimeout.
func (s *Server) WaitUntil(description string, isSatisfied func() bool) {
	s.t.Helper()
	deadline := time.Now().Add(waitTimeout)
	for !isSatisfied() {
		require.True(s.t, time.Now().Before(deadline), "timeout while waiting until %s", description)
		time.Sleep(pollInterval)
	}
}

// WaitForJobs returns when every job that is due at the test's current time has run.
func (s *Server) WaitForJobs() {
	s.t.Helper()
	s.WaitUntil("no job is due", func() bool {
		now := s.Clock.Now()
		s.ExecuteSQL(`UPDATE river_job SET state = 'available' WHERE state IN ('scheduled', 'retryable') AND scheduled_at <= $1`, now)
		return s.CountRows(`river_job WHERE finalized_at IS NULL AND scheduled_at <= $1`, now) == 0
	})
}
