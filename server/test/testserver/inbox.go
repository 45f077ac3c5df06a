package testserver

import (
	"slices"
	"time"

	"github.com/keyhour/keyhour/server/internal/httpapi/openapi"
)

// ListInboxEntries returns the first page of the caller's inbox, newest first.
func (c Client) ListInboxEntries() []openapi.InboxEntry {
	c.server.t.Helper()
	return DecodeBody[openapi.InboxPage](c.Get("/inbox")).Items
}

// ListNotices returns the entries of ListInboxEntries that have kind.
func (c Client) ListNotices(kind openapi.NoticeKind) []openapi.InboxEntry {
	c.server.t.Helper()
	return slices.DeleteFunc(c.ListInboxEntries(), func(entry openapi.InboxEntry) bool { return entry.Kind != kind })
}

// RunJobsAt finishes the jobs that are due, moves the clock to instant and runs the jobs due then.
func (s *Server) RunJobsAt(instant time.Time) {
	s.t.Helper()
	s.WaitForJobs()
	s.Clock.SetTime(instant)
	s.WaitForJobs()
}
