// Package fakemls is a RESO Web API server that keeps its records in memory. It refuses the requests
// that the chosen vendor is documented to refuse.
package fakemls

import (
	"fmt"
	"net/http"
	"net/url"
	"slices"
	"sync"

	"golang.org/x/time/rate"
)

// Failure is an error response that replaces a page.
type Failure struct {
	Status     int
	RetryAfter string
	// Resource limits the failure to "Property" or "Member".
	Resource string
	// PageNumber limits the failure to one page of each result, counted from 1.
	PageNumber int
	// Count is the number of requests that fail. With 0, they fail until ClearFailure.
	Count int
}

// Outage fails every request, and lets a client use up its retries without waiting.
var Outage = Failure{Status: http.StatusServiceUnavailable, RetryAfter: "0"}

// Server is an http.Handler. It can be mounted under a prefix with http.StripPrefix.
type Server struct {
	*http.ServeMux
	vendorName string
	rules      vendorRules
	limiter    *rate.Limiter

	mutex            sync.Mutex
	collections      map[string]*collection
	failure          *Failure
	pageSizeLimit    int
	issuedTokenCount int
	validTokens      map[string]bool
	requestURLs      []url.URL
}

// NewServer returns an empty feed. It panics unless vendorName is a value of MLS_VENDOR.
func NewServer(vendorName string) *Server {
	rules, isKnown := rulesByVendor[vendorName]
	if !isKnown {
		panic(fmt.Sprintf("fakemls: unknown vendorName %q", vendorName))
	}
	server := &Server{
		ServeMux:   http.NewServeMux(),
		vendorName: vendorName,
		rules:      rules,
		limiter:    rules.newLimiter(),
		collections: map[string]*collection{
			"Property": newCollection("ListingKey", rules.cursorField),
			"Member":   newCollection("MemberKey", rules.cursorField),
		},
		validTokens: map[string]bool{BearerToken: !rules.requiresClientCredentials},
	}
	server.HandleFunc("POST /token", server.issueToken)
	server.HandleFunc("GET /{resource}", server.newPageHandler(rules.endpoint))
	if rules.replicationEndpoint != nil {
		server.HandleFunc("GET /{resource}/replication", server.newPageHandler(*rules.replicationEndpoint))
	}
	return server
}

// PutProperties adds records, or replaces those with the same ListingKey.
func (s *Server) PutProperties(records ...Record) {
	s.runLocked(func() { s.collections["Property"].putRecords(records) })
}

// PutMembers adds records, or replaces those with the same MemberKey.
func (s *Server) PutMembers(records ...Record) {
	s.runLocked(func() { s.collections["Member"].putRecords(records) })
}

// FindRecord returns the record of resource with key, or nil.
func (s *Server) FindRecord(resource, key string) (record Record) {
	s.runLocked(func() {
		if entry, isFound := s.collections[resource].entries[key]; isFound {
			record = entry.buildRecord()
		}
	})
	return record
}

// DeleteRecord removes a Property or Member record without a trace.
func (s *Server) DeleteRecord(record Record) {
	s.runLocked(func() {
		for _, collection := range s.collections {
			collection.deleteRecord(record)
		}
	})
}

// SetFailure makes the matching requests fail.
func (s *Server) SetFailure(failure Failure) {
	s.runLocked(func() { s.failure = &failure })
}

// ClearFailure ends the failure.
func (s *Server) ClearFailure() {
	s.runLocked(func() { s.failure = nil })
}

// LimitPageSize makes pages smaller than the client asks for, as any OData server may.
func (s *Server) LimitPageSize(pageSize int) {
	s.runLocked(func() { s.pageSizeLimit = pageSize })
}

// ListRequestURLs returns the URLs of all page requests, oldest first.
func (s *Server) ListRequestURLs() (requestURLs []url.URL) {
	s.runLocked(func() { requestURLs = slices.Clone(s.requestURLs) })
	return requestURLs
}

func (s *Server) runLocked(operation func()) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	operation()
}

func (s *Server) takeFailure(resource string, pageNumber int) *Failure {
	failure := s.failure
	if failure == nil || (failure.Resource != "" && failure.Resource != resource) ||
		(failure.PageNumber != 0 && failure.PageNumber != pageNumber) {
		return nil
	}
	if failure.Count--; failure.Count == 0 {
		s.failure = nil
	}
	return failure
}
