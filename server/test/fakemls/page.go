package fakemls

import (
	"compress/gzip"
	"encoding/json"
	"fmt"
	"io"
	"net/http"
	"strconv"
	"strings"
)

type pageBody struct {
	Value    []Record `json:"value"`
	NextLink string   `json:"@odata.nextLink,omitempty"`
}

func (s *Server) newPageHandler(endpoint endpointRules) http.HandlerFunc {
	return func(writer http.ResponseWriter, request *http.Request) {
		s.mutex.Lock()
		defer s.mutex.Unlock()
		s.requestURLs = append(s.requestURLs, *request.URL)
		switch {
		case s.collections[request.PathValue("resource")] == nil:
			http.NotFound(writer, request)
		case !s.isAuthorized(request):
			http.Error(writer, "the bearer token is missing or invalid", http.StatusUnauthorized)
		case !s.limiter.Allow():
			http.Error(writer, "the rate limit is exceeded", http.StatusTooManyRequests)
		default:
			s.servePage(writer, request, endpoint)
		}
	}
}

func (s *Server) servePage(writer http.ResponseWriter, request *http.Request, endpoint endpointRules) {
	resource := request.PathValue("resource")
	query, err := s.parseQuery(request, endpoint, s.collections[resource].keyField)
	if err != nil {
		http.Error(writer, err.Error(), http.StatusBadRequest)
		return
	}
	if failure := s.takeFailure(resource, query.skipCount/query.pageSize+1); failure != nil {
		if failure.RetryAfter != "" {
			writer.Header().Set("Retry-After", failure.RetryAfter)
		}
		http.Error(writer, http.StatusText(failure.Status), failure.Status)
		return
	}

	records, hasMore := s.collections[resource].selectPage(query)
	body := pageBody{Value: records}
	if nextLink := buildNextLink(request, query.skipCount+len(records)); hasMore && endpoint.sendsLinkInHeaders {
		writer.Header().Set("Link", fmt.Sprintf(`<%s>; rel="next"`, nextLink))
	} else if hasMore {
		body.NextLink = nextLink
	}
	s.writeBody(writer, body)
}

// buildNextLink takes the path from RequestURI, which keeps a prefix that http.StripPrefix removed.
func buildNextLink(request *http.Request, skipCount int) string {
	path, _, _ := strings.Cut(request.RequestURI, "?")
	parameters := request.URL.Query()
	parameters.Set("$skiptoken", strconv.Itoa(skipCount))
	return "http://" + request.Host + path + "?" + strings.ReplaceAll(parameters.Encode(), "+", "%20")
}

func (s *Server) writeBody(writer http.ResponseWriter, body pageBody) {
	writer.Header().Set("Content-Type", "application/json")
	var output io.Writer = writer
	if s.rules.requiresGzip {
		writer.Header().Set("Content-Encoding", "gzip")
		compressor := gzip.NewWriter(writer)
		defer compressor.Close()
		output = compressor
	}
	_ = json.NewEncoder(output).Encode(body) // A write fails only after the client has disconnected.
}
